import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { updateItems } from '../../src/services/catalog/item-operations';
import { createSamsungMotionPhoto } from '../support/create-camera-files';
import { createMp4 } from '../support/create-media-files';
import { addTestItems } from '../support/create-test-vault';
import { phone } from './fake-phone';
import { renderUnlockedApp } from './render-android-app';
import { fillField, pressButton, waitForContent } from './screen-actions';

const pressBack = () => act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));

async function renderViewer(itemIndex = 0) {
  const app = await renderUnlockedApp();
  const items = await act(() =>
    addTestItems(app.session.vault, [
      { name: 'first.jpg' },
      { name: 'second.jpg' },
      { kind: 'video', name: 'clip.mp4', mime: 'video/mp4' },
    ]),
  );
  const ids = items.map(({ id }) => id);
  act(() => app.navigation.push('Viewer', { query: { type: 'ids', ids }, itemId: ids[itemIndex] }));
  return { ...app, items };
}

async function renderGuestView() {
  const app = await renderViewer();
  await pressButton('More');
  await pressButton('Show');
  await screen.findByText('Guest view');
  return app;
}

test('Back closes a sheet of the guest view, and then locks the vault', async () => {
  const { session } = await renderGuestView();
  await waitForContent(() => screen.queryByRole('button', { name: 'More' }) !== null);
  await pressButton('More');
  await screen.findByRole('button', { name: 'Zoom in' });

  await pressBack();
  await screen.findByText('Guest view');
  expect(session.monitor.getLockReason()).toBeNull();

  await pressBack();
  await screen.findByText('Vault locked');
  expect(session.monitor.getLockReason()).toBe('manualLock');
});

test('the guest view locks when its item vanishes', async () => {
  const { session, items } = await renderGuestView();

  await act(() => updateItems(session.vault, [items[0]], { deletedAt: '2027-01-01T00:00:00Z' }));

  await screen.findByText('Vault locked');
  expect(screen.queryByText(/^second.*jpg$/, { includeHiddenElements: true })).toBeNull();
});

test('Back saves a caption, and stops a slideshow before it closes the Viewer', async () => {
  const { session, items } = await renderViewer();
  await pressButton('Info');
  await fillField('Caption', 'Tram 28');
  await pressBack();
  await waitFor(() => expect(session.vault.getItem(items[0].id)!.caption).toBe('Tram 28'));

  await pressButton('More');
  await pressButton('Slideshow');
  await screen.findByRole('button', { name: 'Stop slideshow' });
  await pressBack();
  await screen.findByRole('button', { name: 'Info' });
});

test('a screen reader pages and zooms through accessibility actions', async () => {
  await renderViewer();
  const getPage = () => screen.getByTestId('viewer-page');
  const listActions = () => getPage().props.accessibilityActions.map(({ label }) => label);
  await waitForContent(() => listActions().includes('Zoom in'));
  expect(listActions()).toEqual(['Next item', 'Zoom in', 'Slideshow']);

  const actionName = getPage().props.accessibilityActions[0].name;
  fireEvent(getPage(), 'accessibilityAction', { nativeEvent: { actionName } });

  await screen.findByRole('heading', { name: /^second.*jpg$/ });
  expect(listActions()).toContain('Previous item');
});

test('a video turns the screen until the Viewer closes, and keeps its pitch', async () => {
  Dimensions.set({ window: { width: 400, height: 800, scale: 2, fontScale: 1 } });
  await renderViewer(2);
  await waitForContent(() => screen.queryByRole('button', { name: 'Rotate screen' }) !== null);

  await pressButton('Speed 1×');
  const { playbackRate, preservesPitch } = screen.UNSAFE_getByType('VideoView').props.player;
  expect({ playbackRate, preservesPitch }).toEqual({ playbackRate: 1.5, preservesPitch: true });

  await pressButton('Rotate screen');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);
  await pressBack();
  await waitFor(() => expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.DEFAULT));
});

test('the player is served only the video of a motion photo, until the vault locks', async () => {
  const video = await createMp4();
  const content = await createSamsungMotionPhoto(video);
  const { navigation, session } = await renderUnlockedApp();
  const [{ id }] = await act(() =>
    addTestItems(session.vault, [{ content, hasEmbeddedVideo: true }]),
  );
  act(() => navigation.navigate('Viewer', { query: { type: 'ids', ids: [id] }, itemId: id }));
  await waitForContent(() => screen.queryByRole('button', { name: 'Play motion' }) !== null);
  await pressButton('Play motion');

  const { mediaSizesByUri } = phone.native;
  const findVideoUri = () =>
    [...mediaSizesByUri].find(([, sizeBytes]) => sizeBytes === video.length)?.[0];
  await waitForContent(() => findVideoUri() !== undefined);
  expect(video.equals(await phone.native.readMedia(findVideoUri()!))).toBe(true);

  act(() => phone.setAppState('background'));
  await screen.findByText('Vault locked');
  await waitFor(() => expect(mediaSizesByUri.size).toBe(0));
});
