import { startSourceApp } from '../../../test/support/start-source-app';
import { waitForOperations } from '../../../test/support/start-test-app';
import { getOperations, runResumableOperation } from '../operations/resumable-operations';
import { freeSpaceOperation } from '../sources/free-space-operation';
import type { FileSelection } from './import-entry';
import { importOperation } from './import-operation';
import { startImport } from './start-import';

let fixture: Awaited<ReturnType<typeof startSourceApp>>;
beforeEach(async () => {
  fixture = await startSourceApp();
  fixture.phone.addFile('Camera/a');
  await fixture.rememberCamera();
});
afterEach(() => fixture.app.lockVault());

const listImports = () => getOperations(fixture.session, importOperation);
const listStatuses = () => listImports().map(({ status }) => status);

async function importToFullDrive(selection: FileSelection) {
  const { drive } = fixture.app;
  drive.onCall = ({ name }) => (name === 'writeTempFile' ? { code: 'driveFull' } : undefined);
  await fixture.importCamera(selection);
  drive.onCall = null;
}

test('an import of a source replaces its earlier results, and no others', async () => {
  const pickedId = startImport(fixture.session, {
    folderId: null,
    files: [fixture.phone.addFile('picked')],
  });
  await waitForOperations(fixture.session);
  await fixture.importCamera();
  fixture.phone.addFile('Camera/b');
  await importToFullDrive('new');
  expect(listStatuses()).toEqual(['finished', 'stopped']);
  await fixture.importCamera();
  expect(listImports()).toMatchObject([{ id: pickedId }, { status: 'finished' }]);
});

test('an import of new files does not replace a stopped import of all files', async () => {
  await importToFullDrive('all');
  await fixture.importCamera('new');
  expect(listStatuses()).toEqual(['stopped', 'finished']);
  await fixture.importCamera('all');
  expect(listStatuses()).toEqual(['finished']);
});

test('Free up phone space ends the question about the originals of a source', async () => {
  await fixture.importCamera();
  expect(listImports()).toMatchObject([{ outcome: { deletion: 'offered' } }]);
  await runResumableOperation(fixture.session, freeSpaceOperation, {
    files: [],
    requiresCacheBypass: false,
  });
  expect(listImports()).toEqual([]);
});
