import { groupBy } from '../../group-by';

/** Carried by every part until the whole file is written. */
export const PARTIAL_SUFFIX = '.partial';

const PART_NAME_PATTERN = /^([^]*?)(?:\.(?!000)(\d{3}))?(?:\.partial)?$/;

/** `backup.tar.001` for `partIndex` 0. */
export function getPartName(fileName: string, partIndex: number): string {
  return `${fileName}.${String(partIndex + 1).padStart(3, '0')}`;
}

/** A name without a number is part 0 of itself. */
export function parsePartName(name: string): { fileName: string; partIndex: number } {
  const [, fileName = name, partNumber = '1'] = PART_NAME_PATTERN.exec(name)!;
  return { fileName, partIndex: Number(partNumber) - 1 };
}

/** Groups files by the name of the backup file of which they are parts. */
export function groupParts<File extends { readonly name: string }>(
  files: readonly File[],
): Map<string, File[]> {
  return groupBy(files, (file) => parsePartName(file.name).fileName);
}
