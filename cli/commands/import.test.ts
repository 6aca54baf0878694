import { execFileSync } from 'node:child_process';
import { rmSync, truncateSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { TEST_PASSWORD } from '../../test/support/create-test-vault';
import { runCli } from '../../test/support/run-cli';
import { createCliWorkspace } from '../../test/support/cli-workspace';

const { directory, resolvePath, writeFile, runCommand } = createCliWorkspace();

const listItems = async (): Promise<{ id: string; blobId: string }[]> =>
  JSON.parse((await runCommand('list', 'vault', '--json')).stdout);

beforeEach(async () => {
  for (const name of ['a.txt', 'b.txt', 'c.txt']) writeFile(`Papers/${name}`, name);
  await runCommand('create', 'vault', '--name', 'Test');
});

test('importing a directory again repairs missing and empty blobs in place', async () => {
  await runCommand('import', 'vault', 'Papers');
  const items = await listItems();
  rmSync(resolvePath(`vault/blobs/${items[0].blobId}.bin`));
  truncateSync(resolvePath(`vault/blobs/${items[1].blobId}.bin`));

  expect(await runCommand('import', 'vault', 'Papers')).toMatchObject({
    exitCode: 0,
    stdout: '0 files imported, 2 repaired, 1 already in the vault\n',
  });
  expect(await listItems()).toMatchObject(items.map(({ id }) => ({ id })));
  expect((await runCommand('check', 'vault')).exitCode).toBe(0);
});

test('a file that shrinks during the import is named, and not stored', async () => {
  execFileSync('mkfifo', [resolvePath('pipe')]);
  const result = runCli(['import', 'vault', 'Papers/a.txt', '--password-file', 'pipe'], directory);
  // This resolves when the command reads its password, which is after it has measured the file.
  const pipe = await open(resolvePath('pipe'), 'w');
  truncateSync(resolvePath('Papers/a.txt'), 2);
  await pipe.writeFile(TEST_PASSWORD);
  await pipe.close();

  expect(await result).toMatchObject({
    exitCode: 1,
    stdout: '0 files imported, 1 failed\n',
    stderr: expect.stringContaining('a.txt: It changed during the import.'),
  });
  expect(await listItems()).toEqual([]);
});

test('a directory skips content that the vault holds, unless duplicates are allowed', async () => {
  await runCommand('import', 'vault', 'Papers/a.txt');
  expect((await runCommand('import', 'vault', 'Papers')).stdout).toBe(
    '2 files imported, 1 already in the vault\n',
  );
  expect((await runCommand('import', 'vault', 'Papers', '--allow-duplicates')).stdout).toBe(
    '3 files imported\n',
  );
});
