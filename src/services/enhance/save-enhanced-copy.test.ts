import sharp from 'sharp';
import { createPhotoVault, decodeTestPhoto } from '../../../test/support/create-photo-vault';
import { loadSkia } from '../../../test/support/enhancement';
import { createTwoFacePhoto } from '../../../test/support/sample-photos';
import { getPixelRectangle } from '../../lib/media/box-geometry';
import { NEUTRAL_GAINS } from '../../lib/media/enhance/color-cast';
import { getSourceCrop, ORIGINAL_FRAMING } from '../../lib/media/enhance/framing';
import { readMediaMetadata } from '../../lib/media/metadata/read-media-metadata';
import { getErrorMessage } from '../../messages/error-message';
import { createAlbum } from '../catalog/album-operations';
import { updateItems } from '../catalog/item-operations';
import { keepCopies, listUnmergedFields } from '../duplicates/keep-copies';
import { readCameraDetails } from '../media/read-camera-details';
import { checkEnhanceLimit } from './enhance-error';
import { saveEnhancedCopy } from './save-enhanced-copy';

let skia;
beforeAll(async () => {
  skia = await loadSkia();
});

async function createFixture(name = 'Party.JPG', buffer?: Buffer) {
  const fixture = await createPhotoVault([
    {
      name,
      buffer: buffer ?? (await createTwoFacePhoto(6)),
      folderPath: ['Friends'],
      metadata: { capturedAt: '2019-05-04T21:30:00+02:00' },
    },
  ]);
  const item = fixture.getItem(name);
  async function renderFraming(framing) {
    const { x, y, ...size } = getPixelRectangle(getSourceCrop(framing), item);
    const framed = sharp(await createTwoFacePhoto())
      .extract({ left: x, top: y, ...size })
      .rotate(90 * framing.quarterTurnCount);
    return decodeTestPhoto(await framed.toBuffer());
  }
  const saveCopy = (framing = ORIGINAL_FRAMING) =>
    saveEnhancedCopy(fixture.context, skia, {
      item: fixture.vault.getItem(item.id),
      photoSize: item,
      adjustments: { light: 40, sharpness: 0, colorGains: NEUTRAL_GAINS },
      framing,
      renderFraming: () => renderFraming(framing),
    });
  return { ...fixture, item, saveCopy };
}

test('the copy is upright, at full resolution, beside the unchanged original', async () => {
  const { vault, item, saveCopy, findGroupNames } = await createFixture();
  const copy = vault.getItem(await saveCopy());
  expect(copy).toMatchObject({
    name: 'Party (enhanced).jpg',
    folderId: item.folderId,
    capturedAt: '2019-05-04T21:30:00+02:00',
    derivedFromId: item.id,
    derivation: 'enhance',
  });
  expect(await decodeTestPhoto(await vault.readItem(copy), 1)).toMatchObject({
    sourceWidth: 840,
    sourceHeight: 630,
  });
  expect(await readMediaMetadata(await vault.openItem(copy), '')).toMatchObject({
    capturedAt: copy.capturedAt,
  });
  expect(vault.getItem(item.id)).toBe(item);
  expect(await findGroupNames()).toEqual([[item.name, copy.name]]);
});

test('the copy of an undated document is a document beside it in the timeline', async () => {
  const { vault, item, saveCopy } = await createFixture();
  const addedAt = '2020-02-03T04:05:06Z';
  await updateItems(vault, [item], { capturedAt: null, addedAt, isDocument: true });
  expect(vault.getItem(await saveCopy())).toMatchObject({
    timelineMs: Date.parse(addedAt),
    isDocument: true,
  });
});

test('the copy has the albums and location, and its file only the camera details', async () => {
  const photo = sharp(await createTwoFacePhoto()).withExif({
    IFD0: { Make: 'FUJIFILM', Model: 'X-T4' },
    IFD2: {
      LensModel: 'XF23mmF2 R WR',
      ExposureTime: '1/32000',
      FNumber: '28/10',
      ISOSpeedRatings: '160',
      FocalLength: '23/1',
    },
  });
  const { vault, item, saveCopy } = await createFixture('Tram.jpg', await photo.toBuffer());
  await updateItems(vault, [item], { latitude: 38.7223, longitude: -9.1393 });
  const album = await createAlbum(vault, 'Lisbon', [item.id]);

  const copy = vault.getItem(await saveCopy());

  expect(copy).toMatchObject({ albumIds: [album.id], latitude: 38.7223, longitude: -9.1393 });
  expect(await readCameraDetails(vault, copy)).toEqual({
    camera: 'FUJIFILM X-T4',
    lens: 'XF23mmF2 R WR',
    exposureTimeSec: 1 / 32_000,
    fNumber: 2.8,
    iso: 160,
    focalLengthMm: 23,
  });
  expect(await readMediaMetadata(await vault.openItem(copy), '')).toMatchObject({
    latitude: null,
    longitude: null,
  });
});

