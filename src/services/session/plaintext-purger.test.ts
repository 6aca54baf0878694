import {
  flushPromises,
  startController,
  startProtectedApp,
  startTestApp,
} from '../../../test/support/start-test-app';
import { TEST_PASSWORD } from '../../../test/support/create-test-vault';
import { getErrorLog } from '../../lib/error-log';
import { StorageError } from '../../ports/storage-error';
import { createCapture } from '../capture/capture';

const DELETION_ERROR = new StorageError('ioError', 'EIO');

async function startAppWithTempFile() {
  const app = await startTestApp();
  await app.unlockVault();
  const { tempFileStore } = app.platform;
  await tempFileStore.createFile('document.pdf');
  return {
    ...app,
    files: tempFileStore.files,
    purgeFiles: jest.spyOn(tempFileStore, 'purgeFiles'),
  };
}

async function lockVault({ controller }) {
  controller.lockVault();
  await controller.refreshStatus();
}

test('a purge that fails once is retried at once, and is recorded but not shown', async () => {
  const app = await startAppWithTempFile();
  app.purgeFiles.mockRejectedValueOnce(DELETION_ERROR);
  await lockVault(app);
  expect([app.files.size, app.controller.hasPurgeFailed.getState()]).toEqual([0, false]);
  expect(getErrorLog().at(-1)).toMatchObject({ operation: 'purgePlaintext', code: 'ioError' });
});

test.each([
  ['foreground', ({ platform }) => platform.appLifecycle.emitEvent('foreground')],
  ['unlock', ({ unlockVault }) => unlockVault()],
  ['Retry', ({ controller }) => controller.retryPurge()],
])('a failed purge is shown until it succeeds at the next %s', async (_name, triggerRetry) => {
  const app = await startAppWithTempFile();
  app.purgeFiles.mockRejectedValue(DELETION_ERROR);
  await lockVault(app);
  expect([app.files.size, app.controller.hasPurgeFailed.getState()]).toEqual([1, true]);

  app.purgeFiles.mockRestore();
  await triggerRetry(app);
  await flushPromises();
  expect([app.files.size, app.controller.hasPurgeFailed.getState()]).toEqual([0, false]);
});

test('a purge that still fails after a restart is shown again', async () => {
  const app = await startAppWithTempFile();
  app.purgeFiles.mockRejectedValue(DELETION_ERROR);
  expect((await startController(app.platform)).hasPurgeFailed.getState()).toBe(true);
});

test('a failed purge does not prevent an unlock, and is not retried during the session', async () => {
  const app = await startAppWithTempFile();
  app.purgeFiles.mockRejectedValue(DELETION_ERROR);
  await lockVault(app);
  await app.unlockVault();
  app.purgeFiles.mockRestore();
  app.platform.appLifecycle.emitEvent('foreground');
  await flushPromises();
  expect(app.getPhase().name).toBe('unlocked');
  expect([app.files.size, app.controller.hasPurgeFailed.getState()]).toEqual([1, true]);
});

describe('a recording that an erase fails to delete', () => {
  async function eraseVaultWithRecording() {
    const app = await startProtectedApp();
    const backupStorage = app.drive.createCopy();
    const { tempFileStore } = app.platform;
    const capture = createCapture(app.session.vault, 'audio', {
      folderId: null,
      tracedItemId: null,
    });
    const { uri } = await tempFileStore.createFile('recording.aac');
    await tempFileStore.retainRecording(uri, JSON.stringify(capture));
    const deleteRecording = jest
      .spyOn(tempFileStore, 'deleteRecording')
      .mockRejectedValue(DELETION_ERROR);
    for (let index = 0; index < 5; index++) await Promise.allSettled([app.unlockVault('wrong')]);
    deleteRecording.mockRestore();
    return { ...app, backupStorage, files: tempFileStore.files };
  }

  test('is shown, and deleted at the next start', async () => {
    const { controller, drive, files, platform } = await eraseVaultWithRecording();
    expect([drive.getFiles().size, files.size, controller.hasPurgeFailed.getState()]).toEqual([
      0,
      1,
      true,
    ]);
    const { settings } = await startController(platform);
    expect([files.size, settings.getState().purgePendingVaultIds]).toEqual([0, []]);
  });

  test('is kept once a backup of that vault has been unlocked', async () => {
    const { backupStorage, controller, files, platform } = await eraseVaultWithRecording();
    const source = { label: 'Backup', storage: backupStorage, isReadOnly: false };
    await controller.openSource(source);
    const deleteRecording = jest
      .spyOn(platform.tempFileStore, 'deleteRecording')
      .mockRejectedValue(DELETION_ERROR);
    await controller.openVault(source, { method: 'password', password: TEST_PASSWORD });
    deleteRecording.mockRestore();
    await lockVault({ controller });
    expect([files.size, controller.hasPurgeFailed.getState()]).toEqual([1, false]);
  });
});
