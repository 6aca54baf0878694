import { corruptFile } from '../../../test/support/backup-helpers';
import { addTestItems, TEST_PASSWORD } from '../../../test/support/create-test-vault';
import { commitEdit } from '../../../test/support/populate-vault';
import {
  DESTINATION,
  getBlobPath,
  INTERRUPTIONS,
  isReadOf,
  startBackupApp,
  trackReads,
} from '../../../test/support/start-backup-app';
import { listBackupHistory, listDestinations, recordFailure } from '../../lib/vault';
import { describeBackupStop } from '../../messages/backup-messages';
import { runExclusiveOperation } from '../operations/exclusive-operation';
import {
  continueOperation,
  dismissOperation,
  getOperations,
} from '../operations/resumable-operations';
import { getUnprotectedCountStore } from './backup-coverage';
import { backupOperation, getBackupPasswordStore, type BackupInput } from './backup-operation';
import { listBackups, openBackupSource } from './backup-sources';
import { unlockBackup } from './verify-past-backup';

const DRIVE_BACKUP = {
  kind: 'driveBackup',
  location: DESTINATION,
  directoryName: 'vault',
} as const;
const FILE_BACKUP = { kind: 'fileBackup', location: DESTINATION } as const;
const RESTORE = { kind: 'restore', location: DESTINATION } as const;

async function startApp(itemCount = 4) {
  const app = await startBackupApp(itemCount);
  const getRecord = () => getOperations(app.getSession(), backupOperation).at(-1)!;
  return {
    ...app,
    getRecord,
    describeStop: () => describeBackupStop(getRecord().input, getRecord().outcome).message,
    listFileNames: () => [...app.getDestination().getFiles().keys()],
    runOperation(input: BackupInput) {
      getBackupPasswordStore(app.getSession()).setState(TEST_PASSWORD);
      return runExclusiveOperation(app.getSession(), backupOperation, input);
    },
    async createVerification() {
      const [reference] = await listBackups(app.getPlatform(), DESTINATION);
      const source = await openBackupSource(app.getPlatform(), reference);
      const backup = await unlockBackup(app.getSession(), source, TEST_PASSWORD);
      await source.close();
      return { kind: 'verification', backup } as const;
    },
  };
}

afterEach(() => jest.useRealTimers());

describe.each(INTERRUPTIONS)('interrupted by: %s', (interruption) => {
  test.each([DRIVE_BACKUP, FILE_BACKUP, RESTORE])('a $kind ends verified', async (input) => {
    const app = await startApp();
    const interrupted = app.interruptAtCall(interruption, app.getDrive(), isReadOf(app.items[3]));
    void app.runOperation(input);
    await interrupted;
    await app.unlockVault();
    expect(app.getRecord().outcome).toMatchObject({ summary: { hasPassed: true, itemCount: 4 } });
    expect(app.listFileNames().filter((name) => /partial|tmp/.test(name))).toEqual([]);
    expect(listBackupHistory(app.getSession().vault.getIndex().backups)).toMatchObject(
      input === RESTORE ? [] : [{ verified: true }],
    );
  });

  test('Verify resumes from its checkpoint, and reports the damage before it', async () => {
    const app = await startApp(80);
    const { items } = app;
    await app.runOperation(DRIVE_BACKUP);
    corruptFile(app.getDestination(), getBlobPath(items[1]));
    const input = await app.createVerification();
    const interrupted = app.interruptAtCall(
      interruption,
      app.getDestination(),
      isReadOf(items[72]),
    );
    void app.runOperation(input);
    await interrupted;

    const listReadItems = trackReads(app.getDestination(), items.slice(0, 65));
    await app.unlockVault();
    expect(listReadItems()).toEqual([items[1]]);
    expect(app.getRecord().outcome).toMatchObject({
      summary: { hasPassed: false, itemCount: 80, damagedItems: [{ name: items[1].name }] },
    });
    expect(app.getSession().vault.getIndex().backups).toMatchObject([
      { verified: false, verifyError: 'damagedItems', damagedItemCount: 1 },
    ]);
  });
});

test('a file backup continues after a lock without writing a byte twice', async () => {
  const app = await startApp();
  const interrupted = app.interruptAtCall('lock', app.getDrive(), isReadOf(app.items[3]));
  void app.runOperation(FILE_BACKUP);
  await interrupted;
  await app.unlockVault();
  const [bytes] = app.getDestination().getFiles().values();
  expect(app.getDestination().writtenBytes).toBe(bytes.length);
});

