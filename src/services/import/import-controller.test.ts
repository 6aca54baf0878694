import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { FakeSources } from '../../../test/fakes/fake-sources';
import { listItemPaths } from '../../../test/support/create-import-fixture';
import { flushPromises, startTestApp } from '../../../test/support/start-test-app';
import { getImportController, ImportController } from './import-controller';
import { formatImportSummary } from './import-summary';
import { startImport } from './start-import';

const PATHS = ['Lisbon/a', 'Lisbon/b', 'Lisbon/c'];

/** Each round of an import yields to one timer, and none here has more than a few rounds. */
async function flushImport() {
  for (let roundIndex = 0; roundIndex < 10; roundIndex++) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    await flushPromises();
  }
}

/** Imports a directory whose last file cannot be read until `releaseSource` is called. */
async function startStalledImport() {
  const sources = new FakeSources();
  const platform = createFakePlatform({ sourceReader: sources });
  platform.device.hasPermission = async () => sources.hasLocationAccess;
  const app = await startTestApp(platform);
  const session = await app.unlockVault();
  const controller = getImportController(platform, session);
  await controller.resumeImport(session);
  for (const path of PATHS) sources.addFile(path);
  sources.addFile('Lisbon/c', 'c', { isPipe: true, onRead: () => new Promise(() => {}) });
  await startImport(platform, session, {
    folderId: null,
    directories: [sources.addDirectory('Lisbon')],
  });
  await flushImport();

  /** With a new controller, this stands for a killed process. */
  async function lockAndResume(controller: ImportController) {
    app.controller.lockVault();
    await flushImport();
    const nextSession = await app.unlockVault();
    void controller.resumeImport(nextSession);
    await flushImport();
    return nextSession;
  }

  const releaseSource = () => sources.addFile('Lisbon/c');
  return { ...app, session, sources, controller, lockAndResume, releaseSource };
}

test('a lock suspends the import, and files picked meanwhile join it after the unlock', async () => {
  const { platform, session, sources, controller, lockAndResume, releaseSource } =
    await startStalledImport();
  session.lockVault();
  void startImport(platform, session, { folderId: null, files: [sources.addFile('picked')] });
  releaseSource();
  const { vault } = await lockAndResume(controller);
  expect(listItemPaths(vault)).toEqual([...PATHS, 'picked']);
  expect(controller.state.getState()?.phase).toBe('finished');
});

test('a new process resumes a directory import from an encrypted record', async () => {
  const { platform, lockAndResume, releaseSource } = await startStalledImport();
  const getStoredText = () => [...platform.settingsStore.values].join();
  expect(getStoredText()).toContain('pendingImport');
  expect(getStoredText()).not.toContain('Lisbon');
  releaseSource();
  expect(listItemPaths((await lockAndResume(new ImportController(platform))).vault)).toEqual(PATHS);
  expect(getStoredText()).not.toContain('pendingImport');
});

test('an import that makes no progress between two restarts waits for the user', async () => {
  const { platform, lockAndResume, releaseSource } = await startStalledImport();
  await lockAndResume(new ImportController(platform));
  const controller = new ImportController(platform);
  const session = await lockAndResume(controller);
  expect(controller.state.getState()).toMatchObject({ phase: 'failed', screenRequestCount: 1 });

  releaseSource();
  controller.retryImport(session);
  await flushImport();
  expect(listItemPaths(session.vault)).toEqual(PATHS);
});

test('a cancelled import is not resumed, and a lock discards its names', async () => {
  const { session, controller, lockAndResume, releaseSource } = await startStalledImport();
  controller.closeScreen();
  session.operations.getState()[0]!.cancelOperation();
  await flushImport();
  expect(controller.state.getState()?.phase).toBe('cancelled');
  releaseSource();
  expect(listItemPaths((await lockAndResume(controller)).vault)).toEqual(PATHS.slice(0, 2));
  expect(controller.state.getState()).toBeNull();
});

test('a drive that disconnects at every blob write does not lock the vault in a loop', async () => {
  const { drive, controller, lockAndResume, releaseSource } = await startStalledImport();
  releaseSource();
  drive.onCall = ({ name }) => (name === 'writeTempFile' ? { code: 'driveRemoved' } : undefined);
  expect((await lockAndResume(controller)).signal.aborted).toBe(true);
  expect((await lockAndResume(controller)).signal.aborted).toBe(false);
  expect(controller.state.getState()?.phase).toBe('failed');
});

test('access that was granted while the vault was locked replaces the redacted copies', async () => {
  const { platform, session, sources, controller, lockAndResume, releaseSource } =
    await startStalledImport();
  const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe1, 38, 9);
  const photo = sources.addFile('photo', bytes, { locationRange: [4, 6] });
  sources.hasLocationAccess = false;
  await startImport(platform, session, { folderId: null, files: [photo] });
  releaseSource();
  await lockAndResume(controller);

  sources.hasLocationAccess = true;
  await lockAndResume(controller);
  const { job } = controller.state.getState()!;
  expect(formatImportSummary(job)).toBe('4 files imported, 1 location added');
});
