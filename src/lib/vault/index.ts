/**
 * The vault library's only public module.
 *
 * - Without a password: `locateVault` and `inspectVault`.
 * - `createVault` and `unlockVault` return a `Vault`, which reads and changes one vault.
 * - Work on a whole vault takes a `Vault`: `backUpToDrive`, `FileBackup`, `verifyBackup`,
 *   `restoreVault`, `promoteBackup`, `checkVault`, `repairVault` and `repairFromBackup`.
 * - The rest are the types, limits and pure functions of the data model.
 */
export { FileBackup } from './backup-file/back-up-to-file';
export { getStoredParts, openBackupFile, type BackupFile } from './backup-file/open-backup-file';
export { groupParts, parsePartName } from './backup-file/part-names';
export type { BackupFilePart } from './backup-file/part-reader';
export { backUpToDrive } from './backup/back-up-to-drive';
export {
  BackupError,
  type BackupErrorCode,
  type DestinationErrorCode,
} from './backup/backup-error';
export { findOwnRecord, isBackupFinished, listBackupHistory } from './backup/backup-history';
export { getVerifyError, type BackupResult } from './backup/backup-result';
export {
  forgetDestination,
  isItemHeld,
  isSecondCopy,
  listDestinations,
  recordFailure,
} from './backup/destination-records';
export {
  findDriveDestination,
  listVaultDirectories,
  openVaultDirectory,
} from './backup/drive-destination';
export { canPromoteBackup, promoteBackup } from './backup/promote-backup';
export {
  findPossiblyDeletedItems,
  openBackupForRepair,
  repairFromBackup,
} from './backup/repair-from-backup';
export { restoreLostKeys } from './backup/restore-lost-keys';
export { restoreVault } from './backup/restore-vault';
export { openBackup, verifyBackup } from './backup/verify-backup';
export { estimateStoredBytes } from './format/blob/blob-layout';
export type { Descriptor } from './format/blob/descriptor';
export { MAX_TEXT_BYTES } from './format/blob/pack';
export { createContentHasher } from './format/crypto/content-hasher';
export { MAX_ERASE_THRESHOLD, MIN_ERASE_THRESHOLD } from './format/header/key-record';
export type { Credential } from './format/header/key-wrapping';
export type { VaultEnvironment } from './format/vault-environment';
export {
  BLOBS_DIRECTORY,
  HEADER_FILE,
  ignoreStorageError,
  KEY_RECORD_FILES,
  parseBlobEntry,
} from './format/vault-files';
export {
  checkVault,
  findDamagedItems,
  findDamagedMetadataFiles,
  LOST_INDEX_REPORT,
  type CheckOptions,
  type CheckReport,
} from './maintenance/check-vault';
export { listItemFiles } from './maintenance/item-files';
export { isItemReadError, skipUnreadableItem } from './maintenance/item-read-error';
export {
  deleteUnrecognizedFiles,
  repairVault,
  type RepairOptions,
  type RepairReport,
} from './maintenance/repair-vault';
export { formatUtcDateTime } from './model/date-time';
export {
  ITEM_KINDS,
  MAX_ALBUM_NAME_LENGTH,
  MAX_CAPTION_LENGTH,
  MAX_FOLDER_NAME_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_VAULT_NAME_LENGTH,
  type Album,
  type BackupRecord,
  type Derivation,
  type DestinationAddress,
  type DestinationLocation,
  type DestinationRecord,
  type FaceTag,
  type Folder,
  type Item,
  type ItemDetails,
  type ItemKind,
  type ItemMetadata,
  type Person,
  type Source,
  type TextState,
  type VaultIndex,
  type VaultProperties,
  type VerifyErrorCode,
} from './model/entities';
export { createFolderPathResolver, getFolderPath, hasFolder } from './model/folder-path';
export type { IndexEdit, ItemChange, ItemPatch } from './model/index-change';
export { countItems, ItemCounter } from './model/item-counter';
export { normalizeDetails } from './model/item-details';
export { METADATA_VERSION } from './model/item-fields';
export { compareItems, findSortedIndex, updateSortedItems } from './model/item-order';
export {
  getMotionVideo,
  hasMotionVideo,
  includeMotionVideos,
  isMotionVideo,
  MOTION_DERIVATION,
} from './model/motion-video';
export { getNameKey, getNameLength, normalizeName, toStorableText } from './model/names';
export {
  getKdfLimits,
  getNewPasswordError,
  MIN_PASSWORD_LENGTH,
  type NewPasswordErrorCode,
} from './model/password';
export { isVaultError, VaultError, type VaultErrorCode } from './model/vault-error';
export { createVault } from './runtime/create-vault';
export {
  deleteStagedItems,
  deleteVault,
  ERASE_REASONS,
  resumeErase,
  type EraseListener,
  type EraseReason,
} from './runtime/erase-vault';
export { inspectVault, type VaultStatus } from './runtime/inspect-vault';
export {
  findVaultPath,
  isVaultListing,
  locateVault,
  normalizeVaultNames,
  VAULT_DIRECTORY,
} from './runtime/locate-vault';
export { unlockVault } from './runtime/unlock-vault';
export type {
  ItemPreview,
  LoadState,
  NewItem,
  TextUpdate,
  TransferOptions,
  Vault,
  ViewOnlyReason,
} from './runtime/vault';
export { proposeSwap, type SwapProposal, type SwapRequest } from './swap/propose-swap';
export { recheckFiles } from './swap/recheck-files';
export { recordLostDestinations, recordSwapBackup } from './swap/record-swap-backup';
export { StagingSpaceError } from './swap/split-batches';
export { discardOutdatedCommit, stageBatch } from './swap/stage-batch';
export { findSwapDirectory } from './swap/swap-destination';
export {
  countSwaps,
  type KnownDestination,
  type SwapJob,
  type SwapKind,
  type SwapState,
} from './swap/swap-state';
export { SwapStore } from './swap/swap-store';
export { writeBatch } from './swap/write-batch';
export { ItemPass, type IndexSource, type ItemCollector } from './model/item-pass';
