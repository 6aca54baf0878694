import type { SodiumApi } from '../../../../ports/sodium-api';
import { encodeUint32s, readUint32 } from '../bytes';
import { formatUuid, parseUuid } from '../crypto/uuid';
import { encodeBlock, isValidBlock } from './checksummed-block';

const MAGIC = 'KEEPSTAT';
const STATES = ['ready', 'creating', 'erasing'] as const;

export interface StatusBlock {
  readonly state: (typeof STATES)[number];
  readonly failedAttempts: number;
  readonly vaultId: string;
}

export function encodeStatusBlock(sodium: SodiumApi, status: StatusBlock): Uint8Array {
  return encodeBlock(sodium, MAGIC, [
    encodeUint32s(STATES.indexOf(status.state), status.failedAttempts),
    parseUuid(status.vaultId),
  ]);
}

export function decodeStatusBlock(sodium: SodiumApi, block: Uint8Array): StatusBlock | null {
  const state = isValidBlock(sodium, MAGIC, block) && STATES[readUint32(block, 8)];
  if (!state) return null;
  return {
    state,
    failedAttempts: readUint32(block, 12),
    vaultId: formatUuid(sodium, block.subarray(16, 32)),
  };
}
