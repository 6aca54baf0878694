import * as z from 'zod';
import { createChangeTypes, defineChangeType } from '../../src/lib/vault/model/change-types';
import { createTextSchema, defineField, ID_FIELD } from '../../src/lib/vault/model/field';
import { INDEX_SCHEMA, type IndexSchema } from '../../src/lib/vault/model/index-schema';
import { ITEM_FIELDS } from '../../src/lib/vault/model/item-fields';
import { defineTable, TABLES } from '../../src/lib/vault/model/tables';

/** One new column per encoding. */
export const LATER_FIELDS = {
  subtitle: defineField('text', createTextSchema(99).nullable(), { defaultValue: null }),
  skewDegrees: defineField('uint32', z.int(), { defaultValue: 0 }),
  altitude: defineField('float64', z.number().nullable(), { defaultValue: null }),
  sourceHash: defineField('hex', z.hex().length(8).nullable(), { defaultValue: null }),
  topics: defineField('dictionary', z.array(z.string()), { defaultValue: [] }),
};

const itemFields = { ...ITEM_FIELDS, ...LATER_FIELDS };
const tables = {
  ...TABLES,
  notes: defineTable({
    id: ID_FIELD,
    itemId: ID_FIELD,
    text: defineField('text', createTextSchema(99)),
    pageNumber: defineField('uint32', z.int(), { defaultValue: 1 }),
  }),
};

/** A later release, with new columns, a new table and a new change type. */
export const LATER_SCHEMA: IndexSchema = {
  ...INDEX_SCHEMA,
  version: INDEX_SCHEMA.version + 1,
  itemFields,
  tables,
  changeTypes: {
    ...createChangeTypes(itemFields, tables),
    // Neither idempotent nor commutative, so a lost, repeated or reordered change shows.
    appendKeyword: defineChangeType(
      { itemIds: z.array(z.string()), keyword: z.string() },
      (draft, { itemIds, keyword }) => {
        for (const item of itemIds.flatMap((id) => draft.getItem(id) ?? [])) {
          draft.updateItem(item.id, { topics: [...item.topics, keyword] });
        }
      },
    ),
  },
};
