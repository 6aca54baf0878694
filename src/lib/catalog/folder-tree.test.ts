import { createFolderRecord } from '../../../test/support/catalog-records';
import {
  createFolderTree,
  getAncestorsOfChanges,
  getFolderLevel,
  selectVisibleNodes,
} from './folder-tree';

const tree = createFolderTree([
  createFolderRecord('Day 10', 'Trips'),
  createFolderRecord('Trips'),
  createFolderRecord('Beach', 'Day 2'),
  createFolderRecord('Day 2', 'Trips'),
  createFolderRecord('Zoo'),
  createFolderRecord('école'),
]);
const formatNodes = (nodes) => nodes.map(({ folder, depth }) => '-'.repeat(depth) + folder.name);

test('sorts siblings by number and ignores case and accents', () => {
  expect(formatNodes(tree)).toEqual(['école', 'Trips', '-Day 2', '--Beach', '-Day 10', 'Zoo']);
});

test('hides the descendants of collapsed and excluded folders', () => {
  expect(formatNodes(selectVisibleNodes(tree, new Set(['Day 2'])))).toEqual([
    'école',
    'Trips',
    'Zoo',
  ]);
  expect(formatNodes(selectVisibleNodes(tree, new Set(['Day 2', 'Trips']), 'Day 2'))).toEqual([
    'école',
    'Trips',
    '-Day 10',
    'Zoo',
  ]);
});

test.each([
  [null, [], ['école', 'Trips', 'Zoo']],
  ['Zoo', [], ['école', 'Trips', 'Zoo']],
  ['Trips', ['Trips'], ['Day 2', 'Day 10']],
  ['Beach', ['Trips', 'Day 2'], ['Beach']],
])('gives the level around %s', (folderId, expectedPath, expectedChoices) => {
  const { path, choices } = getFolderLevel(tree, folderId);
  expect(path.map(({ id }) => id)).toEqual(expectedPath);
  expect(choices.map(({ id }) => id)).toEqual(expectedChoices);
});

test('a new or moved folder names all its ancestors', () => {
  const folders = tree.map(({ folder }) => folder);
  const withNewFolder = [...folders, createFolderRecord('Shells', 'Beach')];
  const withMovedFolder = [...folders.slice(0, -1), createFolderRecord('Zoo', 'école')];
  expect(getAncestorsOfChanges(folders, withNewFolder)).toEqual(['Beach', 'Day 2', 'Trips']);
  expect(getAncestorsOfChanges(folders, withMovedFolder)).toEqual(['école']);
});
