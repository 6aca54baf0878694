import assert from 'node:assert/strict';
import { getVaultCore } from '../../src/lib/vault/runtime/core-registry';
import { isDeepStrictEqual } from 'node:util';
import { getPartIds } from '../../src/lib/vault/format/blob/blob-files';
import { resumeErase } from '../../src/lib/vault/runtime/erase-vault';
import { getReplicaPaths } from '../../src/lib/vault/format/header/key-replica';
import { verifySlot } from '../../src/lib/vault/format/index/slot-reader';
import { findDamagedHeaderFiles } from '../../src/lib/vault/recovery/check-structure';
import { unlockVault } from '../../src/lib/vault/runtime/unlock-vault';
import type { Vault } from '../../src/lib/vault/runtime/vault';
import { isVaultError } from '../../src/lib/vault/model/vault-error';
import { SLOT_FILES } from '../../src/lib/vault/format/vault-files';
import { checkVault } from '../../src/lib/vault/maintenance/check-vault';
import { repairVault } from '../../src/lib/vault/maintenance/repair-vault';
import { addTestItems, TEST_PASSWORD } from '../support/create-test-vault';
import { decryptSlots } from '../support/index-stores';
import { createOperationContext } from '../support/operation-context';
import { getLogicalState, type LogicalState, type Scenario, type ScenarioRun } from './scenario';
import { createRepairOptions } from '../../src/services/check/repair-options';
import { createRunVault, NEW_PASSWORD } from './vault-scenarios';

/** Does what the app does after a crash: resumes an erase, unlocks, and recovers. */
export async function recoverRun(scenario: Scenario, run: ScenarioRun) {
  await resumeErase(run);
  for (run.password of [TEST_PASSWORD, NEW_PASSWORD]) {
    try {
      run.vault = await unlockVault(run, run);
      await run.vault.waitUntilIdle();
      break;
    } catch (error) {
      if (isVaultError(error, 'noVault')) break;
      if (!isVaultError(error, 'wrongPassword') || run.password === NEW_PASSWORD) throw error;
    }
  }
  await scenario.resumeOperation?.(run);
}

/** Runs Repair on what fsck has found. */
export async function repairAfterFsck({ vault, storage }: ScenarioRun) {
  if (!vault) return;
  const context = createOperationContext();
  const parentDirectories = [storage.createParentAfterFsck()];
  // The test items are not images.
  const mediaDecoder = { decodeImage: async () => null };
  const report = await checkVault(vault, 'quick', context);
  await repairVault(
    vault,
    report,
    createRepairOptions({ vault, mediaDecoder }, parentDirectories, context),
  );
}

/** Every item, thumbnail and text decrypts, all redundancy is restored, and no other file remains. */
export async function assertVaultIntegrity(vault: Vault, storage: ScenarioRun['storage']) {
  const core = getVaultCore(vault);
  const { items, generation } = vault.getIndex();
  const expectedPaths = new Set(['header', ...SLOT_FILES]);
  const thumbnails = await vault.readThumbnails(items);
  const texts = await vault.readTexts(items);
  for (const [index, item] of items.entries()) {
    await vault.verifyItem(item);
    assert.equal(thumbnails[index] !== null, item.thumbLength > 0, `thumbnail of ${item.id}`);
    assert.equal(texts[index] !== null, item.textLength > 0, `text of ${item.id}`);
    const { directoryPath, layout } = core.getStoredBlob(item);
    for (const id of getPartIds(core.context, item.blobId, layout.partCount)) {
      expectedPaths.add(`${directoryPath}/${id}.bin`);
    }
    if (item.thumbBlobId) {
      expectedPaths.add(
        `${core.getDirectoryPath(item.packDirectoryIndex)}/${item.thumbBlobId}.bin`,
      );
    }
  }
  const files = storage.getFiles();
  for (const path of getReplicaPaths(core.context.vaultId)) {
    const replica = files.get(path);
    if (replica) expectedPaths.add(path);
    if (replica?.length && (path.endsWith('.key') || replica.some(Boolean))) {
      assert(
        Buffer.compare(replica.subarray(0, 512), files.get('header')!.subarray(0, 512)) === 0,
        `${path} is outdated`,
      );
    }
  }
  // The old name of a torn rename stays, since it may share its clusters with the new one.
  const actualPaths = [...files.keys()].filter(
    (path) => !path.endsWith('.tmp') || !expectedPaths.has(path.replace(/tmp$/, 'bin')),
  );
  assert.deepEqual(actualPaths.sort(), [...expectedPaths].sort());
  assert.deepEqual(await findDamagedHeaderFiles(core), []);
  for (const path of SLOT_FILES) {
    assert(await verifySlot(core.context, path, generation), `${path} was not repaired`);
  }
  const [firstRoot, secondRoot] = SLOT_FILES.map((path) => files.get(path)!.subarray(4096, 4140));
  assert(Buffer.compare(firstRoot, secondRoot) === 0, 'the slots have different roots');
}

async function assertNoDeletedName({ vault, storage }: ScenarioRun) {
  const expectedNames = new Set(vault!.getIndex().items.map(({ name }) => name));
  for (const { plaintexts } of await decryptSlots(storage)) {
    assert.deepEqual(new Set(plaintexts.join().match(/写真 \d+\.jpg/g)), expectedNames);
  }
}

/** `allowedStates` has the state before and after the operation, or only after if acknowledged. */
export async function assertRecovered(
  scenario: Scenario,
  run: ScenarioRun,
  allowedStates: LogicalState[],
) {
  await run.vault?.waitUntilLoaded();
  const actualState = getLogicalState(run);
  const keys = new Set(
    [actualState, ...allowedStates].flatMap((state) => Object.keys(state ?? {})),
  );
  const isAllowed = scenario.isPartialAllowed
    ? [...keys].every((key) => allowedStates.some((state) => state?.[key] === actualState?.[key]))
    : allowedStates.some((state) => isDeepStrictEqual(state, actualState));
  if (!isAllowed) assert.deepEqual(actualState, allowedStates.at(-1));

  if (run.vault) await assertVaultIntegrity(run.vault, run.storage);
  else if (allowedStates.at(-1) === null) assert.deepEqual([...run.storage.getFiles().keys()], []);
  if (run.vault && scenario.isDeletion) await assertNoDeletedName(run);
  if (!run.vault) await createRunVault(run);
  await addTestItems(run.vault!, [{}]);
  await run.vault!.close();
  assert.equal(run.storage.openHandleCount, 0, 'a file handle was left open');
}
