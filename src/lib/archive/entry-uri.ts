import type { EntryLocation } from './list-entries';

// An import's journal holds URIs, so an entry's URI has all that reading it needs:
//   zip:<method>,<headerOffset>,<compressedBytes>,<sizeBytes>,<crc32>!<archive URI>
//   zip:<directoryIndex>!<archive URI>

const SCHEME = 'zip:';

/** True for a file or directory inside an archive. */
export function isArchiveEntryUri(uri: string): boolean {
  return uri.startsWith(SCHEME);
}

export function getArchiveUri(entryUri: string): string {
  return entryUri.slice(entryUri.indexOf('!') + 1);
}

function getFields(entryUri: string): string[] {
  return entryUri.slice(SCHEME.length, entryUri.indexOf('!')).split(',');
}

export function formatFileUri(archiveUri: string, location: EntryLocation): string {
  const { method, headerOffset, compressedBytes, sizeBytes, crc32 } = location;
  return `${SCHEME}${method},${headerOffset},${compressedBytes},${sizeBytes},${crc32}!${archiveUri}`;
}

export function parseFileUri(entryUri: string): EntryLocation {
  const [method, headerOffset, compressedBytes, sizeBytes, crc32] = getFields(entryUri);
  return {
    method: method === 'stored' ? 'stored' : 'deflate',
    headerOffset: Number(headerOffset),
    compressedBytes: Number(compressedBytes),
    sizeBytes: Number(sizeBytes),
    crc32: Number(crc32),
  };
}

export function formatDirectoryUri(archiveUri: string, directoryIndex: number): string {
  return `${SCHEME}${directoryIndex}!${archiveUri}`;
}

export function parseDirectoryIndex(entryUri: string): number {
  return Number(getFields(entryUri)[0]);
}
