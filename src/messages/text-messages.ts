import { isPaper } from '../lib/catalog/papers/paper-type';
import { MAX_PAGE_COUNT, MAX_TEXT_LENGTH } from '../lib/documents/document-format';
import { canHaveText, isTextUnread } from '../lib/documents/stored-text';
import type { Item } from '../lib/vault';
import { t } from './translate';

/** Null for an item that is not a paper. */
export function describeTextState(item: Item): string | null {
  const { kind, textState, textLength, pageCount } = item;
  if (!canHaveText(item)) return isPaper(item) ? t('papers.coverage.unsupportedFormat') : null;
  if (textState === null || isTextUnread(item)) return t('papers.coverage.unread');
  const isWithinLimits = textLength < MAX_TEXT_LENGTH && (pageCount ?? 0) <= MAX_PAGE_COUNT;
  return textState === 'partial' && kind === 'pdf' && isWithinLimits
    ? t('papers.coverage.unreadablePages')
    : t(`papers.textState.${textState}`);
}

/** Why a search may lack results. The counts are those of `PaperSearch` and `TextBackfill`. */
export function describeSearchCoverage(
  unsearchedCount: number | null,
  pendingCount: number,
): string | null {
  if (unsearchedCount === null) return t('papers.coverage.searching');
  if (pendingCount > 0) return t('papers.coverage.pending', { count: pendingCount });
  return unsearchedCount === 0 ? null : t('papers.coverage.unsearched', { count: unsearchedCount });
}
