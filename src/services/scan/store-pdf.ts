import { checkFreeSpace } from '../../lib/free-space';
import { getTotalBytes } from '../../lib/numbers';
import { createPdfStream, type PdfPage } from '../../lib/scan/pdf/pdf-stream';
import { estimateStoredBytes, MAX_ITEM_NAME_LENGTH, type ItemPreview } from '../../lib/vault';
import { parseName } from '../catalog/parse-name';
import { createItemPreview } from '../preview/create-item-preview';
import type { PageSource } from './page-images';
import { readPreparedPage, type PreparedPage } from './prepare-page';
import { getDraftName, type ScanDraft } from './scan-draft';
import { getScanDrafts } from './scan-drafts';
import { ScanError } from './scan-error';

const EXTENSION = '.pdf';

/** A typed name without its extension. Throws `CatalogError` if it is blank or too long. */
export function parseDraftName(text: string): string {
  return parseName(text.trim().replace(/\.pdf$/i, ''), MAX_ITEM_NAME_LENGTH - EXTENSION.length);
}

/** Streams `pages` into the vault as the item `id`. */
export async function storePdf(
  { session, signal }: PageSource,
  draft: ScanDraft,
  pages: readonly PreparedPage[],
  id: string,
): Promise<void> {
  const { vault, platform } = session;
  const files = getScanDrafts(session).getFiles(draft.id);

  async function loadPage(pageIndex: number): Promise<PdfPage> {
    const page = await readPreparedPage(files, pages[pageIndex]!.name);
    if (!page) throw new ScanError({ code: 'scanPhoneStorageFailed' });
    return page;
  }

  // From the first page's picture, which needs no PDF renderer.
  async function createPreview(): Promise<ItemPreview | null> {
    const { jpeg: bytes } = await loadPage(0);
    const preview = await createItemPreview(platform.mediaDecoder, { bytes }, 'photo');
    return preview && { ...preview, perceptualHash: null, width: null, height: null };
  }

  await checkFreeSpace(vault.storage, estimateStoredBytes(getTotalBytes(pages)));
  const preview = await createPreview();
  const metadata = {
    kind: 'pdf',
    name: getDraftName(draft) + EXTENSION,
    mime: 'application/pdf',
    capturedAt: draft.createdAt,
    width: null,
    height: null,
    durationMs: null,
    derivedFromId: null,
    derivation: null,
    isDocument: true,
    pageCount: pages.length,
  } as const;
  const content = createPdfStream(pages.length, loadPage);
  const writer = vault.createItemWriter();
  await writer
    .addItem({ id, metadata, folderId: draft.folderId, content, signal }, Promise.resolve(preview))
    .finally(() => writer.finishWriting());
}
