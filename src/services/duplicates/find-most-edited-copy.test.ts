import { createCopiesFixture } from '../../../test/support/create-copies-fixture';
import { FULL_BOX } from '../../lib/media/box-geometry';
import { createAlbum } from '../catalog/album-operations';

let fixture;
beforeEach(async () => (fixture = await createCopiesFixture()));

test.each([
  ['renamed', () => fixture.editItem('second', { name: 'Wedding.jpg' })],
  ['re-dated', () => fixture.editItem('second', { capturedAt: '1975-06-01T12:00:00' })],
  ['captioned', () => fixture.editItem('second', { caption: 'Our wedding' })],
  ['rotated', () => fixture.editItem('second', { rotation: 90 })],
  ["album's", () => createAlbum(fixture.vault, 'Wedding', [fixture.getItem('second').id])],
  ['traced', () => fixture.linkItem('later', 'second')],
  ['tagged', () => fixture.addNamedFace('second', FULL_BOX, 'Anna')],
  [
    'moved',
    async () =>
      fixture.editItem('second', { folderId: await fixture.vault.ensureFolderPath(null, ['New']) }),
  ],
])('the %s copy is preselected', async (_, editCopy) => {
  const { getItem, findPreselected } = fixture;
  expect(await findPreselected(['first', 'second'])).toBe(getItem('first'));
  await editCopy();
  expect(await findPreselected(['first', 'second'])).toBe(getItem('second'));
});

test('a copy that is found damaged is not preselected', async () => {
  await fixture.editItem('second', { name: 'Wedding.jpg' });
  fixture.damageItem('Wedding.jpg');
  expect(await fixture.findPreselected(['first', 'second'])).toBe(fixture.getItem('first'));
});
