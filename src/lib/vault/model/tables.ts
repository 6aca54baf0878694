import * as z from 'zod';
import { MAX_ALBUM_NAME_LENGTH } from './entities';
import {
  createTextSchema,
  createUpdateShape,
  defineField,
  ID_FIELD,
  idSchema,
  REFERENCE_FIELD,
  utcDateTimeSchema,
  type Field,
  type Fields,
  type RowOf,
} from './field';

/** What every release can rely on in the rows of any table. */
export interface Row {
  readonly id: string;
  /** The row is deleted with this item. */
  readonly itemId?: string | null;
}

export interface Table<TableRow extends Row = Row> {
  /** By column name. */
  readonly fields: Fields;
  /** Parses a row of a change. */
  readonly rowSchema: z.ZodType<TableRow>;
}

export function defineTable<Declared extends Fields & { readonly id: Field<string> }>(
  fields: Declared,
): Table<RowOf<Declared> & Row> {
  const rowSchema: z.ZodType = z.looseObject(createUpdateShape(fields));
  return { fields, rowSchema: rowSchema as z.ZodType<RowOf<Declared> & Row> };
}

const FRACTION_FIELD = defineField('float64', z.number().min(0).max(1));
const BOX_FIELDS = { x: FRACTION_FIELD, y: FRACTION_FIELD, w: FRACTION_FIELD, h: FRACTION_FIELD };
const FACE_FIELDS = { id: ID_FIELD, itemId: ID_FIELD, personId: REFERENCE_FIELD };

/**
 * The tables beside `items`. An entry `name: defineTable(fields)` adds `VaultIndex[name]`, its
 * columns, and its `putRows` and `deleteRows` edits.
 */
export const TABLES = {
  faces: {
    fields: { ...FACE_FIELDS, ...BOX_FIELDS },
    rowSchema: z.looseObject({
      ...createUpdateShape(FACE_FIELDS),
      box: z.object(createUpdateShape(BOX_FIELDS)),
    }),
  } as Table<RowOf<typeof FACE_FIELDS> & { readonly box: RowOf<typeof BOX_FIELDS> }>,
  /** Boxes that the user removed, which detection must not add again. */
  removedFaces: defineTable({ id: ID_FIELD, itemId: ID_FIELD, ...BOX_FIELDS }),
  albums: defineTable({
    id: ID_FIELD,
    name: defineField('text', createTextSchema(MAX_ALBUM_NAME_LENGTH)),
    createdAt: defineField('text', utcDateTimeSchema),
    /** May name an item that is no longer a member. */
    coverItemId: REFERENCE_FIELD,
  }),
  /** Directories whose new files are offered for import. */
  sources: defineTable({
    id: ID_FIELD,
    name: defineField('dictionary', z.string()),
    uri: defineField('dictionary', z.string()),
    /** The folder that receives its files. It may have been deleted. */
    folderId: REFERENCE_FIELD,
    /** Where that folder is created. */
    parentFolderId: REFERENCE_FIELD,
  }),
  /** The keyed hashes of the files that were imported from a source. */
  sourceFiles: defineTable({
    id: ID_FIELD,
    sourceId: defineField('dictionary', idSchema),
    hashes: defineField('text', z.string().min(1)),
  }),
  /** The sidecars and files of a Google Takeout that a part imported later may match. */
  unmatchedSidecars: defineTable({
    id: ID_FIELD,
    directoryKey: defineField('dictionary', z.string()),
    json: defineField('text', z.string().min(1)),
    addedAt: defineField('dictionary', utcDateTimeSchema),
  }),
};

export type TableRows = {
  readonly [Name in keyof typeof TABLES]: readonly z.output<(typeof TABLES)[Name]['rowSchema']>[];
};
