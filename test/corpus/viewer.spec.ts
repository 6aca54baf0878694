import path from 'node:path';
import type { Page } from '@playwright/test';
import { getButton } from '../../e2e/support/controls';
import { finishImport, startImport } from '../../e2e/support/import';
import { expect, test } from '../../e2e/support/test';
import { openSeededVault } from '../../e2e/support/vault';
import {
  getHeading,
  getTile,
  openItem,
  pressButtons,
  setSlider,
  submitPdfPassword,
  waitForPhoto,
} from '../../e2e/viewer/viewer-page';
import { loadCorpus, type CorpusFile } from './corpus';
import { MAX_PIXEL_DIFFERENCE, measureDifference } from './measure-difference';

const { files } = loadCorpus();
const CODECS_WITHOUT_BROWSER_SUPPORT = ['hevc', 'h263'];
const SEEK_FRACTION = 0.5;

const getFileName = (file: CorpusFile) => path.basename(file.path);

async function importFiles(page: Page, corpusFiles: readonly CorpusFile[]) {
  await openSeededVault(page);
  await startImport(
    page,
    corpusFiles.map(({ absolutePath }) => absolutePath),
  );
  await finishImport(page);
}

/** The audio player's element is not in the document, so it is recorded when it plays. */
async function watchMediaElement(page: Page) {
  const watch = await page.evaluateHandle(() => {
    const state: { element?: HTMLMediaElement } = {};
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      state.element = this;
      return play.call(this);
    };
    return state;
  });
  return () =>
    watch.evaluate(({ element }) => ({
      hasEnded: element?.ended,
      isSeeking: element?.seeking,
      playedFraction: element && element.currentTime / element.duration,
    }));
}

test('the orientation samples are upright in the Viewer', async ({ page }) => {
  const samples = files.filter((file) => /Landscape_[1-8]/.test(file.path));
  expect(samples).toHaveLength(8);
  await importFiles(page, samples);
  for (const sample of samples) {
    await openItem(page, getFileName(sample));
    const photo = await waitForPhoto(page, getFileName(sample));
    const { width, height } = (await photo.boundingBox())!;
    expect(width / height).toBeCloseTo(sample.displayWidth! / sample.displayHeight!);
    await expect
      .poll(() => measureDifference(photo, samples[0]!.absolutePath))
      .toBeLessThan(MAX_PIXEL_DIFFERENCE);
    await pressButtons(page, 'Close');
  }
});

for (const file of files.filter(({ kind }) => kind === 'pdf')) {
  test(`${file.path} opens`, async ({ page, device }) => {
    await importFiles(page, [file]);
    if (!file.password) await expect(getTile(page, getFileName(file)).locator('img')).toBeVisible();
    await openItem(page, getFileName(file));
    if (file.password) await submitPdfPassword(page, file.password);

    await expect(page.getByText(`Page 1 of ${file.pageCount}`)).toBeVisible();
    const countSampleValues = (canvas: HTMLCanvasElement) =>
      new Set(
        canvas.getContext('2d')!.getImageData(0, 0, canvas.width || 1, canvas.height || 1).data,
      ).size;
    await expect
      .poll(() => page.locator('canvas').first().evaluate(countSampleValues))
      .toBeGreaterThan(10);

    await pressButtons(page, 'Close');
    await expect.poll(device.listTempUris).toEqual([]);
  });
}

for (const file of files.filter(({ kind }) => kind === 'video' || kind === 'audio')) {
  if (file.features.some((feature) => CODECS_WITHOUT_BROWSER_SUPPORT.includes(feature))) {
    test(`${file.path} is reported as unsupported`, async ({ page }) => {
      await importFiles(page, [file]);
      await openItem(page, getFileName(file));
      await expect(getHeading(page, 'This format cannot be shown')).toBeVisible();
    });
    continue;
  }

  test(`${file.path} plays and seeks`, async ({ page, device }) => {
    await importFiles(page, [file]);
    const getPlayback = await watchMediaElement(page);
    await openItem(page, getFileName(file));
    await expect.poll(getPlayback).toMatchObject({ hasEnded: true });
    await expect(getButton(page, 'Play')).toBeVisible();
    if (file.kind === 'video') {
      await expect(page.locator('video')).toHaveJSProperty('videoWidth', file.displayWidth);
    }

    await setSlider(page, 'Position', SEEK_FRACTION);
    await expect.poll(getPlayback).toEqual({
      hasEnded: false,
      isSeeking: false,
      playedFraction: expect.closeTo(SEEK_FRACTION, 1),
    });
    await pressButtons(page, 'Play');
    await expect.poll(getPlayback).toMatchObject({ hasEnded: true });
    expect(await device.listTempUris()).toEqual([]);
  });
}
