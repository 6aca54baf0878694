import { useSyncExternalStore, type ReactElement } from 'react';
import type { IconName } from '../../components/primitives/Icon';
import type { Tone } from '../../components/primitives/tone';
import { formatBytes } from '../../messages/format';
import { formatFolderPath } from '../../messages/format-name';
import { describeSourceError } from '../../messages/import-messages';
import { joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
import {
  hasSizeMismatch,
  type ImportEntry,
  type ImportStatus,
} from '../../services/import/import-entry';
import type { ImportJob } from '../../services/import/import-job';
import { isMergedRepeat } from '../../services/takeout/repeat-entries';
import { FileRow } from './FileRow';

const STATUS_STYLES: Readonly<Record<ImportStatus, { icon?: IconName; tone: Tone }>> = {
  waiting: { icon: 'circle', tone: 'secondary' },
  importing: { tone: 'accent' },
  written: { icon: 'clock', tone: 'accent' },
  imported: { icon: 'check-circle', tone: 'success' },
  repaired: { icon: 'tool', tone: 'success' },
  skipped: { icon: 'check-circle', tone: 'secondary' },
  matched: { icon: 'circle', tone: 'secondary' },
  applied: { icon: 'check-circle', tone: 'secondary' },
  unmatched: { icon: 'help-circle', tone: 'accent' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

/** How a stored copy may differ from its original. */
function describeDifference(entry: ImportEntry): string | null {
  const { sizeBytes } = entry.source;
  if (entry.failureCode) return t('importing.row.notUpdated');
  if (hasSizeMismatch(entry) && sizeBytes)
    return t('importing.row.sizeMismatch', { size: formatBytes(sizeBytes) });
  return entry.mayLackLocation ? t('importing.row.mayLackLocation') : null;
}

function describeStatus(job: ImportJob, entry: ImportEntry, hasDifference: boolean): string {
  if (!hasDifference && job.replacedItemIds.redacted.has(entry.itemId ?? ''))
    return t('importing.row.locationAdded');
  return isMergedRepeat(entry)
    ? t('importing.row.mergedRepeat')
    : t(`importing.statuses.${entry.status}`);
}

function describeEntry(job: ImportJob, entry: ImportEntry, isRunning: boolean): string {
  const { failureCode, originalOutcome } = entry;
  const isMissing = entry.status === 'failed' || (entry.status === 'waiting' && !isRunning);
  const difference = isMissing ? null : describeDifference(entry);
  const status = isMissing
    ? t('importing.statuses.failed')
    : describeStatus(job, entry, difference !== null);
  const details = joinSentences([
    difference,
    failureCode
      ? describeSourceError(failureCode)
      : originalOutcome && t(`importing.originalOutcomes.${originalOutcome}`),
  ]);
  return details ? t('importing.row.statusWithDetails', { status, details }) : status;
}

interface ImportRowProps {
  readonly job: ImportJob;
  readonly entryIndex: number;
  readonly isRunning: boolean;
}

/** Subscribes to its own entry, so that the list does not render again for each file. */
export function ImportRow({ job, entryIndex, isRunning }: ImportRowProps): ReactElement | null {
  const entry = useSyncExternalStore(job.subscribe, () => job.getEntries()[entryIndex]);
  if (!entry) return null;
  const { icon, tone } = STATUS_STYLES[entry.status];
  const description = [
    formatFolderPath(entry.folderPath.slice(-1)),
    describeEntry(job, entry, isRunning),
  ]
    .filter(Boolean)
    .join(' · ');
  return <FileRow entry={entry} description={description} icon={icon} tone={tone} />;
}
