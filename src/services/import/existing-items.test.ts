import {
  createImportFixture,
  formatImportSummary,
  createImportJob,
  listItemPaths,
} from '../../../test/support/create-import-fixture';
import {
  addTestItems,
  createTestBytes,
  reopenTestVault,
} from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import type { Item } from '../../lib/vault/model/entities';
import type { Vault } from '../../lib/vault/runtime/vault';
import { runImport } from './run-import';

const DAMAGES = {
  deleted: () => null,
  emptied: () => new Uint8Array(),
  'changed in one bit': (bytes: Uint8Array) =>
    bytes.map((byte, index) => (index === 100 ? byte ^ 1 : byte)),
};

let fixture: Awaited<ReturnType<typeof createImportFixture>>;
beforeEach(async () => void (fixture = await createImportFixture()));
afterEach(async () => {
  await fixture.dependencies.vault.close();
  expect(fixture.sources.openHandleCount).toBe(0);
});

function damageItems(items: readonly Item[], damage: keyof typeof DAMAGES = 'deleted') {
  for (const path of items.map(({ blobId }) => `blobs/${blobId}.bin`)) {
    fixture.storage.setFile(path, DAMAGES[damage](fixture.storage.getFiles().get(path)!));
  }
}

async function listIntactPaths(vault: Vault = fixture.vault) {
  for (const item of vault.getIndex().items) await vault.verifyItem(item);
  return listItemPaths(vault);
}

const getItems = () => fixture.vault.getIndex().items;
const findItem = (name: string) => getItems().find((item) => item.name === name)!;
const importDirectory = async () =>
  formatImportSummary(
    await fixture.importSources({ directories: [fixture.sources.addDirectory('trip')] }),
  );

test.each(Object.keys(DAMAGES) as (keyof typeof DAMAGES)[])(
  'a directory repairs the item whose blob was %s, and skips its identical twin',
  async (damage) => {
    for (const name of ['a', 'b']) fixture.sources.addFile(`trip/${name}`, 'same content');
    await importDirectory();
    damageItems([findItem('b')], damage);
    expect(await importDirectory()).toBe('0 files imported, 1 repaired, 1 already in the vault');
    expect(await listIntactPaths()).toEqual(['trip/a', 'trip/b']);
    expect(await importDirectory()).toBe('0 files imported, 2 already in the vault');
  },
);

test.each([
  ['a directory', true, {}],
  ['a picked file', false, {}],
  ['a file whose reported size is wrong', false, { reportedBytes: 1 }],
  ['a shared pipe of unknown size', false, { isPipe: true }],
])('%s repairs a renamed and moved item, with its edits', async (_, isDirectory, options) => {
  const { vault, sources, importSources } = fixture;
  const file = sources.addFile('trip/a', 'content', options);
  await importDirectory();
  const { id } = findItem('a');
  const folderId = await vault.ensureFolderPath(null, ['Family']);
  const patch = { name: 'Gran', folderId, isFavorite: true, capturedAt: '1987-05-01T12:00:00' };
  const box = { x: 0, y: 0, w: 1, h: 1 };
  const faces = [{ id: vault.createId(), itemId: id, box, personId: null }];
  await vault.commitEdits(() => [
    { type: 'updateItems', ids: [id], patch },
    { type: 'putFaces', faces },
  ]);
  damageItems(getItems());

  const job = await importSources(
    isDirectory ? { directories: [sources.addDirectory('trip')] } : { files: [file] },
  );
  expect(formatImportSummary(job)).toBe('0 files imported, 1 repaired');
  expect(job.getEntries()).toMatchObject([{ status: 'repaired', itemId: id }]);
  expect(await listIntactPaths()).toEqual(['Family/Gran']);
  expect(vault.getIndex()).toMatchObject({ items: [{ id, ...patch }], faces });
});

test.each([
  [1, false, '0 files imported, 2 repaired', 2],
  [2, false, '0 files imported, 2 repaired', 2],
  [3, false, '1 file imported, 2 repaired', 3],
  [1, true, '0 files imported, 2 repaired', 2],
  [3, true, '1 file imported, 2 repaired', 3],
])(
  'a file picked %d times (isPipe: %s) repairs both of its items',
  async (pickCount, isPipe, expectedSummary, expectedCount) => {
    const file = fixture.sources.addFile('a', 'content', { isPipe });
    await fixture.importSources({ files: [file, file] });
    damageItems(getItems());
    const job = await fixture.importSources({ files: Array(pickCount).fill(file) });
    expect(formatImportSummary(job)).toBe(expectedSummary);
    expect(await listIntactPaths()).toHaveLength(expectedCount);
  },
);

test('a directory that is requested twice repairs its item once', async () => {
  fixture.sources.addFile('trip/a');
  await importDirectory();
  damageItems(getItems());
  const directory = fixture.sources.addDirectory('trip');
  const job = await fixture.importSources({ directories: [directory, directory] });
  expect(formatImportSummary(job)).toBe('0 files imported, 1 repaired, 1 already in the vault');
  expect(await listIntactPaths()).toEqual(['trip/a']);
});

