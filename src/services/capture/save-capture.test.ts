import { createPlainJpeg } from '../../../test/support/create-camera-files';
import { createAdts, createMp4Header } from '../../../test/support/create-media-files';
import { createTestVault, reopenTestVault } from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import {
  captureContents,
  createCapturePlatform,
  startCapture,
} from '../../../test/support/start-capture';
import { createDeferred, flushPromises } from '../../../test/support/start-test-app';
import { readMediaMetadata } from '../../lib/media/metadata/read-media-metadata';
import { createScopedStorage } from '../../lib/scoped-storage';
import { getVaultCore } from '../../lib/vault/runtime/core-registry';
import { EmptyRecordingError } from './describe-capture';
import { recoverCaptures } from './recover-captures';
import { UnsavedCaptureError } from './save-capture';

const keepNothingUnsynced = () => 0;
const keepEverythingUnsynced = (choiceCount) => choiceCount - 1;

async function expectOneIntactItem(platform, vault, kind, folderId) {
  const { items } = vault.getIndex();
  expect(items).toMatchObject([{ kind, folderId }]);
  expect(await vault.readItem(items[0])).toEqual(captureContents[kind]);
  expect(
    [...platform.stagingStorage.getFiles().keys()].filter((path) => path.startsWith(vault.vaultId)),
  ).toEqual([]);
  expect(platform.tempFileStore.files.size).toBe(0);
}

async function unlockAndRecover(capture, context = createOperationContext()) {
  capture.controller.mountedSession.getState()?.lockVault();
  await flushPromises();
  capture.drive.onCall = null;
  capture.drive.reinsertDrive();
  await capture.controller.openSource(capture.source);
  const { vault } = await capture.unlockVault();
  return { vault, ...(await recoverCaptures(capture.platform, vault, context)) };
}

