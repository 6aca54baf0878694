import { FakeVaultStorage } from '../../../test/fakes/fake-vault-storage';
import {
  addTestItems,
  createTestBytes,
  createTestVault,
  SMALL_LIMITS,
  testSodium,
} from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import { updateItems } from '../catalog/item-operations';
import { ExportJob, type ExportCheckpoint } from './export-job';
import { createFolderExportTree, listTreeItems } from './export-tree';
import { runExport } from './run-export';

/** Each of these is the name of an item, too. One has that item's size, and one is empty. */
const USER_FILES = { 'a.bin': createTestBytes(700, 99), 'Trip/c.bin': new Uint8Array() };

const AMBIGUOUS_ITEMS = [
  { name: 'a.bin', content: createTestBytes(700, 1) },
  { name: 'a.bin', content: createTestBytes(700, 2) },
  { name: 'a.bin', content: createTestBytes(700, 2) },
  { name: 'a (1).bin', content: createTestBytes(700, 3) },
  { name: 'empty.bin', content: new Uint8Array() },
  { name: 'b?.bin', content: createTestBytes(30, 4), folderPath: ['Trip'] },
  { name: 'c.bin', content: createTestBytes(40, 5), folderPath: ['Trip'] },
];

const createNumberedItems = (itemCount: number, sizeBytes = 20) =>
  Array.from({ length: itemCount }, (_, index) => ({
    name: `${index}.bin`,
    content: createTestBytes(sizeBytes, index + 1),
  }));

const toSortedHex = (contents: Iterable<Uint8Array>) =>
  [...contents].map((bytes) => Buffer.from(bytes).toString('hex')).sort();

async function createFixture(testItems) {
  const { vault, storage } = await createTestVault({ limits: SMALL_LIMITS });
  const newItems = [];
  for (const { folderPath = [], ...item } of testItems) {
    newItems.push({ ...item, folderId: await vault.ensureFolderPath(null, folderPath) });
  }
  await addTestItems(vault, newItems);
  const tree = createFolderExportTree(vault.getIndex(), null);

  /** `run.checkpoints` is what a killed process would leave. */
  function startRun(output, checkpoints: ExportCheckpoint[] = [], shouldAbort?) {
    const run = { job: new ExportJob(tree, output, checkpoints), checkpoints: [...checkpoints] };
    const context = {
      ...createOperationContext(shouldAbort),
      saveCheckpoint: async (checkpoint) => void run.checkpoints.push(checkpoint),
    };
    const completion = runExport({ vault, sodium: testSodium }, run.job, context);
    return Object.assign(run, { summary: completion.then(() => run.job.getSummary()) });
  }
  return { vault, storage, entries: listTreeItems(tree), startRun };
}

function createUsedOutput() {
  const output = new FakeVaultStorage({ canSyncDirectories: false });
  Object.entries(USER_FILES).forEach(([path, bytes]) => output.setFile(path, bytes));
  return output;
}

function expectEachFileOnce(output: FakeVaultStorage) {
  const files = output.getFiles();
  expect(Object.fromEntries(files)).toMatchObject(USER_FILES);
  expect([...files.keys()].filter((path) => path.endsWith('.partial'))).toEqual([]);
  expect(toSortedHex(files.values())).toEqual(
    toSortedHex([...Object.values(USER_FILES), ...AMBIGUOUS_ITEMS.map(({ content }) => content)]),
  );
}

test.each([
  ['its checkpoints', true],
  ['no checkpoint', false],
])('a process killed at any call continues from %s, with each file once', async (_, hasState) => {
  const { startRun } = await createFixture(AMBIGUOUS_ITEMS);
  const output = createUsedOutput();
  const run = startRun(output);
  const states = [];
  output.onCall = () =>
    void states.push([output.createCopy(), hasState ? [...run.checkpoints] : []]);
  await run.summary;

  expect(states.length).toBeGreaterThan(6 * AMBIGUOUS_ITEMS.length);
  for (const [outputCopy, checkpoints] of states) {
    const { exportedCount, existingCount } = await startRun(outputCopy, checkpoints).summary;
    expectEachFileOnce(outputCopy);
    expect(exportedCount + (hasState ? 0 : existingCount)).toBe(AMBIGUOUS_ITEMS.length);
  }
});

test('a file that a killed process renamed, but did not sync, is synced', async () => {
  const testItems = createNumberedItems(1);
  const { startRun } = await createFixture(testItems);
  const output = new FakeVaultStorage();
  output.setFile('temporary', testItems[0].content);
  await output.renameFile('temporary', '0.bin');
  await startRun(output).summary;
  expect([...output.createCrashCopy().getFiles()]).toEqual([['0.bin', testItems[0].content]]);
});

test('a temporary file that may share its clusters with an exported one is renamed, not deleted', async () => {
  const { startRun } = await createFixture(createNumberedItems(1));
  const output = new FakeVaultStorage();
  let tornOutput;
  output.onCall = ({ name }) => void (name === 'renameFile' && (tornOutput = output.createCopy()));
  await startRun(output).summary;
  tornOutput.setFile('0.bin', output.getFiles().get('0.bin'));

  const callNames = [];
  tornOutput.onCall = ({ name }) => void callNames.push(name);
  expect(await startRun(tornOutput).summary).toMatchObject({ exportedCount: 1, existingCount: 0 });
  expect([...tornOutput.getFiles().keys()]).toEqual(['0.bin', '0 (1).bin']);
  expect(callNames).not.toContain('deleteFile');
});

