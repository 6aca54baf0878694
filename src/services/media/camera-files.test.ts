import fc from 'fast-check';
import sharp from 'sharp';
import {
  createPixelMotionPhoto,
  createPlainJpeg,
  createRawFiles,
  createSamsungMotionPhoto,
  createTaggedJpeg,
  createTiff,
} from '../../../test/support/create-camera-files';
import { createImportFixture } from '../../../test/support/create-import-fixture';
import { createMp4 } from '../../../test/support/create-media-files';
import { createMemoryReader, readByteRange } from '../../lib/byte-io';
import { addExif } from '../../lib/media/add-exif';
import { readMediaMetadata } from '../../lib/media/metadata/read-media-metadata';
import { readRawPreview } from '../../lib/media/raw-preview';
import { openMotionVideo } from './open-motion-video';
import { readCameraDetails } from './read-camera-details';
import { readPhoto } from './read-photo';

const describeBytes = (bytes: Uint8Array) => readMediaMetadata(createMemoryReader(bytes), '');

async function importBytes(bytes: Uint8Array) {
  const { vault, sources, importSources } = await createImportFixture();
  await importSources({ files: [sources.addFile('file', bytes)] });
  return { vault, item: vault.getIndex().items[0] };
}

test.each(['dcraw', 'canon-cr2', 'canon-cr3', 'olympus-orf', 'fujifilm-raf'])(
  'a RAW file (%s) has the size of its sensor, and shows its largest preview upright',
  async (format) => {
    const mime = `image/x-${format}`;
    const { vault, item } = await importBytes((await createRawFiles())[mime]);
    expect(item).toMatchObject({ mime, width: 2000, height: 3000 });
    const photo = await readPhoto({ vault, item });
    expect(photo.mime).toBe('image/jpeg');
    expect((await sharp(photo.bytes).metadata()).autoOrient).toEqual({ width: 800, height: 1200 });
    // The red left half is on top.
    const [thumbnail] = await vault.readThumbnails([item]);
    const pixels = await sharp(thumbnail).resize(1, 2, { fit: 'fill' }).raw().toBuffer();
    expect([pixels[0] > 200, pixels[5] > 200]).toEqual([true, true]);
  },
);

