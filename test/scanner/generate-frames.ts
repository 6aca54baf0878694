import { createRandom, type Random } from '../support/random';
import { getFittedSize, type Size } from '../../src/lib/geometry';
import { createHomography, projectPoint, type Homography } from '../../src/lib/scan/perspective';
import { FULL_QUAD, mapQuad, scaleQuad, type Quad } from '../../src/lib/scan/quad';
import type { RgbaImage } from '../../src/ports/media-decoder';
import {
  drawCard,
  drawLetter,
  drawPassportCover,
  drawReceipt,
  drawSvg,
  getColor,
} from './draw-documents';

// Under Jest, each read of a global is slow, and these are called for every pixel.
const { exp, floor } = Math;

type Range = [min: number, max: number];

export interface Frame {
  readonly image: RgbaImage;
  /** Fractions of the frame. */
  readonly corners: Quad;
}

interface Scene {
  readonly tableLightness: Range;
  /** The document's size, as a share of the largest that fits the frame. */
  readonly fill: Range;
  /** Blank sheets that lie askew under the document. */
  readonly lowerSheetCount?: number;
}

const SCENES = {
  letter: { drawDocument: drawLetter, tableLightness: [10, 78], fill: [0.55, 0.92] },
  pile: {
    drawDocument: drawLetter,
    tableLightness: [30, 78],
    fill: [0.5, 0.75],
    lowerSheetCount: 2,
  },
  receipt: { drawDocument: drawReceipt, tableLightness: [10, 75], fill: [0.6, 0.88] },
  passport: { drawDocument: drawPassportCover, tableLightness: [65, 97], fill: [0.35, 0.8] },
  card: { drawDocument: drawCard, tableLightness: [70, 97], fill: [0.4, 0.85] },
} satisfies Record<string, Scene & { drawDocument: (random: Random) => Promise<RgbaImage> }>;

export const SCENE_NAMES = Object.keys(SCENES) as (keyof typeof SCENES)[];

/** Plain or made of planks, with a few things on it. */
export function drawTable(
  random: Random,
  size: Size,
  lightness: Range,
  sheets: readonly Quad[] = [],
): Promise<RgbaImage> {
  const getShare = (min = 0, max = 100) => `"${random.getNumber(min, max)}%"`;
  const repeatElement = (count: number, createElement: () => string) =>
    Array.from({ length: count }, createElement).join('');
  const planks = repeatElement(
    random.getElement([0, 0, 3, 8]),
    () => `<rect x="-100%" y=${getShare(-20, 120)} width="300%" height=${getShare(0.3, 15)}
      opacity="${random.getNumber(0.03, 0.15)}"/>`,
  );
  const objects = repeatElement(
    random.getElement([0, 1, 3]),
    () => `<circle cx=${getShare()} cy=${getShare()} r=${getShare(2, 9)} fill="${getColor(random, 80, [10, 80])}"/>
      <line x1=${getShare()} y1=${getShare()} x2=${getShare()} y2=${getShare()}
        stroke="${getColor(random, 60, [5, 50])}" stroke-width=${getShare(0.4, 2)}/>`,
  );
  const polygons = sheets.map((sheet) => {
    const points = scaleQuad(sheet, size).map(({ x, y }) => `${x},${y}`);
    return `<polygon points="${points.join(' ')}" fill="white"/>`;
  });
  return drawSvg(
    size,
    `<rect width="100%" height="100%" fill="${getColor(random, 35, lightness)}"/>
    <g transform="rotate(${random.getNumber(-15, 15)})">${planks}</g>${objects}${polygons.join('')}`,
  );
}

/** Through a pinhole camera that is turned and tilted at random. */
function projectDocument(random: Random, document: Size, frame: Size, fill: Range): Quad {
  const focalLength = random.getNumber(0.55, 0.8) * Math.hypot(frame.width, frame.height);
  const { width, height } = getFittedSize(frame, document.width / document.height);
  const scale = random.getNumber(...fill);
  const getAngle = (limit: number) => random.getNumber(-limit, limit);
  const [roll, pitch, yaw] = [getAngle(0.25), getAngle(0.4), getAngle(0.2)];
  const getShift = () => random.getNumber(-0.3, 0.3) * (1 - scale);
  const [shiftX, shiftY] = [getShift(), getShift()];
  const corners = mapQuad(FULL_QUAD, (corner) => {
    const pageX = (corner.x - 0.5) * width * scale;
    const pageY = (corner.y - 0.5) * height * scale;
    const rolledX = pageX * Math.cos(roll) - pageY * Math.sin(roll);
    const rolledY = pageX * Math.sin(roll) + pageY * Math.cos(roll);
    const pitchedZ = rolledY * Math.sin(pitch);
    const x = rolledX * Math.cos(yaw) + pitchedZ * Math.sin(yaw);
    const depth = 1 + (pitchedZ * Math.cos(yaw) - rolledX * Math.sin(yaw)) / focalLength;
    return {
      x: 0.5 + (shiftX + x / frame.width) / depth,
      y: 0.5 + (shiftY + (rolledY * Math.cos(pitch)) / frame.height) / depth,
    };
  });
  const isInFrame = corners.every(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) > 0);
  return isInFrame ? corners : projectDocument(random, document, frame, fill);
}

