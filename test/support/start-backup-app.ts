import type { Item } from '../../src/lib/vault';
import { backupOperation } from '../../src/services/backup/backup-operation';
import { checkOperation } from '../../src/services/check/check-operation';
import { damageListOutcome } from '../../src/services/check/damage-list';
import type { FakeVaultStorage, StorageCall } from '../fakes/fake-vault-storage';
import { addTestItems } from './create-test-vault';
import { createDeferred, startTestApp, waitForOperations } from './start-test-app';

export const INTERRUPTIONS = ['lock', 'unplug', 'kill'] as const;

/** The fake platform's second storage. */
export const DESTINATION = {
  uri: 'fake://phone',
  label: 'Destination',
  kind: 'phone',
  volumeId: null,
} as const;

export const getBlobPath = ({ blobId }: Item) => `vault/blobs/${blobId}.bin`;

/** An unlocked app with the backup and check operations, which follows itself across restarts. */
export async function startBackupApp(itemCount: number) {
  let app = await startTestApp();
  app.operations.push(backupOperation, checkOperation, damageListOutcome);
  let session = await app.unlockVault();
  await addTestItems(
    session.vault,
    Array.from({ length: itemCount }, (_, index) => ({ name: `secret ${index}.jpg` })),
  );

  async function interruptSession(interruption: (typeof INTERRUPTIONS)[number]) {
    if (interruption === 'kill') app = await app.killAndRestart();
    else await (interruption === 'lock' ? app.lockVault() : app.unplugDrive());
  }

  return {
    /** In the order in which a check reads them. */
    items: session.vault.getIndex().items,
    getSession: () => session,
    getDrive: () => app.drive,
    getDestination: () => app.platform.volumeMonitor.phone,
    getPlatform: () => app.platform,
    interruptSession,
    /** Resolves on the Unlock screen, after the first call on `storage` that matches. */
    interruptAtCall(
      interruption: (typeof INTERRUPTIONS)[number],
      storage: FakeVaultStorage,
      isMatch: (call: StorageCall) => boolean,
    ) {
      const { promise, resolve } = createDeferred<unknown>();
      storage.onCall = (call) => {
        if (!isMatch(call)) return;
        storage.onCall = null;
        resolve(interruptSession(interruption));
      };
      return promise;
    },
    /** Resolves when the resumed operations have ended, or have locked the vault again. */
    async unlockVault() {
      session = await app.unlockVault();
      await waitForOperations(session);
    },
  };
}

/** Returns a function that lists those of `items` whose blob was read from `storage` since now. */
export function trackReads(storage: FakeVaultStorage, items: readonly Item[]) {
  const paths = new Set<string>();
  storage.onCall = ({ name, path }) => void (name === 'readRange' && paths.add(path));
  return () => items.filter((item) => paths.has(getBlobPath(item)));
}

export const isReadOf = (item: Item) => (call: StorageCall) =>
  call.name === 'readRange' && call.path === getBlobPath(item);
