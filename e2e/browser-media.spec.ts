import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { loadAdapters } from './support/adapters';
import { createJpeg } from './support/files';
import { expect, test } from './support/test';

const MIB = 1024 * 1024;
const SIZE_BYTES = 5 * 1024 * MIB;

/** A URI for `SIZE_BYTES` of content, where each byte is its offset modulo 251. */
async function createLargeMedia(page: Page) {
  return (await loadAdapters(page)).evaluateHandle(async (adapters, sizeBytes) => {
    const provider = await adapters.createBrowserMediaUriProvider();
    const createUri = () =>
      provider.createUri({
        mime: 'video/mp4',
        sizeBytes,
        async readRange(offset, target) {
          target.set(target.map((_, index) => (offset + index) % 251));
          return target.length;
        },
      });
    return { provider, createUri };
  }, SIZE_BYTES);
}

test('a media URI answers every form of Range request', async ({ page }) => {
  const media = await createLargeMedia(page);
  const fetchRange = (range: string, start: number) =>
    media.evaluate(
      async ({ createUri }, { range, start }) => {
        const response = await fetch(createUri(), { headers: { Range: `bytes=${range}` } });
        const bytes = new Uint8Array(await response.arrayBuffer());
        return {
          status: response.status,
          contentRange: response.headers.get('Content-Range'),
          length: bytes.length,
          mismatchIndex: bytes.findIndex((byte, index) => byte !== (start + index) % 251),
        };
      },
      { range, start },
    );

  const cases = [
    ['0-0', 0, 1],
    [`7-${2 * MIB + 9}`, 7, 2 * MIB + 3],
    [`${SIZE_BYTES - 100}-`, SIZE_BYTES - 100, 100],
    [`${SIZE_BYTES - 3}-${SIZE_BYTES + 50}`, SIZE_BYTES - 3, 3],
    ['-20', SIZE_BYTES - 20, 20],
  ] as const;
  for (const [range, start, length] of cases) {
    expect(await fetchRange(range, start), range).toEqual({
      status: 206,
      contentRange: `bytes ${start}-${start + length - 1}/${SIZE_BYTES}`,
      length,
      mismatchIndex: -1,
    });
  }
  expect(await fetchRange(`${SIZE_BYTES}-`, 0)).toMatchObject({ status: 416, length: 0 });
});

test('revoking a media URI fails its pending and later reads', async ({ page }) => {
  const media = await createLargeMedia(page);
  const result = await media.evaluate(async ({ provider, createUri }) => {
    const fetchPrefix = (uri: string) => fetch(uri, { headers: { Range: 'bytes=0-9' } });
    const getStatus = async (read: Promise<unknown>) =>
      (await Promise.allSettled([read]))[0].status;
    const [firstUri, secondUri] = [createUri(), createUri()];
    const response = await fetch(firstUri);
    provider.revokeUri(firstUri);
    const pending = await getStatus(response.body!.pipeTo(new WritableStream()));
    const later = await getStatus(fetchPrefix(firstUri));
    const other = await getStatus(fetchPrefix(secondUri));
    provider.revokeAllUris();
    return { pending, later, other, afterRevokeAll: await getStatus(fetchPrefix(secondUri)) };
  });
  expect(result).toEqual({
    pending: 'rejected',
    later: 'rejected',
    other: 'fulfilled',
    afterRevokeAll: 'rejected',
  });
});

for (const format of ['jpeg', 'webp'] as const) {
  test(`the decoder turns a ${format} upright for all eight EXIF orientations`, async ({
    page,
  }) => {
    const bundle = await loadAdapters(page);
    const { buffer } = await createJpeg('orientation.jpg', { width: 120, height: 80 });
    for (let orientation = 1; orientation <= 8; orientation++) {
      const photo = await sharp(buffer)
        .withMetadata({ orientation })
        .toFormat(format, { quality: 95 })
        .toBuffer();
      const [width, height] = orientation <= 4 ? [60, 40] : [40, 60];
      const expected = await sharp(photo)
        .autoOrient()
        .resize(width, height)
        .ensureAlpha()
        .raw()
        .toBuffer();

      const image = await bundle.evaluate(
        (adapters, bytes) =>
          adapters
            .createBrowserMediaDecoder()
            .decodeImage({ bytes }, { kind: 'photo', maxPixelCount: 60 * 40 }),
        new Uint8Array(photo),
      );

      expect(image).toMatchObject({
        width,
        height,
        sourceWidth: width * 2,
        sourceHeight: height * 2,
      });
      const errorSum = expected.reduce(
        (sum, value, index) => sum + Math.abs(value - image!.pixels[index]!),
        0,
      );
      expect(errorSum / expected.length, `orientation ${orientation}`).toBeLessThan(3);
    }
  });
}

test('a media URI shows a rotated WebP upright', async ({ page }) => {
  const { buffer } = await createJpeg('rotated.jpg', { width: 120, height: 80 });
  const webp = await sharp(buffer).withMetadata({ orientation: 6 }).webp().toBuffer();
  const bundle = await loadAdapters(page);
  const size = await bundle.evaluate(async (adapters, bytes) => {
    const image = new Image();
    image.src = (await adapters.createBrowserMediaUriProvider()).createUri({
      mime: 'image/webp',
      sizeBytes: bytes.length,
      async readRange(offset, target) {
        target.set(bytes.subarray(offset, offset + target.length));
        return target.length;
      },
    });
    await image.decode();
    return [image.naturalWidth, image.naturalHeight];
  }, new Uint8Array(webp));
  expect(size).toEqual([80, 120]);
});

test('the decoder flattens transparency, and gives null for malformed content', async ({
  page,
}) => {
  const bundle = await loadAdapters(page);
  const png = await sharp({ create: { width: 1, height: 1, channels: 4, background: '#0000' } })
    .png()
    .toBuffer();
  const result = await bundle.evaluate(async (adapters, pngBytes) => {
    const decodeBytes = (bytes: Uint8Array, kind: 'photo' | 'video' | 'pdf') =>
      adapters.createBrowserMediaDecoder().decodeImage({ bytes }, { kind, maxPixelCount: 100 });
    const kinds = ['photo', 'video', 'pdf'] as const;
    return {
      pixels: [...(await decodeBytes(pngBytes, 'photo'))!.pixels],
      malformed: await Promise.all(kinds.map((kind) => decodeBytes(new Uint8Array(64), kind))),
    };
  }, new Uint8Array(png));
  expect(result).toEqual({ pixels: [255, 255, 255, 255], malformed: [null, null, null] });
});

test('the face detector finds the faces of a group photo, and none elsewhere', async ({ page }) => {
  const bundle = await loadAdapters(page);
  const photos = [
    await readFile(require.resolve('@vladmandic/face-api/demo/sample1.jpg')),
    (await createJpeg('colours.jpg')).buffer,
  ];
  const faceCounts = await bundle.evaluate(
    async (adapters, photos) => {
      const provider = await adapters.createBrowserMediaUriProvider();
      const detector = adapters.createBrowserFaceDetector(adapters.createBrowserMediaDecoder());
      return Array.fromAsync(photos, async (bytes) => {
        const { width, height } = await createImageBitmap(new Blob([bytes]));
        const uri = provider.createUri({
          ...adapters.createMemoryReader(bytes),
          mime: 'image/jpeg',
        });
        return (await detector.detectFaces({ uri, width, height })).length;
      });
    },
    photos.map((photo) => new Uint8Array(photo)),
  );
  expect(faceCounts).toEqual([3, 0]);
});
