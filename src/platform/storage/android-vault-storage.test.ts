import { setImmediate } from 'node:timers/promises';
import { createNativeError } from '../../../test/android/fake-file-system';
import { createStorageFixture, getOutcome } from '../../../test/android/storage-fixture';
import { vaultStorageContract } from '../../../test/contracts/port-contracts';
import {
  SMALL_LIMITS,
  TEST_KDF_LIMITS,
  TEST_PASSWORD,
  addTestItems,
  createTestBytes,
  createTestVault,
  reopenTestVault,
  testSodium,
} from '../../../test/support/create-test-vault';
import { createVault } from '../../lib/vault/runtime/create-vault';
import { locateVault } from '../../lib/vault/runtime/locate-vault';

describe.each(['privateStorage', 'drive', 'otherProvider'] as const)('on %s', (name) => {
  test.each(Object.entries(vaultStorageContract))('%s', async (_title, runCase) => {
    await runCase(createStorageFixture(name).storage);
  });

  test('a blob is synced under both names, and reopened only for an unknown provider', async () => {
    const { storage, native } = createStorageFixture(name);
    const { vault } = await createTestVault({ storage });
    const syncs: { handle: number; fileName: string }[] = [];
    jest.spyOn(native, 'syncFile').mockImplementation(async (handle) => {
      syncs.push({ handle, fileName: native.handles.get(handle)!.node.name });
    });
    const [{ blobId }] = await addTestItems(vault, [{ content: new Uint8Array(1) }]);
    const blobSyncs = syncs.filter(({ fileName }) => fileName.startsWith(blobId));
    expect(blobSyncs.map(({ fileName }) => fileName)).toEqual([`${blobId}.tmp`, `${blobId}.bin`]);
    expect(blobSyncs[0].handle !== blobSyncs[1].handle).toBe(name === 'otherProvider');
  });

  test('the vault core imports, deletes and reopens, and leaves no handle open', async () => {
    const { storage, native, resumeApp } = createStorageFixture(name);
    const environment = {
      storage: await locateVault(storage),
      sodium: testSodium,
      limits: SMALL_LIMITS,
    };
    let vault = await createVault(environment, {
      name: 'Family',
      password: TEST_PASSWORD,
      kdfLimits: TEST_KDF_LIMITS,
    });
    const contents = Array.from({ length: 9 }, (_, index) => createTestBytes(index * 700, index));
    const items = await addTestItems(
      vault,
      contents.map((content) => ({ content })),
    );
    await vault.deleteItemsPermanently([items.pop()!.id]);
    await vault.close();
    resumeApp();

    vault = await reopenTestVault(environment);
    expect(await Promise.all(items.map((item) => vault.readItem(item)))).toEqual(
      contents.slice(0, -1),
    );
    expect(await vault.verifyItem(items[5])).toEqual({ isCacheBypassed: name === 'drive' });
    await vault.close();
    expect(native.handles.size).toBe(0);
  });

  test('a directory of 4,096 files is listed once for 50 imports', async () => {
    const { storage, native, fileSystem } = createStorageFixture(name);
    for (let index = 0; index < 4096; index++) fileSystem.writeFile(`blobs/${index}.bin`, '');
    const listDirectory = jest.spyOn(native, 'listDirectory');
    const imports = Array.from({ length: 50 }, async (_, index) => {
      await (await storage.writeTempFile(`blobs/new-${index}.tmp`)).close();
      await storage.renameFile(`blobs/new-${index}.tmp`, `new-${index}.bin`);
      await (await storage.readFile(`blobs/new-${index}.bin`)).close();
      await storage.deleteFile(`blobs/${index}.bin`);
      return getOutcome(storage.readFile(`blobs/${index}.bin`));
    });
    expect(new Set(await Promise.all(imports))).toEqual(new Set(['StorageError notFound']));
    const blobsUri = fileSystem.getUri(fileSystem.findPath('blobs')!);
    expect(listDirectory.mock.calls.filter(([uri]) => uri === blobsUri)).toHaveLength(1);
  });

  test('a file created during a listing is still found', async () => {
    const { storage, fileSystem } = createStorageFixture(name);
    fileSystem.writeFile('header', '');
    await storage.listFiles('');
    await Promise.all([storage.listFiles(''), storage.writeTempFile('a.tmp')]);
    await storage.renameFile('a.tmp', 'a.bin');
    expect(fileSystem.listFilePaths()).toEqual(['a.bin', 'header']);
  });

  test.each([
    ['a listing', true],
    ['a create of its new name', false],
  ])('a running rename delays %s, and no create of another name', async (_title, isListing) => {
    const { storage, native, fileSystem } = createStorageFixture(name);
    fileSystem.writeFile('a.tmp', '');
    await storage.listFiles('');
    const renameDocument = native.renameDocument.bind(native);
    const renameStart = new Promise<() => void>((resolve) =>
      jest.spyOn(native, 'renameDocument').mockImplementation(async (uri, newName) => {
        await new Promise<void>((resumeRename) => resolve(resumeRename));
        return renameDocument(uri, newName);
      }),
    );
    const createDocument = jest.spyOn(native, 'createDocument');
    const rename = storage.renameFile('a.tmp', 'a.bin');
    const resumeRename = await renameStart;
    await storage.writeTempFile('b.tmp');
    const query = isListing
      ? storage.listFiles('').then((entries) => entries.map((entry) => entry.name).sort())
      : getOutcome(storage.writeTempFile('a.bin'));
    // More turns than any call of the fake takes.
    for (let turnIndex = 0; turnIndex < 10; turnIndex++) await setImmediate();
    resumeRename();
    await rename;
    expect(await query).toEqual(isListing ? ['a.bin', 'b.tmp'] : 'StorageError alreadyExists');
    expect(createDocument).toHaveBeenCalledTimes(1);
  });

  test('a file that another app created is neither replaced nor duplicated', async () => {
    const { storage, fileSystem } = createStorageFixture(name);
    await storage.writeTempFile('a.tmp');
    fileSystem.writeFile('a.bin', 'other');
    expect(await getOutcome(storage.renameFile('a.tmp', 'a.bin'))).toBe(
      'StorageError alreadyExists',
    );
    await storage.listFiles('');
    fileSystem.writeFile('b.tmp', 'other');
    expect(await getOutcome(storage.writeTempFile('b.tmp'))).toBe('StorageError alreadyExists');
    expect(fileSystem.listFilePaths()).toEqual(['a.bin', 'a.tmp', 'b.tmp']);
    expect(fileSystem.findPath('a.bin')!.bytes).toHaveLength(5);
  });

  test('changes made elsewhere are seen after a remount or a return to the app', async () => {
    const { storage, fileSystem, native, resumeApp } = createStorageFixture(name);
    await storage.createDirectory('blobs');
    fileSystem.writeFile('blobs/a.bin', '');
    native.setDriveMounted(true);
    await storage.deleteFile('blobs/a.bin');
    fileSystem.writeFile('blobs/b.bin', '');
    resumeApp();
    await storage.deleteFile('blobs/b.bin');
    expect(fileSystem.listFilePaths()).toEqual([]);
  });

  test('notFound needs a listing without the file', async () => {
    const { storage, fileSystem, native } = createStorageFixture(name);
    for (const path of ['deleted', 'damaged']) fileSystem.writeFile(path, '');
    await storage.listFiles('');
    fileSystem.root.children!.delete('deleted');
    expect(await getOutcome(storage.readFile('deleted'))).toBe('StorageError notFound');
    jest
      .spyOn(native, 'openFile')
      .mockRejectedValue(Object.assign(new Error(), { code: 'notFound' }));
    expect(await getOutcome(storage.readFile('damaged'))).toBe('StorageError ioError');
  });
});

