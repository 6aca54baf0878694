import * as z from 'zod';
import { formatUtcDateTime } from '../vault';

/** What Google Photos knows about one photo or video. */
export interface TakeoutDetails {
  readonly capturedAt?: string | null;
  readonly caption?: string | null;
  readonly keywords?: readonly string[];
  readonly latitude?: number | null;
  readonly longitude?: number | null;
  readonly isFavorite?: boolean;
  readonly isDeleted?: boolean;
}

export interface SidecarDocument {
  readonly type: 'sidecar';
  readonly title: string;
  readonly details: TakeoutDetails;
}

export type TakeoutDocument =
  | SidecarDocument
  | { readonly type: 'album'; readonly title: string; readonly hasUnknownMembers: boolean };

const ALBUM_MEMBERS = new Set([
  ...['title', 'description', 'access', 'date', 'location', 'geoData'],
  ...['enrichments', 'sharedAlbumComments'],
]);
/** The years that have four digits. */
const MIN_TIME_MS = Date.UTC(1000, 0);
const MAX_TIME_MS = Date.UTC(9999, 0);

/** A malformed member costs only itself. */
function toOptional<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

const timeSchema = z.object({ timestamp: z.union([z.string(), z.number()]) });
const locationSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
const sidecarSchema = z.object({
  title: z.string(),
  description: toOptional(z.string()),
  photoTakenTime: toOptional(timeSchema),
  creationTime: toOptional(timeSchema),
  geoData: toOptional(locationSchema),
  geoDataExif: toOptional(locationSchema),
  people: toOptional(z.array(z.object({ name: toOptional(z.string()) }))),
  favorited: toOptional(z.boolean()),
  trashed: toOptional(z.boolean()),
});
const albumSchema = z.looseObject({ title: z.string() });
/** Older exports wrap it. */
const wrappedAlbumSchema = z.object({ albumData: albumSchema });

function toCapturedAt(time: z.infer<typeof timeSchema> | undefined): string | undefined {
  const timeMs = Number(time?.timestamp) * 1000;
  const isValid = timeMs !== 0 && timeMs >= MIN_TIME_MS && timeMs <= MAX_TIME_MS;
  return isValid ? formatUtcDateTime(new Date(timeMs)) : undefined;
}

function toDetails(sidecar: z.infer<typeof sidecarSchema>): TakeoutDetails {
  return {
    // `creationTime` is that of the upload.
    capturedAt: toCapturedAt(sidecar.photoTakenTime),
    caption: sidecar.description?.trim() || undefined,
    keywords: sidecar.people?.flatMap(({ name }) => name || []),
    ...[sidecar.geoData, sidecar.geoDataExif].find((data) => data?.latitude || data?.longitude),
    isFavorite: sidecar.favorited || undefined,
    isDeleted: sidecar.trashed || undefined,
  };
}

export function isDocumentName(name: string): boolean {
  return /\.json$/i.test(name);
}

/** Null unless the parsed JSON has the form of a sidecar or of an album's metadata. */
export function parseTakeoutDocument(json: unknown): TakeoutDocument | null {
  const sidecar = sidecarSchema.safeParse(json).data;
  if (sidecar && (sidecar.photoTakenTime ?? sidecar.creationTime)) {
    return { type: 'sidecar', title: sidecar.title, details: toDetails(sidecar) };
  }
  const album =
    albumSchema.safeParse(json).data ?? wrappedAlbumSchema.safeParse(json).data?.albumData;
  if (!album) return null;
  const hasUnknownMembers = Object.keys(album).some((member) => !ALBUM_MEMBERS.has(member));
  return { type: 'album', title: album.title, hasUnknownMembers };
}
