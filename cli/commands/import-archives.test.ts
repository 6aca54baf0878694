import { truncateSync } from 'node:fs';
import {
  createTakeoutParts,
  EXPECTED_TAKEOUT_ITEMS,
  TAKEOUT_SUMMARY,
  writeTakeoutParts,
} from '../../test/support/create-takeout';
import { readDirectoryTree } from '../../test/support/directories';
import { createCliWorkspace } from '../../test/support/cli-workspace';

const { directory, resolvePath, runCommand } = createCliWorkspace();

beforeEach(async () => {
  await runCommand('create', 'vault', '--name', 'Test');
});

test('--extract imports the parts in a directory, and every file exports unchanged', async () => {
  const parts = await createTakeoutParts();
  writeTakeoutParts(resolvePath('Download'), parts);
  expect(await runCommand('import', 'vault', 'Download', '--extract')).toMatchObject({
    exitCode: 0,
    stdout: `${TAKEOUT_SUMMARY}\n`,
  });
  const items: { name: string }[] = JSON.parse(
    (await runCommand('list', 'vault', '--json')).stdout,
  );
  items.sort((left, right) => (left.name < right.name ? -1 : 1));
  expect(items).toMatchObject(EXPECTED_TAKEOUT_ITEMS);

  await runCommand('export', 'vault', 'output');
  const files = Object.entries(readDirectoryTree(resolvePath('output/Download')));
  // The video of the live photo is exported too.
  expect(files).toHaveLength(items.length + 1);
  for (const [name, content] of files) expect(parts.flat()).toContainEqual({ name, content });
});

test('a Takeout without --extract is stored zipped, with a hint', async () => {
  const zipPaths = writeTakeoutParts(directory, await createTakeoutParts());
  expect(await runCommand('import', 'vault', ...zipPaths)).toEqual({
    exitCode: 0,
    stdout: '2 files imported\n',
    stderr: expect.stringContaining('--extract'),
  });
});

test('--extract refuses a truncated part before it stores anything', async () => {
  const zipPaths = writeTakeoutParts(directory, await createTakeoutParts());
  truncateSync(zipPaths[1]!, 2000);
  expect(await runCommand('import', 'vault', ...zipPaths, '--extract')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/takeout-002\.zip.*is incomplete/),
  });
  expect((await runCommand('list', 'vault')).stdout).toBe('');
});
