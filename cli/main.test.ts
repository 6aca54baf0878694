import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { runAndClose } from '../src/lib/byte-io';
import { createVault } from '../src/lib/vault/runtime/create-vault';
import type { Vault } from '../src/lib/vault/runtime/vault';
import { createRotatedPhoto, PHOTO_CAPTURED_AT } from '../test/support/create-media-files';
import { addTestItems, TEST_KDF_LIMITS, testSodium } from '../test/support/create-test-vault';
import { readDirectoryTree } from '../test/support/directories';
import { CLI_PATH, runCli } from '../test/support/run-cli';
import { createCliWorkspace } from '../test/support/cli-workspace';
import { createNodeVaultStorage } from './adapters/node-vault-storage';

const PASSWORD = ' café au lait ';
const { directory, resolvePath, writeFile, startCommand, runCommand } =
  createCliWorkspace(PASSWORD);

const listItems = async () => JSON.parse((await runCommand('list', 'vault', '--json')).stdout);

async function seedVault<Result>(editVault?: (vault: Vault) => Promise<Result>) {
  const environment = { storage: createNodeVaultStorage(resolvePath('vault')), sodium: testSodium };
  const vault = await createVault(environment, {
    name: 'Test',
    password: PASSWORD,
    kdfLimits: TEST_KDF_LIMITS,
  });
  return runAndClose(vault, async () => (await editVault?.(vault))!);
}

test('create, import, list and export', async () => {
  writeFile('trip/day 1/写真.JPG', await createRotatedPhoto().jpeg().toBuffer());
  writeFile('trip/empty', '');
  expect(await runCommand('create', 'vault', '--name', 'Family')).toMatchObject({ exitCode: 0 });
  expect(await runCommand('import', 'vault', 'trip')).toEqual({
    exitCode: 0,
    stdout: '2 files imported\n',
    stderr: '',
  });

  const getModifiedTimes = () =>
    Object.keys(readDirectoryTree(resolvePath('vault'))).map(
      (path) => fs.statSync(resolvePath(`vault/${path}`)).mtimeMs,
    );
  const modifiedTimes = getModifiedTimes();
  const [, photo] = await listItems();
  expect(Object.keys(photo).join(' ')).toBe(
    'id blobId kind name folderId capturedAt addedAt sizeBytes mime width height durationMs contentHash perceptualHash thumbBlobId derivedFromId derivation fileModifiedAt caption keywords isFavorite albumNames latitude longitude hasMotionVideo',
  );
  expect(photo).toMatchObject({
    capturedAt: PHOTO_CAPTURED_AT,
    width: 40,
    thumbBlobId: expect.any(String),
  });
  expect(await runCommand('export', 'vault', 'output')).toMatchObject({
    exitCode: 0,
    stdout: '2 files exported\n',
  });
  expect(readDirectoryTree(resolvePath('output/trip'))).toEqual(
    readDirectoryTree(resolvePath('trip')),
  );
  expect(getModifiedTimes()).toEqual(modifiedTimes);
});

test.each([
  [['list', '--help'], 0, /^$/],
  [['frobnicate'], 2, /unknown command/],
  [['import', 'vault'], 2, /missing required argument/],
  [['import', 'vault', ''], 2, /argument is empty/],
  [['create', 'new', '--name', ' '], 2, /--name must have/],
  [['export', 'vault', 'vault/blobs/output'], 2, /inside a vault/],
  [['create', 'vault', '--name', 'Again'], 1, /already holds a vault/],
  [['create', '.', '--name', 'Parent'], 1, /already holds a vault/],
  [['list', 'missing'], 1, /No vault was found at missing/],
  [['import', 'vault', 'missing.jpg', 'password'], 1, /missing.jpg: It was not found/],
])('%j exits with %i', async (words, exitCode, message) => {
  await seedVault();
  expect(await runCommand(...words)).toMatchObject({
    exitCode,
    stderr: expect.stringMatching(message),
  });
});

test.each([
  ['LF and a blank line', `${PASSWORD}\n \n`, 0],
  ['a BOM and CRLF', `\ufeff${PASSWORD}\r\n`, 0],
  ['UTF-16', Buffer.from(`\ufeff${PASSWORD}\r\n`, 'utf16le'), 0],
  ['a decomposed accent', PASSWORD.normalize('NFD'), 0],
  ['its spaces trimmed', PASSWORD.trim(), 3],
  ['two lines', `${PASSWORD}\nnote`, 2],
  ['Latin-1', Buffer.from(PASSWORD, 'latin1'), 2],
])('a password file with %s', async (_, content, exitCode) => {
  await seedVault();
  writeFile('password', content);
  expect(await runCommand('list', 'vault')).toMatchObject({ exitCode });
});

