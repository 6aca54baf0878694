import { createMemoryReader, createReaderStream, runAndClose } from '../../lib/byte-io';
import { addExif } from '../../lib/media/add-exif';
import { isVaultError, type NewItem, type TransferOptions, type Vault } from '../../lib/vault';
import type { RandomAccessReader } from '../../ports/byte-io';
import type { MediaSource } from '../../ports/media-decoder';
import { createItemPreview } from '../preview/create-item-preview';
import type { Capture, CapturePorts } from './capture';
import { describeCapture } from './describe-capture';

export interface CaptureContent {
  readonly capture: Capture;
  readonly source: MediaSource;
}

async function openContent(
  ports: CapturePorts,
  { capture, source }: CaptureContent,
): Promise<RandomAccessReader> {
  if ('bytes' in source) {
    return createMemoryReader(await addExif(source.bytes, { capturedAt: capture.capturedAt }));
  }
  const reader = await ports.sourceReader.openRandomAccess(source.uri);
  if (!reader) throw new Error('source.uri of a recording is not seekable');
  return reader;
}

async function runWithNewItem(
  ports: CapturePorts,
  { capture, source }: CaptureContent,
  task: (item: NewItem) => Promise<void>,
): Promise<void> {
  await runAndClose(await openContent(ports, { capture, source }), async (reader) =>
    task({
      id: capture.itemId,
      folderId: capture.folderId,
      content: createReaderStream(reader),
      metadata: await describeCapture(capture, reader),
    }),
  );
}

/** Whether an earlier, interrupted attempt left an intact item on the drive. */
export async function isCaptureStored(
  vault: Vault,
  { itemId }: Capture,
  signal?: AbortSignal,
): Promise<boolean> {
  await vault.waitUntilIdle();
  const item = vault.getItem(itemId);
  if (!item) return false;
  try {
    await vault.verifyItem(item, { signal });
    return true;
  } catch (error) {
    if (isVaultError(error, 'blobDamaged')) return false;
    throw error;
  }
}

/** Commits a capture and reads it back, because the caller then discards the only other copy. */
export function storeCapture(
  ports: CapturePorts,
  vault: Vault,
  content: CaptureContent,
  { signal, onProgress }: TransferOptions = {},
): Promise<void> {
  return runWithNewItem(ports, content, async (item) => {
    const preview = createItemPreview(ports.mediaDecoder, content.source, item.metadata.kind);
    const writer = vault.createItemWriter();
    await writer
      .addItem({ ...item, signal, onProgress }, preview)
      .finally(() => writer.finishWriting());
    // The user can see, and so delete, the item as soon as it is committed.
    const storedItem = vault.getItem(item.id);
    if (storedItem) await vault.verifyItem(storedItem, { signal });
  });
}

/**
 * Encrypts a capture into the phone's staging directory. A failed `storeCapture` may have left a
 * blob that the next unlock re-indexes; both have the same id, so only one of them becomes an item.
 */
export function stageCapture(
  ports: CapturePorts,
  vault: Vault,
  content: CaptureContent,
): Promise<void> {
  return runWithNewItem(ports, content, (item) => vault.stageItem(ports.stagingStorage, item));
}
