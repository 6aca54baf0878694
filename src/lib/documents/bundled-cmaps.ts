import { fromBase64 } from '@exodus/bytes/base64.js';

/** A `BinaryDataFactory` for pdf.js, whose own would fetch a URL. Without its CMap, a font has no text. */
export class BundledCMapFactory {
  async fetch({ filename }: { readonly filename: string }): Promise<Uint8Array> {
    const { default: cmaps } = await import('../../../assets/cmaps.json');
    const base64 = new Map(Object.entries(cmaps)).get(filename);
    if (base64 === undefined) throw new Error(`filename ${filename} is not bundled`);
    return fromBase64(base64);
  }
}
