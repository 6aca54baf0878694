import { addTestItems } from '../../../test/support/create-test-vault';
import { startTestApp } from '../../../test/support/start-test-app';
import { getCaptionDrafts } from './caption-drafts';

async function startApp() {
  const app = await startTestApp();
  const session = await app.unlockVault();
  const [{ id }] = await addTestItems(session.vault, [{}]);
  const getCaption = () => session.vault.getItem(id)!.caption;
  return { ...app, ...getCaptionDrafts(session), vault: session.vault, id, getCaption };
}

test.each([
  ['  Lisboa\nמסיבה 🎉 ', 'Lisboa\nמסיבה 🎉'],
  ['cut \ud83c', 'cut \ufffd'],
  [' \n', null],
])('the draft %j is stored as %j', async (text, expectedCaption) => {
  const { texts, saveDrafts, id, getCaption } = await startApp();
  for (const draft of ['earlier', text]) {
    texts.set(id, draft);
    await saveDrafts();
  }
  expect(getCaption()).toBe(expectedCaption);
  expect(texts.size).toBe(0);
});

test('a lock saves text that was typed during an earlier save', async () => {
  const { texts, saveDrafts, id, lockVault, unlockVault } = await startApp();
  texts.set(id, 'Tram');
  const saving = saveDrafts();
  texts.set(id, 'Tram 28');
  await saving;

  await lockVault();

  expect((await unlockVault()).vault.getItem(id)!.caption).toBe('Tram 28');
});

test('a draft survives a failed save', async () => {
  const { texts, saveDrafts, id, vault, getCaption } = await startApp();
  jest.spyOn(vault, 'commitEdits').mockRejectedValueOnce(new Error('write failed'));
  texts.set(id, 'Tram 28');

  await expect(saveDrafts()).rejects.toThrow('write failed');
  await saveDrafts();

  expect(getCaption()).toBe('Tram 28');
});
