import { createTarPacker, unpackTar, type TarHeader } from 'modern-tar';
import { ignoreExpectedError } from '../../error-log';

// modern-tar's streams can neither seek nor resume, so they are used for one header at a time.

export const TAR_BLOCK_BYTES = 512;
export const TAR_END_BYTES = 2 * TAR_BLOCK_BYTES;

export interface TarEntry {
  /** Untrusted text when read from a file. */
  readonly name: string;
  readonly sizeBytes: number;
}

export interface LocatedEntry extends TarEntry {
  readonly headerOffset: number;
}

/** The header, the content and its padding. */
export function getEntryBytes({ sizeBytes }: TarEntry): number {
  return (1 + Math.ceil(sizeBytes / TAR_BLOCK_BYTES)) * TAR_BLOCK_BYTES;
}

export async function encodeEntryHeader(
  { name, sizeBytes }: TarEntry,
  mtime: Date,
): Promise<Uint8Array> {
  const { readable, controller } = createTarPacker();
  controller.add({ name, size: sizeBytes, mtime, type: 'file' });
  return (await readable.getReader().read()).value!;
}

/** Null unless `block` is an entry's header with a valid checksum. */
export async function decodeEntryHeader(block: Uint8Array): Promise<TarHeader | null> {
  let header: TarHeader | null = null;
  const captureHeader = (decodedHeader: TarHeader): boolean => {
    header = decodedHeader;
    return false;
  };
  // One block is never a whole archive, so this rejects also after a valid header.
  await unpackTar(block, { strict: true, filter: captureHeader }).catch(ignoreExpectedError);
  return header;
}
