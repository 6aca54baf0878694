import * as z from 'zod';
import { descriptorSchema } from '../../src/lib/vault/format/blob/descriptor';
import { getRowMapping } from '../../src/lib/vault/format/index/row-mappings';
import { manifestSchema, rootSchema } from '../../src/lib/vault/format/index/slot-head';
import { documentSchema } from '../../src/lib/vault/model/document-schema';
import { ITEM_KINDS, TEXT_STATES } from '../../src/lib/vault/model/entities';
import { INDEX_SCHEMA } from '../../src/lib/vault/model/index-schema';
import { loadSample } from '../support/load-fixture';
import { DOCUMENTED_CHANGES, DOCUMENTED_COLUMNS, FORMAT_PAGE } from './format-page';
import { openVault, readBackupFile } from './reference-reader';
import { SAMPLE_PASSWORD } from './write-sample';

/** After adding to the schema, extend `writeSample`, run `freeze-sample.ts`, and name the result here. */
const LATEST_SAMPLE = 'format-2';

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));

const SCHEMA_COLUMNS = mapValues(
  { items: { fields: INDEX_SCHEMA.itemFields }, ...INDEX_SCHEMA.tables },
  ({ fields }, table) =>
    mapValues(
      { ...fields, ...getRowMapping(table).storedFields },
      ({ encoding, defaultValue }) => ({
        encoding,
        defaultValue,
      }),
    ),
);

/** The names of the members of a JSON Schema's objects, at any depth. */
function listMembers({ properties = {}, items, anyOf = [] }) {
  const children = [...Object.values(properties), ...anyOf, ...(items ? [items] : [])];
  return [...Object.keys(properties), ...children.flatMap(listMembers)];
}

const SCHEMA_MEMBERS = [rootSchema, manifestSchema, documentSchema].flatMap((schema) =>
  listMembers(z.toJSONSchema(schema, { io: 'input' })),
);

describe('docs/format.md', () => {
  test('has every column, with its encoding and default', () => {
    expect(DOCUMENTED_COLUMNS).toEqual(SCHEMA_COLUMNS);
  });

  test('has every change type, with its members', () => {
    expect(mapValues(DOCUMENTED_CHANGES, (members) => [...members, 'type'])).toEqual(
      mapValues(INDEX_SCHEMA.changeTypes, ({ schema }) => Object.keys(schema.shape)),
    );
  });

  test('names every JSON member, kind and text state', () => {
    const words = FORMAT_PAGE.match(/`[^`\n]+`/g).flatMap((code) => code.split(/\W+/));
    const names = [
      ...SCHEMA_MEMBERS,
      ...Object.keys(descriptorSchema.shape),
      ...ITEM_KINDS,
      ...TEXT_STATES,
    ];
    expect(names.filter((name) => !words.includes(name))).toEqual([]);
  });
});

describe('the latest frozen sample', () => {
  const { vault, backupFile } = loadSample(LATEST_SAMPLE);
  const readSlot = async (files) => (await openVault(await files, SAMPLE_PASSWORD)).slots[0];

  // A writer omits a column that holds only its default.
  test.each([
    ['vault', () => vault.getFiles()],
    ['backup file', () => readBackupFile([backupFile])],
  ])('stores every column of every table in its %s', async (_, getFiles) => {
    const encodings = {};
    for (const { table, columns } of (await readSlot(getFiles())).tables)
      encodings[table] = { ...encodings[table], ...Object.fromEntries(columns) };
    expect(encodings).toEqual(
      mapValues(SCHEMA_COLUMNS, (columns) => mapValues(columns, ({ encoding }) => encoding)),
    );
  });

  test('stores every change type and JSON member', async () => {
    const { changes, plaintexts } = await readSlot(vault.getFiles());
    expect(new Set(changes.map(({ type }) => type))).toEqual(
      new Set(Object.keys(INDEX_SCHEMA.changeTypes)),
    );
    const json = plaintexts.join();
    expect(SCHEMA_MEMBERS.filter((name) => !json.includes(`"${name}":`))).toEqual([]);
    expect(json).toContain('"arraySegments":{"folders":[{');
  });
});
