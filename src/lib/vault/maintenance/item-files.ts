import { getPartIds } from '../format/blob/blob-files';
import { getPartBytes } from '../format/blob/blob-layout';
import { getBlobPath } from '../format/vault-files';
import type { Item } from '../model/entities';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';

/** The paths in `vault.storage`, and the sizes, that the files of an intact `item` have. */
export function listItemFiles(vault: Vault, item: Item): { path: string; sizeBytes: number }[] {
  const core = getVaultCore(vault);
  const { directoryPath, blobId, layout } = core.getStoredBlob(item);
  return getPartIds(core.context, blobId, layout.partCount).map((id, partIndex) => ({
    path: getBlobPath(directoryPath, id, 'bin'),
    sizeBytes: getPartBytes(core.context.limits, layout, partIndex),
  }));
}
