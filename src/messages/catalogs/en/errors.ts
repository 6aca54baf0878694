import type { NewPasswordErrorCode, VaultErrorCode, ViewOnlyReason } from '../../../lib/vault';
import type { StorageErrorCode } from '../../../ports/storage-error';

export const errors = {
  unexpected: 'Something went wrong. Try again.',
  cancelled: 'Cancelled',
  storage: {
    driveRemoved: 'Drive removed. Plug it back in to continue.',
    driveFull: 'Drive full',
    readOnly: 'This drive is read-only.',
    accessRevoked: 'Keepstick no longer has access to this location. Choose it again.',
    fileTooLarge: 'This file is too large for the drive.',
    notFound: 'The file could not be found.',
    alreadyExists: 'A file with this name already exists.',
    ioError: 'The file could not be read or written.',
  } as const satisfies Record<StorageErrorCode, string>,
  vault: {
    noVault: 'No vault was found here.',
    vaultExists: 'This location already holds a vault.',
    keyRecordsLost: 'The keys of this vault are damaged. Repair it from a backup.',
    unsupportedVersion: 'This vault was made by a newer version. Update Keepstick to open it.',
    wrongPassword: 'File damaged or wrong password',
    erased: 'The vault was erased after too many failed attempts.',
    outOfMemory: 'There is not enough free memory. Close other apps and try again.',
    indexDamaged: 'The list of items is damaged. Use Check vault to repair it.',
    blobDamaged: 'File damaged or wrong password',
    invalidChange: 'This change is no longer possible.',
    viewOnly: 'This vault is view-only.',
    locked: 'The vault is locked.',
  } as const satisfies Record<VaultErrorCode, string>,
  viewOnly: {
    backup: 'This is a backup, so it is view-only.',
    newerVersion:
      'This vault was saved by a newer version, so it is view-only. Update Keepstick to change it.',
    readOnly: 'This drive is read-only, so the vault is view-only.',
    driveFailing: 'This drive keeps failing, so the vault is view-only. Back it up now.',
  } as const satisfies Record<ViewOnlyReason | 'driveFailing', string>,
  // minLength is 10.
  newPassword: {
    tooShort: 'Use at least {{minLength}} characters.',
    blankCharacters:
      'Use at least {{minLength}} characters. Extra spaces and invisible characters do not count.',
    combinedCharacters:
      'Use at least {{minLength}} characters. An emoji or an accented letter counts as one.',
  } as const satisfies Record<NewPasswordErrorCode, string>,
  media: {
    photoTooLargeToShow: 'Photos over {{size}} cannot be shown',
    photoTooLargeToDecode: 'This photo is too large to open.',
    photoUndecodable: 'This photo format cannot be opened on this device.',
    pdfCacheFull: 'This phone has no room to open the PDF',
    videoUnfinished: 'This unfinished video cannot be played',
    motionVideoUnplayable: 'The video of this photo cannot be played.',
    faceDetectionFailed: 'Face detection failed.',
  },
} as const;
