import { MAX_CAPTION_LENGTH, normalizeName, type IndexEdit } from '../../lib/vault';
import { defineSessionState } from '../session/session-state';

interface CaptionDrafts {
  /** Typed text that is not on the drive yet, by item id. */
  readonly texts: Map<string, string>;
  /** Commits every draft; a blank one removes the caption. On failure the drafts remain. */
  readonly saveDrafts: () => Promise<void>;
}

/** Drafts outlive their text field, and a lock saves them. */
export const getCaptionDrafts = defineSessionState((session): CaptionDrafts => {
  const { vault } = session;
  const texts = new Map<string, string>();

  function createEdits([itemId, text]: [string, string]): IndexEdit[] {
    const caption = normalizeName(text, MAX_CAPTION_LENGTH) || null;
    const item = vault.getItem(itemId);
    if (!item || item.caption === caption) return [];
    return [{ type: 'updateItems', ids: [itemId], patch: { caption } }];
  }

  async function saveDrafts(): Promise<void> {
    const drafts = [...texts];
    if (drafts.length === 0) return;
    await vault.commitEdits(() => drafts.flatMap(createEdits));
    for (const [itemId, text] of drafts) if (texts.get(itemId) === text) texts.delete(itemId);
  }

  session.addLockHandler(saveDrafts);
  return { texts, saveDrafts };
});
