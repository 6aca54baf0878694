import {
  copyPersistentState,
  expectOneIntactItem,
  unlockAndRecover,
  watchCalls,
} from '../../../test/support/capture-recovery';
import { createPlainJpeg } from '../../../test/support/create-camera-files';
import { createOperationContext } from '../../../test/support/operation-context';
import { captureContents, startCapture } from '../../../test/support/start-capture';
import { createDeferred, flushPromises } from '../../../test/support/start-test-app';
import { readMediaMetadata } from '../../lib/media/metadata/read-media-metadata';
import { getVaultCore } from '../../lib/vault/runtime/core-registry';
import { recoverCaptures } from './recover-captures';
import { UnsavedCaptureError } from './save-capture';

const keepNothingUnsynced = () => 0;
const keepEverythingUnsynced = (choiceCount) => choiceCount - 1;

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
