import { rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { addTestItems, createTestVault, TEST_PASSWORD } from '../../test/support/create-test-vault';
import { readDirectoryTree, runInTempDirectory } from '../../test/support/directories';
import { runCli } from '../../test/support/run-cli';
import { createNodeVaultStorage } from '../adapters/node-vault-storage';

test('a second export writes only the files that are missing or differ', () =>
  runInTempDirectory(async (directory) => {
    const storage = createNodeVaultStorage(path.join(directory, 'vault'));
    const { vault } = await createTestVault({ storage });
    await addTestItems(
      vault,
      ['a', 'b', 'c'].map((name) => ({ name, content: Buffer.from(name) })),
    );
    await vault.close();
    writeFileSync(path.join(directory, 'password'), TEST_PASSWORD);
    const runExport = () =>
      runCli(['export', 'vault', 'output', '--password-file', 'password'], directory);
    await runExport();
    rmSync(path.join(directory, 'output/a'));
    writeFileSync(path.join(directory, 'output/b'), 'x');

    expect(await runExport()).toEqual({
      exitCode: 0,
      stdout: '2 files exported, 1 already there\n',
      stderr: '',
    });
    expect(readDirectoryTree(path.join(directory, 'output'))).toEqual({
      a: Buffer.from('a'),
      b: Buffer.from('x'),
      'b (1)': Buffer.from('b'),
      c: Buffer.from('c'),
    });
  }));

test('a file keeps its modification time from import to export', () =>
  runInTempDirectory(async (directory) => {
    const storage = createNodeVaultStorage(path.join(directory, 'vault'));
    await (await createTestVault({ storage })).vault.close();
    const modifiedAt = new Date('2012-05-06T07:08:09Z');
    writeFileSync(path.join(directory, 'password'), TEST_PASSWORD);
    writeFileSync(path.join(directory, 'note'), 'text');
    utimesSync(path.join(directory, 'note'), modifiedAt, modifiedAt);
    await runCli(['import', 'vault', 'note', '--password-file', 'password'], directory);
    await runCli(['export', 'vault', 'output', '--password-file', 'password'], directory);
    expect(statSync(path.join(directory, 'output/note')).mtimeMs).toBe(modifiedAt.getTime());
  }));
