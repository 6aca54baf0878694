import { formatBytes, formatCount, formatNumber } from './format';
import { isolateName } from './format-name';
import type { FreeSpaceOutcome } from '../services/sources/free-space-operation';
import type { SourceStatus } from '../services/sources/source-checks';
import { READ_BACK_FAILURE_MESSAGE } from './import-messages';
import { describeStopCode } from './operation-messages';

export const FREE_SPACE_TITLE = 'Free up phone space';

export const IMPORT_ALL_TEXT = {
  label: 'Import all files',
  description: 'Checks every copy, and brings back what you deleted from the vault.',
} as const;

/** "12 new in Camera" */
export function describeNewFiles(sourceName: string, newCount: number): string {
  return `${formatNumber(newCount)} new in ${isolateName(sourceName)}`;
}

export function describeSourceStatus(status: SourceStatus): string {
  const { failureCode, newCount, newBytes, unreadableCount } = status;
  if (failureCode === 'driveRemoved') return 'Its drive or card is not connected.';
  // Android reports a deleted or renamed directory as it does a missing grant.
  if (failureCode === 'accessRevoked' || failureCode === 'notFound')
    return 'No access. It was moved, is on another phone, or Android ended the access.';
  if (failureCode) return 'It could not be read.';
  if (newCount > 0) return `${formatCount(newCount, 'new file')}, ${formatBytes(newBytes)}`;
  if (unreadableCount > 0) return `${formatCount(unreadableCount, 'subfolder')} could not be read.`;
  return 'Nothing new';
}

function describeFreeSpaceStop(stopCode: string): string {
  switch (stopCode) {
    case 'cancelled':
      return 'You cancelled the deletion.';
    case 'readBackFailed':
      return READ_BACK_FAILURE_MESSAGE;
    case 'cacheNotBypassed':
      return 'The drive itself could not be re-read. Make a backup, then turn on “Only with a verified backup”.';
    default:
      return describeStopCode(stopCode);
  }
}

export function describeFreedSpace(outcome: FreeSpaceOutcome): { title: string; message: string } {
  const { freedBytes, deletedCount, keptCount, stopCode } = outcome;
  const sentences = [
    stopCode && describeFreeSpaceStop(stopCode),
    deletedCount > 0 && `${formatCount(deletedCount, 'original was', 'originals were')} deleted.`,
    keptCount > 0 &&
      `${formatCount(keptCount, 'original is', 'originals are')} still on the phone.`,
  ];
  return {
    title: deletedCount > 0 ? `${formatBytes(freedBytes)} freed` : 'No space freed',
    message: sentences.filter(Boolean).join(' '),
  };
}

export function describeDeletionCheck(isCacheBypassed: boolean, hasBackup: boolean): string {
  return [
    'Each copy is read back and compared first. An original that has changed stays.',
    !hasBackup && 'The vault may then hold your only copies.',
    !hasBackup &&
      !isCacheBypassed &&
      'This phone may answer from its memory instead of the drive. A faulty drive would go unnoticed, so make a backup first.',
  ]
    .filter(Boolean)
    .join(' ');
}
