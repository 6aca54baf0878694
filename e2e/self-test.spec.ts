import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { answerFingerprintPrompt, grantDirectory, openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { getButton, pressButtons } from './support/controls';
import { createJpeg } from './support/files';
import { openSettings } from './support/settings';
import { expect, test } from './support/test';
import { openSeededVault } from './support/vault';

const getStatus = (page: Page, name: string | RegExp) =>
  page.getByRole('img', { name, exact: true });

test('the self-test passes from the Location picker, and leaves no file', async ({
  page,
  device,
}) => {
  test.slow();
  await openApp(page, () => device.updateDrive('driveA', { isPlugged: true }));
  await pressButtons(page, 'Test this phone');
  await expect(getButton(page, 'Storage to test, USB drive A')).toBeVisible();
  await captureScreen(page, 'self-test-ready');
  await pressButtons(page, 'Start test');
  await grantDirectory(page);
  await getButton(page, 'Test again').waitFor({ timeout: 200_000 });
  expect(
    await page
      .getByTestId(/^check-/)
      .filter({ hasText: 'Failed' })
      .allInnerTexts(),
  ).toEqual([]);

  await device.enrolFingerprint();
  await pressButtons(page, /^Fingerprint/);
  await answerFingerprintPrompt(page);
  await answerFingerprintPrompt(page);
  await pressButtons(page, /^Camera/);
  await expect(getStatus(page, 'Camera: Passed')).toBeVisible();
  await pressButtons(page, /^Leaving the app/);
  await page.getByText(/wait two seconds/).waitFor();
  await device.updateDevice({ isInBackground: true });
  // Timers fire in order, so the check's own timer has fired when this one does.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 200)));
  await device.updateDevice({ isInBackground: false });
  await pressButtons(page, /^Unplugging the drive/);
  await page.getByText('Unplug the drive now.').waitFor();
  await captureScreen(page, 'self-test-unplug');
  await device.updateDrive('driveA', { isPlugged: false });
  await page.getByText('Plug the drive back in.').waitFor();
  await device.updateDrive('driveA', { isPlugged: true });

  await expect(page.getByText('No test failed')).toBeVisible();
  await expect(page.getByText('33 passed, 1 skipped, 0 not run')).toBeVisible();
  // A browser cannot bypass the page cache.
  await expect(getStatus(page, 'Reading past the cache: Skipped')).toBeVisible();
  await expect(page.getByTestId('check-writeSpeed')).toContainText(/\d [kMG]B\/s/);
  expect(await device.listFiles('driveA')).toEqual([]);
  expect(await device.listTempUris()).toEqual([]);
  expect(await device.listMediaUris()).toEqual([]);
  await page.getByTestId('check-cacheBypass').scrollIntoViewIfNeeded();
  await captureScreen(page, 'self-test-results');
});

test('a process killed during a step is reported, with no name from the vault', async ({
  page,
  device,
}) => {
  await openSeededVault(page, { files: [await createJpeg('Passport.jpg')] });
  await openSettings(page);
  await getButton(page, /^Test this phone/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-support');
  await pressButtons(page, 'Report a problem', 'Save');
  await grantDirectory(page, { volume: 'Phone documents' });
  await expect(page.getByText(/^Saved as keepstick-report-/)).toBeVisible();
  expect(await device.listFiles('documents')).toHaveLength(1);

  await pressButtons(page, 'Back', /^Test this phone/, /^Unplugging the drive/);
  await page.getByText('Unplug the drive now.').waitFor();
  await openApp(page);
  await expect(page.getByText('1 test failed')).toBeVisible();
  await expect(page.getByTestId('check-unplug')).toContainText('Failed: processKilled');
  expect(JSON.stringify(await device.listFiles('driveA'))).not.toContain('keepstick-test');
  await captureScreen(page, 'self-test-failed');

  await pressButtons(page, 'Report a problem');
  await expect(page.getByTestId('problem-report')).toContainText('unplug: FAILED processKilled');
  await captureScreen(page, 'report-a-problem');
  const download = page.waitForEvent('download');
  await pressButtons(page, 'Share');
  const report = await readFile(await (await download).path(), 'utf8');
  expect(report.trimEnd()).toBe(await page.getByTestId('problem-report').textContent());
  expect(report).not.toMatch(/Passport|USB drive|driveA|\//);

  await pressButtons(page, 'Back', 'Back');
  await expect(page.getByText('Vault locked')).toBeVisible();
});
