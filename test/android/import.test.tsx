import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { ImportJob } from '../../src/services/import/import-job';
import { importOperation } from '../../src/services/import/import-operation';
import { getImportCounts } from '../../src/services/import/import-outcome';
import {
  getOperationStore,
  reportOutcome,
} from '../../src/services/operations/resumable-operations';
import { listItemPaths } from '../support/create-import-fixture';
import { createDeferred } from '../support/start-test-app';
import { createNativeError, FakeFileSystem } from './fake-file-system';
import { phone } from './fake-phone';
import { getSession, renderUnlockedApp } from './render-android-app';
import { pressButton, unlockThroughScreen } from './screen-actions';

const QUESTION = 'Delete originals from phone?';

let gallery: FakeFileSystem;
beforeEach(() => {
  gallery = Object.assign(new FakeFileSystem('volume', 'primary'), { isListed: false });
  phone.native.fileSystems.push(gallery);
});

async function shareFiles(...names: string[]) {
  const files = names.map((name) => ({
    uri: gallery.writeFile(name, name),
    name,
    sizeBytes: null,
  }));
  await act(async () => phone.shareFiles(files));
  await screen.findByText('Choose a folder');
}

async function importFiles(...names: string[]) {
  await shareFiles(...names);
  await pressButton('No folder');
}

/** Opening a file of the gallery waits for the result. */
function stallGallery() {
  const stall = createDeferred();
  const openFile = phone.native.openFile.bind(phone.native);
  jest.spyOn(phone.native, 'openFile').mockImplementation(async (uri, ...options) => {
    if (uri.startsWith(gallery.treeUri)) await stall.promise;
    return openFile(uri, ...options);
  });
  return stall;
}

async function lockAndUnlock() {
  await act(async () => getSession().lockVault());
  await unlockThroughScreen();
}

const findCard = () => screen.findByRole('button', { name: 'Dismiss' });

test('"Delete originals?" waits through a share, Back and a lock, and so does a failed deletion', async () => {
  await renderUnlockedApp();
  await importFiles('a.txt', 'b.txt');
  await screen.findByText(QUESTION);
  await importFiles('c.txt');
  await screen.findByText('1 file imported');
  await pressButton('Back');
  await lockAndUnlock();
  await screen.findByText('1 more result');
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();

  await pressButton('Details');
  await pressButton('No, keep them');
  await screen.findByText('2 files imported');
  await pressButton('Details');
  await screen.findByRole('button', { name: 'No, keep them' });
  await pressButton('Delete originals');
  const deletion = createDeferred();
  jest.spyOn(phone.native, 'deleteDocument').mockImplementationOnce(async () => {
    await deletion.promise;
    throw createNativeError('ioError');
  });
  await pressButton('Delete 2 originals');
  await pressButton('Back');
  deletion.resolve();
  await screen.findByText('1 original deleted, 1 still on the phone.');
  await lockAndUnlock();
  await screen.findByText('1 original deleted, 1 still on the phone.');
  expect(gallery.listFilePaths()).toEqual(['a.txt', 'c.txt']);

  await pressButton('Details');
  await screen.findByRole('button', { name: 'Done' });
  await pressButton('Back');
  await waitFor(() => expect(getOperationStore(getSession()).getState()).toEqual([]));
});

test('shared files wait while the progress card opens the running import', async () => {
  const { session } = await renderUnlockedApp();
  const stall = stallGallery();
  await importFiles('a.txt');
  await screen.findByText(/^If the vault locks/);
  await shareFiles('b.txt', 'c.txt');
  await pressButton('Show details');
  await screen.findByText(/^If the vault locks/);
  await pressButton('Back');

  await screen.findByText('Import 2 files');
  await pressButton('No folder');
  await screen.findByText(/^If the vault locks/);
  stall.resolve();
  await pressButton('No, keep them');
  await screen.findByRole('button', { name: 'Lock vault' });
  await waitFor(() => expect(listItemPaths(session.vault)).toEqual(['a.txt', 'b.txt', 'c.txt']));
});

test('an import whose grant has ended says which files to choose again', async () => {
  await renderUnlockedApp();
  const stall = stallGallery();
  await importFiles('a.txt', 'b.txt');
  await screen.findByText(/^If the vault locks/);
  await act(async () => getSession().lockVault());
  gallery.isGranted = false;
  stall.resolve();
  await unlockThroughScreen();
  await screen.findByText('0 files imported, 2 failed');
  expect(screen.getByText(/no longer allowed to read 2 files/)).toBeOnTheScreen();
});

test('the question gives way to the camera and the keyboard, and can be answered on its card', async () => {
  const { navigation } = await renderUnlockedApp();
  await importFiles('a.txt');
  await screen.findByText(QUESTION);
  await pressButton('Back');
  await findCard();
  act(() => navigation.navigate('Camera', { folderId: null }));
  await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull());
  await pressButton('Close');
  await findCard();
  const endCoordinates = { screenX: 0, screenY: 500, width: 400, height: 300 };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull());
  act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates }));

  await pressButton('Delete originals');
  await pressButton('Delete 1 original');
  await waitFor(() => expect(gallery.listFilePaths()).toEqual([]));
});

test('a plain success needs no tap, and the question behind it still waits', async () => {
  const { session } = await renderUnlockedApp();
  const counts = getImportCounts(new ImportJob());
  for (const deletion of ['offered', null] as const) {
    await reportOutcome(session, importOperation, { counts, stop: null, deletion });
  }
  await waitFor(() =>
    expect(getOperationStore(session).getState()).toMatchObject([
      { outcome: { deletion: 'offered' } },
    ]),
  );
  await screen.findByText(QUESTION);
});
