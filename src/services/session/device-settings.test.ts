import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import {
  createDeferred,
  flushPromises,
  startController,
} from '../../../test/support/start-test-app';
import { getErrorLog } from '../../lib/error-log';
import { loadUndecodableItems } from '../preview/undecodable-items';
import { addBackupLocation, addReminderDismissal, createDeviceSettings } from './device-settings';

/** As version 1.0 wrote them. */
const LEGACY_VALUES = {
  'device-settings': '{"appearance":"dark"}',
  gridColumnCount: '7',
  'backup-reminder vault-a': '1700000000000',
  [`backup-location vault-a ${DRIVE_LOCATION.volumeId}`]: JSON.stringify(DRIVE_LOCATION),
  'undecodableItems.vault-a': '1700000000000,0123456789',
  'pendingImport.vault-a drive': 'ciphertext',
};

const MIGRATED_SETTINGS = {
  appearance: 'dark',
  gridColumnCount: 7,
  backupReminderDismissals: [{ vaultId: 'vault-a', dismissedAtMs: 1_700_000_000_000 }],
  backupLocations: [{ vaultId: 'vault-a', location: DRIVE_LOCATION }],
};

function createLegacyPlatform() {
  const platform = createFakePlatform();
  for (const [key, value] of Object.entries(LEGACY_VALUES)) {
    platform.settingsStore.values.set(key, value);
  }
  return platform;
}

describe('preferences of version 1.0', () => {
  test('are migrated once, and their keys are deleted', async () => {
    const platform = createLegacyPlatform();
    const { settings } = await startController(platform);
    expect(settings.getState()).toMatchObject(MIGRATED_SETTINGS);
    expect(
      Object.keys(LEGACY_VALUES).filter((key) => platform.settingsStore.values.has(key)),
    ).toEqual(['device-settings', 'pendingImport.vault-a drive']);

    await settings.updateOptimistically(() => ({ gridColumnCount: 2 }));
    expect((await startController(platform)).settings.getState()).toMatchObject({
      ...MIGRATED_SETTINGS,
      gridColumnCount: 2,
    });
  });

  test('are migrated at the next start if the phone is full', async () => {
    const platform = createLegacyPlatform();
    const setItem = jest
      .spyOn(platform.settingsStore, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));
    await startController(platform);
    setItem.mockRestore();
    expect((await startController(platform)).settings.getState()).toMatchObject(MIGRATED_SETTINGS);
  });
});

test('an optimistic update applies synchronously, and a failure to store it is recorded', async () => {
  const { settingsStore } = createFakePlatform();
  settingsStore.setItem = () => Promise.reject(Object.assign(new Error(), { code: 'ENOSPC' }));
  const settings = createDeviceSettings(settingsStore);
  const update = settings.updateOptimistically(() => ({ gridColumnCount: 12 }));
  expect(settings.getState().gridColumnCount).toBe(12);
  await update;
  expect(getErrorLog().at(-1)).toMatchObject({ operation: 'saveSettings', code: 'ENOSPC' });
});

test('an optimistic update during a write loses neither change', async () => {
  const { settingsStore } = createFakePlatform();
  const firstWrite = createDeferred();
  jest.spyOn(settingsStore, 'setItem').mockReturnValueOnce(firstWrite.promise);
  const settings = createDeviceSettings(settingsStore);
  void settings.updateSettings(() => ({ appearance: 'dark' }));
  await flushPromises();
  const update = settings.updateOptimistically(() => ({ gridColumnCount: 12 }));
  firstWrite.resolve();
  await update;

  const reloadedSettings = createDeviceSettings(settingsStore);
  await reloadedSettings.loadSettings();
  expect(reloadedSettings.getState()).toMatchObject({ appearance: 'dark', gridColumnCount: 12 });
});

test('the per-vault lists keep one entry per key, and only the most recent keys', async () => {
  const settings = createDeviceSettings(createFakePlatform().settingsStore);
  for (let index = 0; index < 200; index++) {
    const vaultId = `vault-${Math.floor(index / 2)}`;
    await settings.updateSettings(
      addBackupLocation(vaultId, { ...DRIVE_LOCATION, uri: `${index}` }),
    );
    await settings.updateSettings(addReminderDismissal(vaultId, index));
  }
  const { backupLocations, backupReminderDismissals } = settings.getState();
  expect(backupLocations).toHaveLength(32);
  expect(backupLocations.slice(0, 2).map(({ location }) => location.uri)).toEqual(['199', '197']);
  expect(backupReminderDismissals).toHaveLength(16);
});

test('the undecodable items stay below the 2 MB that Android can read', async () => {
  const { settingsStore } = createFakePlatform();
  const items = Array.from({ length: 200_000 }, (_, index) => ({
    id: `${index}`.padStart(36, '0'),
  }));
  await (await loadUndecodableItems(settingsStore)).addItems(items);
  expect([...settingsStore.values.values()].join().length).toBeLessThan(1_200_000);
  expect((await loadUndecodableItems(settingsStore)).hasItem(items.at(-1)!)).toBe(true);
});
