/** Patterns of date-fns. */
export const ENGLISH_DATE_PATTERNS = {
  date: 'd MMMM yyyy',
  shortDate: 'd MMM yyyy',
  dayAndMonth: 'd MMMM',
  month: 'MMMM yyyy',
  year: 'yyyy',
  dateTime24Hour: 'd MMMM yyyy, HH:mm',
  dateTime12Hour: 'd MMMM yyyy, h:mm aaa',
};

export type DatePatterns = Readonly<typeof ENGLISH_DATE_PATTERNS>;
