import { isExists } from 'date-fns/isExists';

const DATE_TIME_PATTERN =
  /^(\d{4})[:./-]? ?(\d\d?)[:./-]? ?(\d\d?)(?:[T\s:_-]*(\d\d?)[:.-]? ?(\d\d?)(?:(?:[:.]|-(?!\d\d:?\d))? ?(\d\d?))?(?:[.,]\d+)?)?\s*([AP]M)?\s*(Z|[+-]\d\d(?::?\d\d)?)?/i;
/** Without this check, `2019` and `2019-03` would be split into a year, month and day. */
const COMPLETE_DATE_PATTERN = /^(?:\d{8}|\d{4}\D+\d\d?\D+\d)/;
const OFFSET_PATTERN = /^([+-](?:0\d|1[0-4])):?([0-5]\d)?$/;

const MIN_YEAR = 1826;
/** A zero timestamp in the QuickTime and Unix epochs. */
const UNSET_DATE_TIMES = ['1904-01-01T00:00:00', '1970-01-01T00:00:00'];

/**
 * Formats year, month, day and optional hour, minute, second and AM/PM fields as
 * `YYYY-MM-DDTHH:mm:ss`. Null if they are not a real date and time.
 */
export function formatDateFields(fields: readonly (string | undefined)[]): string | null {
  const [year = 0, month = 0, day = 0, clockHour = 0, minute = 0, second = 0] = fields
    .slice(0, 6)
    .map((field) => Number(field ?? 0));
  const meridiem = clockHour <= 12 ? fields[6]?.toUpperCase() : undefined;
  const hour = meridiem ? (clockHour % 12) + (meridiem === 'PM' ? 12 : 0) : clockHour;
  if (year < MIN_YEAR || !isExists(year, month - 1, day)) return null;
  if (hour > 24 || minute > 59 || second > 59) return null;

  const padField = (value: number): string => String(value).padStart(2, '0');
  // Some Android cameras write the hour after midnight as 24.
  const time = [hour % 24, minute, second].map(padField).join(':');
  const dateTime = `${year}-${padField(month)}-${padField(day)}T${time}`;
  return UNSET_DATE_TIMES.includes(dateTime) ? null : dateTime;
}

function formatOffset(text: string): string {
  if (text.toUpperCase() === 'Z') return 'Z';
  const match = OFFSET_PATTERN.exec(text);
  return match ? `${match[1]}:${match[2] ?? '00'}` : '';
}

/**
 * Converts an EXIF, XMP or QuickTime date to the form of `capturedAt`. `offsetText` applies if
 * `text` has no offset. Null for a zeroed, blank or impossible date.
 */
export function parseCaptureDate(text: string | undefined, offsetText = ''): string | null {
  const trimmedText = text?.trim() ?? '';
  const match = COMPLETE_DATE_PATTERN.test(trimmedText) && DATE_TIME_PATTERN.exec(trimmedText);
  if (!match) return null;
  const dateTime = formatDateFields(match.slice(1));
  return dateTime && dateTime + formatOffset(match[8] ?? offsetText.trim());
}
