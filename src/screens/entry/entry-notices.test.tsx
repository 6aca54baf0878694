import { act, render, screen } from '@testing-library/react-native';
import { createNativeError } from '../../../test/android/fake-file-system';
import { phone } from '../../../test/android/fake-phone';
import { renderUnlockedApp } from '../../../test/android/render-android-app';
import {
  fillField,
  pressButton,
  unlockThroughScreen,
  waitForContent,
} from '../../../test/android/screen-actions';
import { TEST_PASSWORD } from '../../../test/support/create-test-vault';
import { App } from '../../App';
import { createAndroidPlatform } from '../../platform/create-android-platform';
import { deleteDirectory } from '../../services/delete-directory';

/** A new platform gets a new controller, which has only what the phone and the drive store. */
function restartApp() {
  screen.unmount();
  render(<App platform={createAndroidPlatform()} />);
}

afterEach(() => jest.restoreAllMocks());

test('after a lock during Change password and a restart, Unlock says which password applies', async () => {
  const { session, navigation } = await renderUnlockedApp();
  jest.spyOn(session.vault, 'verifyPassword').mockImplementation(async () => {
    session.lockVault();
    return true;
  });
  await act(async () => navigation.navigate('ChangePassword'));
  await fillField('Current password', TEST_PASSWORD);
  for (const label of ['New password', 'Confirm new password'])
    await fillField(label, 'a new password');
  await pressButton('Change password');
  await screen.findByText(/^Your last password change did not finish/);

  restartApp();
  await screen.findByText(/^Your last password change did not finish/);
});

test('an interrupted erase is shown, and then its completion until OK is pressed', async () => {
  const { session } = await renderUnlockedApp();
  await session.vault.setEraseThreshold(5);
  await act(async () => session.lockVault());
  const deleteDocument = jest
    .spyOn(phone.native, 'deleteDocument')
    .mockRejectedValue(createNativeError('driveRemoved'));
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await screen.findByText(`Failed attempts: ${attemptCount} of 5`);
    if (attemptCount > 0) await screen.findByText('File damaged or wrong password');
    await fillField('Password', 'wrong');
    await pressButton('Unlock');
  }
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByText(/^The vault is being erased/)).toBeOnTheScreen();

  deleteDocument.mockRestore();
  restartApp();
  await screen.findByText('The vault was erased after too many failed attempts.');
  await pressButton('OK');
  await waitForContent(() => screen.queryByText(/erased/) === null);

  restartApp();
  await screen.findByRole('button', { name: 'SanDisk USB drive, No vault' });
  expect(screen.queryByText(/no longer holds/)).toBeNull();
});

test('a vault that has disappeared from its drive is reported until OK is pressed', async () => {
  const { session } = await renderUnlockedApp();
  await act(async () => phone.setAppState('background'));
  await act(async () => {
    await session.vault.close();
    await deleteDirectory(session.source.storage, 'vault');
    phone.setAppState('active');
  });
  await screen.findByText(/^SanDisk USB drive no longer holds your vault/);
  await pressButton('OK');
  await waitForContent(() => screen.queryByText(/no longer holds/) === null);
});

test('a file that the phone fails to delete is shown, locked and unlocked, until a retry succeeds', async () => {
  const queryNotice = () => screen.queryByText(/could not be deleted from this phone/);
  const { platform, session } = await renderUnlockedApp();
  await (await platform.tempFileStore.createFile('document.pdf')).close();
  const deleteDocument = jest
    .spyOn(phone.native, 'deleteDocument')
    .mockRejectedValue(createNativeError('ioError'));
  await act(async () => session.lockVault());
  await pressButton('Try again');
  await screen.findByText(/^They still cannot be deleted/);

  await unlockThroughScreen();
  await waitForContent(() => screen.queryByText('Lock and retry') !== null);
  expect(queryNotice()).not.toBeNull();

  deleteDocument.mockRestore();
  await pressButton('Lock and retry');
  await screen.findByText('Vault locked');
  await waitForContent(() => queryNotice() === null);
  expect(phone.native.privateStorage.listFilePaths().join()).not.toContain('document.pdf');
});
