import {
  corruptFile,
  openOnlyFile,
  openSmallVault,
  runDriveBackup,
  runFileBackup,
} from '../../../test/support/backup-helpers';
import { FakeVaultStorage } from '../../../test/fakes/fake-vault-storage';
import {
  addTestItems,
  createTestVault,
  SMALL_LIMITS,
} from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import { DESTINATION, getBlobPath, startBackupApp } from '../../../test/support/start-backup-app';
import { openSwap } from '../../../test/support/swap-helpers';
import { getMotionVideo, restoreVault, type Vault } from '../../lib/vault';
import { backupOperation } from '../backup/backup-operation';
import { updateItems } from '../catalog/item-operations';
import { getCatalog } from '../catalog/session-catalog';
import { checkOperation } from '../check/check-operation';
import { runExclusiveOperation } from '../operations/exclusive-operation';
import { linkLivePairs } from './link-live-pairs';

const VIDEO_CONTENT = Uint8Array.of(4, 5, 6);
const DELETED_AT = '2024-01-01T00:00:00Z';
const BACKUP = { kind: 'directory', location: DESTINATION, directoryName: 'vault' } as const;

async function addLivePair(vault: Vault) {
  const [photo, video] = await addTestItems(vault, [
    { name: 'IMG_1.HEIC', contentIdentifier: 'A' },
    { name: 'IMG_1.MOV', contentIdentifier: 'A', kind: 'video', content: VIDEO_CONTENT },
  ]);
  await linkLivePairs(vault, createOperationContext().signal);
  return { photo, video };
}

const readVideo = (vault: Vault, photoId: string) =>
  vault.readItem(getMotionVideo(vault.getItem(photoId), vault)!);

test.each(['drive', 'file', 'swap'])(
  'a pair is restored from an updated %s backup',
  async (kind) => {
    const { vault } = await createTestVault({ limits: SMALL_LIMITS });
    const { photo } = await addLivePair(vault);
    const [destination, phone, target] = [0, 1, 2].map(() => new FakeVaultStorage());
    const swap = await openSwap(vault, destination, phone);
    async function runBackup() {
      if (kind === 'swap') await swap.startJob('backup').then(swap.finishJob);
      else await (kind === 'file' ? runFileBackup : runDriveBackup)(vault, destination);
    }
    if (kind !== 'file') await runBackup();
    await updateItems(vault, [photo], { deletedAt: DELETED_AT });
    await runBackup();

    const backup = await openSmallVault(
      kind === 'file' ? (await openOnlyFile(destination)).storage : destination,
    );
    expect(backup.getIndex().items.map(({ deletedAt }) => deletedAt)).toEqual([
      DELETED_AT,
      DELETED_AT,
    ]);
    await restoreVault(backup, target, createOperationContext());
    expect(await readVideo(await openSmallVault(target), photo.id)).toEqual(VIDEO_CONTENT);
  },
);

async function startPairApp() {
  const app = await startBackupApp(1);
  const pair = await addLivePair(app.getSession().vault);
  await runExclusiveOperation(app.getSession(), backupOperation, {
    ...BACKUP,
    kind: 'driveBackup',
  });
  return {
    ...app,
    ...pair,
    async deleteIndex() {
      await app.interruptSession('lock');
      for (const name of ['index-0', 'index-1']) app.getDrive().setFile(`vault/${name}`, null);
      await app.unlockVault();
    },
    repairFromBackup: (isIndexLost: boolean, omittedItemIds: string[] = []) =>
      runExclusiveOperation(app.getSession(), checkOperation, {
        kind: 'repairFromBackup',
        mode: 'full',
        backup: BACKUP,
        isIndexLost,
        omittedItemIds,
      }),
  };
}

test('a rebuilt index has the pair when the repair ends', async () => {
  const app = await startPairApp();
  await app.deleteIndex();
  await runExclusiveOperation(app.getSession(), checkOperation, { kind: 'repair', mode: 'quick' });
  expect(await readVideo(app.getSession().vault, app.photo.id)).toEqual(VIDEO_CONTENT);
});

test('a damaged video is repaired from a backup, and stays with its photo', async () => {
  const app = await startPairApp();
  corruptFile(app.getDrive(), getBlobPath(app.video));
  await runExclusiveOperation(app.getSession(), checkOperation, { kind: 'check', mode: 'full' });
  await app.repairFromBackup(false);
  expect(await readVideo(app.getSession().vault, app.photo.id)).toEqual(VIDEO_CONTENT);
});

test('a repair that omits a missing photo keeps its video, as an item', async () => {
  const app = await startPairApp();
  app.getDrive().setFile(getBlobPath(app.photo), null);
  await app.deleteIndex();
  await app.repairFromBackup(true, [app.photo.id]);
  const ids = getCatalog(app.getSession())
    .getTimeline(null)
    .map(({ id }) => id);
  expect(ids.sort()).toEqual([app.items[0].id, app.video.id].sort());
});
