import { formatCount, formatNumber } from '../../lib/text/format';
import type { CheckReport } from './check-vault';
import type { RepairReport } from './repair-vault';

/** Whether Repair has something to try without a backup. */
export function isRepairable(report: CheckReport): boolean {
  const { isIndexLost, damagedFiles, damagedItems, damagedThumbnailItems, unindexedCount } = report;
  const damagedCount = damagedFiles.length + damagedItems.length + damagedThumbnailItems.length;
  return isIndexLost || damagedCount + unindexedCount > 0;
}

/** The remains of an interrupted import are not damage: the next unlock indexes them. */
export function hasDamage(report: CheckReport): boolean {
  return (
    isRepairable({ ...report, unindexedCount: 0 }) ||
    report.unreadableCount + report.unrecognizedBlobs.length > 0
  );
}

export function describeOutcome(report: CheckReport): string {
  if (report.isIndexLost) return 'The list of items is damaged';
  if (report.damagedItems.length > 0)
    return formatCount(report.damagedItems.length, 'damaged item');
  return hasDamage(report) ? 'Problems found' : 'No problems found';
}

function describeCount(label: string, count: number): string[] {
  return count > 0 ? [`${label}: ${formatNumber(count)}.`] : [];
}

/** One sentence for each finding other than damaged items, which the caller names. */
export function describeFindings(report: CheckReport): string[] {
  if (report.isIndexLost)
    return ['Your files are still on the drive. Repair rebuilds the list from them.'];
  return [
    ...report.damagedFiles.map(
      (path) => `The vault file "${path}" is damaged. Repair restores it from its copy.`,
    ),
    ...describeCount('Damaged thumbnails', report.damagedThumbnailItems.length),
    ...describeCount('Items from an interrupted import, not listed yet', report.unindexedCount),
    ...describeCount(
      'Files that the drive fails to read, which may be items',
      report.unreadableCount,
    ),
    ...describeCount('Unreadable files that belong to no item', report.unrecognizedBlobs.length),
  ];
}

export function describeRepair(report: RepairReport): string[] {
  const sentences = report.wasIndexRebuilt
    ? [
        `Rebuilt the list with ${formatCount(report.recoveredItemCount, 'item')}, under the names, folders and dates they had at import.`,
        'Later changes, favourites, people and the backup history could not be recovered. Items from Recently deleted are back in the gallery.',
      ]
    : [
        ...report.restoredFiles.map((path) => `Restored the vault file "${path}".`),
        ...describeCount('Items recovered', report.recoveredItemCount),
      ];
  return [
    ...sentences,
    ...describeCount('Items found and repaired', report.repairedItems.length),
    ...describeCount(
      'Items with no intact copy on the drive',
      report.remaining.damagedItems.length,
    ),
    ...describeCount('Thumbnails made again', report.regeneratedThumbnailCount),
  ];
}