test('a wrong password with surrounding whitespace gets a hint', async () => {
  await seedVault();
  writeFile('password', `${PASSWORD} \r\n`);
  expect(await runCommand('list', 'vault')).toMatchObject({
    exitCode: 3,
    stderr: expect.stringContaining('starts or ends with a space'),
  });
});

test('a short or missing password creates nothing', async () => {
  writeFile('password', 'too short\n');
  expect(await runCommand('create', 'vault', '--name', 'A')).toMatchObject({ exitCode: 2 });
  expect(await runCli(['create', 'vault', '--name', 'A'], directory)).toMatchObject({
    exitCode: 2,
  });
  expect(fs.readdirSync(directory)).toEqual(['password']);
});

test("under npm run, paths are relative to the caller's directory", async () => {
  await seedVault();
  const env = { ...process.env, npm_lifecycle_event: 'cli', INIT_CWD: directory };
  const words = [CLI_PATH, 'list', 'vault', '--json', '--password-file', 'password'];
  expect(execFileSync(process.execPath, words, { env, encoding: 'utf8' })).toBe('[]\n');
});

test('list escapes control characters, omits Recently deleted and survives a closed pipe', async () => {
  await seedVault(async (vault) => {
    const [item] = await addTestItems(vault, [{ name: 'deleted' }, { name: 'a\n\x1b[2J' }]);
    await vault.commitEdits(() => [
      { type: 'updateItems', ids: [item!.id], patch: { deletedAt: item!.addedAt } },
    ]);
  });
  expect((await runCommand('list', 'vault')).stdout).toMatch(
    /^\S+ +photo +\d+ {2}a\\u000a\\u001b\[2J\n$/,
  );
  expect(await listItems()).toMatchObject([{ name: 'a\n\x1b[2J' }]);

  const { child, result } = startCommand('list', 'vault');
  result.catch(() => {});
  child.stdout.destroy();
  expect(await new Promise((resolve) => child.on('exit', resolve))).toBe(0);
});

test('export names a damaged item, and does not follow a link out of the output directory', async () => {
  const [item] = await seedVault(async (vault) => {
    const folderId = await vault.ensureFolderPath(null, ['link']);
    return addTestItems(vault, [{ name: 'damaged' }, { name: 'intact', folderId }]);
  });
  fs.truncateSync(resolvePath(`vault/blobs/${item!.blobId}.bin`), 100);
  for (const path of ['output', 'outside']) fs.mkdirSync(resolvePath(path));
  fs.symlinkSync(resolvePath('outside'), resolvePath('output/link'));
  expect(await runCommand('export', 'vault', 'output')).toEqual({
    exitCode: 1,
    stdout: '1 file exported, 1 failed\n',
    stderr: 'keepstick: damaged: File damaged or wrong password\n',
  });
  expect(fs.readdirSync(resolvePath('output'), { recursive: true })).toEqual([
    'link',
    'link (1)',
    join('link (1)', 'intact'),
  ]);
});

test('importing the directory around the vault skips the vault and symbolic link loops', async () => {
  await seedVault();
  writeFile('a/file', 'text');
  fs.symlinkSync('..', resolvePath('a/parent'));
  fs.symlinkSync('.', resolvePath('a/self'));
  expect((await runCommand('import', 'vault', '.')).stdout).toBe('2 files imported\n');
  expect((await runCommand('import', '.', '.')).stdout).toBe(
    '0 files imported, 2 already in the vault\n',
  );
});

test.each([
  ['SIGINT', 130, 0],
  ['SIGKILL', null, 1],
] as const)(
  'a running import excludes other writers, until %s ends it',
  async (signal, exitCode, tempFileCount) => {
    await seedVault();
    writeFile('sparse', '');
    fs.truncateSync(resolvePath('sparse'), 2 ** 29);
    const listTempFiles = () =>
      fs.readdirSync(resolvePath('vault/blobs')).filter((name) => name.endsWith('.tmp'));
    const { child, result } = startCommand('import', 'vault', 'sparse');
    while (listTempFiles().length === 0 && child.exitCode === null) await setTimeout(5);
    child.kill('SIGSTOP');
    const [writerResult, readerResult] = await Promise.all([
      runCommand('import', '.', 'password'),
      runCommand('list', 'vault'),
    ]);
    child.kill(signal);
    child.kill('SIGCONT');

    expect(writerResult).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Another Keepstick command'),
    });
    expect(readerResult.exitCode).toBe(0);
    expect(await result).toMatchObject({ exitCode });
    expect(listTempFiles()).toHaveLength(tempFileCount);
    expect(await runCommand('import', 'vault', 'password')).toMatchObject({ exitCode: 0 });
    expect(listTempFiles()).toEqual([]);
    expect(fs.readdirSync(resolvePath('vault'))).toEqual(['blobs', 'header', 'index-0', 'index-1']);
  },
);
