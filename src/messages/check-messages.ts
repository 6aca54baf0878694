import type { CheckInput, CheckOutcome } from '../services/check/check-operation';
import { hasDamage, type CheckSummary, type RepairSummary } from '../services/check/check-summary';
import { describeBackupStopCode } from './backup-messages';
import { formatNames, joinSentences } from './list-messages';
import { t } from './translate';

type TotalKey =
  | `check.findings.${'damagedThumbnails' | 'unindexed' | 'unreadable' | 'unrecognized'}`
  | `check.repaired.${'recovered' | 'found' | 'remaining' | 'thumbnails'}`;

export function describeCheckScope({ mode, itemCount }: CheckSummary): string {
  return t(`check.scope.${mode}`, { count: itemCount });
}

export function describeCheckResult(report: CheckSummary): string {
  if (report.isIndexLost) return t('check.result.indexLost');
  const count = report.damagedItems.length;
  if (count > 0) return t('check.result.damagedItems', { count });
  return hasDamage(report) ? t('check.result.failed') : t('check.result.passed');
}

function describeTotal(key: TotalKey, total: number): string[] {
  return total > 0 ? [t(key, { total })] : [];
}

/** One sentence for each finding other than damaged items, which the caller names. */
export function describeFindings(report: CheckSummary): string[] {
  if (report.isIndexLost) return [t('check.findings.indexLost')];
  return [
    ...report.damagedFiles.map((path) => t('check.findings.damagedFile', { path })),
    ...describeTotal('check.findings.damagedThumbnails', report.damagedThumbnailItems.length),
    ...describeTotal('check.findings.unindexed', report.unindexedCount),
    ...describeTotal('check.findings.unreadable', report.unreadableCount),
    ...describeTotal('check.findings.unrecognized', report.unrecognizedBlobs.length),
  ];
}

function describeBackupRepair({ fromBackup }: RepairSummary): string[] {
  if (!fromBackup) return [];
  const { rebuild, omittedItems, replacedItems, unavailableCount } = fromBackup;
  return [
    rebuild !== null &&
      joinSentences([
        t('check.repaired.rebuiltFromBackup', { count: rebuild.backupItemCount }),
        rebuild.newerItemCount > 0 &&
          t('check.repaired.newerKept', { count: rebuild.newerItemCount }),
        t('check.repaired.editsLost'),
      ]),
    omittedItems.length > 0 && t('check.repaired.omitted', { names: formatNames(omittedItems) }),
    replacedItems.length > 0 && t('check.repaired.replaced', { names: formatNames(replacedItems) }),
    unavailableCount > 0 && t('check.repaired.unavailable', { count: unavailableCount }),
  ].filter((sentence) => sentence !== false);
}

export function describeRepair(report: RepairSummary): string[] {
  const sentences = report.wasIndexRebuilt
    ? [
        t('check.repaired.rebuilt', { count: report.recoveredItemCount }),
        t('check.repaired.rebuildLosses'),
      ]
    : [
        ...report.restoredFiles.map((path) => t('check.repaired.restoredFile', { path })),
        ...describeTotal('check.repaired.recovered', report.recoveredItemCount),
      ];
  return [
    ...describeBackupRepair(report),
    ...sentences,
    ...describeTotal('check.repaired.found', report.repairedItems.length),
    ...describeTotal('check.repaired.remaining', report.remaining.damagedItems.length),
    ...describeTotal('check.repaired.thumbnails', report.regeneratedThumbnailCount),
  ];
}

export function describeCheckStop(
  { kind }: CheckInput,
  { stopCode, damagedCount }: Extract<CheckOutcome, { stopCode: string }>,
): { title: string; message: string } {
  // The reason is last, because "Drive full" has no full stop.
  const message = joinSentences([
    damagedCount > 0 && t('check.stop.damagedItems', { count: damagedCount }),
    stopCode !== 'cancelled' && describeBackupStopCode(stopCode),
  ]);
  return { title: t(`check.stopTitles.${kind}`), message };
}
