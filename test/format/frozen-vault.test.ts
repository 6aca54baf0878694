import { readByteRange } from '../../src/lib/byte-io';
import { getPartId } from '../../src/lib/vault/format/blob/blob-files';
import { unlockVault } from '../../src/lib/vault/runtime/unlock-vault';
import { getVaultCore } from '../../src/lib/vault/runtime/core-registry';
import { assertVaultIntegrity } from '../crash/verify-recovery';
import format1Contents from '../fixtures/vault-v1.json';
import format2Contents from '../fixtures/vault-v2.json';
import { addTestItems, testSodium } from '../support/create-test-vault';
import { decryptSlots } from '../support/index-stores';
import { loadFixture } from '../support/load-fixture';
import { describeContents, sortRecords } from './vault-contents';

// The fixtures stand for users' vaults. If a test here fails, fix the code, never a fixture.

const FORMAT_1_PASSWORD = 'Grüße 写真 🔑 пароль';
const unlockFixture = (storage, password = FORMAT_1_PASSWORD) =>
  unlockVault({ storage, sodium: testSodium }, { password });

async function readContents(vault) {
  await vault.waitUntilIdle();
  const { name, items } = await describeContents(vault);
  const storedItems = items.map((item) => ({ ...vault.getItem(item.id), ...item }));
  return sortRecords({ ...vault.getIndex(), name, items: storedItems });
}

test.each([
  ['vault-v1', FORMAT_1_PASSWORD, sortRecords(format1Contents)],
  ['vault-v2', 'unit test password', sortRecords(format2Contents)],
])(
  '%s opens whole, also after a write and a compaction',
  async (name, password, expectedContents) => {
    const storage = loadFixture(name);
    const vault = await unlockFixture(storage, password);
    expect(await readContents(vault)).toMatchObject(expectedContents);
    expect(vault.getEraseThreshold()).toBe(10);
    expect(await decryptSlots(storage, password)).toMatchObject(
      Array(2).fill({ formatVersion: 2 }),
    );
    const [item] = await addTestItems(vault, [{}]);
    await vault.deleteItemsPermanently([item.id]);
    await assertVaultIntegrity(vault, storage);
    await vault.close();
    expect(await readContents(await unlockFixture(storage, password))).toMatchObject(
      expectedContents,
    );
  },
);

test('seek tables and the ids of continuation parts are unchanged', async () => {
  const vault = await unlockFixture(loadFixture('vault-v1'));
  await vault.waitUntilLoaded();
  const video = vault.getIndex().items.find((item) => item.kind === 'video');
  const lastBytes = await readByteRange(await vault.openItem(video), video.sizeBytes - 9, 9);
  expect(lastBytes).toEqual((await vault.readItem(video)).slice(-9));
  expect(getPartId(getVaultCore(vault).context, format1Contents.items[0].id, 1)).toBe(
    '9a1563d9-1bd4-4cc7-bbcf-ecfaf3e2d146',
  );
});
