import { formatCount, formatNumber } from './format';
import type { CheckInput, CheckOutcome } from '../services/check/check-operation';
import { hasDamage, type CheckSummary, type RepairSummary } from '../services/check/check-summary';
import { describeBackupStopCode } from './backup-messages';
import { formatNames } from './list-messages';

export const CHECK_MODE_LABELS = { quick: 'Quick check', full: 'Full check' } as const;

const STOP_TITLES: Readonly<Record<CheckInput['kind'], string>> = {
  check: 'The check did not finish',
  repair: 'The repair did not finish',
  repairFromBackup: 'The repair did not finish',
  deleteFiles: 'The files were not deleted',
};

export function describeCheckScope({ mode, itemCount }: CheckSummary): string {
  return `${CHECK_MODE_LABELS[mode]} of ${formatCount(itemCount, 'item')}`;
}

export function describeCheckResult(report: CheckSummary): string {
  if (report.isIndexLost) return 'The list of items is damaged';
  if (report.damagedItems.length > 0)
    return formatCount(report.damagedItems.length, 'damaged item');
  return hasDamage(report) ? 'Problems found' : 'No problems found';
}

function describeCount(label: string, count: number): string[] {
  return count > 0 ? [`${label}: ${formatNumber(count)}.`] : [];
}

/** One sentence for each finding other than damaged items, which the caller names. */
export function describeFindings(report: CheckSummary): string[] {
  if (report.isIndexLost)
    return ['Your files are still on the drive. Repair rebuilds the list from them.'];
  return [
    ...report.damagedFiles.map(
      (path) => `The vault file "${path}" is damaged. Repair restores it from its copy.`,
    ),
    ...describeCount('Damaged thumbnails or search text', report.damagedThumbnailItems.length),
    ...describeCount('Items from an interrupted import, not listed yet', report.unindexedCount),
    ...describeCount(
      'Files that the drive fails to read, which may be items',
      report.unreadableCount,
    ),
    ...describeCount('Unreadable files that belong to no item', report.unrecognizedBlobs.length),
  ];
}

function describeBackupRepair({ fromBackup }: RepairSummary): string[] {
  if (!fromBackup) return [];
  const { rebuild, omittedItems, replacedItems, unavailableCount } = fromBackup;
  return [
    rebuild !== null &&
      `Rebuilt the list with ${formatCount(rebuild.backupItemCount, 'item')} from the backup and ${formatCount(rebuild.newerItemCount, 'newer item')}. Edits made since the backup are lost, so look through Recently deleted.`,
    omittedItems.length > 0 &&
      `Left out, and kept in the backup: ${formatNames(omittedItems)}. Your next backup needs a new folder.`,
    replacedItems.length > 0 && `Replaced from the backup: ${formatNames(replacedItems)}.`,
    unavailableCount > 0 &&
      `This backup has no intact copy of ${formatCount(unavailableCount, 'item')}.`,
  ].filter((sentence) => sentence !== false);
}

export function describeRepair(report: RepairSummary): string[] {
  const sentences = report.wasIndexRebuilt
    ? [
        `Rebuilt the list with ${formatCount(report.recoveredItemCount, 'item')}, under the names, folders and dates they had at import.`,
        'Later changes, favourites, albums, people and the backup history could not be recovered. Items from Recently deleted are back in the gallery.',
      ]
    : [
        ...report.restoredFiles.map((path) => `Restored the vault file "${path}".`),
        ...describeCount('Items recovered', report.recoveredItemCount),
      ];
  return [
    ...describeBackupRepair(report),
    ...sentences,
    ...describeCount('Items found and repaired', report.repairedItems.length),
    ...describeCount(
      'Items with no intact copy on the drive',
      report.remaining.damagedItems.length,
    ),
    ...describeCount('Thumbnails made again', report.regeneratedThumbnailCount),
  ];
}

export function describeCheckStop(
  { kind }: CheckInput,
  { stopCode, damagedCount }: Extract<CheckOutcome, { stopCode: string }>,
): { title: string; message: string } {
  const sentences = [
    stopCode !== 'cancelled' && describeBackupStopCode(stopCode).replace(/\.?$/, '.'),
    damagedCount > 0 && `${formatCount(damagedCount, 'item is', 'items are')} damaged.`,
  ];
  return { title: STOP_TITLES[kind], message: sentences.filter(Boolean).join(' ') };
}
