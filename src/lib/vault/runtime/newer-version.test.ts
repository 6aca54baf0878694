import {
  addTestItems,
  createTestBytes,
  createTestVault,
  reopenTestVault,
  SMALL_LIMITS,
} from '../../../../test/support/create-test-vault';
import { INDEX_SCHEMA } from '../model/index-schema';
import { checkStructure } from '../recovery/check-structure';
import { repairStructure } from '../recovery/repair-structure';
import { getVaultCore } from './core-registry';

async function createNewerVault(minReaderVersion) {
  const { vault, storage, environment } = await createTestVault({ limits: SMALL_LIMITS });
  await vault.close();
  const compatibility = { minReaderVersion, minWriterVersion: 3 };
  const indexSchema = { ...INDEX_SCHEMA, version: 3, compatibility };
  const newerVault = await reopenTestVault({ ...environment, indexSchema });
  const [item] = await addTestItems(newerVault, [{ content: createTestBytes(9) }]);
  for (const extension of ['bin', 'tmp']) {
    storage.setFile(`blobs/${newerVault.createId()}.${extension}`, createTestBytes(512));
  }
  await newerVault.close();
  return { storage, environment, item, expectedFiles: storage.createCopy().getFiles() };
}

test('a later minWriterVersion opens view-only, and no file is changed or offered for deletion', async () => {
  const { storage, environment, item, expectedFiles } = await createNewerVault(2);
  const vault = await reopenTestVault(environment);
  const core = getVaultCore(vault);
  expect(vault.getViewOnlyReason()).toBe('newerVersion');
  expect(await vault.readItem(item)).toEqual(createTestBytes(9));
  expect(await checkStructure(core)).toMatchObject({ damagedFiles: [], unrecognizedBlobs: [] });
  for (const write of [
    () => addTestItems(vault, [{}]),
    () => vault.setEraseThreshold(5),
    () => repairStructure(core),
    () => core.runWrite(async () => {}, { isBackupWrite: true }),
  ]) {
    await expect(write()).rejects.toMatchObject({ code: 'viewOnly' });
  }
  expect(storage.getFiles()).toEqual(expectedFiles);
});

test('a later minReaderVersion is refused as a newer version, and no file is changed', async () => {
  const { storage, environment, expectedFiles } = await createNewerVault(3);
  await expect(reopenTestVault(environment)).rejects.toMatchObject({ code: 'unsupportedVersion' });
  expect(storage.getFiles()).toEqual(expectedFiles);
});
