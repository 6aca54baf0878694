import { createFakePlatform } from '../fakes/fake-platform';
import { FakeSources } from '../fakes/fake-sources';
import { createDeferred, flushPromises, startTestApp, waitForOperations } from './start-test-app';
import { getOperations } from '../../src/services/operations/resumable-operations';
import type { VaultSession } from '../../src/services/session/vault-session';
import { getImportJob, importOperation } from '../../src/services/import/import-operation';
import { startImport } from '../../src/services/import/start-import';
import { damageListOutcome } from '../../src/services/check/damage-list';

export const PATHS = ['Lisbon/a', 'Lisbon/Day 1/b', 'Lisbon/Day 1/c', 'Lisbon/Day 2/d'];
export const STALLED_PATHS = PATHS.slice(2);

export const getRecord = (session: VaultSession) => getOperations(session, importOperation).at(-1)!;
export const getJob = (session: VaultSession) => getImportJob(session, getRecord(session));

export async function waitUntil(isDone: () => boolean) {
  do await flushPromises();
  while (!isDone());
}

/** An unlocked app whose phone has the files of `PATHS`. */
export async function startImportApp() {
  const sources = new FakeSources();
  const platform = createFakePlatform({ sourceReader: sources, sourceDeleter: sources });
  platform.device.hasPermission = async () => sources.hasLocationAccess;
  const app = await startTestApp(platform);
  app.operations.push(importOperation, damageListOutcome);
  let stalledCount = 0;
  const { openRandomAccess } = FakeSources.prototype;
  const files = PATHS.map((path) => sources.addFile(path));

  const fixture = {
    app,
    sources,
    files,
    directories: [sources.addDirectory('Lisbon')],
    session: await app.unlockVault(),
    /** Opening a source of `STALLED_PATHS` waits for the result. */
    stallSources() {
      const stall = createDeferred();
      sources.openRandomAccess = async (uri) => {
        if (STALLED_PATHS.includes(uri)) {
          stalledCount++;
          await stall.promise;
        }
        return openRandomAccess.call(sources, uri);
      };
      return stall;
    },
    releaseSources: () => void (sources.openRandomAccess = openRandomAccess),
    async waitUntilStalled() {
      await waitUntil(() => stalledCount === STALLED_PATHS.length);
      stalledCount = 0;
    },
    async startStalledImport(request: object = { directories: fixture.directories }) {
      const stall = fixture.stallSources();
      startImport(fixture.session, { folderId: null, ...request });
      await fixture.waitUntilStalled();
      return stall;
    },
    async interruptApp(interruption: 'lock' | 'unplug' | 'kill') {
      if (interruption === 'kill') fixture.app = await fixture.app.killAndRestart();
      else await (interruption === 'lock' ? fixture.app.lockVault() : fixture.app.unplugDrive());
    },
    async unlockAndFinish() {
      fixture.session = await fixture.app.unlockVault();
      await waitForOperations(fixture.session);
      return fixture.session;
    },
    async importFiles(request: object = { files }) {
      startImport(fixture.session, { folderId: null, ...request });
      await waitForOperations(fixture.session);
    },
  };
  return fixture;
}
