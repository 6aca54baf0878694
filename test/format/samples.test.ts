import { readFileSync } from 'node:fs';
import { restoreVault, unlockVault } from '../../src/lib/vault';
import { assertVaultIntegrity } from '../crash/verify-recovery';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { openOnlyFile, runFileBackup } from '../support/backup-helpers';
import {
  addTestItems,
  SMALL_LIMITS,
  TEST_PASSWORD,
  testSodium,
} from '../support/create-test-vault';
import { getFixturePath, loadFixture, loadSample } from '../support/load-fixture';
import { createOperationContext } from '../support/operation-context';
import { createPopulatedVault } from '../support/populate-vault';
import { openVault, readBackupFile } from './reference-reader';
import { describeContents, sortRecords } from './vault-contents';
import { SAMPLE_PASSWORD, SOURCE_FILE, writeSample } from './write-sample';

// The fixtures stand for users' vaults. If a test here fails, fix the code, never a fixture.

async function unlockSample(storage, isReadOnly, password = SAMPLE_PASSWORD, limits = undefined) {
  const vault = await unlockVault(
    { storage, sodium: testSodium, limits },
    { password },
    { isReadOnly },
  );
  await vault.waitUntilIdle();
  return vault;
}

/** `storage` is for the app, and `files` for the reference reader. */
async function openCopy(copy) {
  if (copy instanceof FakeVaultStorage) return { storage: copy, files: copy.getFiles() };
  const directory = new FakeVaultStorage();
  directory.setFile('backup.tar', copy);
  return { storage: (await openOnlyFile(directory)).storage, files: await readBackupFile([copy]) };
}

async function expectReadersToAgree(
  { storage, files },
  password = SAMPLE_PASSWORD,
  limits = undefined,
) {
  const vault = await unlockSample(storage, true, password, limits);
  const reader = await openVault(files, password, limits?.chunkBytes);
  const index = reader.readIndex();
  const members = Object.entries(index).map(([name, value]) => [
    name,
    value instanceof Map ? [...value.values()] : value,
  ]);
  const {
    generation,
    compatibility,
    deferredChanges,
    unknownTables,
    unknownColumns,
    ...expectedIndex
  } = vault.getIndex();
  expect(sortRecords(Object.fromEntries(members))).toEqual(
    sortRecords({
      ...expectedIndex,
      items: expectedIndex.items.map(({ timelineMs, ...item }) => item),
      faces: expectedIndex.faces.map(({ box, ...face }) => ({ ...face, ...box })),
    }),
  );
  for (const item of expectedIndex.items) {
    const { descriptor, ...data } = reader.readItem(index, index.items.get(item.id));
    const [thumbnail] = await vault.readThumbnails([item]);
    expect(await vault.readDescriptor(item)).toMatchObject(descriptor);
    expect(data).toEqual({
      content: Buffer.from(await vault.readItem(item)),
      thumbnail: thumbnail && Buffer.from(thumbnail),
      text: (await vault.readTexts([item]))[0],
    });
  }
}

describe.each([
  ['the frozen format 1 sample', () => loadSample('format-1')],
  ['the frozen format 2 sample', () => loadSample('format-2')],
  ['a sample that this release writes', writeSample],
])('%s', (_, getSample) => {
  let sample;
  beforeAll(async () => {
    sample = await getSample();
  });

  async function expectWholeVault(storage, items = sample.contents.items) {
    const vault = await unlockSample(storage, false);
    expect(await describeContents(vault)).toMatchObject(sortRecords({ ...sample.contents, items }));
    await assertVaultIntegrity(vault, storage);
    return vault;
  }

  test.each(['vault', 'driveBackup', 'backupFile'])(
    'the reference reader and the app read the same from its %s',
    async (name) => expectReadersToAgree(await openCopy(sample[name])),
  );

  test('its vault opens whole, also after being written to and compacted', async () => {
    const storage = sample.vault.createCopy();
    const vault = await expectWholeVault(storage);
    const [item] = await addTestItems(vault, [{}]);
    await vault.deleteItemsPermanently([item.id]);
    await vault.close();
    await expectWholeVault(storage);
  });

  test.each(['driveBackup', 'backupFile'])('its %s restores whole', async (name) => {
    const backup = await unlockSample((await openCopy(sample[name])).storage, true);
    expect(backup.getViewOnlyReason()).toBe('backup');
    const storage = new FakeVaultStorage();
    await restoreVault(backup, storage, createOperationContext());
    // The retention of Recently deleted starts again.
    const items = sample.contents.items.map((item) => ({
      ...item,
      deletedAt: item.deletedAt && expect.any(String),
    }));
    await expectWholeVault(storage, items);
  });
});

test.each([
  ['vault-v1', 'Grüße 写真 🔑 пароль', undefined],
  ['vault-v1-segments', TEST_PASSWORD, SMALL_LIMITS],
  ['vault-v2', TEST_PASSWORD, undefined],
])('the reference reader and the app read the same from %s', async (name, password, limits) => {
  await expectReadersToAgree(await openCopy(loadFixture(name)), password, limits);
});

test('both readers read the same from a backup file with an entry table', async () => {
  const copy = await openCopy(readFileSync(getFixturePath('backup-v1.tar')));
  expect(copy.files.has('contents')).toBe(true);
  await expectReadersToAgree(copy, TEST_PASSWORD);
});

test('both readers read the same from a backup file in parts', async () => {
  const directory = new FakeVaultStorage({ maxFileBytes: 10_000 });
  await runFileBackup((await createPopulatedVault()).vault, directory);
  const partNames = [...directory.getFiles().keys()].sort();
  expect(partNames[1]).toMatch(/\.tar\.002$/);
  const files = await readBackupFile(partNames.map((name) => directory.getFiles().get(name)));
  const { storage } = await openOnlyFile(directory);
  await expectReadersToAgree({ storage, files }, TEST_PASSWORD, SMALL_LIMITS);
});

test('the reference reader finds the entry of an imported file', async () => {
  const reader = await openVault(loadFixture('format-2/vault').getFiles(), SAMPLE_PASSWORD);
  const { items, sourceFiles } = reader.readIndex();
  const { contentHash } = [...items.values()].find(({ name }) => name === 'Live.jpg');
  const file = { ...SOURCE_FILE, modifiedSeconds: 1_714_979_289, directories: '2024' };
  expect([...sourceFiles.values()]).toMatchObject([
    { hashes: reader.getSourceEntry(file, contentHash) },
  ]);
});
