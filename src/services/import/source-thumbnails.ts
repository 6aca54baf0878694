import { toBase64 } from '@exodus/bytes/base64.js';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { isArchiveEntryUri } from '../../lib/archive/entry-uri';
import { readByteRange, runAndClose } from '../../lib/byte-io';
import { ignoreExpectedError } from '../../lib/error-log';
import { detectMediaType } from '../../lib/media/metadata/detect-media-type';
import type { Platform } from '../../ports/platform';
import { createItemPreview } from '../preview/create-item-preview';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';

const MAX_CACHED_COUNT = 100;
const HEAD_BYTES = 1024;

/** One at a time, so that a list takes few decoders from the import that it shows. */
const getLoader = defineSessionState(() => ({
  queue: new PQueue({ concurrency: 1 }),
  cache: new LRUCache<string, { dataUri: string | null }>({ max: MAX_CACHED_COUNT }),
}));

async function decodeThumbnail(platform: Platform, uri: string): Promise<string | null> {
  if (isArchiveEntryUri(uri)) return null;
  // Opening another app's file can start a download, or use up a pipe that opens only once.
  if (!(await platform.sourceDeleter.isOnPhone(uri))) return null;
  const reader = await platform.sourceReader.openRandomAccess(uri);
  if (!reader) return null;
  const { kind } = await runAndClose(reader, async () =>
    detectMediaType(reader, await readByteRange(reader, 0, HEAD_BYTES)),
  );
  const preview = await createItemPreview(platform.mediaDecoder, { uri }, kind);
  return preview && `data:image/jpeg;base64,${toBase64(preview.thumbnail)}`;
}

/** The picture of a file that is not in the vault yet, as a data URI. Never rejects. */
export function loadSourceThumbnail(
  session: VaultSession,
  uri: string,
  signal: AbortSignal,
): Promise<string | null> {
  const { queue, cache } = getLoader(session);
  return queue.add(async () => {
    if (signal.aborted || session.signal.aborted) return null;
    if (!cache.has(uri)) {
      // The import reports a file that cannot be read.
      const dataUri = await decodeThumbnail(session.platform, uri).catch(ignoreExpectedError);
      cache.set(uri, { dataUri: dataUri ?? null });
    }
    return cache.get(uri)!.dataUri;
  });
}
