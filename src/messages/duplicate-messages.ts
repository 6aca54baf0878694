import { parseISO } from 'date-fns/parseISO';
import type { UnmergedField } from '../lib/catalog/duplicates/keep-choice';
import { groupBy } from '../lib/group-by';
import { getFolderPath, type VaultIndex } from '../lib/vault';
import { formatDate } from './format';
import { formatFolderPath, quoteName } from './format-name';
import { formatList, joinSentences } from './list-messages';
import { t } from './translate';

type ListedType = 'raw' | 'name' | 'date' | 'person' | 'album' | 'expiry';

function describeEdits(
  fields: readonly UnmergedField[],
  { albums, persons }: VaultIndex,
): string | null {
  const fieldsByType = groupBy(fields, ({ type }) => type);

  function listValues<Value>(
    type: ListedType,
    getValue: (field: UnmergedField) => Value,
    formatValue: (value: Value) => string,
  ): string | null {
    const values = [...new Set(fieldsByType.get(type)?.map(getValue))];
    if (values.length === 0) return null;
    const count = values.length;
    return t(`duplicates.unmerged.${type}`, { count, values: formatList(values, formatValue) });
  }

  function countFields(type: Exclude<UnmergedField['type'], ListedType | 'folder'>): string | null {
    const count = fieldsByType.get(type)?.length;
    return count ? t(`duplicates.unmerged.${type}`, { count }) : null;
  }

  const getPersonName = ({ personId }: UnmergedField): string =>
    persons.find(({ id }) => id === personId)?.name ?? '';
  const getAlbumName = ({ albumId }: UnmergedField): string =>
    albums.find(({ id }) => id === albumId)?.name ?? '';
  const list = [
    listValues('raw', ({ item }) => item.name, quoteName),
    listValues('name', ({ item }) => item.name, quoteName),
    listValues('date', ({ item }) => new Date(item.timelineMs).setHours(0, 0, 0, 0), formatDate),
    listValues('person', getPersonName, quoteName),
    listValues('album', getAlbumName, quoteName),
    countFields('caption'),
    listValues('expiry', ({ item }) => parseISO(item.expiresOn!).getTime(), formatDate),
    ...(['motion', 'link', 'favorite', 'document', 'pin'] as const).map(countFields),
  ]
    .filter(Boolean)
    .join(t('duplicates.unmerged.separator'));
  return list === '' ? null : t('duplicates.unmerged.summary', { list });
}

/** Folders are ordered by their number of removed items. */
function describeFolders(fields: readonly UnmergedField[], { folders }: VaultIndex): string | null {
  const folderFields = fields.filter(({ type }) => type === 'folder');
  const count = folderFields.length;
  if (count === 0) return null;
  const folderIds = [...groupBy(folderFields, ({ item }) => item.folderId)]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([folderId]) => folderId);
  const paths = formatList(folderIds, (id) =>
    t('common.quotedName', { name: formatFolderPath(getFolderPath(folders, id)) }),
  );
  return folderIds.length === 1
    ? t('duplicates.confirmation.folderLoses', { folder: paths, count })
    : t('duplicates.confirmation.foldersLose', { folders: paths, count });
}

/** At most two sentences, however many `fields` there are. */
export function describeUnmergedFields(
  fields: readonly UnmergedField[],
  index: VaultIndex,
): string {
  return joinSentences([describeFolders(fields, index), describeEdits(fields, index)]);
}
