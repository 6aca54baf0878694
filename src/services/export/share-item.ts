import { throwIfAborted } from '../../lib/abort';
import type { Item } from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import { createFileNameReader } from '../catalog/file-name-reader';
import { createFileTracker } from '../../lib/progress-tracker';
import type { VaultSession } from '../session/vault-session';
import { ExportError } from './export-job';
import { toSafeFileName } from './file-names';

function throwTempFileError(cause: unknown): never {
  throw new ExportError({ code: 'tempFileFailed' }, { cause });
}

/**
 * Offers a decrypted copy to other apps. The receiver can open it after the share sheet has
 * returned, as an upload does, so it is kept until the vault has also locked.
 */
export async function shareItem(
  { tempFileStore, fileExporter }: Pick<Platform, 'tempFileStore' | 'fileExporter'>,
  session: VaultSession,
  item: Item,
): Promise<void> {
  const { name } = await createFileNameReader(session.vault)(item);
  const file = await tempFileStore.createFile(toSafeFileName(name)).catch(throwTempFileError);
  try {
    await session.runOperation({ title: 'preparing' }, async (context) => {
      const appendChunk = (chunk: Uint8Array): Promise<void> =>
        file.appendBytes(chunk).catch(throwTempFileError);
      const trackFile = createFileTracker([item], context);
      await trackFile(item, (onProgress) =>
        session.vault.streamItem(item, appendChunk, { signal: context.signal, onProgress }),
      );
      await file.close().catch(throwTempFileError);
      throwIfAborted(context.signal);
    });
    const endExemption = session.exemptTempFile(file.uri);
    await session
      .runSystemUi(() => fileExporter.shareFile(file.uri, item.mime))
      .finally(endExemption);
  } catch (error) {
    await file.deleteFile();
    throw error;
  }
  // Otherwise the next lock purges it.
  if (session.signal.aborted) await file.deleteFile();
}
