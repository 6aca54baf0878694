import assert from 'node:assert/strict';

import { LANGUAGES } from '../../../src/lib/language';
import { support } from '../../../src/messages/catalogs/en/support';
import type { SettingsStore } from '../../../src/ports/settings-store';
import { AUTOMATIC_CHECK_IDS } from '../../../src/services/self-test/check-list';
import { SAMPLE_TEXT } from '../../../src/services/self-test/samples';
import { createErrorLogStore } from '../../../src/services/session/device-settings';
import { colors } from '../../../src/theme';
import { FakeFileSystem } from '../../android/fake-file-system';
import { phone } from '../../android/fake-phone';
import { createTakeoutParts, TAKEOUT_SUMMARY } from '../../support/create-takeout';
import { TEST_PASSWORD } from '../../support/create-test-vault';
import { createZip } from '../../support/create-zip';
import { readMessages } from '../../support/message-catalogs';
import type { AppScreen } from './app-screen';
import type { RunningApp } from './start-app';

interface FlowContext {
  readonly app: RunningApp;
  readonly screen: AppScreen;
  readonly files: Readonly<Record<string, Uint8Array>>;
}

const PHOTO_LABEL = 'Photo, 30 December 2023, Lisbon';
const ENGINE_ERROR_CODE = /^(Range|Reference|Syntax|Type)Error$/;

const listTempFiles = () =>
  phone.native.privateStorage.listFilePaths().filter((path) => path.startsWith('cache/temporary/'));

/** Makes a new drive the answer of the directory picker. */
function addPickedDrive(volumeId: string): FakeFileSystem {
  const drive = Object.assign(new FakeFileSystem('volume', volumeId), { isListed: false });
  phone.native.fileSystems.push(drive);
  phone.pickedTreeUri = drive.treeUri;
  return drive;
}

async function unlockVault(screen: AppScreen, password = TEST_PASSWORD) {
  await screen.findText('Vault locked');
  await screen.fillField('Password', password);
  await screen.pressButtons('Unlock');
}

async function searchVault(screen: AppScreen, text: string) {
  await screen.pressButtons('Search');
  await screen.fillField(/^Search/, text);
}

async function openPaper(screen: AppScreen, word: string, excerpt: string) {
  await searchVault(screen, word);
  await screen.tapView(
    `a result with "${excerpt}"`,
    ({ props, text }) => props.testID === 'paper-match' && text.includes(excerpt),
  );
}

/** Leaves the Viewer and Search. */
async function closeSearchResult(screen: AppScreen) {
  await screen.pressBack();
  await screen.pressButtons('Clear search');
  await screen.pressBack();
}

