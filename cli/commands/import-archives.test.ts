import { rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  createTakeoutParts,
  EXPECTED_TAKEOUT_ITEMS,
  TAKEOUT_SUMMARY,
  writeTakeoutParts,
} from '../../test/support/create-takeout';
import { createTempDirectory, readDirectoryTree } from '../../test/support/directories';
import { runCli } from '../../test/support/run-cli';

let directory: string;
const runCommand = (command: string, ...rest: string[]) =>
  runCli([command, 'vault', ...rest, '--password-file', 'password'], directory);

beforeEach(async () => {
  directory = createTempDirectory();
  writeFileSync(path.join(directory, 'password'), 'command line password');
  await runCommand('create', '--name', 'Test');
});
afterEach(() => rmSync(directory, { recursive: true }));

test('--extract imports the parts in a directory, and every file exports unchanged', async () => {
  const parts = await createTakeoutParts();
  writeTakeoutParts(path.join(directory, 'Download'), parts);
  expect(await runCommand('import', 'Download', '--extract')).toMatchObject({
    exitCode: 0,
    stdout: `${TAKEOUT_SUMMARY}\n`,
  });
  const items: { name: string }[] = JSON.parse((await runCommand('list', '--json')).stdout);
  items.sort((left, right) => (left.name < right.name ? -1 : 1));
  expect(items).toMatchObject(EXPECTED_TAKEOUT_ITEMS);

  await runCommand('export', 'output');
  const files = Object.entries(readDirectoryTree(path.join(directory, 'output/Download')));
  // The video of the live photo is exported too.
  expect(files).toHaveLength(items.length + 1);
  for (const [name, content] of files) expect(parts.flat()).toContainEqual({ name, content });
});

test('--extract refuses a truncated part before it stores anything', async () => {
  const zipPaths = writeTakeoutParts(directory, await createTakeoutParts());
  truncateSync(zipPaths[1]!, 2000);
  expect(await runCommand('import', ...zipPaths, '--extract')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/takeout-002\.zip.*is incomplete/),
  });
  expect((await runCommand('list')).stdout).toBe('');
});
