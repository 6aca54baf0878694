import { quoteName } from './format-name';
import { CatalogError } from '../services/catalog/catalog-error';

export function describeCatalogError(error: unknown): string | null {
  if (!(error instanceof CatalogError)) return null;
  const { details } = error;
  switch (details.code) {
    case 'nameEmpty':
      return 'Enter a name.';
    case 'nameTooLong':
      return `Use ${details.maxLength} characters or fewer.`;
    case 'folderNotFound':
      return 'This folder no longer exists.';
    case 'folderCycle':
      return 'A folder cannot be moved into itself.';
    case 'folderNameConflict':
      return details.parentName === null
        ? `A folder named ${quoteName(details.name)} already exists.`
        : `A folder named ${quoteName(details.name)} already exists in ${quoteName(details.parentName)}.`;
    case 'albumNotFound':
      return 'This album no longer exists.';
    case 'albumNameConflict':
      return `An album named ${quoteName(details.name)} already exists.`;
    case 'personNameConflict':
      return 'Another person has this name. Use Merge to combine them.';
  }
}
