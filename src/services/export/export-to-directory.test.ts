import type { FakeVaultStorage } from '../../../test/fakes/fake-vault-storage';
import { addTestItems, createTestBytes } from '../../../test/support/create-test-vault';
import {
  createDeferred,
  startTestApp,
  waitForOperations,
} from '../../../test/support/start-test-app';
import { describeExportOutcome } from '../../messages/export-messages';
import { renameFolder } from '../catalog/folder-operations';
import {
  continueOperation,
  dismissOperation,
  getOperations,
} from '../operations/resumable-operations';
import { exportOperation, exportToDirectory } from './export-to-directory';
import { createFolderExportTree } from './export-tree';

const ITEM_COUNT = 68;
const ITEM_BYTES = 10;
const EXPECTED_FILES = new Map(
  Array.from({ length: ITEM_COUNT }, (_, index) => [
    `Secret trip/secret ${index}.jpg`,
    createTestBytes(ITEM_BYTES, index + 1),
  ]),
);
const SUCCESS_TEXT = { tone: 'success', title: '68 files exported to Stick', message: '' };

const describeOutcomes = (session) =>
  getOperations(session, exportOperation).map(({ outcome }) => describeExportOutcome(outcome));

const exportVault = (session) =>
  exportToDirectory(session, createFolderExportTree(session.vault.getIndex(), null));

/** The fake monitor's second storage is the destination. */
async function createFixture() {
  const app = await startTestApp();
  app.operations.push(exportOperation);
  const { volumeMonitor } = app.platform;
  const location = { ...volumeMonitor.getPhoneLocation(), label: 'Stick' };
  volumeMonitor.requestDirectory = async () => location;
  const session = await app.unlockVault();
  const folderId = await session.vault.ensureFolderPath(null, ['Secret trip']);
  await addTestItems(
    session.vault,
    [...EXPECTED_FILES].map(([path, content]) => ({ name: path.split('/')[1], content, folderId })),
  );
  return { app, session, folderId, output: volumeMonitor.phone };
}

const listTempPaths = (output: FakeVaultStorage) =>
  [...output.getFiles().keys()].filter((path) => path.endsWith('.partial'));

/** Calls `interruptExport` once, while 24 files are complete and another is being written. */
function interruptAt24(output: FakeVaultStorage, interruptExport: () => void) {
  output.onCall = ({ name, path }) => {
    const completedCount = output.getFiles().size - listTempPaths(output).length;
    if (name !== 'syncFile' || !path.endsWith('.partial') || completedCount !== 24) return;
    output.onCall = null;
    interruptExport();
  };
}

async function pullDestination() {
  const fixture = await createFixture();
  const { session, output } = fixture;
  interruptAt24(output, () => output.removeDrive((choiceCount) => choiceCount - 1));
  await exportVault(session);
  output.reinsertDrive();
  output.writtenBytes = 0;
  expect(listTempPaths(output)).not.toEqual([]);
  return { ...fixture, id: getOperations(session, exportOperation)[0].id };
}

async function killDuringExport() {
  const { app, session, output } = await createFixture();
  const restart = createDeferred<ReturnType<typeof app.killAndRestart>>();
  interruptAt24(output, () => restart.resolve(app.killAndRestart()));
  void exportVault(session);
  const nextApp = await restart.promise;
  const nextOutput = nextApp.platform.volumeMonitor.phone;
  expect(listTempPaths(nextOutput)).not.toEqual([]);
  return { app: nextApp, output: nextOutput };
}

