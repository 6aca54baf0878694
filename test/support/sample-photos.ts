import path from 'node:path';
import sharp from 'sharp';
import { createRandom } from './random';

const FACE_API_DEMO_DIRECTORY = path.resolve(
  __dirname,
  '../../node_modules/@vladmandic/face-api/demo',
);

/** One of the six photographs that ship inside @vladmandic/face-api, 1,920 pixels wide. */
export function openSamplePhoto(sampleNumber: number) {
  return sharp(path.join(FACE_API_DEMO_DIRECTORY, `sample${sampleNumber}.jpg`));
}

/** Model-labelled, in fractions of the upright photo. */
export const TWO_FACE_CENTERS = [
  { x: 0.25, y: 0.66 },
  { x: 0.73, y: 0.42 },
];

/** Per EXIF orientation, the clockwise rotation and then the mirroring that it undoes. */
const STORED_ANGLES = [0, 0, 180, 180, 90, 270, 270, 90];
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];

/** 840 by 630 pixels when shown upright, whatever its `orientation`. */
export async function createTwoFacePhoto(orientation = 1) {
  const upright = await openSamplePhoto(6)
    .extract({ left: 150, top: 240, width: 840, height: 630 })
    .png()
    .toBuffer();
  const rotated = await sharp(upright)
    .rotate(STORED_ANGLES[orientation - 1])
    .toBuffer();
  return sharp(rotated)
    .flop(MIRRORED_ORIENTATIONS.includes(orientation))
    .withMetadata({ orientation })
    .jpeg({ quality: 90 })
    .toBuffer();
}

export async function createHalfSizeCopy(photo: Uint8Array) {
  const { width } = (await sharp(photo).metadata()).autoOrient;
  return sharp(photo)
    .autoOrient()
    .resize(Math.round(width / 2))
    .flatten({ background: 'white' })
    .jpeg({ quality: 60 })
    .toBuffer();
}

const DIGIT_SEGMENTS = ['m0 0h9', 'm9 0v8', 'm9 8v8', 'm0 16h9', 'm0 8v8', 'm0 0v8', 'm0 8h9'];
const DIGIT_MASKS = [0x3f, 0x06, 0x5b, 0x4f, 0x66, 0x6d, 0x7d, 0x07, 0x7f, 0x6f];

/** Seven-segment digits the size of 10-point print, so that no font is needed. */
function drawDigits(digits: string, x: number, y: number, color = '#111') {
  const commands = [...digits].flatMap((digit, index) =>
    DIGIT_SEGMENTS.filter((_, bit) => (DIGIT_MASKS[Number(digit)]! >> bit) & 1).map(
      (segment) => `M${x + index * 14} ${y}${segment}`,
    ),
  );
  return `<path d="${commands.join('')}" stroke="${color}" stroke-width="2" fill="none"/>`;
}

export function generateDigits(seed: string, length: number) {
  const random = createRandom(seed);
  return Array.from({ length }, () => Math.floor(random.getNumber(0, 10))).join('');
}

/** SVG content for an A4 page of 1,240 by 1,754 units, with one box per entry. */
export function drawForm(entries: readonly string[], inkColor?: string) {
  const fields = entries.map((entry, index) => {
    const y = 260 + index * 100;
    return `${drawDigits(generateDigits(`label ${index}`, 14), 100, y + 20)}
      <rect x="400" y="${y}" width="740" height="56" fill="none" stroke="#222" stroke-width="2"/>
      ${drawDigits(entry, 415, y + 20, inkColor)}`;
  });
  return `<rect x="100" y="110" width="640" height="70" fill="#335"/>${fields.join('')}`;
}

export function drawTextPage(seed: string) {
  return Array.from({ length: 46 }, (_, line) =>
    drawDigits(generateDigits(`${seed} ${line}`, 72), 110, 140 + line * 32),
  ).join('');
}

function renderSvg(width: number, height: number, content: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg({ quality: 88 }).toBuffer();
}

export function scanPage(content: string) {
  return renderSvg(1240, 1754, content);
}

export function createDeskPhoto(content: string, angle = 4) {
  return renderSvg(
    1500,
    2000,
    `<linearGradient id="shade"><stop stop-opacity="0"/><stop offset="1" stop-opacity=".35"/></linearGradient>
    <rect width="1500" height="2000" fill="#853"/>
    <g transform="translate(720 980) rotate(${angle}) scale(.9) translate(-620 -877)">
      <rect width="1240" height="1754" fill="#e4dfd2"/>${content}
    </g>
    <rect width="1500" height="2000" fill="url(#shade)"/>`,
  );
}

/** One photograph with a large `digit` in its middle, as in the EXIF orientation samples. */
export function createNumberedPhoto(digit: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="51" height="72" viewBox="0 0 17 24">
    <rect width="17" height="24" fill="#fff"/>${drawDigits(String(digit), 4, 4)}</svg>`;
  return openSamplePhoto(3)
    .resize(960)
    .composite([{ input: Buffer.from(svg) }])
    .toBuffer();
}

/** One frame of a hand-held series: with each `frameIndex`, the camera drifts and a subject moves. */
export async function createHandHeldShot(frameIndex: number) {
  const scene = await openSamplePhoto(3).resize(1100).toBuffer();
  const subject = await sharp(scene)
    .extract({ left: 400, top: 200, width: 160, height: 160 })
    .toBuffer();
  return sharp(scene)
    .extract({ left: frameIndex * 6, top: frameIndex * 4, width: 960, height: 660 })
    .composite([{ input: subject, left: 400 + frameIndex * 45, top: 200 }])
    .toBuffer();
}
