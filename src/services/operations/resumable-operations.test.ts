import * as z from 'zod';
import { TEST_PASSWORD } from '../../../test/support/create-test-vault';
import { NAMES, NOTE, startOperationApp } from '../../../test/support/start-operation-app';
import {
  flushPromises,
  startProtectedApp,
  waitForOperations,
} from '../../../test/support/start-test-app';
import { getErrorLog } from '../../lib/error-log';
import { StorageError } from '../../ports/storage-error';
import {
  continueOperation,
  dismissOperation,
  getOperations,
  reportOutcome,
  resumeOperations,
  runResumableOperation,
} from './resumable-operations';

async function unlockAndWait(app) {
  const session = await app.unlockVault();
  await waitForOperations(session);
  return session;
}

const INTERRUPTIONS = [
  ['a lock', (app) => app.lockVault().then(() => app)],
  ['an unplug', (app) => app.unplugDrive().then(() => app)],
  ['a killed process', (app) => app.killAndRestart()],
] as const;

test.each(INTERRUPTIONS)('resumes from its checkpoints after %s', async (_title, interruptApp) => {
  const fixture = await startOperationApp();
  await fixture.startOperation();
  const app = await interruptApp(fixture.app);
  expect(fixture.visitedNames).toEqual(['passport.jpg']);
  fixture.blockedName = null;

  expect(getOperations(await unlockAndWait(app), fixture.definition)).toMatchObject([
    { status: 'finished', outcome: 'visited 3' },
  ]);
  expect(fixture.visitedNames).toEqual(NAMES);
});

test.each(INTERRUPTIONS)(
  'outcomes wait across %s until dismissed',
  async (_title, interruptApp) => {
    const fixture = await startOperationApp();
    for (const name of NAMES) await reportOutcome(fixture.session, NOTE, name);
    let app = await interruptApp(fixture.app);
    const session = await app.unlockVault();
    const records = getOperations(session, NOTE);
    expect(records.map(({ outcome }) => outcome)).toEqual(NAMES);

    for (const { id } of records) await dismissOperation(session, id);
    app = await interruptApp(app);
    expect(getOperations(await app.unlockVault(), NOTE)).toEqual([]);
    expect(app.platform.stagingStorage.getFiles().size).toBe(0);
  },
);

test('stores no name in plaintext, and nothing on the drive', async () => {
  const { app, startOperation } = await startOperationApp();
  const { writtenBytes } = app.drive;
  await startOperation();
  const [journal] = app.platform.stagingStorage.getFiles().values();
  const text = Buffer.from(journal!).toString();
  const decodedLines = text.split('\n').map((line) => Buffer.from(line, 'base64').toString());
  expect([text, ...decodedLines].join()).not.toMatch(/passport|"visit"/);
  expect(app.drive.writtenBytes).toBe(writtenBytes);
});

test('a checkpoint writes its own size, whatever the size of the input', async () => {
  const { app, session, definition } = await startOperationApp();
  const { stagingStorage } = app.platform;
  const input = Array.from({ length: 100_000 }, (_, index) => `item-${index}`);
  const outcome = await runResumableOperation(
    session,
    {
      ...definition,
      async run({ saveCheckpoint }) {
        const { writtenBytes } = stagingStorage;
        await saveCheckpoint('item-0');
        return String(stagingStorage.writtenBytes - writtenBytes);
      },
    },
    input,
  );
  expect(Number(outcome)).toBeGreaterThan(0);
  expect(Number(outcome)).toBeLessThan(200);
});

test('Cancel, even just before a lock, stops it until Continue', async () => {
  const fixture = await startOperationApp();
  await fixture.startOperation();
  fixture.session.operations.getState()[0]!.cancelOperation();
  await fixture.app.lockVault();
  fixture.blockedName = null;
  const session = await unlockAndWait(await fixture.app.killAndRestart());
  const [record] = getOperations(session, fixture.definition);
  expect(record).toMatchObject({ status: 'stopped', outcome: 'cancelled' });

  await Promise.all([
    continueOperation(session, record!.id),
    continueOperation(session, record!.id),
  ]);
  expect(fixture.visitedNames).toEqual(NAMES);
  await dismissOperation(session, record!.id);
  expect(fixture.discard).not.toHaveBeenCalled();
});

