import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '../../language';
import type { Item, ItemKind } from '../../vault';
import type { ItemQuery, SearchFilter } from '../item-query';
import { isPaper } from '../papers/paper-type';
import type { TimeInterval } from '../time-interval';
import { translateDateText } from './date-words';
import { foldText } from './fold-text';
import { parseTypedIntervals } from './typed-date';
import { splitWords } from './word-breaks';

export type SearchQuery = Extract<ItemQuery, { type: 'search' }>;

/** An item satisfies a term if it is dated within one interval, or its text has all the words. */
export interface SearchTerm {
  readonly intervals: readonly TimeInterval[];
  /** Null if only the date can satisfy the term. */
  readonly words: readonly string[] | null;
}

export interface SearchCriteria {
  readonly terms: readonly SearchTerm[];
  /** Null if no filter is set. */
  readonly matchesFilters: ((item: Item) => boolean) | null;
}

/** "Desde el 7 de enero de 2020 hasta el 8 de marzo de 2023" */
const MAX_DATE_WORD_COUNT = 14;

const FILTER_BY_KIND: Readonly<Partial<Record<ItemKind, SearchFilter>>> = {
  photo: 'photos',
  video: 'videos',
  audio: 'audio',
};

/** The folded words of a query or of a paper. */
export function listSearchWords(text: string): string[] {
  return splitWords(foldText(text));
}

/** The longest date or range of dates at the start of `words`, or else the first word. */
function parseTerm(
  words: readonly string[],
  language: Language,
  getYears: () => readonly number[],
): SearchTerm {
  for (let wordCount = Math.min(words.length, MAX_DATE_WORD_COUNT); wordCount > 0; wordCount--) {
    const dateWords = words.slice(0, wordCount);
    const intervals = parseTypedIntervals(
      translateDateText(dateWords.join(' '), language),
      getYears,
    );
    if (intervals) return { words: dateWords, intervals };
  }
  return { words: words.slice(0, 1), intervals: [] };
}

/** Filters by type are alternatives; `favorites` narrows them. */
function createFilterPredicate(filters: readonly SearchFilter[]): SearchCriteria['matchesFilters'] {
  if (filters.length === 0) return null;
  const requiresFavorite = filters.includes('favorites');
  const allowsEveryKind = filters.every((filter) => filter === 'favorites');
  const allowedFilters = new Set<SearchFilter | undefined>(filters);
  return (item) =>
    (!requiresFavorite || item.isFavorite) &&
    (allowsEveryKind ||
      allowedFilters.has(isPaper(item) ? 'documents' : FILTER_BY_KIND[item.kind]));
}

/** `getYears` gives the years to which a date without a year applies. */
export function createSearchCriteria(
  { text, filters, dateRange, language = 'en' }: SearchQuery,
  getYears: () => readonly number[],
): SearchCriteria {
  const words = listSearchWords(text);
  const terms: SearchTerm[] = [];
  if (dateRange) {
    const startMs = parseISO(dateRange.startDate).getTime();
    const endMs = addDays(parseISO(dateRange.endDate), 1).getTime();
    terms.push({ words: null, intervals: [{ startMs, endMs }] });
  }
  while (words.length > 0) {
    const term = parseTerm(words, language, getYears);
    terms.push(term);
    words.splice(0, term.words!.length);
  }
  return { terms, matchesFilters: createFilterPredicate(filters) };
}
