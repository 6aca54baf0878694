import { act, screen, waitFor } from '@testing-library/react-native';
import { describeRefusedDirectories } from '../../src/messages/drive-messages';
import { phone } from './fake-phone';
import { renderUnlockedApp } from './render-android-app';
import { pressButton } from './screen-actions';

const WARNING = /Never format a drive that holds a vault/;
const NO_DRIVE_MESSAGE = 'No USB drive detected. Plug one in or use phone storage.';

test('Unlock and the Location picker name a drive that Android cannot mount', async () => {
  await renderUnlockedApp();
  act(() => phone.native.setDriveMounted(false));
  await screen.findByText('Vault locked');
  act(() => phone.native.setUnmountableDriveAttached(true));
  await screen.findByText(WARNING);

  await pressButton('Switch vault');
  await screen.findByText(describeRefusedDirectories());
  await screen.findByText(WARNING);
  await waitFor(() => expect(screen.queryByText(NO_DRIVE_MESSAGE)).toBeNull());

  act(() => phone.native.setUnmountableDriveAttached(false));
  await screen.findByText(NO_DRIVE_MESSAGE);
  await waitFor(() => expect(screen.queryByText(WARNING)).toBeNull());
});
