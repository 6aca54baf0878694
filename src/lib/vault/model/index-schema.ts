import { createChangeTypes, type ChangeType } from './change-types';
import type { Compatibility, VaultIndex } from './entities';
import type { Fields } from './field';
import { ITEM_FIELDS } from './item-fields';
import { TABLES, type Table, type TableRows } from './tables';
import { VaultError } from './vault-error';

/** What one release knows about the contents of the index. It preserves everything else. */
export interface IndexSchema {
  readonly version: number;
  /** What a vault requires once this release has written to it. An addition raises neither. */
  readonly compatibility: Compatibility;
  readonly itemFields: Fields;
  readonly tables: Readonly<Record<string, Table>>;
  readonly changeTypes: Readonly<Record<string, ChangeType>>;
}

export const INDEX_SCHEMA: IndexSchema = {
  version: 2,
  compatibility: { minReaderVersion: 2, minWriterVersion: 2 },
  itemFields: ITEM_FIELDS,
  tables: TABLES,
  changeTypes: createChangeTypes(ITEM_FIELDS, TABLES),
};

export function createEmptyIndex(name: string, schema = INDEX_SCHEMA): VaultIndex {
  const tables: object = Object.fromEntries(Object.keys(schema.tables).map((table) => [table, []]));
  return {
    ...(tables as TableRows),
    generation: 0,
    compatibility: schema.compatibility,
    properties: {
      name,
      isBackup: false,
      lastBackupId: null,
      overflowDirectoryIds: [],
      cleanDirectoryCount: 0,
    },
    items: [],
    folders: [],
    persons: [],
    backups: [],
    tombstones: [],
    stalePacks: [],
    deferredChanges: [],
    unknownTables: {},
    unknownColumns: {},
  };
}

/** The strictest of the requirements. */
export function mergeCompatibility(...requirements: readonly Compatibility[]): Compatibility {
  return {
    minReaderVersion: Math.max(...requirements.map(({ minReaderVersion }) => minReaderVersion)),
    minWriterVersion: Math.max(...requirements.map(({ minWriterVersion }) => minWriterVersion)),
  };
}

export function canWriteIndex(schema: IndexSchema, { minWriterVersion }: Compatibility): boolean {
  return minWriterVersion <= schema.version;
}

export function throwIfUnwritable(schema: IndexSchema, compatibility: Compatibility): void {
  if (canWriteIndex(schema, compatibility)) return;
  throw new VaultError(
    'unsupportedVersion',
    `minWriterVersion is ${compatibility.minWriterVersion}`,
  );
}
