import { formatCount, formatDateTime, formatNumber } from './format';
import { formatFolderPath } from './format-name';
import {
  BackupError,
  type BackupErrorCode,
  type BackupRecord,
  type DestinationAddress,
  type DestinationErrorCode,
  type DestinationRecord,
  type VerifyErrorCode,
} from '../lib/vault';
import type { VolumeMonitor } from '../ports/volume-monitor';
import type { BackupInput, BackupOutcome } from '../services/backup/backup-operation';
import { BackupSourceError, type BackupSourceErrorCode } from '../services/backup/backup-sources';
import type { BackupSummary } from '../services/backup/backup-summary';
import { locationSchema } from '../services/session/device-settings';
import { getVaultLocation } from '../services/session/vault-source';
import { describeOutputError } from './export-messages';
import { formatNames } from './list-messages';
import { describeStopCode } from './operation-messages';
import { formatLocationName } from './session-messages';

export const BACK_UP_AGAIN_MESSAGE = 'Back up again to replace what is damaged.';
export const NEWER_COPY_MESSAGE = 'This drive has a newer backup of this vault.';
export const NEWER_SOURCE_MESSAGE =
  'This vault was changed by a newer version. Update Keepstick to back it up or restore it.';

export const DESTINATION_ERROR_MESSAGES: Readonly<Record<DestinationErrorCode, string>> = {
  source: 'The destination is the vault that you are backing up.',
  otherVault: 'The destination holds a different vault.',
  notBackup: 'The destination holds a copy of this vault that is not a backup.',
  unreadable: 'The destination holds a vault that cannot be read.',
  newerVersion: 'The destination holds a vault that only a newer version of Keepstick can update.',
  unknownHistory:
    'The destination holds a backup that is not in this vault’s history. It may have newer items, which updating it would delete.',
};

const ERROR_MESSAGES: Readonly<Record<string, string>> = {
  ...Object.fromEntries(
    Object.entries(DESTINATION_ERROR_MESSAGES).map(([code, message]) => [
      code,
      `${message} Choose a new folder beside it.`,
    ]),
  ),
  backupIndexDamaged:
    'The list of items in this backup is damaged. Restore it to another folder, and repair from there.',
  backupKeysLost: 'The keys of this backup are damaged, so it cannot be restored. Back up again.',
  backupOfOtherVault: 'This is a backup of a different vault.',
  destinationFaulty: 'The destination did not keep what was written. Use another drive.',
  destinationOccupied:
    'The destination already holds a vault, which a restore never replaces. Choose another drive or folder.',
  fileExists: 'A backup never overwrites a file.',
  firstPartMissing: 'The first part of this backup is missing. Select all of its numbered parts.',
  newerSource: NEWER_SOURCE_MESSAGE,
  noBackupFound: 'No backup was found in this folder.',
  notBackupFile: 'This is not a Keepstick backup file.',
  notSeekable: 'This file cannot be opened where it is. Copy it to the phone or a drive first.',
  passwordChanged: 'Its password has changed since you entered it. Verify it again.',
  removalRequired:
    'The destination has room only if the items that you deleted permanently are removed from it first.',
  severalFiles: 'Select one backup file, or the numbered parts of one.',
  vaultIsNotBackup: 'This is a vault, not a backup.',
} satisfies Record<Exclude<BackupErrorCode, DestinationErrorCode> | BackupSourceErrorCode, string>;

const SUCCESS_TITLES = {
  backup: 'Verification passed',
  verification: 'Verification passed',
  restore: 'Vault restored',
  copy: 'Vault copied',
};

const STOP_TITLES: Readonly<Record<BackupInput['kind'], string>> = {
  driveBackup: 'The backup did not finish',
  fileBackup: 'The backup did not finish',
  restore: 'The vault was not copied',
  verification: 'The backup could not be verified',
};

export function describeBackupError(error: unknown): string | null {
  if (!(error instanceof BackupError || error instanceof BackupSourceError)) return null;
  const message = describeBackupStopCode(error.code);
  return error instanceof BackupError && error.fileName !== undefined
    ? `${error.fileName} already exists. ${message}`
    : message;
}

export function describeBackupStopCode(code: string): string {
  return ERROR_MESSAGES[code] ?? describeStopCode(code);
}

export function describeBackupStop(
  { kind }: BackupInput,
  { stopCode, outputError }: Extract<BackupOutcome, { stopCode: string }>,
): { title: string; message: string } {
  const message = outputError ? describeOutputError(outputError) : describeBackupStopCode(stopCode);
  return { title: STOP_TITLES[kind], message };
}

