import type { Source } from '../../lib/vault';
import { runUntilAborted } from '../import/open-source';
import { scanDirectory } from '../import/scan-directory';
import type { SourceErrorCode } from '../import/source-error';
import type { VaultSession } from '../session/vault-session';
import type { FileLocation, FileSelector } from './imported-files';

interface SourceContents {
  readonly files: FileLocation[];
  /** Why the source's own directory could not be listed. */
  failureCode: SourceErrorCode | null;
  /** Subdirectories that could not be listed. */
  unreadableCount: number;
}

/** Lists the files that an import of `source` would find, without reading their content. */
export async function listSource(
  { platform, vault }: VaultSession,
  source: Source,
  signal: AbortSignal,
  selectFiles?: FileSelector,
): Promise<Readonly<SourceContents>> {
  const dependencies = { vault, sourceReader: platform.sourceReader };
  const contents: SourceContents = { files: [], failureCode: null, unreadableCount: 0 };
  // A `Map` iterates over the entries that are added meanwhile, and its keys end any loop.
  const pathsByUri = new Map<string, readonly string[]>([[source.uri, []]]);
  for (const [uri, path] of pathsByUri) {
    const scan = await runUntilAborted(signal, () =>
      scanDirectory(dependencies, uri, selectFiles && ((files) => selectFiles(path, files))),
    );
    if (!scan) continue;
    if ('failureCode' in scan) {
      if (uri === source.uri) contents.failureCode = scan.failureCode;
      else contents.unreadableCount++;
      continue;
    }
    for (const file of scan.files) contents.files.push({ path, file });
    for (const directory of scan.directories) {
      if (!pathsByUri.has(directory.uri)) pathsByUri.set(directory.uri, [...path, directory.name]);
    }
  }
  return contents;
}
