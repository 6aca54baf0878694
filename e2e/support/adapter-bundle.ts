// Bundled by `loadAdapters`, and run in the page.
export { browserDecompressor } from '../../dev/adapters/browser-decompressor';
export { createBrowserFaceDetector } from '../../dev/adapters/browser-face-detector';
export { createBrowserMediaDecoder } from '../../dev/adapters/browser-media-decoder';
export { createBrowserMediaUriProvider } from '../../dev/adapters/browser-media-uri-provider';
export { createBrowserSodium } from '../../dev/adapters/browser-sodium';
export { createBrowserTempFileStore } from '../../dev/adapters/browser-temp-file-store';
export { readBlob } from '../../dev/adapters/read-blob';
export { createComputerStorage } from '../../dev/adapters/storage/computer-storage';
export { createOpfsStorage, eraseArea, getAreaRoot } from '../../dev/adapters/storage/opfs-storage';
export { createSimulatedDrive } from '../../dev/adapters/storage/simulated-drive';
export { readAreaFile, writeAreaFile } from '../../dev/device/area-files';
export { updateDrive } from '../../dev/device/device-state';
export { findMarker } from '../../dev/device/find-marker';
export { createMemoryReader, readByteRange } from '../../src/lib/byte-io';
export {
  decompressorContract,
  sodiumContract,
  vaultStorageContract,
} from '../../test/contracts/port-contracts';

/** `resolved`, or the code of the `StorageError` that `operation` rejects with. */
export function getOutcome(operation: Promise<unknown>): Promise<string> {
  return operation.then(
    () => 'resolved',
    (error) => error.code,
  );
}
