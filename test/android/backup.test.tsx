import { act, fireEvent, screen } from '@testing-library/react-native';
import { addTestItems, createTestBytes, TEST_PASSWORD } from '../support/create-test-vault';
import { phone } from './fake-phone';
import { renderUnlockedApp } from './render-android-app';
import { pressButton } from './screen-actions';

async function submitPassword() {
  fireEvent.changeText(await screen.findByLabelText('Password'), TEST_PASSWORD);
  await pressButton('Start backup');
}

test('both kinds of backup pass verification through the document provider', async () => {
  const { navigation, session } = await renderUnlockedApp();
  await act(() =>
    addTestItems(session.vault, [{ kind: 'other', content: createTestBytes(1_500_000) }]),
  );
  act(() => navigation.navigate('Backup'));

  await pressButton('A file');
  await submitPassword();
  await screen.findByText('File · 1 item · Verified');

  await pressButton('Another drive or folder');
  await pressButton('Use a new folder');
  await submitPassword();
  await screen.findByText('Drive · 1 item · Verified');
  // The item, and the pack with its seek table.
  expect(phone.native.drive.findPath('vault-backup/blobs')!.children!.size).toBe(2);
});
