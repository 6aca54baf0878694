import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { EXPIRY_NOTICE_DAYS, getDaysUntilExpiry } from '../lib/catalog/papers/expiry';
import { formatBytes, formatCount, formatNumber } from './format';
import { quoteName } from './format-name';
import type { Item } from '../lib/vault';

const formatShortDate = (date: Date | number): string => format(date, 'd MMM yyyy');

/** "204 kB", "12 pages", "7 Jan 2027" */
export function listPaperFacts({ sizeBytes, pageCount, timelineMs }: Item): string[] {
  const pageFacts = pageCount === null ? [] : [formatCount(pageCount, 'page')];
  return [formatBytes(sizeBytes), ...pageFacts, formatShortDate(timelineMs)];
}

export function describeExpiry(expiresOn: string, now: Date): string {
  const dayCount = getDaysUntilExpiry(expiresOn, now);
  const date = formatShortDate(parseISO(expiresOn));
  if (dayCount < 0) return `Expired on ${date}`;
  if (dayCount === 0) return 'Expires today';
  if (dayCount > EXPIRY_NOTICE_DAYS) return `Expires on ${date}`;
  return `Expires in ${formatCount(dayCount, 'day')}`;
}

/** `papers` come from `selectExpiringPapers`, and are at least one. */
export function describeExpiringPapers(papers: readonly Item[], now: Date): string {
  if (papers.length > 1) {
    return `${formatNumber(papers.length)} papers expire within ${EXPIRY_NOTICE_DAYS} days`;
  }
  const name = quoteName(papers[0]!.name);
  const dayCount = getDaysUntilExpiry(papers[0]!.expiresOn!, now);
  return dayCount === 0
    ? `${name} expires today`
    : `${name} expires in ${formatCount(dayCount, 'day')}`;
}
