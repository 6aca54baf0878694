import { createHash } from 'node:crypto';
import path from 'node:path';
import { RECORDER_FILE_URI } from '../../../test/fakes/fake-temp-file-store';
import expectedCaptures from '../../../test/fixtures/captures-v1.json';
import { createCapturePlatform, startCapture } from '../../../test/support/start-capture';
import { readDirectoryTree } from '../../../test/support/directories';
import { createDeferred, flushPromises, startTestApp } from '../../../test/support/start-test-app';
import { getOperations } from '../operations/resumable-operations';
import { updateItems } from '../catalog/item-operations';
import { captureOutcome, pendingRecording, saveNameDraft } from './capture-outcomes';
import { startCaptureRecovery } from './capture-recovery';

const FORMAT_VERSION_OFFSET = 8;

async function unlockAndRecover(app, password?) {
  app.operations.push(captureOutcome, pendingRecording);
  const session = await app.unlockVault(password);
  const errors = await startCaptureRecovery(session);
  const outcomes = getOperations(session, captureOutcome).map(({ outcome }) => outcome);
  return { session, errors, outcomes, items: session.vault.getIndex().items };
}

describe.each(['audio', 'video'])('%s that is stopped by', (kind) => {
  test.each([
    ['lockVault', []],
    ['unplugDrive', [{ code: 'moved', captureCount: 1 }]],
  ])('%s is reported once, and until it is dismissed', async (methodName, otherOutcomes) => {
    const app = await startCapture(kind);
    for (let unlockIndex = 0; unlockIndex < 2; unlockIndex++) {
      await app[methodName]();
      const { outcomes, items } = await unlockAndRecover(app);
      const [{ id: itemId, name }] = items;
      expect(outcomes).toEqual([
        ...otherOutcomes,
        { code: 'savedOnLock', itemId, name, isVideo: kind === 'video' },
      ]);
    }
  });
});

test.each(['isFull', 'isReadOnly'])(
  'a staged recording is not called saved while %s',
  async (fault) => {
    const app = await startCapture('audio');
    await app.unplugDrive();
    app.drive[fault] = true;
    const { errors, outcomes } = await unlockAndRecover(app);
    expect([errors.length > 0, outcomes]).toEqual([true, []]);

    app.drive[fault] = false;
    await app.lockVault();
    expect((await unlockAndRecover(app)).outcomes.at(-1)).toMatchObject({ code: 'savedOnLock' });
  },
);

test('a recording that a lock stops before its first sample is reported as not saved', async () => {
  const app = await startCapture('audio', { content: new Uint8Array() });
  await Promise.allSettled([app.result, app.lockVault()]);
  expect((await unlockAndRecover(app)).outcomes).toEqual([{ code: 'failedOnLock', kind: 'audio' }]);
});

test('a photo that neither the drive nor the phone takes on lock is reported as not saved', async () => {
  const app = await startCapture('photo');
  app.drive.isFull = app.platform.stagingStorage.isFull = true;
  await expect(app.finishCapture()).rejects.toMatchObject({ name: 'UnsavedCaptureError' });
  await app.lockVault();
  expect((await unlockAndRecover(app)).outcomes).toEqual([{ code: 'failedOnLock', kind: 'photo' }]);
});

