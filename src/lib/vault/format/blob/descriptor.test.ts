import {
  createNewItem,
  createTestBytes,
  createTestVault,
  reopenTestVault,
} from '../../../../../test/support/create-test-vault';
import { checkStructure } from '../../recovery/check-structure';
import { getVaultCore } from '../../runtime/core-registry';
import { createDescriptor } from './descriptor';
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
