import { runAndClose } from '../../lib/byte-io';
import { isFutureDate } from '../../lib/media/metadata/capture-date';
import { parseFileNameDate } from '../../lib/media/metadata/file-name-date';
import type { MediaMetadata } from '../../lib/media/metadata/media-metadata';
import { isRawMime } from '../../lib/media/metadata/raw-container';
import { readMediaMetadata } from '../../lib/media/metadata/read-media-metadata';
import { yieldToEventLoop } from '../../lib/time-slices';
import {
  METADATA_VERSION,
  skipUnreadableItem,
  type Descriptor,
  type Item,
  type ItemPatch,
  type Vault,
} from '../../lib/vault';
import { createDatePatch, createDetailPatch, createItemEdits, hasEditedDate } from './item-patches';

interface Reading {
  readonly descriptor: Descriptor;
  readonly metadata: MediaMetadata;
}

export function isMetadataOutdated({ metadataVersion, kind }: Item): boolean {
  return metadataVersion < METADATA_VERSION && kind !== 'other';
}

/** The Camera names a file after a time with its offset, and Enhance copies the original's date. */
function hasAppDate({ capturedAt, derivation, name }: Descriptor): boolean {
  if (derivation === 'enhance') return true;
  const wallClock = /^(.*)[+-]\d\d:\d\d$/.exec(capturedAt ?? '')?.[1];
  return wallClock !== undefined && wallClock === parseFileNameDate(name)?.dateTime;
}

function createRefreshPatch(item: Item, { descriptor, metadata }: Reading): ItemPatch {
  const { capturedAt, mime, width, height, contentIdentifier, hasEmbeddedVideo } = metadata;
  const keepsDate =
    capturedAt === item.capturedAt ||
    // Such a date came from a sidecar or another item, unless it is the modification time.
    (item.detectedCapturedAt !== null && item.detectedCapturedAt !== item.fileModifiedAt) ||
    hasEditedDate(item, descriptor) ||
    hasAppDate(descriptor) ||
    (capturedAt === null && !isFutureDate(item.capturedAt!));
  return {
    metadataVersion: METADATA_VERSION,
    ...createDetailPatch(item, metadata, descriptor),
    ...(!keepsDate && createDatePatch(capturedAt)),
    ...(contentIdentifier && { contentIdentifier }),
    ...(hasEmbeddedVideo && { hasEmbeddedVideo }),
    ...(isRawMime(mime) && { mime, width: width ?? item.width, height: height ?? item.height }),
  };
}

async function readStoredMetadata(vault: Vault, item: Item): Promise<Reading> {
  // The name as imported, since one that the user has typed does not date the file.
  const descriptor = await vault.readDescriptor(item);
  const metadata = await runAndClose(await vault.openItem(item), (reader) =>
    readMediaMetadata(reader, descriptor.name, { fileModifiedAt: item.fileModifiedAt }),
  );
  return { descriptor, metadata };
}

/**
 * Reads the metadata of `items` by range, and commits what they lack. An unreadable item stays
 * outdated, so that it is read after its repair.
 */
export async function refreshMetadata(
  vault: Vault,
  items: readonly Item[],
  signal: AbortSignal,
): Promise<void> {
  const readings = new Map<string, Reading>();
  for (const item of items) {
    await yieldToEventLoop(signal);
    const reading = await readStoredMetadata(vault, item).catch(skipUnreadableItem);
    if (reading) readings.set(item.id, reading);
  }
  await vault.commitEdits(() =>
    [...readings].flatMap(([itemId, reading]) =>
      createItemEdits(vault, itemId, (item) => createRefreshPatch(item, reading)),
    ),
  );
}
