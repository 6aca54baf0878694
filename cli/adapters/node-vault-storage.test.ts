import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { vaultStorageContract } from '../../test/contracts/port-contracts';
import { createTestBytes } from '../../test/support/create-test-vault';
import { readByteRange, runAndClose } from '../../src/lib/byte-io';
import { createTempDirectory } from '../../test/support/directories';
import { createNodeVaultStorage } from './node-vault-storage';

let directory: string;
beforeEach(() => void (directory = createTempDirectory()));
afterEach(() => rmSync(directory, { recursive: true, force: true }));

test.each(Object.entries(vaultStorageContract))('%s', (_, runCase) =>
  runCase(createNodeVaultStorage(directory)),
);

test('overlapping, unaligned reads past the page cache return the right bytes', async () => {
  const bytes = Buffer.from(createTestBytes(2_500_001));
  writeFileSync(join(directory, 'file'), bytes);
  const ranges = [
    [0, 1],
    [4095, 2],
    [1, 2_400_000],
    [2_499_000, 5000],
    [2_600_000, 10],
  ] as const;
  await runAndClose(
    await createNodeVaultStorage(directory).readFile('file', { bypassCache: true }),
    (file) =>
      Promise.all(
        ranges.map(async ([offset, length]) => {
          expect(
            bytes
              .subarray(offset, offset + length)
              .equals(await readByteRange(file, offset, length)),
          ).toBe(true);
        }),
      ),
  );
});

test('a root that disappears is a removed drive, and is not created again', async () => {
  const storage = createNodeVaultStorage(directory);
  rmSync(directory, { recursive: true });
  await expect(storage.listFiles('')).rejects.toMatchObject({ code: 'driveRemoved' });
  await expect(storage.readFile('header')).rejects.toMatchObject({ code: 'driveRemoved' });
  await expect(storage.createDirectory('blobs')).rejects.toMatchObject({ code: 'driveRemoved' });
  expect(existsSync(directory)).toBe(false);
});

test('a path cannot leave the root', async () => {
  const storage = createNodeVaultStorage(join(directory, 'root'));
  await storage.createDirectory('');
  await expect(storage.writeTempFile('../file')).rejects.toMatchObject({ code: 'ioError' });
});

test('a closed handle never reaches the file that reuses its descriptor', async () => {
  const storage = createNodeVaultStorage(directory);
  const firstFile = await storage.writeTempFile('first');
  await Promise.all([firstFile.writeRange(0, Buffer.from('first')), firstFile.close()]);
  await runAndClose(await storage.writeTempFile('second'), async (secondFile) => {
    await expect(firstFile.writeRange(0, Buffer.from('stale bytes'))).rejects.toMatchObject({
      code: 'ioError',
    });
    await firstFile.close();
    await secondFile.writeRange(0, Buffer.from('second'));
  });
  for (const name of ['first', 'second']) {
    expect(readFileSync(join(directory, name), 'utf8')).toBe(name);
  }
});
