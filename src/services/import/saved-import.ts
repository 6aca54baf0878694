import * as z from 'zod';
import type { SettingsStore } from '../../ports/settings-store';
import { getVaultKey } from '../session/session-registry';
import type { VaultSession } from '../session/vault-session';

const savedImportSchema = z.object({
  directories: z.array(
    z.object({ uri: z.string(), name: z.string(), folderId: z.string().nullable() }),
  ),
  /** The vault's item count when this import was last resumed by a new process. */
  resumedItemCount: z.number().nullable(),
});

export type SavedImport = z.infer<typeof savedImportSchema>;

function getKey(session: VaultSession): string {
  return `pendingImport.${getVaultKey(session)}`;
}

/** Records a directory import, encrypted, so that a new process can resume it. */
export async function writeSavedImport(
  settingsStore: SettingsStore,
  session: VaultSession,
  savedImport: SavedImport,
): Promise<void> {
  await settingsStore.setItem(
    getKey(session),
    session.vault.encryptText(JSON.stringify(savedImport)),
  );
}

export async function readSavedImport(
  settingsStore: SettingsStore,
  session: VaultSession,
): Promise<SavedImport | null> {
  const ciphertext = await settingsStore.getItem(getKey(session));
  const text = ciphertext && session.vault.decryptText(ciphertext);
  return text ? (savedImportSchema.safeParse(JSON.parse(text)).data ?? null) : null;
}

export function deleteSavedImport(
  settingsStore: SettingsStore,
  session: VaultSession,
): Promise<void> {
  return settingsStore.removeItem(getKey(session));
}
