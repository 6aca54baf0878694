/** A string is ASCII, a number a SHORT, an array RATIONALs, and an object a subdirectory. */
type TiffValue = string | number | number[] | TiffTags;

/** By tag number. A value that is absent, empty or 0 is omitted. */
export interface TiffTags {
  readonly [tag: string]: TiffValue | null | undefined;
}

/** Big-endian, with the first directory at offset 8. */
const HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
const TYPES = { ascii: 2, short: 3, long: 4, rational: 5 };
const INLINE_BYTES = 4;
const DECIMAL_DENOMINATOR = 10_000;

const encodeUint16 = (value: number): number[] => [(value >>> 8) & 0xff, value & 0xff];
const encodeUint32 = (value: number): number[] => [value >>> 16, value].flatMap(encodeUint16);

/** A short exposure time needs a fixed numerator to keep its precision. */
function encodeRational(value: number): number[] {
  const fraction =
    value > 1e-6 && value < 0.1
      ? [100, 100 / value]
      : [value * DECIMAL_DENOMINATOR, DECIMAL_DENOMINATOR];
  return fraction.map(Math.round).flatMap(encodeUint32);
}

function encodeValue(value: string | number | number[]): [type: number, count: number, number[]] {
  if (typeof value === 'number') return [TYPES.short, 1, encodeUint16(value)];
  if (Array.isArray(value)) return [TYPES.rational, value.length, value.flatMap(encodeRational)];
  const bytes = [...new TextEncoder().encode(value), 0];
  return [TYPES.ascii, bytes.length, bytes];
}

/** The entries, then their data. Integer keys are listed in the ascending order that TIFF needs. */
function encodeDirectory(tags: TiffTags, offset: number): number[] {
  const entries = Object.entries(tags).flatMap(([tag, value]) => (value ? { tag, value } : []));
  const data: number[] = [];
  const getDataOffset = (): number => offset + 2 + entries.length * 12 + 4 + data.length;

  /** Returns the encoded offset of `bytes`. */
  function appendData(bytes: readonly number[]): number[] {
    const pointer = encodeUint32(getDataOffset());
    // Offsets must be even.
    data.push(...bytes, ...(bytes.length % 2 === 0 ? [] : [0]));
    return pointer;
  }

  const entryBytes = entries.flatMap(({ tag, value }) => {
    const [type, count, bytes] =
      typeof value === 'object' && !Array.isArray(value)
        ? [TYPES.long, 1, encodeDirectory(value, getDataOffset())]
        : encodeValue(value);
    const field = bytes.length > INLINE_BYTES ? appendData(bytes) : [...bytes, 0, 0];
    return [
      ...[Number(tag), type].flatMap(encodeUint16),
      ...encodeUint32(count),
      ...field.slice(0, INLINE_BYTES),
    ];
  });
  return [...encodeUint16(entries.length), ...entryBytes, ...encodeUint32(0), ...data];
}

/** A TIFF structure without an image, as EXIF uses it. */
export function encodeTiff(tags: TiffTags): number[] {
  return [...HEADER, ...encodeDirectory(tags, HEADER.length)];
}
