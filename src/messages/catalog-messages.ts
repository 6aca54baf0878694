import { quoteName } from './format-name';
import { t } from './translate';
import { CatalogError } from '../services/catalog/catalog-error';

export function describeCatalogError(error: unknown): string | null {
  if (!(error instanceof CatalogError)) return null;
  const { details } = error;
  switch (details.code) {
    case 'nameEmpty':
      return t('items.errors.nameEmpty');
    case 'nameTooLong':
      return t('items.errors.nameTooLong', { count: details.maxLength });
    case 'folderNotFound':
      return t('items.errors.folderNotFound');
    case 'folderCycle':
      return t('items.errors.folderCycle');
    case 'folderNameConflict':
      return details.parentName === null
        ? t('items.errors.folderNameConflict', { name: quoteName(details.name) })
        : t('items.errors.subfolderNameConflict', {
            name: quoteName(details.name),
            parent: quoteName(details.parentName),
          });
    case 'albumNotFound':
      return t('items.errors.albumNotFound');
    case 'albumNameConflict':
      return t('items.errors.albumNameConflict', { name: quoteName(details.name) });
    case 'personNameConflict':
      return t('items.errors.personNameConflict');
  }
}
