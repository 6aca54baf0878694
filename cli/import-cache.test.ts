import { readFileSync, rmSync, truncateSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { createTestVault } from '../test/support/create-test-vault';
import { listFilePaths, readDirectoryTree } from '../test/support/directories';
import { createCliWorkspace } from '../test/support/cli-workspace';
import { createNodeVaultStorage } from './adapters/node-vault-storage';
import { readBlobStamp, readSourceStamp } from './file-stamp';

const { cacheDirectory, resolvePath, writeFile, injectIoError, runCommand } = createCliWorkspace();

const SKIPPED_OUTPUT = '0 files imported, 1 already in the vault\n';
const REPAIRED_OUTPUT = '0 files imported, 1 repaired\n';
const MODIFIED_AT = new Date('2020-01-02T03:04:05Z');

const sourcePath = resolvePath('Papers/lease.dat');
let blobPath: string;

writeFile(sourcePath, '');
const hasStamps = readBlobStamp(sourcePath, 0) !== null;
const testWithStamps = hasStamps ? test : test.skip;

/** Reads of `unreadablePath` fail, which like decay on a drive changes none of its times. */
async function readOutput(cliArguments: string[], unreadablePath = '-'): Promise<string> {
  injectIoError(unreadablePath, ['read']);
  const { stdout, stderr } = await runCommand(...cliArguments);
  return stdout + stderr;
}

const importDirectory = (unreadablePath?: string) =>
  readOutput(['import', 'vault', 'Papers'], unreadablePath);

async function writeSource(content: string): Promise<void> {
  writeFile(sourcePath, content);
  utimesSync(sourcePath, MODIFIED_AT, MODIFIED_AT);
  while (hasStamps && readSourceStamp(sourcePath) === null) await setImmediate();
}

beforeEach(async () => {
  const storage = createNodeVaultStorage(resolvePath('vault'));
  await (await createTestVault({ storage })).vault.close();
  // Binary content has no text, so its blob is the only `.bin` file.
  await writeSource('first\0');
  await importDirectory();
  blobPath = listFilePaths(resolvePath('vault/blobs')).find((name) => name.endsWith('.bin'))!;
});

testWithStamps(
  'an unchanged directory is skipped without reading its files or their blobs',
  async () => {
    expect(await importDirectory(sourcePath)).toBe(SKIPPED_OUTPUT);
    expect(await importDirectory(blobPath)).toBe(SKIPPED_OUTPUT);
  },
);

testWithStamps('the cache is encrypted, and a torn one is ignored', async () => {
  const [cachePath] = listFilePaths(cacheDirectory);
  expect(readFileSync(cachePath!, 'latin1')).not.toContain(path.parse(blobPath).name);
  truncateSync(cachePath!, 7);
  expect(await importDirectory(blobPath)).toBe(REPAIRED_OUTPUT);
});

test('a file that changed, but kept its size and modification time, is imported', async () => {
  await writeSource('other\0');
  expect(await importDirectory()).toBe('1 file imported\n');
  await readOutput(['export', 'vault', 'output']);
  const contents = Object.values(readDirectoryTree(resolvePath('output')));
  expect(contents.map(String).sort()).toEqual(['first\0', 'other\0']);
});

test.each([
  ['deleted', () => rmSync(blobPath)],
  ['truncated', () => truncateSync(blobPath, 100)],
  ['overwritten', () => writeFileSync(blobPath, readFileSync(blobPath).reverse())],
])('a blob that was %s is repaired', async (_, damageBlob) => {
  damageBlob();
  expect(await importDirectory()).toBe(REPAIRED_OUTPUT);
});

test.each(['check vault', 'check vault --repair', 'export vault output', 'backup vault copy'])(
  'decay that "%s" has reported is repaired by importing the directory',
  async (commandLine) => {
    await readOutput(commandLine.split(' '), blobPath);
    expect(await importDirectory(blobPath)).toBe(REPAIRED_OUTPUT);
  },
);

test('decay that no command has reported is repaired by importing the file itself', async () => {
  expect(await readOutput(['import', 'vault', sourcePath], blobPath)).toBe(REPAIRED_OUTPUT);
});

test('a cache directory that cannot be written fails no import', async () => {
  rmSync(cacheDirectory, { recursive: true, force: true });
  writeFileSync(cacheDirectory, '');
  expect(await importDirectory()).toBe(SKIPPED_OUTPUT);
});
