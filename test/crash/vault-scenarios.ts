import assert from 'node:assert/strict';
import { createVault } from '../../src/lib/vault/runtime/create-vault';
import type { IndexEdit } from '../../src/lib/vault/model/index-change';
import { repairStructure } from '../../src/lib/vault/recovery/repair-structure';
import { unlockVault } from '../../src/lib/vault/runtime/unlock-vault';
import { isVaultError } from '../../src/lib/vault/model/vault-error';
import { getVaultCore } from '../../src/lib/vault/runtime/core-registry';
import { addTestItems, createTestBytes, TEST_KDF_LIMITS } from '../support/create-test-vault';
import { leaveOrphans } from '../support/leave-orphans';
import { loadFixture } from '../support/load-fixture';
import {
  commitEdit,
  createNumberedItem,
  createTestId,
  FACE_ID,
  FOLDER_ID,
  PERSON_ID,
  populateVault,
  SUBFOLDER_ID,
  TEST_DATE_TIME,
} from '../support/populate-vault';
import { getLogicalState, type Scenario, type ScenarioRun } from './scenario';

export const NEW_PASSWORD = 'changed test password';

export async function createRunVault(run: ScenarioRun) {
  run.vault = await createVault(run, {
    name: 'Crash',
    password: run.password,
    kdfLimits: TEST_KDF_LIMITS,
  });
}

async function closeRunVault(run: ScenarioRun) {
  run.closedState = getLogicalState(run);
  await run.vault!.close();
}

async function reopenRunVault(run: ScenarioRun) {
  await run.vault!.close();
  run.vault = await unlockVault(run, run);
  await run.vault.waitUntilIdle();
}

async function preparePopulatedVault(run: ScenarioRun) {
  await createRunVault(run);
  await populateVault(run.vault!);
  await run.vault!.waitUntilIdle();
}

const ids = [createTestId(1), createTestId(2)];
const createdAt = TEST_DATE_TIME;
const EDITS: IndexEdit[] = [
  {
    type: 'updateItems',
    ids,
    patch: { name: 'n'.repeat(255), folderId: FOLDER_ID, isFavorite: true },
  },
  { type: 'updateItems', ids, patch: { deletedAt: createdAt, capturedAt: null } },
  { type: 'putFolders', folders: [{ id: SUBFOLDER_ID, name: 'Moved', parentId: null, createdAt }] },
  { type: 'deleteFolder', id: SUBFOLDER_ID },
  {
    type: 'putPersons',
    persons: [2, 3, 4, 5, 6, 7].map((n) => ({ id: createTestId(200 + n), name: '名'.repeat(60) })),
  },
  { type: 'deletePerson', id: PERSON_ID, replacementId: null },
  {
    type: 'putFaces',
    faces: [{ id: FACE_ID, itemId: ids[0], box: { x: 0, y: 0, w: 1, h: 1 }, personId: null }],
  },
  { type: 'deleteFaces', ids: [FACE_ID] },
  {
    type: 'putBackups',
    backups: [
      {
        id: createTestId(402),
        target: 'drive',
        createdAt,
        itemCount: 3,
        verified: false,
        verifyError: 'unopenable',
      },
    ],
  },
];

const compactIndex = ({ vault }: ScenarioRun) =>
  getVaultCore(vault!).runWrite(() => getVaultCore(vault!).store.compactSlots());

/** Enough rows for a compaction to keep most segments. */
async function prepareSegmentedVault(run: ScenarioRun) {
  await createRunVault(run);
  const numbers = [1, 2, 3, 4, 5, 6, 7, 8];
  const box = { x: 0, y: 0, w: 1, h: 1 };
  await addTestItems(
    run.vault!,
    numbers.map((n) => createNumberedItem(n, 9, { preview: undefined })),
  );
  await commitEdit(run.vault!, {
    type: 'putFaces',
    faces: numbers.map((n) => ({
      id: createTestId(300 + n),
      itemId: createTestId(n),
      box,
      personId: null,
    })),
  });
  await compactIndex(run);
}

export const INCREMENTAL_SCENARIOS: Scenario[] = [
  {
    name: 'incremental compaction',
    async prepareRun(run) {
      await prepareSegmentedVault(run);
      // The item enters the segment of the newest items, and displaces another.
      const patch = { capturedAt: '2030-01-01T00:00:00' };
      await commitEdit(run.vault!, { type: 'updateItems', ids: [ids[0]], patch });
    },
    runOperation: compactIndex,
  },
  {
    name: 'incremental permanent deletion',
    isDeletion: true,
    prepareRun: prepareSegmentedVault,
    runOperation: ({ vault }) => vault!.deleteItemsPermanently([createTestId(4)]),
  },
];

async function prepareFormat1Vault(run: ScenarioRun) {
  loadFixture('vault-v1-segments', run.storage);
  run.vault = await unlockVault(run, run, { isReadOnly: true });
  await run.vault.waitUntilLoaded();
  await closeRunVault(run);
}