/** They run in this order in one process. Each ends in the Gallery. */
export const FLOWS: Record<string, (context: FlowContext) => Promise<void>> = {
  async 'starts with the styles that NativeWind compiled'({ screen }) {
    const { props } = await screen.findText('SanDisk USB drive');
    assert.equal(`#${(Number(props.color) & 0xffffff).toString(16)}`, colors.light.textPrimary);
  },

  async 'creates a vault'({ screen }) {
    await screen.pressButtons(/^SanDisk USB drive/, 'Create a vault');
    await screen.fillField('Vault name', 'Family');
    await screen.fillField('Password', TEST_PASSWORD);
    await screen.fillField('Confirm password', TEST_PASSWORD);
    await screen.pressControl('checkbox', /./);
    await screen.pressButtons('Create vault');
    await screen.findText('Your vault is empty');
    assert.ok(phone.native.drive.findPath('vault/header'), 'the drive has no header');
  },

  async 'imports a photo, a video and papers'({ screen, files }) {
    phone.pickedFiles = Object.entries(files).map(([name, bytes]) =>
      phone.createSourceFile(name, bytes),
    );
    await screen.pressButtons('Add', 'Import files');
    await screen.findText(`${phone.pickedFiles.length} files imported`);
    await screen.pressButtons('Done');
  },

  async 'finds the photo by its place and month, and shows it upright'({ app, screen }) {
    await searchVault(screen, 'Lisbon December 2023');
    await screen.findText('1 result');
    await screen.pressButtons(PHOTO_LABEL);
    await screen.waitUntil('the full-size photo', () => app.imageSizes.includes('600x900'));
    await closeSearchResult(screen);
  },

  async 'follows the system into each language, with its plural rules'({ screen }) {
    await searchVault(screen, 'Lisbon');
    for (const language of LANGUAGES) {
      phone.setLanguages([language]);
      const key = `search.results.count_${new Intl.PluralRules(language).select(1)}`;
      await screen.findText(readMessages(language).get(key)!.replace('{{count}}', '1'));
    }
    phone.setLanguages(['de-DE']);
    await screen.fillField('Suche', 'Oktober 2023');
    await screen.findText('Keine Ergebnisse');
    await screen.fillField('Suche', 'Dezember 2023');
    await screen.findView(
      'the German tile',
      ({ props }) => props.accessibilityLabel === 'Foto, 30. Dezember 2023, Lisbon',
    );
    phone.setLanguages(['en-GB']);
    await screen.pressButtons('Clear search');
    await screen.pressBack();
  },

  async 'streams the video to its player'({ app, screen, files }) {
    await screen.pressButtons(/^Video, /);
    const content = await screen.waitUntil('playback', () => app.playedContents[0]);
    assert.deepEqual(content, new Uint8Array(files['Harbour.mp4']!));
    await screen.pressBack();
  },

  async 'finds a word in a PDF, and opens its page'({ screen }) {
    await openPaper(screen, 'notary', 'by the notary');
    await screen.findText('Page 2 of 2');
    assert.equal(listTempFiles().length, 1);
    await closeSearchResult(screen);
    await screen.waitUntil('no temporary file', () => listTempFiles().length === 0);
  },

  async 'finds a word in a .docx file, and reads it'({ screen }) {
    await openPaper(screen, 'zurich', 'Zürich invoice');
    await screen.findView(
      'the highlight',
      ({ props, text }) => props.testID === 'text-match' && text === 'Zürich',
    );
    await closeSearchResult(screen);
  },

  async 'reads Markdown in UTF-16'({ screen }) {
    await openPaper(screen, 'warranty', 'ends in May');
    await screen.findText('Service');
    await screen.findText('The warranty ends in May.');
    await closeSearchResult(screen);
  },

  async 'reads CSV in Windows-1252'({ screen }) {
    await openPaper(screen, 'large', 'Café; large');
    await screen.findText('3,50');
    await screen.findText('Café; large');
    await closeSearchResult(screen);
  },

  async 'locks, refuses a wrong password, and unlocks'({ screen }) {
    await screen.pressButtons('Lock vault');
    await unlockVault(screen, 'not the password');
    await screen.findText('File damaged or wrong password');
    await unlockVault(screen);
    await screen.findView('the tile', ({ props }) => props.accessibilityLabel === PHOTO_LABEL);
  },

  async 'locks on an unplug, and opens again'({ screen }) {
    phone.native.pullDrive();
    await screen.findText('Drive removed. Plug it back in to continue.');
    await screen.waitUntil('no media URI', () => phone.native.mediaSizesByUri.size === 0);
    phone.native.setDriveMounted(true);
    await unlockVault(screen);
    await screen.findView('the tile', ({ props }) => props.accessibilityLabel === PHOTO_LABEL);
  },

  async 'exports every file unchanged'({ screen, files }) {
    const destination = addPickedDrive('EE00-0001');
    await screen.pressControl('checkbox', 'Select December 2023');
    await screen.pressButtons('Select all', 'Export', 'Save to a folder');
    await screen.findText(/files exported/);
    for (const [name, bytes] of Object.entries(files)) {
      assert.deepEqual(destination.findPath(name)?.bytes, new Uint8Array(bytes), name);
    }
    await screen.pressButtons('Clear selection');
  },

  async 'backs up to a file and to a drive'({ screen }) {
    addPickedDrive('EE00-0002');
    await screen.pressButtons('Menu', 'Backup', 'A file');
    await screen.fillField('Password', TEST_PASSWORD);
    await screen.pressButtons('Start backup');
    await screen.findText('File · 6 items · Verified');
    await screen.pressButtons('Another drive or folder');
    await screen.fillField('Password', TEST_PASSWORD);
    await screen.pressButtons('Start backup');
    await screen.findText('Drive · 6 items · Verified');
    await screen.pressButtons('Back');
  },

  async 'unpacks a Takeout of two ZIP files'({ screen }) {
    phone.pickedFiles = (await createTakeoutParts()).map((entries, partIndex) =>
      phone.createSourceFile(
        `takeout-00${partIndex + 1}.zip`,
        createZip(entries, { isZip64: partIndex > 0 }),
      ),
    );
    await screen.pressButtons('Add', 'Import files', /^Unpack/, 'Import');
    await screen.findText(TAKEOUT_SUMMARY);
    await screen.pressButtons('Done');
  },

  async 'passes Test this phone'({ screen }) {
    const sampleCenter = { origin: { x: 100, y: 100 }, size: { x: 100, y: 100 } };
    phone.faceFrames = [sampleCenter];
    phone.native.recognizedText = SAMPLE_TEXT;
    await screen.pressButtons('Menu', 'Settings', /^Test this phone/, 'Start test');
    await screen.findText(/^(No|\d+) tests? failed/);
    for (const checkId of AUTOMATIC_CHECK_IDS) {
      const labelPrefix = `${support.check[checkId]}: `;
      const row = await screen.findView(
        checkId,
        ({ props }) => props.testID === `check-${checkId}`,
      );
      const status = await screen.findView(labelPrefix, ({ props }) =>
        String(props.accessibilityLabel).startsWith(labelPrefix),
      );
      assert.equal(status.props.accessibilityLabel, `${labelPrefix}Passed`, row.text);
    }
  },

  // Storage errors are expected, because the unplug can interrupt background work.
  async 'has caught no error of a missing global or method'({ app }) {
    const errorLog = createErrorLogStore({
      getItem: async (key) => app.asyncStorageEntries.get(key) ?? null,
    } as SettingsStore);
    await errorLog.loadSettings();
    const { entries } = errorLog.getState();
    assert.deepEqual(
      entries.filter(({ code }) => ENGINE_ERROR_CODE.test(code)),
      [],
    );
    assert.deepEqual(app.errors, []);
  },
};
