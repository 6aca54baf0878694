import type { ExpandedTags, XmpTag } from 'exifreader';
import { createMemoryReader } from '../../byte-io';
import type { EmbeddedMetadata } from './media-metadata';
import { getAscii, readView } from './read-view';
import { readTiffDirectory } from './tiff-directory';

/** What cameras and editors write where a person would put a caption. */
const BOILERPLATE_PATTERNS = [
  /^[A-Z\d ]*DIGITAL (?:STILL )?CAMERA\W*$/,
  /^(?:SONY DSC|default|Screenshot|Untitled|Digital Image|Exif_JPEG_\w+|oplus_\d+|<.*>)$/i,
  /^(?:DCIM[\\/]|Created with GIMP|Processed with VSCO|LEAD Technologies)/,
  // Huawei's shooting modes.
  /^(?:dav|cof|sdr|mde|r?hdr(?:pl)?|(?:oz)?nor|ptr|bt[rfy]|[rf]bt|edf|qrf|_cuva)$/,
];
/** `33,51.3418S` or `33,51,20S` */
const XMP_COORDINATE_PATTERN = /^(\d+),([\d.]+)(?:,([\d.]+))?([NSEW])$/;

const APPLE_SIGNATURE = 'Apple iOS\0';
const APPLE_DIRECTORY_OFFSET = 14;
const APPLE_IDENTIFIER_TAG = 0x11;
const UUID_LENGTH = 36;

/** The default language of a list of translations comes first. */
function listXmpTexts(tag: XmpTag | undefined): string[] {
  if (typeof tag?.value === 'string') return [tag.description];
  return Array.isArray(tag?.value) ? tag.value.flatMap(listXmpTexts) : [];
}

/** A repeated IPTC tag is an array, and a tag of the wrong type has no text. */
function listTexts(tags: unknown): string[] {
  return ([tags ?? []].flat() as { description?: unknown }[]).flatMap(({ description }) =>
    typeof description === 'string' ? description : [],
  );
}

export function getCaption({ xmp, iptc, exif }: ExpandedTags): string | undefined {
  const cameraNames = listTexts([exif?.Make ?? [], exif?.Model ?? []].flat()).map((name) =>
    name.trim(),
  );
  return [
    ...listXmpTexts(xmp?.description).slice(0, 1),
    ...listTexts(iptc?.['Caption/Abstract']),
    ...listTexts(exif?.ImageDescription),
  ]
    .map((text) => text.trim())
    .find(
      (text) =>
        /[^\s,]/.test(text) &&
        !cameraNames.includes(text) &&
        !BOILERPLATE_PATTERNS.some((pattern) => pattern.test(text)),
    );
}

export function getKeywords({ xmp, iptc, exif }: ExpandedTags): string[] | undefined {
  return [
    listXmpTexts(xmp?.subject),
    listTexts(iptc?.Keywords),
    listTexts(exif?.XPKeywords).flatMap((text) => text.split(';')),
  ].find((keywords) => keywords.length > 0);
}

function parseXmpCoordinate(tag: XmpTag | undefined): number | undefined {
  const match = typeof tag?.value === 'string' && XMP_COORDINATE_PATTERN.exec(tag.value);
  if (!match) return undefined;
  const degrees = Number(match[1]) + Number(match[2]) / 60 + Number(match[3] ?? 0) / 3600;
  return 'SW'.includes(match[4]!) ? -degrees : degrees;
}

export function getLocation({ gps, xmp }: ExpandedTags): EmbeddedMetadata {
  return {
    latitude: gps?.Latitude ?? parseXmpCoordinate(xmp?.GPSLatitude),
    longitude: gps?.Longitude ?? parseXmpCoordinate(xmp?.GPSLongitude),
  };
}

export async function readContentIdentifier({ exif }: ExpandedTags): Promise<string | undefined> {
  const note = (exif?.MakerNote as { value: unknown } | undefined)?.value;
  if (!Array.isArray(note)) return undefined;
  const reader = createMemoryReader(new Uint8Array(note as number[]));
  const readText = async (offset: number, length: number): Promise<string> =>
    getAscii(await readView(reader, offset, length), 0, length);
  if ((await readText(0, APPLE_SIGNATURE.length)) !== APPLE_SIGNATURE) return undefined;
  const { entries } = await readTiffDirectory(
    { reader, isLittleEndian: false },
    APPLE_DIRECTORY_OFFSET,
  );
  const entry = entries.get(APPLE_IDENTIFIER_TAG);
  const identifier = entry && (await readText(entry.value, UUID_LENGTH));
  return identifier && /^[\dA-F-]+$/i.test(identifier) ? identifier : undefined;
}
