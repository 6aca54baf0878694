import { canHaveText, hasStoredText, isTextUnread } from '../../lib/documents/stored-text';
import { createErrorRecorder } from '../../lib/error-log';
import type { Item } from '../../lib/vault';
import { getCatalog } from '../catalog/session-catalog';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';
import { createStore } from '../store';
import { PaperTextLoader } from './paper-text-loader';
import { getTextBackfill } from './text-backfill';

/** Loads the text of papers when Search first opens, not at unlock, and then keeps it current. */
class PaperSearch {
  /** The papers whose text is unread, damaged or past the memory limit. Null until the first load ends. */
  readonly unsearchedCount = createStore<number | null>(null);
  private readonly loader: PaperTextLoader;
  private loadedPapers: readonly Item[] | null = null;
  private state: 'new' | 'idle' | 'loading' = 'new';

  constructor(private readonly session: VaultSession) {
    this.loader = new PaperTextLoader(session.vault, getCatalog(session));
  }

  startLoading(): void {
    if (this.state !== 'new') return;
    this.state = 'idle';
    const unsubscribe = getCatalog(this.session).subscribe(() => void this.loadTexts());
    this.session.signal.addEventListener('abort', unsubscribe);
    void this.loadTexts();
  }

  private async loadTexts(): Promise<void> {
    const { session } = this;
    const catalog = getCatalog(session);
    if (this.state === 'loading' || catalog.getPapers('date') === this.loadedPapers) return;
    this.state = 'loading';
    const papers = (this.loadedPapers = catalog.getPapers('date'));
    const damagedItems = await this.loader
      .loadChanges(session.signal)
      .catch(createErrorRecorder('loadPaperTexts'));
    if (session.signal.aborted) return;
    getTextBackfill(session).discardTexts(damagedItems?.map(({ id }) => id) ?? []);
    const isUnsearched = (item: Item): boolean =>
      !catalog.paperTexts.hasText(item.id) &&
      (hasStoredText(item) || (isTextUnread(item) && canHaveText(item)));
    this.unsearchedCount.setState(papers.filter(isUnsearched).length);
    this.state = 'idle';
    void this.loadTexts();
  }
}

export const getPaperSearch = defineSessionState((session) => new PaperSearch(session));
