import { corruptFile } from '../../../test/support/backup-helpers';
import { addTestItems, createTestBytes } from '../../../test/support/create-test-vault';
import {
  DESTINATION,
  getBlobPath,
  INTERRUPTIONS,
  isReadOf,
  startBackupApp,
  trackReads,
} from '../../../test/support/start-backup-app';
import { describeCheckResult } from '../../messages/check-messages';
import { backupOperation } from '../backup/backup-operation';
import { dismissOperation, getOperations } from '../operations/resumable-operations';
import { checkOperation, findItemsOnlyInBackup, type CheckInput } from './check-operation';
import { runExclusiveOperation } from '../operations/exclusive-operation';
import { getFindings } from './findings';

const FULL_CHECK = { kind: 'check', mode: 'full' } as const;
const QUICK_CHECK = { kind: 'check', mode: 'quick' } as const;
const BACKUP = { kind: 'directory', location: DESTINATION, directoryName: 'vault' } as const;

async function startCheckApp(itemCount = 3) {
  const app = await startBackupApp(itemCount);
  return {
    ...app,
    runCheck: (input: CheckInput) => runExclusiveOperation(app.getSession(), checkOperation, input),
    runBackup: () =>
      runExclusiveOperation(app.getSession(), backupOperation, { ...BACKUP, kind: 'driveBackup' }),
    getRecord: () => getOperations(app.getSession(), checkOperation).at(-1)!,
    listDamagedIds: () => getFindings(app.getSession())?.damagedItems.map(({ id }) => id) ?? [],
  };
}

test.each(INTERRUPTIONS)(
  'a Full check resumes from its checkpoint (%s), and reports the damage on both sides of it',
  async (interruption) => {
    const app = await startCheckApp(80);
    const { items } = app;
    for (const item of [items[1], items[78]]) corruptFile(app.getDrive(), getBlobPath(item));
    const interrupted = app.interruptAtCall(interruption, app.getDrive(), isReadOf(items[72]));
    void app.runCheck(FULL_CHECK);
    await interrupted;

    const listReadItems = trackReads(app.getDrive(), items);
    await app.unlockVault();
    // A killed process loses what followed its last checkpoint of 64 items.
    expect(listReadItems()).toEqual([items[1], ...items.slice(interruption === 'kill' ? 65 : 72)]);
    expect(app.getRecord().outcome).toMatchObject({
      report: { itemCount: 80, damagedItems: [{ id: items[1].id }, { id: items[78].id }] },
    });
  },
);

test('a file that goes missing after it was verified is reported by the resumed check', async () => {
  const app = await startCheckApp();
  const interrupted = app.interruptAtCall('lock', app.getDrive(), isReadOf(app.items[2]));
  void app.runCheck(FULL_CHECK);
  await interrupted;
  app.getDrive().setFile(getBlobPath(app.items[0]), null);
  await app.unlockVault();
  expect(app.listDamagedIds()).toEqual([app.items[0].id]);
});

test('a cancelled Full check announces the damage that it has found', async () => {
  const app = await startCheckApp();
  corruptFile(app.getDrive(), getBlobPath(app.items[0]));
  app.getDrive().onCall = (call) => {
    if (isReadOf(app.items[1])(call)) app.getSession().operations.getState()[0].cancelOperation();
  };
  await app.runCheck(FULL_CHECK);
  expect(app.getRecord().outcome).toEqual({ stopCode: 'cancelled', damagedCount: 1 });
  expect(app.listDamagedIds()).toEqual([app.items[0].id]);
});

