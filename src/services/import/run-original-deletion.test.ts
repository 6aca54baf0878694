import { StorageError } from '../../ports/storage-error';
import { getOperations } from '../operations/resumable-operations';
import { importOperation } from './import-operation';
import { runOriginalDeletion } from './run-original-deletion';
import { resolveDamageList } from '../check/damage-list';
import {
  getJob,
  getRecord,
  STALLED_PATHS,
  startImportApp,
  waitUntil,
} from '../../../test/support/start-import-app';

let fixture: Awaited<ReturnType<typeof startImportApp>>;
beforeEach(async () => void (fixture = await startImportApp()));

const deleteOriginals = () =>
  runOriginalDeletion(fixture.session, getRecord(fixture.session), async () => true);

test('the question outlasts another import and a restart, and so does a failed deletion', async () => {
  const { sources } = fixture;
  await fixture.importFiles({ files: [sources.addFile('earlier')] });
  await fixture.importFiles();
  await fixture.interruptApp('kill');
  expect(getOperations(await fixture.unlockAndFinish(), importOperation)).toMatchObject([
    { outcome: { deletion: 'offered', counts: { importedCount: 1 } } },
    { outcome: { deletion: 'offered', counts: { importedCount: 4 } } },
  ]);

  jest.spyOn(sources, 'deleteSource').mockRejectedValueOnce(new StorageError('ioError', 'a'));
  await deleteOriginals();
  await fixture.interruptApp('kill');
  expect(getRecord(await fixture.unlockAndFinish()).outcome).toMatchObject({
    deletion: 'ended',
    counts: { deletedOriginalCount: 3, keptOriginalCount: 1 },
  });
  expect([...sources.files.keys()]).toEqual(['Lisbon/a', 'earlier']);
});

test.each(['lock', 'unplug', 'kill'] as const)(
  'a %s during the deletion is reported, and deletes no more',
  async (interruption) => {
    await fixture.importFiles();
    fixture.stallSources();
    deleteOriginals().catch((error) => expect(error.name).toBe('AbortError'));
    await waitUntil(() => fixture.sources.files.size === 2);
    await fixture.interruptApp(interruption);
    fixture.releaseSources();
    const session = await fixture.unlockAndFinish();
    expect(getRecord(session).outcome!.deletion).toBe('interrupted');
    expect([...fixture.sources.files.keys()]).toEqual(STALLED_PATHS);

    await deleteOriginals();
    expect(getRecord(session).outcome!.counts.deletedOriginalCount).toBe(4);
  },
);

test.each([true, false])(
  'a kill within the deletion call reports no original as kept (isDeleted: %s)',
  async (isDeleted) => {
    const { sources } = fixture;
    await fixture.importFiles();
    const deleteSource = jest.spyOn(sources, 'deleteSource').mockImplementationOnce((uri) => {
      if (isDeleted) sources.files.delete(uri);
      return new Promise(() => {});
    });
    void deleteOriginals();
    await waitUntil(() => deleteSource.mock.calls.length > 0);
    await fixture.interruptApp('kill');
    await fixture.unlockAndFinish();
    await deleteOriginals();
    expect(sources.files.size).toBe(0);
    expect(getRecord(fixture.session).outcome!.counts.keptOriginalCount).toBe(0);
    expect(getJob(fixture.session).getEntry(0).originalOutcome).toBe(
      isDeleted ? 'unconfirmed' : 'deleted',
    );
  },
);

test('a failed read-back still protects every original after a restart', async () => {
  await fixture.importFiles();
  const { blobId } = fixture.session.vault.getIndex().items[0]!;
  fixture.app.drive.setFile(`vault/blobs/${blobId}.bin`, null);
  await deleteOriginals();
  await fixture.interruptApp('kill');
  expect(getRecord(await fixture.unlockAndFinish()).outcome!.deletion).toBe('readBackFailed');
  expect(resolveDamageList(fixture.session).damagedItems).toMatchObject([{ blobId }]);
  await deleteOriginals();
  expect(fixture.sources.files.size).toBe(4);
});
