import type { VaultNative } from '../../modules/vault-native/src/vault-native-types';
import type { ByteStream } from '../ports/byte-io';
import { InflateError, type Decompressor } from '../ports/decompressor';

const INPUT_BYTES = 512 * 1024;

type Input = Pick<ByteStream, 'readBytes'>;

function createStoredReader(native: VaultNative, handle: number, input: Input): Input['readBytes'] {
  return async (target) => {
    const byteCount = await input.readBytes(target);
    if (byteCount > 0) await native.addStoredBytes(handle, target.subarray(0, byteCount));
    return byteCount;
  };
}

function createInflatingReader(
  native: VaultNative,
  handle: number,
  input: Input,
): Input['readBytes'] {
  const buffer = new Uint8Array(INPUT_BYTES);
  let needsInput = true;
  return async (target) => {
    for (;;) {
      const inputBytes = needsInput ? await input.readBytes(buffer) : 0;
      if (needsInput && inputBytes === 0) return 0;
      const bytes = await native.inflateBytes(
        handle,
        buffer.subarray(0, inputBytes),
        target.length,
      );
      if (bytes === null) throw new InflateError('input is malformed');
      needsInput = bytes.length < target.length;
      target.set(bytes);
      if (bytes.length > 0 || target.length === 0) return bytes.length;
    }
  };
}

export function createAndroidDecompressor(native: VaultNative): Decompressor {
  return {
    openStream(input, method) {
      const handle = native.createEntryDecoder();
      const createReader = method === 'stored' ? createStoredReader : createInflatingReader;
      return {
        readBytes: createReader(native, handle, input),
        getCrc32: () => native.getCrc32(handle),
        close: () => Promise.resolve(native.closeEntryDecoder(handle)),
      };
    },
  };
}
