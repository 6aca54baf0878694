import { readFileSync } from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { shareItems } from '../../src/services/export/share-items';
import { openGuestView } from '../../src/services/session/guest-view';
import { addTestItems } from '../support/create-test-vault';
import { phone } from './fake-phone';
import { getSession, renderUnlockedApp } from './render-android-app';
import { pressButton, unlockThroughScreen, waitForContent } from './screen-actions';

const PDF = { kind: 'pdf', name: 'deed.pdf', mime: 'application/pdf' };

const listTempFiles = () =>
  phone.native.privateStorage
    .listFilePaths()
    .filter((path) => path.startsWith('cache/temporary/'))
    .map((path) => path.split('/').at(-1))
    .sort();
const findPdfView = () => screen.UNSAFE_root.findAll(({ type }) => type === 'Pdf')[0];

async function renderAppWithItems(itemOptions) {
  const app = await renderUnlockedApp();
  const items = await act(() => addTestItems(app.session.vault, itemOptions));
  const openViewer = (params = {}) =>
    act(() =>
      app.navigation.navigate('Viewer', {
        query: { type: 'papers', sort: 'date' },
        itemId: items[0].id,
        ...params,
      }),
    );
  return { ...app, items, openViewer };
}

test('one file goes through expo-sharing, and three through one intent that outlives a lock', async () => {
  const { session, items } = await renderAppWithItems([PDF, PDF, PDF]);
  await shareItems(session, [items[0]]);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/deed\.pdf$/), {
    mimeType: PDF.mime,
  });

  const sharing = shareItems(session, items);
  await waitFor(() => expect(phone.fileIntents.chooser?.uris).toHaveLength(3));
  expect(phone.fileIntents.chooser).toMatchObject({ action: 'send', mime: PDF.mime });
  act(() => phone.native.emitEvent('onScreenOff'));
  await waitFor(() =>
    expect(listTempFiles()).toEqual(['deed (1).pdf', 'deed (2).pdf', 'deed.pdf']),
  );
  phone.fileIntents.chooser!.close();
  await sharing;
  expect(listTempFiles()).toEqual([]);
});

test('a format that cannot be shown offers Open with, but not to a guest', async () => {
  const { session, items, openViewer } = await renderAppWithItems([
    { kind: 'other', name: 'Budget.xls', mime: 'application/x-cfb' },
  ]);
  const hasMessage = () => screen.queryByText('This format cannot be shown') !== null;
  openViewer();
  await waitForContent(hasMessage);
  await pressButton('Open with');
  await waitFor(() =>
    expect(phone.fileIntents.chooser).toMatchObject({ action: 'view', mime: null }),
  );
  await act(async () => phone.fileIntents.chooser!.close());

  act(() => openGuestView(session, items));
  await waitForContent(hasMessage);
  expect(screen.queryByRole('button', { name: 'Open with' })).toBeNull();
});

test('a PDF opens at the page of the route, turns by command, and saves its page on a lock', async () => {
  const { items, openViewer } = await renderAppWithItems([PDF]);
  openViewer({ pageIndex: 2 });
  await waitForContent(() => findPdfView() !== undefined);
  await screen.findByText('Page 3 of 12');
  await pressButton('Next page');
  await screen.findByText('Page 4 of 12');
  // A changed prop would load the document again.
  expect(findPdfView().props.page).toBe(3);

  act(() => getSession().lockVault());
  await unlockThroughScreen();
  await screen.findByRole('button', { name: 'Lock vault' });
  expect(getSession().vault.getItem(items[0].id)!.lastPageIndex).toBe(3);
});

test('a guest turns pages without changing the vault', async () => {
  const { session, items } = await renderAppWithItems([PDF]);
  act(() => openGuestView(session, items));
  await waitForContent(() => findPdfView() !== undefined);
  await pressButton('Next page');
  await screen.findByText('Page 2 of 12');

  act(() => session.lockVault());
  await unlockThroughScreen();
  await screen.findByRole('button', { name: 'Lock vault' });
  expect(getSession().vault.getItem(items[0].id)!.lastPageIndex).toBe(0);
});

test('a text opens at the words of a search, and writes no file', async () => {
  const content = Buffer.from('# Boiler\n\nThe **warranty** ends in May.');
  const { openViewer } = await renderAppWithItems([
    { kind: 'other', name: 'Boiler.md', mime: 'text/plain', content },
  ]);
  openViewer({ findText: 'WARRANTY' });
  await waitForContent(() => screen.queryByTestId('text-match') !== null);
  expect(screen.getByTestId('text-match')).toHaveTextContent('warranty');
  expect(listTempFiles()).toEqual([]);
});

test('the Kotlin module matches its declaration and its provider', () => {
  const readSource = (path: string) =>
    readFileSync(`${__dirname}/../../modules/vault-native/${path}`, 'utf8');
  const kotlin = readSource('android/src/main/java/expo/modules/vaultnative/FileIntentsModule.kt');
  const declaration = readSource('src/file-intents-module.ts');
  const listSignatures = (source: string, pattern: RegExp) =>
    [...source.matchAll(pattern)].map(([, name, list]) => [name, ...list.match(/\w+(?=:)/g)!]);

  const signatures = listSignatures(kotlin, /AsyncFunction\("(\w+)"\) \{ (.*), promise: Promise/g);
  expect(signatures).toHaveLength(2);
  expect(signatures).toEqual(listSignatures(declaration, /^ {2}(\w+)\((.*)\): Promise/gm));
  expect(declaration).toContain(`('${/ Name\("(\w+)"\)/.exec(kotlin)![1]}')`);
  expect(readSource('expo-module.config.json')).toContain('.FileIntentsModule');
  expect(readSource('android/src/main/AndroidManifest.xml')).toContain(
    `"\${applicationId}${/packageName\}(\.\w+)"/.exec(kotlin)![1]}"`,
  );
});
