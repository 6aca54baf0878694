import { createErrorRecorder } from '../../lib/error-log';
import type { IndexEdit, Item } from '../../lib/vault';
import { isBeingMoved } from '../backup/vault-move';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';

/** A commit waits for the index to load, and a page is not worth keeping the keys for. */
const LOCK_TIMEOUT_MS = 1500;

/**
 * The page that each PDF last showed. A page turn changes only memory, which also serves a
 * view-only vault. The index is written when a PDF is closed, and when the vault locks.
 */
class LastPages {
  private readonly pageIndexes = new Map<string, number>();

  constructor(private readonly session: VaultSession) {
    session.addLockHandler(
      () =>
        new Promise((resolve) => {
          const cancelTimer = session.platform.appLifecycle.startTimer(LOCK_TIMEOUT_MS, resolve);
          void this.commitPages().then(cancelTimer).then(resolve);
        }),
    );
  }

  getPageIndex({ id, lastPageIndex }: Item): number {
    return this.pageIndexes.get(id) ?? lastPageIndex;
  }

  setPageIndex({ id }: Item, pageIndex: number): void {
    this.pageIndexes.set(id, pageIndex);
  }

  /** Never rejects: reading must not report a failed write. */
  async savePages(): Promise<void> {
    if (!this.session.signal.aborted) await this.commitPages();
  }

  private createEdits(): IndexEdit[] {
    return [...this.pageIndexes].flatMap(([id, lastPageIndex]) => {
      const item = this.session.vault.getItem(id);
      if (!item || item.lastPageIndex === lastPageIndex) return [];
      return { type: 'updateItems', ids: [id], patch: { lastPageIndex } };
    });
  }

  private async commitPages(): Promise<void> {
    const { vault, isDriveReadOnly } = this.session;
    if (vault.getViewOnlyReason() !== null || isDriveReadOnly.getState()) return;
    if (this.createEdits().length === 0 || isBeingMoved(this.session)) return;
    await vault.commitEdits(() => this.createEdits()).catch(createErrorRecorder('saveLastPages'));
  }
}

export const getLastPages = defineSessionState((session) => new LastPages(session));
