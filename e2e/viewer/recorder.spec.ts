import type { Locator, Page } from '@playwright/test';
import { createUnfinishedMp4 } from '../../test/support/create-media-files';
import { getDriveRemovedMessage, openApp } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/controls';
import type { Device } from '../support/device';
import { expect, test } from '../support/test';
import { openSeededVault, readVaultIndex, unlockVault } from '../support/vault';
import {
  getHeading,
  getTile,
  openItem,
  pressButtons,
  readTimer,
  waitForTimer,
} from './viewer-page';

const RECOVERY_MESSAGE = '1 capture moved from this phone to the vault';
const DOUBLE_TAP_DELAY_MS = 160;

const tapOnce = (button: Locator) => button.click();

/** The page times the second tap, so that it precedes the app's own timer however busy the machine is. */
async function tapTwice(button: Locator) {
  await button.click({ trial: true });
  await button.evaluate(async (element: HTMLElement, delayMs) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    document
      .elementFromPoint(x + width / 2, y + height / 2)
      ?.closest('button')
      ?.click();
  }, DOUBLE_TAP_DELAY_MS);
}

async function startAudio(page: Page, tapButton = tapOnce) {
  await openSeededVault(page);
  await pressButtons(page, 'Add', 'Record audio');
  await tapButton(getButton(page, 'Record'));
  await waitForTimer(page, 2);
}

async function startVideo(page: Page, tapButton = tapOnce) {
  await openSeededVault(page);
  await pressButtons(page, 'Camera');
  await page.getByRole('radio', { name: 'Video' }).click();
  await tapButton(getButton(page, 'Start recording'));
  await waitForTimer(page, 2);
}

async function lockAndUnlock(page: Page, device: Device) {
  await device.updateDevice({ isInBackground: true });
  await device.updateDevice({ isInBackground: false });
  await unlockVault(page);
}

async function dismissSavedCard(page: Page) {
  await expect(page.getByText(/^(Recording|Video) saved$/)).toBeVisible();
  await pressButtons(page, 'Dismiss');
}

async function listStagedBlobs(device: Device) {
  return (await device.listFiles('staging')).filter(({ path }) => !path.startsWith('operations/'));
}

async function expectOnePlayableItem(page: Page, device: Device, kind: string) {
  await expect(page.getByTestId('grid-tile')).toHaveCount(1);
  await openItem(page, /^(Recording|Video) /);
  await waitForTimer(page, 1);
  expect((await readVaultIndex(page)).items).toMatchObject([{ kind }]);
  await expect.poll(device.listRecordings).toEqual([]);
  await expect.poll(() => listStagedBlobs(device)).toEqual([]);
}

