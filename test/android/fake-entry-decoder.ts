import { constants, crc32, inflateRawSync } from 'node:zlib';

/** EntryDecoder.kt on zlib. It inflates all input again for each addition. */
export class FakeEntryDecoder {
  crc32 = 0;
  private input = Buffer.alloc(0);
  private output = Buffer.alloc(0);
  private outputOffset = 0;

  inflateBytes(input: Uint8Array, maxLength: number) {
    if (input.length > 0) {
      // `Inflater.setInput` discards what it has not consumed.
      if (this.outputOffset < this.output.length) throw new Error('input replaces pending input');
      this.input = Buffer.concat([this.input, input]);
      try {
        this.output = inflateRawSync(this.input, { finishFlush: constants.Z_SYNC_FLUSH });
      } catch {
        return null;
      }
    }
    const bytes = this.output.subarray(this.outputOffset, this.outputOffset + maxLength);
    this.outputOffset += bytes.length;
    this.addStoredBytes(bytes);
    return new Uint8Array(bytes);
  }

  addStoredBytes(bytes: Uint8Array) {
    if (bytes.length > 0) this.crc32 = crc32(bytes, this.crc32);
  }
}
