import { readFileSync } from 'node:fs';
import path from 'node:path';
import { unpackTar } from 'modern-tar';
import { decodeEntryTable } from '../../src/lib/vault/backup-file/entry-table';
import { unlockVault } from '../../src/lib/vault/runtime/unlock-vault';
import { restoreVault } from '../../src/lib/vault/backup/restore-vault';
import { assertVaultIntegrity } from '../crash/verify-recovery';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { openOnlyFile } from '../support/backup-helpers';
import { testSodium } from '../support/create-test-vault';
import { createOperationContext } from '../support/operation-context';

// The fixture stands for users' backups. If a test here fails, fix the code, never the fixture.

const fixtureBytes = readFileSync(path.join(__dirname, '../fixtures/backup-v1.tar'));
const CREDENTIAL = { password: 'unit test password' };

test('the frozen version 1 backup file opens in place and restores whole', async () => {
  const directory = new FakeVaultStorage();
  directory.setFile('backup-v1.tar', fixtureBytes);
  const file = await openOnlyFile(directory);
  const backup = await unlockVault({ storage: file.storage, sodium: testSodium }, CREDENTIAL, {
    isReadOnly: true,
  });
  expect(backup.getViewOnlyReason()).toBe('backup');

  const storage = new FakeVaultStorage();
  await restoreVault(backup, storage, createOperationContext());
  const vault = await unlockVault({ storage, sodium: testSodium }, CREDENTIAL);
  await vault.waitUntilIdle();
  await assertVaultIntegrity(vault, storage);
  expect(vault.getIndex()).toMatchObject({
    items: [
      { name: '写真 3.jpg', sizeBytes: 0 },
      { name: '写真 2.jpg', sizeBytes: 1500 },
      { name: '写真 1.jpg', sizeBytes: 100 },
    ],
    folders: [{ name: 'Été' }, { name: 'رحلة' }],
    persons: [{ name: 'Zoë' }],
  });
});

test('its entry table lists the entries that follow', async () => {
  const [, , , table, ...blobEntries] = await unpackTar(new Uint8Array(fixtureBytes));
  expect(decodeEntryTable(testSodium, table.data!, 0)).toMatchObject(
    blobEntries.map(({ header }) => ({ name: header.name, sizeBytes: header.size })),
  );
});
