import { vaultStorageContract } from '../contracts/port-contracts';
import { FakeVaultStorage } from './fake-vault-storage';

test.each(Object.entries(vaultStorageContract))('%s', (_, runCase) =>
  runCase(new FakeVaultStorage()),
);

test('a crash keeps synced bytes, and can tear unsynced ones at sector boundaries', async () => {
  const storage = new FakeVaultStorage();
  const file = await storage.writeTempFile('file');
  await file.writeRange(0, new Uint8Array(1024).fill(1));
  await file.syncFile();
  await file.writeRange(0, new Uint8Array(1024).fill(2));
  const choices = [0, 1];
  const bytes = storage
    .createCrashCopy(() => choices.shift()!)
    .getFiles()
    .get('file')!;
  expect([bytes[511], bytes[512]]).toEqual([1, 2]);
});

test('a crash can undo a rename until its directory is synced', async () => {
  const storage = new FakeVaultStorage();
  storage.setFile('a.tmp', Uint8Array.of(1));
  await storage.renameFile('a.tmp', 'a.bin');
  expect([...storage.createCrashCopy().getFiles().keys()]).toEqual(['a.tmp']);
  await storage.syncDirectory('');
  expect([...storage.createCrashCopy().getFiles().keys()]).toEqual(['a.bin']);
});
