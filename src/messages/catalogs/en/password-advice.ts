import type { PasswordWeakness } from '../../../services/password-strength';

// One short line under a weak password.
export const passwordAdvice = {
  common: 'This is a common password.',
  name: 'Names are easy to guess.',
  date: 'Dates are easy to guess.',
  pattern: 'Patterns are easy to guess.',
  short: 'Add another word or two.',
} as const satisfies Record<PasswordWeakness, string>;
