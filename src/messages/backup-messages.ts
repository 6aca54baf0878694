import {
  BackupError,
  isBackupFinished,
  listBackupHistory,
  listDestinations,
  type BackupRecord,
  type DestinationAddress,
  type DestinationErrorCode,
  type DestinationRecord,
  type VaultIndex,
  type VerifyErrorCode,
} from '../lib/vault';
import type { VolumeMonitor } from '../ports/volume-monitor';
import type { BackupInput, BackupOutcome } from '../services/backup/backup-operation';
import { BackupSourceError } from '../services/backup/backup-sources';
import type { BackupSummary } from '../services/backup/backup-summary';
import { locationSchema } from '../services/session/device-settings';
import { getVaultLocation } from '../services/session/vault-source';
import { backup } from './catalogs/en/backup';
import { describeOutputError } from './export-messages';
import { formatDateTime } from './format';
import { formatFolderPath } from './format-name';
import { formatNames, joinSentences } from './list-messages';
import { describeStopCode } from './operation-messages';
import { formatLocationName } from './session-messages';
import { t } from './translate';

export function isDestinationErrorCode(code: string): code is DestinationErrorCode {
  return code in backup.destinationErrors;
}

function isBackupErrorCode(code: string): code is keyof typeof backup.errors {
  return code in backup.errors;
}

export function describeBackupError(error: unknown): string | null {
  if (!(error instanceof BackupError || error instanceof BackupSourceError)) return null;
  const name = error instanceof BackupError && error.fileName;
  return joinSentences([
    name && t('backup.errorDetails.existingFile', { name }),
    describeBackupStopCode(error.code),
  ]);
}

export function describeBackupStopCode(code: string): string {
  if (isDestinationErrorCode(code)) {
    return joinSentences([
      t(`backup.destinationErrors.${code}`),
      t('backup.errorDetails.chooseNewDirectory'),
    ]);
  }
  return isBackupErrorCode(code) ? t(`backup.errors.${code}`) : describeStopCode(code);
}

export function describeBackupStop(
  { kind }: BackupInput,
  { stopCode, outputError }: Extract<BackupOutcome, { stopCode: string }>,
): { title: string; message: string } {
  const message = outputError ? describeOutputError(outputError) : describeBackupStopCode(stopCode);
  return { title: t(`backup.stopTitles.${kind}`), message };
}

export function describeVerifyError({
  verifyError,
  damagedItemCount = 0,
  damagedFileName = '',
}: Pick<BackupRecord, 'verifyError' | 'damagedItemCount' | 'damagedFileName'>): string {
  // A newer release may have stored a code that this one does not know.
  const code = verifyError as VerifyErrorCode | null;
  switch (code) {
    case 'damagedItems':
      return t('backup.verifyErrors.damagedItems', { count: damagedItemCount });
    case 'damagedFile':
      return t('backup.verifyErrors.damagedFile', { name: damagedFileName });
    default:
      return code && code in backup.verifyErrors
        ? t(`backup.verifyErrors.${code}`)
        : t('backup.result.failed');
  }
}

/** Tells damage in the vault, which no further backup can fix, from a faulty destination. */
function describeNewBackup(summary: BackupSummary): string[] {
  const { fileNames, damagedCount, damagedSourceCount, replacedItems, isCacheBypassed } = summary;
  const [name = ''] = fileNames;
  return [
    fileNames.length === 1 && t('backup.result.savedFile', { name }),
    fileNames.length > 1 && t('backup.result.savedParts', { name, partCount: fileNames.length }),
    damagedSourceCount > 0 && t('backup.result.sourceDamage', { count: damagedSourceCount }),
    damagedCount > damagedSourceCount && t('backup.result.destinationDamage'),
    replacedItems.length > 0 && t('backup.result.replaced', { names: formatNames(replacedItems) }),
    !isCacheBypassed && t('backup.result.cachedRead'),
  ].filter((note) => note !== false);
}

function describeNotes(summary: BackupSummary, isOpenBackup: boolean): string[] {
  if (summary.operation === 'backup') return describeNewBackup(summary);
  if (summary.operation === 'verification')
    return summary.hasPassed || isOpenBackup ? [] : [t('backup.result.backUpAgain')];
  return summary.damagedCount === 0 ? [] : [t('backup.result.damageKept')];
}

