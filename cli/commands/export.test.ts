import { rmSync, statSync, utimesSync } from 'node:fs';
import { addTestItems, createTestVault } from '../../test/support/create-test-vault';
import { readDirectoryTree } from '../../test/support/directories';
import { createCliWorkspace } from '../../test/support/cli-workspace';
import { createNodeVaultStorage } from '../adapters/node-vault-storage';

const { resolvePath, writeFile, runCommand } = createCliWorkspace();

test('a second export writes only the files that are missing or differ', async () => {
  const storage = createNodeVaultStorage(resolvePath('vault'));
  const { vault } = await createTestVault({ storage });
  await addTestItems(
    vault,
    ['a', 'b', 'c'].map((name) => ({ name, content: Buffer.from(name) })),
  );
  await vault.close();
  const runExport = () => runCommand('export', 'vault', 'output');
  await runExport();
  rmSync(resolvePath('output/a'));
  writeFile('output/b', 'x');

  expect(await runExport()).toEqual({
    exitCode: 0,
    stdout: '2 files exported, 1 already there\n',
    stderr: '',
  });
  expect(readDirectoryTree(resolvePath('output'))).toEqual({
    a: Buffer.from('a'),
    b: Buffer.from('x'),
    'b (1)': Buffer.from('b'),
    c: Buffer.from('c'),
  });
});

test('a file keeps its modification time from import to export', async () => {
  const storage = createNodeVaultStorage(resolvePath('vault'));
  await (await createTestVault({ storage })).vault.close();
  const modifiedAt = new Date('2012-05-06T07:08:09Z');
  writeFile('note', 'text');
  utimesSync(resolvePath('note'), modifiedAt, modifiedAt);
  await runCommand('import', 'vault', 'note');
  await runCommand('export', 'vault', 'output');
  expect(statSync(resolvePath('output/note')).mtimeMs).toBe(modifiedAt.getTime());
});
