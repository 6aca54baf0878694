import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { createPhotoVault } from '../../../test/support/create-photo-vault';
import { openSamplePhoto } from '../../../test/support/sample-photos';
import { summarizePeople } from '../../lib/catalog/people/people';
import { detectPhotoFaces, isFaceScanPending, scanFaces } from './detect-faces';
import { loadFaceCrop } from './face-crops';
import {
  addFace,
  clearFaceNames,
  deletePerson,
  nameFaces,
  prepareFaceUndo,
  removeFaces,
  renamePerson,
} from './face-operations';

const LEFT_BOX = { x: 0.125, y: 0.25, w: 0.25, h: 0.25 };
const RIGHT_BOX = { ...LEFT_BOX, x: 0.625 };

async function createFixture(photoCount = 1, width = 48) {
  const buffer = await openSamplePhoto(1).resize(width).toBuffer();
  const names = Array.from({ length: photoCount }, (_, index) => `${index}.jpg`);
  const fixture = await createPhotoVault(names.map((name) => ({ name, buffer })));
  const { vault, context } = fixture;
  const detectFaces = jest.fn(async () => [RIGHT_BOX, LEFT_BOX]);
  const platform = createFakePlatform({
    mediaDecoder: context.mediaDecoder,
    faceDetector: { minFaceShare: 0.045, detectFaces },
  });
  const photos = names.map(fixture.getItem);
  return {
    ...fixture,
    photos,
    detectFaces,
    detectFirstPhoto: () => detectPhotoFaces(platform, vault, photos[0], context.signal),
    scanPhotos: (overrides = {}) =>
      scanFaces(platform, vault, photos, { ...context, saveCheckpoint() {}, ...overrides }),
    getFaceIds: () => vault.getIndex().faces.map(({ id }) => id),
    getPhotoCounts: () =>
      summarizePeople(vault.getIndex().persons, vault.getIndex().faces).map(
        ({ person, photoCount }) => [person.name, photoCount],
      ),
  };
}

describe('detection', () => {
  test('stores boxes clipped to the photo, with no person', async () => {
    const { vault, detectFaces, detectFirstPhoto } = await createFixture();
    detectFaces.mockResolvedValue([
      { x: -0.25, y: 0.5, w: 0.5, h: 0.75 },
      { ...LEFT_BOX, x: 2 },
    ]);
    await detectFirstPhoto();
    expect(vault.getIndex()).toMatchObject({
      faces: [{ box: { x: 0, y: 0.5, w: 0.25, h: 0.5 }, personId: null }],
      items: [{ isFaceScanned: true }],
      persons: [],
    });
  });

  test('detects in the rotated photo, and stores the boxes unrotated', async () => {
    const { vault, photos, detectFaces, detectFirstPhoto } = await createFixture();
    const { width, height } = photos[0];
    photos[0] = { ...photos[0], rotation: 90 };
    detectFaces.mockResolvedValue([LEFT_BOX]);
    await detectFirstPhoto();
    expect(detectFaces.mock.calls).toMatchObject([[{ width: height, height: width }]]);
    expect(vault.getIndex().faces).toMatchObject([{ box: { ...LEFT_BOX, x: 0.25, y: 0.625 } }]);
  });

  test('detecting again keeps names and hand-placed boxes, and doubles none', async () => {
    const { vault, photos, detectFirstPhoto } = await createFixture();
    const placedFace = await addFace(vault, photos[0].id, { x: 0.1, y: 0.2, w: 0.4, h: 0.4 });
    await nameFaces(vault, [placedFace.id], 'Anna');
    await detectFirstPhoto();
    await detectFirstPhoto();
    expect(vault.getIndex().faces).toMatchObject([
      { id: placedFace.id, personId: vault.getIndex().persons[0].id },
      { box: RIGHT_BOX, personId: null },
    ]);
  });

  test('detecting again does not bring back a removed box, unless its removal was undone', async () => {
    const { vault, detectFirstPhoto, getFaceIds } = await createFixture();
    await detectFirstPhoto();
    const [leftFace, rightFace] = vault.getIndex().faces;
    const undoRemoval = prepareFaceUndo(vault, [leftFace]);
    await removeFaces(vault, [leftFace.id]);
    await detectFirstPhoto();
    expect(getFaceIds()).toEqual([rightFace.id]);
    await undoRemoval();
    expect(vault.getIndex()).toMatchObject({ faces: [rightFace, leftFace], removedFaces: [] });
  });

  test('a face that only a tile reveals is stored in fractions of the photo', async () => {
    const { vault, detectFaces, detectFirstPhoto } = await createFixture(1, 900);
    const smallBox = { ...LEFT_BOX, w: 0.0625, h: 0.0625 };
    detectFaces.mockResolvedValue([]).mockResolvedValueOnce([]).mockResolvedValueOnce([smallBox]);
    await detectFirstPhoto();
    const tileShare = detectFaces.mock.calls[1][0].width / 900;
    expect(tileShare).toBeLessThan(0.8);
    expect(vault.getIndex().faces).toMatchObject([
      { box: { x: expect.closeTo(0.125 * tileShare), w: expect.closeTo(smallBox.w * tileShare) } },
    ]);
  });

  test('a detector failure is an error, and the photo stays unscanned', async () => {
    const { vault, detectFaces, detectFirstPhoto, scanPhotos } = await createFixture();
    detectFaces.mockRejectedValue(new Error('model not loaded'));
    await expect(detectFirstPhoto()).rejects.toMatchObject({ code: 'faceDetectionFailed' });
    await expect(scanPhotos()).rejects.toMatchObject({ code: 'faceDetectionFailed' });
    expect(vault.getIndex().items[0].isFaceScanned).toBe(false);
  });

  test('a scan commits in batches, and continues past a damaged photo', async () => {
    const { vault, damageItem, scanPhotos } = await createFixture(40);
    damageItem('3.jpg');
    const { generation } = vault.getIndex();
    expect(await scanPhotos()).toEqual({ unreadableCount: 1 });
    expect(vault.getIndex().faces).toHaveLength(78);
    expect(vault.getIndex().generation - generation).toBeLessThan(10);
  });

  test('a cancelled scan keeps its results, and the next one resumes', async () => {
    const { vault, controller, detectFaces, scanPhotos } = await createFixture(5);
    const reportProgress = ({ completedCount }) => completedCount === 3 && controller.abort();
    await expect(scanPhotos({ reportProgress })).rejects.toMatchObject({ name: 'AbortError' });
    expect(vault.getIndex().items.filter(isFaceScanPending)).toHaveLength(2);
    await scanPhotos({ signal: new AbortController().signal });
    expect(detectFaces).toHaveBeenCalledTimes(5);
  });
});

