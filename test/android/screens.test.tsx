import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import type { VaultRouteParams } from '../../src/hooks/navigation/use-vault-navigation';
import { FEATURES } from '../../src/screens/features';
import { getScanDrafts } from '../../src/services/scan/scan-drafts';
import { addTestItems } from '../support/create-test-vault';
import { phone } from './fake-phone';
import { listJournalFiles, waitForSamples } from './recorded-files';
import { renderUnlockedApp } from './render-android-app';
import { pressButton, unlockThroughScreen, waitForContent } from './screen-actions';

const QUERY = { type: 'timeline', folderId: null } as const;

const createPhoto = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

const findNativeViews = (name: string) =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type.includes(name));

async function renderAppWithItems() {
  const app = await renderUnlockedApp();
  const content = await createPhoto();
  const [photo, copy, video, pdf, audio] = await act(() =>
    addTestItems(app.session.vault, [
      { content },
      { content },
      { kind: 'video', name: 'clip.mp4', mime: 'video/mp4' },
      { kind: 'pdf', name: 'deed.pdf', mime: 'application/pdf' },
      { kind: 'audio', name: 'note.m4a', mime: 'audio/mp4' },
    ]),
  );
  return { ...app, items: { photo, copy, video, pdf, audio } };
}

let consoleError: jest.SpyInstance;
beforeEach(() => void (consoleError = jest.spyOn(console, 'error').mockClear()));

/** Leaves the app, and checks that the lock has released everything. */
async function lockAndCheckCleanup() {
  expect(findNativeViews('RNSScreenStack').length).toBeGreaterThan(0);
  act(() => phone.setAppState('background'));
  await screen.findByText('Vault locked');
  const { handles, bitmaps, mediaSizesByUri, privateStorage } = phone.native;
  await waitFor(() => {
    expect(findNativeViews('RNSScreenStack').length).toBe(0);
    expect([handles.size, bitmaps.size, mediaSizesByUri.size]).toEqual([0, 0, 0]);
    expect(privateStorage.listFilePaths()).toEqual([
      'cache/ExponentAsset-font.ttf',
      ...listJournalFiles(),
    ]);
  });
  expect(consoleError).not.toHaveBeenCalled();
}

const ROUTES = FEATURES.flatMap(({ routes }) => Object.entries(routes));

test.each(ROUTES)('%s renders in native views', async (routeName, Component) => {
  const { navigation, items, session } = await renderAppWithItems();
  const itemId = items.photo.id;
  const params = {
    draftId: getScanDrafts(session).startDraft(null),
    itemId,
    leftItemId: itemId,
    rightItemId: items.copy.id,
    personId: itemId,
    folderId: null,
    query: QUERY,
  };
  act(() => navigation.navigate(routeName as keyof VaultRouteParams, params));
  await waitForContent(
    () =>
      screen.UNSAFE_queryAllByType(Component).length > 0 &&
      findNativeViews('ActivityIndicator').length === 0,
  );
  await lockAndCheckCleanup();
});

test.each([
  ['photo', 'ExpoImage'],
  ['video', 'VideoView'],
  ['pdf', 'Pdf'],
  ['audio', 'Slider'],
] as const)('the Viewer shows the %s item with %s', async (kind, viewName) => {
  const { navigation, items } = await renderAppWithItems();
  const itemId = items[kind].id;
  act(() => navigation.navigate('Viewer', { query: { type: 'ids', ids: [itemId] }, itemId }));
  const { mediaSizesByUri } = phone.native;
  await waitForContent(
    () => findNativeViews(viewName).length > 0 && (kind === 'pdf' || mediaSizesByUri.size > 0),
  );
  await lockAndCheckCleanup();
});

test('a photo shared through a pipe while locked is imported after unlock', async () => {
  await renderUnlockedApp();
  await lockAndCheckCleanup();
  const file = phone.createSourceFile('holiday.jpg', await createPhoto());
  phone.native.pipeUris.add(file.uri);
  await act(async () => {
    phone.shareFiles([{ ...file, sizeBytes: null }]);
    phone.setAppState('active');
  });
  await unlockThroughScreen();
  await screen.findByText('Import 1 file');
  await pressButton('No folder');
  await screen.findByText(/^1 original stays in place/);
  // The item and its thumbnail pack.
  expect(phone.native.drive.findPath('vault/blobs')!.children!.size).toBe(2);
  await pressButton('Done');
  await lockAndCheckCleanup();
});

test.each([
  ['photo', 'Camera', 'Take photo'],
  ['video', 'Camera', 'Start recording'],
  ['audio', 'Recorder', 'Record'],
] as const)('leaving the app saves the %s being captured', async (kind, routeName, buttonName) => {
  const { navigation, session } = await renderUnlockedApp();
  const addedKinds: string[] = [];
  session.vault.subscribe((changes) => {
    for (const { before, after } of changes ?? []) if (!before) addedKinds.push(after!.kind);
  });
  act(() => navigation.navigate(routeName, { folderId: null }));
  if (kind === 'video') fireEvent.press(await screen.findByRole('radio', { name: 'Video' }));
  await waitForContent(
    () => screen.queryByRole('button', { name: buttonName, disabled: false }) !== null,
  );
  await pressButton(buttonName);
  if (kind !== 'photo') await waitForSamples();
  await lockAndCheckCleanup();
  expect(addedKinds).toEqual([kind]);
});
