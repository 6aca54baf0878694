import { fromHex } from '@exodus/bytes/hex.js';
import type { SodiumApi } from '../../../../ports/sodium-api';
import { NULL_UINT32, type Encoding } from '../../model/field';
import { toStorableText } from '../../model/names';
import {
  addLengthPrefix,
  concatBytes,
  encodeJson,
  encodeUtf8,
  splitLengthPrefixed,
} from '../bytes';

// Each decoder leaves the per-value work to a native call where it can, since Hermes has no JIT.
// Typed arrays use the host's byte order, which is little-endian on every supported platform.

interface DecodedColumn {
  /** The caller checks the length. */
  readonly values: ArrayLike<unknown>;
  readonly hasNull: boolean;
  /** The few values that stand for the column in validation. */
  readonly samples: readonly unknown[];
}

/** Every encoding can store null. */
interface ColumnCodec {
  /** Whether these values, none of which is null, decode to themselves. */
  canEncode(values: readonly unknown[]): boolean;
  encodeValues(values: readonly unknown[]): Uint8Array;
  decodeValues(bytes: Uint8Array, rowCount: number, sodium: SodiumApi): DecodedColumn;
}

function replaceWithNull<Value>(
  values: ArrayLike<Value> & { includes(value: Value): boolean },
  sentinel: Value,
): DecodedColumn {
  if (!values.includes(sentinel)) return { values, hasNull: false, samples: [] };
  const nullableValues = new Array<Value | null>(values.length).fill(null);
  for (let rowIndex = values.length - 1; rowIndex >= 0; rowIndex--) {
    const value = values[rowIndex]!;
    // The second comparison is false for NaN.
    if (value !== sentinel && value === value) nullableValues[rowIndex] = value;
  }
  return { values: nullableValues, hasNull: true, samples: [] };
}

function encodeNumbers(
  ArrayType: Uint32ArrayConstructor | Float64ArrayConstructor,
  values: readonly unknown[],
  sentinel: number,
): Uint8Array {
  const numbers = values.includes(null) ? values.map((value) => value ?? sentinel) : values;
  return new Uint8Array(new ArrayType(numbers as number[]).buffer);
}

function getIndexArrayType(dictionarySize: number): Uint8ArrayConstructor | Uint16ArrayConstructor {
  return dictionarySize <= 256 ? Uint8Array : Uint16Array;
}

/** Makes equal arrays and objects identical, so that a dictionary holds each once. */
function internObjects(values: readonly unknown[]): unknown[] {
  const objectsByJson = new Map<string, unknown>();
  return values.map((value) => {
    if (value === null || typeof value !== 'object') return value;
    const json = JSON.stringify(value);
    if (!objectsByJson.has(json)) objectsByJson.set(json, value);
    return objectsByJson.get(json);
  });
}

export const COLUMN_CODECS: Readonly<Record<Encoding, ColumnCodec>> = {
  text: {
    canEncode: (values) =>
      values.every(
        (value) => typeof value === 'string' && value && toStorableText(value, Infinity) === value,
      ),
    encodeValues: (values) => encodeUtf8((values as (string | null)[]).join('\0')),
    decodeValues: (bytes, _, sodium) => replaceWithNull(sodium.decodeUtf8(bytes).split('\0'), ''),
  },

  uint32: {
    canEncode: (values) =>
      values.every((value) => typeof value === 'number' && (value >>> 0) % NULL_UINT32 === value),
    encodeValues: (values) => encodeNumbers(Uint32Array, values, NULL_UINT32),
    decodeValues: (bytes) => replaceWithNull(new Uint32Array(bytes.slice().buffer), NULL_UINT32),
  },

  float64: {
    canEncode: (values) => values.every(Number.isFinite),
    encodeValues: (values) => encodeNumbers(Float64Array, values, NaN),
    decodeValues: (bytes) => replaceWithNull(new Float64Array(bytes.slice().buffer), NaN),
  },

  hex: {
    canEncode: (values) =>
      values.every(
        (value) =>
          typeof value === 'string' &&
          value.length === String(values[0]).length &&
          /^(?!0*$)([0-9a-f]{2})+$/.test(value),
      ),
    encodeValues(values) {
      const texts = values as (string | null)[];
      const zeros = '0'.repeat(texts.find(Boolean)?.length ?? 2);
      return fromHex((texts.includes(null) ? texts.map((text) => text ?? zeros) : texts).join(''));
    },
    decodeValues(bytes, rowCount, sodium) {
      const hex = sodium.encodeHex(bytes);
      const digitCount = hex.length / rowCount;
      const texts: string[] = [];
      for (let offset = 0; offset < hex.length; offset += digitCount) {
        texts.push(hex.slice(offset, offset + digitCount));
      }
      const column = replaceWithNull(texts, '0'.repeat(digitCount));
      return { ...column, samples: [column.values[0]] };
    },
  },

  /** Distinct values as a JSON array, then one index per row: 0, 1 or 2 bytes wide. */
  dictionary: {
    canEncode: () => true,
    encodeValues(rowValues) {
      const values = internObjects(rowValues);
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
      const dictionary = JSON.parse(sodium.decodeUtf8(json)) as unknown[];
      const values = new Array<unknown>(rowCount).fill(dictionary[0]);
      if (dictionary.length !== 1) {
        const indices = new (getIndexArrayType(dictionary.length))(indexBytes.slice().buffer);
        for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
          const valueIndex = indices[rowIndex]!;
          if (valueIndex !== 0) values[rowIndex] = dictionary[valueIndex];
        }
        if (values.includes(undefined)) {
          throw new RangeError(`dictionary index exceeds size ${dictionary.length}`);
        }
      }
      return { values, hasNull: dictionary.includes(null), samples: dictionary };
    },
  },
};
