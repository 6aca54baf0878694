import { createErrorRecorder } from '../../lib/error-log';
import { visitInSlices } from '../../lib/time-slices';
import type { Item, Source } from '../../lib/vault';
import type { SourceFile } from '../../ports/source-files';
import { resolveDamageList } from '../check/damage-list';
import type { VaultSession } from '../session/vault-session';
import { createCopyFinder, type FileLocation } from './imported-files';
import { listSource } from './list-source';

/** A file on the phone, and the items that held all of it when it was found. */
export interface Original {
  readonly file: SourceFile;
  readonly items: readonly Item[];
}

export interface OriginalSearch {
  readonly originals: readonly Original[];
  /** Sources that this phone cannot list. */
  readonly unreadableSources: readonly Source[];
  /** Sources with a file whose only copy was read without location access. */
  readonly redactedSources: readonly Source[];
  readonly redactedCount: number;
}

/** A directory lies on one volume, so one file answers for all. */
async function areOnPhone(
  { platform }: VaultSession,
  [location]: readonly FileLocation[],
): Promise<boolean> {
  const check = location && platform.sourceDeleter.isOnPhone(location.file.uri);
  return (await check?.catch(createErrorRecorder('checkOriginal'))) ?? false;
}

/** An original without items has only copies that may lack their location. */
async function matchFiles(
  { vault }: VaultSession,
  source: Source,
  files: readonly FileLocation[],
  signal: AbortSignal,
): Promise<Original[]> {
  const fileSizes = new Set(files.map(({ file }) => file.sizeBytes));
  const sameSizeItems: Item[] = [];
  await visitInSlices(vault.getIndex().items, signal, (item) => {
    if (!item.deletedAt && fileSizes.has(item.sizeBytes)) sameSizeItems.push(item);
  });
  const findCopies = await createCopyFinder(vault, source.id, sameSizeItems, signal);
  const originals: Original[] = [];
  await visitInSlices(files, signal, (location) => {
    const copies = findCopies(location);
    const items = copies.flatMap(({ item, mayLackLocation }) => (mayLackLocation ? [] : item));
    if (copies.length > 0) originals.push({ file: location.file, items });
  });
  return originals;
}

/** Removes the items that the drive's listing or an earlier check shows to be damaged. */
async function omitDamagedCopies(
  session: VaultSession,
  originals: readonly Original[],
  signal: AbortSignal,
): Promise<Original[]> {
  const allItems = originals.flatMap(({ items }) => items);
  const incompleteItems = await session.vault.findIncompleteItems(allItems, signal);
  const { damagedItems } = resolveDamageList(session);
  const damagedIds = new Set([...incompleteItems, ...damagedItems].map(({ id }) => id));
  return originals
    .map(({ file, items }) => ({ file, items: items.filter(({ id }) => !damagedIds.has(id)) }))
    .filter(({ items }) => items.length > 0);
}

/** A source within another lists the same file under a second URI. */
function getIdentity({ file }: Original): string {
  return `${file.sizeBytes}/${file.modifiedAtMs}/${file.name}`;
}

/** The files of this phone's sources that have a copy on the drive. Reads no content. */
export async function findOriginals(
  session: VaultSession,
  signal: AbortSignal,
): Promise<OriginalSearch> {
  await session.vault.waitUntilLoaded();
  let matches: Original[] = [];
  const unreadableSources: Source[] = [];
  const redactedSources: Source[] = [];
  const isRedacted = ({ items }: Original): boolean => items.length === 0;

  for (const source of session.vault.getIndex().sources) {
    const { files, failureCode } = await listSource(session, source, signal);
    if (failureCode) unreadableSources.push(source);
    if (!(await areOnPhone(session, files))) continue;
    const identities = new Set(matches.map(getIdentity));
    const newMatches = (await matchFiles(session, source, files, signal)).filter(
      (match) => !identities.has(getIdentity(match)),
    );
    if (newMatches.some(isRedacted)) redactedSources.push(source);
    matches = matches.concat(newMatches);
  }
  return {
    originals: await omitDamagedCopies(session, matches, signal),
    unreadableSources,
    redactedSources,
    redactedCount: matches.filter(isRedacted).length,
  };
}
