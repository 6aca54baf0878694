import { createPhotoVault, decodeTestPhoto } from '../../../test/support/create-photo-vault';
import { loadSkia } from '../../../test/support/enhancement';
import { createTwoFacePhoto } from '../../../test/support/sample-photos';
import { NEUTRAL_GAINS } from '../../lib/media/enhance/color-cast';
import { checkEnhanceLimit, saveEnhancedCopy } from './save-enhanced-copy';

let skia;
beforeAll(async () => {
  skia = await loadSkia();
});

async function createFixture(name = 'Party.JPG') {
  const fixture = await createPhotoVault([
    {
      name,
      buffer: await createTwoFacePhoto(6),
      folderPath: ['Friends'],
      metadata: { capturedAt: '2019-05-04T21:30:00+02:00' },
    },
  ]);
  const item = fixture.getItem(name);
  const request = {
    item,
    photoSize: item,
    adjustments: { light: 40, sharpness: 0, colorGains: NEUTRAL_GAINS },
    renderFraming: null,
  };
  return { ...fixture, item, saveCopy: () => saveEnhancedCopy(fixture.context, skia, request) };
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
  expect(vault.getItem(item.id)).toBe(item);
  expect((await findGroupNames()).flat().sort()).toEqual([copy.name, item.name]);
});

test.each([
  ['Scan 14.03.2023', 'Scan 14.03.2023 (enhanced).jpg'],
  ['a (enhanced).jpg', 'a (enhanced).jpg'],
  [`${'京'.repeat(250)}.heic`, `${'京'.repeat(240)} (enhanced).jpg`],
])('names the copy after its source (%#)', async (name, expectedName) => {
  const { vault, saveCopy } = await createFixture(name);
  expect(vault.getItem(await saveCopy()).name).toBe(expectedName);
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
  expect(() => checkEnhanceLimit(8192 * 6144, false)).not.toThrow();
  expect(() => checkEnhanceLimit(12_000 * 9000, false)).toThrow(/108 megapixels.* 52\./);
  expect(() => checkEnhanceLimit(8192 * 6144, true)).toThrow(/ 17\./);
});
