import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import { createTestVault, TEST_PASSWORD } from '../../../test/support/create-test-vault';
import { startController } from '../../../test/support/start-test-app';
import { createScopedStorage } from '../../lib/scoped-storage';
import { backUpToDrive, promoteBackup } from '../../lib/vault';
import { addBackupLocation } from './device-settings';
import { listLocations } from './list-locations';
import { createLocationSource } from './vault-source';

/** A phone that has backed up to the drive, and has never opened it. */
async function startAppWithBackups(directoryNames: string[]) {
  const platform = createFakePlatform();
  const { volumeMonitor } = platform;
  const { vault } = await createTestVault();
  const context = { signal: new AbortController().signal, reportProgress() {} };
  for (const name of directoryNames) {
    await backUpToDrive(vault, createScopedStorage(volumeMonitor.drive, name), null, context);
  }
  await vault.close();
  const controller = await startController(platform);
  await controller.settings.updateSettings(addBackupLocation(vault.vaultId, DRIVE_LOCATION));
  async function listBackupFlags() {
    const options = await listLocations(
      volumeMonitor,
      controller,
      volumeMonitor.getPhoneLocation(),
    );
    return options.vaults.map(({ isBackup }) => isBackup);
  }
  return { volumeMonitor, controller, listBackupFlags };
}

test('a backup that this phone wrote is listed as one, until it is promoted', async () => {
  const { volumeMonitor, controller, listBackupFlags } = await startAppWithBackups(['vault']);
  expect(await listBackupFlags()).toEqual([true]);

  const source = createLocationSource(volumeMonitor, DRIVE_LOCATION);
  await controller.openSource(source);
  await controller.openVault(source, { method: 'password', password: TEST_PASSWORD });
  await promoteBackup(controller.mountedSession.getState().vault);
  controller.switchVault();
  expect(await listBackupFlags()).toEqual([false]);
});

test('a backup in vault-backup does not mark the copy beside it', async () => {
  const { listBackupFlags } = await startAppWithBackups(['vault', 'vault-backup']);
  expect(await listBackupFlags()).toEqual([false, true]);
});

test('a vault-backup directory that has been removed leads to the picker', async () => {
  const { volumeMonitor, controller } = await startAppWithBackups([]);
  await controller.openSource(createLocationSource(volumeMonitor, DRIVE_LOCATION, 'vault-backup'));
  expect(controller.phase.getState().name).toBe('choosingLocation');
});
