import type { Locator } from '@playwright/test';
import sharp from 'sharp';

/** Mean difference of 8-bit samples. A mirrored or rotated copy of the picture exceeds 25. */
export const MAX_PIXEL_DIFFERENCE = 10;
const SAMPLE_WIDTH = 24;

export async function measureDifference(image: Locator, referencePath: string): Promise<number> {
  const screenshot = await image.screenshot();
  const { width, height } = await sharp(screenshot).metadata();
  const [actual, expected] = await Promise.all(
    [screenshot, referencePath].map((input) =>
      sharp(input)
        .resize(SAMPLE_WIDTH, Math.round((SAMPLE_WIDTH * height) / width))
        .removeAlpha()
        .raw()
        .toBuffer(),
    ),
  );
  return (
    actual!.reduce((sum, value, index) => sum + Math.abs(value - expected![index]!), 0) /
    actual!.length
  );
}
