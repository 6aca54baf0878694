export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function encodeJson(value: unknown): Uint8Array {
  return encodeUtf8(JSON.stringify(value));
}

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeUint32s(...values: number[]): Uint8Array {
  const bytes = new Uint8Array(values.length * 4);
  const view = createDataView(bytes);
  values.forEach((value, index) => view.setUint32(index * 4, value, true));
  return bytes;
}

export function readUint32(bytes: Uint8Array, offset: number): number {
  return createDataView(bytes).getUint32(offset, true);
}

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export const LENGTH_PREFIX_BYTES = 4;

export function addLengthPrefix(bytes: Uint8Array): Uint8Array {
  return concatBytes([encodeUint32s(bytes.length), bytes]);
}

export function splitLengthPrefixed(bytes: Uint8Array): [field: Uint8Array, rest: Uint8Array] {
  const endOffset = LENGTH_PREFIX_BYTES + readUint32(bytes, 0);
  if (endOffset > bytes.length) {
    throw new RangeError(`field end ${endOffset} exceeds length ${bytes.length}`);
  }
  return [bytes.subarray(LENGTH_PREFIX_BYTES, endOffset), bytes.subarray(endOffset)];
}
