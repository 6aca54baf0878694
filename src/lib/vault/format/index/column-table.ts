import * as z from 'zod';
import type { VaultIndex } from '../../model/entities';
import { ENCODINGS, type Encoding, type Field } from '../../model/field';
import type { IndexSchema } from '../../model/index-schema';
import type { Row } from '../../model/tables';
import { addLengthPrefix, concatBytes, encodeJson, splitLengthPrefixed } from '../bytes';
import type { VaultContext } from '../vault-context';
import { COLUMN_CODECS } from './column-codecs';
import { getRowMapping } from './row-mappings';

type Members = Record<string, unknown>;
type ColumnLayout = [name: string, encoding: Encoding, byteLength: number];
type ColumnEncodings = VaultIndex['unknownColumns'][string];
type CodecContext = Pick<VaultContext, 'sodium' | 'indexSchema'>;

export interface RowBatch {
  readonly table: string;
  readonly rows: readonly Row[];
}

// A tuple schema for the columns would take a tenth of the loading time.
const layoutSchema = z.object({
  table: z.string(),
  rowCount: z.int().min(0).max(65_536),
  columns: z.custom<ColumnLayout[]>(Array.isArray),
});

function getStoredFields(schema: IndexSchema, table: string): Map<string, Field> {
  const fields = table === 'items' ? schema.itemFields : schema.tables[table]?.fields;
  return new Map(Object.entries({ ...fields, ...getRowMapping(table).storedFields }));
}

/** An unknown column keeps its stored encoding. One that only changes have set has none yet. */
function chooseEncoding(values: readonly unknown[], storedEncoding?: Encoding): Encoding {
  const presentValues = values.filter((value) => value !== null);
  return storedEncoding && COLUMN_CODECS[storedEncoding].canEncode(presentValues)
    ? storedEncoding
    : 'dictionary';
}

function hasOnlyValue(values: readonly unknown[], expectedValue: unknown): boolean {
  const json = expectedValue && typeof expectedValue === 'object' && JSON.stringify(expectedValue);
  return values.every(
    (value) => value === expectedValue || (json && JSON.stringify(value) === json),
  );
}

export function encodeTable(
  schema: IndexSchema,
  { table, rows }: RowBatch,
  unknownColumns: ColumnEncodings = {},
): Uint8Array {
  const fields = getStoredFields(schema, table);
  const { getters, derivedMembers } = getRowMapping(table);
  const memberNames = Object.keys(Object.assign({}, unknownColumns, ...rows) as Members);
  const unknownNames = memberNames.filter(
    (name) => !fields.has(name) && !derivedMembers.includes(name),
  );

  const columns: ColumnLayout[] = [];
  const columnBytes = [...fields.keys(), ...unknownNames].flatMap((name) => {
    const values = rows.map(
      getters[name] ?? ((row): unknown => (row as Row & Members)[name] ?? null),
    );
    const field = fields.get(name);
    // A new column thus costs nothing in the segments that do not use it.
    if (hasOnlyValue(values, field ? field.defaultValue : null)) return [];
    const encoding = field?.encoding ?? chooseEncoding(values, unknownColumns[name]);
    const bytes = COLUMN_CODECS[encoding].encodeValues(values);
    columns.push([name, encoding, bytes.length]);
    return [bytes];
  });
  const layout = encodeJson({ table, rowCount: rows.length, columns });
  return concatBytes([addLengthPrefix(layout), ...columnBytes]);
}

function decodeColumn(
  { sodium }: CodecContext,
  [name, encoding, byteLength]: ColumnLayout,
  bytes: Uint8Array,
  rowCount: number,
  field: Field | undefined,
): ArrayLike<unknown> {
  if (!ENCODINGS.includes(encoding)) throw new RangeError(`encoding ${encoding} is unknown`);
  const { values, hasNull, samples } = COLUMN_CODECS[encoding].decodeValues(
    bytes,
    rowCount,
    sodium,
  );
  if (bytes.length !== byteLength || values.length !== rowCount) {
    throw new RangeError(`column ${name} is not ${rowCount} ${encoding} values`);
  }
  if (!field) return values;

  const { defaultValue, columnSchema = field.schema } = field;
  // A writer that did not know the column may have chosen another encoding.
  for (const value of encoding === field.encoding ? samples : new Set(Array.from(values))) {
    if (value !== null) columnSchema.parse(value);
  }
  if (!hasNull || defaultValue === null) return values;
  if (defaultValue === undefined) throw new RangeError(`required column ${name} has a null`);
  return Array.from(values, (value) => value ?? defaultValue);
}

/** An unknown column becomes a member of each row, and a missing one takes its default. */
export function decodeTable(
  context: CodecContext,
  bytes: Uint8Array,
): RowBatch & { readonly unknownColumns: ColumnEncodings } {
  const [json, columnBytes] = splitLengthPrefixed(bytes);
  const layout = layoutSchema.parse(JSON.parse(context.sodium.decodeUtf8(json)));
  const { table, rowCount } = layout;
  if (rowCount === 0) return { table, rows: [], unknownColumns: {} };
  const fields = getStoredFields(context.indexSchema, table);
  const columns = new Map<string, ArrayLike<unknown>>();
  const unknownColumns: Record<string, Encoding> = {};
  let offset = 0;
  for (const column of layout.columns) {
    const [name, encoding, byteLength] = column;
    const encodedValues = columnBytes.subarray(offset, (offset += byteLength));
    columns.set(name, decodeColumn(context, column, encodedValues, rowCount, fields.get(name)));
    if (!fields.has(name)) unknownColumns[name] = encoding;
  }
  for (const [name, { defaultValue }] of fields) {
    if (columns.has(name)) continue;
    if (defaultValue === undefined) throw new RangeError(`required column ${name} is missing`);
    columns.set(name, new Array<unknown>(rowCount).fill(defaultValue));
  }

  const mapping = getRowMapping(table);
  const rows = mapping.createRows(Object.fromEntries(columns), rowCount) as (Row & Members)[];
  const createdNames = new Set([...Object.keys(rows[0]!), ...Object.keys(mapping.getters)]);
  for (const [name, values] of columns) {
    if (createdNames.has(name)) continue;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++)
      rows[rowIndex]![name] = values[rowIndex];
  }
  if (typeof rows[0]!.id !== 'string') throw new RangeError(`table ${table} has no id`);
  return { table, rows, unknownColumns };
}
