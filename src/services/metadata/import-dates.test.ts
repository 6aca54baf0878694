import { PDFDocument } from 'pdf-lib';
import { createPlainJpeg, createTaggedJpeg } from '../../../test/support/create-camera-files';
import { createImportFixture, createImportJob } from '../../../test/support/create-import-fixture';
import { createUtcMp4 } from '../../../test/support/create-media-files';
import { createOperationContext } from '../../../test/support/operation-context';
import { setCaptureDate, updateItems } from '../catalog/item-operations';
import { runImport } from '../import/run-import';

const FILE_TIME = '2012-05-06T07:08:09Z';
const modifiedAtMs = Date.parse(FILE_TIME) + 400;
const createDigitizedJpeg = (date: string) =>
  createTaggedJpeg({ tags: { 0x8769: { pointsTo: { 0x9004: date } } } });

async function createDatedPdf(useObjectStreams: boolean) {
  const pdf = await PDFDocument.create();
  await pdf.attach(Uint8Array.of(1), 'attachment', { creationDate: new Date('2001-01-01') });
  pdf.setCreationDate(new Date('2016-02-03T04:05:06Z'));
  return pdf.save({ useObjectStreams });
}

async function createFixture() {
  const fixture = await createImportFixture();
  async function importFile(name: string, bytes: Uint8Array, { sidecar, ...options } = {}) {
    const files = [fixture.sources.addFile(name, bytes, options)];
    const job = createImportJob({ files, duplicatePolicy: 'skip' });
    job.updateEntry(0, { sidecar });
    await runImport(fixture.dependencies, job, createOperationContext());
    return fixture.vault.getItem(job.getEntry(0).itemId!)!;
  }
  return { ...fixture, importFile };
}

test.each([
  [
    'IMG_20200102_030405.jpg',
    '1956-07-01T12:00:00',
    () => createTaggedJpeg({ date: '1956:07:01 12:00:00' }),
  ],
  [
    'IMG_20200102_030405.jpg',
    '2020-01-02T03:04:05',
    () => createTaggedJpeg({ date: '2990:12:31 12:00:00' }),
  ],
  [
    'IMG_20200102_030405.jpg',
    '2020-01-02T03:04:05',
    () => createDigitizedJpeg('2005:01:01 10:00:00'),
  ],
  [
    'IMG-20200102-WA0001.jpg',
    '2005-01-01T10:00:00',
    () => createDigitizedJpeg('2005:01:01 10:00:00'),
  ],
  [
    'IMG-20200102-WA0001.jpg',
    '2020-01-02T00:00:00',
    () => createDigitizedJpeg('2002:12:08 12:00:00'),
  ],
  ['Scan 14 Mar 2023.pdf', '2016-02-03T04:05:06Z', () => createDatedPdf(true)],
  ['Lease.pdf', '2016-02-03T04:05:06Z', () => createDatedPdf(false)],
  ['Scan 03-04-2023.jpg', FILE_TIME, () => createPlainJpeg()],
  ['20210623_205059.mp4', '2021-06-23T20:51:01-04:00', () => createUtcMp4('2021-06-24T00:51:01Z')],
  ['20210624_063601.mp4', '2021-06-24T06:36:01+05:45', () => createUtcMp4('2021-06-24T00:51:01Z')],
  ['20210624_031000.mp4', '2021-06-24T00:51:01Z', () => createUtcMp4('2021-06-24T00:51:01Z')],
  [
    'PXL_20210624_005100000.mp4',
    '2021-06-24T00:51:01Z',
    () => createUtcMp4('2021-06-24T00:51:01Z'),
  ],
])('%s is dated %s', async (name, capturedAt, createContent) => {
  const { importFile } = await createFixture();
  expect(await importFile(name, await createContent(), { modifiedAtMs })).toMatchObject({
    capturedAt,
    fileModifiedAt: FILE_TIME,
  });
});

