import { createSharpMediaDecoder } from '../../cli/adapters/sharp-media-decoder';
import { runAndClose } from '../../src/lib/byte-io';
import { backUpToDrive, FileBackup, type Vault } from '../../src/lib/vault';
import type { IndexChange } from '../../src/lib/vault/model/index-change';
import { getVaultCore } from '../../src/lib/vault/runtime/core-registry';
import { addImportedFiles } from '../../src/services/sources/imported-files';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { addFiles } from '../support/add-files';
import { createMp4, createRotatedPhoto } from '../support/create-media-files';
import { createNewItem, createTestBytes, createTestVault } from '../support/create-test-vault';
import { createOperationContext } from '../support/operation-context';
import { createTestId, TEST_DATE_TIME as createdAt } from '../support/populate-vault';
import { describeContents } from './vault-contents';

export const SAMPLE_PASSWORD = 'sample vault';
/** The original of `Live.jpg`, in the directory `2024` of the source. */
export const SOURCE_FILE = {
  name: 'IMG_0001.jpg',
  sizeBytes: 1234,
  modifiedAtMs: 1_714_979_289_500,
};

/** Only limits that the format does not fix. */
const SAMPLE_LIMITS = {
  directoryFileCount: 6,
  replicaDistanceBytes: 1000,
  firstSegmentRowCount: 2,
  segmentRowCount: 4,
};
const [ALBUM_ID, SOURCE_ID, PERSON_ID, MERGED_PERSON_ID, DELETED_ID] = [1, 2, 3, 4, 5].map(
  createTestId,
);
/** One more than an array segment holds. */
const FOLDER_COUNT = 129;
const BOX = { x: 0.125, y: 0.2, w: 0.3, h: 0.4 };

const findItem = (vault: Vault, name: string) =>
  vault.getIndex().items.find((item) => item.name === name)!;

function commitChanges(vault: Vault, ...changes: IndexChange[]) {
  const core = getVaultCore(vault);
  // A running operation defers the compaction that follows `removeItems`.
  return core.runWrite(() => core.store.commitChanges(changes), { isOperationRunning: true });
}

async function addPhotos(vault: Vault, folderPath: string[], ...names: string[]) {
  for (const name of names) {
    const width = 60 + vault.getIndex().items.length;
    const buffer = await createRotatedPhoto(width).jpeg().toBuffer();
    await addFiles(vault, createSharpMediaDecoder(), [{ name, buffer, folderPath }]);
  }
}

/** Gives every column a value other than its default. */
async function fillTables(vault: Vault) {
  await addPhotos(vault, ['Été', 'رحلة'], 'Live.jpg', '写真.jpg');
  await addFiles(vault, createSharpMediaDecoder(), [
    { name: 'Live.mp4', buffer: await createMp4(), folderPath: ['Été', 'رحلة'] },
    { name: 'Deed.txt', buffer: Buffer.from('Deed of the house') },
    { name: 'Two chunks.bin', buffer: createTestBytes(2 ** 20) },
  ]);
  const [photo, video, paper] = ['Live.jpg', 'Live.mp4', 'Deed.txt'].map((name) =>
    findItem(vault, name),
  );
  const replacedItemId = findItem(vault, '写真.jpg').id;
  const content = await createRotatedPhoto(80).jpeg().toBuffer();
  const writer = vault.createItemWriter();
  await writer.addItem(createNewItem(vault, { name: '写真.jpg', content, replacedItemId }));
  await writer.addItem({ ...createNewItem(vault, { name: 'Copy.jpg', content }), isDeleted: true });
  await writer.finishWriting();
  const text = JSON.stringify({
    pages: ['Deed of the house'],
    ocrPageIndexes: [],
    isPartial: false,
  });
  await vault.saveTexts([{ item: paper, text, textState: 'complete', pageCount: 2 }]);

  const contentIdentifier = 'A1B2C3D4-0000-4000-8000-00000000000F';
  const patches = {
    [photo.id]: {
      motionVideoId: video.id,
      contentIdentifier,
      fileModifiedAt: createdAt,
      caption: 'Tram 28\nà Lisboa 🚋',
      keywords: ['tram', 'Straße'],
      latitude: 38.7139,
      longitude: -9.1335,
      isFavorite: true,
      isFaceScanned: true,
      albumIds: [ALBUM_ID],
    },
    [video.id]: { derivedFromId: photo.id, derivation: 'motion', contentIdentifier },
    [replacedItemId]: {
      capturedAt: createdAt,
      detectedCapturedAt: createdAt,
      hasEmbeddedVideo: true,
      rotation: 90,
    },
    [paper.id]: { isDocument: true, isPinned: true, expiresOn: '2031-05-06', lastPageIndex: 1 },
  };
  const { folderId } = photo;
  const parentId = vault.getIndex().folders[0].id;
  const folders = Array.from({ length: FOLDER_COUNT }, (_, index) => ({
    id: createTestId(1000 + index),
    name: `Day ${index + 1}`,
    parentId,
    createdAt,
  }));
  const rowsByTable = {
    faces: [PERSON_ID, MERGED_PERSON_ID, null, null].map((personId, index) => ({
      id: index === 3 ? DELETED_ID : vault.createId(),
      itemId: photo.id,
      personId,
      box: { ...BOX, x: index / 8 },
    })),
    removedFaces: [{ id: vault.createId(), itemId: photo.id, ...BOX }],
    albums: [
      { id: ALBUM_ID, name: 'Best of 2024', createdAt, coverItemId: photo.id },
      { id: DELETED_ID, name: 'Empty', createdAt },
    ],
    unmatchedSidecars: [
      { name: 'Tram.jpg.json', title: 'Tram.jpg', details: { caption: 'Alfama' } },
      { itemIds: [photo.id] },
    ].map((record) => ({
      id: vault.createId(),
      directoryKey: 'google photos/lisboa',
      json: JSON.stringify(record),
      addedAt: createdAt,
    })),
    sources: [
      {
        id: SOURCE_ID,
        name: 'Camera',
        uri: 'file:///DCIM/Camera',
        folderId,
        parentFolderId: parentId,
      },
    ],
  };
  const persons = [
    { id: PERSON_ID, name: 'Zoë' },
    { id: MERGED_PERSON_ID, name: 'Zoe' },
  ];
  await commitChanges(
    vault,
    ...Object.entries(patches).map(([id, patch]) => ({ type: 'updateItems', ids: [id], patch })),
    ...Object.entries(rowsByTable).map(([table, rows]) => ({ type: 'putRows', table, rows })),
    { type: 'putFolders', folders },
    { type: 'putPersons', persons },
    {
      type: 'updateProperties',
      patch: { clockReadings: [createdAt], retainedBlobIds: [vault.createId()] },
    },
  );
  const importedFile = {
    path: ['2024'],
    file: SOURCE_FILE,
    copy: { item: photo, mayLackLocation: false },
  };
  await addImportedFiles(vault, SOURCE_ID, [importedFile], new AbortController().signal);
}