/** Runs `onReached` before the call of index `callIndex` to any of `storages`. */
function watchCalls(storages, callIndex, onReached) {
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
function copyPersistentState(platform, drive) {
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

describe.each(['photo', 'video', 'audio'])('%s capture', (kind) => {
  test('is stored with its local capture time, and leaves nothing on the phone', async () => {
    const { platform, drive, session, folderId, finishCapture } = await startCapture(kind);
    let wasScreenKeptOn;
    watchCalls([drive], 0, () => void (wasScreenKeptOn = platform.appLifecycle.isScreenKeptOn));

    const { itemId } = await finishCapture();

    await expectOneIntactItem(platform, session.vault, kind, folderId);
    const item = session.vault.getItem(itemId);
    expect(item.capturedAt).toMatch(/T[\d:]{8}[+-]\d\d:\d\d$/);
    expect(item.name).toContain(item.capturedAt.slice(0, 10));
    expect(item.thumbLength > 0).toBe(kind !== 'audio');
    expect([wasScreenKeptOn, platform.appLifecycle.isScreenKeptOn]).toEqual([true, false]);
  });

  test('is saved before a lock zeroes the keys', async () => {
    const capture = await startCapture(kind);

    capture.platform.appLifecycle.emitEvent('background');
    await flushPromises();
    if (kind === 'photo') await capture.finishCapture();

    expect((await capture.result).status).toBe('stored');
    const { vault, recoveredCount } = await unlockAndRecover(capture);
    expect(recoveredCount).toBe(0);
    await expectOneIntactItem(capture.platform, vault, kind, capture.folderId);
  });

  test.each([
    ['is removed, losing unsynced data', (drive) => drive.removeDrive(keepNothingUnsynced)],
    ['is removed, keeping unsynced data', (drive) => drive.removeDrive(keepEverythingUnsynced)],
    ['is full', () => ({ code: 'driveFull' })],
    ['fails after applying the call', () => ({ code: 'ioError', isApplied: true })],
  ])('becomes exactly one item if, at any call, the drive %s', async (_title, injectFault) => {
    let callIndex = 0;
    for (; ; callIndex++) {
      const capture = await startCapture(kind);
      const watch = watchCalls([capture.drive], callIndex, () => injectFault(capture.drive));
      await capture.finishCapture();
      expect(capture.platform.tempFileStore.files.size).toBe(0);
      if (!watch.isReached) break;

      const { vault, errors } = await unlockAndRecover(capture);
      expect(errors).toEqual([]);
      await expectOneIntactItem(capture.platform, vault, kind, capture.folderId);
    }
    expect(callIndex).toBeGreaterThan(8);
  });

  test('stays encrypted on the phone for as long as the drive is full', async () => {
    const capture = await startCapture(kind);
    const { platform, drive } = capture;
    drive.isFull = true;

    expect(await capture.finishCapture()).toMatchObject({
      status: 'deferred',
      cause: { code: 'driveFull' },
    });
    const [stagedBytes] = platform.stagingStorage.getFiles().values();
    expect(Buffer.from(stagedBytes).includes(captureContents[kind].subarray(0, 16))).toBe(false);
    expect(await unlockAndRecover(capture)).toMatchObject({ errors: [{ code: 'driveFull' }] });

    drive.isFull = false;
    const { vault, recoveredCount } = await unlockAndRecover(capture);
    expect(recoveredCount).toBe(1);
    await expectOneIntactItem(platform, vault, kind, capture.folderId);
  });

  test('is staged if the drive acknowledges writes and discards them', async () => {
    const { platform, drive, finishCapture } = await startCapture(kind);
    drive.discardAfterBytes = drive.writtenBytes;

    expect((await finishCapture()).status).toBe('deferred');
    expect(platform.stagingStorage.getFiles().size).toBe(1);
  });

  test('is held while the drive and the phone are both full', async () => {
    const capture = await startCapture(kind);
    const { platform, drive } = capture;
    drive.isFull = platform.stagingStorage.isFull = true;
    platform.tempFileStore.retainRecording = () => Promise.reject(new Error('ENOSPC'));

    const outcome = await capture.finishCapture().catch((error) => error);
    if (kind !== 'photo') expect(outcome.status).toBe('deferred');
    else await expect(outcome.retrySave()).rejects.toBeInstanceOf(UnsavedCaptureError);

    drive.isFull = false;
    const { vault } = await unlockAndRecover(capture);
    await expectOneIntactItem(platform, vault, kind, capture.folderId);
  });

  test.each([
    ['has space', false],
    ['is full', true],
  ])('survives a process kill at any call while the drive %s', async (_title, isFull) => {
    const itemCounts = [];
    for (let callIndex = 0; ; callIndex++) {
      const { platform, drive, folderId, finishCapture } = await startCapture(kind);
      drive.isFull = isFull;
      let restart;
      const watch = watchCalls([drive, platform.stagingStorage], callIndex, () => {
        restart = copyPersistentState(platform, drive);
      });
      await finishCapture();
      if (!watch.isReached) break;

      const next = await restart;
      await recoverCaptures(next.platform, next.vault, createOperationContext());
      itemCounts.push(next.vault.getIndex().items.length);
      if (itemCounts.at(-1)) await expectOneIntactItem(next.platform, next.vault, kind, folderId);
    }
    // A photo is never in a file, so it exists only in memory until its blob is complete.
    expect(itemCounts.join('')).toMatch(kind === 'photo' ? /^0+1+$/ : /^1+$/);
  });
});

test.each([
  ['an empty file', 'audio', () => new Uint8Array()],
  ['part of a frame', 'audio', () => createAdts(1).subarray(0, 100)],
  ['too few frames to play', 'audio', () => createAdts(3)],
  ['a header', 'video', () => createMp4Header()],
  ['a padded header', 'video', () => createMp4Header(400_000)],
])('%s of %s is not an item, after a stop or a kill', async (_title, kind, createContent) => {
  const capture = await startCapture(kind, { content: await createContent() });
  const next = await copyPersistentState(capture.platform, capture.drive);

  await expect(capture.finishCapture()).rejects.toBeInstanceOf(EmptyRecordingError);
  const result = await recoverCaptures(next.platform, next.vault, createOperationContext());

  expect(result).toMatchObject({ emptyCount: 1, errors: [] });
  for (const { platform, vault } of [{ ...capture, ...capture.session }, next]) {
    expect(vault.getIndex().items).toEqual([]);
    expect(platform.tempFileStore.files.size + platform.stagingStorage.getFiles().size).toBe(0);
  }
});

test('an interrupted recording waits on the phone until a recovery succeeds', async () => {
  const capture = await startCapture('audio', { isDeviceStuck: true });
  capture.session.lockVault();
  await flushPromises();
  capture.platform.appLifecycle.advanceTime(60_000);

  const cancellation = createOperationContext(({ completedBytes }) => completedBytes > 0);
  expect((await unlockAndRecover(capture, cancellation)).errors).toHaveLength(1);
  for (const fault of ['isFull', 'isReadOnly']) {
    capture.drive[fault] = true;
    expect((await unlockAndRecover(capture)).errors).toHaveLength(1);
    capture.drive[fault] = false;
  }

  const context = { ...createOperationContext(), onInterruptedItem: jest.fn() };
  const { vault } = await unlockAndRecover(capture, context);
  await expectOneIntactItem(capture.platform, vault, 'audio', capture.folderId);
  expect(context.onInterruptedItem.mock.calls).toEqual([[vault.getIndex().items[0].id]]);
});

test('a kill while recording, and another at any call of the recovery, leave one item', async () => {
  const { platform, drive, folderId } = await startCapture('video');

  let callIndex = 0;
  for (; ; callIndex++) {
    const second = await copyPersistentState(platform, drive);
    let restart;
    const watch = watchCalls([second.drive], callIndex, () => {
      restart = copyPersistentState(second.platform, second.drive);
    });
    await recoverCaptures(second.platform, second.vault, createOperationContext());
    if (!watch.isReached) break;

    const third = await restart;
    const context = { ...createOperationContext(), onInterruptedItem: jest.fn() };
    await recoverCaptures(third.platform, third.vault, context);
    expect(context.onInterruptedItem).toHaveBeenCalledTimes(1);
    await expectOneIntactItem(third.platform, third.vault, 'video', folderId);
  }
  expect(callIndex).toBeGreaterThan(8);
});

test('a retained recording carries no name, and is not given to another vault', async () => {
  const { platform, drive, finishCapture } = await startCapture('audio');
  drive.isFull = platform.stagingStorage.isFull = true;
  await finishCapture();
  const { vault: otherVault } = await createTestVault();

  await recoverCaptures(platform, otherVault, createOperationContext());

  expect(otherVault.getIndex().items).toEqual([]);
  const [recording] = await platform.tempFileStore.listRecordings();
  expect(recording.metadata).not.toMatch(/Secret folder|Test vault/);
});

test('a camera that never stops does not prevent the lock', async () => {
  const { platform, controller, session } = await startCapture('video', { isDeviceStuck: true });
  session.lockVault();
  await flushPromises();
  expect(controller.mountedSession.getState()).toBe(session);

  platform.appLifecycle.advanceTime(60_000);
  await flushPromises();

  expect(controller.mountedSession.getState()).toBeNull();
});

test('a photo is staged if the drive stays busy during a lock', async () => {
  const capture = await startCapture('photo');
  const { platform, session } = capture;
  const rebuild = createDeferred();
  void getVaultCore(session.vault).runExclusive(() => rebuild.promise);
  const result = capture.finishCapture().catch((error) => error);

  session.lockVault();
  for (const durationMs of [20_000, 300_000, 30_000]) {
    await flushPromises();
    platform.appLifecycle.advanceTime(durationMs);
  }
  await flushPromises();
  rebuild.resolve();

  expect(await result).toMatchObject({ status: 'deferred' });
  const { vault } = await unlockAndRecover(capture);
  await expectOneIntactItem(platform, vault, 'photo', capture.folderId);
});

test('a photo carries its date and offset in EXIF', async () => {
  const { session, finishCapture } = await startCapture('photo', {
    content: await createPlainJpeg(),
  });
  const item = session.vault.getItem((await finishCapture()).itemId);
  const { capturedAt } = await readMediaMetadata(await session.vault.openItem(item), '');
  expect(capturedAt).toMatch(/[+-]\d\d:\d\d$/);
  expect(capturedAt).toBe(item.capturedAt);
});
