import { createHash } from 'node:crypto';
import { readByteRange } from '../../src/lib/byte-io';
import { getPartId } from '../../src/lib/vault/format/blob/blob-files';
import { unlockVault } from '../../src/lib/vault/runtime/unlock-vault';
import { getVaultCore } from '../../src/lib/vault/runtime/core-registry';
import { assertVaultIntegrity } from '../crash/verify-recovery';
import expectedContents from '../fixtures/vault-v1.json';
import { addTestItems, testSodium } from '../support/create-test-vault';
import { loadFixture } from '../support/load-fixture';

// The fixture stands for users' vaults. If a test here fails, fix the code, never the fixture.

const computeSha256 = (bytes) => bytes && createHash('sha256').update(bytes).digest('hex');
const unlockFixture = (storage) =>
  unlockVault({ storage, sodium: testSodium }, { password: 'Grüße 写真 🔑 пароль' });

async function readContents(vault) {
  await vault.waitUntilIdle();
  const index = vault.getIndex();
  const items = index.items.map(async (item) => ({
    ...item,
    contentSha256: computeSha256(await vault.readItem(item)),
    thumbnailSha256: computeSha256((await vault.readThumbnails([item]))[0]),
  }));
  return { ...index, name: index.properties.name, items: await Promise.all(items) };
}

test('the frozen version 1 vault opens whole, also after being written to and compacted', async () => {
  const storage = loadFixture('vault-v1');
  const vault = await unlockFixture(storage);
  expect(await readContents(vault)).toMatchObject(expectedContents);
  expect(vault.getEraseThreshold()).toBe(10);
  const [item] = await addTestItems(vault, [{}]);
  await vault.deleteItemsPermanently([item.id]);
  await assertVaultIntegrity(vault, storage);
  await vault.close();
  expect(await readContents(await unlockFixture(storage))).toMatchObject(expectedContents);
});

test('seek tables and the ids of continuation parts are unchanged', async () => {
  const vault = await unlockFixture(loadFixture('vault-v1'));
  await vault.waitUntilLoaded();
  const video = vault.getIndex().items.find((item) => item.kind === 'video');
  const lastBytes = await readByteRange(await vault.openItem(video), video.sizeBytes - 9, 9);
  expect(lastBytes).toEqual((await vault.readItem(video)).slice(-9));
  expect(getPartId(getVaultCore(vault).context, expectedContents.items[0].id, 1)).toBe(
    '9a1563d9-1bd4-4cc7-bbcf-ecfaf3e2d146',
  );
});
