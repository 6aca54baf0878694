import { FakeCatalogSource } from '../../../../test/fakes/fake-catalog-source';
import { createItemRecord } from '../../../../test/support/catalog-records';
import { activeLocale, ENGLISH_LOCALE } from '../../../messages/active-locale';
import {
  formatDate,
  formatDayAndMonth,
  formatMonth,
  formatShortDate,
} from '../../../messages/format';
import { loadLocale } from '../../../messages/load-locale';
import { LANGUAGES, type Language } from '../../language';
import { Catalog } from '../catalog';
import { createSearchCriteria } from './search-criteria';

const createQuery = (text: string, language: Language) =>
  ({ type: 'search', text, filters: [], dateRange: null, language }) as const;

const listIntervals = (text: string, language: Language) =>
  createSearchCriteria(createQuery(text, language), () => [2020]).terms.map(
    ({ intervals }) => intervals,
  );

function assertSameDate(text: string, language: Language, englishText: string) {
  const expectedIntervals = listIntervals(englishText, 'en');
  expect(expectedIntervals).toEqual([[expect.anything()]]);
  expect([text, listIntervals(text, language)]).toEqual([text, expectedIntervals]);
}

afterEach(() => activeLocale.setState(ENGLISH_LOCALE));

test.each([
  ['en', 'January 7 to 9', '7 to 9 January'],
  ['de', 'Januar 2020 bis März 2023', 'January 2020 to March 2023'],
  ['de', 'vom 7. bis zum 9. Mai', '7 to 9 May'],
  ['de', 'zwischen Maerz und Okt. 2021', 'March to October 2021'],
  ['de', 'Mai-Juli 2021', 'May to July 2021'],
  ['de', 'December 2019', 'December 2019'],
  ['es', 'agosto 2019', 'August 2019'],
  ['es', 'del 7 al 9 de enero', '7 to 9 January'],
  ['es', 'desde el 7 de enero de 2020 hasta el 8 de marzo de 2023', '2020-01-07 to 2023-03-08'],
  ['fr', '1er août 2019', '1 August 2019'],
  ['fr', 'd’avril à décembre 2021', 'April to December 2021'],
  ['pt-BR', '1º de março de 2022', '1 March 2022'],
  ['pt-BR', 'de janeiro até fevereiro', 'January to February'],
  ['ja', '２０１９年８月', 'August 2019'],
  ['ja', '2019年', '2019'],
  ['ja', '2020年1月から2023年3月まで', 'January 2020 to March 2023'],
  ['ja', '8月7日〜9日', '7 to 9 August'],
] as const)('in %s, "%s" is %s', (language, text, englishText) => {
  assertSameDate(text, language, englishText);
});

test.each(LANGUAGES)('every date that the app shows in %s can be typed', async (language) => {
  const listTexts = () =>
    Array.from({ length: 12 }, (_, monthIndex) => new Date(2019, monthIndex, 17)).flatMap((date) =>
      [formatDate, formatShortDate, formatMonth, formatDayAndMonth].map((formatText) =>
        formatText(date),
      ),
    );
  const englishTexts = listTexts();
  activeLocale.setState(await loadLocale({ ...ENGLISH_LOCALE, language }));
  listTexts().forEach((text, index) => assertSameDate(text, language, englishTexts[index]!));
});

test.each([
  ['en', 'Marco'],
  ['de', 'Julio'],
  ['es', 'ago'],
  ['es', 'de'],
  ['ja', '13月'],
] as const)('in %s, "%s" is no date', (language, text) => {
  expect(listIntervals(text, language)).toEqual([[]]);
});

test('a country is found in English and in the language of the query', () => {
  const items = [createItemRecord('photo', { latitude: 47.3779, longitude: 8.5403 })];
  const search = new Catalog(new FakeCatalogSource([{ type: 'addItems', items }])).getItemSearch();
  const countItems = (text: string, language: Language) =>
    search.findItems(createQuery(text, language)).length;

  expect(countItems('Schweiz', 'en')).toBe(0);
  expect(countItems('Schweiz', 'de')).toBe(1);
  expect(countItems('Switzerland', 'de')).toBe(1);
  expect(countItems('スイス', 'ja')).toBe(1);
});
