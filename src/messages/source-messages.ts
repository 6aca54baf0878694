import type { FreeSpaceOutcome } from '../services/sources/free-space-operation';
import type { SourceStatus } from '../services/sources/source-checks';
import { formatBytes } from './format';
import { joinSentences } from './list-messages';
import { describeStopCode } from './operation-messages';
import { t } from './translate';

export function getImportAllText(): Record<'label' | 'description', string> {
  return {
    label: t('sources.menu.importAll'),
    description: t('sources.menu.importAllDescription'),
  };
}

export function describeSourceStatus(status: SourceStatus): string {
  const { failureCode, newCount, newBytes, unreadableCount } = status;
  if (failureCode === 'driveRemoved') return t('sources.status.driveRemoved');
  // Android reports a deleted or renamed directory as it does a missing grant.
  if (failureCode === 'accessRevoked' || failureCode === 'notFound')
    return t('sources.status.noAccess');
  if (failureCode) return t('sources.status.unreadable');
  if (newCount > 0)
    return t('sources.status.newFiles', { count: newCount, size: formatBytes(newBytes) });
  if (unreadableCount > 0)
    return t('sources.status.unreadableSubfolders', { count: unreadableCount });
  return t('sources.status.nothingNew');
}

function describeFreeSpaceStop(stopCode: string): string {
  switch (stopCode) {
    case 'cancelled':
      return t('sources.report.cancelled');
    case 'readBackFailed':
      return t('importing.deletion.readBackFailed');
    case 'cacheNotBypassed':
      return t('sources.report.cacheNotBypassed');
    default:
      return describeStopCode(stopCode);
  }
}

export function describeFreedSpace(outcome: FreeSpaceOutcome): { title: string; message: string } {
  const { freedBytes, deletedCount, keptCount, stopCode } = outcome;
  return {
    title:
      deletedCount > 0
        ? t('sources.report.freedTitle', { size: formatBytes(freedBytes) })
        : t('sources.report.nothingFreedTitle'),
    message: joinSentences([
      stopCode && describeFreeSpaceStop(stopCode),
      deletedCount > 0 && t('sources.report.deleted', { count: deletedCount }),
      keptCount > 0 && t('sources.report.kept', { count: keptCount }),
    ]),
  };
}

export function describeDeletionCheck(isCacheBypassed: boolean, hasBackup: boolean): string {
  return joinSentences([
    t('sources.confirmation.comparison'),
    !hasBackup && t('sources.confirmation.onlyCopies'),
    !hasBackup && !isCacheBypassed && t('sources.confirmation.cacheWarning'),
  ]);
}
