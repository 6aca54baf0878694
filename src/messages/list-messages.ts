import { formatNumber } from '../lib/text/format';
import { isolateName } from '../lib/text/format-name';

const MAX_LIST_LENGTH = 3;

/** "a, b and c" */
function joinPhrases(phrases: readonly string[]): string {
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
}

/** "a, b and c", or "a, b and 12 more" */
export function formatList<Value>(
  values: readonly Value[],
  formatValue: (value: Value) => string,
): string {
  if (values.length <= MAX_LIST_LENGTH) return joinPhrases(values.map(formatValue));
  const phrases = values.slice(0, MAX_LIST_LENGTH - 1).map(formatValue);
  return joinPhrases([...phrases, `${formatNumber(values.length - phrases.length)} more`]);
}

/** "a.jpg, b.jpg and 3 more" */
export function formatNames(entries: readonly { name: string }[], maxNameCount = 10): string {
  const names = entries.slice(0, maxNameCount).map(({ name }) => isolateName(name));
  const omittedCount = entries.length - names.length;
  return names.join(', ') + (omittedCount > 0 ? ` and ${formatNumber(omittedCount)} more` : '');
}