test('dismissing discards a stopped operation, and ignores a running one', async () => {
  const { session, definition, discard, startOperation } = await startOperationApp();
  await startOperation();
  const { id } = getOperations(session, definition)[0]!;
  await dismissOperation(session, id);
  expect(discard).not.toHaveBeenCalled();

  session.operations.getState()[0]!.cancelOperation();
  await waitForOperations(session);
  await dismissOperation(session, id);
  expect(discard.mock.calls).toMatchObject([[{ checkpoints: ['passport.jpg'] }]]);
  expect(getOperations(session, definition)).toEqual([]);
});

test.each([
  ['repeatedCrash', INTERRUPTIONS[2][1]],
  ['repeatedDriveFault', INTERRUPTIONS[1][1]],
])('stops with %s after two faults without progress', async (expectedCode, interruptApp) => {
  const fixture = await startOperationApp();
  fixture.error = new StorageError('driveRemoved', 'injected fault');
  await fixture.startOperation();
  let app = await interruptApp(fixture.app);
  expect(getOperations(await app.unlockVault(), fixture.definition)[0]!.status).toBe('running');
  await flushPromises();

  app = await interruptApp(app);
  const session = await unlockAndWait(app);
  const [record] = getOperations(session, fixture.definition);
  expect(record).toMatchObject({ status: 'stopped', outcome: expectedCode });

  void continueOperation(session, record!.id);
  await flushPromises();
  app = await interruptApp(app);
  expect(getOperations(await app.unlockVault(), fixture.definition)[0]!.status).toBe('running');
});

test('stops after five crashes, even if each run saves a checkpoint', async () => {
  const fixture = await startOperationApp();
  const names = [...'abcdefg'];
  fixture.blockedName = 'b';
  void runResumableOperation(fixture.session, fixture.definition, names);
  let { app } = fixture;
  const statuses: string[] = [];
  for (const name of names.slice(2)) {
    await flushPromises();
    app = await app.killAndRestart();
    fixture.blockedName = name;
    statuses.push(getOperations(await app.unlockVault(), fixture.definition)[0]!.status);
  }
  expect(statuses).toEqual(['running', 'running', 'running', 'running', 'stopped']);
});

test('locks never count as faults', async () => {
  const { app, definition, startOperation } = await startOperationApp();
  await startOperation();
  for (let lockCount = 0; lockCount < 6; lockCount++) {
    await app.lockVault();
    expect(getOperations(await app.unlockVault(), definition)[0]!.status).toBe('running');
  }
});

test('a lock handler and a closed session can report outcomes and start operations', async () => {
  const { app, session, definition, visitedNames } = await startOperationApp();
  session.addLockHandler(async () => {
    await reportOutcome(session, NOTE, 'locking');
    await runResumableOperation(session, definition, ['a']);
  });
  await app.unplugDrive();
  await reportOutcome(session, NOTE, 'closed');
  await runResumableOperation(session, definition, ['b']);
  expect(visitedNames).toEqual([]);

  const outcomes = getOperations(await unlockAndWait(app), NOTE).map(({ outcome }) => outcome);
  expect(outcomes.sort()).toEqual(['closed', 'locking']);
  expect(visitedNames.sort()).toEqual(['a', 'b']);
});

