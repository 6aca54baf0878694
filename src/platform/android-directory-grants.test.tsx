import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { FakeFileSystem } from '../../test/android/fake-file-system';
import { phone } from '../../test/android/fake-phone';
import { getSession, renderUnlockedApp } from '../../test/android/render-android-app';
import { pressButton, unlockThroughScreen } from '../../test/android/screen-actions';
import { addTestItems } from '../../test/support/create-test-vault';
import { App } from '../App';
import { describeRefusedDirectories } from '../messages/drive-messages';
import type { Platform } from '../ports/platform';
import { exportOperation, exportToDirectory } from '../services/export/export-to-directory';
import { deleteJournals, getJournalFiles } from '../services/operations/journal-files';
import { releaseUnusedGrants, retainGrants } from '../services/operations/operation-grants';
import { dismissOperation, getOperations } from '../services/operations/resumable-operations';
import { createAndroidPlatform } from './create-android-platform';

/** The next prompt returns the result's root. */
function addDirectory(volumeId = 'primary') {
  const directory = Object.assign(new FakeFileSystem('volume', volumeId), { isListed: false });
  phone.native.fileSystems.push(directory);
  phone.pickedTreeUri = directory.treeUri;
  return directory;
}

/** A journal of a locked vault, whose lines no session can read. */
const writeJournal = (platform: Platform, vaultId: string) =>
  getJournalFiles(platform, vaultId, vaultId).appendLines(`${vaultId}-operation`, ['ciphertext']);

async function startOperation(platform: Platform, vaultId: string) {
  const { uri } = (await platform.filePicker.pickDirectory())!;
  await writeJournal(platform, vaultId);
  await platform.temporaryGrants!.assignGrant(uri, `${vaultId}-operation`);
}

async function endOperation(platform: Platform, vaultId: string) {
  await deleteJournals(platform, vaultId);
  await releaseUnusedGrants(platform);
}

test('an import keeps its grant through a restart and "Delete originals?", and an export until it is dismissed', async () => {
  await renderUnlockedApp();
  const directory = addDirectory();
  directory.writeFile('a.txt', 'a');
  await pressButton('Add');
  await pressButton('Import a folder');
  await screen.findByText(describeRefusedDirectories(), { exact: false });
  await pressButton('Choose a folder');
  await screen.findByText('Delete originals from phone?');
  await act(async () => getSession().lockVault());
  await screen.findByText('Vault locked');
  screen.unmount();

  const platform = createAndroidPlatform();
  await releaseUnusedGrants(platform);
  expect(directory.isGranted).toBe(true);
  render(<App platform={platform} />);
  await unlockThroughScreen();
  await pressButton('Details');
  await pressButton('No, keep them');
  await waitFor(() => expect(directory.isGranted).toBe(false));

  const session = getSession();
  const items = await addTestItems(session.vault, [{}]);
  directory.freeBytes = 0;
  await exportToDirectory(session, { items, subfolders: [] });
  await releaseUnusedGrants(platform);
  expect(directory.isGranted).toBe(true);
  await dismissOperation(session, getOperations(session, exportOperation)[0].id);
  await waitFor(() =>
    expect([...phone.native.persistedUris]).toEqual([phone.native.drive.treeUri]),
  );
});

test("more imports than Android keeps grants do not prune the vault's", async () => {
  const platform = createAndroidPlatform();
  const location = (await platform.volumeMonitor.requestDirectory(null))!;
  for (let index = 0; index < 510; index++) phone.native.persistGrant(`content://a/tree/${index}`);
  for (const volumeId of ['0001', '0002', '0003']) {
    addDirectory(volumeId);
    await startOperation(platform, 'a');
    await endOperation(platform, 'a');
  }
  expect(await platform.volumeMonitor.getAccessState(location)).toBe('writable');
});

test("a grant lasts until every vault's operation has ended, and its record names no directory", async () => {
  const directory = addDirectory();
  for (const vaultId of ['a', 'b']) await startOperation(createAndroidPlatform(), vaultId);
  expect(await AsyncStorage.getItem('directory-grants')).not.toContain('primary');
  await endOperation(createAndroidPlatform(), 'b');
  expect(directory.isGranted).toBe(true);
  await endOperation(createAndroidPlatform(), 'a');
  expect(directory.isGranted).toBe(false);
});

