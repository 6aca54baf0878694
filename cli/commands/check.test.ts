import { mkdirSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTempDirectory, readDirectoryTree } from '../../test/support/directories';
import { runCli } from '../../test/support/run-cli';

test('check names damage without writing, and --repair rebuilds a lost index', async () => {
  const directory = createTempDirectory();
  const resolvePath = (relativePath) => path.join(directory, relativePath);
  const runCommand = (command, ...rest) =>
    runCli([command, resolvePath('vault'), ...rest, '--password-file', resolvePath('password')]);
  try {
    writeFileSync(resolvePath('password'), 'command line password');
    mkdirSync(resolvePath('Papers'));
    for (const name of ['a.txt', 'b.txt']) writeFileSync(resolvePath(`Papers/${name}`), name);
    await runCommand('create', '--name', 'Test');
    await runCommand('import', resolvePath('Papers'));
    for (const slot of ['index-0', 'index-1']) rmSync(resolvePath(`vault/${slot}`));

    const filesBefore = readDirectoryTree(resolvePath('vault'));
    expect(await runCommand('check')).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('--repair'),
    });
    expect(readDirectoryTree(resolvePath('vault'))).toEqual(filesBefore);
    expect(await runCommand('check', '--repair')).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Rebuilt the list with 2 items'),
    });

    const [{ blobId, name }] = JSON.parse((await runCommand('list', '--json')).stdout);
    truncateSync(resolvePath(`vault/blobs/${blobId}.bin`), 100);
    expect(await runCommand('check')).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining(
        `Papers/${name}: File damaged or wrong password\n1 damaged item.`,
      ),
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
});
