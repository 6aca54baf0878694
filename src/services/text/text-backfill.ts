import { throwIfAborted } from '../../lib/abort';
import { encodeStoredText, isTextUnread } from '../../lib/documents/stored-text';
import { createErrorRecorder, getErrorCode, recordError } from '../../lib/error-log';
import { visitInSlices } from '../../lib/time-slices';
import type { Item, ItemChange, TextUpdate, Vault } from '../../lib/vault';
import { waitWhileBackfillPaused } from '../preview/preview-backfill';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';
import { createStore } from '../store';
import { loadAttemptLog, type AttemptLog } from './attempt-log';
import { extractBatch, extractText, needsExtraction } from './extract-texts';
import { readStoredText } from './item-pages';
import { recognizeNextPages } from './recognize-pages';

function needsOcr(item: Item): boolean {
  if (item.kind === 'photo')
    return item.isDocument && item.deletedAt === null && isTextUnread(item);
  return item.textState === 'needsOcr' && item.deletedAt === null && !isTextUnread(item);
}

/** Keeps what has been read of an item that is not to be read again. */
async function createFinalUpdate(vault: Vault, item: Item): Promise<TextUpdate> {
  const storedText = await readStoredText(vault, item);
  if (!storedText) return { item, text: null, textState: 'tooLarge' };
  return { item, ...encodeStoredText({ ...storedText, ocrPageIndexes: [], isPartial: true }) };
}

/**
 * Reads papers in the background: first the text that files hold, then pictures by OCR. The index
 * records what is done, so the next session continues after a lock, an unplug or a killed process.
 */
class TextBackfill {
  /** The papers that this session has yet to read. */
  readonly pendingCount = createStore(0);
  private readonly extractionIds = new Set<string>();
  private readonly ocrIds = new Set<string>();
  /** Blobs that failed for a cause outside the file, and wait for the next session. */
  private readonly failedBlobIds = new Set<string>();
  private readonly discardedIds = new Set<string>();
  private state: 'new' | 'idle' | 'running' | 'stopped' = 'new';

  constructor(private readonly session: VaultSession) {}

  startBackfill(): void {
    if (this.state !== 'new') return;
    this.state = 'idle';
    const { vault, signal } = this.session;
    const unsubscribe = vault.subscribe((itemChanges) =>
      itemChanges ? this.applyChanges(itemChanges) : this.scanIndex(),
    );
    signal.addEventListener('abort', unsubscribe);
    this.scanIndex();
  }

  /** Has text that turned out to be damaged read again, once per session. */
  discardTexts(itemIds: readonly string[]): void {
    this.resetTexts(itemIds.filter((itemId) => !this.discardedIds.has(itemId)));
    for (const itemId of itemIds) this.discardedIds.add(itemId);
  }

  private resetTexts(ids: readonly string[]): void {
    if (ids.length === 0 || !this.isWritable()) return;
    this.session.vault
      .commitEdits(() => [{ type: 'updateItems', ids, patch: { textState: null } }])
      .catch(createErrorRecorder('resetTexts'));
  }

  private scanIndex(): void {
    const { vault, signal } = this.session;
    if (vault.getLoadState() !== 'loaded') return;
    const items: Item[] = [];
    visitInSlices(vault.getIndex().items, signal, (item) => {
      if (item.kind === 'photo' && !item.isDocument) return;
      if (needsExtraction(item) || needsOcr(item)) items.push(item);
    }).then(() => this.enqueueItems(items), createErrorRecorder('findUnreadPapers'));
  }

  private applyChanges(itemChanges: readonly ItemChange[]): void {
    // OCR reads a page that is on its side poorly.
    const rotatedIds = itemChanges.flatMap(({ before, after }) =>
      before && after?.kind === 'photo' && after.textState && before.rotation !== after.rotation
        ? after.id
        : [],
    );
    this.resetTexts(rotatedIds);
    this.enqueueItems(itemChanges.flatMap(({ after }) => after ?? []));
  }

  private enqueueItems(items: readonly Item[]): void {
    for (const item of items) {
      if (needsExtraction(item)) this.extractionIds.add(item.id);
      else if (needsOcr(item)) this.ocrIds.add(item.id);
    }
    if (this.state === 'idle' && this.hasWork()) {
      this.state = 'running';
      this.session
        .runOperation({ title: null }, ({ signal }) => this.drainQueues(signal))
        .catch((error: unknown) => {
          // A failed write, as on a full drive, ends this session's attempts.
          this.state = 'stopped';
          this.publishPendingCount();
          createErrorRecorder('backfillTexts')(error);
        });
    }
    this.publishPendingCount();
  }

  private publishPendingCount(): void {
    const queuedCount = this.extractionIds.size + this.ocrIds.size;
    const isActive = this.state !== 'stopped' && this.isWritable();
    this.pendingCount.setState(
      isActive ? Math.max(queuedCount, Number(this.state === 'running')) : 0,
    );
  }

  private isWritable(): boolean {
    const { vault, signal } = this.session;
    return !signal.aborted && vault.getViewOnlyReason() === null;
  }

  private hasWork(): boolean {
    return this.isWritable() && this.extractionIds.size + this.ocrIds.size > 0;
  }

  private takeItem(itemIds: Set<string>, needsWork: (item: Item) => boolean): Item | undefined {
    for (const itemId of itemIds) {
      itemIds.delete(itemId);
      const item = this.session.vault.getItem(itemId);
      if (item && needsWork(item) && !this.failedBlobIds.has(item.blobId)) return item;
    }
    return undefined;
  }

  private async attemptRead(
    attemptLog: AttemptLog,
    item: Item,
    readText: () => Promise<TextUpdate | null>,
  ): Promise<TextUpdate | null> {
    await waitWhileBackfillPaused(this.session, this.session.signal);
    if (attemptLog.isExhausted(item.id)) return createFinalUpdate(this.session.vault, item);
    return attemptLog.runAttempt(item.id, readText).catch((error: unknown) => {
      throwIfAborted(this.session.signal);
      recordError('readText', getErrorCode(error));
      this.failedBlobIds.add(item.blobId);
      return null;
    });
  }

  private async recognizeNextItem(attemptLog: AttemptLog, signal: AbortSignal): Promise<void> {
    const { vault, platform } = this.session;
    const item = this.takeItem(this.ocrIds, needsOcr);
    if (!item) return;
    const update = await this.attemptRead(attemptLog, item, async () => {
      const result = await recognizeNextPages({ platform, vault, signal }, item);
      if (!result) this.discardTexts([item.id]);
      return result;
    });
    // A rotation during OCR has queued the item again.
    if (update && vault.getItem(item.id)?.rotation === item.rotation)
      await vault.saveTexts([update]);
  }

  private async drainQueues(signal: AbortSignal): Promise<void> {
    const { vault, platform } = this.session;
    await vault.waitUntilIdle();
    const attemptLog = await loadAttemptLog(platform.settingsStore);
    const takeItem = (): Item | undefined => this.takeItem(this.extractionIds, needsExtraction);
    const readText = (item: Item): Promise<TextUpdate | null> =>
      this.attemptRead(attemptLog, item, () => extractText(vault, item, signal));
    while (this.hasWork()) {
      if (this.extractionIds.size > 0) await extractBatch(vault, takeItem, readText, signal);
      else await this.recognizeNextItem(attemptLog, signal);
    }
    this.state = 'idle';
    this.publishPendingCount();
  }
}

export const getTextBackfill = defineSessionState((session) => new TextBackfill(session));
