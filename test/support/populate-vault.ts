import type { IndexEdit } from '../../src/lib/vault/model/index-change';
import type { Vault } from '../../src/lib/vault/runtime/vault';
import {
  addTestItems,
  createTestBytes,
  createTestVault,
  SMALL_LIMITS,
  type TestItem,
} from './create-test-vault';

export const createTestId = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const TEST_DATE_TIME = '2024-05-06T07:08:09Z';
export const [FOLDER_ID, SUBFOLDER_ID, PERSON_ID, FACE_ID] = [101, 102, 201, 301].map(createTestId);

export function createNumberedItem(
  number: number,
  sizeBytes = 100,
  fields: TestItem = {},
): TestItem {
  return {
    id: createTestId(number),
    name: `写真 ${number}.jpg`,
    capturedAt: `${2000 + number}-01-02T03:04:05`,
    content: createTestBytes(sizeBytes, number),
    preview: {
      thumbnail: createTestBytes(60, number),
      perceptualHash: '0123456789abcdef',
      width: 4,
      height: 3,
    },
    ...fields,
  };
}

export const commitEdit = (vault: Vault, ...edits: IndexEdit[]) => vault.commitEdits(() => edits);

/** Adds a record of every kind. Under `SMALL_LIMITS`, item 2 has two parts. */
export async function populateVault(vault: Vault) {
  const createdAt = TEST_DATE_TIME;
  await commitEdit(vault, {
    type: 'putFolders',
    folders: [
      { id: FOLDER_ID, name: 'Été', parentId: null, createdAt },
      { id: SUBFOLDER_ID, name: 'رحلة', parentId: FOLDER_ID, createdAt },
    ],
  });
  await addTestItems(vault, [
    createNumberedItem(1),
    createNumberedItem(2, 1500, { folderId: SUBFOLDER_ID }),
    createNumberedItem(3, 0),
  ]);
  const box = { x: 0.1, y: 0.2, w: 0.3, h: 0.4 };
  await commitEdit(
    vault,
    { type: 'putPersons', persons: [{ id: PERSON_ID, name: 'Zoë' }] },
    {
      type: 'putFaces',
      faces: [{ id: FACE_ID, itemId: createTestId(2), box, personId: PERSON_ID }],
    },
    {
      type: 'putBackups',
      backups: [
        {
          id: createTestId(401),
          target: 'file',
          createdAt,
          itemCount: 3,
          verified: true,
          verifyError: null,
        },
      ],
    },
  );
}

export async function createPopulatedVault() {
  const testVault = await createTestVault({ limits: SMALL_LIMITS });
  await populateVault(testVault.vault);
  await testVault.vault.waitUntilIdle();
  return testVault;
}
