import { mkdirSync, readdirSync, renameSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { addTestItems, createTestVault } from '../test/support/create-test-vault';
import { readDirectoryTree } from '../test/support/directories';
import { createCliWorkspace } from '../test/support/cli-workspace';
import { createNodeVaultStorage } from './adapters/node-vault-storage';
import { getVaultCore } from '../src/lib/vault/runtime/core-registry';

const { resolvePath, writeFile, injectIoError, runCommand } = createCliWorkspace();

const ALL_CALLS = ['lstat', 'lstatSync', 'open', 'openSync', 'read', 'readdir', 'write'];
const DAMAGE_LINE = 'a.txt: File damaged or wrong password\n';
let blobPaths;

async function readOutput(...cliArguments) {
  const { exitCode, stdout, stderr } = await runCommand(...cliArguments);
  return `${stderr}${stdout}exit ${exitCode}`;
}

async function listExportedNames(vaultPath) {
  rmSync(resolvePath('output'), { recursive: true, force: true });
  await readOutput('export', vaultPath, 'output');
  return readdirSync(resolvePath('output'));
}

beforeEach(async () => {
  const storage = createNodeVaultStorage(resolvePath('drive/vault'));
  // Each blob gets a directory of its own.
  const { vault } = await createTestVault({ storage, limits: { directoryFileCount: 1 } });
  const names = ['c.txt', 'a.txt', 'b.txt'];
  const items = await addTestItems(
    vault,
    names.map((name) => ({ name, kind: 'other' })),
  );
  blobPaths = Object.fromEntries(
    items.map((item) => [
      item.name,
      `drive/vault/${getVaultCore(vault).getStoredBlob(item).directoryPath}/${item.blobId}.bin`,
    ]),
  );
  await vault.close();
});

describe.each([
  ['blob', () => injectIoError(blobPaths['a.txt'], ALL_CALLS)],
  ['blob directory', () => injectIoError(path.dirname(blobPaths['a.txt']), ALL_CALLS)],
])('with an unreadable %s', (_, injectFault) => {
  test('check, backup and restore name its item, and copy the others', async () => {
    injectFault();
    expect(await readOutput('check', 'drive', '--quick')).toContain(
      `${DAMAGE_LINE}1 damaged item.`,
    );
    for (const [command, destination, ...options] of [
      ['backup', 'backup'],
      ['backup', 'backup.tar', '--file'],
      ['restore', 'restored'],
    ]) {
      const output = await readOutput(command, 'drive', destination, ...options);
      expect(output).toMatch(new RegExp(`^${DAMAGE_LINE}.*exit 1$`, 's'));
      expect(await listExportedNames(destination)).toEqual(['b.txt', 'c.txt']);
    }
  });

  test('repair replaces the items from a backup', async () => {
    await readOutput('backup', 'drive', 'backup');
    truncateSync(resolvePath(blobPaths['b.txt']));
    injectFault();
    const output = await readOutput('check', 'drive', '--repair', '--from', 'backup');
    expect(output).toMatch(/Replaced from the backup: .*b\.txt/);
    expect(await listExportedNames('drive')).toEqual(['a.txt', 'b.txt', 'c.txt']);
  });
});

test('a backup copies the files of a directory that cannot be listed', async () => {
  injectIoError('drive/vault/blobs', ['readdir']);
  for (const options of [['backup'], ['backup.tar', '--file']]) {
    expect(await readOutput('backup', 'drive', ...options)).toMatch(
      /^Verification passed. 3 items/,
    );
  }
  expect(await readOutput('restore', 'drive', 'restored')).toMatch(/^Vault copied. 3 items/);
});

test('a blob whose lstat alone fails is intact', async () => {
  injectIoError(blobPaths['a.txt'], ['lstatSync']);
  expect(await readOutput('check', 'drive', '--quick')).toMatch(/^No problems found.*exit 0$/s);
  expect(await readOutput('backup', 'drive', 'backup')).toMatch(/^Verification passed.*exit 0$/s);
});

describe.each(['header', 'index-1'])('with an unreadable %s', (name) => {
  const filePath = `drive/vault/${name}`;

  test('every command names it, and goes on with the other files', async () => {
    injectIoError(filePath, ALL_CALLS);
    for (const [expectedText, command, ...options] of [
      ['3 items checked', 'check'],
      ['Verification passed. 3 items', 'backup', 'backup'],
      ['Vault copied. 3 items', 'restore', 'restored'],
    ]) {
      const output = await readOutput(command, 'drive/vault', ...options);
      expect(output).toContain(`"${name}"`);
      expect(output).toContain(expectedText);
    }
    truncateSync(resolvePath(blobPaths['b.txt']));
    const output = await readOutput('check', 'drive/vault', '--repair', '--from', 'backup');
    expect(output).toMatch(new RegExp(`from the backup: .*b\\.txt.*"${name}".*exit 1$`, 's'));
    expect(await listExportedNames('drive')).toEqual(['a.txt', 'b.txt', 'c.txt']);
  });

  test('repair does not overwrite it, since it may hold the newest state', async () => {
    const filesBefore = readDirectoryTree(resolvePath('drive'));
    injectIoError(filePath, ['open', 'read']);
    expect(await readOutput('check', 'drive', '--repair')).toMatch(/Run "restore .*exit 1$/s);
    expect(readDirectoryTree(resolvePath('drive'))).toEqual(filesBefore);
  });
});

test('repair finds a blob in FOUND.000 beside the vault', async () => {
  mkdirSync(resolvePath('drive/FOUND.000'));
  const lostPath = resolvePath('drive/FOUND.000/FILE0000.CHK');
  renameSync(resolvePath(blobPaths['a.txt']), lostPath);
  truncateSync(lostPath, 16_384);
  expect(await readOutput('check', 'drive/vault')).toContain('Run check again with --repair.');
  expect(await readOutput('check', 'drive/vault', '--repair')).toMatch(
    /found and repaired: 1\.\nNo problems found.*exit 0$/s,
  );
  expect(readdirSync(resolvePath('drive/FOUND.000'))).toEqual(['FILE0000.CHK']);
});

function renameToUpperCase(directoryPath) {
  for (const entry of readdirSync(directoryPath, { withFileTypes: true })) {
    const newPath = path.join(directoryPath, entry.name.toUpperCase());
    renameSync(path.join(directoryPath, entry.name), newPath);
    if (entry.isDirectory()) renameToUpperCase(newPath);
  }
}

test('a vault and a backup whose names were upper-cased work as before', async () => {
  await readOutput('backup', 'drive', 'backup');
  for (const name of ['drive', 'backup']) renameToUpperCase(resolvePath(name));
  writeFile('d.txt', 'd');

  expect(await readOutput('import', 'drive', 'd.txt')).toMatch(/exit 0$/);
  expect(await readOutput('check', 'drive/VAULT', '--repair')).toMatch(/4 items checked.\nexit 0$/);
  expect(await readOutput('backup', 'drive', 'backup')).toContain('passed. 4 items');
  expect(await listExportedNames('backup')).toEqual(['a.txt', 'b.txt', 'c.txt', 'd.txt']);
  expect(await readOutput('restore', 'backup', 'drive')).toContain('already holds a vault');
  expect(await readOutput('create', 'drive/VAULT', '--name', 'New')).toMatch(/exit 1$/);
  expect(await readOutput('export', 'drive', 'backup/output')).toContain('inside a vault');
  for (const name of ['drive/VAULT', 'backup']) {
    expect(readdirSync(resolvePath(name))).toEqual(['BLOBS', 'HEADER', 'INDEX-0', 'INDEX-1']);
  }
});
