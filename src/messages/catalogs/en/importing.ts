import type { ImportStatus, OriginalOutcome } from '../../../services/import/import-entry';
import type { SourceErrorCode } from '../../../services/import/source-error';

export const importing = {
  screen: {
    // A noun.
    title: 'Import',
    continuesAfterLock: 'If the vault locks, the import continues when you unlock it.',
    cancelled: 'Import cancelled.',
    emptyRecentlyDeleted: 'Empty Recently deleted ({{size}})',
  },
  outcome: {
    cancelledTitle: 'Import cancelled',
    stoppedTitle: 'Import stopped',
  },
  // Parts of a list: "12 files imported, 3 already in the vault, 1 failed". Those without a noun
  // count files. An info file is a JSON file of Google Takeout with a photo's date and caption.
  counts: {
    imported_one: '{{count}} file imported',
    imported_other: '{{count}} files imported',
    repaired_one: '{{count}} repaired',
    repaired_other: '{{count}} repaired',
    skipped_one: '{{count}} already in the vault',
    skipped_other: '{{count}} already in the vault',
    addedLocations_one: '{{count}} location added',
    addedLocations_other: '{{count}} locations added',
    applied_one: '{{count}} info file applied',
    applied_other: '{{count}} info files applied',
    unmatched_one: '{{count}} info file unmatched',
    unmatched_other: '{{count}} info files unmatched',
    failed_one: '{{count}} failed',
    failed_other: '{{count}} failed',
  },
  // Chips that filter the list of files.
  filters: {
    all: 'All {{fileCount}}',
    missing: 'Not imported {{fileCount}}',
    kept: 'Still on phone {{fileCount}}',
    external: 'Stored elsewhere {{fileCount}}',
  },
  // The state of one file, under its name.
  statuses: {
    waiting: 'Waiting',
    importing: 'Importing',
    written: 'Saving',
    imported: 'Imported',
    // The file replaced a damaged copy in the vault.
    repaired: 'Repaired its item',
    skipped: 'Already in the vault',
    matched: 'Info file, not applied yet',
    applied: 'Info file, applied',
    unmatched: 'No photo or video matches this info file',
    failed: 'Not imported',
  } as const satisfies Record<ImportStatus, string>,
  row: {
    mergedRepeat: 'Repeated in the export, stored once',
    locationAdded: 'Location added',
    // A status from above, and then whole sentences.
    statusWithDetails: '{{status}}. {{details}}',
    notUpdated: 'It was not updated from its original.',
    sizeMismatch: 'Its source reported another size ({{size}}).',
    mayLackLocation: 'Its location may be missing.',
  },
  // "It" is the file that is named above the sentence.
  sourceErrors: {
    accessRevoked: 'Keepstick is not allowed to read it.',
    driveRemoved: 'Its drive was removed.',
    notFound: 'It was not found.',
    unreadable: 'It could not be read.',
    changed: 'It changed during the import.',
    copyMissing: 'Its copy is no longer in the vault.',
    copyDiffers: 'It no longer matches its copy in the vault.',
    copyUnreadable: 'Its copy on the drive could not be read back.',
    notArchive: 'It is not a ZIP file.',
    archiveTruncated: 'The ZIP file is incomplete. Download or copy it again.',
    archiveDamaged: 'The ZIP file is damaged. Download or copy it again.',
    archiveEncrypted:
      'The ZIP file is encrypted with a password. Unpack it with another app first.',
    archiveSpanned:
      'The ZIP file is one piece of a split archive. Unpack it with another app first.',
    archiveNotSeekable:
      'The app that holds the ZIP file only streams it. Save it to the phone first.',
    unsupportedCompression:
      'The ZIP file uses a compression that Keepstick cannot read. Unpack it with another app first.',
    tooManyEntries: 'The ZIP file holds more than {{maxEntryCount}} files and folders.',
    excessiveExpansion: 'The ZIP file would expand to more than {{maxRatio}} times its size.',
    entryDamaged: 'It is damaged inside its ZIP file.',
  } as const satisfies Record<SourceErrorCode, string>,
  notices: {
    denied_one: 'Keepstick is no longer allowed to read {{count}} file. Choose or share it again.',
    denied_other:
      'Keepstick is no longer allowed to read {{count}} files. Choose or share them again.',
    unmatched_one:
      '{{count}} info file matches no photo or video. If its photo is in another part of the export, it is applied when you import that part.',
    unmatched_other:
      '{{count}} info files match no photo or video. If their photos are in another part of the export, they are applied when you import that part.',
    external_one:
      '{{count}} original stays in place. Keepstick deletes only from this phone’s own storage, never from a cloud, a drive or another app.',
    external_other:
      '{{count}} originals stay in place. Keepstick deletes only from this phone’s own storage, never from a cloud, a drive or another app.',
  },
  duplicates: {
    question_one: 'Import {{count}} duplicate?',
    question_other: 'Import {{count}} duplicates?',
    explanation_one: 'The vault has an identical file.',
    explanation_other: 'The vault has an identical file for each.',
    skip: 'Skip',
    importAnyway: 'Import anyway',
    skipped_one: '{{count}} duplicate was skipped.',
    skipped_other: '{{count}} duplicates were skipped.',
  },
  // An original is the file on the phone from which a copy in the vault was made.
  deletion: {
    originals: {
      question: 'Delete originals from phone?',
      delete: 'Delete originals',
      keep: 'No, keep them',
      confirmTitle_one: 'Delete {{count}} original?',
      confirmTitle_other: 'Delete {{count}} originals?',
      confirm_one: 'Delete {{count}} original',
      confirm_other: 'Delete {{count}} originals',
      deleted_one: '{{count}} original deleted',
      deleted_other: '{{count}} originals deleted',
    },
    archives: {
      question_one: 'Delete the ZIP file from phone?',
      question_other: 'Delete the ZIP files from phone?',
      delete_one: 'Delete ZIP file',
      delete_other: 'Delete ZIP files',
      keep_one: 'No, keep it',
      keep_other: 'No, keep them',
      confirmTitle_one: 'Delete {{count}} ZIP file?',
      confirmTitle_other: 'Delete {{count}} ZIP files?',
      confirm_one: 'Delete {{count}} ZIP file',
      confirm_other: 'Delete {{count}} ZIP files',
      deleted_one: '{{count}} ZIP file deleted',
      deleted_other: '{{count}} ZIP files deleted',
    },
    // Follows "2 originals deleted" or "2 ZIP files deleted" in a list.
    kept_one: '{{count}} still on the phone',
    kept_other: '{{count}} still on the phone',
    explanation: 'Each copy is read back and checked first.',
    verified:
      'The copies were read back from the drive and match. They will be your only copies unless you make a backup.',
    verifiedFromCache:
      'The copies match, but the drive itself could not be re-read: this phone may have answered from its memory. A faulty drive would go unnoticed, so make a backup first.',
    interrupted: 'Deleting the originals was interrupted.',
    readBackFailed:
      'The drive did not return what was written to it, and may be faulty. Keep your originals and run Check vault.',
  },
  originalOutcomes: {
    deleted: 'Original deleted.',
    unconfirmed: 'The app closed while its original was being deleted.',
    notOnPhone: 'Original kept: it may be stored outside this phone.',
    notAllowed: 'Original kept: Keepstick is not allowed to delete it.',
    differs: 'Original kept: it differs from the copy in the vault.',
    notInVault: 'Original kept: its copy is no longer in the vault.',
    failed: 'Original kept: it could not be deleted.',
  } as const satisfies Record<OriginalOutcome, string>,
  // A location is where a photo was taken.
  locations: {
    redacted_one:
      'Android may have removed the location from {{count}} copy, so its original stays.',
    redacted_other:
      'Android may have removed the location from {{count}} copies, so their originals stay.',
    add: 'Add locations',
    requestTitle: 'Keep photo locations?',
    requestMessage:
      'Android removes the location from imported photos and videos unless you allow access to them. Keepstick still reads only the files that you choose.',
    settingsTitle: 'Allow access in Settings?',
    // Use the names that Android's own Settings app has in this language.
    settingsMessage:
      'Android removes the location from imported photos and videos, and no longer asks about it. Under Permissions, allow Photos and videos (Files and media on older phones).',
    openSettings: 'Open Settings',
  },
  unpacking: {
    question_one: 'Unpack {{count}} ZIP file?',
    question_other: 'Unpack {{count}} ZIP files?',
    takeoutHint:
      'A Google Takeout keeps its dates and albums. You can choose all of its parts together.',
    unpack: 'Unpack',
    unpackDescription: 'Imports the photos, videos and other files inside.',
    keep: 'Keep zipped',
    keepDescription: 'Stores each ZIP file as one item.',
    failureTitle: 'Nothing was imported',
    failure: '“{{name}}” cannot be unpacked.',
    acknowledge: 'OK',
  },
  preview: {
    title: 'Ready to import',
    contents: 'Contents',
    photos: 'Photos',
    videos: 'Videos',
    otherFiles: 'Other files',
    deleted: 'Of these, for Recently deleted',
    skippedFiles: 'Skipped files',
    requiredSpace: 'Space needed',
    noSpace: 'The drive does not have enough space.',
  },
  directory: {
    title: 'Import a folder',
    // Download is Android's folder, and "Import files" is an entry of the Add menu.
    downloadHint: 'For ZIP files and for files in Download, use Import files.',
    knownTitle: 'Import from “{{name}}”',
    importNew: 'Import new files',
  },
  share: {
    title_one: 'Import {{count}} file',
    title_other: 'Import {{count}} files',
    unwritableTitle: 'Cannot import into this vault',
    indexUnreadable: 'The list of items could not be read.',
    filesWait: 'The files wait until you unlock a vault that can be changed.',
    keepWaiting: 'Keep waiting',
    cancel: 'Cancel import',
    empty: 'Nothing to import. The other app shared no readable file.',
  },
} as const;
