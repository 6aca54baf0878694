import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderUnlockedApp } from '../../../test/android/render-android-app';
import { fillField, pressButton } from '../../../test/android/screen-actions';
import { TEST_PASSWORD } from '../../../test/support/create-test-vault';
import { createDeferred } from '../../../test/support/start-test-app';
import { StorageError } from '../../ports/storage-error';

test('a change that fails after Back is reported, and leaves fingerprint unlock on', async () => {
  // Each sheet warns that its scroll view has no native handle.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const findToggle = (checked: boolean) =>
    screen.findByRole('switch', { name: 'Fingerprint unlock', checked });
  const { session, navigation } = await renderUnlockedApp();
  await act(async () => navigation.navigate('Settings'));
  fireEvent.press(await findToggle(false));
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Confirm');
  await findToggle(true);

  const failure = createDeferred<Error>();
  session.vault.changePassword = async () => Promise.reject(await failure.promise);
  await pressButton('Change password');
  for (const label of ['Current password', 'New password', 'Confirm new password']) {
    await fillField(label, TEST_PASSWORD);
  }
  await pressButton('Change password');
  await pressButton('Back');
  failure.resolve(new StorageError('readOnly', 'EROFS'));

  await screen.findByText('The password change did not finish. This drive is read-only.');
  await findToggle(true);
});