test('dismissing a file backup that killed the app twice deletes its partial file', async () => {
  const app = await startApp();
  for (const startAttempt of [() => app.runOperation(FILE_BACKUP), app.unlockVault]) {
    const interrupted = app.interruptAtCall('kill', app.getDrive(), isReadOf(app.items[3]));
    void startAttempt();
    await interrupted;
  }
  await app.unlockVault();
  expect(app.getRecord()).toMatchObject({
    status: 'stopped',
    outcome: { stopCode: 'repeatedCrash' },
  });
  expect(app.listFileNames()).toEqual([expect.stringMatching(/partial$/)]);
  await dismissOperation(app.getSession(), app.getRecord().id);
  expect(app.listFileNames()).toEqual([]);
});

test('Verify does not pass a backup whose password is not the one that was entered', async () => {
  const app = await startApp();
  await app.runOperation(FILE_BACKUP);
  const input = await app.createVerification();
  await app.runOperation({ ...input, backup: { ...input.backup, passwordId: 'other' } });
  expect(app.describeStop()).toContain('password has changed');
  expect(app.getDestination().openHandleCount).toBe(0);
});

test('removing the destination stops the backup without a lock, and Continue completes it', async () => {
  const app = await startApp();
  const [session, destination] = [app.getSession(), app.getDestination()];
  destination.onCall = ({ name }) => void (name === 'renameFile' && destination.removeDrive());
  await app.runOperation(DRIVE_BACKUP);
  expect(session.signal.aborted).toBe(false);
  expect(app.describeStop()).toBe('The destination drive was removed.');
  expect(getBackupPasswordStore(session).getState()).toBeNull();

  destination.onCall = null;
  destination.reinsertDrive();
  expect(app.getRecord().status).toBe('stopped');
  await continueOperation(session, app.getRecord().id);
  expect(app.getRecord().outcome).toMatchObject({ summary: { hasPassed: true } });
});

test('a failure that a lock hides is shown again after unlock', async () => {
  const app = await startApp();
  app.getDestination().capacityBytes = 20_000;
  await app.runOperation(DRIVE_BACKUP);
  await app.interruptSession('lock');
  await app.unlockVault();
  expect(app.describeStop()).toMatch(/^The destination is full. .* is needed and 20 kB is free.$/);
});

test.each([
  ['driveRemoved', { stopCode: 'repeatedDriveFault' }],
  // After two such locks the vault opens view-only, where an I/O error no longer locks it.
  ['ioError', { summary: { hasPassed: true } }],
])(
  'a source that gives %s at every attempt does not lock the vault for ever',
  async (code, expectedOutcome) => {
    const app = await startApp();
    const drive = app.getDrive();
    app.getDestination().onCall = ({ name }) => {
      if (name !== 'getFreeSpace') return;
      drive.onCall = () => {
        drive.onCall = null;
        return { code };
      };
    };
    await app.runOperation(DRIVE_BACKUP);
    for (let lockCount = 0; lockCount < 2; lockCount++) {
      expect(app.getSession().signal.aborted).toBe(true);
      await app.interruptSession('lock');
      await app.unlockVault();
    }
    expect(app.getSession().signal.aborted).toBe(false);
    expect(app.getRecord().outcome).toMatchObject(expectedOutcome);
  },
);

test('the count of items without a verified backup follows imports, deletions and results', async () => {
  const app = await startApp();
  const session = app.getSession();
  const { vault } = session;
  const getCount = getUnprotectedCountStore(session).getState;
  expect(getCount()).toBe(4);
  await app.runOperation(DRIVE_BACKUP);
  expect(getCount()).toBe(0);
  await addTestItems(vault, [{}]);
  expect(getCount()).toBe(1);

  // A clock that was set back does not date these items before the backup.
  jest.useFakeTimers({ now: Date.now() - 86_400_000, advanceTimers: true });
  const [item] = await addTestItems(vault, [{}, {}]);
  expect(getCount()).toBe(3);
  await commitEdit(vault, {
    type: 'updateItems',
    ids: [item.id],
    patch: { deletedAt: item.addedAt },
  });
  expect(getCount()).toBe(2);

  await recordFailure(vault, listDestinations(vault.getIndex())[0], 'unopenable');
  expect(getCount()).toBe(6);
});
