import {
  MAX_CAPTION_LENGTH,
  MAX_IDENTIFIER_LENGTH,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  type ItemDetails,
} from './entities';
import { utcDateTimeSchema } from './field';
import { getNameKey, normalizeName } from './names';

type UntrustedDetails = Pick<
  ItemDetails,
  'fileModifiedAt' | 'caption' | 'keywords' | 'latitude' | 'longitude' | 'contentIdentifier'
>;

const fileTimeSchema = utcDateTimeSchema.nullish();

function normalizeKeywords(texts: readonly string[]): string[] {
  const keywordsByKey = new Map<string, string>();
  for (const text of texts) {
    const keyword = normalizeName(text, MAX_KEYWORD_LENGTH);
    const key = getNameKey(keyword);
    if (keyword && !keywordsByKey.has(key)) keywordsByKey.set(key, keyword);
    if (keywordsByKey.size === MAX_KEYWORD_COUNT) break;
  }
  return [...keywordsByKey.values()];
}

/** Brings what a file or a sidecar states into range. A missing or invalid value becomes empty. */
export function normalizeDetails(details: Partial<UntrustedDetails>): UntrustedDetails {
  const latitude = details.latitude ?? NaN;
  const longitude = details.longitude ?? NaN;
  // Cameras without a fix, and Takeout, write 0, 0.
  const hasLocation =
    Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && (latitude !== 0 || longitude !== 0);
  return {
    fileModifiedAt: fileTimeSchema.safeParse(details.fileModifiedAt).data ?? null,
    caption: normalizeName(details.caption ?? '', MAX_CAPTION_LENGTH) || null,
    keywords: normalizeKeywords(details.keywords ?? []),
    latitude: hasLocation ? latitude : null,
    longitude: hasLocation ? longitude : null,
    contentIdentifier:
      normalizeName(details.contentIdentifier ?? '', MAX_IDENTIFIER_LENGTH) || null,
  };
}
