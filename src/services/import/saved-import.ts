import * as z from 'zod';
import type { Vault } from '../../lib/vault/vault';
import type { SettingsStore } from '../../ports/settings-store';

const savedImportSchema = z.object({
  directories: z.array(
    z.object({ uri: z.string(), name: z.string(), folderId: z.string().nullable() }),
  ),
  /** The vault's item count when this import was last resumed by a new process. */
  resumedItemCount: z.number().nullable(),
});

export type SavedImport = z.infer<typeof savedImportSchema>;

function getKey(vault: Vault): string {
  return `pendingImport.${vault.vaultId}`;
}

/** Records a directory import, encrypted, so that a new process can resume it. */
export async function writeSavedImport(
  settingsStore: SettingsStore,
  vault: Vault,
  savedImport: SavedImport,
): Promise<void> {
  await settingsStore.setItem(getKey(vault), vault.encryptText(JSON.stringify(savedImport)));
}

export async function readSavedImport(
  settingsStore: SettingsStore,
  vault: Vault,
): Promise<SavedImport | null> {
  const ciphertext = await settingsStore.getItem(getKey(vault));
  const text = ciphertext && vault.decryptText(ciphertext);
  return text ? (savedImportSchema.safeParse(JSON.parse(text)).data ?? null) : null;
}

export function deleteSavedImport(settingsStore: SettingsStore, vault: Vault): Promise<void> {
  return settingsStore.removeItem(getKey(vault));
}
