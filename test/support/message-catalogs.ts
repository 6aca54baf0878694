import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ENGLISH_CATALOG } from '../../src/messages/catalogs/en';

export const CATALOG_DIRECTORY = path.join(__dirname, '../../src/messages/catalogs');
export const PLACEHOLDER_PATTERN = /\{\{(.*?)\}\}/g;

function flattenCatalog(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenCatalog(value, `${prefix}${name}.`),
  );
}

/** By dotted key, with its plural suffix. */
export function readMessages(language: string): Map<string, string> {
  if (language === 'en') return new Map(flattenCatalog(ENGLISH_CATALOG));
  const json = readFileSync(path.join(CATALOG_DIRECTORY, `${language}.json`), 'utf8');
  return new Map(flattenCatalog(JSON.parse(json)));
}
