import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createPlainJpeg, createTaggedJpeg } from './create-camera-files';
import { createMp4 } from './create-media-files';
import { createZip } from './create-zip';

export interface TakeoutEntry {
  readonly name: string;
  readonly content: Buffer;
}

/** The account's language is German. */
const TAKEOUT_ROOT = 'Takeout/Google Fotos';
export const YEAR_PATH = `${TAKEOUT_ROOT}/Fotos von 2019`;
export const ALBUM_PATH = `${TAKEOUT_ROOT}/Sommer_ 2019`;
export const TAKEOUT_SUMMARY = '9 files imported, 10 info files applied';
const LIVE_IDENTIFIER = '0A1B2C3D-0000-4000-8000-00000000000A';

/** What `list --json` shows of the export, in the order of the names. */
export const EXPECTED_TAKEOUT_ITEMS = [
  { name: 'IMG_1-bearbeitet.jpg', capturedAt: '2019-08-03T18:30:00', derivation: 'edit' },
  {
    name: 'IMG_1.jpg',
    capturedAt: '2019-08-03T18:30:00',
    caption: 'Blick über die Stadt',
    isFavorite: true,
    albumNames: ['Sommer: 2019'],
    keywords: ['Ada'],
    latitude: 38.7139,
    longitude: -9.1335,
  },
  { name: 'IMG_2.JPG', hasMotionVideo: true, albumNames: ['Sommer: 2019'] },
  { name: 'image(1).jpg', capturedAt: '2019-02-06T11:00:00Z', albumNames: [] },
  { name: 'image.jpg', capturedAt: '2019-01-05T10:00:00Z', latitude: null },
  { name: 'scan.jpg', capturedAt: '1987-06-20T12:00:00Z' },
  { name: 'shared.jpg', capturedAt: '2019-08-05T09:00:00Z', albumNames: ['Sommer: 2019'] },
];

export function createSidecar(title: string, takenAt: string, members: object = {}): Buffer {
  const photoTakenTime = { timestamp: String(Date.parse(takenAt) / 1000) };
  const geoData = { latitude: 0, longitude: 0 };
  return Buffer.from(JSON.stringify({ title, photoTakenTime, geoData, ...members }));
}

/** The entries of the two parts of an export. */
export async function createTakeoutParts(): Promise<TakeoutEntry[][]> {
  const photo = await createTaggedJpeg({ date: '2019:08:03 18:30:00' });
  const sidecar = createSidecar('IMG_1.jpg', '2019-08-03T17:30:00Z', {
    description: 'Blick über die Stadt',
    favorited: true,
    people: [{ name: 'Ada' }],
    geoData: { latitude: 38.7139, longitude: -9.1335 },
  });
  const livePhoto = await createTaggedJpeg({ identifier: LIVE_IDENTIFIER });
  const video = await createMp4({
    tags: { 'com.apple.quicktime.content.identifier': LIVE_IDENTIFIER },
  });
  const liveSidecar = createSidecar('IMG_2.JPG', '2019-08-04T08:00:00Z');
  const trashPath = `${TAKEOUT_ROOT}/Papierkorb/blurred.jpg`;
  return [
    {
      [`${YEAR_PATH}/IMG_1.jpg`]: photo,
      [`${YEAR_PATH}/IMG_2.JPG`]: livePhoto,
      [`${YEAR_PATH}/IMG_2.JPG.json`]: liveSidecar,
      [`${YEAR_PATH}/IMG_2.MP4`]: video,
      [`${YEAR_PATH}/image.jpg`]: await createPlainJpeg(40),
      [`${YEAR_PATH}/image(1).jpg`]: await createPlainJpeg(80),
      [`${YEAR_PATH}/image.jpg.json`]: createSidecar('image.jpg', '2019-01-05T10:00:00Z'),
      [`${YEAR_PATH}/scan.jpg`]: await createTaggedJpeg({ date: '2016:01:01 10:00:00' }),
      [`${YEAR_PATH}/scan.jpg.json`]: createSidecar('scan.jpg', '1987-06-20T12:00:00Z'),
    },
    {
      [`${YEAR_PATH}/IMG_1-bearbeitet.jpg`]: await createPlainJpeg(120),
      [`${YEAR_PATH}/IMG_1.jpg.supplemental-metadata.json`]: sidecar,
      [`${YEAR_PATH}/image.jpg(1).json`]: createSidecar('image.jpg', '2019-02-06T11:00:00Z'),
      [`${ALBUM_PATH}/IMG_1.jpg`]: photo,
      [`${ALBUM_PATH}/IMG_1.jpg.supplemental-metadata.json`]: sidecar,
      [`${ALBUM_PATH}/IMG_2.JPG`]: livePhoto,
      [`${ALBUM_PATH}/IMG_2.JPG.json`]: liveSidecar,
      [`${ALBUM_PATH}/IMG_2.MP4`]: video,
      [`${ALBUM_PATH}/shared.jpg`]: await createPlainJpeg(160),
      [`${ALBUM_PATH}/shared.jpg.json`]: createSidecar('shared.jpg', '2019-08-05T09:00:00Z'),
      [`${ALBUM_PATH}/Metadaten.json`]: Buffer.from('{"title": "Sommer: 2019"}'),
      [trashPath]: await createPlainJpeg(200),
      [`${trashPath}.json`]: createSidecar('blurred.jpg', '2019-05-09T14:00:00Z', {
        trashed: true,
      }),
    },
  ].map((part) => Object.entries(part).map(([name, content]) => ({ name, content })));
}

/** Returns the paths of the ZIP files. */
export function writeTakeoutParts(directory: string, parts: readonly TakeoutEntry[][]): string[] {
  mkdirSync(directory, { recursive: true });
  return parts.map((entries, partIndex) => {
    const zipPath = path.join(directory, `takeout-00${partIndex + 1}.zip`);
    writeFileSync(zipPath, createZip(entries));
    return zipPath;
  });
}
