import { getItemPath } from '../../../test/support/backup-helpers';
import { createCopiesFixture } from '../../../test/support/create-copies-fixture';
import { addTestItems } from '../../../test/support/create-test-vault';

let fixture;
beforeEach(async () => (fixture = await createCopiesFixture()));

async function addMotionVideo(key, content = Uint8Array.of(1)) {
  const { id, folderId } = fixture.getItem(key);
  const [video] = await addTestItems(fixture.vault, [
    { kind: 'video', derivation: 'motion', derivedFromId: id, folderId, content },
  ]);
  await fixture.editItem(key, { motionVideoId: video.id });
  return video;
}

test.each([
  [['second'], 'passes to the kept still'],
  [['first', 'second'], 'is deleted with it if the kept photo has one'],
])('of the live photos %j, the video of the removed one %s', async (liveKeys) => {
  const { vault, getItem, keepItems } = fixture;
  const videoIds = {};
  for (const key of liveKeys) videoIds[key] = (await addMotionVideo(key)).id;
  expect(await fixture.listLossTypes(['first', 'second'])).not.toContain('motion');
  const { items } = vault.getIndex();
  const { undoChanges } = await keepItems(['first', 'second']);
  const { id, folderId, motionVideoId } = getItem('first');
  expect(motionVideoId).toBe(videoIds[liveKeys[0]]);
  expect(
    vault.getIndex().items.filter(({ kind, deletedAt }) => kind === 'video' && !deletedAt),
  ).toMatchObject([{ id: motionVideoId, derivedFromId: id, folderId }]);
  await undoChanges();
  expect(vault.getIndex().items).toEqual(items);
});

test('a video that the kept photo will not have is named beforehand', async () => {
  await addMotionVideo('first');
  await addMotionVideo('second', Uint8Array.of(2));
  expect(await fixture.listLossTypes(['first', 'second'])).toContain('motion');
  await fixture.editItem('unfiled', { hasEmbeddedVideo: true });
  expect(await fixture.listLossTypes(['similar', 'unfiled'])).toContain('motion');
});

test('a live photo whose video does not read back replaces no copy', async () => {
  const { vault, keepItems } = fixture;
  const video = await addMotionVideo('first');
  await addMotionVideo('second');
  await vault.storage.deleteFile(getItemPath(vault, video));
  expect(await keepItems(['first', 'second'])).toMatchObject({
    removedCount: 0,
    damagedItems: [{ id: video.id }],
  });
});

test('the video of a rotated photo stays upright with its enhanced copy', async () => {
  const { vault, editItem, linkItem, keepItems } = fixture;
  const { id } = await addMotionVideo('first');
  await editItem('first', { rotation: 90 });
  await linkItem('later', 'first', 'enhance');
  const { undoChanges } = await keepItems(['later', 'first']);
  expect(vault.getItem(id).rotation).toBe(90);
  await undoChanges();
  expect(vault.getItem(id).rotation).toBe(0);
});
