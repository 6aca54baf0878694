import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runWithEnvironment } from '../../../cli/open-vault';
import { getFolderPath } from '../../../src/lib/vault/model/folder-path';
import { inspectVault } from '../../../src/lib/vault/runtime/inspect-vault';
import { addTestItems } from '../../support/create-test-vault';
import type { CutPoint } from '../cut-points';
import { ADDED_FILE, isRepair, STEPS, VAULT_PATH, type Step } from '../steps';
import { runWithTestVault } from './open-vault';
import { repeatCommand } from './run-command';

const readSource = (filePath: string) => readFileSync(path.join('/input', filePath));

async function assertVaultContains(
  vaultPath: string,
  expectedPaths: readonly string[],
  isRestIgnored: boolean,
) {
  await runWithTestVault(vaultPath, 'read', async (vault) => {
    await vault.waitUntilLoaded();
    const { items, folders } = vault.getIndex();
    const thumbnails = await vault.readThumbnails(items);
    const missingPaths = new Set(expectedPaths);
    for (const [index, item] of items.entries()) {
      const filePath = [...getFolderPath(folders, item.folderId), item.name].join('/');
      if (!missingPaths.delete(filePath) && isRestIgnored) continue;
      assert(readSource(filePath).equals(await vault.readItem(item)), `${filePath} differs`);
      assert(thumbnails[index] || item.thumbLength === 0, `thumbnail of ${filePath} is damaged`);
    }
    assert.equal(missingPaths.size, 0, `items are missing: ${[...missingPaths].join(', ')}`);
  });
}

/** An export that runs again numbers the names that are taken. */
async function assertExportContains(exportPath: string, expectedPaths: readonly string[]) {
  for (const filePath of expectedPaths) {
    const { dir, name } = path.parse(path.join(exportPath, filePath));
    const copies = readdirSync(dir)
      .filter((fileName) => fileName.startsWith(name))
      .map((fileName) => readFileSync(path.join(dir, fileName)));
    assert(
      copies.some((copy) => copy.equals(readSource(filePath))),
      `${filePath} has no intact copy; sizes are [${copies.map((copy) => copy.length)}]`,
    );
  }
}

/**
 * The last of `steps` that wrote to an output says what it holds. Any further item that a vault
 * lists must be intact too, unless `isRestIgnored`.
 */
async function assertOutputs(
  steps: readonly Step[],
  { addedPaths = [] as string[], isRestIgnored = false } = {},
) {
  for (const step of new Map(steps.map((step) => [step.outputPath, step])).values()) {
    const assertContains =
      step.cliArguments[0] === 'export' ? assertExportContains : assertVaultContains;
    const filePaths = step.filePaths.concat(step.outputPath === VAULT_PATH ? addedPaths : []);
    await assertContains(step.outputPath, filePaths, isRestIgnored).catch((error) =>
      assert.fail(`${step.outputPath}: ${error}`),
    );
  }
}

/** An output that opens as a vault must be complete, acknowledged or not. */
async function isStepComplete({ stepIndex, isAcknowledged }: CutPoint) {
  const { isExclusive, outputPath } = STEPS[stepIndex];
  if (isAcknowledged || !isExclusive) return isAcknowledged;
  const status = await runWithEnvironment(outputPath, 'read', inspectVault).catch(() => null);
  return status?.state === 'ready';
}

/** Without those whose output the setup of a repair has damaged. */
function listEarlierSteps({ stepIndex }: CutPoint) {
  const damagedPath = isRepair(STEPS[stepIndex]) ? STEPS[stepIndex].outputPath : null;
  return STEPS.slice(0, stepIndex).filter((step) => step.outputPath !== damagedPath);
}

/** Only reads, as `list` and `export` do, so that no recovery can mask data loss. */
export async function verifyAcknowledged(cutPoint: CutPoint) {
  const steps = listEarlierSteps(cutPoint);
  if (await isStepComplete(cutPoint)) steps.push(STEPS[cutPoint.stepIndex]);
  await assertOutputs(steps);
}

export function verifyEarlierSteps(cutPoint: CutPoint) {
  return assertOutputs(listEarlierSteps(cutPoint), { isRestIgnored: true });
}

/** Runs an interrupted command again, and adds an item to the vault. */
export async function resumeWriting(cutPoint: CutPoint) {
  if (!(await isStepComplete(cutPoint))) await repeatCommand(STEPS[cutPoint.stepIndex]);
  await runWithTestVault(VAULT_PATH, 'write', (vault) =>
    addTestItems(vault, [{ name: ADDED_FILE, kind: 'other', content: readSource(ADDED_FILE) }]),
  );
}

export function verifyResumed({ stepIndex }: CutPoint) {
  return assertOutputs(STEPS.slice(0, stepIndex + 1), { addedPaths: [ADDED_FILE] });
}
