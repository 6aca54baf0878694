import { getVaultCore } from '../../src/lib/vault/runtime/core-registry';
import {
  addTestItems,
  createTestBytes,
  createTestVault,
  SMALL_LIMITS,
  TEST_PASSWORD,
} from '../support/create-test-vault';
import {
  commitEdit,
  createNumberedItem,
  createTestId,
  FOLDER_ID,
  PERSON_ID,
  populateVault,
} from '../support/populate-vault';
import { extractVault } from './reference-reader';

test.each([
  ['the real limits', undefined, 2_500_000],
  ['parts, overflow directories and several segments', SMALL_LIMITS, 5000],
])('the reference reader extracts a vault with %s', async (_, limits, largeBytes) => {
  const { vault, storage } = await createTestVault({ limits });
  await populateVault(vault);
  await addTestItems(vault, [createNumberedItem(4, largeBytes), createNumberedItem(5)]);
  await vault.deleteItemsPermanently([createTestId(1)]);
  await addTestItems(vault, [createNumberedItem(6)]);
  await commitEdit(
    vault,
    { type: 'deleteFolder', id: FOLDER_ID },
    { type: 'updateItems', ids: [createTestId(5)], patch: { name: 'renamed' } },
  );
  await vault.close();

  const extracted = await extractVault(storage.getFiles(), TEST_PASSWORD, limits?.chunkBytes);
  const expectedFiles = [
    ['رحلة/写真 2.jpg', 2, 1500],
    ['写真 3.jpg', 3, 0],
    ['写真 4.jpg', 4, largeBytes],
    ['renamed', 5, 100],
    ['写真 6.jpg', 6, 100],
  ];
  expect(extracted.size).toBe(expectedFiles.length);
  for (const [path, number, sizeBytes] of expectedFiles) {
    expect(extracted.get(path).content.equals(createTestBytes(sizeBytes, number))).toBe(true);
    expect(extracted.get(path).thumbnail.equals(createTestBytes(60, number))).toBe(true);
  }
});

test('no name, date, type or content occurs in any byte or file name on the drive', async () => {
  const { vault, storage } = await createTestVault();
  const marker = Buffer.from('MARKER'.repeat(50));
  const folderId = await vault.ensureFolderPath(null, ['MARKER folder']);
  const [item] = await addTestItems(vault, [
    {
      name: 'MARKER.jpg',
      capturedAt: '2019-03-12T10:00:00',
      content: marker,
      folderId,
      preview: { thumbnail: marker },
    },
  ]);
  await commitEdit(vault, {
    type: 'putPersons',
    persons: [{ id: PERSON_ID, name: 'MARKER person' }],
  });
  const filesWithDeltas = storage.createCopy().getFiles();
  await getVaultCore(vault).runWrite(() => getVaultCore(vault).store.compactSlots());

  const secrets = ['MARKER', '2019-03', 'image/jpeg', 'Test vault', item.contentHash]
    .flatMap((text) => [Buffer.from(text), Buffer.from(text, 'utf16le')])
    .concat(Buffer.from(item.contentHash, 'hex'));
  for (const [path, bytes] of [...filesWithDeltas, ...storage.getFiles()]) {
    expect(path).toMatch(/^(header|index-[01]|blobs\/[0-9a-f-]{36}\.bin)$/);
    expect(secrets.filter((secret) => Buffer.from(bytes).includes(secret))).toEqual([]);
  }
});
