import { DESTINATION, startBackupApp } from '../../../test/support/start-backup-app';
import { flushPromises } from '../../../test/support/start-test-app';
import { listDestinations } from '../../lib/vault';
import { findUnprotectedItems } from '../backup/backup-coverage';
import { backupOperation } from '../backup/backup-operation';
import { runExclusiveOperation } from '../operations/exclusive-operation';
import { getOperations } from '../operations/resumable-operations';
import { getLastPages } from './last-pages';

async function startApp() {
  const app = await startBackupApp(2);
  const getItem = () => app.getSession().vault.getItem(app.items[0].id)!;
  return {
    ...app,
    getItem,
    turnPage: (pageIndex) => getLastPages(app.getSession()).setPageIndex(getItem(), pageIndex),
    getPageIndex: () => getLastPages(app.getSession()).getPageIndex(getItem()),
    closePdf: () => getLastPages(app.getSession()).savePages(),
    getGeneration: () => app.getSession().vault.getIndex().generation,
  };
}

test('page turns write nothing, and closing commits once', async () => {
  const app = await startApp();
  const generation = app.getGeneration();
  const { writtenBytes } = app.getDrive();
  [1, 2, 3].forEach(app.turnPage);
  await flushPromises();
  expect(app.getDrive().writtenBytes).toBe(writtenBytes);

  await app.closePdf();
  [4, 3].forEach(app.turnPage);
  await app.closePdf();
  expect(app.getGeneration()).toBe(generation + 1);
  await app.interruptSession('kill');
  await app.unlockVault();
  expect(app.getPageIndex()).toBe(3);
});

test.each([
  ['lock', 7],
  ['unplug', 0],
] as const)('after %s with the PDF open, it opens at index %i', async (interruption, pageIndex) => {
  const app = await startApp();
  app.turnPage(7);
  await app.interruptSession(interruption);
  await app.unlockVault();
  expect(app.getPageIndex()).toBe(pageIndex);
});

test('a commit that does not start delays the lock only briefly', async () => {
  const app = await startApp();
  const session = app.getSession();
  jest.spyOn(session.vault, 'commitEdits').mockReturnValue(new Promise(() => {}));
  const closeVault = jest.spyOn(session.vault, 'close');
  app.turnPage(7);
  session.lockVault();
  await flushPromises();
  app.getPlatform().appLifecycle.advanceTime(2000);
  await flushPromises();
  expect(closeVault).toHaveBeenCalled();
});

test('a view-only vault remembers the page until it locks, and attempts no write', async () => {
  const app = await startApp();
  await app.interruptSession('lock');
  app.getDrive().isReadOnly = true;
  await app.unlockVault();
  const commitEdits = jest.spyOn(app.getSession().vault, 'commitEdits');
  app.turnPage(5);
  await app.closePdf();
  expect(app.getPageIndex()).toBe(5);
  await app.interruptSession('lock');
  expect(commitEdits).not.toHaveBeenCalled();
});

test('a permanently deleted PDF does not keep the page of another from being saved', async () => {
  const app = await startApp();
  getLastPages(app.getSession()).setPageIndex(app.items[1], 9);
  app.turnPage(2);
  await app.getSession().vault.deleteItemsPermanently([app.items[1].id]);
  await app.closePdf();
  expect(app.getItem().lastPageIndex).toBe(2);
});

test('a backup stays current', async () => {
  const app = await startApp();
  const input = { kind: 'driveBackup', location: DESTINATION, directoryName: 'vault' } as const;
  await runExclusiveOperation(app.getSession(), backupOperation, input);
  app.turnPage(2);
  await app.closePdf();
  const index = app.getSession().vault.getIndex();
  expect(app.getItem().lastPageIndex).toBe(2);
  expect(findUnprotectedItems(index.items, listDestinations(index))).toEqual([]);
});

test('a vault that was moved to a drive stays equal to its copy', async () => {
  const app = await startApp();
  const input = { kind: 'restore', location: DESTINATION } as const;
  await runExclusiveOperation(app.getSession(), backupOperation, input);
  app.turnPage(2);
  await app.closePdf();
  const [{ outcome }] = getOperations(app.getSession(), backupOperation);
  expect(app.getGeneration()).toBe(outcome.summary.sourceGeneration);
});
