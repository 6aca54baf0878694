import { ServiceError } from '../service-error';

type CatalogErrorDetails =
  | { readonly code: 'nameEmpty' | 'folderNotFound' | 'folderCycle' | 'personNameConflict' }
  | { readonly code: 'albumNotFound' }
  | { readonly code: 'albumNameConflict'; readonly name: string }
  | { readonly code: 'nameTooLong'; readonly maxLength: number }
  | {
      readonly code: 'folderNameConflict';
      readonly name: string;
      readonly parentName: string | null;
    };

/** An edit of an item, a folder, an album or a person failed validation. */
export class CatalogError extends ServiceError<CatalogErrorDetails> {
  override readonly name = 'CatalogError';
}
