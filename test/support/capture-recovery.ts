import { createScopedStorage } from '../../src/lib/scoped-storage';
import { recoverCaptures } from '../../src/services/capture/recover-captures';
import { reopenTestVault } from './create-test-vault';
import { createOperationContext } from './operation-context';
import { captureContents, createCapturePlatform } from './start-capture';
import { flushPromises } from './start-test-app';

export async function expectOneIntactItem(platform, vault, kind, folderId) {
  const { items } = vault.getIndex();
  expect(items).toMatchObject([{ kind, folderId }]);
  expect(await vault.readItem(items[0])).toEqual(captureContents[kind]);
  expect(
    [...platform.stagingStorage.getFiles().keys()].filter((path) => path.startsWith(vault.vaultId)),
  ).toEqual([]);
  expect(platform.tempFileStore.files.size).toBe(0);
}

export async function unlockAndRecover(capture, context = createOperationContext()) {
  capture.controller.mountedSession.getState()?.lockVault();
  await flushPromises();
  capture.drive.onCall = null;
  capture.drive.reinsertDrive();
  await capture.controller.openSource(capture.source);
  const { vault } = await capture.unlockVault();
  return { vault, ...(await recoverCaptures(capture.platform, vault, context)) };
}

/** Runs `onReached` before the call of index `callIndex` to any of `storages`. */
export function watchCalls(storages, callIndex, onReached) {
  const watch = { callCount: 0, isReached: false };
  const onCall = () => {
    if (watch.callCount++ !== callIndex) return undefined;
    watch.isReached = true;
    return onReached();
  };
  for (const storage of storages) storage.onCall = onCall;
  return watch;
}

/** What a new process finds: files on the drive and the phone, and retained recordings. */
export function copyPersistentState(platform, drive) {
  const copy = { ...createCapturePlatform(), stagingStorage: platform.stagingStorage.createCopy() };
  const driveCopy = drive.createCopy();
  const files = new Map(platform.tempFileStore.files);
  return platform.tempFileStore.listRecordings().then(async (recordings) => {
    for (const { uri, metadata } of recordings) {
      copy.tempFileStore.files.set(uri, files.get(uri));
      await copy.tempFileStore.retainRecording(uri, metadata);
    }
    const storage = createScopedStorage(driveCopy, 'vault');
    const vault = await reopenTestVault({ storage, sodium: copy.sodium });
    return { platform: copy, drive: driveCopy, vault };
  });
}
