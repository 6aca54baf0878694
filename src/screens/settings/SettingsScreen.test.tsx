import { act, screen } from '@testing-library/react-native';
import { createNativeError } from '../../../test/android/fake-file-system';
import { phone } from '../../../test/android/fake-phone';
import { renderUnlockedApp } from '../../../test/android/render-android-app';
import { fillField, pressButton, unlockThroughScreen } from '../../../test/android/screen-actions';
import { addTestItems, TEST_PASSWORD } from '../../../test/support/create-test-vault';
import { createDeferred } from '../../../test/support/start-test-app';
import { SessionController } from '../../services/session/session-controller';

// Each sheet warns that its scroll view has no native handle.
beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

/** The vault holds two items of 1 kB. */
async function renderSettings(freeBytes = 8e9) {
  const app = await renderUnlockedApp();
  const content = new Uint8Array(1000);
  await addTestItems(app.session.vault, [{ content }, { content }]);
  phone.native.drive.freeBytes = freeBytes;
  await act(async () => app.navigation.navigate('Settings'));
  return app;
}

async function submitDeletion(password = TEST_PASSWORD, confirmation = 'DELETE') {
  await fillField('Password', password);
  await fillField('Type DELETE to confirm', confirmation);
  await pressButton('Delete vault for good');
}

test.each([
  [6000, '6 kB free', 25, false],
  [100, '100 B free', 95, true],
])('the capacity bar with %i bytes free', async (freeBytes, freeText, percent, hasWarning) => {
  await renderSettings(freeBytes);
  await screen.findByText(freeText);
  expect(screen.getByText('2 kB used')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: percent });
  expect(screen.queryByText(/^Space is running out/) !== null).toBe(hasWarning);
});

test('About says that a vault opens on another phone or on a computer', async () => {
  await renderSettings();
  await pressButton('About');
  await screen.findByText(/also opens on another phone .* or on a computer/);
});

test('a new name survives a lock, and is neither shown while locked nor stored in settings', async () => {
  const { platform, session } = await renderSettings();
  await pressButton('Name, Family');
  await fillField('Vault name', ' ');
  await pressButton('Rename');
  await screen.findByText('Enter a name for the vault.');
  await fillField('Vault name', ' Tax papers ');
  await pressButton('Rename');
  await screen.findByRole('button', { name: 'Name, Tax papers' });

  await act(async () => session.lockVault());
  await screen.findByText('Vault locked');
  expect(screen.queryByText(/Tax papers/)).toBeNull();
  await unlockThroughScreen();
  await screen.findAllByText('Tax papers');
  for (const key of await platform.settingsStore.getAllKeys()) {
    expect(await platform.settingsStore.getItem(key)).not.toMatch(/Tax papers|Family/);
  }
});

describe('Delete vault', () => {
  test('counts the items without a backup, and needs the password and the typed word', async () => {
    await renderSettings();
    phone.native.drive.writeFile('vault/notes.txt', 'foreign');
    await pressButton('Delete vault');
    await screen.findByText('2 items have no verified backup.');
    await submitDeletion(TEST_PASSWORD, 'yes');
    await screen.findByText('Type the word DELETE.');
    await submitDeletion('wrong');
    await screen.findByText('Wrong password.');

    await submitDeletion();
    await screen.findByRole('button', { name: 'SanDisk USB drive, No vault' });
    expect(screen.getByText('The vault was deleted.')).toBeOnTheScreen();
    expect(phone.native.drive.listFilePaths()).toEqual(['vault/notes.txt']);
  });

  test('an interrupted deletion is worded as one, and completes', async () => {
    await renderSettings();
    await pressButton('Delete vault');
    const deleteDocument = jest
      .spyOn(phone.native, 'deleteDocument')
      .mockRejectedValue(createNativeError('driveRemoved'));
    await submitDeletion();
    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.getByText(/^The vault is being deleted\./)).toBeOnTheScreen();

    deleteDocument.mockRestore();
    await pressButton('Try again');
    await screen.findByText('The vault was deleted.');
  });

  test('Back while the password is verified cancels it', async () => {
    const deleteVault = jest.spyOn(SessionController.prototype, 'deleteVault');
    const { session } = await renderSettings();
    const verification = createDeferred<boolean>();
    session.vault.verifyPassword = () => verification.promise;
    await pressButton('Delete vault');
    await submitDeletion();
    await pressButton('Back');
    verification.resolve(true);
    await expect(deleteVault.mock.results[0].value).rejects.toMatchObject({ name: 'AbortError' });
    expect(session.signal.aborted).toBe(false);
  });

  test('is refused after a move once an item has been added', async () => {
    const { platform, session, navigation } = await renderSettings();
    const nextLocation = platform.volumeMonitor.getPhoneLocation('Phone storage');
    await act(async () => navigation.navigate('DeleteVault', { nextLocation }));
    await screen.findByRole('button', { name: 'Delete vault for good', disabled: false });
    await addTestItems(session.vault, [{}]);
    await screen.findByText(/^Items were added after the move/);
    expect(screen.getByRole('button', { name: 'Delete vault for good' })).toBeDisabled();
  });
});
