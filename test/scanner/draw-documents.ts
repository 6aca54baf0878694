import sharp, { type Sharp } from 'sharp';
import type { Random } from '../support/random';
import type { Size } from '../../src/lib/geometry';
import type { RgbaImage } from '../../src/ports/media-decoder';

/** From a dependency, so that the tests need no system font. */
const FONT_PATH = require.resolve('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf');
const WORDS =
  `the policy holder agrees to pay each premium within thirty days of notice and may cancel
  cover in writing before renewal while claims for water damage require an independent report`.split(
    /\s+/,
  );

export function createProse(random: Random, wordCount: number): string {
  return Array.from({ length: wordCount }, () => random.getElement(WORDS)).join(' ');
}

async function readPixels(image: Sharp): Promise<RgbaImage> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

function openSvg({ width, height }: Size, elements: string): Sharp {
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${elements}</svg>`));
}

export function drawSvg(size: Size, elements: string): Promise<RgbaImage> {
  return readPixels(openSvg(size, elements));
}

export function getColor(
  random: Random,
  maxSaturation: number,
  lightness: [number, number],
): string {
  const parts = [
    random.getNumber(0, 360),
    random.getNumber(0, maxSaturation),
    random.getNumber(...lightness),
  ];
  const [hue, saturation, level] = parts.map(Math.round);
  return `hsl(${hue},${saturation}%,${level}%)`;
}

interface PageOptions extends Size {
  readonly fontPixels: number;
  /** SVG elements that cover the text. */
  readonly figures?: string;
}

/** Black text on white, inside margins of a tenth of the width. Text that does not fit is cut. */
export async function drawTextPage(text: string, options: PageOptions): Promise<RgbaImage> {
  const { width, height, fontPixels, figures = '' } = options;
  const margin = Math.round(width / 10);
  const font = `Liberation Sans ${fontPixels}`;
  const layout = { width: width - 2 * margin, spacing: Math.round(fontPixels / 4) };
  const { pixels, ...size } = await readPixels(
    sharp({ text: { text, font, fontfile: FONT_PATH, ...layout, rgba: true } }),
  );
  const raw = { ...size, height: Math.min(size.height, height - 2 * margin), channels: 4 } as const;
  const input = Buffer.from(pixels.subarray(0, raw.width * raw.height * 4));
  return readPixels(
    openSvg(options, '<rect width="100%" height="100%" fill="white"/>').composite([
      { input, raw, left: margin, top: margin },
      { input: await openSvg(options, figures).png().toBuffer() },
    ]),
  );
}

/** A letter, which may have a picture, a ruled table or a coloured letterhead. */
export function drawLetter(random: Random): Promise<RgbaImage> {
  const color = getColor(random, 70, [15, 55]);
  const box = `x="42" y="${random.getNumber(42, 280)}" width="336" height="${random.getNumber(120, 260)}"`;
  const figures = random.getElement([
    '',
    `<rect ${box} fill="${color}"/><circle cx="200" cy="300" r="40" fill="tan"/>`,
    `<rect ${box} fill="white" stroke="black" stroke-width="2"/>`,
    `<rect x="20" y="20" width="380" height="60" fill="${color}"/>`,
  ]);
  const text = createProse(random, random.getNumber(80, 600));
  return drawTextPage(text, { width: 420, height: 594, fontPixels: 8, figures });
}

export function drawReceipt(random: Random): Promise<RgbaImage> {
  const height = Math.round(random.getNumber(360, 600));
  return drawTextPage(createProse(random, 120), { width: 180, height, fontPixels: 9 });
}

export function drawPassportCover(random: Random): Promise<RgbaImage> {
  return drawSvg(
    { width: 352, height: 500 },
    `<rect width="352" height="500" rx="14" fill="${getColor(random, 70, [8, 24])}"/>
    <g stroke="#c9a84c" fill="none">
      <circle cx="176" cy="250" r="60" stroke-width="10" stroke-dasharray="9 4"/>
      <path d="M70 80h212M100 115h152M90 390h172" stroke-width="16" stroke-dasharray="4 5 8 4"/>
      <rect x="156" y="435" width="40" height="22" stroke-width="6"/>
    </g>`,
  );
}

export function drawCard(random: Random): Promise<RgbaImage> {
  return drawSvg(
    { width: 428, height: 270 },
    `<rect width="428" height="270" rx="16" fill="${getColor(random, 70, [10, 45])}"/>
    <rect x="24" y="70" width="110" height="140" fill="${getColor(random, 30, [55, 85])}"/>
    <path d="M24 36h300M160 90h200M160 130h150M160 170h220M24 240h340" stroke="#eee"
      stroke-width="12" stroke-dasharray="3 4 6 3"/>`,
  );
}
