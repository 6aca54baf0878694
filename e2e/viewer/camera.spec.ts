import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/controls';
import { createJpeg } from '../support/files';
import { expect, test } from '../support/test';
import { openSeededVault, readVault, readVaultIndex } from '../support/vault';
import {
  getHeading,
  openItem,
  pressButtons,
  setSlider,
  waitForPhoto,
  waitForTimer,
} from './viewer-page';

test('acceptance 07: a photo goes into the vault and not to the phone', async ({
  page,
  device,
}) => {
  await openSeededVault(page);
  await pressButtons(page, 'Camera', 'Take photo');
  await expect(getButton(page, 'Open last capture')).toBeVisible();
  await captureScreen(page, 'camera');
  await pressButtons(page, 'Close');

  await openItem(page, /^Photo .*\.jpg/);
  await waitForPhoto(page, /^Photo /);
  expect((await readVaultIndex(page)).items).toMatchObject([
    { kind: 'photo', mime: 'image/jpeg', width: 720, height: 960, capturedAt: expect.any(String) },
  ]);
  expect(await device.listOriginalNames()).toEqual([]);
  expect(await device.listTempUris()).toEqual([]);
  expect(await device.findMarker('JFIF')).toEqual([]);
});

test('takes more photos while earlier ones are saved, into the open folder', async ({
  page,
  device,
}) => {
  await openSeededVault(page, { editVault: (vault) => vault.ensureFolderPath(null, ['Garden']) });
  await pressButtons(page, 'Garden', 'Add', 'Camera', 'Flash off', 'Flash auto', 'Zoom in');
  await expect(getButton(page, 'Flash on')).toBeVisible();
  await expect(page.getByText('Saves to Garden')).toBeVisible();
  await device.updateDrive('driveA', { isStalled: true });

  await pressButtons(page, 'Take photo', 'Switch camera', 'Take photo', 'Take photo');
  await expect(getButton(page, 'Open last capture')).toBeHidden();
  await pressButtons(page, 'Close');
  await device.updateDrive('driveA', { isStalled: false });

  await expect(page.getByTestId('grid-tile')).toHaveCount(3);
  const { items, folders } = await readVaultIndex(page);
  expect(items.map(({ folderId }) => folderId)).toEqual(Array(3).fill(folders[0]!.id));
});

test('records a video and plays it back', async ({ page, device }) => {
  await openSeededVault(page);
  await pressButtons(page, 'Camera');
  await page.getByRole('radio', { name: 'Video' }).click();
  await pressButtons(page, 'Start recording');
  await waitForTimer(page, 3);
  await expect(getButton(page, 'Switch camera')).toBeDisabled();
  await captureScreen(page, 'camera-recording');

  await pressButtons(page, 'Stop recording', 'Open last capture');

  await waitForTimer(page, 1);
  expect(await device.listTempUris()).toEqual([]);
  await expect.poll(device.listRecordings).toEqual([]);
  await pressButtons(page, 'Close');
  await expect(getButton(page, 'Start recording')).toBeEnabled();
});

test('Trace overlays the earlier photo and links the new one to it', async ({ page }) => {
  const source = await createJpeg('Oak tree.jpg', { width: 600, height: 800 });
  await openSeededVault(page, { files: [{ ...source, folderPath: ['Garden'] }] });
  await openItem(page, 'Oak tree.jpg');
  await pressButtons(page, 'More', 'Trace');

  const overlay = page.locator('[data-expoimage]', { has: page.getByAltText('Earlier photo') });
  await expect(overlay).toHaveCSS('opacity', '0.4');
  await expect(async () => {
    expect(await overlay.boundingBox()).toEqual(await page.locator('canvas').boundingBox());
  }).toPass();
  await pressButtons(page, 'Take photo');
  await expect(getButton(page, 'Compare')).toBeEnabled();
  await captureScreen(page, 'trace');
  await setSlider(page, 'Opacity', 1);
  await expect(overlay).toHaveCSS('opacity', '1');

  const { items } = await readVaultIndex(page);
  const { id, folderId } = items.find(({ name }) => name === source.name)!;
  expect(items).toContainEqual(
    expect.objectContaining({ derivedFromId: id, derivation: 'trace', folderId }),
  );
  await pressButtons(page, 'Compare', 'Keep both', 'Open last capture', 'Info');
  await captureScreen(page, 'viewer-info-derived');
  await pressButtons(page, 'Traced from, Oak tree.jpg');
  await waitForPhoto(page, 'Oak tree.jpg');
});

for (const { permission, title, action, control } of [
  { permission: 'camera', title: 'Camera access is off', action: 'Camera', control: 'Take photo' },
  {
    permission: 'microphone',
    title: 'Microphone access is off',
    action: 'Record audio',
    control: 'Record',
  },
] as const) {
  test(`explains a denied ${permission} permission and offers Settings`, async ({
    page,
    device,
  }) => {
    await openSeededVault(page);
    await device.setPermissionDenied(permission, true);
    await pressButtons(page, 'Add', action);
    await expect(getHeading(page, title)).toBeVisible();
    await captureScreen(page, `permission-${permission}`);

    await pressButtons(page, 'Open Settings');
    await device.setPermissionDenied(permission, false);
    await page.keyboard.press('Escape');

    await expect(getButton(page, control)).toBeEnabled();
  });
}

test('without the microphone, a video is recorded without sound', async ({ page, device }) => {
  await openSeededVault(page);
  await device.setPermissionDenied('microphone', true);
  await pressButtons(page, 'Camera');
  await page.getByRole('radio', { name: 'Video' }).click();
  await expect(page.getByText('No sound: microphone access is off.')).toBeVisible();
  await captureScreen(page, 'camera-muted');

  await pressButtons(page, 'Start recording');
  await waitForTimer(page, 2);
  await pressButtons(page, 'Stop recording');
  await expect(getButton(page, 'Open last capture')).toBeEnabled();

  const bytes = await readVault(page, (vault) => vault.readItem(vault.getIndex().items[0]!));
  const tracks = await new Input({
    source: new BufferSource(bytes),
    formats: ALL_FORMATS,
  }).getTracks();
  expect(tracks.map(({ type }) => type)).toEqual(['video']);
});

test('Trace explains a photo that cannot be decoded', async ({ page }) => {
  const patch = { kind: 'photo', mime: 'image/heic' } as const;
  await openSeededVault(page, {
    files: [{ name: 'Oak.heic', buffer: Buffer.alloc(99, 1), patch }],
  });
  await openItem(page, 'Oak.heic');
  await pressButtons(page, 'More', 'Trace');
  await expect(page.getByText(/cannot show the earlier photo’s format/)).toBeVisible();
  await captureScreen(page, 'trace-undecodable');
});
