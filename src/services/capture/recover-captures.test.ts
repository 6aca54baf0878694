import {
  copyPersistentState,
  expectOneIntactItem,
  unlockAndRecover,
  watchCalls,
} from '../../../test/support/capture-recovery';
import { createAdts, createMp4Header } from '../../../test/support/create-media-files';
import { createTestVault } from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import { startCapture } from '../../../test/support/start-capture';
import { flushPromises } from '../../../test/support/start-test-app';
import { EmptyRecordingError } from './describe-capture';
import { recoverCaptures } from './recover-captures';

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
