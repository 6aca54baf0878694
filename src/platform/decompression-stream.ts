import { Gunzip, Inflate } from 'fflate';

// Without 'deflate', for which pdf.js would prefer this class to its own synchronous decoder.
const DECODERS = new Map<string, typeof Gunzip | typeof Inflate>([
  ['deflate-raw', Inflate],
  ['gzip', Gunzip],
]);
/** Deflate expands up to 1,032 times, so this bounds the output that no reader has asked for. */
const INPUT_SLICE_BYTES = 1024;

/** The web API, which Hermes lacks. file-type needs it to identify office files and tarballs. */
export class DecompressionStream {
  readonly readable: ReadableStream<Uint8Array>;
  readonly writable: WritableStream<Uint8Array>;

  constructor(format: string) {
    const Decoder = DECODERS.get(format);
    if (!Decoder) throw new TypeError(`Unsupported compression format: ${format}`);
    const decoder = new Decoder();
    const slicer = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        for (let offset = 0; offset < chunk.length; offset += INPUT_SLICE_BYTES) {
          controller.enqueue(chunk.subarray(offset, offset + INPUT_SLICE_BYTES));
        }
      },
    });
    this.writable = slicer.writable;
    this.readable = slicer.readable.pipeThrough(
      new TransformStream<Uint8Array, Uint8Array>({
        start(controller) {
          decoder.ondata = (bytes) => controller.enqueue(bytes);
        },
        transform: (slice) => decoder.push(slice),
        flush: () => decoder.push(new Uint8Array(0), true),
      }),
    );
  }
}