test.each(['before', 'after', 'by an earlier release'])(
  'a directory that was granted for a vault or backup %s is never released',
  async (timing) => {
    const directory = addDirectory();
    if (timing === 'before') await createAndroidPlatform().volumeMonitor.requestDirectory(null);
    if (timing === 'by an earlier release') phone.native.persistGrant(directory.treeUri);
    await startOperation(createAndroidPlatform(), 'a');
    if (timing === 'after') await createAndroidPlatform().volumeMonitor.requestDirectory(null);
    await endOperation(createAndroidPlatform(), 'a');
    expect(directory.isGranted).toBe(true);
  },
);

test("a stored location that regains access through an import's prompt keeps it", async () => {
  const directory = addDirectory('0001');
  await startOperation(createAndroidPlatform(), 'a');
  const uri = directory.getUri(directory.root);
  await createAndroidPlatform().volumeMonitor.getAccessState({
    uri,
    label: 'Backup',
    kind: 'drive',
    volumeId: '0001',
  });
  await endOperation(createAndroidPlatform(), 'a');
  expect(directory.isGranted).toBe(true);
});

test('a grant waits for its operation, also if the process is killed before the assignment', async () => {
  const directory = addDirectory();
  const platform = createAndroidPlatform();
  await platform.filePicker.pickDirectory();
  await releaseUnusedGrants(platform);
  await writeJournal(platform, 'a');
  await releaseUnusedGrants(createAndroidPlatform());
  expect(directory.isGranted).toBe(true);
  await endOperation(createAndroidPlatform(), 'a');
  expect(directory.isGranted).toBe(false);
});

test('a source keeps its grant after its import and a restart, until it is forgotten', async () => {
  await renderUnlockedApp();
  const directory = addDirectory();
  directory.writeFile('a.txt', 'a');
  for (const label of ['Add', 'Import a folder', 'Choose a folder', 'Remember'])
    await pressButton(label);
  await waitFor(() => expect(getSession().vault.getIndex().sourceFiles).toHaveLength(1));
  await pressButton('No, keep them');
  await act(async () => getSession().lockVault());
  await screen.findByText('Vault locked');
  screen.unmount();

  directory.writeFile('b.txt', 'b');
  const platform = createAndroidPlatform();
  await releaseUnusedGrants(platform);
  render(<App platform={platform} />);
  await unlockThroughScreen();
  await screen.findByText(/^1 new in /);
  for (const label of ['Menu', 'Sources', /1 new file/, 'Forget this folder', 'Forget'])
    await pressButton(label);
  await waitFor(() => expect(directory.isGranted).toBe(false));
});

test('a directory that is a source of two vaults keeps its grant until both forget it', async () => {
  const platform = createAndroidPlatform();
  const directory = addDirectory();
  await startOperation(platform, 'first');
  for (const vaultId of ['first', 'second'])
    await retainGrants(platform, vaultId, [directory.treeUri]);
  await endOperation(platform, 'first');
  await retainGrants(platform, 'first', []);
  expect(directory.isGranted).toBe(true);
  await retainGrants(platform, 'second', []);
  expect(directory.isGranted).toBe(false);
});

test('a picked archive keeps its grant until its import ends', async () => {
  const platform = createAndroidPlatform();
  const uri = 'content://com.android.providers.downloads.documents/document/7';
  await writeJournal(platform, 'vault');
  await platform.temporaryGrants!.takeFileGrant(uri, 'vault-operation');
  await releaseUnusedGrants(createAndroidPlatform());
  expect(phone.native.persistedUris).toContain(uri);
  await endOperation(platform, 'vault');
  expect(phone.native.persistedUris).not.toContain(uri);
});

test("picking more archives than Android keeps grants does not prune the vault's", async () => {
  const platform = createAndroidPlatform();
  const location = (await platform.volumeMonitor.requestDirectory(null))!;
  for (let index = 0; index < 511; index++)
    phone.native.persistGrant(`content://a/document/${index}`);
  await platform.temporaryGrants!.takeFileGrant('content://a/document/511', 'vault-operation');
  expect(await platform.volumeMonitor.getAccessState(location)).toBe('writable');
});
