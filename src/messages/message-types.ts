import type { ENGLISH_CATALOG } from './catalogs/en';

type Entries<Node, Prefix extends string = ''> = {
  [Name in keyof Node & string]: Node[Name] extends string
    ? { path: `${Prefix}${Name}`; text: Node[Name] }
    : Entries<Node[Name], `${Prefix}${Name}.`>;
}[keyof Node & string];

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type PluralSuffix = '_one' | '_other';

type ValueNamesByKey = {
  [
    Entry in Entries<typeof ENGLISH_CATALOG> as Entry['path'] extends `${infer Key}${PluralSuffix}`
      ? Key
      : Entry['path']
  ]:
    | Placeholders<Entry['text']>
    | (Entry['path'] extends `${string}${PluralSuffix}` ? 'count' : never);
};

/** The dotted path of a message, without its plural suffix. */
export type MessageKey = keyof ValueNamesByKey;

/** One value for each placeholder of the message. i18next's own types let a caller omit them all. */
export type MessageArguments<Key extends MessageKey> = [ValueNamesByKey[Key]] extends [never]
  ? []
  : [values: { [Name in ValueNamesByKey[Key]]: Name extends 'count' ? number : string | number }];

/** The key of a message without placeholders, for a table that is built before the language is known. */
export type LabelKey = {
  [Key in MessageKey]: [ValueNamesByKey[Key]] extends [never] ? Key : never;
}[MessageKey];