const FACE_BOXES = {
  Anna: { x: 0.1, y: 0.5, w: 0.2, h: 0.3 },
  José: { x: 0.6, y: 0.3, w: 0.2, h: 0.2 },
};

describe.each([
  ['whole', ORIGINAL_FRAMING, FACE_BOXES],
  [
    'upside-down',
    { ...ORIGINAL_FRAMING, quarterTurnCount: 2 },
    { Anna: { x: 0.7, y: 0.2, w: 0.2, h: 0.3 }, José: { x: 0.2, y: 0.5, w: 0.2, h: 0.2 } },
  ],
  [
    'rotated and cropped',
    { quarterTurnCount: 1, crop: { x: 0.1, y: 0.45, w: 0.8, h: 0.5 } },
    { José: { x: 0.5, y: 0.3, w: 0.25, h: 0.4 } },
  ],
])('faces on a copy that is %s', (_, framing, copyBoxes) => {
  let fixture;
  beforeEach(async () => (fixture = await createFixture()));

  async function addFaces(item, boxes) {
    for (const [name, box] of Object.entries(boxes)) await fixture.addNamedFace(item, box, name);
  }

  function expectFaces(item, expectedBoxes) {
    const actualBoxes = fixture.getNamedBoxes(item);
    expect(Object.keys(actualBoxes)).toEqual(Object.keys(copyBoxes));
    for (const [name, box] of Object.entries(actualBoxes)) {
      for (const [key, value] of Object.entries(box)) {
        expect(Math.abs(value - expectedBoxes[name][key])).toBeLessThan(0.02);
      }
    }
  }

  test('are committed with it', async () => {
    const { vault, item, saveCopy } = fixture;
    await addFaces(item, FACE_BOXES);
    const { generation } = vault.getIndex();
    expectFaces(vault.getItem(await saveCopy(framing)), copyBoxes);
    expect(vault.getIndex().generation).toBe(generation + 1);
  });

  test('pass from the original when it is kept, and those outside it are listed', async () => {
    const { vault, context, item, saveCopy } = fixture;
    const copy = vault.getItem(await saveCopy(framing));
    await addFaces(item, FACE_BOXES);
    const choices = [{ keptItem: copy, removedItems: [item] }];
    expect(await listUnmergedFields({ vault }, choices, context)).toMatchObject(
      'Anna' in copyBoxes ? [] : [{ type: 'person', personId: vault.getIndex().persons[0].id }],
    );
    await keepCopies({ vault }, choices, context);
    expectFaces(copy, copyBoxes);
    expect(vault.getItem(copy.id).derivedFromId).toBe(item.id);
  });

  test('pass to the original when that is kept', async () => {
    const { vault, context, item, saveCopy } = fixture;
    const copy = vault.getItem(await saveCopy(framing));
    await addFaces(copy, copyBoxes);
    await keepCopies({ vault }, [{ keptItem: item, removedItems: [copy] }], context);
    expectFaces(item, FACE_BOXES);
  });
});

test.each([
  ['Scan 14.03.2023', 'Scan 14.03.2023 (enhanced).jpg'],
  ['a (enhanced).jpg', 'a (enhanced).jpg'],
  [`${'京'.repeat(250)}.heic`, `${'京'.repeat(240)} (enhanced).jpg`],
])('names the copy after its source (%#)', async (name, expectedName) => {
  const { vault, saveCopy } = await createFixture(name);
  expect(vault.getItem(await saveCopy()).name).toBe(expectedName);
});

test('a typed name that lost its extension stays whole in the name of the copy', async () => {
  const { vault, item, saveCopy } = await createFixture();
  await updateItems(vault, [item], { name: 'Booking.com' });
  expect(vault.getItem(await saveCopy()).name).toBe('Booking.com (enhanced).jpg');
});

test.each([
  ['a full drive', ({ storage }) => (storage.isFull = true), { code: 'driveFull' }],
  ['a damaged original', ({ damageItem, item }) => damageItem(item.name), { code: 'blobDamaged' }],
  ['cancelling', ({ controller }) => setTimeout(() => controller.abort()), { name: 'AbortError' }],
])('%s adds nothing', async (_, injectFault, expectedError) => {
  const fixture = await createFixture();
  injectFault(fixture);
  await expect(fixture.saveCopy()).rejects.toMatchObject(expectedError);
  expect(fixture.vault.getIndex().items).toHaveLength(1);
});

test('the limit admits a 50-megapixel camera, and is named when it is exceeded', () => {
  function getLimitMessage(pixelCount: number, isLowRam: boolean) {
    try {
      return checkEnhanceLimit(pixelCount, isLowRam);
    } catch (error) {
      return getErrorMessage(error);
    }
  }
  expect(getLimitMessage(8192 * 6144, false)).toBeUndefined();
  expect(getLimitMessage(12_000 * 9000, false)).toMatch(/108 megapixels.* 52\./);
  expect(getLimitMessage(8192 * 6144, true)).toMatch(/ 17\./);
});
