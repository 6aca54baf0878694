import type { Check } from './check';
import { CRYPTO_CHECKS } from './crypto-checks';
import { GUIDED_CHECKS } from './guided-checks';
import { MEDIA_CHECKS } from './media-checks';
import { STORAGE_CHECKS } from './storage-checks';

const ALL_CHECKS = { ...CRYPTO_CHECKS, ...STORAGE_CHECKS, ...MEDIA_CHECKS, ...GUIDED_CHECKS };

export type CheckId = keyof typeof ALL_CHECKS;
export type GuidedCheckId = keyof typeof GUIDED_CHECKS;

export const CHECKS: Readonly<Record<CheckId, Check>> = ALL_CHECKS;

export const CHECK_IDS_BY_GROUP = {
  crypto: Object.keys(CRYPTO_CHECKS) as CheckId[],
  storage: Object.keys(STORAGE_CHECKS) as CheckId[],
  media: Object.keys(MEDIA_CHECKS) as CheckId[],
  guided: Object.keys(GUIDED_CHECKS) as CheckId[],
};

export const CHECK_IDS = Object.values(CHECK_IDS_BY_GROUP).flat();

export function isGuidedCheck(checkId: CheckId): checkId is GuidedCheckId {
  return checkId in GUIDED_CHECKS;
}

export const AUTOMATIC_CHECK_IDS = CHECK_IDS.filter((checkId) => !isGuidedCheck(checkId));

/** The unit of each check that resolves to a measurement. */
export const CHECK_UNITS: Partial<Record<CheckId, 'ms' | 'bytes' | 'bytesPerSecond'>> = {
  argon2idTime: 'ms',
  freeSpace: 'bytes',
  callLatency: 'ms',
  writeSpeed: 'bytesPerSecond',
  readSpeed: 'bytesPerSecond',
};
