import { MAX_ENTRY_COUNT, MAX_EXPANSION_RATIO } from '../lib/archive/archive-error';
import { UnpackError } from '../services/archive/open-archives';
import type { ImportCounts, ImportOutcome } from '../services/import/import-outcome';
import { SourceError, type SourceErrorCode } from '../services/import/source-error';
import { isolateName } from './format-name';
import { joinPhrases, joinSentences } from './list-messages';
import { describeShortage, describeStopCode } from './operation-messages';
import { t } from './translate';

export function describeSourceError(code: SourceErrorCode): string {
  const limits = { maxEntryCount: MAX_ENTRY_COUNT, maxRatio: MAX_EXPANSION_RATIO };
  return t(`importing.sourceErrors.${code}`, limits);
}

export function describeImportError(error: unknown): string | null {
  if (error instanceof UnpackError) {
    const name = isolateName(error.details.name);
    return joinSentences([
      t('importing.unpacking.failure', { name }),
      describeSourceError(error.code),
    ]);
  }
  return error instanceof SourceError ? describeSourceError(error.code) : null;
}

/** What an import's deletion deletes: the ZIP files that it unpacked, or else its files. */
export function getOriginalKind({ archiveCount }: ImportCounts): 'archives' | 'originals' {
  return archiveCount > 0 ? 'archives' : 'originals';
}

export function getDeletionText(
  part: 'question' | 'delete' | 'keep',
  { archiveCount }: Pick<ImportCounts, 'archiveCount'>,
): string {
  return archiveCount > 0
    ? t(`importing.deletion.archives.${part}`, { count: archiveCount })
    : t(`importing.deletion.originals.${part}`);
}

/** "12 files imported, 2 repaired, 3 already in the vault, 3 locations added, 1 failed" */
export function describeImportCounts(counts: ImportCounts): string {
  const otherCounts = [
    ['repaired', counts.repairedCount],
    ['skipped', counts.skippedCount],
    ['addedLocations', counts.addedLocationCount],
    ['applied', counts.appliedCount],
    ['unmatched', counts.unmatchedCount],
    ['failed', counts.failedCount],
  ] as const;
  return joinPhrases([
    t('importing.counts.imported', { count: counts.importedCount }),
    ...otherCounts.map(([kind, count]) => count > 0 && t(`importing.counts.${kind}`, { count })),
  ]);
}

/** Why the import stopped, and how far it got. */
export function describeImportStop(
  { code, shortage }: NonNullable<ImportOutcome['stop']>,
  counts: ImportCounts,
): string {
  const summary = t('operations.countsSentence', { counts: describeImportCounts(counts) });
  if (code === 'cancelled') return summary;
  const detail = shortage && describeShortage(shortage.requiredBytes, shortage.freeBytes);
  return `${describeStopCode(code)}\n${joinSentences([detail, summary])}`;
}

export function describeUnmatchedSidecars(count: number): string | null {
  return count > 0 ? t('importing.notices.unmatched', { count }) : null;
}

/** Android ends the access to picked and shared files when the app's task is closed. */
export function describeDeniedSources({ deniedCount: count }: ImportCounts): string | null {
  return count > 0 ? t('importing.notices.denied', { count }) : null;
}

export function describeRedactedCopies({ redactedCount: count }: ImportCounts): string | null {
  return count > 0 ? t('importing.locations.redacted', { count }) : null;
}

/** "2 originals deleted, 1 still on the phone" */
export function describeDeletedOriginals(counts: ImportCounts): string {
  const { deletedOriginalCount, keptOriginalCount } = counts;
  return joinPhrases([
    t(`importing.deletion.${getOriginalKind(counts)}.deleted`, { count: deletedOriginalCount }),
    keptOriginalCount > 0 && t('importing.deletion.kept', { count: keptOriginalCount }),
  ]);
}

export function describeDeletion({ deletion, counts }: ImportOutcome): string | null {
  switch (deletion) {
    case 'offered':
      return getDeletionText('question', counts);
    case 'interrupted':
      return t('importing.deletion.interrupted');
    case 'ended':
      return t('operations.countsSentence', { counts: describeDeletedOriginals(counts) });
    case 'readBackFailed':
      return t('importing.deletion.readBackFailed');
    case null:
      return null;
  }
}
