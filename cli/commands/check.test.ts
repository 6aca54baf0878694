import { rmSync, truncateSync } from 'node:fs';
import { readDirectoryTree } from '../../test/support/directories';
import { createCliWorkspace } from '../../test/support/cli-workspace';

const { resolvePath, writeFile, runCommand } = createCliWorkspace();

test('check names damage without writing, and --repair rebuilds a lost index', async () => {
  for (const name of ['a.txt', 'b.txt']) writeFile(`Papers/${name}`, name);
  await runCommand('create', 'vault', '--name', 'Test');
  await runCommand('import', 'vault', resolvePath('Papers'));
  for (const slot of ['index-0', 'index-1']) rmSync(resolvePath(`vault/${slot}`));

  const filesBefore = readDirectoryTree(resolvePath('vault'));
  expect(await runCommand('check', 'vault')).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('--repair'),
  });
  expect(readDirectoryTree(resolvePath('vault'))).toEqual(filesBefore);
  expect(await runCommand('check', 'vault', '--repair')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Rebuilt the list with 2 items'),
  });

  const [{ blobId, name }] = JSON.parse((await runCommand('list', 'vault', '--json')).stdout);
  truncateSync(resolvePath(`vault/blobs/${blobId}.bin`), 100);
  expect(await runCommand('check', 'vault')).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining(
      `Papers/${name}: File damaged or wrong password\n1 damaged item.`,
    ),
  });
});
