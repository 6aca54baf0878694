import { formatCount, formatNumber } from './format';
import { quoteName } from './format-name';
import { UnpackError } from '../services/archive/open-archives';
import type { ImportCounts, ImportOutcome } from '../services/import/import-outcome';
import { SourceError, type SourceErrorCode } from '../services/import/source-error';
import { ARCHIVE_ERROR_MESSAGES } from './archive-messages';
import { describeShortage, describeStopCode } from './operation-messages';

export const SOURCE_ERROR_MESSAGES: Readonly<Record<SourceErrorCode, string>> = {
  ...ARCHIVE_ERROR_MESSAGES,
  accessRevoked: 'Keepstick is not allowed to read it.',
  driveRemoved: 'Its drive was removed.',
  notFound: 'It was not found.',
  unreadable: 'It could not be read.',
  changed: 'It changed during the import.',
  copyMissing: 'Its copy is no longer in the vault.',
  copyDiffers: 'It no longer matches its copy in the vault.',
  copyUnreadable: 'Its copy on the drive could not be read back.',
};

export function getDeletionText({
  archiveCount,
}: Pick<ImportCounts, 'archiveCount'>): Record<'question' | 'deleteLabel' | 'keepLabel', string> {
  if (archiveCount === 1) {
    return {
      question: 'Delete the ZIP file from phone?',
      deleteLabel: 'Delete ZIP file',
      keepLabel: 'No, keep it',
    };
  }
  const keepLabel = 'No, keep them';
  return archiveCount > 1
    ? { question: 'Delete the ZIP files from phone?', deleteLabel: 'Delete ZIP files', keepLabel }
    : { question: 'Delete originals from phone?', deleteLabel: 'Delete originals', keepLabel };
}

export function formatOriginalCount(originalCount: number, { archiveCount }: ImportCounts): string {
  return formatCount(originalCount, archiveCount > 0 ? 'ZIP file' : 'original');
}

export function getDuplicateQuestion(duplicateCount: number): string {
  return `Import ${formatCount(duplicateCount, 'duplicate')}?`;
}

export const READ_BACK_FAILURE_MESSAGE =
  'The drive did not return what was written to it, and may be faulty. Keep your originals and run Check vault.';

export function describeImportError(error: unknown): string | null {
  if (error instanceof UnpackError)
    return `${quoteName(error.details.name)} cannot be unpacked. ${SOURCE_ERROR_MESSAGES[error.code]}`;
  return error instanceof SourceError ? SOURCE_ERROR_MESSAGES[error.code] : null;
}

/** "12 files imported, 2 repaired, 3 already in the vault, 3 locations added, 1 failed" */
export function describeImportCounts(counts: ImportCounts): string {
  const { importedCount, repairedCount, skippedCount, addedLocationCount, failedCount } = counts;
  return [
    `${formatCount(importedCount, 'file')} imported`,
    repairedCount > 0 && `${formatNumber(repairedCount)} repaired`,
    skippedCount > 0 && `${formatNumber(skippedCount)} already in the vault`,
    addedLocationCount > 0 && `${formatCount(addedLocationCount, 'location')} added`,
    counts.appliedCount > 0 && `${formatCount(counts.appliedCount, 'info file')} applied`,
    counts.unmatchedCount > 0 && `${formatCount(counts.unmatchedCount, 'info file')} unmatched`,
    failedCount > 0 && `${formatNumber(failedCount)} failed`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Why the import stopped, and how far it got. */
export function describeImportStop(
  { code, shortage }: NonNullable<ImportOutcome['stop']>,
  counts: ImportCounts,
): string {
  const summary = `${describeImportCounts(counts)}.`;
  if (code === 'cancelled') return summary;
  const detail = shortage ? `${describeShortage(shortage.requiredBytes, shortage.freeBytes)} ` : '';
  return `${describeStopCode(code)}\n${detail}${summary}`;
}

/** Android ends the access to picked and shared files when the app's task is closed. */
export function describeDeniedSources({ deniedCount }: ImportCounts): string | null {
  if (deniedCount === 0) return null;
  return `Keepstick is no longer allowed to read ${formatCount(deniedCount, 'file')}. Choose or share ${
    deniedCount === 1 ? 'it' : 'them'
  } again.`;
}

export function describeRedactedCopies({ redactedCount }: ImportCounts): string | null {
  if (redactedCount === 0) return null;
  return `Android may have removed the location from ${formatCount(redactedCount, 'copy', 'copies')}, so ${
    redactedCount === 1 ? 'its original stays' : 'their originals stay'
  }.`;
}

/** "2 originals deleted, 1 still on the phone" */
export function describeDeletedOriginals(counts: ImportCounts): string {
  const { deletedOriginalCount, keptOriginalCount } = counts;
  const deletedText = `${formatOriginalCount(deletedOriginalCount, counts)} deleted`;
  if (keptOriginalCount === 0) return deletedText;
  return `${deletedText}, ${formatNumber(keptOriginalCount)} still on the phone`;
}

export function describeDeletion({ deletion, counts }: ImportOutcome): string | null {
  switch (deletion) {
    case 'offered':
      return getDeletionText(counts).question;
    case 'interrupted':
      return 'Deleting the originals was interrupted.';
    case 'ended':
      return `${describeDeletedOriginals(counts)}.`;
    case 'readBackFailed':
      return READ_BACK_FAILURE_MESSAGE;
    case null:
      return null;
  }
}
