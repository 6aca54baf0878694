import { createMemoryReader, createReaderStream } from '../../src/lib/byte-io';
import { readMediaMetadata } from '../../src/lib/media/metadata/read-media-metadata';
import type { IndexEdit, ItemMetadata, ItemPatch, Vault } from '../../src/lib/vault';
import type { MediaDecoder } from '../../src/ports/media-decoder';
import { createItemPreview } from '../../src/services/preview/create-item-preview';
import { extractMissingTexts } from '../../src/services/text/extract-texts';

export interface VaultFile {
  readonly name: string;
  readonly buffer: Uint8Array;
  readonly folderPath?: readonly string[];
  /** Overrides what is read from `buffer`. */
  readonly metadata?: Partial<ItemMetadata>;
  /** Applied once the item is stored. */
  readonly patch?: ItemPatch;
}

/** Stores in-memory files with their metadata, previews and text. */
export async function addFiles(
  vault: Vault,
  mediaDecoder: MediaDecoder,
  files: Iterable<VaultFile> | AsyncIterable<VaultFile>,
): Promise<void> {
  const writer = vault.createItemWriter();
  const edits: IndexEdit[] = [];
  try {
    for await (const { name, buffer, folderPath, metadata: overrides, patch } of files) {
      const id = vault.createId();
      const reader = createMemoryReader(buffer);
      const metadata: ItemMetadata = {
        ...(await readMediaMetadata(reader, name)),
        name,
        derivedFromId: null,
        derivation: null,
        ...overrides,
      };
      const folderId = folderPath ? await vault.ensureFolderPath(null, folderPath) : null;
      await writer.addItem(
        { id, metadata, folderId, content: createReaderStream(reader) },
        createItemPreview(mediaDecoder, { bytes: buffer }, metadata.kind),
      );
      if (patch) edits.push({ type: 'updateItems', ids: [id], patch });
    }
  } finally {
    await writer.finishWriting();
  }
  if (edits.length > 0) await vault.commitEdits(() => edits);
  const { signal } = new AbortController();
  await extractMissingTexts(vault, { signal, reportProgress: () => {} });
}
