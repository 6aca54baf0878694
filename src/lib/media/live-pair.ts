import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { getNameKey, type Item } from '../vault';
import { splitFileName } from './file-extension';
import { getInstantMs, getWallClockMs, hasTimeZone } from './metadata/capture-date';
import { parseFileNameDate } from './metadata/file-name-date';

/** The video of a live photo lasts about three seconds. */
const MAX_DURATION_MS = 6000;
const MAX_TIME_DIFFERENCE_MS = 5000;
const OFFSET_STEP_MS = 15 * millisecondsInMinute;
const MAX_OFFSET_MS = 14 * millisecondsInHour;

export function isShortVideo({ kind, durationMs }: Item): boolean {
  return kind === 'video' && durationMs !== null && durationMs <= MAX_DURATION_MS;
}

/** Equal for `IMG_0001.HEIC` and `img_0001.mov` in one folder, as for `PXL_1.MP.jpg` and `PXL_1.MP`. */
export function getSiblingKey({ folderId, name }: Item): string {
  return `${folderId}/${getNameKey(splitFileName(name).stem).replace(/\.mp$/, '')}`;
}

/** Any two files with one name, or from one copy, share the date that either gives. */
function getRecordedDate({ capturedAt, fileModifiedAt, name, kind }: Item): string | null {
  if (capturedAt === null) return null;
  const isFileTime =
    fileModifiedAt !== null && getInstantMs(capturedAt) === Date.parse(fileModifiedAt);
  const isNameDate = kind === 'video' && parseFileNameDate(name)?.dateTime === capturedAt;
  return (isFileTime && capturedAt.endsWith('Z')) || isNameDate ? null : capturedAt;
}

function getTimeDifferenceMs(photoDate: string, videoDate: string): number {
  if (hasTimeZone(photoDate) && hasTimeZone(videoDate)) {
    return Math.abs(getInstantMs(photoDate) - getInstantMs(videoDate));
  }
  const differenceMs = Math.abs(getWallClockMs(photoDate) - getWallClockMs(videoDate));
  // A local time without an offset differs from UTC by some number of quarter hours.
  const hasUnknownOffset = photoDate.endsWith('Z') || videoDate.endsWith('Z');
  const offsetMs = Math.min(
    Math.round(differenceMs / OFFSET_STEP_MS) * OFFSET_STEP_MS,
    MAX_OFFSET_MS,
  );
  return Math.abs(differenceMs - (hasUnknownOffset ? offsetMs : 0));
}

/**
 * Apple's identifiers decide. Where a transfer has removed one, the two must have one name, and
 * must have been recorded at the same moment.
 */
export function isLivePair(photo: Item, video: Item): boolean {
  if (photo.contentIdentifier !== null && video.contentIdentifier !== null) {
    return photo.contentIdentifier === video.contentIdentifier;
  }
  if (!isShortVideo(video) || getSiblingKey(photo) !== getSiblingKey(video)) return false;
  const photoDate = getRecordedDate(photo);
  const videoDate = getRecordedDate(video);
  return (
    photoDate !== null &&
    videoDate !== null &&
    getTimeDifferenceMs(photoDate, videoDate) <= MAX_TIME_DIFFERENCE_MS
  );
}

/** Whether hiding `video` behind `photo` takes nothing from where the user has put it. */
export function canJoinPhoto(photo: Item, video: Item): boolean {
  return (
    (photo.deletedAt === null) === (video.deletedAt === null) &&
    (!video.isFavorite || photo.isFavorite) &&
    (video.caption === null || video.caption === photo.caption) &&
    video.albumIds.every((albumId) => photo.albumIds.includes(albumId))
  );
}
