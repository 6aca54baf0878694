import type { ItemPatch } from '../../src/lib/vault';
import { damageListOutcome } from '../../src/services/check/damage-list';
import type { FileSelection } from '../../src/services/import/import-entry';
import { importOperation } from '../../src/services/import/import-operation';
import { startImport } from '../../src/services/import/start-import';
import { getOperations } from '../../src/services/operations/resumable-operations';
import { freeSpaceOperation } from '../../src/services/sources/free-space-operation';
import { checkSource } from '../../src/services/sources/source-checks';
import {
  createSourceRequest,
  rememberDirectory,
} from '../../src/services/sources/source-operations';
import { createFakePlatform } from '../fakes/fake-platform';
import { FakeSources } from '../fakes/fake-sources';
import type { INTERRUPTIONS } from './start-backup-app';
import { startTestApp, waitForOperations } from './start-test-app';

/** An unlocked app whose phone has the empty directory `Camera`. */
export async function startSourceApp() {
  const phone = new FakeSources();
  const platform = createFakePlatform({ sourceReader: phone, sourceDeleter: phone });
  platform.device.hasPermission = async () => phone.hasLocationAccess;
  const app = await startTestApp(platform);
  app.operations.push(importOperation, freeSpaceOperation, damageListOutcome);

  const fixture = {
    app,
    phone,
    directory: phone.addDirectory('Camera'),
    session: await app.unlockVault(),
    getSource: () => fixture.session.vault.getIndex().sources[0]!,
    findItem: (name: string) =>
      fixture.session.vault.getIndex().items.find((item) => item.name === name)!,
    updateItem: (name: string, patch: ItemPatch) =>
      fixture.session.vault.commitEdits(() => [
        { type: 'updateItems', ids: [fixture.findItem(name).id], patch },
      ]),
    rememberCamera() {
      const { session, directory } = fixture;
      const sourceId = session.vault.createId();
      return rememberDirectory(session, { sourceId, directory, folderId: null });
    },
    checkCamera: () => checkSource(fixture.session, fixture.getSource(), fixture.session.signal),
    startCameraImport(selection: FileSelection = 'new') {
      const { session } = fixture;
      return startImport(
        session,
        createSourceRequest(session.vault, fixture.getSource(), selection),
      );
    },
    /** Resolves to the counts of the import. */
    async importCamera(selection?: FileSelection) {
      fixture.startCameraImport(selection);
      await waitForOperations(fixture.session);
      return getOperations(fixture.session, importOperation).at(-1)!.outcome!.counts;
    },
    async interruptSession(interruption: (typeof INTERRUPTIONS)[number]) {
      if (interruption === 'kill') fixture.app = await fixture.app.killAndRestart();
      else await (interruption === 'lock' ? fixture.app.lockVault() : fixture.app.unplugDrive());
    },
    /** Resolves when the resumed operations have ended. */
    async unlockVault() {
      fixture.session = await fixture.app.unlockVault();
      await waitForOperations(fixture.session);
    },
  };
  return fixture;
}
