import { findVaultPath, type DestinationAddress } from '../../lib/vault';
import type { VaultSession } from '../session/vault-session';
import { getBackupAddress, type BackupSource } from './backup-sources';

/** Where the backup that is open in `session` is. Undefined for a file from the system's picker. */
export async function getOwnAddress({
  source,
}: VaultSession): Promise<DestinationAddress | undefined> {
  const { reference, location }: Partial<BackupSource> = source;
  if (reference) return getBackupAddress(reference, []);
  return (
    location && { target: 'drive', location, name: (await findVaultPath(source.storage)) || null }
  );
}
