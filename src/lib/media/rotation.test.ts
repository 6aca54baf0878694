import sharp from 'sharp';
import { getPixelRectangle } from './box-geometry';
import { cropImage } from './rgba-image';
import { rotateImage, toRotatedBox, toStoredBox } from './rotation';

const ROTATIONS = [0, 90, 180, 270] as const;
const SIZE = { width: 8, height: 4 };
const image = { ...SIZE, pixels: Uint8Array.from({ length: 8 * 4 * 4 }, (_, index) => index) };
const BOX = { x: 0.125, y: 0.25, w: 0.5, h: 0.25 };

test.each(ROTATIONS)('rotates pixels by %d degrees as libvips does', async (rotation) => {
  const { data, info } = await sharp(image.pixels, { raw: { ...SIZE, channels: 4 } })
    .rotate(rotation)
    .raw()
    .toBuffer({ resolveWithObject: true });

  const { width, height } = info;
  expect(rotateImage(image, rotation)).toEqual({ width, height, pixels: Uint8Array.from(data) });
});

test.each(ROTATIONS)('a box covers the same pixels after %d degrees', (rotation) => {
  const rotatedImage = rotateImage(image, rotation);
  const rotatedBox = toRotatedBox(BOX, rotation);

  expect(cropImage(rotatedImage, getPixelRectangle(rotatedBox, rotatedImage))).toEqual(
    rotateImage(cropImage(image, getPixelRectangle(BOX, image)), rotation),
  );
  expect(toStoredBox(rotatedBox, rotation)).toEqual(BOX);
});
