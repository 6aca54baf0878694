import '../support/define-dispose-symbol';
import { Skia } from '@shopify/react-native-skia';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createMemoryReader } from '../../src/lib/byte-io';
import { readPdfText } from '../../src/lib/documents/pdf-text';
import { loadSkia } from '../support/enhancement';
import { phone } from './fake-phone';
import { getSession, renderUnlockedApp } from './render-android-app';
import { fillField, pressButton, unlockThroughScreen, waitForContent } from './screen-actions';

// Skia as WebAssembly takes seconds for a page at 200 dpi.
jest.mock('../../src/lib/scan/page-size', () => ({
  ...jest.requireActual('../../src/lib/scan/page-size'),
  getPageSize: () => ({ width: 150, height: 200 }),
}));

const pressBack = () => act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));

const listScanFiles = () =>
  phone.native.privateStorage.listFilePaths().filter((path) => path.includes('/scans/'));

async function scanPage() {
  await waitForContent(
    () => screen.queryByRole('button', { name: 'Scan page', disabled: false }) !== null,
  );
  await pressButton('Scan page');
  await waitForContent(() => screen.queryAllByTestId('page-corner').length === 4);
}

test('a scan outlasts Back and a lock without a plaintext file, and is saved with its text', async () => {
  Object.assign(Skia, await loadSkia());
  const consoleError = jest.spyOn(console, 'error');
  await renderUnlockedApp();
  const { privateStorage, bitmaps } = phone.native;
  phone.native.recognizedText = 'Title deed';
  await pressButton('Add');
  await pressButton('Scan');
  await scanPage();
  await pressButton('Retake');
  await scanPage();
  for (const title of ['Scan page 2', 'Page 1 of 1', 'Unfinished scan of 1 page']) {
    await pressBack();
    await screen.findByText(title);
  }

  await pressButton('Add');
  await pressButton('Scan');
  await pressButton(/^Continue .?Scan 20/);
  await pressButton('Add page');
  await scanPage();
  act(() => getSession().lockVault());
  await screen.findByText('Vault locked');
  expect(listScanFiles().length).toBeGreaterThan(2);
  for (const path of privateStorage.listFilePaths()) {
    expect(Buffer.from(privateStorage.findPath(path)!.bytes).toString('hex')).not.toMatch(
      /^ffd8ff/,
    );
  }

  await unlockThroughScreen();
  await pressButton('Continue, Unfinished scan of 2 pages');
  await screen.findByLabelText('Preview of page 1');
  await pressButton('Save PDF');
  await fillField('Name', 'Deed');
  await pressButton('Save');
  expect(await screen.findByText(/^PDF (not )?saved/)).toHaveTextContent('PDF saved');
  const session = getSession();
  const [item] = session.vault.getIndex().items;
  const { pages } = await readPdfText(
    createMemoryReader(await session.vault.readItem(item)),
    session,
  );
  expect([item.name, ...pages.map((text) => text.trim())]).toEqual([
    'Deed.pdf',
    'Title deed',
    'Title deed',
  ]);
  expect(listScanFiles()).toEqual([]);
  await waitFor(() => expect(bitmaps.size).toBe(0));
  expect(consoleError).not.toHaveBeenCalled();
});