test('on a full phone it runs, survives a lock, and is stored once there is space', async () => {
  const fixture = await startOperationApp();
  const { stagingStorage } = fixture.app.platform;
  // Tears the first line.
  stagingStorage.capacityBytes = 50;
  await fixture.startOperation();
  await fixture.app.lockVault();
  expect(getErrorLog()).toContainEqual(
    expect.objectContaining({ operation: 'saveOperation', code: 'driveFull' }),
  );
  stagingStorage.capacityBytes = Infinity;
  fixture.blockedName = null;
  await unlockAndWait(fixture.app);

  const session = await unlockAndWait(await fixture.app.killAndRestart());
  expect(getOperations(session, fixture.definition)).toMatchObject([{ checkpoints: NAMES }]);
  expect(fixture.visitedNames).toEqual(NAMES);
});

test('a write that is retried after a failed sync repeats no checkpoint', async () => {
  const fixture = await startOperationApp();
  fixture.app.platform.stagingStorage.onCall = ({ name }) =>
    name === 'syncFile' ? { code: 'ioError' } : undefined;
  await fixture.startOperation();
  await fixture.app.lockVault();
  const session = await (await fixture.app.killAndRestart()).unlockVault();
  expect(getOperations(session, fixture.definition)[0]!.checkpoints).toEqual(['passport.jpg']);
});

test('a copy of the vault at another location has its own operations', async () => {
  const { app, session } = await startOperationApp();
  await reportOutcome(session, NOTE, 'original');
  const source = { label: 'Backup', storage: app.drive.createCopy(), isReadOnly: true };
  await app.controller.openSource(source);
  await app.controller.openVault(source, { method: 'password', password: TEST_PASSWORD });
  const copySession = app.controller.mountedSession.getState()!;
  await resumeOperations(copySession, [NOTE]);
  await reportOutcome(copySession, NOTE, 'copy');
  expect(getOperations(copySession, NOTE)).toMatchObject([{ outcome: 'copy' }]);
  expect(app.platform.stagingStorage.getFiles().size).toBe(2);
});

test('erasing the vault deletes its journals', async () => {
  const app = await startProtectedApp();
  await reportOutcome(await app.unlockVault(), NOTE, 'passport.jpg');
  await app.lockVault();
  expect(app.platform.stagingStorage.getFiles().size).toBe(1);
  for (let index = 0; index < 5; index++) await Promise.allSettled([app.unlockVault('wrong')]);
  expect(await app.platform.stagingStorage.listFiles('operations')).toEqual([]);
});

test('a journal that spans several reads is restored whole', async () => {
  const { app, session } = await startOperationApp();
  const outcome = 'é'.repeat(400_000);
  await reportOutcome(session, NOTE, outcome);
  await app.lockVault();
  expect(getOperations(await app.unlockVault(), NOTE)[0]!.outcome === outcome).toBe(true);
});

test('an operation whose definition cannot describe its stop is removed', async () => {
  const { session, definition } = await startOperationApp();
  const throwError = () => {
    throw new RangeError('invalid state');
  };
  await runResumableOperation(
    session,
    { ...definition, run: throwError, getStopOutcome: throwError },
    [],
  );
  expect(getOperations(session, definition)).toEqual([]);
  expect(getErrorLog().at(-1)).toMatchObject({ operation: 'endOperation', code: 'RangeError' });
});

test('a singleton replaces the earlier outcome of its type', async () => {
  const { app, session } = await startOperationApp();
  for (const name of NAMES) await reportOutcome(session, { ...NOTE, isSingleton: true }, name);
  await app.lockVault();
  expect(getOperations(await app.unlockVault(), NOTE)).toMatchObject([{ outcome: 'scan.png' }]);
});

test('state that its schema refuses is recorded and deleted, and the rest is restored', async () => {
  const { app, session } = await startOperationApp();
  await reportOutcome(session, { ...NOTE, outcomeSchema: z.number() }, 1);
  await reportOutcome(session, NOTE, 'valid');
  await app.lockVault();
  expect(getOperations(await app.unlockVault(), NOTE)).toMatchObject([{ outcome: 'valid' }]);
  expect(getErrorLog().at(-1)).toMatchObject({ operation: 'restoreOperation' });
  expect(app.platform.stagingStorage.getFiles().size).toBe(1);
});
