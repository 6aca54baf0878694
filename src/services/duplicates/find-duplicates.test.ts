import sharp from 'sharp';
import { createPhotoVault } from '../../../test/support/create-photo-vault';
import {
  createHalfSizeCopy,
  createHandHeldShot,
  createNumberedPhoto,
  drawForm,
  drawTextPage,
  generateDigits,
  openSamplePhoto,
  createDeskPhoto,
  scanPage,
} from '../../../test/support/sample-photos';
import { updateItems } from '../catalog/item-operations';
import { haveSameDetails } from './compare-details';
import { findDuplicates, refreshDuplicates } from './find-duplicates';

const generateEntries = (seed) =>
  Array.from({ length: 14 }, (_, index) => generateDigits(`${seed} ${index}`, 12));
const readPhotograph = (sampleNumber) =>
  openSamplePhoto(sampleNumber).resize(960).jpeg().toBuffer();
const compareDetails = ({ context, getItem }, names, cache = new Map()) =>
  haveSameDetails(context, names.map(getItem), cache);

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
  const fixture = await createPhotoVault([
    { name: 'copy', buffer: await createCopy(buffer) },
    { name: 'original', buffer },
    { name: 'other', buffer: await readPhotograph(5) },
  ]);
  expect(await fixture.findGroupNames()).toEqual([['original', 'copy']]);
  expect(await compareDetails(fixture, ['original', 'copy'])).toBe(true);
});

test.each([
  ['nine numbered versions of a photo', createNumberedPhoto, 9],
  ['hand-held shots of a moving subject', createHandHeldShot, 3],
])('%s are one group, found without reading the drive', async (_, createPhoto, length) => {
  const files = Array.from({ length }, async (_, index) => ({
    name: String(index),
    buffer: await createPhoto(index),
  }));
  const { storage, findGroupNames } = await createPhotoVault(await Promise.all(files));
  storage.removeDrive();
  expect((await findGroupNames()).map((names) => names.length)).toEqual([length]);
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
])('the details of %s differ, unlike those of a copy', async (_, createPaper) => {
  const buffers = await Promise.all([0, 1].map(createPaper));
  const fixture = await createPhotoVault([
    ...buffers.map((buffer, index) => ({ name: `paper ${index}`, buffer })),
    { name: 'copy', buffer: await createHalfSizeCopy(buffers[1]) },
  ]);
  expect((await fixture.findGroupNames()).map((names) => names.length)).toEqual([3]);
  expect(await compareDetails(fixture, ['paper 1', 'copy'])).toBe(true);
  expect(await compareDetails(fixture, ['paper 1', 'copy', 'paper 0'])).toBe(false);
});

describe('with a photo and its reduced copy', () => {
  const NAMES = ['original', 'copy'];
  let fixture;
  beforeEach(async () => {
    const buffer = await readPhotograph(2);
    fixture = await createPhotoVault([
      { name: 'original', buffer },
      { name: 'copy', buffer: await createHalfSizeCopy(buffer) },
    ]);
  });

  test('a damaged photo is listed, and leaves the detail comparison open', async () => {
    fixture.damageItem('original');
    expect(await fixture.findGroupNames()).toEqual([NAMES]);
    expect(await compareDetails(fixture, NAMES)).toBeNull();
  });

  test('details are compared without thumbnails', async () => {
    fixture.storage.setFile(`blobs/${fixture.getItem('copy').thumbBlobId}.bin`, new Uint8Array(9));
    expect(await compareDetails(fixture, NAMES)).toBe(true);
  });

  test('a removed drive fails a comparison, unless its result is cached', async () => {
    const cache = new Map();
    await compareDetails(fixture, NAMES, cache);
    fixture.storage.removeDrive();
    await expect(compareDetails(fixture, NAMES)).rejects.toMatchObject({ code: 'driveRemoved' });
    expect(await compareDetails(fixture, NAMES, cache)).toBe(true);
  });

  test('a scan can be cancelled', async () => {
    const { vault, context, controller } = fixture;
    const scanning = findDuplicates(vault, {
      ...context,
      reportProgress: () => controller.abort(),
    });
    await expect(scanning).rejects.toMatchObject({ name: 'AbortError' });
  });
});

test('groups follow deletion and restoration, and an untouched group keeps its identity', async () => {
  const buffer = await readPhotograph(2);
  const { vault, context, getItem } = await createPhotoVault([
    { name: 'photo', buffer },
    { name: 'photo twin', buffer },
    { name: 'small', buffer: await createHalfSizeCopy(buffer) },
    ...['a', 'a twin'].map((name) => ({ name, buffer: Buffer.from('a') })),
  ]);
  const foundGroups = await findDuplicates(vault, context);
  const textGroup = foundGroups.find(({ items }) => items[0].kind === 'other');
  for (const [name, deletedAt, groupCount] of [
    ['photo twin', '2026-01-01T00:00:00Z', 2],
    ['small', '2026-01-01T00:00:00Z', 1],
    ['photo twin', null, 2],
    ['small', null, 3],
  ] as const) {
    await updateItems(vault, [getItem(name)], { deletedAt });
    const groups = await refreshDuplicates(vault, foundGroups, context.signal);
    expect(groups).toEqual(await findDuplicates(vault, context));
    expect(groups).toHaveLength(groupCount);
    expect(groups).toContain(textGroup);
  }
});

test.each([
  [101, true],
  [102, null],
])('%i photos with the same details give %s', async (photoCount, expectedResult) => {
  const { context } = await createPhotoVault([]);
  const photos = Array.from({ length: photoCount }, (_, index) => ({ contentHash: `<${index}>` }));
  const cache = new Map(photos.map(({ contentHash }) => [`<0>${contentHash}`, true]));

  expect(await haveSameDetails(context, photos, cache)).toBe(expectedResult);
});