export function describeVerifyError({
  verifyError,
  damagedItemCount = 0,
  damagedFileName,
}: Pick<BackupRecord, 'verifyError' | 'damagedItemCount' | 'damagedFileName'>): string {
  const messages: Readonly<Record<string, string>> = {
    damagedItems: `${formatCount(damagedItemCount, 'item')} could not be read.`,
    damagedFile: `The file "${damagedFileName}" in the backup is damaged.`,
    damagedIndex: 'The list of items in the backup is damaged.',
    rebuiltIndex:
      'The list of items was damaged. It was rebuilt from the readable files, with the names, folders and dates they had at import.',
    unopenable: 'The backup does not open with your password. The destination may be faulty.',
    missing: 'The backup is gone, replaced or unreadable.',
    promoted: 'This backup became the vault.',
  } satisfies Record<VerifyErrorCode, string>;
  return messages[verifyError ?? ''] ?? 'Verification failed';
}

/** Tells damage in the vault, which no further backup can fix, from a faulty destination. */
function describeNewBackup(summary: BackupSummary): string[] {
  const { fileNames, damagedCount, damagedSourceCount, replacedItems, isCacheBypassed } = summary;
  return [
    fileNames.length === 1 && `Saved as ${fileNames[0]}.`,
    fileNames.length > 1 &&
      `Saved in ${fileNames.length} parts, from ${fileNames[0]}. Keep them together.`,
    damagedSourceCount > 0 &&
      `${formatCount(damagedSourceCount, 'item is', 'items are')} damaged in the vault itself. Keep your earlier backups, and use Check vault to repair from one.`,
    damagedCount > damagedSourceCount &&
      'The destination did not keep what was written. Back up again, and replace the drive if this happens again.',
    replacedItems.length > 0 &&
      `Damaged in the backup, and copied again: ${formatNames(replacedItems)}.`,
    !isCacheBypassed &&
      'The destination itself could not be re-read, so the check may have used a cache. To be sure of a drive, plug it in again and verify the backup.',
  ].filter((note) => note !== false);
}

function describeNotes(summary: BackupSummary, isOpenBackup: boolean): string[] {
  if (summary.operation === 'backup') return describeNewBackup(summary);
  if (summary.operation === 'verification')
    return summary.hasPassed || isOpenBackup ? [] : [BACK_UP_AGAIN_MESSAGE];
  if (summary.damagedCount === 0) return [];
  return [
    'The damaged items stay listed in the restored vault, so that Check vault can repair them from another backup.',
  ];
}

/** `isOpenBackup` is set if the session shows the backup itself, from which it cannot be made again. */
export function describeBackupResult(
  summary: BackupSummary,
  isOpenBackup = false,
): { title: string; message: string; notes: string[] } {
  const { operation, itemCount, damagedCount } = summary;
  const notes = describeNotes(summary, isOpenBackup);
  const itemsText = formatCount(itemCount, 'item');
  if (summary.hasPassed) {
    return {
      title: SUCCESS_TITLES[operation],
      message: `${itemsText} decrypted and checked.`,
      notes,
    };
  }
  const isRestore = operation === 'restore' || operation === 'copy';
  const intactText = `${formatNumber(itemCount - damagedCount)} of ${itemsText}`;
  const isSourceDamage =
    summary.structureError === null && summary.damagedSourceCount === damagedCount;
  const backupTitle = isSourceDamage ? `Backed up ${intactText}` : 'Verification failed';
  return {
    title: isRestore ? `Restored ${intactText}` : backupTitle,
    message: describeVerifyError({
      verifyError: damagedCount > 0 ? 'damagedItems' : summary.structureError,
      damagedItemCount: damagedCount,
      damagedFileName: summary.damagedFiles[0],
    }),
    notes,
  };
}

export function formatUnprotectedCount(itemCount: number): string {
  return `${formatCount(itemCount, 'item has', 'items have')} no verified backup`;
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
  return `${formatDateTime(new Date(createdAt))} · ${formatCount(itemCount, 'item')}`;
}

export function describeRemoval(itemCount: number): string {
  return `This removes ${formatCount(itemCount, 'item')} from the backup: what you have deleted permanently since.`;
}

/** `absentCount` is the number of the vault's items that `destination` does not hold. */
export function describeDestinationState(
  destination: DestinationRecord,
  absentCount: number,
): string {
  const { verifiedAt, verifyError, pendingCheck } = destination;
  if (verifiedAt === null) return 'Not verified, so it does not count';
  if (verifyError !== null && verifyError !== 'damagedItems') {
    const reason =
      verifyError === 'damagedFile'
        ? 'A file in the backup is damaged.'
        : describeVerifyError(destination);
    return `Failed. ${reason}`;
  }
  const absentText =
    verifyError === null
      ? `Lacks ${formatCount(absentCount, 'item')}`
      : `${formatCount(absentCount, 'item')} damaged or absent`;
  return [
    absentCount > 0 ? absentText : 'Has every item',
    `Verified ${formatDateTime(new Date(verifiedAt))}`,
    pendingCheck && `${formatCount(pendingCheck.itemCount, 'older item')} to check again`,
  ]
    .filter(Boolean)
    .join(' · ');
}
