import { vaultStorageContract } from '../test/contracts/port-contracts';
import { loadAdapters } from './support/adapters';
import { expect, test } from './support/test';

for (const storageName of ['a simulated drive', 'phone storage', 'a directory handle'] as const) {
  test(`${storageName} meets the VaultStorage contract`, async ({ page }) => {
    const bundle = await loadAdapters(page);
    for (const title of Object.keys(vaultStorageContract)) {
      await test.step(title, () =>
        bundle.evaluate(
          async (adapters, { storageName, title }) => {
            await adapters.eraseArea('driveA');
            await adapters.eraseArea('phone');
            adapters.updateDrive('driveA', { isGranted: true });
            const storage = {
              'a simulated drive': adapters.createSimulatedDrive('driveA'),
              'phone storage': adapters.createOpfsStorage('phone'),
              'a directory handle': adapters.createComputerStorage(() =>
                adapters.getAreaRoot('phone'),
              ),
            }[storageName];
            await adapters.vaultStorageContract[title]!(storage);
          },
          { storageName, title },
        ),
      );
    }
  });
}

test('a handle opened before an unplug stays invalid after the replug', async ({ page }) => {
  const bundle = await loadAdapters(page);
  const result = await bundle.evaluate(async (adapters) => {
    const { getOutcome, updateDrive } = adapters;
    updateDrive('driveA', { isGranted: true, bytesUntilUnplug: 2 });
    const drive = adapters.createSimulatedDrive('driveA');
    const file = await drive.writeTempFile('file');
    const tornWrite = await getOutcome(file.writeRange(0, Uint8Array.of(1, 2, 3)));
    const unpluggedListing = await getOutcome(drive.listFiles(''));
    updateDrive('driveA', { isPlugged: true });
    const staleWrite = await getOutcome(file.writeRange(0, Uint8Array.of(9)));
    const bytes = await adapters.readByteRange(await drive.readFile('file'), 0, 10);
    return { tornWrite, unpluggedListing, staleWrite, bytes: [...bytes] };
  });
  expect(result).toEqual({
    tornWrite: 'driveRemoved',
    unpluggedListing: 'driveRemoved',
    staleWrite: 'driveRemoved',
    bytes: [1, 2],
  });
});

test('a drive rejects the calls that its state forbids, and nothing else', async ({ page }) => {
  const bundle = await loadAdapters(page);
  const result = await bundle.evaluate(async (adapters) => {
    const { getOutcome, updateDrive } = adapters;
    for (const path of ['first', 'second']) {
      await adapters.writeAreaFile('driveA', path, new Uint8Array(8));
    }
    const drive = adapters.createSimulatedDrive('driveA');
    const ungrantedRead = await getOutcome(drive.readFile('first'));
    updateDrive('driveA', { isGranted: true, isReadOnly: true });
    const readOnlyRead = await getOutcome(drive.readFile('first'));
    const readOnlyDeletion = await getOutcome(drive.deleteFile('first'));
    updateDrive('driveA', { isReadOnly: false, freeBytes: 0 });
    const file = await drive.openFile('first');
    const fullOverwrite = await getOutcome(file.writeRange(0, new Uint8Array(8)));
    const fullGrowth = await getOutcome(file.writeRange(8, new Uint8Array(1)));
    await drive.deleteFile('second');
    const freeBytes = await drive.getFreeSpace();
    return { ungrantedRead, readOnlyRead, readOnlyDeletion, fullOverwrite, fullGrowth, freeBytes };
  });
  expect(result).toEqual({
    ungrantedRead: 'accessRevoked',
    readOnlyRead: 'resolved',
    readOnlyDeletion: 'readOnly',
    fullOverwrite: 'resolved',
    fullGrowth: 'driveFull',
    freeBytes: 8,
  });
});

test('handles share one file, and outlive its renaming and deletion', async ({ page }) => {
  const bundle = await loadAdapters(page);
  const result = await bundle.evaluate(async (adapters) => {
    const storage = adapters.createOpfsStorage('phone');
    const writer = await storage.writeTempFile('file');
    const reader = await storage.readFile('file');
    await writer.writeRange(0, Uint8Array.of(1, 2));
    await writer.close();
    await storage.renameFile('file', 'renamed');
    await storage.deleteFile('renamed');
    const bytes = await adapters.readByteRange(reader, 0, 10);
    return { bytes: [...bytes], entries: await storage.listFiles('') };
  });
  expect(result).toEqual({ bytes: [1, 2], entries: [] });
});

test('a purge keeps exempt files, and a retained recording survives a reload', async ({ page }) => {
  const firstBundle = await loadAdapters(page);
  const outcomes = await firstBundle.evaluate(async (adapters) => {
    const store = adapters.createBrowserTempFileStore();
    const [purged, exempt] = [await store.createFile('a.pdf'), await store.createFile('b.pdf')];
    const objectUrl = URL.createObjectURL(new Blob(['sound']));
    const { uri } = await store.retainRecording(objectUrl, 'first');
    await store.retainRecording(uri, 'second');
    await store.purgeFiles([exempt.uri]);
    const reads = [purged.uri, exempt.uri, objectUrl].map(adapters.readBlob);
    return Promise.all(reads.map(adapters.getOutcome));
  });
  expect(outcomes).toEqual(['notFound', 'resolved', 'notFound']);

  const secondBundle = await loadAdapters(page);
  const recordings = await secondBundle.evaluate(async (adapters) =>
    Array.fromAsync(
      await adapters.createBrowserTempFileStore().listRecordings(),
      async (recording) => ({
        metadata: recording.metadata,
        content: await (await adapters.readBlob(recording.uri)).text(),
      }),
    ),
  );
  expect(recordings).toEqual([{ metadata: 'second', content: 'sound' }]);
});

test('the marker scan finds names and content in every kind of storage', async ({ page }) => {
  const bundle = await loadAdapters(page);
  const addresses = await bundle.evaluate(async (adapters) => {
    const content = Uint8Array.of(0xff, 0xe2, ...new TextEncoder().encode('MARKÉR'), 0x80);
    await adapters.writeAreaFile('driveA', 'blobs/content', content);
    await adapters.writeAreaFile('driveA', 'unmarked', new Uint8Array(4));
    await adapters.writeAreaFile('staging', 'MARKÉR', new Uint8Array(4));
    localStorage.setItem('settings', '"MARKÉR"');
    const store = adapters.createBrowserTempFileStore();
    await (await store.createFile('a.pdf')).appendBytes(content);
    await store.retainRecording(URL.createObjectURL(new Blob([content])), '');
    return adapters.findMarker('MARKÉR');
  });
  expect(addresses).toEqual([
    'driveA/blobs/content',
    'staging/MARKÉR',
    expect.stringMatching(/^temp:.*a\.pdf$/),
    'localStorage/settings',
    expect.stringContaining('recording:'),
  ]);
});
