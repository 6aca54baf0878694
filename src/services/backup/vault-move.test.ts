import {
  createDriveLocation,
  startAppWithDrives,
} from '../../../test/support/start-app-with-drives';
import { flushPromises } from '../../../test/support/start-test-app';
import { waitWhileBackfillPaused } from '../preview/preview-backfill';
import { pauseBackfillDuringMove } from './vault-move';

test('background work waits after a move, until the user changes the vault', async () => {
  const app = await startAppWithDrives(1);
  const session = app.getSession();
  pauseBackfillDuringMove(session);
  await app.runOperation({ kind: 'restore', location: createDriveLocation('b') });
  const onResume = jest.fn();
  const waiting = waitWhileBackfillPaused(session, session.signal).then(onResume);
  await flushPromises();
  expect(onResume).not.toHaveBeenCalled();
  await app.addItems(1);
  await waiting;
});
