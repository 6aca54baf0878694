import { getPasswordId } from '../format/header/key-wrapping';
import { readHeader, type HeaderState, type ReadyHeader } from '../format/header/read-header';
import type { VaultEnvironment } from '../format/vault-environment';

export type VaultStatus =
  | Exclude<HeaderState, ReadyHeader>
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
  if (header.state !== 'ready') return header;
  return {
    state: 'ready',
    vaultId: header.keyRecord.vaultId,
    passwordId: getPasswordId(environment.sodium, header.keyRecord),
    failedAttempts: header.failedAttempts,
    eraseThreshold: header.keyRecord.eraseThreshold,
  };
}