describe('people', () => {
  test('another spelling of a name is the same person, and a photo counts once', async () => {
    const { vault, scanPhotos, getFaceIds, getPhotoCounts } = await createFixture(2);
    await scanPhotos();
    const faceIds = getFaceIds();
    await nameFaces(vault, faceIds.slice(0, 2), ' José ');
    await nameFaces(vault, [faceIds[2]], 'JOSE\u0301');
    await nameFaces(vault, [faceIds[3]], 'Anna');
    expect(getPhotoCounts()).toEqual([
      ['José', 2],
      ['Anna', 1],
    ]);
  });

  test.each([
    ['  ', { code: 'nameEmpty' }],
    ['x'.repeat(61), { code: 'nameTooLong', maxLength: 60 }],
  ])('the name %j is rejected', async (name, details) => {
    const { vault } = await createFixture();
    await expect(nameFaces(vault, [], name)).rejects.toMatchObject({ details });
    expect(vault.getIndex().persons).toEqual([]);
  });

  test('a person left with no tag by a correction or by Undo is removed', async () => {
    const { vault, scanPhotos, getFaceIds, getPhotoCounts } = await createFixture(2);
    await scanPhotos();
    const [firstId, , otherPhotoId] = getFaceIds();
    const undoNaming = prepareFaceUndo(vault, vault.getIndex().faces);
    await nameFaces(vault, [firstId, otherPhotoId], 'Ana');
    await nameFaces(vault, [firstId], 'Anna');
    expect(getPhotoCounts().flat()).toEqual(['Ana', 1, 'Anna', 1]);
    await clearFaceNames(vault, [otherPhotoId]);
    expect(getPhotoCounts()).toEqual([['Anna', 1]]);
    await undoNaming();
    expect(getPhotoCounts()).toEqual([]);
  });

  test('undoing the removal of a last box restores its person, once', async () => {
    const { vault, scanPhotos, getFaceIds, getPhotoCounts } = await createFixture(2);
    await scanPhotos();
    const [firstId, , otherPhotoId] = getFaceIds();
    await nameFaces(vault, [firstId], 'Anna');
    const undoRemoval = prepareFaceUndo(vault, [vault.getIndex().faces[0]]);
    await removeFaces(vault, [firstId]);
    expect(getPhotoCounts()).toEqual([]);
    await undoRemoval();
    expect(getPhotoCounts()).toEqual([['Anna', 1]]);

    await removeFaces(vault, [firstId]);
    await nameFaces(vault, [otherPhotoId], 'Anna');
    await undoRemoval();
    expect(getPhotoCounts()).toEqual([['Anna', 2]]);
  });

  test('renaming never merges; merging moves the faces; deleting leaves them unnamed', async () => {
    const { vault, scanPhotos, getFaceIds, getPhotoCounts } = await createFixture(2);
    await scanPhotos();
    const faceIds = getFaceIds();
    await nameFaces(vault, [faceIds[0]], 'anna');
    await nameFaces(vault, [faceIds[2]], 'Annie');
    const [anna, annie] = vault.getIndex().persons;
    await expect(renamePerson(vault, annie.id, 'ANNA')).rejects.toMatchObject({
      code: 'personNameConflict',
    });
    await renamePerson(vault, anna.id, 'Anna');
    await deletePerson(vault, annie.id, anna.id);
    expect(getPhotoCounts()).toEqual([['Anna', 2]]);
    await deletePerson(vault, anna.id, null);
    expect(vault.getIndex().faces.map((face) => face.personId)).toEqual([null, null, null, null]);
  });
});

test('face crops share the decode of their photo, and an abandoned request decodes nothing', async () => {
  const { vault, context, scanPhotos } = await createFixture(2);
  await scanPhotos();
  const decodeImage = jest.fn(context.mediaDecoder.decodeImage);
  const session = { vault, runOperation: (_, task) => task(context) };
  const results = await Promise.allSettled(
    vault
      .getIndex()
      .faces.map((face, index) =>
        loadFaceCrop(
          session,
          { ...context.mediaDecoder, decodeImage },
          { face, item: vault.getItem(face.itemId) },
          index < 2 ? context.signal : AbortSignal.abort(),
        ),
      ),
  );
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'fulfilled',
    'rejected',
    'rejected',
  ]);
  expect(results[0].value).not.toBe(results[1].value);
  expect(decodeImage).toHaveBeenCalledTimes(1);
});
