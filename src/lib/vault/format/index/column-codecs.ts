import * as z from 'zod';
import type { SodiumApi } from '../../../../ports/sodium-api';
import {
  addLengthPrefix,
  concatBytes,
  encodeJson,
  encodeUtf8,
  splitLengthPrefixed,
} from '../bytes';
import { fromHex } from '@exodus/bytes/hex.js';

// Each decoder leaves the per-value work to a native call where it can, since Hermes has no JIT.
// Typed arrays use the host's byte order, which is little-endian on every supported platform.

export const ENCODINGS = ['text', 'dictionary', 'uint32', 'float64', 'hex'] as const;
export type Encoding = (typeof ENCODINGS)[number];
export const NULL_UINT32 = 0xffff_ffff;

export interface ColumnCodec<Value> {
  readonly encoding: Encoding;
  encodeValues(values: readonly Value[]): Uint8Array;
  /** Throws if a value is out of range. The caller checks the length of the result. */
  decodeValues(bytes: Uint8Array, rowCount: number, sodium: SodiumApi): ArrayLike<Value>;
}

function replaceWithNull<Value>(values: (Value | null)[], sentinel: Value): (Value | null)[] {
  for (let index = values.lastIndexOf(sentinel); index >= 0; index--) {
    if (values[index] === sentinel) values[index] = null;
  }
  return values;
}

export const textCodec: ColumnCodec<string> = {
  encoding: 'text',
  encodeValues: (values) => encodeUtf8(values.join('\0')),
  decodeValues(bytes, _, sodium) {
    const values = sodium.decodeUtf8(bytes).split('\0');
    if (values.includes('')) throw new RangeError('required text column has an empty value');
    return values;
  },
};

export const nullableTextCodec: ColumnCodec<string | null> = {
  encoding: 'text',
  encodeValues: (values) => encodeUtf8(values.join('\0')),
  decodeValues: (bytes, _, sodium) => replaceWithNull(sodium.decodeUtf8(bytes).split('\0'), ''),
};

export const uint32Codec: ColumnCodec<number> = {
  encoding: 'uint32',
  encodeValues: (values) => new Uint8Array(new Uint32Array(values).buffer),
  decodeValues(bytes) {
    const values = new Uint32Array(bytes.slice().buffer);
    if (values.includes(NULL_UINT32)) throw new RangeError('required uint32 column has a null');
    return values;
  },
};

export const nullableUint32Codec: ColumnCodec<number | null> = {
  encoding: 'uint32',
  encodeValues: (values) => uint32Codec.encodeValues(values.map((value) => value ?? NULL_UINT32)),
  decodeValues: (bytes) =>
    replaceWithNull(Array.from(new Uint32Array(bytes.slice().buffer)), NULL_UINT32),
};

export function createFloat64Codec(minimum: number, maximum: number): ColumnCodec<number> {
  return {
    encoding: 'float64',
    encodeValues: (values) => new Uint8Array(new Float64Array(values).buffer),
    decodeValues(bytes) {
      const values = new Float64Array(bytes.slice().buffer);
      if (!values.every((value) => value >= minimum && value <= maximum)) {
        throw new RangeError(`float64 column has a value outside ${minimum} to ${maximum}`);
      }
      return values;
    },
  };
}

export const hexCodec: ColumnCodec<string> = {
  encoding: 'hex',
  encodeValues: (values) => fromHex(values.join('')),
  decodeValues(bytes, rowCount, sodium) {
    const hex = sodium.encodeHex(bytes);
    const digitCount = hex.length / rowCount;
    const values: string[] = [];
    for (let offset = 0; offset < hex.length; offset += digitCount) {
      values.push(hex.slice(offset, offset + digitCount));
    }
    return values;
  },
};

/** Distinct values as a JSON array, then one index per row: 0, 1 or 2 bytes wide. */
export function createDictionaryCodec<Value>(valueSchema: z.ZodType<Value>): ColumnCodec<Value> {
  const dictionarySchema = z.array(valueSchema);
  const getIndexArrayType = (size: number): Uint8ArrayConstructor | Uint16ArrayConstructor =>
    size <= 256 ? Uint8Array : Uint16Array;
  return {
    encoding: 'dictionary',
    encodeValues(values) {
      const dictionary = [...new Set(values)];
      const encodedDictionary = addLengthPrefix(encodeJson(dictionary));
      if (dictionary.length === 1) return encodedDictionary;
      const indexByValue = new Map(dictionary.map((value, index) => [value, index]));
      const indices = new (getIndexArrayType(dictionary.length))(
        values.map((value) => indexByValue.get(value)!),
      );
      return concatBytes([encodedDictionary, new Uint8Array(indices.buffer)]);
    },
    decodeValues(bytes, rowCount, sodium) {
      const [json, indexBytes] = splitLengthPrefixed(bytes);
      const dictionary = dictionarySchema.parse(JSON.parse(sodium.decodeUtf8(json)));
      const values = new Array<Value>(rowCount).fill(dictionary[0] as Value);
      if (dictionary.length === 1) return values;
      const indices = new (getIndexArrayType(dictionary.length))(indexBytes.slice().buffer);
      for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
        values[rowIndex] = dictionary[indices[rowIndex]!] as Value;
      }
      if ((values as unknown[]).includes(undefined)) {
        throw new RangeError(`dictionary index exceeds size ${dictionary.length}`);
      }
      return values;
    },
  };
}

/** For columns that this release does not know. */
export const GENERIC_CODECS: Record<Encoding, ColumnCodec<unknown>> = {
  text: nullableTextCodec,
  dictionary: createDictionaryCodec(z.unknown()),
  uint32: nullableUint32Codec,
  float64: createFloat64Codec(-Number.MAX_VALUE, Number.MAX_VALUE),
  hex: hexCodec,
};
