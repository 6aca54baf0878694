import sanitizeFileName from 'sanitize-filename';
import truncateUtf8 from 'truncate-utf8-bytes';
import type { DirectoryEntry } from '../../ports/vault-storage';

/** The limit of ext4 and of Android's providers. FAT's 255 UTF-16 units are never fewer. */
const MAX_NAME_BYTES = 255;
const EXTENSION_PATTERN = /^(.+)(\.\w{1,16})$/s;
/** A copy number, or a character that `toSafeFileName` can replace or add. */
const VARIABLE_PART_PATTERN = / \(\d+\)|[^!-~\u00a0-\uffff]|[/?<>\\:*|"._]/g;
/** Well within what remains of a name that is shortened for its number. */
const BASE_NAME_KEY_LENGTH = 56;

/** One path segment that FAT, Windows and Android accept. `suffix` is ASCII. */
function toSafeFileName(name: string, suffix = ''): string {
  const [, stem = name, extension = ''] = EXTENSION_PATTERN.exec(name) ?? [];
  const ending = suffix + extension;
  const sanitizeStem = (text: string): string =>
    sanitizeFileName(truncateUtf8(text, MAX_NAME_BYTES - ending.length) + ending, {
      replacement: '_',
    });
  const safeName = sanitizeStem(stem);
  // The library replaces a reserved name, such as `con.jpg`, as a whole.
  return safeName === '' || (safeName === '_' && name.length > 1)
    ? sanitizeStem(`_${stem}`)
    : safeName;
}

/** Names with equal keys collide on FAT, NTFS or APFS. */
function getCollisionKey(name: string): string {
  return name.normalize('NFC').toLowerCase().toUpperCase();
}

/** Equal for `name` and for every file name that `NameAllocator` derives from it. */
export function getBaseNameKey(name: string): string {
  const baseName = name.replace(VARIABLE_PART_PATTERN, '');
  return getCollisionKey(baseName.slice(0, BASE_NAME_KEY_LENGTH));
}

/** Assigns unused names within one directory. */
export class NameAllocator {
  private readonly usedKeys = new Set<string>();
  private readonly unclaimedDirectories = new Map<string, string>();
  /** Without this, n files with one name would take n² attempts. */
  private readonly lastCopyNumbers = new Map<string, number>();

  constructor(existingEntries: readonly DirectoryEntry[]) {
    for (const { name, isDirectory } of existingEntries) {
      this.usedKeys.add(getCollisionKey(name));
      if (isDirectory) this.unclaimedDirectories.set(getCollisionKey(name), name);
    }
  }

  /** The safe form of `name`, or null if that is in use. */
  reserveName(name: string, suffix = ''): string | null {
    const safeName = toSafeFileName(name, suffix);
    const key = getCollisionKey(safeName);
    if (this.usedKeys.has(key)) return null;
    this.usedKeys.add(key);
    return safeName;
  }

  /** Call after the existing file `fileName` was deleted. */
  releaseName(fileName: string): void {
    this.usedKeys.delete(getCollisionKey(fileName));
  }

  /** `name (1).jpg`, `name (2).jpg` and so on. */
  reserveNumberedName(name: string): string {
    const key = getCollisionKey(toSafeFileName(name));
    for (let copyNumber = (this.lastCopyNumbers.get(key) ?? 0) + 1; ; copyNumber++) {
      this.lastCopyNumbers.set(key, copyNumber);
      const numberedName = this.reserveName(name, ` (${copyNumber})`);
      if (numberedName) return numberedName;
    }
  }

  /** An existing directory is reused, but by one folder only. */
  reserveDirectoryName(name: string): string {
    for (let copyNumber = 0; ; copyNumber++) {
      const suffix = copyNumber > 0 ? ` (${copyNumber})` : '';
      const key = getCollisionKey(toSafeFileName(name, suffix));
      const directoryName = this.unclaimedDirectories.get(key) ?? this.reserveName(name, suffix);
      this.unclaimedDirectories.delete(key);
      if (directoryName) return directoryName;
    }
  }
}
