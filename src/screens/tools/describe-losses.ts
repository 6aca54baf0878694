import type { Loss } from '../../lib/catalog/duplicates/keep-choice';
import { groupBy } from '../../lib/group-by';
import { formatCount, formatDate, formatNumber } from '../../lib/text/format';
import { formatFolderPath, quoteName } from '../../lib/text/format-name';
import { getFolderPath, type VaultIndex } from '../../lib/vault';

const MAX_LIST_LENGTH = 3;

/** "a, b and c" */
function joinPhrases(phrases: readonly string[]): string {
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
}

/** "a, b and c", or "a, b and 12 more" */
function formatList<Value>(
  values: readonly Value[],
  formatValue: (value: Value) => string,
): string {
  if (values.length <= MAX_LIST_LENGTH) return joinPhrases(values.map(formatValue));
  const phrases = values.slice(0, MAX_LIST_LENGTH - 1).map(formatValue);
  return joinPhrases([...phrases, `${formatNumber(values.length - phrases.length)} more`]);
}

function describeEdits(losses: readonly Loss[], { persons }: VaultIndex): string | null {
  const lossesByType = groupBy(losses, ({ type }) => type);

  function listValues<Value>(
    type: Loss['type'],
    noun: string,
    getValue: (loss: Loss) => Value,
    formatValue: (value: Value) => string,
  ): string[] {
    const values = [...new Set(lossesByType.get(type)?.map(getValue))];
    if (values.length === 0) return [];
    return [`the ${noun}${values.length > 1 ? 's' : ''} ${formatList(values, formatValue)}`];
  }

  function countLosses(type: Loss['type'], noun: string): string[] {
    const lossCount = lossesByType.get(type)?.length;
    return lossCount ? [lossCount === 1 ? `a ${noun}` : formatCount(lossCount, noun)] : [];
  }

  const getPersonName = ({ personId }: Loss): string =>
    persons.find(({ id }) => id === personId)?.name ?? '';
  const phrases = [
    ...listValues('name', 'name', ({ item }) => item.name, quoteName),
    ...listValues(
      'date',
      'date',
      ({ item }) => new Date(item.timelineMs).setHours(0, 0, 0, 0),
      formatDate,
    ),
    ...listValues('person', 'face name', getPersonName, quoteName),
    ...countLosses('link', 'Trace link'),
    ...countLosses('favorite', 'favourite mark'),
    ...countLosses('document', 'document mark'),
  ];
  return phrases.length > 0 ? `Not carried over: ${phrases.join('; ')}.` : null;
}

/** The folder that loses most is first. */
function describeFolders(losses: readonly Loss[], { folders }: VaultIndex): string | null {
  const folderLosses = losses.filter(({ type }) => type === 'folder');
  if (folderLosses.length === 0) return null;
  const folderIds = [...groupBy(folderLosses, ({ item }) => item.folderId)]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([folderId]) => folderId);
  const paths = formatList(folderIds, (id) => `“${formatFolderPath(getFolderPath(folders, id))}”`);
  const itemCount = formatCount(folderLosses.length, 'item');
  return folderIds.length === 1
    ? `The folder ${paths} loses ${itemCount}.`
    : `The folders ${paths} lose ${itemCount}.`;
}

/** At most two sentences, however many `losses` there are. */
export function describeLosses(losses: readonly Loss[], index: VaultIndex): string {
  return [describeFolders(losses, index), describeEdits(losses, index)].filter(Boolean).join(' ');
}