test('a drive uses an existing directory whose name differs in case', async () => {
  const { storage, fileSystem } = createStorageFixture('drive');
  fileSystem.writeFile('Vault/notes.txt', '');
  await storage.createDirectory('vault');
  await storage.writeTempFile('vault/header');
  expect(fileSystem.listFilePaths()).toEqual(['Vault/header', 'Vault/notes.txt']);
});

test('a drive opens a file for reading without a listing', async () => {
  const { storage, fileSystem, native } = createStorageFixture('drive');
  fileSystem.writeFile('vault/blobs/a.bin', 'abc');
  const listDirectory = jest.spyOn(native, 'listDirectory');
  expect((await storage.readFile('vault/blobs/a.bin')).sizeBytes).toBe(3);
  expect(listDirectory).not.toHaveBeenCalled();
});

test.each(['drive', 'privateStorage'] as const)(
  'a few changes on %s need no listing, also after a return to the app',
  async (name) => {
    const { storage, fileSystem, native, resumeApp } = createStorageFixture(name);
    fileSystem.writeFile('vault/blobs/more/a.bin', '');
    const listDirectory = jest.spyOn(native, 'listDirectory');
    await (await storage.writeTempFile('vault/blobs/more/b.tmp')).close();
    resumeApp();
    await storage.renameFile('vault/blobs/more/b.tmp', 'b.bin');
    await storage.deleteFile('vault/blobs/more/a.bin');
    expect(fileSystem.listFilePaths()).toEqual(['vault/blobs/more/b.bin']);
    expect(listDirectory).not.toHaveBeenCalled();
  },
);

