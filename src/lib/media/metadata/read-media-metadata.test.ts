import { gzipSync } from 'node:zlib';
import { PDFDocument } from 'pdf-lib';
import { createDocx } from '../../../../test/support/create-documents';
import {
  ADTS_FRAME_MS,
  createAdts,
  createMp4,
  createRotatedPhoto,
  PHOTO_CAPTURED_AT,
} from '../../../../test/support/create-media-files';
import { createTestBytes } from '../../../../test/support/create-test-vault';
import { loadWithPhoneGlobals } from '../../../../test/support/phone-globals';
import { createMemoryReader } from '../../byte-io';
import * as nodeModule from './read-media-metadata';

const MIB = 1024 * 1024;

const concatParts = (...parts: (string | Uint8Array | number[])[]) =>
  Buffer.concat(
    parts.map((part) =>
      typeof part === 'string' ? Buffer.from(part, 'latin1') : Buffer.from(part),
    ),
  );

describe.each([
  ["Node's globals", async () => nodeModule],
  [
    "the phone's globals",
    () => loadWithPhoneGlobals<typeof nodeModule>('src/lib/media/metadata/read-media-metadata'),
  ],
])('with %s', (_, loadModule) => {
  let readMediaMetadata: typeof nodeModule.readMediaMetadata;
  beforeAll(async () => void ({ readMediaMetadata } = await loadModule()));

  async function describeBytes(bytes: Uint8Array, fileName = 'file.txt') {
    const reader = createMemoryReader(bytes);
    const readRange = jest.spyOn(reader, 'readRange');
    const metadata = await readMediaMetadata(reader, fileName);
    return {
      ...metadata,
      readBytes: readRange.mock.calls.reduce((sum, [, target]) => sum + target.length, 0),
    };
  }

  test.each(['jpeg', 'png', 'webp', 'avif'] as const)(
    '%s gives its date and displayed size',
    async (format) => {
      const bytes = await createRotatedPhoto(600, 400)
        .toFormat(format, { quality: 100, effort: 1 })
        .toBuffer();
      expect(await describeBytes(bytes, 'IMG-20190312-WA0001.MP4')).toMatchObject({
        kind: 'photo',
        mime: `image/${format}`,
        capturedAt: PHOTO_CAPTURED_AT,
        width: 400,
        height: 600,
      });
    },
  );

  test('formats whose signature is compressed are identified', async () => {
    expect((await describeBytes(createDocx(''))).mime).toMatch(/wordprocessingml\.document$/);
    expect((await describeBytes(gzipSync(createTestBytes(5000)))).mime).toBe('application/gzip');
  });

  test('metadata at the end of a large photo is found without reading the pixels', async () => {
    const webp = await createRotatedPhoto(1500, 1200)
      .webp({ lossless: true, effort: 0 })
      .toBuffer();
    const tiff = await createRotatedPhoto(1500, 1200).tiff({ compression: 'none' }).toBuffer();
    for (const bytes of [webp, tiff]) {
      const { readBytes, ...metadata } = await describeBytes(bytes);
      expect(metadata).toMatchObject({ kind: 'photo', width: 1200, height: 1500 });
      expect(readBytes).toBeLessThan(bytes.length / 3);
    }
    expect((await describeBytes(webp)).capturedAt).toBe(PHOTO_CAPTURED_AT);
  });

  test('a zeroed EXIF date gives way to XMP, and then to the file name', async () => {
    const photo = createRotatedPhoto().withExif({
      IFD2: { DateTimeOriginal: '0000:00:00 00:00:00' },
    });
    const fileName = 'IMG-20230314-WA0001.jpg';
    expect((await describeBytes(await photo.jpeg().toBuffer(), fileName)).capturedAt).toBe(
      '2023-03-14T00:00:00',
    );
    photo.withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">
      <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:CreateDate="2009-09-09T17:00:00"/>
      </rdf:RDF></x:xmpmeta>`);
    expect((await describeBytes(await photo.toBuffer(), fileName)).capturedAt).toBe(
      '2009-09-09T17:00:00',
    );
  });

  test('RAW containers that are not plain TIFF give their date', async () => {
    const jpeg = await createRotatedPhoto().jpeg().toBuffer();
    // One little-endian directory with one entry: DateTimeOriginal, whose value follows it.
    const createTiff = (header: string) =>
      concatParts(
        header,
        [1, 0, 0x03, 0x90, 2, 0, 26, 0, 0, 0, header.length + 18],
        new Uint8Array(7),
        '2023:12:30 23:04:21+02:00\0',
      );
    const files = {
      'image/x-olympus-orf': createTiff('IIRO\x08\0\0\0'),
      'image/x-panasonic-rw2': createTiff('IIU\0\x18\0\0\0\x88\xe7\x74\xd8'.padEnd(24, '\0')),
      'image/x-fujifilm-raf': concatParts('FUJIFILMCCD-RAW'.padEnd(84, '\0'), [0, 0, 0, 88], jpeg),
      'image/x-canon-cr3': concatParts(
        [0, 0, 0, 16],
        'ftypcrx \0\0\0\x01\0\0\0\0CMT2',
        createTiff('II*\0\x08\0\0\0'),
      ),
    };
    for (const [mime, bytes] of Object.entries(files)) {
      expect(await describeBytes(bytes)).toMatchObject({
        kind: 'photo',
        mime,
        capturedAt: PHOTO_CAPTURED_AT,
      });
    }
  });

  test('a video with its index at the end is described from under 1 MiB', async () => {
    const bytes = await createMp4({ packetBytes: 5 * MIB, localDate: '2023-11-02T19:58:34+0800' });
    const { readBytes, ...metadata } = await describeBytes(bytes);
    expect(metadata).toMatchObject({
      kind: 'video',
      mime: 'video/mp4',
      capturedAt: '2023-11-02T19:58:34+08:00',
      width: 360,
      height: 640,
      durationMs: 2000,
    });
    expect(readBytes).toBeLessThan(MIB);
  });

  test.each([
    ['seconds since 1904', 3_635_236_800, '2019-03-12T12:00:00Z'],
    ['seconds since 1970', 1_552_392_000, '2019-03-12T12:00:00Z'],
    ['zero', 0, null],
    ['1970', 2_082_844_800, null],
  ])('a movie header time of %s', async (_, seconds, expected) => {
    const bytes = await createMp4();
    bytes.writeUInt32BE(seconds, bytes.indexOf('mvhd') + 8);
    expect((await describeBytes(bytes)).capturedAt).toBe(expected);
  });

  test('an MP4 without a video track is audio', async () => {
    expect(await describeBytes(await createMp4({ hasVideo: false }))).toMatchObject({
      kind: 'audio',
      mime: 'audio/mp4',
      durationMs: 2000,
    });
  });

  test('an MP3 with a UTF-16 title has a duration', async () => {
    const tag = concatParts(
      'ID3',
      [3, 0, 0, 0, 0, 0, 15],
      'TIT2',
      [0, 0, 0, 5, 0, 0, 1, 0xff, 0xfe, 0x2f, 0x04],
    );
    const frame = concatParts([0xff, 0xfb, 0x94, 0], new Uint8Array(380));
    expect(await describeBytes(concatParts(tag, ...Array(50).fill(frame)))).toMatchObject({
      kind: 'audio',
      durationMs: 1200,
    });
  });

  test('ADTS has the duration of its complete frames, wherever it is truncated', async () => {
    const bytes = createAdts(12, 40);
    for (let length = 400; length <= bytes.length; length++) {
      expect(await describeBytes(bytes.subarray(0, length))).toMatchObject({
        kind: 'audio',
        mime: 'audio/aac',
        durationMs: Math.round(Math.floor(length / 40) * ADTS_FRAME_MS),
      });
    }
  });

  test('tags, junk and erased flash add nothing to the duration of ADTS', async () => {
    // The tag is 128 KiB of frames.
    const tag = concatParts('ID3', [4, 0, 0, 0, 8, 0, 0], createAdts(512, 256));
    const erasedBytes = Buffer.alloc(8 * MIB, 0xff);
    const { durationMs, readBytes } = await describeBytes(
      concatParts(tag, createAdts(300), 'junk', createAdts(141, 90), erasedBytes),
    );
    expect(durationMs).toBe(10_240);
    expect(readBytes).toBeLessThan(3 * MIB);
  });

  test('three hours of ADTS at a varying bit rate are measured in few reads', async () => {
    const reader = createMemoryReader(
      concatParts(createAdts(65_000, 250), createAdts(400_000, 100)),
    );
    const readRange = jest.spyOn(reader, 'readRange');
    const { durationMs } = await readMediaMetadata(reader, '');
    expect(durationMs).toBe(Math.round(465_000 * ADTS_FRAME_MS));
    expect(readRange.mock.calls.length).toBeLessThan(reader.sizeBytes / MIB + 10);
  });

  test('documents and unknown content', async () => {
    const pdf = await (await PDFDocument.create()).save();
    const cases = [
      [pdf, 'pdf', 'application/pdf'],
      [concatParts('\xef\xbb\xbf\r\n', pdf), 'pdf', 'application/pdf'],
      [concatParts('GIFT ideas\n'), 'other', 'text/plain'],
      [concatParts('BMW service history\r\n'), 'other', 'text/plain'],
      [createTestBytes(5000), 'other', 'application/octet-stream'],
      [new Uint8Array(), 'other', 'application/octet-stream'],
    ] as const;
    for (const [bytes, kind, mime] of cases) {
      expect(await describeBytes(bytes, 'photo.jpg')).toMatchObject({ kind, mime });
    }
  });

  test('a truncated file keeps its kind', async () => {
    const files = { photo: await createRotatedPhoto().jpeg().toBuffer(), video: await createMp4() };
    for (const [kind, bytes] of Object.entries(files)) {
      for (let length = 16; length < bytes.length; length += 37) {
        expect((await describeBytes(bytes.subarray(0, length))).kind).toBe(kind);
      }
    }
  });

  test('a failed read rejects, instead of giving empty metadata', async () => {
    const reader = createMemoryReader(await createMp4({ packetBytes: MIB }));
    const error = new Error('read failed');
    const readRange = (offset: number, target: Uint8Array) =>
      offset > MIB ? Promise.reject(error) : reader.readRange(offset, target);
    await expect(readMediaMetadata({ ...reader, readRange }, '')).rejects.toBe(error);
  });
});
