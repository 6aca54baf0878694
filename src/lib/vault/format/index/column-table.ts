import * as z from 'zod';
import type { SodiumApi } from '../../../../ports/sodium-api';
import { addLengthPrefix, concatBytes, encodeJson, splitLengthPrefixed } from '../bytes';
import { ENCODINGS, GENERIC_CODECS, type ColumnCodec } from './column-codecs';

type ColumnCodecs<Row> = { readonly [Name in keyof Row]: ColumnCodec<Row[Name]> };
type Columns<Row> = { readonly [Name in keyof Row]: ArrayLike<Row[Name]> };

/** Maps an entity to columns. `Row` has one field per column. */
export interface TableDefinition<Entity, Row> {
  readonly name: TableLayout['table'];
  readonly codecs: ColumnCodecs<Row>;
  /** Columns whose value is not the entity's field of the same name. */
  readonly getters: { readonly [Name in keyof Row]?: (entity: Entity) => Row[Name] };
  /** Every field that this release gives the entity. */
  readonly knownFields: readonly string[];
  createEntities(columns: Columns<Row>, rowCount: number): Entity[];
}

const layoutSchema = z.object({
  table: z.enum(['items', 'faces']),
  rowCount: z.int().min(0).max(65_536),
  columns: z
    .array(z.tuple([z.string().regex(/^[a-z][A-Za-z0-9]*$/), z.enum(ENCODINGS), z.int().min(0)]))
    .max(256),
});

type TableLayout = z.infer<typeof layoutSchema>;

export interface EncodedTable extends TableLayout {
  readonly columnBytes: Uint8Array;
}

function findUnknownFields(entities: readonly object[], knownFields: readonly string[]): string[] {
  const fields = new Set<string>();
  for (const entity of entities) {
    const keys = Object.keys(entity);
    if (keys.length > knownFields.length) keys.forEach((key) => fields.add(key));
  }
  return [...fields].filter((field) => !knownFields.includes(field));
}

export function encodeTable<Entity extends object, Row>(
  definition: TableDefinition<Entity, Row>,
  entities: readonly Entity[],
): Uint8Array {
  const codecs = definition.codecs as Record<string, ColumnCodec<unknown>>;
  const getters = definition.getters as Record<string, (entity: Entity) => unknown>;
  const columnNames = [
    ...Object.keys(codecs),
    ...findUnknownFields(entities, definition.knownFields),
  ];

  const layout: TableLayout = { table: definition.name, rowCount: entities.length, columns: [] };
  const columns = columnNames.map((name) => {
    const codec = codecs[name] ?? GENERIC_CODECS.dictionary;
    const getValue =
      getters[name] ?? ((entity): unknown => (entity as Record<string, unknown>)[name] ?? null);
    const bytes = codec.encodeValues(entities.map(getValue));
    layout.columns.push([name, codec.encoding, bytes.length]);
    return bytes;
  });
  return concatBytes([addLengthPrefix(encodeJson(layout)), ...columns]);
}

export function parseTable(sodium: SodiumApi, bytes: Uint8Array): EncodedTable {
  const [json, columnBytes] = splitLengthPrefixed(bytes);
  return { ...layoutSchema.parse(JSON.parse(sodium.decodeUtf8(json))), columnBytes };
}

/** An unknown column becomes a field of each entity, and is encoded again as such. */
export function decodeTable<Entity extends object, Row>(
  sodium: SodiumApi,
  definition: TableDefinition<Entity, Row>,
  { rowCount, columns: columnLayouts, columnBytes }: EncodedTable,
): Entity[] {
  const codecs = definition.codecs as Record<string, ColumnCodec<unknown>>;
  const columns: Record<string, ArrayLike<unknown>> = {};
  let offset = 0;
  for (const [name, encoding, byteLength] of columnLayouts) {
    const codec = codecs[name] ?? GENERIC_CODECS[encoding];
    const bytes = columnBytes.subarray(offset, offset + byteLength);
    const values = rowCount === 0 ? [] : codec.decodeValues(bytes, rowCount, sodium);
    if (codec.encoding !== encoding || bytes.length !== byteLength || values.length !== rowCount) {
      throw new RangeError(`column ${name} is not ${rowCount} ${codec.encoding} values`);
    }
    columns[name] = values;
    offset += byteLength;
  }
  const missingName = Object.keys(codecs).find((name) => !columns[name]);
  if (missingName) throw new RangeError(`column ${missingName} is missing`);

  const entities = definition.createEntities(columns as Columns<Row>, rowCount);
  for (const [name, values] of Object.entries(columns)) {
    if (codecs[name]) continue;
    entities.forEach((entity, rowIndex) => Object.assign(entity, { [name]: values[rowIndex] }));
  }
  return entities;
}
