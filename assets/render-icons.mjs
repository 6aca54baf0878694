// Renders every PNG in this directory from mark.svg: npm run icons
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const ACCENT_COLOR = '#f5b800';
const ADAPTIVE_VIEW_BOX = '0 0 108 108';
// Launchers show the central 72 units of an adaptive icon.
const VISIBLE_VIEW_BOX = '18 18 72 72';
const createTile = (radius) =>
  `<rect x="18" y="18" width="72" height="72" rx="${radius}" fill="${ACCENT_COLOR}"/>`;

const ICONS = {
  'mark.png': { size: 384, viewBox: VISIBLE_VIEW_BOX, background: createTile(17) },
  'icon.png': { size: 1024, viewBox: VISIBLE_VIEW_BOX, background: createTile(0) },
  // Also the monochrome icon, of which Android uses only the alpha channel.
  'adaptive-icon.png': { size: 1024, viewBox: ADAPTIVE_VIEW_BOX, background: '' },
  // Android 12 and later clip the splash icon to a circle.
  'splash-icon.png': { size: 1024, viewBox: VISIBLE_VIEW_BOX, background: createTile(36) },
};

const markSource = await readFile(path.join(import.meta.dirname, 'mark.svg'), 'utf8');
const mark = markSource.replace('<svg ', '<svg width="108" height="108" ');
for (const [fileName, { size, viewBox, background }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${background}${mark}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(path.join(import.meta.dirname, fileName));
}
