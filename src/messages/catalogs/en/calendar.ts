/** Labels for a screen reader. `period` is a month, a year or a range of years. */
export const calendar = {
  chooseYear: '{{period}}, choose year',
  showDays: '{{period}}, show days',
  previous: { days: 'Previous month', months: 'Previous year', years: 'Previous years' },
  next: { days: 'Next month', months: 'Next year', years: 'Next years' },
} as const;