test('records, pauses, names and plays back audio', async ({ page }) => {
  await page.clock.install();
  await openSeededVault(page);
  await pressButtons(page, 'Add', 'Record audio');
  await captureScreen(page, 'recorder-idle');
  await pressButtons(page, 'Record');
  await waitForTimer(page, 2);
  const meter = page.getByRole('progressbar', { name: 'Sound level' });
  // The fake microphone beeps at a fixed period, with which the default polling can stay in step.
  await expect.poll(() => meter.getAttribute('aria-valuenow'), { intervals: [20] }).not.toBe('0');
  await captureScreen(page, 'recorder-recording');

  await pressButtons(page, 'Pause');
  await expect(page.getByText('Paused')).toBeVisible();
  const [pausedSec] = await readTimer(page);
  await page.clock.fastForward('02:00');
  await pressButtons(page, 'Resume');
  await waitForTimer(page, pausedSec + 1);
  expect((await readTimer(page))[0]).toBeLessThan(pausedSec + 120);

  await pressButtons(page, 'Stop');
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await expect(nameField).toHaveValue(/^Recording [\d-]{10} [\d.]{8}$/);
  await captureScreen(page, 'recorder-name');
  await nameField.fill(' ');
  await pressButtons(page, 'Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await nameField.fill('Grandma’s recipe');
  await pressButtons(page, 'Save');

  await openItem(page, 'Grandma’s recipe.webm');
  await waitForTimer(page, 1);
});

test('keeps a typed name when the drive is removed', async ({ page, device }) => {
  await startAudio(page);
  await pressButtons(page, 'Stop');
  await page.getByRole('textbox', { name: 'Name' }).fill('Lullaby');
  await device.updateDrive('driveA', { isPlugged: false });
  await expect(getDriveRemovedMessage(page)).toBeVisible();
  await device.updateDrive('driveA', { isPlugged: true });
  await unlockVault(page);
  await expect(page.getByText('Recording saved')).toBeVisible();
  await captureScreen(page, 'recording-saved-on-lock');
  await pressButtons(page, 'Open');
  await expect(getHeading(page, 'Lullaby.webm')).toBeVisible();
});

test('keeps a typed name when the screen is left', async ({ page }) => {
  await startAudio(page);
  await pressButtons(page, 'Stop');
  await page.getByRole('textbox', { name: 'Name' }).fill('Lullaby');
  await pressButtons(page, 'Back');
  await expect(getTile(page, 'Lullaby.webm')).toBeVisible();
});

test('discards a recording after confirmation', async ({ page }) => {
  await startAudio(page);
  await pressButtons(page, 'Stop', 'Discard', 'Delete 1 item');
  await expect(page.getByText('1 item deleted permanently')).toBeVisible();
  await expect(getButton(page, 'Record')).toBeVisible();
  expect((await readVaultIndex(page)).items).toEqual([]);
});

test('auto-lock saves a paused recording', async ({ page, device }) => {
  await page.clock.install();
  await startAudio(page);
  await pressButtons(page, 'Pause');
  await expect.poll(device.getDeviceState).toMatchObject({ isScreenKeptOn: false });

  await page.clock.fastForward('05:01');

  await expect(getHeading(page, 'Vault locked')).toBeVisible();
  await unlockVault(page);
  await expectOnePlayableItem(page, device, 'audio');
});

test('an unfinished video is kept as a file that can be exported', async ({ page, device }) => {
  // Chromium's own videos play when they are truncated, so its recorder emits a phone's instead.
  await page.addInitScript(
    (bytes) => {
      Object.defineProperty(BlobEvent.prototype, 'data', {
        get: () => new Blob([Uint8Array.from(bytes.splice(0))]),
      });
    },
    [...(await createUnfinishedMp4())],
  );
  await startVideo(page);
  await expect.poll(() => device.findMarker('mdat')).toHaveLength(1);

  await openApp(page);
  await unlockVault(page);
  await expect(page.getByText('Unfinished video kept')).toBeVisible();
  await captureScreen(page, 'recovered-unfinished-video');
  await pressButtons(page, 'Open');

  await expect(getHeading(page, 'This unfinished video cannot be played')).toBeVisible();
  await expect(getButton(page, 'Export a copy')).toBeEnabled();
  await captureScreen(page, 'viewer-unfinished-video');
  expect(await device.findMarker('mdat')).toEqual([]);
});

for (const { kind, startRecording, stopLabel, leaveLabel } of [
  { kind: 'audio', startRecording: startAudio, stopLabel: 'Stop', leaveLabel: 'Back' },
  { kind: 'video', startRecording: startVideo, stopLabel: 'Stop recording', leaveLabel: 'Close' },
]) {
  test(`double taps on Start and on Stop save one ${kind} item`, async ({ page, device }) => {
    await startRecording(page, tapTwice);
    await tapTwice(getButton(page, stopLabel));
    await expect(getButton(page, stopLabel)).toBeHidden();
    await pressButtons(page, leaveLabel);
    await expectOnePlayableItem(page, device, kind);
  });

  test.describe(`${kind} is saved once`, () => {
    test.beforeEach(({ page }) => startRecording(page));

    test('when the screen is left', async ({ page, device }) => {
      await pressButtons(page, leaveLabel);
      await expectOnePlayableItem(page, device, kind);
    });

    test('when the vault locks', async ({ page, device }) => {
      await lockAndUnlock(page, device);
      await dismissSavedCard(page);
      await expectOnePlayableItem(page, device, kind);
    });

    test('when the drive is removed', async ({ page, device }) => {
      await device.updateDrive('driveA', { isPlugged: false });
      await expect(getDriveRemovedMessage(page)).toBeVisible();
      await expect.poll(() => listStagedBlobs(device)).toHaveLength(1);
      await expect.poll(() => device.findMarker('A_OPUS')).toEqual([]);

      await device.updateDrive('driveA', { isPlugged: true });
      await unlockVault(page);
      await dismissSavedCard(page);
      await expect(page.getByText(RECOVERY_MESSAGE)).toBeVisible();
      await expectOnePlayableItem(page, device, kind);
    });

    test('when the drive is full', async ({ page, device }) => {
      await device.updateDrive('driveA', { freeBytes: 0 });
      await pressButtons(page, stopLabel);
      await expect(page.getByRole('alert')).toContainText(/Drive full.*safe on this phone/);

      await device.updateDrive('driveA', { freeBytes: 1e9 });
      await lockAndUnlock(page, device);
      await expectOnePlayableItem(page, device, kind);
    });

    test('when the process is killed while recording', async ({ page, device }) => {
      await waitForTimer(page, 4);
      await openApp(page);
      await unlockVault(page);

      await expect(page.getByText(/^(Recording|Video) recovered$/)).toBeVisible();
      await captureScreen(page, `recovered-${kind}`);
      await pressButtons(page, 'Not now');
      await expectOnePlayableItem(page, device, kind);
      expect(await device.findMarker('A_OPUS')).toEqual([]);
    });

    test('when the process is killed while saving', async ({ page, device }) => {
      await device.updateDrive('driveA', { isStalled: true });
      await pressButtons(page, stopLabel);
      await expect.poll(device.listRecordings).toHaveLength(1);

      await openApp(page, () => device.updateDrive('driveA', { isStalled: false }));
      await unlockVault(page);
      await expect(page.getByText(RECOVERY_MESSAGE)).toBeVisible();
      await expectOnePlayableItem(page, device, kind);
    });
  });
}
