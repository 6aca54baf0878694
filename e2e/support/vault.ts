import { expect, type Page } from '@playwright/test';
import { createNodeSodium } from '../../cli/adapters/node-sodium';
import { createNodeVaultStorage } from '../../cli/adapters/node-vault-storage';
import { createSharpMediaDecoder } from '../../cli/adapters/sharp-media-decoder';
import type { StorageArea } from '../../dev/adapters/storage/opfs-storage';
import { addFiles, type VaultFile } from '../../test/support/add-files';
import { SAMPLE_KDF_LIMITS, SAMPLE_PASSWORD } from '../../dev/sample-vault/sample-password';
import { createVault as createCoreVault } from '../../src/lib/vault/runtime/create-vault';
import type { VaultIndex } from '../../src/lib/vault/model/entities';
import { inspectVault, type VaultStatus } from '../../src/lib/vault/runtime/inspect-vault';
import { locateVault } from '../../src/lib/vault/runtime/locate-vault';
import { unlockVault as unlockCoreVault } from '../../src/lib/vault/runtime/unlock-vault';
import type { Vault } from '../../src/lib/vault/runtime/vault';
import type { VaultEnvironment } from '../../src/lib/vault/format/vault-environment';
import { runInTempDirectory } from '../../test/support/directories';
import { grantDirectory, openApp } from './app';
import { connectDevice } from './device';
import { copyFromDrive, copyToDrive } from './files';

/** The password of every vault that this module creates. */
export const PASSWORD = SAMPLE_PASSWORD;
export const VAULT_NAME = 'Family';

async function createEnvironment(directory: string): Promise<VaultEnvironment> {
  const storage = await locateVault(createNodeVaultStorage(directory));
  return { storage, sodium: createNodeSodium() };
}

export async function waitForGallery(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Lock vault', exact: true })).toBeVisible();
}

interface NewVaultOptions {
  name?: string;
  password?: string;
}

/** From the Location picker, submits Create Vault for USB drive A. */
export async function submitNewVault(
  page: Page,
  { name = VAULT_NAME, password = PASSWORD }: NewVaultOptions = {},
): Promise<void> {
  // A quarter of the key derivation time.
  await connectDevice(page).updateDevice({ isLowRam: true });
  await page.getByRole('button', { name: /^USB drive A/ }).click();
  await grantDirectory(page);
  await page.getByRole('button', { name: 'Create a vault' }).click();
  await page.getByLabel('Vault name').fill(name);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Confirm password', { exact: true }).fill(password);
  await page.getByRole('checkbox', { name: /^I understand/ }).click();
  await page.getByRole('button', { name: 'Create vault' }).click();
}

export async function createVault(page: Page, options?: NewVaultOptions): Promise<void> {
  await submitNewVault(page, options);
  await waitForGallery(page);
}

/** Submits the Unlock screen, without waiting for the result. */
export async function submitPassword(page: Page, password = PASSWORD): Promise<void> {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Unlock', exact: true }).click();
}

/** Submits the Unlock screen, and waits until it is unmounted. */
export async function unlockVault(page: Page, password = PASSWORD): Promise<void> {
  await submitPassword(page, password);
  await expect(page.getByRole('heading', { name: 'Vault locked' })).toBeHidden();
}

interface SeedOptions {
  name?: string;
  files?: readonly VaultFile[];
  /** Runs in Node after `files` are stored. */
  editVault?: (vault: Vault) => Promise<unknown>;
}

/** Writes a vault in Node, copies it to USB drive A, and starts the app on its Unlock screen. */
export function seedVault(page: Page, options: SeedOptions = {}): Promise<void> {
  const { name = VAULT_NAME, files = [], editVault } = options;
  return runInTempDirectory(async (directory) => {
    const vault = await createCoreVault(await createEnvironment(directory), {
      name,
      password: PASSWORD,
      kdfLimits: SAMPLE_KDF_LIMITS,
    });
    await addFiles(vault, createSharpMediaDecoder(), files);
    await editVault?.(vault);
    await vault.waitUntilIdle();
    await vault.close();
    await openAppWithDrive(page, directory);
  });
}

/** Starts the app on USB drive A, after copying the contents of `sourceDirectory` to it. */
export function openAppWithDrive(page: Page, sourceDirectory: string): Promise<void> {
  return openApp(page, async () => {
    await copyToDrive(page, sourceDirectory);
    await connectDevice(page).selectDrive('driveA');
  });
}

export async function openSeededVault(page: Page, options?: SeedOptions): Promise<void> {
  await seedVault(page, options);
  await unlockVault(page);
}

/** Runs `task` in Node on a read-only copy of the vault in `area`. */
export function readVault<Result>(
  page: Page,
  task: (vault: Vault) => Promise<Result> | Result,
  { area = 'driveA' as StorageArea, password = PASSWORD } = {},
): Promise<Result> {
  return runInTempDirectory(async (directory) => {
    await copyFromDrive(page, directory, area);
    const environment = await createEnvironment(directory);
    const vault = await unlockCoreVault(environment, { password }, { isReadOnly: true });
    try {
      await vault.waitUntilLoaded();
      return await task(vault);
    } finally {
      await vault.close();
    }
  });
}

export function readVaultIndex(page: Page): Promise<VaultIndex> {
  return readVault(page, (vault) => vault.getIndex());
}

/** The header of the vault on USB drive A, which holds `failedAttempts`. */
export function readVaultStatus(page: Page): Promise<VaultStatus> {
  return runInTempDirectory(async (directory) => {
    await copyFromDrive(page, directory);
    return inspectVault(await createEnvironment(directory));
  });
}
