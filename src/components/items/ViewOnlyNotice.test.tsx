import { render, screen } from '@testing-library/react-native';
import { SessionContext } from '../../hooks/session/use-session';
import { createStore } from '../../services/store';
import { ViewOnlyNotice } from './ViewOnlyNotice';

test.each([
  ['newerVersion', 'writable', /Update Keepstick to change it/],
  ['backup', 'readOnly', /^This is a backup/],
  ['backup', 'failing', /^This is a backup/],
  [null, 'readOnly', /^This drive is read-only/],
  ['readOnly', 'readOnly', /^This drive is read-only/],
  ['readOnly', 'failing', /^This drive keeps failing/],
])('reason %s with drive state %s shows %s', async (reason, driveState, expectedText) => {
  const vault = { getViewOnlyReason: () => reason, subscribe: () => () => undefined };
  const isDriveReadOnly = createStore(driveState === 'readOnly');
  render(
    <SessionContext value={{ vault, isDriveReadOnly, isDriveFailing: driveState === 'failing' }}>
      <ViewOnlyNotice />
    </SessionContext>,
  );
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
