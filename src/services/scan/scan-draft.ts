import { format } from 'date-fns/format';
import * as z from 'zod';
import { PAGE_FILTERS } from '../../lib/scan/render-page';

const pointSchema = z.object({ x: z.number(), y: z.number() });

const pageSchema = z.object({
  /** Also the name of its photo's file. A retake has a new one. */
  id: z.string(),
  /** The photo in the vault that it shows, in place of a file of its own. */
  itemId: z.string().nullable(),
  /** Fractions of the photo; null until they have been looked for. */
  corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).readonly().nullable(),
  /** Clockwise. */
  quarterTurnCount: z.number(),
  filter: z.enum(PAGE_FILTERS),
});

export const draftSchema = z.object({
  id: z.string(),
  folderId: z.string().nullable(),
  /** Local time with its offset. */
  createdAt: z.string(),
  /** The name that the user gave to an attempt to save it. */
  name: z.string().nullable(),
  pages: z.array(pageSchema).readonly(),
});

export type ScanPage = Readonly<z.infer<typeof pageSchema>>;
/** A scan that is not a PDF yet. */
export type ScanDraft = Readonly<z.infer<typeof draftSchema>>;

export type DraftChange = (draft: ScanDraft) => ScanDraft;

export function createDraft(id: string, folderId: string | null): ScanDraft {
  const createdAt = format(new Date(), "yyyy-MM-dd'T'HH:mm:ssxxx");
  return { id, folderId, createdAt, name: null, pages: [] };
}

/** For example `Scan 2026-03-14 09.26`. A draft that is being saved has its own name. */
export function getDraftName({ name, createdAt }: ScanDraft, namePrefix = 'Scan'): string {
  return (
    name ?? `${namePrefix} ${createdAt.slice(0, 10)} ${createdAt.slice(11, 16).replace(':', '.')}`
  );
}

/** Changes with everything that affects how the page looks. */
export function getPageKey({ id, corners, quarterTurnCount, filter }: ScanPage): string {
  return JSON.stringify([id, corners, quarterTurnCount, filter]);
}

function changePages(getPages: (pages: readonly ScanPage[]) => readonly ScanPage[]): DraftChange {
  return (draft) => ({ ...draft, pages: getPages(draft.pages) });
}

export function editPages(pageIds: readonly string[], patch: Partial<ScanPage>): DraftChange {
  return changePages((pages) =>
    pages.map((page) => (pageIds.includes(page.id) ? { ...page, ...patch } : page)),
  );
}

/** Adds `page` at `pageIndex`, or moves it there. */
export function insertPage(page: ScanPage, pageIndex: number): DraftChange {
  return changePages((pages) => {
    const otherPages = pages.filter(({ id }) => id !== page.id);
    const currentPage = pages.find(({ id }) => id === page.id) ?? page;
    return [...otherPages.slice(0, pageIndex), currentPage, ...otherPages.slice(pageIndex)];
  });
}

export function removePage(pageId: string): DraftChange {
  return changePages((pages) => pages.filter(({ id }) => id !== pageId));
}
