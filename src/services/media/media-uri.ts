import { throwIfAborted } from '../../lib/abort';
import { createMemoryReader, runAndClose } from '../../lib/byte-io';
import type { RandomAccessReader } from '../../ports/byte-io';
import type { MediaUriProvider } from '../../ports/media-uri-provider';
import type { Platform } from '../../ports/platform';
import { isStorageError } from '../../ports/storage-error';
import type { TempFileStore } from '../../ports/temp-file-store';
import { MediaProcessingError } from './media-error';
import { openMotionVideo } from './open-motion-video';
import { MAX_PHOTO_BYTES, readPhoto, type EncodedImage, type ItemSource } from './read-photo';

type MediaPorts = Pick<Platform, 'mediaUriProvider' | 'tempFileStore'>;

export interface MediaHandle {
  readonly uri: string;
  /** Revokes `uri` and releases what backs it. Idempotent. */
  close(): Promise<void>;
}

type ReadErrorListener = (error: unknown) => void;

function openReaderUri(
  provider: MediaUriProvider,
  reader: RandomAccessReader,
  mime: string,
  onReadError?: ReadErrorListener,
): MediaHandle {
  let isClosed = false;
  const uri = provider.createUri({
    mime,
    sizeBytes: reader.sizeBytes,
    async readRange(offset, target) {
      try {
        return await reader.readRange(offset, target);
      } catch (error) {
        if (!isClosed) onReadError?.(error);
        throw error;
      }
    },
  });
  return {
    uri,
    close() {
      isClosed = true;
      provider.revokeUri(uri);
      return reader.close();
    },
  };
}

/** The drive is only read here, so `driveFull` concerns the phone. */
function throwTempFileError(error: unknown): never {
  if (!isStorageError(error, 'driveFull')) throw error;
  throw new MediaProcessingError({ code: 'pdfCacheFull' });
}

async function openPdfUri(
  tempFileStore: TempFileStore,
  { vault, item, signal }: ItemSource,
): Promise<MediaHandle> {
  // A fixed name, so that the item's name never reaches the phone's storage.
  const file = await tempFileStore.createFile('document.pdf').catch(throwTempFileError);
  try {
    await vault.streamItem(item, (chunk) => file.appendBytes(chunk), { signal });
    await file.close();
  } catch (error) {
    await file.deleteFile();
    throwTempFileError(error);
  }
  return { uri: file.uri, close: () => file.deleteFile() };
}

/**
 * A photo is served from memory and a PDF from a temporary file, each only after its whole blob
 * authenticates. Other kinds are decrypted chunk by chunk; a player reports a failed read only as
 * an I/O error, so the cause goes to `onReadError`.
 */
export async function openItemUri(
  { mediaUriProvider, tempFileStore }: MediaPorts,
  source: ItemSource,
  onReadError: ReadErrorListener,
): Promise<MediaHandle> {
  const { vault, item, signal } = source;
  throwIfAborted(signal);
  if (item.kind === 'pdf') return openPdfUri(tempFileStore, source);
  if (item.kind !== 'photo') {
    return openReaderUri(mediaUriProvider, await vault.openItem(item), item.mime, onReadError);
  }
  const photo = await readPhoto(source);
  if (!photo) {
    throw new MediaProcessingError({ code: 'photoTooLargeToShow', maxBytes: MAX_PHOTO_BYTES });
  }
  return openReaderUri(mediaUriProvider, createMemoryReader(photo.bytes), photo.mime);
}

/** The video of a live or motion photo, served as `openItemUri` serves any other. */
export const openMotionVideoUri: typeof openItemUri = async (
  ports,
  { vault, item },
  onReadError,
) => {
  const { reader, mime } = await openMotionVideo(vault, item);
  return openReaderUri(ports.mediaUriProvider, reader, mime, onReadError);
};

/**
 * Runs `task` with a URI that is revoked when the task ends. If a read of the item failed, this
 * rejects with that error, so that a removed drive is not mistaken for an undecodable file.
 */
export async function runWithMediaUri<Result>(
  ports: MediaPorts,
  source: ItemSource | EncodedImage,
  task: (uri: string) => Promise<Result>,
): Promise<Result> {
  const readErrors: unknown[] = [];
  const handle =
    'bytes' in source
      ? openReaderUri(ports.mediaUriProvider, createMemoryReader(source.bytes), source.mime)
      : await openItemUri(ports, source, (error) => readErrors.push(error));
  return runAndClose(handle, ({ uri }) => task(uri)).finally(() => {
    if (readErrors.length > 0) throw readErrors[0];
  });
}