test.each(Object.entries(vaultStorageContract))(
  'with no listing kept and every lookup failing, a drive %s',
  async (_title, runCase) => {
    const { storage, native, resumeApp } = createStorageFixture('drive');
    jest.spyOn(native, 'getDocument').mockRejectedValue(createNativeError('ioError'));
    jest.spyOn(native, 'syncFile').mockImplementation(async () => resumeApp());
    await runCase(storage);
  },
);

test('free space is unknown for a provider that may serve files from a cache', async () => {
  expect(await createStorageFixture('drive').storage.getFreeSpace()).toBe(8e9);
  expect(await createStorageFixture('otherProvider').storage.getFreeSpace()).toBeNull();
});

test('free space is known after a picker, also if the provider opens no directory', async () => {
  const { storage, fileSystem, native, resumeApp } = createStorageFixture('drive');
  const headerUri = fileSystem.writeFile('vault/header', 'a');
  await (await storage.readFile('vault/header')).close();
  resumeApp();
  const openFile = jest.spyOn(native, 'openFile');
  expect(await storage.getFreeSpace()).toBe(8e9);
  expect(openFile.mock.calls.map(([uri]) => uri)).toEqual([headerUri]);
});

test.each([
  [0, 'StorageError driveFull'],
  [8e9, 'StorageError ioError'],
])('a rejected rename or directory with %d bytes free is a %s', async (freeBytes, expected) => {
  const { storage, fileSystem, native } = createStorageFixture('drive');
  fileSystem.writeFile('a.tmp', '');
  fileSystem.freeBytes = freeBytes;
  jest.spyOn(native, 'renameDocument').mockRejectedValue(createNativeError('ioError'));
  jest.spyOn(native, 'createDocument').mockRejectedValue(createNativeError('ioError'));
  expect(await getOutcome(storage.renameFile('a.tmp', 'a.bin'))).toBe(expected);
  expect(await getOutcome(storage.createDirectory('blobs'))).toBe(expected);
});

test('private storage syncs directories', async () => {
  const { storage, fileSystem, native } = createStorageFixture('privateStorage');
  const syncPrivatePath = jest.spyOn(native, 'syncPrivatePath');
  await storage.createDirectory('blobs');
  await storage.syncDirectory('blobs');
  expect(syncPrivatePath).toHaveBeenCalledWith(`${fileSystem.treeUri}/blobs`);
});