describe('a typed name', () => {
  async function typeName(typedName = 'Lullaby') {
    const app = await startCapture('audio');
    const item = app.session.vault.getItem((await app.finishCapture()).itemId);
    await Promise.all([null, 'L', typedName].map((text) => saveNameDraft(app.session, item, text)));
    return { app, item };
  }

  test.each(['lockVault', 'unplugDrive', 'killAndRestart'])('survives %s', async (methodName) => {
    const { app } = await typeName();
    const storedFiles = [...app.platform.stagingStorage.getFiles().values()];
    expect(storedFiles.map((bytes) => Buffer.from(bytes).includes('Lullaby'))).toEqual([false]);

    const { session, outcomes, items } = await unlockAndRecover((await app[methodName]()) ?? app);
    expect(items).toMatchObject([{ name: 'Lullaby.aac' }]);
    expect(outcomes).toMatchObject([{ code: 'savedOnLock', name: 'Lullaby.aac' }]);
    expect(getOperations(session, pendingRecording)).toEqual([]);
  });

  test('waits for a writable drive', async () => {
    const { app } = await typeName();
    await app.unplugDrive();
    app.drive.isReadOnly = true;
    await unlockAndRecover(app);
    app.drive.isReadOnly = false;
    await app.lockVault();
    expect((await unlockAndRecover(app)).items).toMatchObject([{ name: 'Lullaby.aac' }]);
  });

  test('does not replace a later name', async () => {
    const { app, item } = await typeName();
    await updateItems(app.session.vault, [item], { name: 'Later.aac' });
    await app.lockVault();
    expect((await unlockAndRecover(app)).items).toMatchObject([{ name: 'Later.aac' }]);
  });

  test('that is too long leaves the default name, which is reported', async () => {
    const { app, item } = await typeName('x'.repeat(300));
    await app.lockVault();
    expect((await unlockAndRecover(app)).outcomes).toMatchObject([{ name: item.name }]);
  });
});

test('a cut-off recording is reported once, whichever call of its recovery a kill hits', async () => {
  let callIndex = 0;
  for (; ; callIndex++) {
    const app = await (await startCapture('audio')).killAndRestart();
    const session = await app.unlockVault();
    const nextApp = createDeferred<unknown>();
    let callCount = 0;
    app.drive.onCall = app.platform.stagingStorage.onCall = () =>
      void (callCount++ === callIndex && nextApp.resolve(app.killAndRestart()));
    await Promise.race([startCaptureRecovery(session), nextApp.promise]);
    if (callCount <= callIndex) break;

    await flushPromises();
    const { outcomes, items } = await unlockAndRecover(await nextApp.promise);
    expect(items).toHaveLength(1);
    expect(outcomes).toEqual([{ code: 'interrupted', itemId: items[0].id }]);
  }
  expect(callIndex).toBeGreaterThan(8);
});

// The format 1 release wrote both fixtures. If this test fails, fix the code, never a fixture.
test('captures that the format 1 release left on the phone are imported after the upgrade', async () => {
  const readFixture = (name: string) =>
    readDirectoryTree(path.join(__dirname, '../../../test/fixtures', name));
  const app = await startTestApp(createCapturePlatform());
  const { stagingStorage, tempFileStore } = app.platform;
  app.drive.setFile('vault', null);
  for (const [filePath, bytes] of Object.entries(readFixture('vault-v1'))) {
    app.drive.setFile(`vault/${filePath}`, bytes);
  }
  const stagedFiles = Object.entries(readFixture('captures-v1/staging'));
  for (const [filePath, bytes] of stagedFiles) stagingStorage.setFile(filePath, bytes);
  const recording = readFixture('captures-v1/recording');
  tempFileStore.files.set(RECORDER_FILE_URI, recording['recording.m4a']);
  await tempFileStore.retainRecording(RECORDER_FILE_URI, recording.metadata.toString());

  const { session, errors, outcomes, items } = await unlockAndRecover(app, 'Grüße 写真 🔑 пароль');

  expect(app.drive.getFiles().get('vault/header')[FORMAT_VERSION_OFFSET]).toBe(2);
  expect([errors, outcomes]).toEqual([[], [{ code: 'moved', captureCount: 3 }]]);
  for (const { contentSha256, ...expectedItem } of expectedCaptures) {
    const matches = items.filter(({ name }) => name === expectedItem.name);
    expect(matches).toMatchObject([expectedItem]);
    const content = await session.vault.readItem(matches[0]);
    expect(createHash('sha256').update(content).digest('hex')).toBe(contentSha256);
  }
  expect(stagedFiles.filter(([filePath]) => stagingStorage.getFiles().has(filePath))).toEqual([]);
  expect(tempFileStore.files.size).toBe(0);
});
