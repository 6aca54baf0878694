import { getNameLength, normalizeName } from '../../lib/vault';
import { CatalogError } from './catalog-error';

/** The stored form of a typed name. A name that is too long is rejected, not truncated. */
export function parseName(text: string, maxLength: number): string {
  const name = normalizeName(text, text.length);
  if (name === '') throw new CatalogError({ code: 'nameEmpty' });
  if (getNameLength(name) > maxLength) {
    throw new CatalogError({ code: 'nameTooLong', maxLength });
  }
  return name;
}
