import type { Language } from '../language';
import type { PaperSort } from './papers/paper-order';

export type SearchFilter = 'photos' | 'videos' | 'documents' | 'audio' | 'favorites';

/** Inclusive calendar dates, `YYYY-MM-DD`. */
export interface DateRange {
  readonly startDate: string;
  readonly endDate: string;
}

/** Names an ordered list of items, so that routes need not carry the list itself. */
export type ItemQuery =
  /** A null `folderId` selects the whole vault. */
  | { readonly type: 'timeline'; readonly folderId: string | null }
  | {
      readonly type: 'search';
      readonly text: string;
      readonly filters: readonly SearchFilter[];
      readonly dateRange: DateRange | null;
      /** Dates and countries in `text` are understood in this language, as well as in English. */
      readonly language?: Language;
    }
  | { readonly type: 'papers'; readonly sort: PaperSort }
  | { readonly type: 'favorites' }
  | { readonly type: 'album'; readonly albumId: string }
  /** `date` is `YYYY-MM-DD`. */
  | { readonly type: 'onThisDay'; readonly date: string }
  | { readonly type: 'person'; readonly personId: string }
  | { readonly type: 'recentlyDeleted' }
  | { readonly type: 'ids'; readonly ids: readonly string[] };
