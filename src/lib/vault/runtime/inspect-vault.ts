import { getPasswordId } from '../format/header/key-wrapping';
import { readHeader } from '../format/header/read-header';
import type { VaultEnvironment } from '../format/vault-environment';
import { readEraseReason, type EraseReason } from './erase-vault';

export type VaultStatus =
  | { readonly state: 'absent' }
  | { readonly state: 'erasing'; readonly vaultId: string; readonly reason: EraseReason }
  | {
      readonly state: 'ready';
      readonly vaultId: string;
      readonly passwordId: string;
      readonly failedAttempts: number;
      readonly eraseThreshold: number | null;
    };

/** Reads what can be known without the password. Writes nothing. */
export async function inspectVault(environment: VaultEnvironment): Promise<VaultStatus> {
  const header = await readHeader(environment, true);
  if (header.state === 'absent') return header;
  if (header.state === 'erasing') return { ...header, reason: await readEraseReason(environment) };
  return {
    state: 'ready',
    vaultId: header.keyRecord.vaultId,
    passwordId: getPasswordId(environment.sodium, header.keyRecord),
    failedAttempts: header.failedAttempts,
    eraseThreshold: header.keyRecord.eraseThreshold,
  };
}