test('a RAW file with damaged directories is still described, and gives a preview or null', async () => {
  const loop = createTiff({ 0x106: 32803, 0x14a: 8 });
  expect(await readRawPreview(createMemoryReader(loop), 'image/x-dcraw')).toBeNull();
  const files = fc.constantFrom(...Object.entries(await createRawFiles()));
  await fc.assert(
    fc.asyncProperty(
      files,
      fc.integer({ min: 16, max: 160 }),
      fc.nat(255),
      async ([mime, bytes], offset, value) => {
        const reader = createMemoryReader(Uint8Array.from(bytes).fill(value, offset, offset + 2));
        expect((await readMediaMetadata(reader, '')).capturedAt).toBeNull();
        expect([undefined, 0xff]).toContain((await readRawPreview(reader, mime))?.[0]);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

const createMicroVideo = async (video: Buffer) => {
  const xmp = `<GCamera:MicroVideoOffset>${video.length}</GCamera:MicroVideoOffset>`;
  return Buffer.concat([await createTaggedJpeg({ xmp }), video]);
};

test.each([
  ['Pixel', createPixelMotionPhoto],
  ['early Pixel', createMicroVideo],
  ['Samsung', createSamsungMotionPhoto],
  ['Samsung, with a pointer,', (video: Buffer) => createSamsungMotionPhoto(video, true)],
])('a %s motion photo stays one file, and gives its video', async (_, createPhoto) => {
  const video = await createMp4();
  const bytes = await createPhoto(video);
  const { vault, item } = await importBytes(bytes);
  expect(vault.getIndex().items).toMatchObject([
    { hasEmbeddedVideo: true, sizeBytes: bytes.length },
  ]);
  const { reader } = await openMotionVideo(vault, item);
  expect(video.equals(await readByteRange(reader, 0, video.length + 99))).toBe(true);
});

test('a motion photo whose video was cut off is a still', async () => {
  const video = await createMp4();
  const bytes = (await createPixelMotionPhoto(video)).subarray(0, -video.length);
  expect((await describeBytes(bytes)).hasEmbeddedVideo).toBe(false);
});

test('a caption, keywords and a location are read from XMP', async () => {
  const xmp = `<dc:description><rdf:Alt><rdf:li xml:lang="x-default">Café &amp; 海</rdf:li>
    <rdf:li xml:lang="de">Meer</rdf:li></rdf:Alt></dc:description>
    <dc:subject><rdf:Bag><rdf:li>Smith, Anna</rdf:li><rdf:li>Море</rdf:li></rdf:Bag></dc:subject>
    <exif:GPSLatitude>33,51.0S</exif:GPSLatitude><exif:GPSLongitude>151,15,0E</exif:GPSLongitude>`;
  expect(
    await describeBytes(await createTaggedJpeg({ date: '2020:09:19 20:55:57', xmp })),
  ).toMatchObject({
    caption: 'Café & 海',
    keywords: ['Smith, Anna', 'Море'],
    latitude: -33.85,
    longitude: 151.25,
  });
});

test.each([
  ['Zürich, 京都 ', 'Zürich, 京都'],
  ['My first digital camera', 'My first digital camera'],
  ['OLYMPUS DIGITAL CAMERA         ', null],
  ['DCIM\\100MEDIA\\DJI_0001.JPG', null],
  ['LG-H815', null],
  ['        ', null],
])('the EXIF description %j gives the caption %j', async (description, expectedCaption) => {
  const bytes = await createTaggedJpeg({ tags: { 0x10e: description, 0x110: 'LG-H815' } });
  expect((await describeBytes(bytes)).caption).toBe(expectedCaption);
});

test('a photo gives its location at import, and its camera on demand', async () => {
  const bytes = await sharp(await createPlainJpeg())
    .withExif({
      IFD0: { Make: 'NIKON CORPORATION', Model: 'NIKON D70' },
      IFD2: {
        ExposureTime: '1/250',
        FNumber: '28/10',
        ISOSpeedRatings: '200',
        FocalLength: '50/1',
        LensModel: '----',
      },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '38/1 42/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '9/1 15/1 0/1',
      },
    })
    .toBuffer();
  const { vault, item } = await importBytes(bytes);
  expect(item).toMatchObject({ latitude: 38.7, longitude: -9.25 });
  expect(await readCameraDetails(vault, item)).toEqual({
    camera: 'NIKON D70',
    lens: null,
    exposureTimeSec: 0.004,
    fNumber: 2.8,
    iso: 200,
    focalLengthMm: 50,
  });
  const plain = await importBytes(await createPlainJpeg());
  expect(await readCameraDetails(plain.vault, plain.item)).toBeNull();
});

test('a video gives its caption, keywords, location and camera', async () => {
  const values = {
    description: 'Fireworks',
    keywords: 'Night, Sea',
    'location.ISO6709': '+53.4050-002.9915+028.396/',
    make: 'Apple',
    model: 'iPhone X',
  };
  const tags = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [`com.apple.quicktime.${name}`, value]),
  );
  const { vault, item } = await importBytes(await createMp4({ tags }));
  expect(item).toMatchObject({
    caption: 'Fireworks',
    keywords: ['Night', 'Sea'],
    latitude: 53.405,
    longitude: -2.9915,
  });
  expect((await readCameraDetails(vault, item))?.camera).toBe('Apple iPhone X');
});

test.each(['2024-01-01T08:05:01+09:00', '1956-07-01T12:00:00', '2012-05-06T07:08:09Z'])(
  'the date %s is read back from the EXIF data that addExif writes',
  async (capturedAt) => {
    const jpeg = await createPlainJpeg();
    const bytes = await addExif(jpeg, { capturedAt });
    const actualDate = (await describeBytes(bytes)).capturedAt;
    expect(Date.parse(actualDate)).toBe(Date.parse(capturedAt));
    expect(actualDate === capturedAt).toBe(!capturedAt.endsWith('Z'));
    expect(await sharp(bytes).raw().toBuffer()).toEqual(await sharp(jpeg).raw().toBuffer());
    expect(await addExif(bytes, { orientation: 6 })).toBe(bytes);
  },
);
