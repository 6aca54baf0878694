import { act, screen } from '@testing-library/react-native';
import { addTestItems, createTestBytes, TEST_PASSWORD } from '../support/create-test-vault';
import { FakeFileSystem } from './fake-file-system';
import { phone } from './fake-phone';
import { getSession, renderUnlockedApp } from './render-android-app';
import { fillField, pressButton, unlockThroughScreen } from './screen-actions';

function addDrive(volumeId: string) {
  const drive = new FakeFileSystem('volume', volumeId);
  phone.native.fileSystems.push(Object.assign(drive, { isMounted: false, isListed: false }));
  return drive;
}

async function swapTo(drive: FakeFileSystem) {
  await act(async () => phone.native.setDriveMounted(false));
  Object.assign(phone.native, { drive });
  phone.pickedTreeUri = drive.treeUri;
  await act(async () => phone.native.setDriveMounted(true));
}

async function stageBackup(destinationName: string | RegExp) {
  const content = createTestBytes(1_500_000);
  await act(() => addTestItems(getSession().vault, [{ kind: 'other', content }]));
  for (const name of ['Menu', 'Backup', 'Back up by swapping drives', destinationName])
    await pressButton(name);
  await screen.findByText('This takes 2 swaps');
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Start backup');
  await screen.findByText('Plug in the backup drive');
}

test('a swap backup completes, and its update refuses another drive and can be cancelled', async () => {
  const { platform } = await renderUnlockedApp();
  const vaultDrive = phone.native.drive;
  await stageBackup('A new drive');
  await swapTo(addDrive('BBBB-BBBB'));
  await pressButton('Use this drive');
  await screen.findByText('Plug in the vault’s drive');
  await swapTo(vaultDrive);
  await unlockThroughScreen();
  await screen.findByText('1 item is on SanDisk USB drive, read back and checked.');
  await pressButton('Done');

  await stageBackup(/^SanDisk USB drive, Copies only/);
  const otherDrive = addDrive('CCCC-CCCC');
  await swapTo(otherDrive);
  await screen.findByText('This is a different drive');
  const listStagedFiles = () => platform.stagingStorage.listFiles('swap/blobs');
  // The new item, and the pack with its seek table.
  expect(await listStagedFiles()).toHaveLength(2);
  await pressButton('Cancel backup');
  await pressButton('Yes, cancel the backup');
  await screen.findByText('Drive removed. Plug it back in to continue.');
  await expect(listStagedFiles()).rejects.toMatchObject({ code: 'notFound' });
  expect(otherDrive.root.children!.size).toBe(0);
});
