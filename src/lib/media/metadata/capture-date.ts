import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';
import { formatUtcDateTime } from '../../vault';

const DATE_TIME_PATTERN =
  /^(\d{4})[:./-]? ?(\d\d?)[:./-]? ?(\d\d?)(?:[T\s:_-]*(\d\d?)[:.-]? ?(\d\d?)(?:(?:[:.]|-(?!\d\d:?\d))? ?(\d\d?))?(?:[.,]\d+)?)?\s*([AP]M)?\s*(Z|[+-]\d\d(?::?\d\d)?)?/i;
/** Without this check, `2019` and `2019-03` would be split into a year, month and day. */
const COMPLETE_DATE_PATTERN = /^(?:\d{8}|\d{4}\D+\d\d?\D+\d)/;
const OFFSET_PATTERN = /^([+-](?:0\d|1[0-4])):?([0-5]\d)?$/;

const MIN_YEAR = 1826;
/** A zero timestamp in the QuickTime and Unix epochs. */
const UNSET_DATE_TIMES = ['1904-01-01T00:00:00', '1970-01-01T00:00:00'];
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;
/** A file system without a clock writes its epoch: 1970, or 1980 in local time on FAT and in ZIP. */
const MIN_FILE_TIME_MS = Date.UTC(1980, 0, 3);

const padField = (value: number): string => String(value).padStart(2, '0');

/** The date and time as written, read as UTC. */
export function getWallClockMs(dateTime: string): number {
  return Date.parse(`${dateTime.slice(0, WALL_CLOCK_LENGTH)}Z`);
}

/** Whether `dateTime` ends in an offset or in `Z`. */
export function hasTimeZone(dateTime: string): boolean {
  return dateTime.length > WALL_CLOCK_LENGTH;
}

/** Reads a time without a zone as UTC, so that the result is the same on every device. */
export function getInstantMs(dateTime: string): number {
  return hasTimeZone(dateTime) ? Date.parse(dateTime) : getWallClockMs(dateTime);
}

/** A day of tolerance covers every time zone. */
export function isFutureDate(dateTime: string): boolean {
  return getInstantMs(dateTime) > Date.now() + millisecondsInDay;
}

/** The same instant as `utcDate`, in the local time of `offsetMinutes`. */
export function formatWithOffset(utcDate: string, offsetMinutes: number): string {
  const localDate = new Date(Date.parse(utcDate) + offsetMinutes * millisecondsInMinute);
  const minutes = Math.abs(offsetMinutes);
  const offset = `${offsetMinutes < 0 ? '-' : '+'}${padField(Math.floor(minutes / 60))}:${padField(minutes % 60)}`;
  return formatUtcDateTime(localDate).replace('Z', offset);
}

/** A modification time as `fileModifiedAt`. Null if it is unset or in the future. */
export function formatFileTime(timeMs: number | null | undefined): string | null {
  const isValid = timeMs && timeMs >= MIN_FILE_TIME_MS && timeMs <= Date.now() + millisecondsInDay;
  return isValid ? formatUtcDateTime(new Date(timeMs)) : null;
}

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
 * `text` has no offset. Null for a zeroed, blank, impossible or future date.
 */
export function parseCaptureDate(text: string | undefined, offsetText = ''): string | null {
  const trimmedText = text?.trim() ?? '';
  const match = COMPLETE_DATE_PATTERN.test(trimmedText) && DATE_TIME_PATTERN.exec(trimmedText);
  if (!match) return null;
  const dateTime = formatDateFields(match.slice(1));
  if (!dateTime || isFutureDate(dateTime)) return null;
  return dateTime + formatOffset(match[8] ?? offsetText.trim());
}
