import { createScopedStorage } from '../../src/lib/scoped-storage';
import { listDestinations } from '../../src/lib/vault';
import type { StorageLocation } from '../../src/ports/volume-monitor';
import { getUnprotectedCountStore } from '../../src/services/backup/backup-coverage';
import {
  backupOperation,
  findBackupDirectory,
  type BackupInput,
} from '../../src/services/backup/backup-operation';
import { listBackups, openBackupSource } from '../../src/services/backup/backup-sources';
import { recordAbsentBackups, unlockBackup } from '../../src/services/backup/verify-past-backup';
import { runExclusiveOperation } from '../../src/services/operations/exclusive-operation';
import { getOperations } from '../../src/services/operations/resumable-operations';
import { createLocationSource } from '../../src/services/session/vault-source';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { addTestItems, TEST_PASSWORD } from './create-test-vault';
import { startTestApp } from './start-test-app';

export function createDriveLocation(volumeId: string, path?: string): StorageLocation {
  return {
    uri: `fake://${volumeId}${path ? `/${path}` : ''}`,
    label: volumeId,
    kind: 'drive',
    volumeId,
  };
}

/** An unlocked app on which every `createDriveLocation` is a connected drive. */
export async function startAppWithDrives(itemCount: number) {
  const app = await startTestApp();
  const { platform, controller } = app;
  const { volumeMonitor } = platform;
  const drives = new Map([
    ['drive', app.drive],
    [null, volumeMonitor.phone],
  ]);
  function getDrive({ volumeId }: StorageLocation) {
    if (!drives.has(volumeId)) drives.set(volumeId, new FakeVaultStorage());
    return drives.get(volumeId)!;
  }
  Object.assign(volumeMonitor, {
    openStorage: (location: StorageLocation) =>
      createScopedStorage(getDrive(location), location.uri.split('/').slice(3).join('/')),
  });
  let session = await app.unlockVault();
  const addItems = (count: number) => addTestItems(session.vault, Array(count).fill({}));
  await addItems(itemCount);

  async function runOperation(input: BackupInput) {
    await runExclusiveOperation(session, backupOperation, input);
    return getOperations(session, backupOperation).at(-1)?.outcome;
  }

  return {
    platform,
    getDrive,
    addItems,
    runOperation,
    getSession: () => session,
    getItems: () => session.vault.getIndex().items,
    listDestinations: () => listDestinations(session.vault.getIndex()),
    getUnprotectedCount: () => getUnprotectedCountStore(session).getState(),
    async openVault(location: StorageLocation, password = TEST_PASSWORD, directoryName?: string) {
      const source = createLocationSource(volumeMonitor, location, directoryName);
      await controller.openSource(source);
      await controller.openVault(source, { method: 'password', password });
      session = controller.mountedSession.getState()!;
      await session.vault.waitUntilIdle();
    },
    /** Accepts a new folder where the app offers one. */
    async runBackup(location: StorageLocation, isRemovalFirst = false) {
      const directoryName = (await findBackupDirectory(session, location)).directory.name;
      return runOperation({ kind: 'driveBackup', location, directoryName, isRemovalFirst });
    },
    async verifyBackups(location: StorageLocation, password = TEST_PASSWORD) {
      const references = await listBackups(platform, location);
      await recordAbsentBackups(session, location, references);
      for (const reference of references) {
        const source = await openBackupSource(platform, reference);
        const backup = await unlockBackup(session, source, password);
        await source.close();
        await runOperation({ kind: 'verification', backup });
      }
    },
    lockVault: app.lockVault,
  };
}