function describeFailureTitle(summary: BackupSummary): string {
  const { operation, itemCount, damagedCount, damagedSourceCount, structureError } = summary;
  const counts = { intactCount: itemCount - damagedCount, count: itemCount };
  if (operation === 'restore' || operation === 'copy')
    return t('backup.result.partlyRestored', counts);
  const isSourceDamage = structureError === null && damagedSourceCount === damagedCount;
  return isSourceDamage ? t('backup.result.partlyBackedUp', counts) : t('backup.result.failed');
}

/** `isOpenBackup` is set if the session shows the backup itself, from which it cannot be made again. */
export function describeBackupResult(
  summary: BackupSummary,
  isOpenBackup = false,
): { title: string; message: string; notes: string[] } {
  const { operation, itemCount, damagedCount } = summary;
  const notes = describeNotes(summary, isOpenBackup);
  if (summary.hasPassed) {
    const message = t('backup.result.checked', { count: itemCount });
    return { title: t(`backup.result.passed.${operation}`), message, notes };
  }
  const message = describeVerifyError({
    verifyError: damagedCount > 0 ? 'damagedItems' : summary.structureError,
    damagedItemCount: damagedCount,
    damagedFileName: summary.damagedFiles[0],
  });
  return { title: describeFailureTitle(summary), message, notes };
}

/** An `itemCount` of 0 means that only edits lack a backup. */
export function describeMissingBackup(itemCount: number): string {
  return itemCount > 0
    ? t('backup.status.unprotected', { count: itemCount })
    : t('backup.status.unprotectedEdits');
}

/** The date is that of the backup, since verifying an old one adds no later edit to it. */
export function describeProtection(
  index: VaultIndex,
  secondCopies: readonly DestinationRecord[],
): string {
  const backupTimes = secondCopies.flatMap(({ backupId, endSequence, verifiedAt }) => {
    const date = index.backups.find(({ id }) => id === backupId)?.createdAt ?? verifiedAt;
    return endSequence > 0 && date ? Date.parse(date) : [];
  });
  if (backupTimes.length > 0)
    return t('backup.status.lastVerified', { date: formatDateTime(Math.max(...backupTimes)) });
  if (secondCopies.some((record) => record.verifyError !== null))
    return t('backup.status.failedHint');
  if (secondCopies.length < listDestinations(index).length)
    return t('backup.status.sameDeviceHint');
  const lastRecord = listBackupHistory(index.backups).find(isBackupFinished);
  return lastRecord?.verified && lastRecord.itemCount > 0
    ? t('backup.status.uncountedHint')
    : t('backup.status.noBackupHint');
}

/** The drive, the folder and, unless it is the default directory, the name. */
export function formatDestination(
  volumeMonitor: VolumeMonitor,
  { location, name }: DestinationAddress,
): string {
  const grantedLocation = locationSchema.safeParse(location).data;
  return grantedLocation
    ? formatLocationName(volumeMonitor, getVaultLocation(grantedLocation, name))
    : formatFolderPath(name === null ? [location.label] : [location.label, name]);
}

export function describeBackupRecord({ createdAt, itemCount }: BackupRecord): string {
  return `${formatDateTime(new Date(createdAt))} · ${t('common.itemCount', { count: itemCount })}`;
}

/** `absentCount` is the number of the vault's items that `destination` does not hold. */
export function describeDestinationState(
  destination: DestinationRecord,
  absentCount: number,
): string {
  const { verifiedAt, verifyError, pendingCheck } = destination;
  if (verifiedAt === null) return t('backup.destinations.unverified');
  if (verifyError !== null && verifyError !== 'damagedItems') {
    const reason =
      verifyError === 'damagedFile'
        ? t('backup.destinations.damagedFile')
        : describeVerifyError(destination);
    return joinSentences([t('backup.destinations.failed'), reason]);
  }
  const absentText =
    verifyError === null
      ? t('backup.destinations.absent', { count: absentCount })
      : t('backup.destinations.damagedOrAbsent', { count: absentCount });
  return [
    absentCount > 0 ? absentText : t('backup.destinations.complete'),
    t('backup.destinations.verifiedAt', { date: formatDateTime(new Date(verifiedAt)) }),
    pendingCheck && t('backup.destinations.pendingCheck', { count: pendingCheck.itemCount }),
  ]
    .filter(Boolean)
    .join('\n');
}
