import type { RgbaImage } from '../../ports/media-decoder';
import { createSolidImage } from './samples';

const SIDE_LENGTH = 256;

type Color = readonly [red: number, green: number, blue: number];

/** `offsetX` is from the vertical axis. `softness` is the share of the radius that fades out. */
type Ellipse = readonly [
  offsetX: number,
  centerY: number,
  radiusX: number,
  radiusY: number,
  softness: number,
  color: Color,
];

const HAIR: Color = [52, 36, 28];
const SKIN: Color = [216, 168, 140];
const SHADOW: Color = [160, 112, 92];
const HIGHLIGHT: Color = [240, 200, 176];

/** In drawing order. Each is mirrored about the vertical axis. */
const ELLIPSES: Readonly<Record<string, Ellipse>> = {
  shoulders: [0, 262, 110, 50, 0.05, [50, 70, 110]],
  neck: [0, 196, 29, 36, 0.1, SHADOW],
  hair: [0, 104, 62, 64, 0.05, HAIR],
  ear: [51, 132, 7, 14, 0.3, SHADOW],
  contour: [0, 132, 51, 68, 0.04, SHADOW],
  face: [0, 131, 50, 67, 0.25, SKIN],
  forehead: [0, 90, 36, 20, 1, HIGHLIGHT],
  cheek: [27, 144, 18, 16, 1, HIGHLIGHT],
  eyeSocket: [21, 119, 22, 15, 0.8, SHADOW],
  eyebrow: [22, 107, 16, 4, 0.6, HAIR],
  eyelid: [21, 119, 12, 6, 0.3, HAIR],
  eye: [21, 121, 10, 5, 0.3, [232, 226, 220]],
  iris: [21, 120, 5, 5, 0.3, HAIR],
  noseSide: [0, 146, 17, 14, 0.7, SHADOW],
  noseBridge: [0, 132, 8, 21, 0.7, HIGHLIGHT],
  nostril: [6, 151, 4, 3, 0.7, HAIR],
  lips: [0, 171, 20, 8, 0.4, [178, 100, 96]],
  mouth: [0, 170, 20, 2, 0.6, [96, 44, 44]],
};

function drawEllipse({ pixels }: RgbaImage, ellipse: Ellipse, direction: 1 | -1): void {
  const [offsetX, centerY, radiusX, radiusY, softness, color] = ellipse;
  const centerX = SIDE_LENGTH / 2 + direction * offsetX;
  for (let y = centerY - radiusY; y < Math.min(centerY + radiusY, SIDE_LENGTH); y++) {
    for (let x = centerX - radiusX; x < centerX + radiusX; x++) {
      const distance = Math.hypot((x - centerX) / radiusX, (y - centerY) / radiusY);
      const opacity = Math.min(1, Math.max(0, (1 - distance) / softness));
      const offset = (y * SIDE_LENGTH + x) * 4;
      color.forEach((level, channel) => {
        pixels[offset + channel]! += (level - pixels[offset + channel]!) * opacity;
      });
    }
  }
}

/** One frontal face at the centre. */
export function createFaceImage(): RgbaImage {
  const image = createSolidImage(SIDE_LENGTH, SIDE_LENGTH, 200);
  for (const ellipse of Object.values(ELLIPSES)) {
    drawEllipse(image, ellipse, 1);
    if (ellipse[0] !== 0) drawEllipse(image, ellipse, -1);
  }
  return image;
}
