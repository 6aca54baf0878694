import { groupBy } from '../../lib/group-by';
import { repeatInSlices, visitInSlices } from '../../lib/time-slices';
import type { Item, Vault } from '../../lib/vault';
import type { SourceFile } from '../../ports/source-files';

// docs/format.md specifies the entries. A row holds many, so that loading the index parses none.

/** Lengths are in hexadecimal digits. */
const HASH_LENGTH = 32;
const FILE_ID_LENGTH = 16;
const TAG_LENGTH = 8;
const ENTRY_LENGTH = FILE_ID_LENGTH + TAG_LENGTH;
const ROW_ENTRY_COUNT = 32;
/** About 100 KiB, so that a compaction keeps the deltas, which the first screen waits for, short. */
const COMMIT_ENTRY_COUNT = 128 * ROW_ENTRY_COUNT;
const HASH_BATCH_COUNT = 128;

export interface FileLocation {
  /** The names of the directories below the source's own. */
  readonly path: readonly string[];
  readonly file: SourceFile;
}

interface VaultCopy {
  readonly item: Item;
  /** The file was read without location access. */
  readonly mayLackLocation: boolean;
}

/** `copy` is null if no item holds the file. */
export type ImportedFile = FileLocation & { readonly copy: VaultCopy | null };

/** `path` has the names of the directories below the source's own. */
export type FileSelector = (
  path: readonly string[],
  files: readonly SourceFile[],
) => Promise<SourceFile[]>;

/** The time is in whole seconds, since copies and providers differ in precision. */
export function getFileKey(
  directoryKey: string,
  { name, sizeBytes, modifiedAtMs }: SourceFile,
): string {
  return `${sizeBytes}/${Math.floor((modifiedAtMs ?? 0) / 1000)}/${directoryKey}/${name}`;
}

function getLocationKey({ path, file }: FileLocation): string {
  return getFileKey(path.join('/'), file);
}

function parseTag(hash: string, offset: number): number {
  return parseInt(hash.slice(offset, offset + TAG_LENGTH), 16) | 0;
}

/** `itemHashes` has the keyed hash of each item's `contentHash`. */
function getCopyTag(itemHashes: string, itemIndex: number, mayLackLocation: boolean): number {
  return parseTag(itemHashes, itemIndex * HASH_LENGTH + (mayLackLocation ? TAG_LENGTH : 0));
}

/** The mask keeps a deleted file's content from being confirmed without its name. */
function createEntries(vault: Vault, files: readonly ImportedFile[]): string[] {
  const fileHashes = vault.hashTexts(files.map(getLocationKey));
  const itemHashes = vault.hashTexts(files.map(({ copy }) => copy?.item.contentHash ?? ''));
  return files.map(({ copy }, fileIndex) => {
    const offset = fileIndex * HASH_LENGTH;
    const tag = copy ? getCopyTag(itemHashes, fileIndex, copy.mayLackLocation) : 0;
    const maskedTag = tag ^ parseTag(fileHashes, offset + FILE_ID_LENGTH);
    const fileId = fileHashes.slice(offset, offset + FILE_ID_LENGTH);
    return fileId + (maskedTag >>> 0).toString(16).padStart(TAG_LENGTH, '0');
  });
}

async function mapInBatches<Input, Output>(
  inputs: readonly Input[],
  signal: AbortSignal,
  mapBatch: (batch: Input[]) => Output[],
): Promise<Output[]> {
  const outputs: Output[] = [];
  await repeatInSlices(Math.ceil(inputs.length / HASH_BATCH_COUNT), signal, (batchIndex) => {
    const start = batchIndex * HASH_BATCH_COUNT;
    outputs.push(...mapBatch(inputs.slice(start, start + HASH_BATCH_COUNT)));
  });
  return outputs;
}

/** The first `length` digits of each entry of a source. */
async function readEntries(
  vault: Vault,
  sourceId: string,
  length: number,
  signal: AbortSignal,
): Promise<Set<string>> {
  const entries = new Set<string>();
  await visitInSlices(vault.getIndex().sourceFiles, signal, ({ hashes, sourceId: rowSourceId }) => {
    if (rowSourceId !== sourceId) return;
    for (let offset = 0; offset < hashes.length; offset += ENTRY_LENGTH)
      entries.add(hashes.slice(offset, offset + length));
  });
  return entries;
}

/** Returns a function that selects those of a directory's files that were never imported. */
export async function createUnknownFileSelector(
  vault: Vault,
  sourceId: string,
  signal: AbortSignal,
): Promise<FileSelector> {
  const fileIds = await readEntries(vault, sourceId, FILE_ID_LENGTH, signal);
  return (path, files) => {
    const directoryKey = path.join('/');
    return mapInBatches(files, signal, (batch) => {
      const hashes = vault.hashTexts(batch.map((file) => getFileKey(directoryKey, file)));
      return batch.filter((_, fileIndex) => {
        const offset = fileIndex * HASH_LENGTH;
        return !fileIds.has(hashes.slice(offset, offset + FILE_ID_LENGTH));
      });
    });
  };
}

/** Returns a function that finds those of `items` that have the content a file was imported with. */
export async function createCopyFinder(
  vault: Vault,
  sourceId: string,
  items: readonly Item[],
  signal: AbortSignal,
): Promise<(location: FileLocation) => VaultCopy[]> {
  const entries = await readEntries(vault, sourceId, ENTRY_LENGTH, signal);
  const entriesByFileId = groupBy(entries, (entry) => entry.slice(0, FILE_ID_LENGTH));
  const copies = await mapInBatches(items, signal, (batch) => {
    const itemHashes = vault.hashTexts(batch.map(({ contentHash }) => contentHash));
    return batch.flatMap((item, itemIndex) =>
      [false, true].map((mayLackLocation) => {
        return { item, mayLackLocation, tag: getCopyTag(itemHashes, itemIndex, mayLackLocation) };
      }),
    );
  });
  const copiesByTag = groupBy(copies, ({ tag }) => tag);

  return (location) => {
    const fileHash = vault.hashTexts([getLocationKey(location)]);
    const mask = parseTag(fileHash, FILE_ID_LENGTH);
    return (entriesByFileId.get(fileHash.slice(0, FILE_ID_LENGTH)) ?? [])
      .flatMap((entry) => copiesByTag.get(parseTag(entry, FILE_ID_LENGTH) ^ mask) ?? [])
      .filter(({ item }) => item.sizeBytes === location.file.sizeBytes);
  };
}

/** Commits the entries that are missing, unless the source has been forgotten. */
export async function addImportedFiles(
  vault: Vault,
  sourceId: string,
  files: readonly ImportedFile[],
  signal: AbortSignal,
): Promise<void> {
  const storedEntries = await readEntries(vault, sourceId, ENTRY_LENGTH, signal);
  const entries = await mapInBatches(files, signal, (batch) =>
    createEntries(vault, batch).filter((entry) => !storedEntries.has(entry)),
  );
  while (entries.length > 0) {
    const batch = entries.splice(0, COMMIT_ENTRY_COUNT);
    const rows = Array.from({ length: Math.ceil(batch.length / ROW_ENTRY_COUNT) }, () => ({
      id: vault.createId(),
      sourceId,
      hashes: batch.splice(0, ROW_ENTRY_COUNT).join(''),
    }));
    await vault.commitEdits(({ sources }) =>
      sources.some(({ id }) => id === sourceId)
        ? [{ type: 'putRows', table: 'sourceFiles', rows }]
        : [],
    );
  }
}
