import { getNameLength, normalizeName } from '../../lib/vault';
import { UserFacingError } from '../../messages/error-message';

/** The stored form of a typed name. A name that is too long is refused, not shortened. */
export function parseName(text: string, maxLength: number): string {
  const name = normalizeName(text, text.length);
  if (name === '') throw new UserFacingError('Enter a name.');
  if (getNameLength(name) > maxLength) {
    throw new UserFacingError(`Use ${maxLength} characters or fewer.`);
  }
  return name;
}
