import sharp from 'sharp';
import { createPhotoVault } from '../../../test/support/create-photo-vault';
import { getHashDistance } from '../../../test/support/perceptual-hashes';
import {
  createHalfSizeCopy,
  drawForm,
  drawTextPage,
  generateDigits,
  openPhotograph,
  createDeskPhoto,
  scanPage,
} from '../../../test/support/sample-photos';
import { MAX_HASH_DISTANCE } from '../../lib/catalog/duplicates/hash-index';
import { findDuplicates } from './find-duplicates';

const generateEntries = (seed) =>
  Array.from({ length: 14 }, (_, index) => generateDigits(`${seed} ${index}`, 12));
const readPhotograph = (sampleNumber) => openPhotograph(sampleNumber).resize(960).jpeg().toBuffer();

test('identical items of any kind are grouped, without those in Recently deleted', async () => {
  const buffer = Buffer.from('policy number 1');
  const { findGroupNames } = await createPhotoVault([
    { name: 'a.txt', buffer },
    { name: 'a (1).txt', buffer },
    { name: 'deleted.txt', buffer, patch: { deletedAt: '2026-01-01T00:00:00Z' } },
    { name: 'other.txt', buffer: Buffer.from('policy number 2') },
  ]);
  expect(await findGroupNames()).toEqual([['a.txt', 'a (1).txt']]);
});

test.each([
  ['a half-size copy', createHalfSizeCopy],
  [
    'a brighter copy',
    (photo) => sharp(photo).resize(900).modulate({ brightness: 1.15 }).toBuffer(),
  ],
  ['a PNG copy', (photo) => sharp(photo).resize(333).png().toBuffer()],
  [
    'a second shot from a moved camera',
    (photo) => sharp(photo).extract({ left: 8, top: 4, width: 950, height: 668 }).toBuffer(),
  ],
])('%s is grouped after its original, and apart from another scene', async (_, createCopy) => {
  const buffer = await readPhotograph(3);
  const { findGroupNames } = await createPhotoVault([
    { name: 'copy', buffer: await createCopy(buffer) },
    { name: 'original', buffer },
    { name: 'other', buffer: await readPhotograph(5) },
  ]);
  expect(await findGroupNames()).toEqual([['original', 'copy']]);
});

test.each([
  ['forms with different entries', (index) => scanPage(drawForm(generateEntries(index)))],
  ['forms filled in with pencil', (index) => scanPage(drawForm(generateEntries(index), '#aaa'))],
  [
    'forms that differ in one digit',
    (index) => scanPage(drawForm([`10${'386'[index]}400`, ...generateEntries(0).slice(1)])),
  ],
  ['forms on one desk', (index) => createDeskPhoto(drawForm(generateEntries(index)))],
  ['pages on one desk', (index) => createDeskPhoto(drawTextPage(`page ${index}`))],
  [
    'pages laid on one desk by hand',
    (index) => createDeskPhoto(drawTextPage(`page ${index}`), 4 + index / 5),
  ],
])('%s are not grouped, though a copy of one is', async (_, createPaper) => {
  const buffers = await Promise.all([0, 1, 2].map(createPaper));
  const { findGroupNames, getItem } = await createPhotoVault([
    ...buffers.map((buffer, index) => ({ name: `paper ${index}`, buffer })),
    { name: 'copy', buffer: await createHalfSizeCopy(buffers[1]) },
  ]);
  const [leftHash, rightHash] = ['paper 0', 'paper 1'].map((name) => getItem(name).perceptualHash!);
  expect(getHashDistance(leftHash, rightHash)).toBeLessThanOrEqual(MAX_HASH_DISTANCE);
  expect(await findGroupNames()).toEqual([['paper 1', 'copy']]);
});

test('among 36 look-alike forms, a copy is found with a few reads per photo', async () => {
  const files = Array.from({ length: 36 }, async (_, index) => ({
    name: `form ${index}`,
    buffer: await sharp(await scanPage(drawForm(generateEntries(index))))
      .resize(500)
      .toBuffer(),
  }));
  const forms = await Promise.all(files);
  const copy = {
    name: 'copy',
    buffer: await sharp(forms[7].buffer).jpeg({ quality: 50 }).toBuffer(),
  };
  const { vault, findGroupNames } = await createPhotoVault([...forms, copy]);
  const readItem = jest.spyOn(vault, 'readItem');
  expect(await findGroupNames()).toEqual([['form 7', 'copy']]);
  expect(readItem.mock.calls.length).toBeLessThanOrEqual(4 * forms.length);
});

test('blank images are not grouped', async () => {
  const files = ['#fff', '#fefefe', '#888', '#010101'].map(async (background) => ({
    name: background,
    buffer: await sharp({ create: { width: 600, height: 800, channels: 3, background } })
      .png()
      .toBuffer(),
  }));
  const { findGroupNames } = await createPhotoVault(await Promise.all(files));
  expect(await findGroupNames()).toEqual([]);
});

describe('with a photo and its reduced copy', () => {
  let fixture;
  beforeEach(async () => {
    const buffer = await readPhotograph(2);
    fixture = await createPhotoVault([
      { name: 'original', buffer },
      { name: 'copy', buffer: await createHalfSizeCopy(buffer) },
    ]);
  });

  test('a damaged photo is left out, and the scan completes', async () => {
    fixture.damageItem('original');
    expect(await fixture.findGroupNames()).toEqual([]);
  });

  test('damaged thumbnails do not hide the pair', async () => {
    fixture.storage.setFile(`blobs/${fixture.getItem('copy').thumbBlobId}.bin`, new Uint8Array(9));
    expect(await fixture.findGroupNames()).toEqual([['original', 'copy']]);
  });

  test('a removed drive is an error, not an empty result', async () => {
    fixture.storage.removeDrive();
    await expect(findDuplicates(fixture.context)).rejects.toMatchObject({ code: 'driveRemoved' });
  });

  test('a scan can be cancelled', async () => {
    const scanning = findDuplicates({
      ...fixture.context,
      reportProgress: () => fixture.controller.abort(),
    });
    await expect(scanning).rejects.toMatchObject({ name: 'AbortError' });
  });

  test('a second scan with the same cache reads nothing', async () => {
    const options = { ...fixture.context, comparisonCache: new Map() };
    await findDuplicates(options);
    fixture.storage.removeDrive();
    expect((await findDuplicates(options)).itemIds.size).toBe(2);
  });
});
