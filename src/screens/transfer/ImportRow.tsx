import { useSyncExternalStore, type ReactElement } from 'react';
import type { IconName } from '../../components/primitives/Icon';
import type { Tone } from '../../components/primitives/tone';
import { formatBytes } from '../../messages/format';
import { formatFolderPath } from '../../messages/format-name';
import { UNMATCHED_SIDECAR_MESSAGE } from '../../messages/archive-messages';
import { SOURCE_ERROR_MESSAGES } from '../../messages/import-messages';
import {
  hasSizeMismatch,
  type ImportEntry,
  type ImportStatus,
  type OriginalOutcome,
} from '../../services/import/import-entry';
import type { ImportJob } from '../../services/import/import-job';
import { isMergedRepeat } from '../../services/takeout/repeat-entries';
import { FileRow } from './FileRow';

const STATUS_STYLES: Readonly<
  Record<ImportStatus, { label: string; icon?: IconName; tone: Tone }>
> = {
  waiting: { label: 'Waiting', icon: 'circle', tone: 'secondary' },
  importing: { label: 'Importing', tone: 'accent' },
  written: { label: 'Saving', icon: 'clock', tone: 'accent' },
  imported: { label: 'Imported', icon: 'check-circle', tone: 'success' },
  repaired: { label: 'Repaired its item', icon: 'tool', tone: 'success' },
  skipped: { label: 'Already in the vault', icon: 'check-circle', tone: 'secondary' },
  matched: { label: 'Info file, not applied yet', icon: 'circle', tone: 'secondary' },
  applied: { label: 'Info file, applied', icon: 'check-circle', tone: 'secondary' },
  unmatched: { label: UNMATCHED_SIDECAR_MESSAGE, icon: 'help-circle', tone: 'accent' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'danger' },
};

export const ORIGINAL_OUTCOME_LABELS: Readonly<Record<OriginalOutcome, string>> = {
  deleted: 'Original deleted.',
  unconfirmed: 'The app closed while its original was being deleted.',
  notOnPhone: 'Original kept: it may be stored outside this phone.',
  notAllowed: 'Original kept: Keepstick is not allowed to delete it.',
  differs: 'Original kept: it differs from the copy in the vault.',
  notInVault: 'Original kept: its copy is no longer in the vault.',
  failed: 'Original kept: it could not be deleted.',
};

function describeStatus(job: ImportJob, entry: ImportEntry): string {
  const { status, failureCode, source, itemId = '' } = entry;
  const label = isMergedRepeat(entry)
    ? 'Repeated in the export, stored once'
    : STATUS_STYLES[status].label;
  if (failureCode) return `${label}, but not updated from its original`;
  if (hasSizeMismatch(entry) && source.sizeBytes)
    return `${label}, but its source reported another size (${formatBytes(source.sizeBytes)})`;
  if (entry.mayLackLocation) return `${label}, possibly without its location`;
  return job.replacedItemIds.redacted.has(itemId) ? 'Location added' : label;
}

function describeEntry(job: ImportJob, entry: ImportEntry, isRunning: boolean): string {
  const { status, failureCode, originalOutcome } = entry;
  const isMissing = status === 'failed' || (status === 'waiting' && !isRunning);
  const label = isMissing ? 'Not imported' : describeStatus(job, entry);
  const detail = failureCode
    ? SOURCE_ERROR_MESSAGES[failureCode]
    : originalOutcome && ORIGINAL_OUTCOME_LABELS[originalOutcome];
  return detail ? `${label}. ${detail}` : label;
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
