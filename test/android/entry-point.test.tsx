import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { phone } from './fake-phone';
import { createVaultThroughScreens, unlockThroughScreen } from './screen-actions';

test('index.ts goes from the Location picker to the Gallery, and survives drive removal', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [appKey, getComponent] = registerComponent.mock.lastCall!;
  const Root = getComponent();
  expect(appKey).toBe('main');
  expect(new TextDecoder('utf-16be').decode(Uint8Array.of(0x51, 0x99))).toBe('写');

  render(<Root />);
  await createVaultThroughScreens(/^SanDisk USB drive/);
  const { native } = phone;
  expect(native.drive.listFilePaths()).toEqual(['vault/header', 'vault/index-0', 'vault/index-1']);

  act(() => native.setDriveMounted(false));
  await screen.findByText('Drive removed. Plug it back in to continue.');
  await waitFor(() => expect(native.handles.size).toBe(0));

  act(() => native.setDriveMounted(true));
  await unlockThroughScreen();
  await screen.findByText('Your vault is empty');
});
