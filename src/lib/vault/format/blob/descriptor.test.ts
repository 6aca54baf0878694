import {
  addTestItems,
  testSodium,
  createNewItem,
  createTestBytes,
  createTestVault,
  reopenTestVault,
} from '../../../../../test/support/create-test-vault';
import { checkStructure } from '../../recovery/check-structure';
import { getVaultCore } from '../../runtime/core-registry';
import {
  createDescriptor,
  decodeDescriptor,
  encodeDescriptor,
  MAX_DESCRIPTOR_BYTES,
} from './descriptor';
import { writeBlob } from './write-blob';

test('an orphan blob of an unknown kind is indexed as a file, and never offered for deletion', async () => {
  const { vault, environment } = await createTestVault();
  const content = createTestBytes(100);
  const item = createNewItem(vault, { name: 'Room.glb', content });
  const descriptor = { ...createDescriptor(item.metadata, []), kind: 'model', derivation: 'scan' };
  const location = { directoryPath: 'blobs', blobId: item.id };
  await writeBlob(getVaultCore(vault).context, location, descriptor, item.content, () => {});

  const readOnlyVault = await reopenTestVault(environment, { isReadOnly: true });
  expect(await checkStructure(getVaultCore(readOnlyVault))).toMatchObject({
    unindexedCount: 1,
    unrecognizedBlobs: [],
  });
  const reopenedVault = await reopenTestVault(environment);
  const indexedItem = reopenedVault.getItem(item.id);
  expect(indexedItem).toMatchObject({ name: 'Room.glb', kind: 'other', derivation: 'scan' });
  expect(await reopenedVault.readItem(indexedItem)).toEqual(content);
});

test('details are normalized and kept in the descriptor, and a patch only in the index', async () => {
  const { vault } = await createTestVault();
  const details = {
    fileModifiedAt: '2012-05-06T07:08:09Z',
    latitude: 0,
    longitude: -9.1,
    pageCount: 3,
  };
  const patch = { albumIds: [vault.createId()], deletedAt: '2026-01-01T00:00:00Z' };
  const { generation } = vault.getIndex();
  const [item] = await addTestItems(vault, [
    { ...details, caption: ' Sunset\n', keywords: ['Anna', ' anna', '', 'Sea'], patch },
  ]);
  const expectedDetails = { ...details, caption: 'Sunset', keywords: ['Anna', 'Sea'] };
  expect(item).toMatchObject({ ...expectedDetails, ...patch });
  expect(vault.getIndex().generation).toBe(generation + 1);
  const descriptor = await vault.readDescriptor(item);
  expect(descriptor).toMatchObject(expectedDetails);
  expect(descriptor).not.toHaveProperty('deletedAt');
});

test('the longest details fit in a descriptor, at the cost of the deepest folders', async () => {
  const { vault } = await createTestVault();
  // JSON escapes a control character in six bytes.
  const createText = (length: number) => '\x01'.repeat(length);
  const { metadata } = createNewItem(vault, {
    name: createText(999),
    caption: createText(9999),
    keywords: Array.from({ length: 99 }, (_, index) => index + createText(99)),
  });
  const bytes = encodeDescriptor(createDescriptor(metadata, Array(200).fill(createText(80))));
  expect(bytes.length).toBeLessThanOrEqual(MAX_DESCRIPTOR_BYTES);
  const { caption, keywords, folderPath } = decodeDescriptor(testSodium, bytes);
  expect([caption?.length, keywords.length]).toEqual([2000, 50]);
  expect(folderPath.length).toBeGreaterThan(50);
});
