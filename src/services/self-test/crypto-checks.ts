import type { Contract } from '../../lib/contracts/contract';
import { SODIUM_CASES } from '../../lib/contracts/sodium-cases';
import { addOffsetViews } from '../../lib/contracts/sodium-support';
import { getKdfLimits } from '../../lib/vault';
import { KEY_BYTES, SALT_BYTES, type SodiumApi } from '../../ports/sodium-api';
import {
  createRandomBytes,
  measureDuration,
  runContract,
  type Check,
  type CheckContext,
} from './check';

function createSodiumCheck(cases: Contract<SodiumApi>): Check {
  return ({ platform, signal }) =>
    runContract(addOffsetViews(cases), () => platform.sodium, signal);
}

/** With the limits that a vault created on this phone would have. */
function measureKeyDerivation({ platform }: CheckContext): Promise<number> {
  const password = createRandomBytes(platform, KEY_BYTES);
  const salt = createRandomBytes(platform, SALT_BYTES);
  const limits = getKdfLimits(platform.device.isLowRam());
  return measureDuration(platform, () =>
    platform.sodium.derivePasswordKey(new Uint8Array(KEY_BYTES), password, salt, limits),
  );
}

export const CRYPTO_CHECKS = {
  random: createSodiumCheck(SODIUM_CASES.random),
  hash: createSodiumCheck(SODIUM_CASES.hash),
  aead: createSodiumCheck(SODIUM_CASES.aead),
  secretStream: createSodiumCheck(SODIUM_CASES.stream),
  argon2id: createSodiumCheck(SODIUM_CASES.argon2id),
  argon2idTime: measureKeyDerivation,
  argumentLengths: createSodiumCheck(SODIUM_CASES.lengths),
  textEncoding: createSodiumCheck(SODIUM_CASES.encoding),
} satisfies Record<string, Check>;
