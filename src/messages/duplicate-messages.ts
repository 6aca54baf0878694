import { parseISO } from 'date-fns/parseISO';
import type { UnmergedField } from '../lib/catalog/duplicates/keep-choice';
import { groupBy } from '../lib/group-by';
import { formatCount, formatDate } from './format';
import { formatFolderPath, quoteName } from './format-name';
import { getFolderPath, type VaultIndex } from '../lib/vault';
import { formatList } from './list-messages';

function describeEdits(
  fields: readonly UnmergedField[],
  { albums, persons }: VaultIndex,
): string | null {
  const fieldsByType = groupBy(fields, ({ type }) => type);

  function listValues<Value>(
    type: UnmergedField['type'],
    noun: string,
    getValue: (field: UnmergedField) => Value,
    formatValue: (value: Value) => string,
  ): string[] {
    const values = [...new Set(fieldsByType.get(type)?.map(getValue))];
    if (values.length === 0) return [];
    return [`the ${noun}${values.length > 1 ? 's' : ''} ${formatList(values, formatValue)}`];
  }

  function countFields(type: UnmergedField['type'], noun: string): string[] {
    const fieldCount = fieldsByType.get(type)?.length;
    return fieldCount ? [fieldCount === 1 ? `a ${noun}` : formatCount(fieldCount, noun)] : [];
  }

  const getPersonName = ({ personId }: UnmergedField): string =>
    persons.find(({ id }) => id === personId)?.name ?? '';
  const getAlbumName = ({ albumId }: UnmergedField): string =>
    albums.find(({ id }) => id === albumId)?.name ?? '';
  const phrases = [
    ...listValues('name', 'name', ({ item }) => item.name, quoteName),
    ...listValues(
      'date',
      'date',
      ({ item }) => new Date(item.timelineMs).setHours(0, 0, 0, 0),
      formatDate,
    ),
    ...listValues('person', 'face name', getPersonName, quoteName),
    ...listValues('album', 'album', getAlbumName, quoteName),
    ...countFields('caption', 'caption'),
    ...listValues(
      'expiry',
      'expiry date',
      ({ item }) => parseISO(item.expiresOn!).getTime(),
      formatDate,
    ),
    ...countFields('motion', 'motion video'),
    ...countFields('link', 'Trace link'),
    ...countFields('favorite', 'favourite mark'),
    ...countFields('document', 'document mark'),
    ...countFields('pin', 'pin'),
  ];
  return phrases.length > 0 ? `Not carried over: ${phrases.join('; ')}.` : null;
}

/** Folders are ordered by their number of removed items. */
function describeFolders(fields: readonly UnmergedField[], { folders }: VaultIndex): string | null {
  const folderFields = fields.filter(({ type }) => type === 'folder');
  if (folderFields.length === 0) return null;
  const folderIds = [...groupBy(folderFields, ({ item }) => item.folderId)]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([folderId]) => folderId);
  const paths = formatList(folderIds, (id) => `“${formatFolderPath(getFolderPath(folders, id))}”`);
  const itemCount = formatCount(folderFields.length, 'item');
  return folderIds.length === 1
    ? `The folder ${paths} loses ${itemCount}.`
    : `The folders ${paths} lose ${itemCount}.`;
}

/** At most two sentences, however many `fields` there are. */
export function describeUnmergedFields(
  fields: readonly UnmergedField[],
  index: VaultIndex,
): string {
  return [describeFolders(fields, index), describeEdits(fields, index)].filter(Boolean).join(' ');
}
