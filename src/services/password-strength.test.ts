import { estimatePasswordStrength } from './password-strength';

test('a password under the minimum length is at best weak', async () => {
  expect(await estimatePasswordStrength('k7#Qv9!zR2wX')).toEqual({ score: 4, weakness: null });
  expect(await estimatePasswordStrength('k7#Qv9!z\u200b\u2060\u00ad\u2800')).toEqual({
    score: 1,
    weakness: null,
  });
});

test.each([
  ['password1234', 'common'],
  ['keepstick123', 'name'],
  ['abcabcabcabc', 'pattern'],
  ['14.03.1985', 'date'],
])('the weakness of %s is "%s"', async (password, expectedWeakness) => {
  expect((await estimatePasswordStrength(password)).weakness).toBe(expectedWeakness);
});
