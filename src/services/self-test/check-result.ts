import * as z from 'zod';

const SKIP_REASONS = [
  'cacheNotBypassed',
  'cancelled',
  'drawnFaceIgnored',
  'freeSpaceUnknown',
  'noDrive',
  'noFingerprint',
  'opaqueDocumentIds',
  'permissionDenied',
  'readOnly',
  'vaultDirectory',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

/** Codes and numbers only: results are stored unencrypted, and go into the problem report. */
export const checkResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('passed'), value: z.number().optional() }),
  z.object({
    status: z.literal('failed'),
    code: z.string(),
    /** The position of the contract case in its group, from 1. */
    caseNumber: z.number().optional(),
    /** The files that a purge left. */
    fileCount: z.number().optional(),
  }),
  z.object({ status: z.literal('skipped'), reason: z.enum(SKIP_REASONS) }),
]);

export type CheckResult = Readonly<z.infer<typeof checkResultSchema>>;

/** Ends a check with `result`. Any other error fails the check with that error's code. */
export class CheckResultError extends Error {
  override readonly name = 'CheckResultError';

  constructor(readonly result: CheckResult) {
    super(JSON.stringify(result));
  }
}

export function skipCheck(reason: SkipReason): never {
  throw new CheckResultError({ status: 'skipped', reason });
}

export function createFailure(code: string): CheckResultError {
  return new CheckResultError({ status: 'failed', code });
}
