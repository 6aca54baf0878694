import { runAndClose } from '../../lib/byte-io';
import { parseCameraDetails, type CameraDetails } from '../../lib/media/metadata/camera-details';
import type { Item, Vault } from '../../lib/vault';

/** Reads only the ranges that hold metadata. Null if the item states none. */
export async function readCameraDetails(vault: Vault, item: Item): Promise<CameraDetails | null> {
  if (item.kind !== 'photo' && item.kind !== 'video') return null;
  return runAndClose(await vault.openItem(item), (reader) => parseCameraDetails(reader, item));
}
