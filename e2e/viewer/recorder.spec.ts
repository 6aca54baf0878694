import type { Page } from '@playwright/test';
import { createUnfinishedMp4 } from '../../test/support/create-media-files';
import { getDriveRemovedMessage, openApp } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/controls';
import type { Device } from '../support/device';
import { expect, test } from '../support/test';
import { openSeededVault, readVaultIndex, unlockVault } from '../support/vault';
import { getHeading, getTile, openItem, pressButtons } from './viewer-page';

const RECOVERY_MESSAGE = '1 capture moved from this phone to the vault';
const PRESS_DURATION_MS = 40;

async function waitForRecordedSound(page: Page) {
  await expect(page.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5]\d)/);
}

async function startAudio(page: Page, clickCount = 1) {
  await openSeededVault(page);
  await pressButtons(page, 'Add', 'Record audio');
  await getButton(page, 'Record').click({ clickCount, delay: PRESS_DURATION_MS });
  await waitForRecordedSound(page);
}

async function startVideo(page: Page, clickCount = 1) {
  await openSeededVault(page);
  await pressButtons(page, 'Camera');
  await page.getByRole('radio', { name: 'Video' }).click();
  await getButton(page, 'Start recording').click({ clickCount, delay: PRESS_DURATION_MS });
  await waitForRecordedSound(page);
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
  await expect(page.getByRole('timer')).toHaveText(/^0:0[1-9] /);
  expect((await readVaultIndex(page)).items).toMatchObject([{ kind }]);
  expect(await device.listRecordings()).toEqual([]);
  expect(await listStagedBlobs(device)).toEqual([]);
}

test('records, pauses, names and plays back audio', async ({ page }) => {
  await openSeededVault(page);
  await pressButtons(page, 'Add', 'Record audio');
  await captureScreen(page, 'recorder-idle');
  await pressButtons(page, 'Record');
  await waitForRecordedSound(page);
  const meter = page.getByRole('progressbar', { name: 'Sound level' });
  await expect(meter).not.toHaveAttribute('aria-valuenow', '0');
  await captureScreen(page, 'recorder-recording');

  await pressButtons(page, 'Pause');
  await expect(page.getByText('Paused')).toBeVisible();
  const pausedText = await page.getByRole('timer').innerText();
  await page.waitForTimeout(1200);
  await expect(page.getByRole('timer')).toHaveText(pausedText);
  await pressButtons(page, 'Resume');
  await expect(page.getByRole('timer')).not.toHaveText(pausedText);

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
  await expect(page.getByRole('timer')).toHaveText(/^0:0[1-9] \/ 0:(?!00)/);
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
    await startRecording(page, 2);
    await getButton(page, stopLabel).dblclick({ delay: 4 * PRESS_DURATION_MS });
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
      await expect(page.getByRole('timer')).toHaveText(/0:(0[4-9]|[1-5]\d)/);
      await openApp(page);
      await unlockVault(page);

      await expect(page.getByText(/^(Recording|Video) recovered$/)).toBeVisible();
      await captureScreen(page, `recovered-${kind}`);
      await pressButtons(page, 'Not now');
      await expectOnePlayableItem(page, device, kind);
      expect(await device.findMarker('A_OPUS')).toEqual([]);
    });

    test('when the process is killed while saving', async ({ page, device }) => {
      await device.updateDrive('driveA', { latencyMs: 60_000 });
      await pressButtons(page, stopLabel);
      await expect.poll(device.listRecordings).toHaveLength(1);

      await openApp(page, () => device.updateDrive('driveA', { latencyMs: 0 }));
      await unlockVault(page);
      await expect(page.getByText(RECOVERY_MESSAGE)).toBeVisible();
      await expectOnePlayableItem(page, device, kind);
    });
  });
}
