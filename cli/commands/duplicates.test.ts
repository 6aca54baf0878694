import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTempDirectory, readDirectoryTree } from '../../test/support/directories';
import { runCli } from '../../test/support/run-cli';
import {
  createHalfSizeCopy,
  createNumberedPhoto,
  createTwoFacePhoto,
} from '../../test/support/sample-photos';

const directory = createTempDirectory();
afterAll(() => rmSync(directory, { recursive: true }));

async function readOutput(command, ...rest) {
  const result = await runCli(
    [command, 'vault', ...rest, '--password-file', 'password'],
    directory,
  );
  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  return result.stdout;
}

test('duplicates lists disjoint groups, best copy first, and writes nothing', async () => {
  const photo = await createTwoFacePhoto();
  const files = {
    'small.jpg': await createHalfSizeCopy(photo),
    'photo.jpg': photo,
    'photo (1).jpg': photo,
    '2020-01-01 sign.jpg': await createNumberedPhoto(1),
    '2020-01-01 sign (1).jpg': await createNumberedPhoto(2),
    'a.txt': 'same',
    'a (1).txt': 'same',
    'b.txt': 'different',
  };
  for (const [name, content] of Object.entries({ ...files, password: 'command line password' })) {
    writeFileSync(path.join(directory, name), content);
  }
  await readOutput('create', '--name', 'Test');
  expect(await readOutput('duplicates')).toBe('No duplicates.\n');
  await readOutput('import', ...Object.keys(files));
  const filesBefore = readDirectoryTree(path.join(directory, 'vault'));

  const items = JSON.parse(await readOutput('list', '--json'));
  const getName = (id) => items.find((item) => item.id === id).name.replace(' (1)', '');
  const groups = JSON.parse(await readOutput('duplicates', '--json'));
  expect(groups.map((ids) => ids.map(getName))).toEqual([
    ['a.txt', 'a.txt'],
    ['photo.jpg', 'photo.jpg', 'small.jpg'],
    ['2020-01-01 sign.jpg', '2020-01-01 sign.jpg'],
  ]);
  expect(await readOutput('duplicates')).toMatch(
    /^2 identical items\n.*3 similar photos\n.* 420x315 +\d+ {2}small\.jpg\n2 similar photos\n/s,
  );
  expect(readDirectoryTree(path.join(directory, 'vault'))).toEqual(filesBefore);
});
