import { formatUtcDateTime } from '../../vault';
import { formatDateFields, isFutureDate } from './capture-date';
import { parseMonthName } from './month-names';

interface NameDate {
  /** In the form of `capturedAt`. */
  readonly dateTime: string;
  /** False if the name has only a date, and `dateTime` is its midnight. */
  readonly hasTime: boolean;
}

interface DateMatch {
  readonly before: string;
  readonly text: string;
  readonly after: string;
  /** The year, month and day of each real date that `text` can mean. */
  readonly readings: readonly string[][];
}

const YEAR = '((?:19|20)\\d\\d)';
const YEAR_PATTERN = new RegExp(YEAR);
const WORD = '([\\p{L}\\p{M}]{3,16})';
const DAY = '(\\d\\d?)(?:st|nd|rd|th|er)?';
const GAP = '[-_., ]{0,2}(?:de )?';

/** Each order names the groups of the pattern: `M` is a month in words. */
const DATE_FORMATS = [
  { pattern: `${YEAR}[-_.]?(\\d\\d)[-_.]?(\\d\\d)`, orders: ['ymd'] },
  { pattern: `${YEAR} (\\d\\d) (\\d\\d)`, orders: ['ymd'] },
  { pattern: `${YEAR}[-.年년] ?(\\d\\d?)[-.月월] ?(\\d\\d?)[日일]?`, orders: ['ymd'] },
  { pattern: `(\\d\\d?)(?:[-_ ]|\\. ?)(\\d\\d?)(?:[-_ ]|\\. ?)${YEAR}`, orders: ['dmy', 'mdy'] },
  { pattern: `(\\d\\d)(\\d\\d)${YEAR}`, orders: ['dmy', 'mdy'] },
  { pattern: `${DAY}${GAP}${WORD}${GAP}${YEAR}(?!\\d)`, orders: ['dMy'] },
  { pattern: `(?<![\\p{L}\\p{M}])${WORD}${GAP}${DAY}[-_., ]{1,2}${YEAR}(?!\\d)`, orders: ['Mdy'] },
  { pattern: `${YEAR}${GAP}${WORD}${GAP}${DAY}(?!\\d)`, orders: ['yMd'] },
].map(({ pattern, orders }) => ({
  // Digits may follow only as a time.
  pattern: new RegExp(`(?<!\\d)${pattern}(?=\\D|$|\\d{6})`, 'giu'),
  orders,
}));

/** IMG_20230314_101500, PXL_20230314_101500123, IMG20230314101500, signal-2023-03-14-101500 */
const COMPACT_TIME_PATTERN = /^[-_ T]?(\d\d)(\d\d)(\d\d)(?:\d{3})?(?!\d)/i;
/** photo_2023-03-14_10-15-00, WhatsApp Image 2023-03-14 at 9.15.00 PM, and its translations */
const TIME_PATTERN =
  /^(\D{0,12})(\d\d?)[-_.:h時时点시] ?(\d\d)(?:[-_.:m分분] ?(\d\d)|(?!\d))(.*)/is;
/** After any other word, two numbers may as well be an amount or a version. */
const SHORT_TIME_GAP_PATTERN = /^[-_, T]*(?:at )?$/i;
const MERIDIEMS = [
  ['AM', 'a\\.? ?m|오전|午前|上午|凌晨|早上|清晨|ص|ق\\.?ظ|π\\.?μ|öö|sa|pg|पूर्वाह्न'],
  ['PM', 'p\\.? ?m|오후|午後|下午|中午|晚上|傍晚|م|ب\\.?ظ|μ\\.?μ|ös|ch|ptg|अपराह्न'],
].map(([meridiem, words]) => ({
  meridiem,
  beforePattern: new RegExp(`(?<!\\p{L})(?:${words})[-_. ]*$`, 'iu'),
  afterPattern: new RegExp(`^[-_ ]?(?:${words})(?!\\p{L}|\\.\\p{L}+\\.)`, 'iu'),
}));

/** IMG-20190312-WA0001. Without a time or such a prefix, eight digits may be any number. */
const APP_PREFIX_PATTERN =
  /(?:^|[^a-z])(?:IMG|VID|AUD|PTT|DOC|STK|PANO|MVIMG|WP|REC|Scan|Screenshot|Photo|Video)[-_ ]$/i;