test.each([
  ['keeps every change', () => 1],
  ['loses every unsynced change', () => 0],
])('a destination that is pulled at any call, and %s, gets each file once', async (_, choose) => {
  const { startRun } = await createFixture(AMBIGUOUS_ITEMS);
  let callIndex = 0;
  for (; ; callIndex++) {
    const output = createUsedOutput();
    let callCount = 0;
    output.onCall = () => void (callCount++ === callIndex && output.removeDrive(choose));
    const run = startRun(output);
    const error = await run.summary.then(
      () => null,
      (cause) => cause,
    );
    if (!output.isRemoved) break;
    expect(error).toMatchObject({ name: 'OutputError', code: 'driveRemoved' });

    output.reinsertDrive();
    await startRun(output, run.checkpoints).summary;
    expectEachFileOnce(output);
  }
  expect(callIndex).toBeGreaterThan(6 * AMBIGUOUS_ITEMS.length);
});

test("a name that a pulled drive left empty is reused, and the user's empty file is kept", async () => {
  const { startRun } = await createFixture(AMBIGUOUS_ITEMS);
  const output = createUsedOutput();
  const run = startRun(output);
  await run.summary;
  const expectedFiles = output.createCopy().getFiles();
  for (const path of ['Trip/b_.bin', 'Trip/c (1).bin']) output.setFile(path, new Uint8Array());

  await startRun(output, run.checkpoints).summary;
  expect(output.getFiles()).toEqual(expectedFiles);
});

test('checkpointed files are neither read nor written, also after their items are renamed', async () => {
  const { vault, startRun } = await createFixture(createNumberedItems(10));
  const output = new FakeVaultStorage();
  const run = startRun(output, [], ({ completedCount }) => completedCount === 4);
  await expect(run.summary).rejects.toMatchObject({ name: 'AbortError' });
  await updateItems(vault, vault.getIndex().items, { name: 'renamed.bin' });
  const missingCount = 10 - output.getFiles().size;
  output.writtenBytes = 0;

  const counts = [];
  const recordCount = ({ completedCount }) => void counts.push(completedCount);
  await startRun(output, run.checkpoints, recordCount).summary;
  expect([output.readBytes, output.writtenBytes]).toEqual([0, 20 * missingCount]);
  expect([counts[0], counts.at(-1), output.getFiles().size]).toEqual([10 - missingCount, 10, 10]);
});

test('the number and size of checkpoints do not grow with the number of items', async () => {
  const { vault } = await createTestVault();
  const [{ id }] = await addTestItems(vault, [{}]);
  const items = Array.from({ length: 2500 }, (_, index) => ({ id, name: `${index}.jpg` }));
  const job = new ExportJob({ items, subfolders: [] }, new FakeVaultStorage());
  const checkpoints = [];
  await runExport({ vault, sodium: testSodium }, job, {
    ...createOperationContext(),
    saveCheckpoint: async (checkpoint) => void checkpoints.push(checkpoint),
  });
  expect(checkpoints).toHaveLength(501);
  expect(JSON.stringify(checkpoints).length).toBeLessThan(30_000);
  expect(new ExportJob(job.tree, job.output, checkpoints).getSummary().exportedCount).toBe(2500);
});

describe('an item that is permanently deleted', () => {
  async function expectSkipped(run, output, { name }) {
    const expectedSummary = { exportedCount: 5, skippedCount: 1, failedCount: 0 };
    expect(await run.summary).toMatchObject(expectedSummary);
    expect(output.getFiles().size).toBe(5);
    expect(output.getFiles().has(name)).toBe(false);
  }

  test('before the export starts is skipped', async () => {
    const { vault, entries, startRun } = await createFixture(createNumberedItems(6));
    const output = new FakeVaultStorage();
    await vault.deleteItemsPermanently([entries[2].id]);
    await expectSkipped(startRun(output), output, entries[2]);
  });

  test.each([
    ['before the export reaches it', 5, 1],
    ['before its blob is opened', 0, 0],
    ['while it is being read', 0, 1],
    ['after its last chunk', 0, 4000],
  ])('%s is skipped', async (_, entryIndex, deletionOffset) => {
    const { vault, entries, startRun } = await createFixture(createNumberedItems(6, 4000));
    const deleteItem = () => vault.deleteItemsPermanently([entries[entryIndex].id]);
    const streamItem = vault.streamItem.bind(vault);
    jest.spyOn(vault, 'streamItem').mockImplementationOnce(async (item, onChunk, options) => {
      let offset = 0;
      if (deletionOffset === 0) await deleteItem();
      const passChunk = async (chunk) => {
        await onChunk(chunk);
        if ((offset += chunk.length) >= deletionOffset) await deleteItem();
      };
      await streamItem(item, passChunk, options);
    });
    const output = new FakeVaultStorage();
    await expectSkipped(startRun(output), output, entries[entryIndex]);
  });

  test('after it was exported still counts as exported when the export continues', async () => {
    const { vault, entries, startRun } = await createFixture(createNumberedItems(6));
    const output = new FakeVaultStorage();
    const run = startRun(output, [], ({ completedCount }) => completedCount === 3);
    await expect(run.summary).rejects.toMatchObject({ name: 'AbortError' });
    await vault.deleteItemsPermanently([entries[0].id]);
    expect(await startRun(output, run.checkpoints).summary).toMatchObject({
      exportedCount: 6,
      skippedCount: 0,
    });
  });
});
