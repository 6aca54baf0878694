import { toBase64 } from '@exodus/bytes/base64.js';
import { LRUCache } from 'lru-cache';
import { createErrorRecorder } from '../../lib/error-log';
import type { Item, Vault } from '../../lib/vault';
import type { Unsubscribe } from '../../ports/unsubscribe';

const DEFAULT_MAX_CACHE_BYTES = 32 * 1024 * 1024;
/** Decryption overlaps one read. More would only queue in the drive, beyond cancellation. */
const MAX_CONCURRENT_READS = 3;
const MAX_BATCH_SIZE = 32;

export type ThumbnailPriority = 'visible' | 'prefetch';

interface ThumbnailRequest {
  readonly item: Item;
  readonly priority: ThumbnailPriority;
  readonly onLoad: (uri: string | null) => void;
}

interface ThumbnailLoaderOptions {
  readonly vault: Pick<Vault, 'getItem' | 'readThumbnails' | 'subscribe'>;
  /** Called for a thumbnail that the index lists but that does not decrypt. */
  readonly onDamaged: (itemId: string) => void;
  readonly maxCacheBytes?: number;
}

export function hasThumbnail(item: Item): boolean {
  return item.thumbLength > 0;
}

/** Loads thumbnails as data URIs into a bounded in-memory cache. */
export class ThumbnailLoader {
  private readonly options: ThumbnailLoaderOptions;
  /** Keyed by item id: content never changes, so neither does a thumbnail that moves to a new pack. */
  private readonly cache: LRUCache<string, string>;
  private readonly requests = new Set<ThumbnailRequest>();
  private readonly loadingIds = new Set<string>();
  private readCount = 0;
  private isScheduled = false;

  constructor(options: ThumbnailLoaderOptions) {
    this.options = options;
    this.cache = new LRUCache({
      maxSize: options.maxCacheBytes ?? DEFAULT_MAX_CACHE_BYTES,
      sizeCalculation: (uri) => uri.length,
    });
    options.vault.subscribe((itemChanges) =>
      itemChanges?.forEach(({ before, after }) => before && !after && this.cache.delete(before.id)),
    );
  }

  getCachedUri(itemId: string): string | undefined {
    return this.cache.get(itemId);
  }

  /** `onLoad` receives null if the thumbnail cannot be read. The result cancels the request. */
  requestUri(request: ThumbnailRequest): Unsubscribe {
    const cachedUri = this.cache.get(request.item.id);
    if (cachedUri) {
      request.onLoad(cachedUri);
    } else {
      this.requests.add(request);
      this.scheduleReads();
    }
    return () => void this.requests.delete(request);
  }

  /** Waits for the other tiles of the same render, so that they can share a read. */
  private scheduleReads(): void {
    if (this.isScheduled) return;
    this.isScheduled = true;
    queueMicrotask(() => {
      this.isScheduled = false;
      while (this.readCount < MAX_CONCURRENT_READS) {
        const items = this.selectBatch();
        if (items.length === 0) return;
        void this.readBatch(items);
      }
    });
  }

  /** The most urgent waiting item, and the other waiting items of its pack. */
  private selectBatch(): Item[] {
    const waitingRequests = [...this.requests].filter(({ item }) => !this.loadingIds.has(item.id));
    const items = [
      ...waitingRequests.filter(({ priority }) => priority === 'visible'),
      ...waitingRequests.filter(({ priority }) => priority === 'prefetch'),
    ].map(({ item }) => item);
    const packItems = new Set(items.filter((item) => item.thumbBlobId === items[0]!.thumbBlobId));
    return [...packItems].slice(0, MAX_BATCH_SIZE);
  }

  private async readBatch(items: readonly Item[]): Promise<void> {
    const { vault, onDamaged } = this.options;
    this.readCount++;
    items.forEach(({ id }) => this.loadingIds.add(id));
    // The session handles storage errors. The tile is requested again when it next appears.
    const thumbnails = await vault
      .readThumbnails(items)
      .catch(createErrorRecorder('readThumbnails'));
    this.readCount--;
    items.forEach((item, index) => {
      this.loadingIds.delete(item.id);
      const thumbnail = thumbnails?.[index] ?? null;
      // A pack that was rewritten during the read is absent, not damaged.
      const isCurrent = vault.getItem(item.id)?.thumbBlobId === item.thumbBlobId;
      if (thumbnails && !thumbnail && isCurrent) onDamaged(item.id);
      this.resolveRequests(item, thumbnail);
    });
    this.scheduleReads();
  }

  private resolveRequests({ id, thumbBlobId }: Item, thumbnail: Uint8Array | null): void {
    let uri: string | null = null;
    this.requests.forEach((request) => {
      if (request.item.id !== id || (!thumbnail && request.item.thumbBlobId !== thumbBlobId))
        return;
      if (thumbnail && uri === null) {
        uri = `data:image/jpeg;base64,${toBase64(thumbnail)}`;
        this.cache.set(id, uri);
      }
      this.requests.delete(request);
      request.onLoad(uri);
    });
  }
}
