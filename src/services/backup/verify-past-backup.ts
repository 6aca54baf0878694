import * as z from 'zod';
import { runAndClose } from '../../lib/byte-io';
import {
  BackupError,
  listDestinations,
  openBackup,
  recordFailure,
  verifyBackup,
  type BackupResult,
} from '../../lib/vault';
import type { StorageLocation } from '../../ports/volume-monitor';
import { runWithCheckpoints, type CheckCheckpoint } from '../check/check-progress';
import { addDamagedItems } from '../check/damage-list';
import type { ResumableContext } from '../operations/operation-definition';
import type { VaultSession } from '../session/vault-session';
import {
  backupReferenceSchema,
  BackupSourceError,
  getBackupAddress,
  inspectBackup,
  openBackupSource,
  type BackupReference,
  type BackupSource,
} from './backup-sources';

/** A backup whose password the user has entered. The key of the vault opens it from then on. */
export const unlockedBackupSchema = z.object({
  reference: backupReferenceSchema,
  passwordId: z.string(),
});

export type UnlockedBackup = z.infer<typeof unlockedBackupSchema>;

/** Marks the destinations in `location` that are not among its `references` as failed. */
export async function recordAbsentBackups(
  { vault }: VaultSession,
  location: StorageLocation,
  references: readonly BackupReference[],
): Promise<void> {
  const names = references.map((reference) => getBackupAddress(reference, [])?.name);
  for (const destination of listDestinations(vault.getIndex())) {
    if (destination.location.uri === location.uri && !names.includes(destination.name))
      await recordFailure(vault, destination, 'missing');
  }
}

/**
 * Whether `source` was made before a password change. If it is of another vault or has lost its
 * keys, this marks its destination as failed, and rejects.
 */
export async function hasEarlierPassword(
  { vault, platform }: VaultSession,
  { storage, reference }: BackupSource,
): Promise<boolean> {
  const status = await inspectBackup({ storage, sodium: platform.sodium });
  if (status?.vaultId === vault.vaultId) return status.passwordId !== vault.getPasswordId();
  const address = getBackupAddress(reference, listDestinations(vault.getIndex()));
  if (address) await recordFailure(vault, address, 'missing');
  throw status
    ? new BackupError('backupOfOtherVault')
    : new BackupSourceError({ code: 'backupKeysLost' });
}

/** Rejects unless `password` opens `source`. */
export async function unlockBackup(
  { vault }: VaultSession,
  { storage, reference }: BackupSource,
  password: string,
): Promise<UnlockedBackup> {
  const backup = await openBackup(vault, storage, password);
  const passwordId = backup.getPasswordId();
  await backup.close();
  return { reference, passwordId };
}

/** Verifies `backup` or, without one, the backup that is open in this session. */
export async function verifyPastBackup(
  context: ResumableContext<unknown, CheckCheckpoint>,
  backup: UnlockedBackup | null,
): Promise<BackupResult> {
  const { session, platform } = context;
  const { vault } = session;
  if (!backup) {
    const result = await runWithCheckpoints(
      context,
      (options) => verifyBackup(vault, vault, options),
      (damagedItems) => addDamagedItems(session, damagedItems),
    );
    await addDamagedItems(session, result.damagedItems);
    return result;
  }
  return runAndClose(await openBackupSource(platform, backup.reference), async ({ storage }) =>
    runAndClose(await openBackup(vault, storage, null), (backupVault) => {
      if (backupVault.getPasswordId() !== backup.passwordId)
        throw new BackupSourceError({ code: 'passwordChanged' });
      const address = getBackupAddress(backup.reference, listDestinations(vault.getIndex()));
      return runWithCheckpoints(context, (options) =>
        verifyBackup(vault, backupVault, options, address),
      );
    }),
  );
}
