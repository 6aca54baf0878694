import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { createFakeTextRecognizer } from '../../../test/fakes/fake-text-recognizer';
import { corruptFile } from '../../../test/support/backup-helpers';
import { createTextItem } from '../../../test/support/create-documents';
import { addTestItems, type TestItem } from '../../../test/support/create-test-vault';
import { createDeferred, flushPromises, startTestApp } from '../../../test/support/start-test-app';
import { createItemSelector } from '../../lib/catalog/item-selector';
import type { SearchQuery } from '../../lib/catalog/search/search-criteria';
import type { Item, ItemPatch, Vault } from '../../lib/vault';
import { getCatalog } from '../catalog/session-catalog';
import type { VaultSession } from '../session/vault-session';
import { getPaperSearch } from './paper-search';
import { getTextBackfill } from './text-backfill';

async function waitUntil(isDone: () => boolean) {
  while (!isDone()) await flushPromises();
}

const waitForUnsearchedCount = (session: VaultSession, expectedCount: number) =>
  waitUntil(() => getPaperSearch(session).unsearchedCount.getState() === expectedCount);

function createNameSelector(
  session: VaultSession,
  text: string,
  dateRange: SearchQuery['dateRange'] = null,
) {
  const query = { type: 'search', text, filters: [], dateRange } as const;
  const selectItems = createItemSelector(getCatalog(session), query);
  return () => selectItems().map(({ name }) => name);
}

const updateItem = (vault: Vault, { id }: Item, patch: ItemPatch) =>
  vault.commitEdits(() => [{ type: 'updateItems', ids: [id], patch }]);

/** Every item's text is stored, and none is loaded. */
async function createFixture(testItems: readonly TestItem[]) {
  const getImageText = jest.fn(async () => 'passport');
  const app = await startTestApp(
    createFakePlatform({
      mediaDecoder: {
        decodeImage: async () => ({ width: 1, height: 1, pixels: new Uint8Array(4) }),
      },
      textRecognizer: createFakeTextRecognizer(getImageText),
    }),
  );
  const session = await app.unlockVault();
  const { vault } = session;
  const ids = (await addTestItems(vault, testItems)).map(({ id }) => id);
  getTextBackfill(session).startBackfill();
  await waitUntil(() => ids.every((id) => vault.getItem(id)!.textState !== null));
  await vault.waitUntilIdle();
  return { app, session, vault, getImageText, items: ids.map((id) => vault.getItem(id)!) };
}

test('each word may be in the name, the date or the text, and results keep their order', async () => {
  const { session } = await createFixture([
    {
      ...createTextItem('policy.txt', 'Subsidence,\nZürich 診断書'),
      capturedAt: '2023-03-01T12:00:00',
    },
    { ...createTextItem('zurich.txt', 'Zurich tram (a.*)'), capturedAt: '2022-03-01T12:00:00' },
    { ...createTextItem('survey.txt', 'ZURICH subsidence'), capturedAt: '2021-03-01T12:00:00' },
  ]);
  const selectNames = createNameSelector(session, 'zurich');
  expect(selectNames()).toEqual(['zurich.txt']);
  getPaperSearch(session).startLoading();
  await waitForUnsearchedCount(session, 0);
  expect(selectNames()).toEqual(['policy.txt', 'zurich.txt', 'survey.txt']);
  for (const [text, ...expectedNames] of [
    ['subsid policy', 'policy.txt'],
    ['subsidence March 2021', 'survey.txt'],
    ['断', 'policy.txt'],
    ['.*', 'zurich.txt'],
    ['subsidence tram'],
  ]) {
    expect([text, createNameSelector(session, text)()]).toEqual([text, expectedNames]);
  }
  const dateRange = { startDate: '2021-01-01', endDate: '2021-12-31' };
  expect(createNameSelector(session, 'subsidence', dateRange)()).toEqual(['survey.txt']);
});

test('a new paper becomes searchable, and a deleted one leaves the index', async () => {
  const { session, vault, items } = await createFixture([createTextItem('old.txt', 'deed')]);
  getPaperSearch(session).startLoading();
  const selectNames = createNameSelector(session, 'deed');
  await addTestItems(vault, [createTextItem('new.txt', 'deed')]);
  await waitUntil(() => selectNames().length === 2);
  await vault.deleteItemsPermanently([items[0].id]);
  await waitUntil(() => !getCatalog(session).paperTexts.hasText(items[0].id));
  expect(selectNames()).toEqual(['new.txt']);
});

test('a rotated photo stays a result while it is read again, and an unmarked one does not', async () => {
  const { session, vault, items, getImageText } = await createFixture([{ isDocument: true }]);
  getPaperSearch(session).startLoading();
  await waitForUnsearchedCount(session, 0);
  const selectNames = createNameSelector(session, 'passport');
  const stall = createDeferred();
  getImageText.mockImplementation(() => new Promise(() => stall.resolve()));
  await updateItem(vault, items[0], { rotation: 90 });
  await stall.promise;
  expect(selectNames()).toEqual([items[0].name]);
  await updateItem(vault, items[0], { isDocument: false });
  await waitUntil(() => selectNames().length === 0);
});

test('damaged text counts as unsearched, and is extracted again', async () => {
  const { app, items } = await createFixture([createTextItem('a.txt', 'mortgage')]);
  await app.lockVault();
  corruptFile(app.drive, `vault/blobs/${items[0].thumbBlobId}.bin`, items[0].textOffset + 30);
  const session = await app.unlockVault();
  getPaperSearch(session).startLoading();
  await waitForUnsearchedCount(session, 1);
  getTextBackfill(session).startBackfill();
  await waitForUnsearchedCount(session, 0);
  expect(createNameSelector(session, 'mortgage')()).toEqual(['a.txt']);
});