test.each([
  ['recent', Date.now() - 3_600_000, expect.any(String)],
  ['future', Date.UTC(2990, 0), null],
  ["FAT's zero", Date.UTC(1980, 0, 1, 5), null],
])('a %s modification time is no date', async (_, timeMs, fileModifiedAt) => {
  const { importFile } = await createFixture();
  expect(
    await importFile('a.jpg', await createPlainJpeg(), { modifiedAtMs: timeMs }),
  ).toMatchObject({ capturedAt: null, fileModifiedAt });
});

test.each([
  ['2019-08-03T17:30:00Z', '2019-08-03T18:30:00'],
  ['1987-06-20T12:00:00Z', '1987-06-20T12:00:00Z'],
  ['2990-06-20T12:00:00Z', '2019-08-03T18:30:00'],
])("a sidecar's %s gives %s", async (sidecarDate, capturedAt) => {
  const { importFile, vault } = await createFixture();
  const bytes = await createTaggedJpeg({
    date: '2019:08:03 18:30:00',
    tags: { 0x10e: 'Embedded' },
  });
  const details = {
    caption: 'Sunset',
    keywords: ['Anna'],
    latitude: 38.7,
    longitude: -9.1,
    isFavorite: true,
  };
  const item = await importFile('a.jpg', bytes, {
    sidecar: { ...details, capturedAt: sidecarDate },
  });
  expect(item).toMatchObject({ ...details, capturedAt });
  expect(await vault.readDescriptor(item)).toMatchObject({ ...details, capturedAt });
});

test('a UTC video takes the offset of the nearest photo within six hours, also of a later import', async () => {
  const { importFile, vault } = await createFixture();
  const { id } = await importFile('clip.mp4', await createUtcMp4('2023-12-31T23:05:01Z'));
  await importFile('late.jpg', await createTaggedJpeg({ date: '2024:01:01 14:05:02+09:00' }));
  await importFile('no offset.jpg', await createTaggedJpeg({ date: '2023:12:31 23:05:01' }));
  expect(vault.getItem(id)?.capturedAt).toBe('2023-12-31T23:05:01Z');
  await importFile('Taipei.jpg', await createTaggedJpeg({ date: '2024:01:01 01:05:01+08:00' }));
  expect(vault.getItem(id)?.capturedAt).toBe('2024-01-01T07:05:01+08:00');
  const laterVideo = await importFile('later.mp4', await createUtcMp4('2023-12-31T23:05:02Z'));
  expect(laterVideo.capturedAt).toBe('2024-01-01T08:05:02+09:00');
});

test('a skipped duplicate gives the stored item its modification time', async () => {
  const { importFile } = await createFixture();
  const { id } = await importFile('a.jpg', await createPlainJpeg());
  expect(await importFile('b.jpg', await createPlainJpeg(), { modifiedAtMs })).toMatchObject({
    id,
    capturedAt: FILE_TIME,
    fileModifiedAt: FILE_TIME,
  });
});

test("a skipped duplicate's sidecar fills what is missing, and undoes no edit", async () => {
  const { importFile, vault } = await createFixture();
  const sidecar = { caption: 'Sunset', isFavorite: true, capturedAt: '1987-06-20T12:00:00Z' };
  const item = await importFile('a.jpg', await createPlainJpeg(), { sidecar });
  await updateItems(vault, [item], { caption: null, isFavorite: false });
  await setCaptureDate(vault, [item], { date: '1990-01-01', time: '10:00:00' });
  const laterSidecar = { ...sidecar, keywords: ['Anna'], isDeleted: true };
  expect(
    await importFile('a.jpg', await createPlainJpeg(), { sidecar: laterSidecar }),
  ).toMatchObject({
    id: item.id,
    caption: null,
    isFavorite: false,
    capturedAt: '1990-01-01T10:00:00',
    keywords: ['Anna'],
    deletedAt: null,
  });
});