describe('damage that only a Full check finds', () => {
  let app: Awaited<ReturnType<typeof startCheckApp>>;
  beforeEach(async () => {
    app = await startCheckApp();
    await app.runBackup();
    corruptFile(app.getDrive(), getBlobPath(app.items[1]));
    await app.runCheck(FULL_CHECK);
  });

  test('stays listed after its outcome is dismissed, a restart, a Quick check and a failed Repair', async () => {
    const expectedIds = [app.items[1].id];
    await dismissOperation(app.getSession(), app.getRecord().id);
    await app.interruptSession('kill');
    await app.unlockVault();
    expect(app.getRecord()).toBeUndefined();
    expect(app.listDamagedIds()).toEqual(expectedIds);

    await app.runCheck(QUICK_CHECK);
    expect(describeCheckResult(app.getRecord().outcome.report)).toBe('1 damaged item');
    await app.runCheck({ kind: 'repair', mode: 'quick' });
    expect(app.listDamagedIds()).toEqual(expectedIds);
  });

  test.each([
    [
      'repaired from a backup',
      () =>
        app.runCheck({
          kind: 'repairFromBackup',
          mode: 'full',
          backup: BACKUP,
          isIndexLost: false,
          omittedItemIds: [],
        }),
    ],
    [
      'imported again',
      () => addTestItems(app.getSession().vault, [{ replacedItemId: app.items[1].id }]),
    ],
    ['deleted', () => app.getSession().vault.deleteItemsPermanently([app.items[1].id])],
  ])('is no longer listed once the item is %s', async (_, resolveDamage) => {
    await app.interruptSession('lock');
    await app.unlockVault();
    await resolveDamage();
    expect(app.listDamagedIds()).toEqual([]);
    await app.runCheck(FULL_CHECK);
    expect(describeCheckResult(getFindings(app.getSession())!)).toBe('No problems found');
  });
});

test('a Quick check also reports a damaged thumbnail that a Full check found', async () => {
  const app = await startCheckApp(0);
  const preview = { thumbnail: createTestBytes(200) };
  const [item] = await addTestItems(app.getSession().vault, [{ preview }]);
  corruptFile(app.getDrive(), `vault/blobs/${item.thumbBlobId}.bin`, item.thumbOffset + 50);
  await app.runCheck(FULL_CHECK);
  await app.runCheck(QUICK_CHECK);
  expect(app.getRecord().outcome.report.damagedThumbnailItems).toMatchObject([{ id: item.id }]);
});

test('damage that a backup finds in the vault is listed', async () => {
  const app = await startCheckApp();
  corruptFile(app.getDrive(), getBlobPath(app.items[1]));
  await app.runBackup();
  expect(app.listDamagedIds()).toEqual([app.items[1].id]);
});

test('a rebuild from a backup that is killed while writing omits the deleted item and replaces the damaged one', async () => {
  for (let writeIndex = 0, isKilled = true; isKilled; writeIndex += 3) {
    const app = await startCheckApp();
    await app.runBackup();
    await app.getSession().vault.deleteItemsPermanently([app.items[1].id]);
    await app.interruptSession('lock');
    for (const path of ['vault/index-0', 'vault/index-1']) app.getDrive().setFile(path, null);
    corruptFile(app.getDrive(), getBlobPath(app.items[2]));
    await app.unlockVault();
    const omittedItemIds = (await findItemsOnlyInBackup(app.getSession(), BACKUP)).map(
      ({ id }) => id,
    );

    let writeCount = 0;
    isKilled = await Promise.race([
      app
        .interruptAtCall(
          'kill',
          app.getDrive(),
          ({ isWrite }) => isWrite && writeCount++ === writeIndex,
        )
        .then(() => true),
      app
        .runCheck({
          kind: 'repairFromBackup',
          mode: 'quick',
          backup: BACKUP,
          isIndexLost: true,
          omittedItemIds,
        })
        .then(() => false),
    ]);
    if (isKilled) await app.unlockVault();
    expect(app.getSession().vault.getIndex().items).toMatchObject([
      { id: app.items[0].id },
      { id: app.items[2].id },
    ]);
    expect(app.getRecord().outcome.repair).toMatchObject({
      fromBackup: { omittedItems: [{ name: app.items[1].name }] },
      remaining: { isIndexLost: false, damagedItems: [] },
    });
  }
});
