import { parseISO } from 'date-fns/parseISO';
import { EXPIRY_NOTICE_DAYS, getDaysUntilExpiry } from '../lib/catalog/papers/expiry';
import type { Item } from '../lib/vault';
import { formatBytes, formatShortDate } from './format';
import { quoteName } from './format-name';
import { t } from './translate';

/** "204 kB", "12 pages", "7 Jan 2027" */
export function listPaperFacts({ sizeBytes, pageCount, timelineMs }: Item): string[] {
  const pageFacts = pageCount === null ? [] : [t('common.pageCount', { count: pageCount })];
  return [formatBytes(sizeBytes), ...pageFacts, formatShortDate(timelineMs)];
}

export function describeExpiry(expiresOn: string, now: Date): string {
  const dayCount = getDaysUntilExpiry(expiresOn, now);
  const date = formatShortDate(parseISO(expiresOn));
  if (dayCount < 0) return t('papers.expiry.expiredOn', { date });
  if (dayCount === 0) return t('papers.expiry.expiresToday');
  if (dayCount > EXPIRY_NOTICE_DAYS) return t('papers.expiry.expiresOn', { date });
  return t('papers.expiry.expiresIn', { count: dayCount });
}

/** `papers` come from `selectExpiringPapers`, and are at least one. */
export function describeExpiringPapers(papers: readonly Item[], now: Date): string {
  if (papers.length > 1) {
    return t('papers.expiry.papersExpire', { count: papers.length, dayCount: EXPIRY_NOTICE_DAYS });
  }
  const name = quoteName(papers[0]!.name);
  const dayCount = getDaysUntilExpiry(papers[0]!.expiresOn!, now);
  return dayCount === 0
    ? t('papers.expiry.paperExpiresToday', { name })
    : t('papers.expiry.paperExpiresIn', { name, count: dayCount });
}
