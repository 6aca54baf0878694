// Direct access to stored files, as when a drive is plugged into a computer. `DriveState` is ignored.
import { resolveParent } from '../adapters/storage/handle-paths';
import { createOpfsStorage, getAreaRoot, type StorageArea } from '../adapters/storage/opfs-storage';
import { runAndClose } from '../../src/lib/byte-io';

export interface AreaFile {
  readonly path: string;
  readonly sizeBytes: number;
}

/** Every file under `directoryPath`, recursively, sorted by path. */
export async function listAreaFiles(area: StorageArea, directoryPath = ''): Promise<AreaFile[]> {
  const files: AreaFile[] = [];
  for (const entry of await createOpfsStorage(area).listFiles(directoryPath)) {
    const path = directoryPath ? `${directoryPath}/${entry.name}` : entry.name;
    if (entry.isDirectory) files.push(...(await listAreaFiles(area, path)));
    else files.push({ path, sizeBytes: entry.sizeBytes });
  }
  return files.sort((left, right) => (left.path < right.path ? -1 : 1));
}

export async function readAreaFile(area: StorageArea, path: string): Promise<Uint8Array> {
  const { parent, name } = await resolveParent(await getAreaRoot(area), path);
  const file = await (await parent.getFileHandle(name)).getFile();
  return new Uint8Array(await file.arrayBuffer());
}

/** Creates or replaces the file, and creates its parent directories. */
export async function writeAreaFile(
  area: StorageArea,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const { parent, name } = await resolveParent(await getAreaRoot(area), path, { create: true });
  await parent.getFileHandle(name, { create: true });
  await runAndClose(await createOpfsStorage(area).openFile(path), async (file) => {
    await file.truncateFile(0);
    await file.writeRange(0, bytes);
  });
}

export function deleteAreaFile(area: StorageArea, path: string): Promise<void> {
  return createOpfsStorage(area).deleteFile(path);
}