/** With the backups' records and `removeTemporaryItem`, this uses every change type. */
async function appendDeltas(vault: Vault) {
  await addPhotos(vault, ['Été', 'Inbox'], 'New.jpg');
  const { id, folderId } = findItem(vault, 'New.jpg');
  const [thumbnail] = await vault.readThumbnails([vault.getItem(id)!]);
  await vault.savePreviews(new Map([[id, { thumbnail }]]));
  await commitChanges(
    vault,
    { type: 'deleteFolder', id: folderId },
    { type: 'putPersons', persons: [{ id: PERSON_ID, name: 'Zoë Ann' }] },
    { type: 'deletePerson', id: MERGED_PERSON_ID, replacementId: PERSON_ID },
    {
      type: 'putFaces',
      faces: [{ id: vault.createId(), itemId: id, box: BOX, personId: MERGED_PERSON_ID }],
    },
    { type: 'deleteFaces', ids: [DELETED_ID] },
    { type: 'putRows', table: 'albums', rows: [{ id: ALBUM_ID, name: 'Lisboa', createdAt }] },
    { type: 'deleteRows', table: 'albums', ids: [DELETED_ID] },
    { type: 'removeTombstones', blobIds: [vault.getIndex().tombstones[0].blobId] },
  );
}

/** Ends as a permanent deletion does that is interrupted after its commit, with a stale pack. */
async function removeTemporaryItem(vault: Vault) {
  await addPhotos(vault, [], 'Mistake.jpg');
  const { id, blobId, blobDirectoryIndex: directoryIndex } = findItem(vault, 'Mistake.jpg');
  await commitChanges(
    vault,
    { type: 'putFaces', faces: [{ id: vault.createId(), itemId: id, box: BOX, personId: null }] },
    { type: 'removeItems', ids: [id] },
    {
      type: 'addTombstones',
      tombstones: [{ blobId, directoryIndex, partCount: 1, deletedAt: createdAt }],
    },
  );
}

/** A vault that uses every table, column, member and change type, and its two kinds of backup. */
export async function writeSample() {
  const { vault, storage } = await createTestVault({
    limits: SAMPLE_LIMITS,
    password: SAMPLE_PASSWORD,
  });
  await fillTables(vault);
  const core = getVaultCore(vault);
  await core.runWrite(() => core.store.compactSlots());
  await appendDeltas(vault);

  const [driveBackup, fileDirectory] = [new FakeVaultStorage(), new FakeVaultStorage()];
  const location = {
    uri: 'file:///backups',
    label: 'Backups',
    kind: 'computer',
    volumeId: null,
    isVaultDevice: false,
  };
  await backUpToDrive(vault, driveBackup, SAMPLE_PASSWORD, createOperationContext(), {
    address: { target: 'drive', location, name: 'vault' },
  });
  await runAndClose(new FileBackup(fileDirectory, 'backup.tar', location), (backup) =>
    backup.runBackup(vault, SAMPLE_PASSWORD, createOperationContext()),
  );
  const { backups, properties } = vault.getIndex();
  const failedBackup = { ...backups[0], verified: false };
  const stoppedDestination = {
    ...properties.destinations![0],
    id: vault.createId(),
    name: 'vault-backup',
    missingItemIds: [findItem(vault, 'Live.jpg').id],
    pendingCheck: { endSequence: 2, itemCount: 1 },
  };
  await commitChanges(
    vault,
    {
      type: 'putBackups',
      backups: [
        { verifyError: 'damagedItems', damagedItemCount: 2 },
        { verifyError: 'damagedFile', damagedFileName: 'index-0', isUnrecorded: true },
      ].map((members) => ({ ...failedBackup, ...members, id: vault.createId() })),
    },
    {
      type: 'updateProperties',
      patch: { destinations: [stoppedDestination, ...properties.destinations!] },
    },
  );
  await removeTemporaryItem(vault);
  const contents = await describeContents(vault);
  await vault.close();
  return {
    vault: storage,
    driveBackup,
    backupFile: fileDirectory.getFiles().get('backup.tar')!,
    contents,
  };
}
