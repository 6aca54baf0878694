import fc from 'fast-check';
import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import {
  openSmallVault,
  readContents,
  runDriveBackup,
} from '../../../../test/support/backup-helpers';
import { addTestItems, createTestBytes } from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import {
  commitEdit,
  createPopulatedVault,
  createTestId,
  FACE_ID,
  FOLDER_ID,
  PERSON_ID,
  SUBFOLDER_ID,
  TEST_DATE_TIME,
} from '../../../../test/support/populate-vault';
import type { Vault } from '../runtime/vault';
import { restoreVault } from './restore-vault';

const ALBUM_ID = createTestId(501);

function addRemovedFace(vault: Vault, itemId: string) {
  const rows = [{ id: vault.createId(), itemId, x: 0, y: 0, w: 1, h: 1 }];
  return commitEdit(vault, { type: 'putRows', table: 'removedFaces', rows });
}

const EDITS: ((vault: Vault, id: string) => Promise<unknown>)[] = [
  (vault) =>
    addTestItems(vault, [
      { content: createTestBytes(1700), preview: { thumbnail: createTestBytes(9) } },
      {},
    ]),
  (vault, id) => vault.deleteItemsPermanently([id]),
  (vault, id) =>
    commitEdit(vault, {
      type: 'updateItems',
      ids: [id],
      patch: { name: vault.createId(), folderId: FOLDER_ID, capturedAt: null },
    }),
  (vault, id) =>
    vault.savePreviews(
      new Map([
        [id, { thumbnail: createTestBytes(20), perceptualHash: null, width: 1, height: 1 }],
      ]),
    ),
  (vault) => vault.ensureFolderPath(null, [vault.createId(), 'Child']),
  (vault) => commitEdit(vault, { type: 'deleteFolder', id: SUBFOLDER_ID }),
  (vault) =>
    commitEdit(vault, { type: 'putPersons', persons: [{ id: PERSON_ID, name: vault.createId() }] }),
  (vault) => commitEdit(vault, { type: 'deletePerson', id: PERSON_ID, replacementId: null }),
  (vault, itemId) =>
    commitEdit(vault, {
      type: 'putFaces',
      faces: [{ id: FACE_ID, itemId, box: { x: 0, y: 0, w: 1, h: 1 }, personId: PERSON_ID }],
    }),
  (vault, id) => {
    const album = {
      id: ALBUM_ID,
      name: vault.createId(),
      createdAt: TEST_DATE_TIME,
      coverItemId: id,
    };
    return commitEdit(
      vault,
      { type: 'putRows', table: 'albums', rows: [album] },
      { type: 'updateItems', ids: [id], patch: { albumIds: [ALBUM_ID], caption: album.name } },
    );
  },
  (vault) => commitEdit(vault, { type: 'deleteRows', table: 'albums', ids: [ALBUM_ID] }),
  (vault) => {
    const source = {
      id: vault.createId(),
      name: 'Camera',
      uri: 'fake://camera',
      folderId: null,
      parentFolderId: null,
    };
    const files = { id: vault.createId(), sourceId: source.id, hashes: 'AAAA' };
    return commitEdit(
      vault,
      { type: 'putRows', table: 'sources', rows: [source] },
      { type: 'putRows', table: 'sourceFiles', rows: [files] },
    );
  },
  addRemovedFace,
  async (vault, id) => {
    const item = vault.getItem(id);
    if (item) await vault.saveTexts([{ item, text: vault.createId(), textState: 'complete' }]);
  },
];

test('after any edits, the backup has the contents and the files of the source', async () => {
  const rounds = fc.array(
    fc.array(fc.tuple(fc.nat(EDITS.length - 1), fc.nat(9)), { maxLength: 4 }),
    { minLength: 1, maxLength: 4 },
  );
  await fc.assert(
    fc.asyncProperty(rounds, async (editRounds) => {
      const { vault, storage } = await createPopulatedVault();
      const drive = new FakeVaultStorage();
      await runDriveBackup(vault, drive);
      for (const edits of editRounds) {
        for (const [editIndex, itemIndex] of edits) {
          const { items } = vault.getIndex();
          await EDITS[editIndex](vault, items[itemIndex % items.length]?.id ?? createTestId(0));
        }
        expect(await runDriveBackup(vault, drive)).toMatchObject({
          structureError: null,
          damagedItems: [],
          replacedItems: [],
        });
        expect(await readContents(await openSmallVault(drive))).toEqual(await readContents(vault));
        expect(new Set(drive.getFiles().keys())).toEqual(new Set(storage.getFiles().keys()));
      }
    }),
    { seed: 8, numRuns: 40 },
  );
});

test('a copy includes a table row that is added while it is verified', async () => {
  const { vault } = await createPopulatedVault();
  const drive = new FakeVaultStorage();
  const waitForWriters = jest
    .fn()
    .mockImplementationOnce(() => addRemovedFace(vault, createTestId(1)));
  await restoreVault(vault, drive, createOperationContext(), { waitForWriters });
  expect((await openSmallVault(drive)).getIndex().removedFaces).toHaveLength(1);
});
