import { addTestItems, createTestVault } from '../../../test/support/create-test-vault';
import { getFolderPath } from '../../lib/vault/model/folder-path';
import { createFolder, deleteFolder, moveFolder, renameFolder } from './folder-operations';

let vault;
beforeEach(async () => ({ vault } = await createTestVault()));
afterEach(() => vault.close());

function listPaths() {
  const { folders } = vault.getIndex();
  return folders.map(({ id }) => getFolderPath(folders, id).join(' > ')).sort();
}

test('a name has 1 to 80 characters, counted in code points, and is never a path', async () => {
  await expect(createFolder(vault, null, '  ')).rejects.toMatchObject({ code: 'nameEmpty' });
  await expect(createFolder(vault, null, 'a'.repeat(81))).rejects.toMatchObject({
    details: { code: 'nameTooLong', maxLength: 80 },
  });
  await createFolder(vault, null, '𠮷'.repeat(80));
  await createFolder(vault, null, ' ../2023/24 ');
  expect(listPaths()).toEqual(['../2023/24', '𠮷'.repeat(80)]);
});

test('siblings cannot share a name, whatever its case or Unicode form', async () => {
  const cafe = await createFolder(vault, null, 'Caf\u00e9');
  const child = await createFolder(vault, cafe.id, 'caf\u00e9');
  const other = await createFolder(vault, null, 'Other');
  const error = { details: { code: 'folderNameConflict', name: 'Café', parentName: null } };
  await expect(createFolder(vault, null, 'CAFE\u0301')).rejects.toMatchObject(error);
  await expect(renameFolder(vault, other.id, 'café')).rejects.toMatchObject(error);
  await expect(moveFolder(vault, child.id, null)).rejects.toMatchObject(error);
  await renameFolder(vault, other.id, 'OTHER');
  expect(listPaths()).toEqual(['Café', 'Café > café', 'OTHER']);
});

test('concurrent moves cannot make a cycle', async () => {
  const left = await createFolder(vault, null, 'Left');
  const right = await createFolder(vault, null, 'Right');
  const firstMove = moveFolder(vault, left.id, right.id);
  await expect(moveFolder(vault, right.id, left.id)).rejects.toMatchObject({ code: 'folderCycle' });
  await firstMove;
  expect(listPaths()).toEqual(['Right', 'Right > Left']);
});

test('deletion moves the contents to the parent and numbers the names in use there', async () => {
  const longName = 'x'.repeat(80);
  for (const path of ['A', longName, 'Old/a', 'Old/a (2)', 'Old/Old', `Old/${longName}`]) {
    await vault.ensureFolderPath(null, ['Top', ...path.split('/')]);
  }
  const folderId = await vault.ensureFolderPath(null, ['Top', 'Old']);
  const [item] = await addTestItems(vault, [{ folderId }]);

  await deleteFolder(vault, folderId);

  const expectedNames = ['A', 'Old', 'a (2)', 'a (3)', `${'x'.repeat(76)} (2)`, longName];
  expect(listPaths()).toEqual(['Top', ...expectedNames.map((name) => `Top > ${name}`)]);
  expect(getFolderPath(vault.getIndex().folders, vault.getItem(item.id).folderId)).toEqual(['Top']);
});
