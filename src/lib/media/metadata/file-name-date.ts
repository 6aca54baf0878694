import { millisecondsInDay } from 'date-fns/constants';
import { formatUtcDateTime } from '../../vault';
import { formatDateFields } from './capture-date';

const DATE = '((?:19|20)\\d\\d)[-_.]?(\\d\\d)[-_.]?(\\d\\d)';
const APP_PREFIX = '(?:IMG|VID|AUD|PTT|DOC|STK|PANO|MVIMG|WP|REC|Scan|Screenshot|Photo|Video)';

/** Most specific first. The groups are the fields of `formatDateFields`. */
const DATE_PATTERNS = [
  // IMG_20230314_101500, PXL_20230314_101500123, IMG20230314101500, signal-2023-03-14-101500
  `(?:^|\\D)${DATE}[-_ T]?(\\d\\d)(\\d\\d)(\\d\\d)(?:\\d{3})?(?!\\d)`,
  // photo_2023-03-14_10-15-00, WhatsApp Image 2023-03-14 at 9.15.00 PM, and its translations
  `(?:^|\\D)${DATE}\\D{1,8}(\\d\\d?)[-_.:h](\\d\\d)[-_.:m](\\d\\d)(?:\\s?([AP]M)\\b)?`,
  // IMG-20190312-WA0001. Without a known prefix, eight digits may be any number.
  `(?:^|[^a-z])${APP_PREFIX}[-_ ]${DATE}(?!\\d)`,
  // 2023-03-14 Lisbon
  '^((?:19|20)\\d\\d)-(\\d\\d)-(\\d\\d)(?!\\d)',
].map((pattern) => new RegExp(pattern, 'i'));

/** Facebook, WeChat and several galleries name files by Unix time in milliseconds. */
const UNIX_TIME_PATTERN =
  /^(?:FB_IMG_|FB_VID_|IMG_|VID_|mmexport|wx_camera_)?(1[2-9]\d{11})(?![\da-z])/i;
/** Pixel cameras name files in UTC. */
const UTC_NAME_PATTERN = /^PXL_/i;
const MAX_CLOCK_SKEW_MS = millisecondsInDay;

function findDateTime(fileName: string): string | null {
  for (const pattern of DATE_PATTERNS) {
    const match = pattern.exec(fileName);
    const dateTime = match && formatDateFields(match.slice(1));
    if (dateTime) return UTC_NAME_PATTERN.test(fileName) ? `${dateTime}Z` : dateTime;
  }
  const unixTime = UNIX_TIME_PATTERN.exec(fileName)?.[1];
  return unixTime ? formatUtcDateTime(new Date(Number(unixTime))) : null;
}

/** The capture date in a name given by a camera, messenger or screenshot tool; never a future one. */
export function parseFileNameDate(fileName: string): string | null {
  const dateTime = findDateTime(fileName);
  return dateTime && Date.parse(dateTime) <= Date.now() + MAX_CLOCK_SKEW_MS ? dateTime : null;
}