/** Words after which a date is a fact in the paper, and not when the file was made. */
const OTHER_DATE_PATTERN =
  /(?<!\p{L})(?:until|till|valid|exp|expir\p{L}*|due|born|dob|bis|jusqu.au|hasta|até|vence|scadenza|до)(?: on| to| date)?[-_.: ]*$/iu;

/** Facebook, WeChat and several galleries name files by Unix time in milliseconds. */
const UNIX_TIME_PATTERN =
  /^(?:FB_IMG_|FB_VID_|IMG_|VID_|mmexport|wx_camera_)?(1[2-9]\d{11})(?![\da-z])/i;
/** Pixel cameras name files in UTC. */
const UTC_NAME_PATTERN = /^PXL_/i;
const DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes the digits of each script in a run from zero. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0)!;
  let value = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - value - 1))) value++;
  return String(value % 10);
}

/** Also removes the direction marks that right-to-left locales put around numbers. */
function normalizeFileName(fileName: string): string {
  return fileName
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/(?!\d)\p{Nd}/gu, toAsciiDigit);
}

function getDateFields(groups: readonly string[], order: string): string[] {
  const getGroup = (letter: string): string => groups[order.indexOf(letter)] ?? '';
  const month = order.includes('M') ? String(parseMonthName(getGroup('M')) ?? 0) : getGroup('m');
  return [getGroup('y'), month, getGroup('d')];
}

/** The leftmost, since the year and time in `14-03-2023-10-15-00` also look like a date. */
function findDate(name: string): DateMatch | undefined {
  if (!YEAR_PATTERN.test(name)) return undefined;
  let leftmost: DateMatch | undefined;
  for (const { pattern, orders } of DATE_FORMATS) {
    for (const match of name.matchAll(pattern)) {
      if (leftmost && match.index >= leftmost.before.length) break;
      const [text, ...groups] = match;
      const fieldLists = orders.map((order) => getDateFields(groups, order));
      const fieldsByDate = new Map(fieldLists.map((fields) => [formatDateFields(fields), fields]));
      fieldsByDate.delete(null);
      if (fieldsByDate.size === 0) continue;
      leftmost = {
        before: name.slice(0, match.index),
        text,
        after: name.slice(match.index + text.length),
        readings: [...fieldsByDate.values()],
      };
    }
  }
  return leftmost;
}

/** The hour, minute, second and AM or PM at the start of `text`. */
function findTimeFields(text: string): (string | undefined)[] | undefined {
  const compactFields = COMPACT_TIME_PATTERN.exec(text)?.slice(1);
  const match = TIME_PATTERN.exec(text);
  if (compactFields || !match) return compactFields;
  const [, gap = '', hour, minute, second, rest = ''] = match;
  const meridiem = MERIDIEMS.find(
    ({ beforePattern, afterPattern }) => beforePattern.test(gap) || afterPattern.test(rest),
  )?.meridiem;
  const isTime = second ?? meridiem ?? SHORT_TIME_GAP_PATTERN.test(gap);
  return isTime ? [hour, minute, second, meridiem] : undefined;
}

function findNameDate(name: string): NameDate | null {
  const unixTime = UNIX_TIME_PATTERN.exec(name)?.[1];
  if (unixTime) return { dateTime: formatUtcDateTime(new Date(Number(unixTime))), hasTime: true };
  const date = findDate(name);
  if (date?.readings.length !== 1) return null;

  const dateFields = date.readings[0]!;
  const timeFields = findTimeFields(date.after);
  const dateTime = timeFields && formatDateFields([...dateFields, ...timeFields]);
  if (dateTime)
    return { dateTime: dateTime + (UTC_NAME_PATTERN.test(name) ? 'Z' : ''), hasTime: true };
  const isCaptureDate = /\d{5}|^\d+\D\d+$/.test(date.text)
    ? APP_PREFIX_PATTERN.test(date.before)
    : !OTHER_DATE_PATTERN.test(date.before);
  if (!isCaptureDate || /^\d/.test(date.after)) return null;
  return { dateTime: formatDateFields(dateFields)!, hasTime: false };
}

/** The date in a file's name. Null for a future one, and for one that reads two ways. */
export function parseFileNameDate(fileName: string): NameDate | null {
  const nameDate = findNameDate(normalizeFileName(fileName));
  return nameDate && !isFutureDate(nameDate.dateTime) ? nameDate : null;
}
