import { FakeVolumeMonitor } from '../../test/fakes/fake-volume-monitor';
import { activeLocale, ENGLISH_LOCALE } from './active-locale';
import { formatLocationName, isDeletionConfirmed } from './session-messages';

function setCatalog(catalog: object) {
  activeLocale.setState({ ...ENGLISH_LOCALE, language: 'de', catalog });
}

afterEach(() => activeLocale.setState(ENGLISH_LOCALE));

test.each([
  ['DELETE', 'Delete ', true],
  ['DELETE', 'ＤＥＬＥＴＥ\u3000', true],
  ['LÖSCHEN', 'lo\u0308schen', true],
  ['LÖSCHEN', 'LOSCHEN', true],
  ['LÖSCHEN', 'LÖSCHE', false],
  ['LÖSCHEN', ' ', false],
])('with the confirmation word %s, typing %j gives %s', (confirmationWord, text, isConfirmed) => {
  setCatalog({ settings: { deletion: { confirmationWord } } });
  expect(isDeletionConfirmed(text)).toBe(isConfirmed);
});

test('phone storage is named in the current language, not by its stored label', () => {
  const volumeMonitor = new FakeVolumeMonitor();
  setCatalog({ entry: { location: { phoneStorage: 'Telefonspeicher' } } });
  expect(formatLocationName(volumeMonitor, volumeMonitor.getPhoneLocation())).toBe(
    'Telefonspeicher',
  );
});
