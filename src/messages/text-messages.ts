import { isPaper } from '../lib/catalog/papers/paper-type';
import { MAX_PAGE_COUNT, MAX_TEXT_LENGTH } from '../lib/documents/document-format';
import { canHaveText, isTextUnread } from '../lib/documents/stored-text';
import { formatCount } from './format';
import type { Item, TextState } from '../lib/vault';

const TEXT_STATE_MESSAGES: Readonly<Record<TextState, string>> = {
  complete: 'Searchable',
  partial: 'Searchable in part: only the start of this very long file is read',
  needsOcr: 'Searchable in part: its scanned pages have not been read yet',
  empty: 'Not searchable: no text was found',
  protected: 'Not searchable: the file has a password of its own',
  malformed: 'Not searchable: the file is malformed',
  tooLarge: 'Not searchable: the file is too large to read',
  timeout: 'Not searchable: the file took too long to read',
};

/** Null for an item that is not a paper. */
export function describeTextState(item: Item): string | null {
  const { kind, textState, textLength, pageCount } = item;
  if (!canHaveText(item)) return isPaper(item) ? 'Not searchable: this format is not read' : null;
  if (textState === null || isTextUnread(item)) return 'Not searchable yet: it has not been read';
  const isWithinLimits = textLength < MAX_TEXT_LENGTH && (pageCount ?? 0) <= MAX_PAGE_COUNT;
  return textState === 'partial' && kind === 'pdf' && isWithinLimits
    ? 'Searchable in part: some pages cannot be read'
    : TEXT_STATE_MESSAGES[textState];
}

/** Why a search may lack results. The counts are those of `PaperSearch` and `TextBackfill`. */
export function describeSearchCoverage(
  unsearchedCount: number | null,
  pendingCount: number,
): string | null {
  if (unsearchedCount === null) return 'Searching inside papers…';
  if (pendingCount > 0)
    return `Still reading ${formatCount(pendingCount, 'paper')}. More results may appear.`;
  if (unsearchedCount === 0) return null;
  return `The text of ${formatCount(unsearchedCount, 'paper')} could not be searched.`;
}
