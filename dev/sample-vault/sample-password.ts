import type { KdfLimits } from '../../src/ports/sodium-api';

export const SAMPLE_PASSWORD = 'sample vault';

/** Low, since this password protects nothing. */
export const SAMPLE_KDF_LIMITS: KdfLimits = { opsLimit: 1, memLimitBytes: 8 * 1024 * 1024 };
