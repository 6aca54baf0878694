import { estimatePasswordScore } from './password-strength';

test('a password under the minimum length is at best weak', async () => {
  expect(await estimatePasswordScore('k7#Qv9!zR2wX')).toBe(4);
  expect(await estimatePasswordScore('k7#Qv9!z\u200b\u2060\u00ad\u2800')).toBe(1);
});