/** The outline of an A4 sheet at `corners`, once it is turned a little on the table. */
function turnSheet(random: Random, corners: Quad): Quad {
  const angle = random.getNumber(-0.25, 0.25);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return mapQuad(FULL_QUAD, ({ x, y }) =>
    projectPoint(createHomography(corners), {
      x: 0.5 + (x - 0.5) * cosine - (y - 0.5) * sine * Math.SQRT2,
      y: 0.5 + (y - 0.5) * cosine + ((x - 0.5) * sine) / Math.SQRT2,
    }),
  );
}

function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  // prettier-ignore
  return [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
}

function sampleChannel({ width, pixels }: RgbaImage, x: number, y: number, channel: number) {
  const offset = (floor(y) * width + floor(x)) * 4 + channel;
  const below = offset + width * 4;
  const top = pixels[offset]! + (x % 1) * (pixels[offset + 4]! - pixels[offset]!);
  const bottom = pixels[below]! + (x % 1) * (pixels[below + 4]! - pixels[below]!);
  return top + (y % 1) * (bottom - top);
}

/** Lays `document` on `table` at `corners`, under warm light with a soft shadow and sensor noise. */
export function composeFrame(
  random: Random,
  document: RgbaImage,
  table: RgbaImage,
  corners: Quad,
): RgbaImage {
  const { width, height } = table;
  const inverse = invertHomography(createHomography(scaleQuad(corners, table)));
  const exposure = random.getNumber(0.72, 0.95);
  const gains = [1, random.getNumber(0.94, 1), random.getNumber(0.84, 1)];
  const shadowAngle = random.getNumber(0, 2 * Math.PI);
  const [shadowX, shadowY] = [Math.cos(shadowAngle), Math.sin(shadowAngle)];
  const shadowDepth = random.getNumber(0.15, 0.4);
  // A prime count, so that the noise does not repeat from row to row.
  const noise = Array.from({ length: 4099 }, () => random.getNumber(-4, 4));
  const pixels = new Uint8ClampedArray(table.pixels);
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      const point = projectPoint(inverse, { x: x + 0.5, y: y + 0.5 });
      const isInside = point.x >= 0 && point.y >= 0 && point.x < 1 && point.y < 1;
      const documentX = point.x * (document.width - 1);
      const documentY = point.y * (document.height - 1);
      const isCovered = isInside && sampleChannel(document, documentX, documentY, 3) > 127;
      const shadowDistance = (x / width - 0.5) * shadowX + (y / height - 0.5) * shadowY - 0.1;
      const light = exposure * (1 - shadowDepth / (1 + exp(-30 * shadowDistance)));
      for (let channel = 0; channel < 3; channel++) {
        const level = isCovered
          ? sampleChannel(document, documentX, documentY, channel)
          : pixels[offset + channel]!;
        pixels[offset + channel] =
          (15 + 0.94 * level) * light * gains[channel]! + noise[(offset + channel) % noise.length]!;
      }
    }
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}

/** A hand-held photo of `document` on a table. */
export async function photographDocument(
  random: Random,
  document: RgbaImage,
  size: Size,
  { tableLightness, fill, lowerSheetCount = 0 }: Scene = {
    tableLightness: [25, 55],
    fill: [0.78, 0.88],
  },
): Promise<Frame> {
  const corners = projectDocument(random, document, size, fill);
  const sheets = Array.from({ length: lowerSheetCount }, () => turnSheet(random, corners));
  const table = await drawTable(random, size, tableLightness, sheets);
  return { image: composeFrame(random, document, table, corners), corners };
}

export async function generateFrame(sceneName: keyof typeof SCENES, seed: number): Promise<Frame> {
  const random = createRandom(`${sceneName} ${seed}`);
  const scene: Scene = SCENES[sceneName];
  const document = await SCENES[sceneName].drawDocument(random);
  return photographDocument(random, document, { width: 468, height: 624 }, scene);
}
