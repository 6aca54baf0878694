import { splitFileName } from '../media/file-extension';
import type { TakeoutDocument } from './takeout-document';

/** Takeout cuts the name of a sidecar to this length before `.json`, and other names near it. */
export const CUT_LENGTH = 46;

const COUNTER_PATTERN = /\(\d+\)$/;
/** Takeout, and programs that unpack it, replace these in a name. */
const REPLACED_PATTERN = /[\\/:*?"<>|'&;%]/g;
const NON_ASCII_PATTERN = /[^ -~]/;

export interface TakeoutDirectory {
  readonly path: readonly string[];
  /** The same in each part of an export, wherever that part was unpacked. */
  readonly nameKey: string;
  /** Also tells apart two exports that are imported together. */
  readonly pathKey: string;
}

export interface TakeoutFile {
  readonly name: string;
  readonly directory: TakeoutDirectory;
  /** Equal for equal content. Null if unknown. */
  readonly contentKey: string | null;
  readonly document: TakeoutDocument | null;
  /** An earlier run of this import has stored it. */
  readonly isStored?: boolean;
  /** An item or an unmatched sidecar from an earlier import of another part. */
  readonly isInVault?: boolean;
}

/** `image(1).jpg` is `image`, `(1)` and `.jpg`. */
export interface NameParts {
  readonly stem: string;
  readonly counter: string;
  readonly extension: string;
}

/** The form in which a title and a file name are compared. Case is kept, as Takeout keeps it. */
export function normalizeTakeoutName(name: string): string {
  // On Android, `normalize` is a call into Java.
  const composedName = NON_ASCII_PATTERN.test(name) ? name.normalize('NFC') : name;
  return composedName.replace(REPLACED_PATTERN, '_');
}

export function getDirectoryNameKey(name: string): string {
  return normalizeTakeoutName(name).trim().toLowerCase();
}

/** Recognizes a part without sidecars. Only the word after "Google" is localized. */
export function isExportPath(path: readonly string[]): boolean {
  return path.at(-3) === 'Takeout' && path.at(-2)!.includes('Google');
}

/** `originKey` identifies the archive that holds the directory. */
export function createTakeoutDirectory(path: readonly string[], originKey = ''): TakeoutDirectory {
  const nameKey = getDirectoryNameKey(path.at(-1) ?? '');
  return { path, nameKey, pathKey: [originKey, ...path].join('/') };
}

export function splitCounter(text: string): Omit<NameParts, 'extension'> {
  const counter = (text.endsWith(')') && COUNTER_PATTERN.exec(text)?.[0]) || '';
  return { stem: text.slice(0, text.length - counter.length), counter };
}

export function splitTakeoutName(name: string): NameParts {
  const { stem, extension } = splitFileName(normalizeTakeoutName(name));
  return { ...splitCounter(stem), extension };
}
