import { render, screen } from '@testing-library/react-native';
import { SessionContext } from '../../hooks/session/use-session';
import { createStore } from '../../services/store';
import { ViewOnlyNotice } from './ViewOnlyNotice';

test.each([
  ['newerVersion', false, /Update Keepstick to change it/],
  ['backup', true, /^This is a backup/],
  [null, true, /^This drive is read-only/],
])('reason %s with isDriveReadOnly %s shows %s', async (reason, isDriveReadOnly, expectedText) => {
  const vault = { getViewOnlyReason: () => reason, subscribe: () => () => undefined };
  render(
    <SessionContext value={{ vault, isDriveReadOnly: createStore(isDriveReadOnly) }}>
      <ViewOnlyNotice />
    </SessionContext>,
  );
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
