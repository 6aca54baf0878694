import { setImmediate } from 'node:timers/promises';
import { addTestItems, createTestVault } from '../../../../test/support/create-test-vault';
import { getVaultCore } from '../runtime/core-registry';
import { ReadPriority } from './read-priority';

/** Returns the function that ends the read. */
function startRead(priority: ReadPriority) {
  let endRead!: () => void;
  void priority.trackRead(new Promise<void>((resolve) => (endRead = resolve)));
  return endRead;
}

test('a write waits for two rounds of overlapping reads, and not for a third', async () => {
  const priority = new ReadPriority();
  const write = jest.fn(async () => {});
  let endRead = startRead(priority);
  void priority.runWrite(write);
  for (const expectedCount of [0, 1]) {
    const endNextRead = startRead(priority);
    endRead();
    endRead = endNextRead;
    await setImmediate();
    expect(write).toHaveBeenCalledTimes(expectedCount);
  }
});

const BLOB_CALLS = ['writeTempFile', 'writeRange', 'syncFile', 'renameFile', 'syncFile'];

test.each([0, 1, 2, 3, 4])('a read suspends a blob after %d storage calls', async (callCount) => {
  const { vault, storage } = await createTestVault();
  await vault.waitUntilIdle();
  const { readPriority } = getVaultCore(vault).context;
  const callNames: string[] = [];
  let endRead = callCount === 0 ? startRead(readPriority) : undefined;
  storage.onCall = ({ name, path }) => {
    if (!/\.(tmp|bin)$/.test(path)) return;
    if (callNames.push(name) === callCount) endRead = startRead(readPriority);
  };
  const adding = addTestItems(vault, [{ content: new Uint8Array(1) }]);
  await setImmediate();
  expect(callNames).toEqual(BLOB_CALLS.slice(0, callCount));
  endRead!();
  await adding;
  expect(callNames.slice(0, BLOB_CALLS.length)).toEqual(BLOB_CALLS);
});
