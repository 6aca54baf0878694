import {
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { createTestVault, TEST_PASSWORD } from '../test/support/create-test-vault';
import { createTempDirectory, listFilePaths, readDirectoryTree } from '../test/support/directories';
import { runCli } from '../test/support/run-cli';
import { createNodeVaultStorage } from './adapters/node-vault-storage';
import { readBlobStamp, readSourceStamp } from './file-stamp';

const SKIPPED_OUTPUT = '0 files imported, 1 already in the vault\n';
const REPAIRED_OUTPUT = '0 files imported, 1 repaired\n';
const MODIFIED_AT = new Date('2020-01-02T03:04:05Z');

const rootDirectory = createTempDirectory();
const passwordPath = path.join(rootDirectory, 'password');
const directory = path.join(rootDirectory, 'test');
const sourcePath = path.join(directory, 'Papers/lease.dat');
const cacheDirectory = path.join(directory, 'cache');
let blobPath: string;

writeFileSync(passwordPath, TEST_PASSWORD);
const hasStamps = readBlobStamp(passwordPath, statSync(passwordPath).size) !== null;
const testWithStamps = hasStamps ? test : test.skip;

/** Reads of `unreadablePath` fail, which like decay on a drive changes none of its times. */
async function runCommand(cliArguments: string[], unreadablePath = '-'): Promise<string> {
  const result = await runCli([...cliArguments, '--password-file', passwordPath], directory, {
    XDG_CACHE_HOME: cacheDirectory,
    NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('../test/support/inject-io-errors.cjs'))}`,
    IO_ERROR: JSON.stringify({ path: unreadablePath, calls: ['read'] }),
  });
  return result.stdout + result.stderr;
}

const importDirectory = (unreadablePath?: string) =>
  runCommand(['import', 'vault', 'Papers'], unreadablePath);

async function writeSource(content: string): Promise<void> {
  writeFileSync(sourcePath, content);
  utimesSync(sourcePath, MODIFIED_AT, MODIFIED_AT);
  while (hasStamps && readSourceStamp(sourcePath) === null) await setImmediate();
}

beforeEach(async () => {
  mkdirSync(path.dirname(sourcePath), { recursive: true });
  const storage = createNodeVaultStorage(path.join(directory, 'vault'));
  await (await createTestVault({ storage })).vault.close();
  // Binary content has no text, so its blob is the only `.bin` file.
  await writeSource('first\0');
  await importDirectory();
  blobPath = listFilePaths(path.join(directory, 'vault/blobs')).find((name) =>
    name.endsWith('.bin'),
  )!;
});
afterEach(() => rmSync(directory, { recursive: true }));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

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
  await runCommand(['export', 'vault', 'output']);
  const contents = Object.values(readDirectoryTree(path.join(directory, 'output')));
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
    await runCommand(commandLine.split(' '), blobPath);
    expect(await importDirectory(blobPath)).toBe(REPAIRED_OUTPUT);
  },
);

test('decay that no command has reported is repaired by importing the file itself', async () => {
  expect(await runCommand(['import', 'vault', sourcePath], blobPath)).toBe(REPAIRED_OUTPUT);
});

test('a cache directory that cannot be written fails no import', async () => {
  rmSync(cacheDirectory, { recursive: true, force: true });
  writeFileSync(cacheDirectory, '');
  expect(await importDirectory()).toBe(SKIPPED_OUTPUT);
});
