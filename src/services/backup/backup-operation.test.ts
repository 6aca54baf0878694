import { FakeVaultStorage } from '../../../test/fakes/fake-vault-storage';
import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import { addTestItems, TEST_PASSWORD } from '../../../test/support/create-test-vault';
import { commitEdit } from '../../../test/support/populate-vault';
import { startTestApp } from '../../../test/support/start-test-app';
import type { VaultSession } from '../session/vault-session';
import { backUpToDrive } from './back-up-to-drive';
import { getUnprotectedCountStore } from './backup-coverage';
import { listHistory } from './backup-history';
import { getBackupPasswordStore, getBackupStore, runBackupOperation } from './backup-operation';

async function startBackupApp() {
  const app = await startTestApp();
  const session = await app.unlockVault();
  await addTestItems(session.vault, [{}, {}, {}, {}]);
  const destination = new FakeVaultStorage();
  const passwords: (string | null)[] = [];
  function startBackup() {
    getBackupPasswordStore(session).setState(TEST_PASSWORD);
    return runBackupOperation(session, {
      title: 'backingUp',
      failurePrefix: 'Failed.',
      destination: DRIVE_LOCATION,
      runAttempt(vault, password, context) {
        passwords.push(password);
        return backUpToDrive(vault, destination, password, context);
      },
    });
  }
  async function unlockAfterLock({ signal }: VaultSession) {
    if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
    await app.controller.refreshStatus();
    return app.unlockVault();
  }
  return { ...app, session, destination, passwords, startBackup, unlockAfterLock };
}

afterEach(() => jest.useRealTimers());

test('a backup that a lock interrupts continues after unlock, without the password', async () => {
  const { session, destination, passwords, startBackup, unlockAfterLock } = await startBackupApp();
  destination.onCall = ({ name }) => void (name === 'renameFile' && session.lockVault());
  const backup = startBackup();
  const nextSession = await unlockAfterLock(session);
  await backup;
  expect(passwords).toEqual([TEST_PASSWORD, null]);
  expect(getBackupStore(nextSession).getState()).toMatchObject({
    isRunning: false,
    outcome: { result: { itemCount: 4, problem: null } },
  });
  expect(listHistory(nextSession.vault.getIndex().backups)).toMatchObject([{ verified: true }]);
});

test('removing the destination fails the backup and leaves the vault unlocked', async () => {
  const { session, destination, startBackup } = await startBackupApp();
  destination.onCall = ({ name }) => void (name === 'renameFile' && destination.removeDrive());
  await startBackup();
  expect(session.signal.aborted).toBe(false);
  expect(getBackupStore(session).getState().outcome).toEqual({
    errorMessage: 'Failed. The destination drive was removed.',
  });
  expect(getBackupPasswordStore(session).getState()).toBeNull();
});

test('a failure that a lock hides is shown again after unlock', async () => {
  const { session, destination, startBackup, unlockAfterLock } = await startBackupApp();
  destination.isReadOnly = true;
  await startBackup();
  session.lockVault();
  expect(getBackupStore(await unlockAfterLock(session)).getState().outcome).toEqual({
    errorMessage: 'Failed. The destination is read-only.',
  });
});

test.each([
  ['driveRemoved', { errorMessage: expect.stringContaining('twice') }],
  // After two such locks the vault opens view-only, where an I/O error no longer locks it.
  ['ioError', { result: { operation: 'backup', problem: null, damagedItems: [] } }],
])(
  'a source that gives %s at every attempt does not lock the vault for ever',
  async (code, expectedOutcome) => {
    const { session, drive, destination, startBackup, unlockAfterLock } = await startBackupApp();
    destination.onCall = ({ name }) => {
      if (name !== 'getFreeSpace') return;
      drive.onCall = () => {
        drive.onCall = null;
        return { code };
      };
    };
    const backup = startBackup();
    const lastSession = await unlockAfterLock(await unlockAfterLock(session));
    await backup;
    expect(lastSession.signal.aborted).toBe(false);
    expect(getBackupStore(lastSession).getState().outcome).toMatchObject(expectedOutcome);
  },
);

test('the count of items without a verified backup follows imports, deletions and results', async () => {
  const { session, startBackup } = await startBackupApp();
  const { vault } = session;
  const getCount = getUnprotectedCountStore(session).getState;
  expect(getCount()).toBe(4);
  await startBackup();
  expect(getCount()).toBe(0);
  await addTestItems(vault, [{}]);
  expect(getCount()).toBe(1);

  jest.useFakeTimers({ now: Date.now() + 60_000, advanceTimers: true });
  const [item] = await addTestItems(vault, [{}, {}]);
  expect(getCount()).toBe(3);
  await commitEdit(vault, {
    type: 'updateItems',
    ids: [item.id],
    patch: { deletedAt: item.addedAt },
  });
  expect(getCount()).toBe(2);

  const failure = {
    ...vault.getIndex().backups[0],
    id: vault.createId(),
    createdAt: new Date().toISOString(),
    verified: false,
    verifyError: 'Failed.',
  };
  await commitEdit(vault, { type: 'putBackups', backups: [failure] });
  expect(getCount()).toBe(6);
});
