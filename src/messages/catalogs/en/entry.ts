import type { BiometricErrorCode } from '../../../ports/biometric-key-store';
import type { PasswordChangeOutcome } from '../../../services/session/device-settings';
import type { LocationStatus } from '../../../services/session/list-locations';

export const entry = {
  // The product's name: do not translate.
  appName: 'Keepstick',
  tagline: 'Private photos and papers on your own USB drive.',
  acknowledge: 'OK',
  waitingFiles_one: '{{count}} file is waiting to be imported.',
  waitingFiles_other: '{{count}} files are waiting to be imported.',
  welcome: {
    encryption: 'Everything stays encrypted on your drive.',
    offline: 'No internet access and no account.',
    lostPassword: 'A lost password cannot be recovered.',
    chooseDrive: 'Choose a drive',
    searching: 'Looking for drives',
    noDrive: 'No USB drive detected. Plug one in or use phone storage.',
    usePhoneStorage: 'Use phone storage',
    accessRevoked: 'Keepstick no longer has access to {{location}}. Choose it again.',
    vaultMissing:
      '{{location}} no longer holds your vault. If you moved it, choose its new folder. Otherwise check the drive on a computer, or open a backup.',
  },
  location: {
    // The app's private storage. Both names also fill {{location}} in other messages.
    phoneStorage: 'Phone storage',
    // The start of a path: "This phone / Documents".
    sharedStorage: 'This phone',
    readOnly: 'Read-only',
    state: {
      ready: 'Has a vault',
      absent: 'No vault',
      accessRevoked: 'Tap to allow access',
      driveRemoved: 'Cannot be read',
      failed: 'Vault cannot be opened',
    } as const satisfies Record<LocationStatus['state'], string>,
  },
  // {{location}} is the name of a drive or a folder.
  choice: {
    title: 'Choose a vault',
    foundTitle: 'Vault found',
    foundVault: '{{location}} holds a vault.',
    foundBackup: '{{location}} holds a backup.',
    open: 'Open vault',
    absentTitle: 'No vault found',
    absent: '{{location}} has no vault yet.',
    otherFilesKept: 'Creating one leaves its other files as they are.',
    create: 'Create a vault',
    readOnly: 'No vault found. A vault cannot be created on a read-only drive.',
    phoneStorageWarning:
      'Uninstalling Keepstick or clearing its data deletes a vault in phone storage.',
  },
  create: {
    title: 'Create vault',
    nameLabel: 'Vault name',
    nameMissing: 'Enter a name for the vault.',
    nameTooLong_one: 'Use at most {{count}} character.',
    nameTooLong_other: 'Use at most {{count}} characters.',
    acknowledgement: 'I understand a lost password cannot be recovered.',
    acknowledgementMissing: 'Tick the box to continue.',
  },
  unlock: {
    title: 'Vault locked',
    submit: 'Unlock',
    passwordMissing: 'Enter your password.',
    saving: 'Saving your last changes first.',
    phoneStorageUnreadable: 'Phone storage could not be read.',
    readOnly: '{{location}} is read-only. The vault opens view-only.',
    driveFailing:
      '{{location}} has failed twice in a row. The vault opens view-only, so that you can back it up or export it.',
    backupFile: 'A backup file opens view-only, with the password that you used when you made it.',
    deletingTitle: 'Deleting vault',
    deletingHint: 'A large vault can take several minutes.',
  },
  attempts: {
    failed: 'Failed attempts: {{failedCount}} of {{threshold}}',
    remaining_one: '{{count}} attempt remains before this vault is erased.',
    remaining_other: '{{count}} attempts remain before this vault is erased.',
    interrupted: 'An attempt cut off by unplugging the drive or closing the app counts as failed.',
    uncounted: 'Wrong passwords are not counted while the vault is view-only, and erase nothing.',
  },
  olderPassword: {
    backup:
      'This is a backup. If you have changed your password since it was last updated, try the older one.',
    unknown:
      'If this is a backup, it may have an older password: the one you had when it was last updated.',
  },
  passwordChange: {
    changed: 'Your password was changed. Use the new one.',
    unchanged: 'Your last password change did not finish. Use the password you had before it.',
  } as const satisfies Record<PasswordChangeOutcome, string>,
  fingerprint: {
    promptTitle: 'Unlock your vault',
    buttonLabel: 'Unlock with fingerprint',
    caption: 'Use fingerprint',
    invalidated:
      'Fingerprint unlock was turned off because the password or the fingerprints on this phone changed. Enter your password.',
  },
  fingerprintError: {
    lockedOut: 'Too many fingerprint attempts. Use your password for now.',
    promptFailed: 'The fingerprint could not be checked. Enter your password.',
  } as const satisfies Record<BiometricErrorCode, string>,
  purge: {
    failed: 'Some unencrypted temporary files could not be deleted from this phone.',
    failedAgain: 'They still cannot be deleted. Restart the phone, then open Keepstick.',
  },
  // "here" is shown for the vault that the user has just left; "elsewhere" names its drive.
  erase: {
    deletionRequested: {
      here: 'The vault may not have been deleted. Plug its drive back in to find out.',
      elsewhere:
        'The vault on {{location}} may not have been deleted. Plug its drive back in to find out.',
    },
    deletionAborted: {
      here: 'The vault was not deleted, because the deletion was interrupted or could not be saved. Its items are still there. Unlock it to try again.',
      elsewhere:
        'The vault on {{location}} was not deleted, because the deletion was interrupted or could not be saved. Its items are still there. Unlock it to try again.',
    },
    deleting: {
      here: 'The vault is being deleted. To finish, its drive must be plugged in and not read-only.',
      elsewhere:
        'The vault on {{location}} is being deleted. To finish, its drive must be plugged in and not read-only.',
    },
    deleted: {
      here: 'The vault was deleted.',
      elsewhere: 'The vault on {{location}} was deleted.',
    },
    erasing: {
      here: 'The vault is being erased after too many failed attempts. To finish, its drive must be plugged in and not read-only.',
      elsewhere:
        'The vault on {{location}} is being erased after too many failed attempts. To finish, its drive must be plugged in and not read-only.',
    },
    erased: {
      here: 'The vault was erased after too many failed attempts.',
      elsewhere: 'The vault on {{location}} was erased after too many failed attempts.',
    },
  },
} as const;
