import { readContainerCamera } from './container-metadata';
import type { ContentReader, MediaMetadata } from './media-metadata';
import { parseContent } from './parse-content';
import { readPhotoTags } from './photo-tags';

export interface CameraDetails {
  readonly camera: string | null;
  readonly lens: string | null;
  readonly exposureTimeSec: number | null;
  readonly fNumber: number | null;
  readonly iso: number | null;
  readonly focalLengthMm: number | null;
}

const NO_DETAILS: CameraDetails = {
  camera: null,
  lens: null,
  exposureTimeSec: null,
  fNumber: null,
  iso: null,
  focalLengthMm: null,
};
const MAX_NAME_LENGTH = 80;
const COMPANY_SUFFIX_PATTERN = / (?:CORP|COMPANY|IMAGING|OPTICAL|Electri|CO\.).*/i;

/** Cameras pad these tags with spaces, and write dashes for a lens that they do not know. */
function parseName(text: unknown): string | null {
  const isName = typeof text === 'string' && /[^\s,-]/.test(text);
  return isName ? text.trim().slice(0, MAX_NAME_LENGTH) : null;
}

function formatCamera(makeText: unknown, modelText: unknown): string | null {
  const make = parseName(makeText)?.replace(COMPANY_SUFFIX_PATTERN, '');
  const model = parseName(modelText);
  if (!make || !model) return model ?? make ?? null;
  const hasMake = make
    .toLowerCase()
    .split(' ')
    .some((word) => model.toLowerCase().startsWith(word));
  return hasMake ? model : `${make[0]!.toUpperCase()}${make.slice(1)} ${model}`;
}

function toPositive(value: number): number | null {
  return value > 0 && Number.isFinite(value) ? value : null;
}

function parseRational(value: unknown): number | null {
  return toPositive(Array.isArray(value) ? Number(value[0]) / Number(value[1]) : Number(value));
}

/** Null if the content states none. Rejects only if `reader` does. */
export async function parseCameraDetails(
  content: ContentReader,
  { kind, mime }: Pick<MediaMetadata, 'kind' | 'mime'>,
): Promise<CameraDetails | null> {
  const details = await parseContent(content, async (reader, head): Promise<CameraDetails> => {
    if (kind !== 'photo') {
      const { make, model } = await readContainerCamera(reader);
      return { ...NO_DETAILS, camera: formatCamera(make, model) };
    }
    const { exif } = await readPhotoTags(reader, head, mime);
    return {
      camera: formatCamera(exif?.Make?.description, exif?.Model?.description),
      lens: parseName(exif?.LensModel?.description),
      exposureTimeSec: parseRational(exif?.ExposureTime?.value),
      fNumber: parseRational(exif?.FNumber?.value),
      iso: toPositive(Number([exif?.ISOSpeedRatings?.value].flat()[0])),
      focalLengthMm: parseRational(exif?.FocalLength?.value),
    };
  });
  return details && Object.values(details).some((value) => value !== null) ? details : null;
}
