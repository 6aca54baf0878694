import { act, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { FakeFileSystem } from '../../../test/android/fake-file-system';
import { phone } from '../../../test/android/fake-phone';
import { getSession, renderUnlockedApp } from '../../../test/android/render-android-app';
import {
  createVaultThroughScreens,
  fillField,
  pressButton,
  unlockThroughScreen,
  waitForContent,
} from '../../../test/android/screen-actions';
import { App } from '../../App';
import { createScopedStorage } from '../../lib/scoped-storage';
import { backUpToDrive } from '../../lib/vault';
import { createAndroidPlatform } from '../../platform/create-android-platform';

// Each sheet warns that its scroll view has no native handle.
beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

function restartApp() {
  screen.unmount();
  render(<App platform={createAndroidPlatform()} />);
}

/** Makes the system's next directory prompt return `path`. */
function pickDirectory(path: string, drive = phone.native.drive) {
  const entry = drive.getEntry(drive.createDirectory(path));
  jest.spyOn(phone.native, 'getTreeRoot').mockResolvedValueOnce(entry);
}

async function switchVault() {
  await act(async () => getSession().lockVault());
  await pressButton('Switch vault');
}

async function submitWrongPassword() {
  await fillField('Password', 'wrong');
  await pressButton('Unlock');
  await screen.findByText('File damaged or wrong password');
}

/** Writes a backup to a second drive as another device would, without telling this phone. */
async function renderAppWithBackup(directoryName: string) {
  const { platform, session } = await renderUnlockedApp();
  const drive = new FakeFileSystem('volume', 'EF56-7890');
  phone.native.fileSystems.push(drive);
  phone.pickedTreeUri = drive.treeUri;
  const { volumeMonitor } = platform;
  const storage = volumeMonitor.openStorage(await volumeMonitor.requestDirectory(null));
  const context = { signal: session.signal, reportProgress() {} };
  await backUpToDrive(session.vault, createScopedStorage(storage, directoryName), null, context);
  await switchVault();
  await pressButton('SanDisk USB drive (EF56-7890), Tap to allow access');
}

test('the picker and Unlock show the drive and the folder, and list each vault once', async () => {
  await renderUnlockedApp();
  for (const path of ['Anna/Private', 'Ben/Private']) {
    await switchVault();
    pickDirectory(path);
    await createVaultThroughScreens('Choose a folder');
  }
  await switchVault();
  pickDirectory('Ben/Private/vault');
  await pressButton('Choose a folder');
  await pressButton('Open vault');
  await unlockThroughScreen();
  await findButton('Lock vault');
  await switchVault();

  const rows = await screen.findAllByRole('button', { name: /Has a vault/ });
  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    'SanDisk USB drive / Ben / Private / vault, Has a vault',
    'SanDisk USB drive / Anna / Private, Has a vault',
    'SanDisk USB drive, Has a vault',
  ]);
  await pressButton(/Anna/);
  await pressButton('Open vault');
  await screen.findByText('Vault locked');
  expect(screen.getByText('SanDisk USB drive / Anna / Private')).toBeOnTheScreen();
});

test('the picker shows a vault in phone storage', async () => {
  render(<App platform={createAndroidPlatform()} />);
  await createVaultThroughScreens('Use phone storage');
  await switchVault();
  await pressButton('Use phone storage, Has a vault');
  await pressButton('Open vault');
  await screen.findByText('Phone storage');
});

test('a backup is labelled once the phone knows it, and a wrong password hints at the older one', async () => {
  await renderAppWithBackup('vault');
  await pressButton('Open vault');
  await submitWrongPassword();
  await screen.findByText(/^If this is a backup, it may have an older password/);
  expect(screen.queryByText('Backup')).toBeNull();

  await unlockThroughScreen();
  await screen.findByText('This is a backup, so it is view-only.');
  await getSession().vault.waitUntilLoaded();
  await switchVault();
  await findButton('SanDisk USB drive (EF56-7890), Backup');

  restartApp();
  await screen.findByText('Backup');
  await submitWrongPassword();
  await screen.findByText(/^This is a backup\. .* try the older one\.$/);

  await pressButton('Switch vault');
  await pressButton('SanDisk USB drive (AB12-CD34), Has a vault');
  await pressButton('Open vault');
  await submitWrongPassword();
  expect(screen.queryByText(/backup/i)).toBeNull();
});

test('every copy on a drive is offered, and the chosen one reopens after a restart', async () => {
  await renderAppWithBackup('vault-backup');
  await screen.findByText('Choose a vault');
  await pressButton('SanDisk USB drive / vault-backup');
  await pressButton('Open vault');
  await unlockThroughScreen();
  await screen.findByText('This is a backup, so it is view-only.');

  restartApp();
  await screen.findByText('SanDisk USB drive / vault-backup');
  await pressButton('Switch vault');
  await findButton('SanDisk USB drive / vault-backup, Backup');
  await findButton('SanDisk USB drive (EF56-7890), No vault');
});

describe('revoked access names the folder', () => {
  const MESSAGE = 'Keepstick no longer has access to SanDisk USB drive / Private. Choose it again.';

  beforeEach(async () => {
    pickDirectory('Private');
    await renderUnlockedApp();
    phone.native.drive.isGranted = false;
    restartApp();
    await screen.findByText(MESSAGE);
  });

  test('and the notice clears when access is granted again', async () => {
    await findButton(/Tap to allow access/);
    phone.native.drive.isGranted = true;
    pickDirectory('Private');
    await pressButton('Choose a folder');
    await screen.findByText('Vault found');
    expect(screen.queryByText(MESSAGE, { includeHiddenElements: true })).toBeNull();
  });

  test('and a dismissed notice does not return at the next start', async () => {
    await pressButton('OK');
    await waitForContent(() => screen.queryByText(MESSAGE) === null);
    restartApp();
    await findButton(/Tap to allow access/);
    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});

test('Switch vault can be cancelled, also after Create vault and with the back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { navigation } = await renderUnlockedApp();
  await act(async () => navigation.navigate('Settings'));
  for (const name of ['Switch vault', 'Use phone storage', 'Create a vault', 'Back', 'Cancel']) {
    await pressButton(name);
  }
  await screen.findByText('Vault locked');

  addEventListener.mockClear();
  await pressButton('Switch vault');
  await waitForContent(() => addEventListener.mock.calls.length > 0);
  await act(async () => addEventListener.mock.lastCall[1]());
  await unlockThroughScreen();
  await findButton('Lock vault');
});
