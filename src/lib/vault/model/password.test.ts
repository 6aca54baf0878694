import { createTestVault } from '../../../../test/support/create-test-vault';
import { getNewPasswordError } from './password';

const FAMILY_EMOJI = '\u{1f468}\u200d\u{1f469}\u200d\u{1f467}\u200d\u{1f466}';

test.each([
  ['ten letters', 'abcdefghij'],
  ['nine letters around a space', 'blue horse'],
  ['words between ideographic spaces', '写真\u3000家族\u3000旅行\u3000海'],
  ['ten family emoji', FAMILY_EMOJI.repeat(10)],
  ['ten letters between spaces', ' abcdefghij '],
])('a new password of %s is accepted', (_name, password) => {
  expect(getNewPasswordError(password)).toBeNull();
});

test.each([
  ['nothing', '', 'tooShort'],
  ['eight letters around a space', 'red horse', 'tooShort'],
  ['two family emoji', FAMILY_EMOJI.repeat(2), 'combinedCharacters'],
  ['five flags', '\u{1f1ee}\u{1f1ea}'.repeat(5), 'combinedCharacters'],
  ['one letter under ten accents', `q${'\u0301'.repeat(10)}`, 'combinedCharacters'],
  ['ten spaces', ' '.repeat(10), 'blankCharacters'],
  ['eight letters between spaces', ' password ', 'blankCharacters'],
  ['two letters around eight spaces', `a${' '.repeat(8)}b`, 'blankCharacters'],
  ['spaces between zero-width spaces', `a${' \u200b'.repeat(8)}b`, 'blankCharacters'],
  ...Array.from('\t\u00a0\u00ad\u200b\u2060\u2800\u3000\u3164\ufeff', (blank) => [
    `a letter and nine U+${blank.charCodeAt(0).toString(16)}`,
    `a${blank.repeat(9)}`,
    'blankCharacters',
  ]),
])('a new password of %s is refused', async (_name, password, expectedCode) => {
  await expect(createTestVault({ password })).rejects.toMatchObject({ code: 'invalidChange' });
  expect(getNewPasswordError(password)).toBe(expectedCode);
});
