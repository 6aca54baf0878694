import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  CATALOG_DIRECTORY,
  PLACEHOLDER_PATTERN,
  readMessages,
} from '../../../test/support/message-catalogs';
import { LANGUAGES } from '../../lib/language';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

const englishMessages = readMessages('en');
const removePluralSuffix = (key: string) => key.replace(PLURAL_SUFFIX_PATTERN, '');
const messageKeys = [...new Set([...englishMessages.keys()].map(removePluralSuffix))];
const listPlaceholders = (text: string) => [...new Set(text.match(PLACEHOLDER_PATTERN))].sort();

test('every message is used', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(SOURCE_DIRECTORY, name))
    .filter(
      (filePath) => /(?<!\.test)\.tsx?$/.test(filePath) && !filePath.startsWith(CATALOG_DIRECTORY),
    )
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
  const literalKeys = new Set(source.match(/(?<=')\w+(\.\w+)+(?=')/g));
  // Each substitution in a template such as `errors.storage.${code}` stands for one name.
  const templatePatterns = source
    .match(/(?<=`)\w+\.([\w.]|\$\{[^}]+\})+(?=`)/g)!
    .map((template) => template.replace(/\$\{[^}]+\}/g, '\\w+').replaceAll('.', '\\.'));
  const templatePattern = new RegExp(`^(${templatePatterns.join('|')})$`);

  expect(messageKeys.filter((key) => !literalKeys.has(key) && !templatePattern.test(key))).toEqual(
    [],
  );
});

test('every catalog is offered', () => {
  const fileNames = readdirSync(CATALOG_DIRECTORY).filter((name) => name.endsWith('.json'));
  const languages = ['en', ...fileNames.map((name) => path.basename(name, '.json'))];
  expect(new Set(languages)).toEqual(new Set(LANGUAGES));
});

describe.each(LANGUAGES)('the catalog of %s', (language) => {
  const messages = readMessages(language);

  test('has every key in each plural form of the language, and no other key', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = new Set(
      messageKeys.flatMap((key) =>
        englishMessages.has(key) ? key : pluralCategories.map((category) => `${key}_${category}`),
      ),
    );
    expect({
      missingKeys: [...expectedKeys].filter((key) => !messages.has(key)),
      extraKeys: [...messages.keys()].filter((key) => !expectedKeys.has(key)),
    }).toEqual({ missingKeys: [], extraKeys: [] });
  });

  test('has the placeholders of the English messages', () => {
    const mismatches = [...messages].filter(([key, text]) => {
      const englishText =
        englishMessages.get(key) ?? englishMessages.get(`${removePluralSuffix(key)}_other`) ?? text;
      // Any plural form may show its count, also where the English one does not.
      const optionalCount =
        PLURAL_SUFFIX_PATTERN.test(key) && text.includes('{{count}}') ? '{{count}}' : '';
      return listPlaceholders(text).join() !== listPlaceholders(englishText + optionalCount).join();
    });
    expect(mismatches).toEqual([]);
  });
});
