import { readDirectoryTree } from '../../test/support/directories';
import { createCliWorkspace } from '../../test/support/cli-workspace';
import {
  createHalfSizeCopy,
  createNumberedPhoto,
  createTwoFacePhoto,
} from '../../test/support/sample-photos';

const { resolvePath, writeFile, runCommand } = createCliWorkspace();

async function readOutput(command, ...rest) {
  const result = await runCommand(command, 'vault', ...rest);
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
  for (const [name, content] of Object.entries(files)) {
    writeFile(name, content);
  }
  await readOutput('create', '--name', 'Test');
  expect(await readOutput('duplicates')).toBe('No duplicates.\n');
  await readOutput('import', ...Object.keys(files));
  const filesBefore = readDirectoryTree(resolvePath('vault'));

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
  expect(readDirectoryTree(resolvePath('vault'))).toEqual(filesBefore);
});