test.each([false, true])(
  'a picked file (isPipe: %s) replaces no intact, different or deleted item',
  async (isPipe) => {
    const { vault, sources, importSources } = fixture;
    const files = ['intact', 'deleted'].map((name) => sources.addFile(name, 'one', { isPipe }));
    await importSources({ files: [...files, sources.addFile('different', 'two')] });
    const patch = { deletedAt: '2024-01-01T00:00:00Z' };
    await vault.commitEdits(() => [{ type: 'updateItems', ids: [findItem('deleted').id], patch }]);
    damageItems([findItem('deleted'), findItem('different')]);
    const itemsBefore = getItems();

    expect(formatImportSummary(await importSources({ files: [files[0]!] }))).toBe(
      '1 file imported',
    );
    expect(getItems().filter((item) => !itemsBefore.includes(item))).toHaveLength(1);
    expect(getItems()).toHaveLength(4);
  },
);

test('an empty file repairs only an item of its own name', async () => {
  const [first, second] = ['a', 'b'].map((name) => fixture.sources.addFile(name, ''));
  await fixture.importSources({ files: [first!] });
  damageItems(getItems());
  const job = await fixture.importSources({ files: [second!, first!] });
  expect(job.getEntries().map(({ status }) => status)).toEqual(['imported', 'repaired']);
  expect(await listIntactPaths()).toEqual(['a', 'b']);
});

test("a repaired blob describes its item's folder and Trace link, for a rebuilt index", async () => {
  const { vault, sources } = fixture;
  const content = createTestBytes(9);
  const link = { derivedFromId: vault.createId(), derivation: 'trace' } as const;
  const folderId = await vault.ensureFolderPath(null, ['Garden']);
  damageItems(await addTestItems(vault, [{ content, folderId, ...link }]));
  sources.addFile('trip/a', content);
  await importDirectory();
  expect(await vault.readDescriptor(getItems()[0]!)).toMatchObject({
    folderPath: ['Garden'],
    ...link,
  });
});

test('a file that is edited after it has matched replaces nothing', async () => {
  const { vault, sources } = fixture;
  sources.addFile('trip/a', 'version 1');
  await importDirectory();
  const itemsBefore = getItems();
  damageItems(itemsBefore);
  const { verifyItem } = vault;
  vault.verifyItem = (item) =>
    verifyItem(item).finally(() => sources.addFile('trip/a', 'version 2'));
  expect(await importDirectory()).toBe('0 files imported, 1 failed');
  expect(getItems()).toEqual(itemsBefore);
});

test('a file of a new size is opened once, and so is any pipe', async () => {
  const { vault, sources, importSources } = fixture;
  await importSources({ files: [sources.addFile('a', 'one')] });
  const openSource = jest.spyOn(sources, 'openRandomAccess');
  const verifyItem = jest.spyOn(vault, 'verifyItem');
  const pipe = sources.addFile('pipe', 'two', { isPipe: true, reportedBytes: 3 });
  await importSources({ files: [sources.addFile('b', 'three'), pipe] });
  expect(openSource.mock.calls).toEqual([['b'], ['pipe']]);
  expect(verifyItem).not.toHaveBeenCalled();
});

test('the space for a repair is checked before any write', async () => {
  const { sources, storage, vault } = fixture;
  sources.addFile('trip/video', createTestBytes(5_000_000));
  await importDirectory();
  await vault.waitUntilIdle();
  damageItems(getItems());
  storage.capacityBytes = 5_000_000;
  const { writtenBytes } = storage;
  await expect(importDirectory()).rejects.toMatchObject({ code: 'driveFull' });
  expect(storage.writtenBytes).toBe(writtenBytes);
});

test.each([
  ['an unplug', false],
  ['an unplug', true],
  ['Cancel', false],
  ['Cancel', true],
])('after %s at any call, resuming repairs each item once (isPipe: %s)', async (cause, isPipe) => {
  for (let faultIndex = 0, isInterrupted = true; isInterrupted; faultIndex++) {
    await fixture.dependencies.vault.close();
    fixture = await createImportFixture();
    const { vault, storage, environment, sources, dependencies } = fixture;
    const files = ['a', 'b'].map((name) => sources.addFile(name, name, { isPipe }));
    await fixture.importSources({ files });
    await vault.waitUntilIdle();
    damageItems(getItems(), 'changed in one bit');

    async function reopenVault() {
      await dependencies.vault.close();
      storage.reinsertDrive();
      dependencies.vault = await reopenTestVault(environment);
    }

    const job = createImportJob({ files });
    const controller = new AbortController();
    let callIndex = 0;
    storage.onCall = () => {
      if (callIndex++ !== faultIndex) return;
      if (cause === 'Cancel') controller.abort();
      else storage.removeDrive((count) => faultIndex % count);
    };
    const context = { ...createOperationContext(), signal: controller.signal };
    await runImport(dependencies, job, context).catch((error) =>
      expect(error.code ?? error.name).toBe(cause === 'Cancel' ? 'AbortError' : 'driveRemoved'),
    );
    isInterrupted = callIndex > faultIndex;
    storage.onCall = null;
    if (storage.isRemoved) await reopenVault();

    expect(await fixture.retryImport(job)).toBe('0 files imported, 2 repaired');
    await reopenVault();
    expect(await listIntactPaths(dependencies.vault)).toEqual(['a', 'b']);
  }
});
