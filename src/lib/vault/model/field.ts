import * as z from 'zod';
import { UUID_PATTERN } from '../format/crypto/uuid';
import { toStorableText } from './names';

/** A closed set: another encoding requires a higher `minReaderVersion`. */
export const ENCODINGS = ['text', 'dictionary', 'uint32', 'float64', 'hex'] as const;
export type Encoding = (typeof ENCODINGS)[number];
export const NULL_UINT32 = 0xffff_ffff;

/** A member of a row, and the column that stores it. */
export interface Field<Value = unknown> {
  readonly schema: z.ZodType<Value>;
  readonly encoding: Encoding;
  /** Replaces a missing column, a missing member and a stored null. Without it, all are invalid. */
  readonly defaultValue?: Value;
  /** Makes the field a member of `ItemPatch`. */
  readonly isEditable?: true;
  /** Checks a stored column instead of `schema`, where that would slow loading. */
  readonly columnSchema?: z.ZodType<Value>;
}

export type Fields = Readonly<Record<string, Field>>;

/** Null means the default, so a nullable field can have no other. */
type FieldOptions<Value> = Pick<Field<Value>, 'isEditable' | 'columnSchema'> & {
  readonly defaultValue?: null extends Value ? null : Value;
};

export function defineField<Value, const Options extends FieldOptions<Value> = object>(
  encoding: Encoding,
  schema: z.ZodType<Value>,
  options?: Options,
): Pick<Field<Value>, 'schema' | 'encoding'> & Options {
  return { encoding, schema, ...(options as Options) };
}

export type RowOf<Declared extends Fields> = {
  readonly [Name in keyof Declared]: z.output<Declared[Name]['schema']>;
};

/** The names of the fields that were declared with `Option`. */
export type FieldNamesWith<Declared extends Fields, Option extends keyof Field> = {
  [Name in keyof Declared]: Declared[Name] extends Record<Option, unknown> ? Name : never;
}[keyof Declared];

type DefaultsOf<Declared extends Fields> = Pick<
  RowOf<Declared>,
  FieldNamesWith<Declared, 'defaultValue'>
>;

export function getDefaults<Declared extends Fields>(fields: Declared): DefaultsOf<Declared> {
  const entries = Object.entries(fields).flatMap(([name, { defaultValue }]) =>
    defaultValue === undefined ? [] : [[name, defaultValue] as const],
  );
  return Object.fromEntries(entries) as DefaultsOf<Declared>;
}

/** A reader restores the omitted members. */
export function omitDefaults(fields: Fields, row: object): object {
  const members: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(row) as [string, unknown][]) {
    const defaultValue = fields[name]?.defaultValue;
    const isDefault = Array.isArray(defaultValue)
      ? JSON.stringify(value) === JSON.stringify(defaultValue)
      : value === defaultValue;
    if (!isDefault) members[name] = value;
  }
  return members;
}

type ShapeOf<Declared extends Fields> = { [Name in keyof Declared]: Declared[Name]['schema'] };

function mapFields<Declared extends Fields>(
  fields: Declared,
  getSchema: (field: Field) => z.ZodType,
): ShapeOf<Declared> {
  const entries = Object.entries(fields).map(([name, field]) => [name, getSchema(field)]);
  return Object.fromEntries(entries) as ShapeOf<Declared>;
}

/** A writer that does not know the field copies its nulls into changes. */
function createMemberSchema({ schema, defaultValue = null }: Field): z.ZodType {
  return defaultValue === null
    ? schema
    : schema.nullable().overwrite((value) => value ?? defaultValue);
}

/** Parses a complete row: a missing member becomes its default. */
export function createRowShape<Declared extends Fields>(fields: Declared): ShapeOf<Declared> {
  return mapFields(fields, (field) =>
    field.defaultValue === undefined
      ? field.schema
      : createMemberSchema(field).default(field.defaultValue),
  );
}

/** Parses an update of a row: a missing member that has a default stays missing. */
export function createUpdateShape<Declared extends Fields>(fields: Declared): ShapeOf<Declared> {
  return mapFields(fields, (field) =>
    field.defaultValue === undefined ? field.schema : createMemberSchema(field).optional(),
  );
}

export const idSchema = z.string().regex(UUID_PATTERN);
export const uint32Schema = z.int().min(0).lt(NULL_UINT32);
export const utcDateTimeSchema = z.iso.datetime();

/** For whatever a user types, and for any other value of a `text` column. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .min(1)
    .refine(
      (text) => toStorableText(text, maxLength) === text,
      `text exceeds ${maxLength} code points or contains U+0000 or a lone surrogate`,
    );
}

export const ID_FIELD = defineField('text', idSchema);

/** An optional id. Its syntax is checked again when it becomes part of a path. */
export const REFERENCE_FIELD = defineField('dictionary', idSchema.nullable(), {
  defaultValue: null,
  columnSchema: z.string().nullable(),
});
