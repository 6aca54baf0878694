export const MAX_ENTRY_COUNT = 200_000;
/** Of the entries' total size to the archive's. Photos and videos are near 1, and text near 5. */
export const MAX_EXPANSION_RATIO = 100;

export const ARCHIVE_ERROR_CODES = [
  'notArchive',
  'archiveTruncated',
  'archiveDamaged',
  'archiveEncrypted',
  'archiveSpanned',
  'archiveNotSeekable',
  'unsupportedCompression',
  'tooManyEntries',
  'excessiveExpansion',
  'entryDamaged',
] as const;

export type ArchiveErrorCode = (typeof ARCHIVE_ERROR_CODES)[number];

export class ArchiveError extends Error {
  override readonly name = 'ArchiveError';

  constructor(
    readonly code: ArchiveErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
