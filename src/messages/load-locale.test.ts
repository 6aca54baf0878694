import type { Language } from '../lib/language';
import { findPlace } from '../lib/places/find-place';
import { activeLocale, ENGLISH_LOCALE } from './active-locale';
import {
  formatBytes,
  formatDateTime,
  formatDecimal,
  formatMonth,
  formatNumber,
  formatRoundedDuration,
} from './format';
import { chooseLocale, loadLocale } from './load-locale';
import { formatPlace } from './place-messages';
import { t } from './translate';

const SATURDAY = 6;

async function activateLocale(language: Language, languageTag: string, uses24HourClock = true) {
  activeLocale.setState(
    await loadLocale({ language, languageTag, uses24HourClock, firstWeekday: 1 }),
  );
}

afterEach(() => activeLocale.setState(ENGLISH_LOCALE));

describe('chooseLocale', () => {
  const chooseFor = (languageTags: string[], override?: Language) =>
    chooseLocale({ languageTags, firstWeekday: SATURDAY, uses24HourClock: false }, override);

  test.each([
    [['de-AT', 'en-US'], 'de', 'de-AT'],
    [['nl-NL', 'de-CH', 'en-US'], 'de', 'de-CH'],
    [['en-US', 'de-DE'], 'en', 'en-US'],
    [['de'], 'de', 'de-DE'],
    [['de-Latn-CH-u-nu-arab'], 'de', 'de-CH'],
    [['de-u-fw-sun'], 'de', 'de-DE'],
    [['ar-EG'], 'en', 'en-GB'],
    [[], 'en', 'en-GB'],
  ])('%j gives %s, with the conventions of %s', (languageTags, language, languageTag) => {
    expect(chooseFor(languageTags)).toEqual({
      language,
      languageTag,
      firstWeekday: SATURDAY,
      uses24HourClock: false,
    });
  });

  test('an override has its own conventions, unless it is the language of the system', () => {
    expect(chooseFor(['en-US'], 'de')).toEqual({
      language: 'de',
      languageTag: 'de-DE',
      firstWeekday: 1,
      uses24HourClock: true,
    });
    expect(chooseFor(['en-US'], 'en')).toEqual(chooseFor(['en-US']));
  });
});

test.each([
  ['en', 'en-GB', '7 March 2027, 21:04|March 2027|12,345|2.8|1.5 MB|3 hours'],
  ['en', 'en-US', 'March 7, 2027, 21:04|March 2027|12,345|2.8|1.5 MB|3 hours'],
  ['de', 'de-DE', '7. März 2027, 21:04|März 2027|12.345|2,8|1,5 MB|3 Stunden'],
  ['es', 'es-ES', '7 de marzo de 2027, 21:04|Marzo de 2027|12.345|2,8|1,5 MB|3 horas'],
  ['es', 'es-MX', '7 de marzo de 2027, 21:04|Marzo de 2027|12,345|2.8|1.5 MB|3 horas'],
  ['fr', 'fr-FR', '7 mars 2027, 21:04|Mars 2027|12\u202f345|2,8|1,5 Mo|3 heures'],
  ['pt-BR', 'pt-BR', '7 de março de 2027, 21:04|Março de 2027|12.345|2,8|1,5 MB|3 horas'],
  ['ja', 'ja-JP', '2027年3月7日 21:04|2027年3月|12,345|2.8|1.5 MB|3時間'],
] as const)(
  'formats dates and numbers in %s for %s',
  async (language, languageTag, expectedText) => {
    await activateLocale(language, languageTag);
    const date = new Date(2027, 2, 7, 21, 4);
    expect([
      formatDateTime(date),
      formatMonth(date),
      formatNumber(12_345),
      formatDecimal(2.8, 1),
      formatBytes(1_500_000),
      formatRoundedDuration(3 * 3_600_000),
    ]).toEqual(expectedText.split('|'));
  },
);

test('a time follows the 12-hour clock', async () => {
  await activateLocale('en', 'en-US', false);
  expect(formatDateTime(new Date(2027, 2, 7, 21, 4))).toBe('March 7, 2027, 9:04 PM');
});

test('messages, plurals and countries follow a change of language', async () => {
  const listTexts = () => [
    t('common.cancel'),
    t('common.itemCount', { count: 1 }),
    t('common.itemCount', { count: 1200 }),
    formatPlace(findPlace({ latitude: 48.8584, longitude: 2.2945 })!),
    formatPlace(findPlace({ latitude: 1.2834, longitude: 103.8607 })!),
  ];
  expect(listTexts()).toEqual(['Cancel', '1 item', '1,200 items', 'Paris, France', 'Singapore']);
  await activateLocale('de', 'de-DE');
  expect(listTexts()).toEqual([
    'Abbrechen',
    '1 Element',
    '1.200 Elemente',
    'Paris, Frankreich',
    'Singapur',
  ]);
});

test('a name is never read as a placeholder, a nested message or a replacement pattern', () => {
  for (const name of ['{{last}}', '$t(common.cancel)', "$& $' $$", '<b>&']) {
    expect(t('common.list.lastPair', { others: name, last: 'b' })).toBe(`${name} and b`);
  }
});
