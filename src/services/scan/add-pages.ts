import { throwIfAborted } from '../../lib/abort';
import { compareItems, type Item } from '../../lib/vault';
import { waitForDelivery } from '../capture/save-capture';
import type { VaultSession } from '../session/vault-session';
import { editPages, insertPage, type ScanPage } from './scan-draft';
import { getScanDrafts } from './scan-drafts';
import { checkPageCount } from './scan-error';

interface PageTarget {
  readonly draftId: string;
  /** The page that the new one replaces. It stays until the new photo is stored. */
  readonly retakenPageId: string | null;
}

/** Takes a photo, stores it as a page and returns the page's id. A lock waits for all of it. */
export async function capturePage(
  session: VaultSession,
  { draftId, retakenPageId }: PageTarget,
  takePhoto: () => Promise<Uint8Array>,
): Promise<string> {
  throwIfAborted(session.signal);
  const drafts = getScanDrafts(session);
  const pages = drafts.findDraft(draftId)?.pages ?? [];
  const retakenPage = pages.find(({ id }) => id === retakenPageId);
  if (!retakenPage) checkPageCount(pages.length + 1);
  const page: ScanPage = {
    id: session.vault.createId(),
    itemId: null,
    corners: null,
    quarterTurnCount: 0,
    filter: (retakenPage ?? pages.at(-1))?.filter ?? 'color',
  };
  const change = retakenPage ? editPages([retakenPage.id], page) : insertPage(page, Infinity);

  const delivery = takePhoto();
  const saving = delivery.then(async (bytes) => {
    await drafts.getFiles(draftId).writeBytes(page.id, bytes);
    await drafts.changeDraft(draftId, change);
  });
  const removeLockHandler = session.addLockHandler(async () => {
    if (await waitForDelivery(session.platform.appLifecycle, delivery)) await saving;
  });
  await saving.finally(removeLockHandler);
  return page.id;
}

/** Returns the id of a draft with a page for each photo, oldest first. The photos are not copied. */
export async function startDraftFromPhotos(
  session: VaultSession,
  photos: readonly Item[],
): Promise<string> {
  checkPageCount(photos.length);
  const pages = [...photos]
    .sort((left, right) => compareItems(right, left))
    .map((item): ScanPage => ({
      id: session.vault.createId(),
      itemId: item.id,
      corners: null,
      quarterTurnCount: item.rotation / 90,
      filter: 'color',
    }));
  const folderIds = [...new Set(photos.map(({ folderId }) => folderId))];
  const drafts = getScanDrafts(session);
  const draftId = drafts.startDraft(folderIds.length === 1 ? folderIds[0]! : null);
  await drafts.changeDraft(draftId, (draft) => ({ ...draft, pages }));
  return draftId;
}
