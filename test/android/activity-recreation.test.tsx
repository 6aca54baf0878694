import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createDeferred } from '../support/start-test-app';
import { phone } from './fake-phone';
import { renderUnlockedApp } from './render-android-app';
import { unlockThroughScreen } from './screen-actions';

test("a new activity waits for the previous one's lock, and keeps its files", async () => {
  const { platform, session } = await renderUnlockedApp();
  const { privateStorage } = phone.native;
  const save = createDeferred();
  session.addLockHandler(() => save.promise);
  privateStorage.writeFile('cache/Camera/video.mp4', 'video');

  screen.unmount();
  render(<App platform={platform} />);
  await unlockThroughScreen();
  expect(privateStorage.listFilePaths()).toContain('cache/Camera/video.mp4');
  await screen.findByText('Saving your last changes first.');

  save.resolve();
  await screen.findByText('Your vault is empty');
});

test('shared files still wait in a new activity', async () => {
  const { platform, session } = await renderUnlockedApp();
  await act(async () => session.lockVault());
  await act(async () => phone.shareFiles([phone.createSourceFile('a.txt', Buffer.from('text'))]));
  await screen.findByText('1 file is waiting to be imported.');

  screen.unmount();
  render(<App platform={platform} />);
  await screen.findByText('Vault locked');
  expect(screen.getByText('1 file is waiting to be imported.')).toBeOnTheScreen();
});