describe('the destination is pulled at 24 of 68', () => {
  test('the outcome waits across a lock, and Continue writes the other 44', async () => {
    const { app, output, id } = await pullDestination();
    await app.lockVault();
    const session = await app.unlockVault();
    expect(describeOutcomes(session)).toEqual([
      {
        tone: 'failure',
        title: 'Export incomplete',
        message: 'The destination drive was removed. 24 of 68 files exported to Stick.',
      },
    ]);

    await continueOperation(session, id);
    // A temporary file of full size is read back instead of written again.
    expect(output.writtenBytes + output.readBytes).toBe(44 * ITEM_BYTES);
    expect(output.getFiles()).toEqual(EXPECTED_FILES);
    expect(describeOutcomes(session)).toEqual([SUCCESS_TEXT]);
  });

  test('starting the same export again continues it', async () => {
    const { session, output } = await pullDestination();
    await exportVault(session);
    expect(output.writtenBytes + output.readBytes).toBe(44 * ITEM_BYTES);
    expect(output.getFiles()).toEqual(EXPECTED_FILES);
    expect(describeOutcomes(session)).toEqual([SUCCESS_TEXT]);
  });

  test('Dismiss deletes the temporary files, and a new export writes the other 44', async () => {
    const { app, session, output, id } = await pullDestination();
    await dismissOperation(session, id);
    expect([output.getFiles().size, app.platform.stagingStorage.getFiles().size]).toEqual([24, 0]);

    await exportVault(session);
    expect(output.getFiles()).toEqual(EXPECTED_FILES);
    expect(describeOutcomes(session)).toMatchObject([
      { title: '44 files exported to Stick', message: '24 files were already there.' },
    ]);
  });

  test('a folder that is renamed before Continue keeps its one directory', async () => {
    const { session, output, id, folderId } = await pullDestination();
    await renameFolder(session.vault, folderId, 'Renamed');
    await continueOperation(session, id);
    expect(output.getFiles()).toEqual(EXPECTED_FILES);
  });

  test('an item that is deleted before Continue is reported as skipped', async () => {
    const { session, id } = await pullDestination();
    await session.vault.deleteItemsPermanently([session.vault.getIndex().items.at(-1).id]);
    await continueOperation(session, id);
    expect(describeOutcomes(session)).toMatchObject([
      { title: '67 files exported to Stick', message: '1 deleted item was skipped.' },
    ]);
  });

  test('the phone holds no name in plaintext', async () => {
    const { app } = await pullDestination();
    const storedText = Buffer.concat([
      ...app.platform.stagingStorage.getFiles().values(),
    ]).toString();
    expect(storedText.length).toBeGreaterThan(36 * ITEM_COUNT);
    expect(storedText).not.toMatch(/secret /i);
  });
});

describe('the app is killed at 24 of 68', () => {
  test('the export continues at unlock, also if it is started again meanwhile', async () => {
    const { app, output } = await killDuringExport();
    const session = await app.unlockVault();
    await exportVault(session);
    await waitForOperations(session);
    expect(output.getFiles()).toEqual(EXPECTED_FILES);
    expect(describeOutcomes(session)).toEqual([SUCCESS_TEXT]);
  });

  test('without its destination, the export says where it stopped', async () => {
    const { app, output } = await killDuringExport();
    output.isRemoved = true;
    const session = await app.unlockVault();
    await waitForOperations(session);
    expect(getOperations(session, exportOperation)).toMatchObject([
      { status: 'stopped', outcome: { exportedCount: 24, stop: { code: 'driveRemoved' } } },
    ]);
  });
});

test.each(['lockVault', 'unplugDrive'])('an export continues after %s', async (methodName) => {
  const { app, session, output } = await createFixture();
  const interruption = createDeferred<Promise<void>>();
  interruptAt24(output, () => interruption.resolve(app[methodName]()));
  await Promise.all([exportVault(session), interruption.promise]);
  expect(output.getFiles().size).toBeLessThan(30);
  expect(listTempPaths(output)).toEqual([]);

  const nextSession = await app.unlockVault();
  await waitForOperations(nextSession);
  expect(output.getFiles()).toEqual(EXPECTED_FILES);
  expect(describeOutcomes(nextSession)).toEqual([SUCCESS_TEXT]);
});
