import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import type axeCore from 'axe-core';
import { connectDevice } from './device';
import { scalePageText, translatePageText } from './page-text';

declare const axe: typeof axeCore;

const SCREEN_SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 412, height: 915 },
  'small-landscape': { width: 700, height: 360 },
  landscape: { width: 915, height: 412 },
  tablet: { width: 800, height: 1280 },
};
/** Layout and animation after a resize or theme change give no signal when they end. */
const RELAYOUT_DELAY_MS = 500;

/** `SCREENSHOT_SIZES` is `all`, or keys of `SCREEN_SIZES` separated by commas. */
function getSelectedSizes() {
  const names = process.env.SCREENSHOT_SIZES ?? 'small,phone';
  if (names === 'all') return Object.values(SCREEN_SIZES);
  return names.split(',').map((name) => {
    if (!(name in SCREEN_SIZES)) throw new RangeError(`SCREENSHOT_SIZES has unknown size ${name}`);
    return SCREEN_SIZES[name as keyof typeof SCREEN_SIZES];
  });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  return page.evaluate(async () => {
    const { violations } = await axe.run({ resultTypes: ['violations'], preload: false });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
      );
  });
}

async function assertAccessible(page: Page, name: string): Promise<void> {
  // Polled, because text that is fading in has too little contrast.
  await expect
    .poll(() => listSeriousViolations(page), { message: `axe-core violations on ${name}` })
    .toEqual([]);
}

/** Applies `SCREENSHOT_LANGUAGE` and `SCREENSHOT_TEXT_SCALE`. Resolves to the steps that undo them. */
async function applyTextVariant(page: Page): Promise<(() => Promise<unknown>)[]> {
  const { SCREENSHOT_LANGUAGE: language, SCREENSHOT_TEXT_SCALE: fontScale } = process.env;
  const device = connectDevice(page);
  const undoSteps = [];
  if (language) {
    await device.setSystemLanguages([language]);
    // The catalog may have to be fetched first.
    await page.waitForTimeout(2 * RELAYOUT_DELAY_MS);
    undoSteps.push(await translatePageText(page, language), () => device.setSystemLanguages(null));
  }
  if (fontScale) {
    await device.setFontScale(Number(fontScale));
    undoSteps.push(await scalePageText(page, Number(fontScale)), () => device.setFontScale(1));
  }
  return undoSteps;
}

/**
 * Asserts that axe-core has no serious or critical violation. With `SCREENSHOT_DIR` set, it does so
 * in both themes, and saves `<name>-<theme>-<width>.png` at each selected size.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIR;
  if (!outputDirectory) return assertAccessible(page, name);

  const originalSize = page.viewportSize()!;
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const undoSteps = await applyTextVariant(page);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const size of getSelectedSizes()) {
      await page.setViewportSize(size);
      await page.waitForTimeout(RELAYOUT_DELAY_MS);
      const fileName = `${name}-${colorScheme}-${size.width}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
    }
    if (undoSteps.length === 0) await assertAccessible(page, `${name} (${colorScheme})`);
  }
  for (const undoStep of undoSteps) await undoStep();
  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
  await page.setViewportSize(originalSize);
  await page.waitForTimeout(RELAYOUT_DELAY_MS);
}
