import { throwIfAborted } from '../../lib/abort';
import { createErrorRecorder } from '../../lib/error-log';
import { checkFreeSpace } from '../../lib/free-space';
import { hasExtensionOfType } from '../../lib/media/file-extension';
import { getTotalBytes } from '../../lib/numbers';
import { createFileTracker } from '../../lib/progress-tracker';
import type { Item } from '../../lib/vault';
import type { TempFile } from '../../ports/temp-file-store';
import { createFileNameReader } from '../catalog/file-name-reader';
import type { VaultSession } from '../session/vault-session';
import { ExportError } from './export-job';
import { NameAllocator } from './file-names';

/** Android passes each URI three times, in one transaction of at most 1 MB. */
export const MAX_SHARED_ITEM_COUNT = 250;
/** An activity that starts this soon after the chooser has returned belongs to the receiver. */
const RELAUNCH_TIMEOUT_MS = 2000;
/** Containers of many formats: a .doc and an .xls are both `x-cfb`. */
const CONTAINER_MIMES = ['application/octet-stream', 'application/x-cfb', 'application/zip'];

function throwTempFileError(cause: unknown): never {
  throw new ExportError({ code: 'tempFileFailed' }, { cause });
}

/** Null where the extension identifies the format better than the content did. */
function getDeclaredMime({ name, mime }: Item): string | null {
  const isTextFormat = mime === 'text/plain' && hasExtensionOfType(name, mime);
  return isTextFormat || CONTAINER_MIMES.includes(mime) ? null : mime;
}

/** The narrowest type that covers `items`, by which Android chooses the apps to offer. */
function getCommonMime(items: readonly Item[]): string | null {
  const mimes = items.map(getDeclaredMime);
  const firstMime = mimes[0] ?? null;
  if (mimes.length === 1) return firstMime;
  if (firstMime === null) return '*/*';
  if (mimes.every((mime) => mime === firstMime)) return firstMime;
  const prefix = firstMime.slice(0, firstMime.indexOf('/') + 1);
  const isMedia = /^(?:image|video|audio)\//.test(prefix);
  return isMedia && mimes.every((mime) => mime?.startsWith(prefix)) ? `${prefix}*` : '*/*';
}

/** Attempts every deletion, and then rejects with the first error. */
async function deleteFiles(files: readonly TempFile[]): Promise<void> {
  const deletions = files.map((file) => file.deleteFile());
  await Promise.allSettled(deletions);
  await Promise.all(deletions);
}

/** Decrypts every item, or leaves no file. A lock awaits the deletion. */
function writeTempFiles(session: VaultSession, items: readonly Item[]): Promise<TempFile[]> {
  const { platform, vault } = session;
  return session.runOperation({ title: 'preparing' }, async (context) => {
    const { signal } = context;
    const readFileName = createFileNameReader(vault);
    const trackFile = createFileTracker(items, context);
    // A receiver that saves the files in one directory must not overwrite one with another.
    const names = new NameAllocator([]);
    const files: TempFile[] = [];
    try {
      // The staging directory is on the same volume as the temporary files.
      await checkFreeSpace(platform.stagingStorage, getTotalBytes(items)).catch(throwTempFileError);
      for (const item of items) {
        const { name } = await readFileName(item);
        const file = await platform.tempFileStore
          .createFile(names.reserveName(name) ?? names.reserveNumberedName(name))
          .catch(throwTempFileError);
        files.push(file);
        const appendChunk = (chunk: Uint8Array): Promise<void> =>
          file.appendBytes(chunk).catch(throwTempFileError);
        await trackFile(item, (onProgress) =>
          vault.streamItem(item, appendChunk, { signal, onProgress }),
        );
        await file.close().catch(throwTempFileError);
        throwIfAborted(signal);
      }
      return files;
    } catch (error) {
      await deleteFiles(files);
      throw error;
    }
  });
}

/**
 * The receiver can open a file after the chooser has returned, as an upload does, so the files are
 * kept until the vault has also locked.
 */
async function offerFiles(
  session: VaultSession,
  files: readonly TempFile[],
  showChooser: () => Promise<void>,
): Promise<void> {
  const exemptions = files.map(({ uri }) => session.exemptTempFile(uri));
  try {
    throwIfAborted(session.signal);
    await session.runSystemUi(showChooser);
  } catch (error) {
    await deleteFiles(files);
    throw error;
  } finally {
    exemptions.forEach((endExemption) => endExemption());
  }
  // Otherwise the next lock purges them.
  if (session.signal.aborted) await deleteFiles(files);
}

/**
 * Many viewers return at once and then start a second activity, which locks the vault before they
 * have read `file`. It is then kept until the user comes back.
 */
function retainFileOnRelaunch(session: VaultSession, file: TempFile): void {
  const { appLifecycle } = session.platform;
  let endExemption: (() => void) | null = null;
  const unsubscribe = appLifecycle.subscribe((event) => {
    if (event === 'background') {
      cancelTimer();
      endExemption ??= session.exemptTempFile(file.uri);
    } else if (event === 'foreground' && endExemption) {
      unsubscribe();
      endExemption();
      file.deleteFile().catch(createErrorRecorder('deleteOpenedFile'));
    }
  });
  const cancelTimer = appLifecycle.startTimer(RELAUNCH_TIMEOUT_MS, unsubscribe);
}

/** Offers decrypted copies of at most `MAX_SHARED_ITEM_COUNT` items to other apps, all at once. */
export async function shareItems(session: VaultSession, items: readonly Item[]): Promise<void> {
  const files = await writeTempFiles(session, items);
  const uris = files.map(({ uri }) => uri);
  await offerFiles(session, files, () =>
    session.platform.fileExporter.shareFiles(uris, getCommonMime(items)),
  );
}

/** Lets another app show a decrypted, read-only copy. */
export async function openItemExternally(session: VaultSession, item: Item): Promise<void> {
  const [file] = (await writeTempFiles(session, [item])) as [TempFile];
  await offerFiles(session, [file], () =>
    session.platform.fileExporter.viewFile(file.uri, getDeclaredMime(item)),
  );
  if (!session.signal.aborted) retainFileOnRelaunch(session, file);
}
