import type { ExpandedTags } from 'exifreader';
import type { Size } from '../../geometry';
import { parseCaptureDate } from './capture-date';
import { findEmbeddedVideo } from './embedded-video';
import type { ContentReader, EmbeddedMetadata } from './media-metadata';
import { getCaption, getKeywords, getLocation, readContentIdentifier } from './photo-details';
import { readPhotoTags } from './photo-tags';
import { GENERIC_RAW_MIME, isRawMime, readRawLayout } from './raw-container';

/** A camera driver of many Android phones writes this into every photo. */
const CONSTANT_DIGITIZED_DATE = '2002:12:08 12:00:00';

function getDates({ exif, xmp }: ExpandedTags): EmbeddedMetadata {
  const digitizedText = exif?.DateTimeDigitized?.description;
  return {
    originalDate:
      parseCaptureDate(
        exif?.DateTimeOriginal?.description,
        exif?.OffsetTimeOriginal?.description,
      ) ?? parseCaptureDate(xmp?.DateTimeOriginal?.description),
    creationDate:
      parseCaptureDate(
        digitizedText === CONSTANT_DIGITIZED_DATE ? undefined : digitizedText,
        exif?.OffsetTimeDigitized?.description,
      ) ??
      parseCaptureDate(xmp?.DateCreated?.description) ??
      parseCaptureDate(xmp?.CreateDate?.description),
  };
}

function getStoredSize({ file, png, gif, riff, exif }: ExpandedTags): Size {
  const header = [file, png, gif].find((group) => group?.['Image Width']);
  return {
    width: Number((header?.['Image Width'] ?? riff?.ImageWidth ?? exif?.ImageWidth)?.value),
    height: Number((header?.['Image Height'] ?? riff?.ImageHeight ?? exif?.ImageLength)?.value),
  };
}

function getDisplayedSize({ file, exif }: ExpandedTags, { width, height }: Size): Partial<Size> {
  if (!(width > 0 && height > 0)) return {};
  // HEIF's own rotation takes precedence over the EXIF orientation.
  const isTransposed = file?.Rotation
    ? file.Rotation.value % 180 !== 0
    : [5, 6, 7, 8].includes(Number(exif?.Orientation?.value));
  return isTransposed ? { width: height, height: width } : { width, height };
}

export async function readPhotoMetadata(
  reader: ContentReader,
  head: Uint8Array,
  mime: string,
): Promise<EmbeddedMetadata> {
  const tags = await readPhotoTags(reader, head, mime);
  const rawLayout = await readRawLayout(reader, mime);
  return {
    mime: rawLayout && !isRawMime(mime) ? GENERIC_RAW_MIME : mime,
    ...getDates(tags),
    ...getDisplayedSize(tags, rawLayout?.size ?? getStoredSize(tags)),
    ...getLocation(tags),
    caption: getCaption(tags),
    keywords: getKeywords(tags),
    contentIdentifier: await readContentIdentifier(tags),
    hasEmbeddedVideo: (await findEmbeddedVideo(reader, tags)) !== null,
  };
}
