import {
  MAX_ENTRY_COUNT,
  MAX_EXPANSION_RATIO,
  type ArchiveErrorCode,
} from '../lib/archive/archive-error';
import { formatNumber } from './format';

export const ARCHIVE_ERROR_MESSAGES: Readonly<Record<ArchiveErrorCode, string>> = {
  notArchive: 'It is not a ZIP file.',
  archiveTruncated: 'The ZIP file is incomplete. Download or copy it again.',
  archiveDamaged: 'The ZIP file is damaged. Download or copy it again.',
  archiveEncrypted: 'The ZIP file is encrypted with a password. Unpack it with another app first.',
  archiveSpanned: 'The ZIP file is one piece of a split archive. Unpack it with another app first.',
  archiveNotSeekable:
    'The app that holds the ZIP file only streams it. Save it to the phone first.',
  unsupportedCompression:
    'The ZIP file uses a compression that Keepstick cannot read. Unpack it with another app first.',
  tooManyEntries: `The ZIP file holds more than ${formatNumber(MAX_ENTRY_COUNT)} files and folders.`,
  excessiveExpansion: `The ZIP file would expand to more than ${MAX_EXPANSION_RATIO} times its size.`,
  entryDamaged: 'It is damaged inside its ZIP file.',
};

export const UNMATCHED_SIDECAR_MESSAGE = 'No photo or video matches this info file';

export function describeUnmatchedSidecars(unmatchedCount: number): string | null {
  if (unmatchedCount === 0) return null;
  return unmatchedCount === 1
    ? '1 info file matches no photo or video. If the export has more parts, import them together.'
    : `${formatNumber(unmatchedCount)} info files match no photo or video. If the export has more parts, import them together.`;
}
