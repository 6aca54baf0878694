import { isolateName } from './format-name';
import { t } from './translate';

const MAX_LIST_LENGTH = 3;

type OptionalText = string | false | null | undefined;

/** "a, b, c", without the absent parts. */
export function joinPhrases(phrases: readonly OptionalText[]): string {
  return phrases.filter(Boolean).join(t('common.list.separator'));
}

/** Whole sentences as one paragraph, without the absent ones. */
export function joinSentences(sentences: readonly OptionalText[]): string {
  return sentences.filter(Boolean).join(t('common.list.sentenceSeparator'));
}

/** "a, b and c", or "a, b and 12 more" */
export function formatList<Value>(
  values: readonly Value[],
  formatValue: (value: Value) => string,
): string {
  if (values.length > MAX_LIST_LENGTH) {
    const phrases = values.slice(0, MAX_LIST_LENGTH - 1).map(formatValue);
    const count = values.length - phrases.length;
    return t('common.list.omitted', { names: joinPhrases(phrases), count });
  }
  const phrases = values.map(formatValue);
  const last = phrases.pop() ?? '';
  if (phrases.length === 0) return last;
  return t('common.list.lastPair', { others: joinPhrases(phrases), last });
}

/** "a.jpg, b.jpg and 3 more" */
export function formatNames(entries: readonly { name: string }[], maxNameCount = 10): string {
  const names = joinPhrases(entries.slice(0, maxNameCount).map(({ name }) => isolateName(name)));
  const count = entries.length - maxNameCount;
  return count > 0 ? t('common.list.omitted', { names, count }) : names;
}
