import { format } from 'date-fns/format';
import * as z from 'zod';
import { getErrorCode, recordError } from '../../lib/error-log';
import type { Vault } from '../../lib/vault';
import type { Platform } from '../../ports/platform';

export type CapturePorts = Pick<
  Platform,
  'appLifecycle' | 'mediaDecoder' | 'sourceReader' | 'stagingStorage' | 'tempFileStore'
>;

export const captureKindSchema = z.enum(['photo', 'video', 'audio']);
export type CaptureKind = z.infer<typeof captureKindSchema>;

const captureSchema = z.object({
  vaultId: z.string(),
  itemId: z.string(),
  kind: captureKindSchema,
  folderId: z.string().nullable(),
  tracedItemId: z.string().nullable(),
  /** Applies to a photo only. */
  isDocument: z.boolean().optional(),
  capturedAt: z.string(),
  /** The word for `kind` in the app's language. */
  namePrefix: z.string().optional(),
  /** Likewise, the word that marks the name of a recording that cannot be played. */
  unfinishedLabel: z.string().optional(),
  /** Set until the recorder has finished its file. */
  isInterrupted: z.boolean().optional(),
});

/** Holds nothing from the vault but ids, because it is stored unencrypted beside a retained recording. */
export type Capture = Readonly<z.infer<typeof captureSchema>>;

export type CaptureTarget = Pick<
  Capture,
  'folderId' | 'tracedItemId' | 'isDocument' | 'namePrefix' | 'unfinishedLabel'
>;

export type CaptureResult =
  | { readonly status: 'stored'; readonly itemId: string }
  /** Kept on the phone because of `cause`; `recoverCaptures` moves it to the drive. */
  | { readonly status: 'deferred'; readonly cause: unknown };

/** For a capture that an earlier release left on the phone. */
const DEFAULT_NAME_PREFIXES: Record<CaptureKind, string> = {
  photo: 'Photo',
  video: 'Video',
  audio: 'Recording',
};

export function createCapture(vault: Vault, kind: CaptureKind, target: CaptureTarget): Capture {
  return {
    ...target,
    vaultId: vault.vaultId,
    itemId: vault.createId(),
    kind,
    capturedAt: format(new Date(), "yyyy-MM-dd'T'HH:mm:ssxxx"),
  };
}

/** For example `Photo 2026-03-14 09.26.53`, without an extension. */
export function getCaptureName({ kind, capturedAt, namePrefix }: Capture): string {
  const time = capturedAt.slice(11, 19).replaceAll(':', '.');
  return `${namePrefix ?? DEFAULT_NAME_PREFIXES[kind]} ${capturedAt.slice(0, 10)} ${time}`;
}

/** Null if `metadata` is not a serialized `Capture`. */
export function parseCapture(metadata: string): Capture | null {
  try {
    return captureSchema.parse(JSON.parse(metadata));
  } catch (error) {
    recordError('parseCapture', getErrorCode(error));
    return null;
  }
}