export const VAULT_SCENARIOS: Scenario[] = [
  { name: 'create', prepareRun: async () => {}, runOperation: createRunVault },
  { name: 'unlock', prepareRun: preparePopulatedVault, runOperation: reopenRunVault },
  ...['header', 'index-0'].map((path) => ({
    name: `unlock without ${path}`,
    async prepareRun(run: ScenarioRun) {
      await preparePopulatedVault(run);
      run.storage.setFile(path, null);
    },
    runOperation: reopenRunVault,
  })),
  {
    name: 'import',
    isPartialAllowed: true,
    prepareRun: createRunVault,
    runOperation: ({ vault }) =>
      addTestItems(vault!, [createNumberedItem(4), createNumberedItem(5, 3000)]),
  },
  {
    name: 'import with directory overflow',
    isPartialAllowed: true,
    prepareRun: preparePopulatedVault,
    runOperation: ({ vault }) =>
      addTestItems(vault!, [
        createNumberedItem(4),
        createNumberedItem(5, 100, { folderId: SUBFOLDER_ID }),
      ]),
  },
  {
    name: 'blob replacement',
    prepareRun: preparePopulatedVault,
    runOperation: ({ vault }) =>
      addTestItems(vault!, [createNumberedItem(4, 1600, { replacedItemId: ids[1] })]),
  },
  ...EDITS.map((edit) => ({
    name: `${edit.type} ${'patch' in edit ? Object.keys(edit.patch) : ''}`.trim(),
    prepareRun: preparePopulatedVault,
    runOperation: ({ vault }: ScenarioRun) => commitEdit(vault!, edit),
  })),
  {
    name: 'edit before orphan cleanup',
    isPartialAllowed: true,
    async prepareRun(run) {
      await preparePopulatedVault(run);
      run.closedState = getLogicalState(run);
      await leaveOrphans(run.vault!, run.storage);
    },
    async runOperation(run) {
      run.vault = await unlockVault(run, run);
      await commitEdit(run.vault, EDITS[0]);
      await run.vault.waitUntilIdle();
    },
  },
  {
    name: 'thumbnail replacement',
    prepareRun: preparePopulatedVault,
    runOperation({ vault }) {
      const preview = {
        thumbnail: createTestBytes(50),
        perceptualHash: null,
        width: null,
        height: null,
      };
      return vault!.savePreviews(new Map([[ids[1], preview]]));
    },
  },
  {
    name: 'text storage',
    prepareRun: preparePopulatedVault,
    runOperation: ({ vault }) =>
      vault!.saveTexts([{ item: vault!.getItem(ids[1])!, text: 'deed', textState: 'complete' }]),
  },
  {
    name: 'permanent deletion',
    isDeletion: true,
    prepareRun: preparePopulatedVault,
    runOperation: ({ vault }) => vault!.deleteItemsPermanently([ids[1]]),
  },
  {
    name: 'compaction',
    async prepareRun(run) {
      await preparePopulatedVault(run);
      await commitEdit(run.vault!, EDITS[0]);
    },
    runOperation: compactIndex,
  },
  ...INCREMENTAL_SCENARIOS,
  { name: 'upgrade', prepareRun: prepareFormat1Vault, runOperation: reopenRunVault },
  {
    name: 'upgrade on a full drive',
    async prepareRun(run) {
      await prepareFormat1Vault(run);
      run.storage.isFull = true;
    },
    runOperation: reopenRunVault,
  },
  {
    name: 'password change',
    prepareRun: preparePopulatedVault,
    async runOperation(run) {
      await run.vault!.changePassword(NEW_PASSWORD, TEST_KDF_LIMITS);
      run.password = NEW_PASSWORD;
    },
  },
  {
    name: 'erase',
    async prepareRun(run) {
      await preparePopulatedVault(run);
      await addTestItems(run.vault!, [createNumberedItem(4)]);
      await run.vault!.setEraseThreshold(5);
      await closeRunVault(run);
      for (let attempt = 1; attempt < 5; attempt++) {
        await assert.rejects(unlockVault(run, { password: 'wrong' }), { code: 'wrongPassword' });
      }
    },
    async runOperation(run) {
      const error = await unlockVault(run, { password: 'wrong' }).catch((error) => error);
      if (!isVaultError(error, 'erased')) throw error;
      run.vault = null;
    },
  },
  {
    name: 'repair',
    async prepareRun(run) {
      await createRunVault(run);
      const folderId = await run.vault!.ensureFolderPath(null, ['Papers']);
      await addTestItems(
        run.vault!,
        [1, 2, 3, 4, 5, 6, 7].map((n) => createNumberedItem(n, n === 2 ? 1500 : 9, { folderId })),
      );
      await closeRunVault(run);
      for (const path of ['index-0', 'index-1']) run.storage.setFile(path, null);
    },
    async runOperation(run) {
      await reopenRunVault(run);
      await repairStructure(getVaultCore(run.vault!));
    },
    async resumeOperation({ vault }) {
      if (vault?.getLoadState() === 'damaged') await repairStructure(getVaultCore(vault));
    },
  },
];
