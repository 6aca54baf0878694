import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatWithOffset, getInstantMs, parseCaptureDate } from './capture-date';
import { parseFileNameDate } from './file-name-date';
import type { EmbeddedMetadata, MediaMetadata, SourceDetails } from './media-metadata';

const MAX_NAME_DELAY_MS = millisecondsInMinute;
/** Of all time zones, in hours. */
const UTC_OFFSETS = [
  ...Array.from({ length: 27 }, (_, index) => index - 12),
  ...[-9.5, -4.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.75, 9.5, 10.5, 12.75, 13.75],
];

/** A name has the local time of the start. The UTC time is that of the start or of the end. */
function applyNameOffset(utcDate: string, localDate: string, durationMs: number): string {
  const differenceMs = getInstantMs(localDate) - getInstantMs(utcDate);
  const [closest] = UTC_OFFSETS.flatMap((hours) =>
    [0, durationMs].map((elapsedMs) => ({
      offsetMinutes: hours * 60,
      errorMs: Math.abs(differenceMs + elapsedMs - hours * 60 * millisecondsInMinute),
    })),
  )
    .filter(({ errorMs }) => errorMs <= MAX_NAME_DELAY_MS)
    .sort((left, right) => left.errorMs - right.errorMs);
  return closest ? formatWithOffset(utcDate, closest.offsetMinutes) : utcDate;
}

/** A file that was written within the last day was probably just downloaded or copied. */
function getModificationDate(fileModifiedAt: string | null | undefined): string | null {
  const isOld = fileModifiedAt && Date.now() - Date.parse(fileModifiedAt) > millisecondsInDay;
  return isOld ? fileModifiedAt : null;
}

/** A sidecar has no time zone, so its date wins only where it is a correction. */
function getCorrectedDate(
  sidecar: SourceDetails['sidecar'],
  knownDate: string | null | undefined,
): string | null {
  const sidecarDate = parseCaptureDate(sidecar?.capturedAt ?? undefined);
  if (!sidecarDate || !knownDate) return sidecarDate;
  const differenceMs = Math.abs(getInstantMs(sidecarDate) - getInstantMs(knownDate));
  return differenceMs > millisecondsInDay ? sidecarDate : null;
}

/** The date of a stored item, given what the source of another copy knows. */
export function chooseSourceDate(
  { capturedAt, fileModifiedAt }: Pick<MediaMetadata, 'capturedAt' | 'fileModifiedAt'>,
  source: SourceDetails,
): string | null {
  return (
    getCorrectedDate(source.sidecar, capturedAt === fileModifiedAt ? null : capturedAt) ??
    capturedAt ??
    getModificationDate(source.fileModifiedAt)
  );
}

/** The most trustworthy of the dates of a file. */
export function chooseCaptureDate(
  { kind, durationMs, originalDate, creationDate }: EmbeddedMetadata,
  fileName: string,
  { sidecar, fileModifiedAt }: SourceDetails,
): string | null {
  const sidecarDate = getCorrectedDate(sidecar, originalDate ?? creationDate);
  if (sidecarDate) return sidecarDate;
  if (originalDate && (kind !== 'video' || !originalDate.endsWith('Z'))) return originalDate;

  const name = parseFileNameDate(fileName);
  const nameTime = name?.hasTime ? name.dateTime : null;
  if (originalDate && nameTime && !nameTime.endsWith('Z')) {
    return applyNameOffset(originalDate, nameTime, durationMs ?? 0);
  }
  return (
    originalDate ??
    nameTime ??
    creationDate ??
    name?.dateTime ??
    getModificationDate(fileModifiedAt)
  );
}
