import type { BiometricAvailability } from '../../../ports/biometric-key-store';
import type { DeviceSettings } from '../../../services/session/device-settings';

export const settings = {
  title: 'Settings',
  security: {
    title: 'Security',
    footer:
      'The vault always locks when you leave the app, turn the screen off or unplug the drive.',
  },
  autoLock: {
    title: 'Auto-lock',
    message:
      'How long the vault stays open without a touch. With “Immediately”, that is 30 seconds.',
    immediately: 'Immediately',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
  },
  fingerprint: {
    title: 'Fingerprint unlock',
    // The state of a switch.
    off: 'Off',
    enable: 'Turn on fingerprint unlock',
    enableMessage:
      'Every fingerprint saved on this phone will open the vault. You still need the password on other devices.',
    inBackup: 'Cannot be changed in a backup.',
  },
  fingerprintUnavailable: {
    notEnrolled: 'Add a fingerprint to this phone first.',
    unsupported: 'This phone has no suitable sensor.',
  } as const satisfies Record<Exclude<BiometricAvailability, 'available'>, string>,
  erase: {
    title: 'Erase after failed attempts',
    threshold: 'Attempts before erase',
    warning:
      'After this many wrong passwords in a row, everything in the vault is deleted for good. Anyone who holds the drive can cause this, so keep a backup.',
    // Under a large number from 5 to 20.
    unit: 'attempts',
    decrease: 'Fewer attempts',
    increase: 'More attempts',
    enable_one: 'Erase after {{count}} failed attempt',
    enable_other: 'Erase after {{count}} failed attempts',
    enableMessage: 'Enter the vault’s password to confirm.',
    disable: 'Turn off erase',
    disableMessage: 'Wrong passwords will no longer erase the vault, however many are tried.',
  },
  password: {
    change: 'Change password',
    current: 'Current password',
    currentMissing: 'Enter your current password.',
    wrong: 'Wrong password.',
    confirm: 'Confirm',
    backupsUnchanged: 'Existing backups keep the old password until you update them.',
    fingerprintEnds: 'Fingerprint unlock will be turned off.',
    changed: 'Password changed',
    // Followed by a sentence with the reason.
    notChanged: 'The password change did not finish.',
  },
  vault: {
    title: 'Vault',
    rename: 'Rename vault',
  },
  storage: {
    title: 'Storage',
    footer: 'Used space includes items in Recently deleted.',
    // The drive or folder that holds the vault.
    location: 'Location',
    usage: 'Space used by this vault',
    used: '{{size}} used',
    usedUnknown: 'Size unknown',
    free: '{{size}} free',
    freeUnknown: 'Free space unknown',
    low: 'Space is running out. Empty Recently deleted, or remove other files.',
  },
  app: {
    title: 'App',
    appearance: 'Appearance',
    // Starts the app on the screen called Papers.
    openOnPapers: 'Open on Papers',
    // A service counter, where a clerk can see the phone.
    openOnPapersHint: 'No photo shows when you unlock at a counter.',
  },
  appearance: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  } as const satisfies Record<DeviceSettings['appearance'], string>,
  deletion: {
    title: 'Delete vault',
    warning:
      'This deletes {{name}} and everything in it, including Recently deleted. It cannot be undone. Backups, other copies and your other files stay as they are.',
    warningUnnamed:
      'This deletes the vault and everything in it, including Recently deleted. It cannot be undone. Backups, other copies and your other files stay as they are.',
    allBackedUp:
      'Every item outside Recently deleted has a verified backup. A backup opens with the password that you had when it was last updated.',
    notBackedUp_one: '{{count}} item has no verified backup.',
    notBackedUp_other: '{{count}} items have no verified backup.',
    backupUnknown: 'The list of items cannot be read, so some items may have no verified backup.',
    checking: 'Checking which items are backed up.',
    taskRunning: 'A task is still running. Wait until it has finished, or cancel it.',
    itemsAdded: 'Items were added after the move. Move the vault again first.',
    nextCopy: 'The copy on {{location}} stays, and opens next.',
    // Typed by the user: one short, common word in capitals. Keep DELETE in Japanese, since the
    // field asks the keyboard for no suggestions, which can turn off kanji conversion.
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type {{word}} to confirm',
    confirmationMissing: 'Type the word {{word}}.',
    submit: 'Delete vault for good',
    copyIncomplete:
      'Nothing was deleted. {{location}} must be plugged in, and still hold every item of this vault.',
    captureUnsaved:
      'Nothing was deleted. {{name}} may be missing from your other copy, and could not be kept on this phone. Free some space, or delete that item first.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
  },
  aboutSection: {
    permissions: 'Permissions',
    encryption: 'Encryption',
    devices: 'Other devices',
    limits: 'Limits',
    // Acknowledgements.
    credits: 'Credits',
  },
  aboutTopic: {
    network: {
      title: 'No internet permission',
      text: 'Keepstick cannot reach any network. It has no accounts, ads, analytics or purchases.',
    },
    files: {
      title: 'Only the files you choose',
      text: 'It reads only the folders and files that you pick or share. It asks for photo location access only so that imported photos keep their location.',
    },
    camera: {
      title: 'Camera and microphone',
      text: 'Requested when you first use them. Captures go into the vault, never to the phone’s gallery.',
    },
    content: {
      title: 'Content, names, folders and dates',
      text: 'Encrypted with XChaCha20-Poly1305. The key is protected by your password with Argon2id. Both come from libsodium.',
    },
    finder: {
      title: 'What a finder of the drive sees',
      text: 'The number of files, their approximate sizes and when they were written.',
    },
    portability: {
      title: 'Not tied to this phone',
      text: 'A vault on a drive also opens on another phone with Keepstick, or on a computer with Keepstick’s command-line tool. You need only the drive and your password.',
    },
    lostPassword: {
      title: 'A lost password cannot be recovered',
      text: 'Nobody can reset it or open the vault without it.',
    },
    backup: {
      title: 'A vault is not a backup',
      text: 'Drives fail and get lost. Keep a verified backup somewhere else.',
    },
    originals: {
      title: 'Originals stay where they are',
      text: 'Adding an item does not delete it from its source unless you ask.',
    },
    malware: {
      title: 'A compromised phone',
      text: 'Keepstick cannot protect an unlocked vault from malware on the phone.',
    },
    erase: {
      title: 'Erase only deters guessing',
      text: 'Someone who copies the drive can keep trying. A strong password is what protects it.',
    },
    placeNames: {
      title: 'Place names',
      text: 'From GeoNames, under the CC BY 4.0 licence. The list is part of the app, so no location is sent anywhere.',
    },
  },
} as const;
