/** Starts with a letter, or with one digit as in ".3gp". "14.03.2023" and "10.30am" have none. */
const NAME_PATTERN = /^(.+)(\.\d?[a-z][a-z\d]{0,14})$/is;

/** The extensions of a type, besides its subtype. Content does not distinguish text formats. */
const EXTENSIONS_BY_MIME: Readonly<Partial<Record<string, readonly string[]>>> = {
  'audio/mp4': ['m4a', 'm4b'],
  'audio/mpeg': ['mp3'],
  'audio/ogg': ['oga', 'opus'],
  'image/heic': ['heif'],
  'image/heif': ['heic'],
  'image/jpeg': ['jpg'],
  'image/tiff': ['tif'],
  'text/plain': ['txt', 'csv', 'tsv', 'md', 'json', 'xml', 'html', 'eml', 'ics', 'vcf'],
  'video/3gpp': ['3gp'],
  'video/mp4': ['m4v'],
  'video/quicktime': ['mov'],
  'video/x-matroska': ['mkv'],
  'video/x-msvideo': ['avi'],
};

export interface FileName {
  readonly name: string;
  readonly stem: string;
  /** Starts with its dot, or is empty. */
  readonly extension: string;
}

export function splitFileName(name: string): FileName {
  const [, stem = name, extension = ''] = NAME_PATTERN.exec(name) ?? [];
  return { name, stem, extension };
}

export function hasExtensionOfType(name: string, mime: string): boolean {
  const suffix = splitFileName(name).extension.slice(1).toLowerCase();
  return mime.endsWith(`/${suffix}`) || EXTENSIONS_BY_MIME[mime]?.includes(suffix) === true;
}

/**
 * What to append to `name` so that a file keeps its `extension`. Renaming converts nothing, so only
 * another extension of `mime` replaces it.
 */
export function getMissingExtension(name: string, extension: string, mime: string): string {
  if (name.toLowerCase().endsWith(extension.toLowerCase()) || hasExtensionOfType(name, mime)) {
    return '';
  }
  return name.endsWith('.') ? extension.slice(1) : extension;
}
