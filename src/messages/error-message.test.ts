import { BiometricError } from '../ports/biometric-key-store';
import { StorageError } from '../ports/storage-error';
import { CatalogError } from '../services/catalog/catalog-error';
import { MediaProcessingError } from '../services/media/media-error';
import { getErrorMessage } from './error-message';

test.each([
  ['Use 80 characters or fewer.', new CatalogError({ code: 'nameTooLong', maxLength: 80 })],
  [
    'A folder named “Café” already exists.',
    new CatalogError({ code: 'folderNameConflict', name: 'Café', parentName: null }),
  ],
  [
    'A folder named “Café” already exists in “Lisbon”.',
    new CatalogError({ code: 'folderNameConflict', name: 'Café', parentName: 'Lisbon' }),
  ],
  [
    'Photos over 128 MB cannot be shown',
    new MediaProcessingError({ code: 'photoTooLargeToShow', maxBytes: 128_000_000 }),
  ],
  ['Too many fingerprint attempts. Use your password for now.', new BiometricError('lockedOut')],
  ['Drive full', new StorageError('driveFull', 'ENOSPC: /storage/Passport.pdf')],
  ['Something went wrong. Try again.', new Error('/storage/Passport.pdf')],
])('formats "%s" from a code and its values', (expectedMessage, error) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});
