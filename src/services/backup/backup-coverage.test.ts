import fc from 'fast-check';
import { corruptFile } from '../../../test/support/backup-helpers';
import { TEST_KDF_LIMITS, TEST_PASSWORD } from '../../../test/support/create-test-vault';
import {
  createDriveLocation,
  startAppWithDrives,
} from '../../../test/support/start-app-with-drives';
import { runAndClose } from '../../lib/byte-io';
import { listVaultDirectories, openBackup, type Vault } from '../../lib/vault';
import type { StorageLocation } from '../../ports/volume-monitor';
import { findUnprotectedItems, listSecondCopies } from './backup-coverage';
import { listBackups } from './backup-sources';
import { recordAbsentBackups } from './verify-past-backup';

const LOCATIONS = ['b', 'c'].map((volumeId) => createDriveLocation(volumeId));

/** The app, and what each drive really held when it was last verified, found by reading it. */
async function startModel() {
  const app = await startAppWithDrives(2);
  const getVault = () => app.getSession().vault;
  const passwordsById = new Map([[getVault().getPasswordId(), TEST_PASSWORD]]);
  const heldIdsByVolume = new Map<string | null, string[]>();
  let restoreCount = 0;

  async function readIntactIds(backup: Vault) {
    await backup.waitUntilIdle();
    const results = await Promise.allSettled(
      backup.getIndex().items.map((item) => backup.readItem(item).then(() => item.id)),
    );
    return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  }

  async function readBackups(location: StorageLocation) {
    const backups = [];
    for (const { name, storage } of await listVaultDirectories(app.getDrive(location))) {
      const backup = await openBackup(getVault(), storage, null).catch(() => null);
      if (!backup) continue;
      const passwordId = backup.getPasswordId();
      backups.push({ name, passwordId, ids: await runAndClose(backup, readIntactIds) });
    }
    return backups;
  }

  async function updateHeldIds(location: StorageLocation) {
    heldIdsByVolume.set(
      location.volumeId,
      (await readBackups(location)).flatMap(({ ids }) => ids),
    );
  }

  function listPaths(location: StorageLocation, pattern: RegExp) {
    return [...app.getDrive(location).getFiles().keys()].filter((path) => pattern.test(path));
  }

  /** Each import is one commit, so this order does not depend on the random ids. */
  function pickItem(seed: number) {
    const items = [...app.getItems()].sort((left, right) => left.blobSequence - right.blobSequence);
    return items[seed % items.length];
  }

  function corruptItem(location: StorageLocation, seed: number) {
    for (const path of listPaths(location, new RegExp(`${pickItem(seed)?.blobId}\\.bin`)))
      corruptFile(app.getDrive(location), path, 30 + corruptionCount++);
  }

  function deleteFiles(location: StorageLocation, pattern: RegExp) {
    listPaths(location, pattern).forEach((path) => app.getDrive(location).setFile(path, null));
  }

  let corruptionCount = 0;
  const steps = {
    importItem: () => app.addItems(1),
    deleteItem: (_, seed) =>
      pickItem(seed) && getVault().deleteItemsPermanently([pickItem(seed).id]),
    runBackup: (location) => app.runBackup(location).then(() => updateHeldIds(location)),
    backUpToOwnDrive: () => app.runBackup(app.getSession().source.location!),
    corruptBackupItem: corruptItem,
    corruptSourceItem: (_, seed) => corruptItem(app.getSession().source.location!, seed),
    deleteIndex: (location) => deleteFiles(location, /index-\d$/),
    deleteKeys: (location) => deleteFiles(location, /(header|index-\d)$/),
    setClock: (_, seed) => jest.setSystemTime(Date.UTC(2020 + seed, 0)),
    async verifyBackups(location) {
      const references = await listBackups(app.platform, location);
      await recordAbsentBackups(app.getSession(), location, references);
      for (const { name: directoryName, passwordId } of await readBackups(location)) {
        const reference = { kind: 'directory', location, directoryName } as const;
        await app.runOperation({ kind: 'verification', backup: { reference, passwordId } });
      }
      await updateHeldIds(location);
    },
    async changePassword(_, seed) {
      await getVault().changePassword(`changed password ${seed}`, TEST_KDF_LIMITS);
      passwordsById.set(getVault().getPasswordId(), `changed password ${seed}`);
    },
    async restoreBackup(location) {
      const backup = (await readBackups(location)).at(-1);
      if (!backup) return;
      const password = passwordsById.get(backup.passwordId);
      const newLocation = createDriveLocation(`restored${restoreCount++}`);
      await app.openVault(location, password, backup.name!);
      await app.runOperation({ kind: 'restore', location: newLocation });
      await app.openVault(newLocation, password);
      await updateHeldIds(location);
    },
  } satisfies Record<string, (location: StorageLocation, seed: number) => unknown>;

  function countAbsentItems() {
    const heldIds = [...heldIdsByVolume.values()].flat();
    return app.getItems().filter(({ id }) => !heldIds.includes(id)).length;
  }
  return { app, steps, countAbsentItems };
}

type StepName = keyof Awaited<ReturnType<typeof startModel>>['steps'];

const STEP_WEIGHTS: Record<StepName, number> = {
  importItem: 2,
  deleteItem: 2,
  runBackup: 7,
  backUpToOwnDrive: 1,
  corruptBackupItem: 2,
  corruptSourceItem: 1,
  deleteIndex: 1,
  deleteKeys: 1,
  setClock: 1,
  verifyBackups: 4,
  changePassword: 1,
  restoreBackup: 3,
};

afterEach(() => jest.useRealTimers());

test('an item counts as backed up only if another drive held it at its last verification', async () => {
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'setTimeout',
      'clearTimeout',
    ],
  });
  const stepNames = Object.entries(STEP_WEIGHTS).flatMap(([name, weight]) =>
    Array<StepName>(weight).fill(name as StepName),
  );
  const step = fc.tuple(fc.constantFrom(...stepNames), fc.constantFrom(...LOCATIONS), fc.nat(9));
  let backedUpStateCount = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), async (stepList) => {
      const { app, steps, countAbsentItems } = await startModel();
      try {
        for (const [name, location, seed] of stepList) {
          await steps[name](location, seed);
          const unprotectedCount = app.getUnprotectedCount();
          expect(unprotectedCount).toBeGreaterThanOrEqual(countAbsentItems());
          expect(
            findUnprotectedItems(app.getItems(), listSecondCopies(app.getSession())),
          ).toHaveLength(unprotectedCount);
          if (unprotectedCount === 0 && app.getItems().length > 0) backedUpStateCount++;
        }
      } finally {
        await app.lockVault();
      }
    }),
    { seed: 15, numRuns: 30, endOnFailure: true },
  );
  expect(backedUpStateCount).toBeGreaterThan(100);
}, 240_000);
