import { commitEdit, createTestId, TEST_DATE_TIME } from '../../../test/support/populate-vault';
import {
  createDriveLocation,
  startAppWithDrives,
} from '../../../test/support/start-app-with-drives';
import { flushPromises } from '../../../test/support/start-test-app';
import type { IndexEdit, ItemPatch } from '../../lib/vault';
import { hasUnprotectedEdits, watchEdits } from './unprotected-edits';

const B = createDriveLocation('b');

async function startBackedUpApp() {
  const app = await startAppWithDrives(2);
  const session = app.getSession();
  watchEdits(session);
  await app.runBackup(B);
  const itemId = app.getItems()[0].id;
  async function saveEdit(edit: IndexEdit) {
    await commitEdit(session.vault, edit);
    await flushPromises();
  }
  const updateItem = (patch: ItemPatch) => saveEdit({ type: 'updateItems', ids: [itemId], patch });
  return { ...app, session, itemId, saveEdit, updateItem };
}

test('a caption or an album needs a new backup, which a verification does not replace', async () => {
  const app = await startBackedUpApp();
  await app.updateItem({ caption: 'Lisbon' });
  await app.verifyBackups(B);
  expect(hasUnprotectedEdits(app.session)).toBe(true);
  await app.runBackup(B);
  expect(hasUnprotectedEdits(app.session)).toBe(false);

  const album = {
    id: createTestId(1),
    name: 'Trips',
    createdAt: TEST_DATE_TIME,
    coverItemId: null,
  };
  await app.saveEdit({ type: 'putRows', table: 'albums', rows: [album] });
  expect(hasUnprotectedEdits(app.session)).toBe(true);
  await app.runOperation({ kind: 'fileBackup', location: B });
  expect(hasUnprotectedEdits(app.session)).toBe(false);
});

test('reading, face detection and deleting need no new backup', async () => {
  const app = await startBackedUpApp();
  const { itemId } = app;
  await app.updateItem({ lastPageIndex: 3, textState: 'empty' });
  const box = { x: 0, y: 0, w: 1, h: 1 };
  await app.saveEdit({
    type: 'putFaces',
    faces: [{ id: createTestId(1), itemId, box, personId: null }],
  });
  await app.session.vault.deleteItemsPermanently([itemId]);
  await flushPromises();
  expect(hasUnprotectedEdits(app.session)).toBe(false);
});
