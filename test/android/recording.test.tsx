import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createAndroidPlatform } from '../../src/platform/create-android-platform';
import { pendingRecording } from '../../src/services/capture/capture-outcomes';
import { getOperations } from '../../src/services/operations/resumable-operations';
import {
  ADTS_FRAME_MS,
  createMp4,
  createMp4Header,
  createUnfinishedMp4,
} from '../support/create-media-files';
import { createNativeError } from './fake-file-system';
import { phone, resetPhone } from './fake-phone';
import { FakeRecorder } from './fake-players';
import { CameraView } from './FakeCameraView';
import { listJournalFiles, listPlaintextFiles, waitForSamples } from './recorded-files';
import { getSession, renderUnlockedApp } from './render-android-app';
import { fillField, pressButton, unlockThroughScreen, waitForContent } from './screen-actions';

const LOCK_TIMEOUT_MS = 300_000;
const VIDEO_PATH = 'files/Camera/video.mp4';
const CONTROLS = {
  audio: { routeName: 'Recorder', startLabel: 'Record' },
  video: { routeName: 'Camera', startLabel: 'Start recording' },
} as const;
const KINDS = ['audio', 'video'] as const;

const getItems = () => getSession().vault.getIndex().items;
const findEnabledButton = (name: string | RegExp) =>
  screen.findByRole('button', { name, disabled: false });

async function openRecordingScreen(kind: keyof typeof CONTROLS) {
  const { navigation } = await renderUnlockedApp();
  const { routeName, startLabel: name } = CONTROLS[kind];
  act(() => navigation.navigate(routeName, { folderId: null }));
  if (kind === 'video') fireEvent.press(await screen.findByRole('radio', { name: 'Video' }));
  await waitForContent(() => screen.queryByRole('button', { name, disabled: false }) !== null);
  return { navigation, button: screen.getByRole('button', { name }) };
}

async function startRecording(kind: keyof typeof CONTROLS) {
  const { button } = await openRecordingScreen(kind);
  fireEvent.press(button);
  await waitForSamples();
  return button;
}

function doubleTap(button: Awaited<ReturnType<typeof findEnabledButton>>) {
  fireEvent.press(button);
  fireEvent.press(button);
}

/** The new process gets a copy of the files, so it sees nothing that the old one does later. */
async function killAndUnlock() {
  const { native } = phone;
  resetPhone();
  for (const name of ['privateStorage', 'drive'] as const) {
    for (const path of native[name].listFilePaths()) {
      phone.native[name].writeFile(path, native[name].findPath(path)!.bytes);
    }
  }
  phone.native.drive.createDirectory('vault/blobs');
  screen.unmount();
  render(<App platform={createAndroidPlatform()} />);
  await unlockThroughScreen();
}

async function lockAndUnlock() {
  const session = getSession();
  act(() => session.lockVault());
  await unlockThroughScreen();
  await session.waitForUnlockedSession();
}

/** Returns whether the vault has locked. */
function advanceTime(durationMs: number) {
  const { monitor, signal } = getSession();
  const elapsedMs = phone.native.getElapsedMs() + durationMs;
  jest.spyOn(phone.native, 'getElapsedMs').mockReturnValue(elapsedMs);
  act(() => monitor.dispatchEvent('timerElapsed'));
  return signal.aborted;
}

describe('after the process is killed while recording', () => {
  test('audio is recovered with its type, name and duration', async () => {
    await startRecording('audio');
    await killAndUnlock();

    await screen.findByText('Recording recovered');
    expect(getItems()).toMatchObject([
      {
        kind: 'audio',
        mime: 'audio/aac',
        name: expect.stringMatching(/^Recording [\d-]{10} [\d.]{8}\.aac$/),
        durationMs: Math.round(100 * ADTS_FRAME_MS),
      },
    ]);
    expect(listPlaintextFiles()).toEqual([]);
  });

  test('the sheet returns after a lock, until it is answered', async () => {
    await startRecording('audio');
    await killAndUnlock();
    await screen.findByText('Recording recovered');

    await lockAndUnlock();
    await screen.findByText('Recording recovered');
    await pressButton('Not now');
    await waitFor(() => expect(listJournalFiles()).toEqual([]));
  });

  test('a video without an index is stored as a file, which the Viewer exports', async () => {
    await startRecording('video');
    const { bytes } = phone.native.privateStorage.findPath(VIDEO_PATH) ?? {};
    await killAndUnlock();

    await screen.findByText('Unfinished video kept');
    const [item] = getItems();
    expect(item).toMatchObject({
      kind: 'other',
      name: expect.stringMatching(/unfinished\)\.mp4$/),
    });
    expect([...(await getSession().vault.readItem(item))]).toEqual([...bytes]);
    expect(listPlaintextFiles()).toEqual([]);
    await pressButton('Open');
    await waitForContent(
      () => screen.queryByText('This unfinished video cannot be played') !== null,
    );
    await findEnabledButton('Export a copy');
  });

  test('a video whose muxer had written an index is recovered as a video', async () => {
    await startRecording('video');
    phone.native.privateStorage.writeFile(VIDEO_PATH, await createMp4());
    await killAndUnlock();

    await screen.findByText('Video recovered');
    expect(getItems()).toMatchObject([{ kind: 'video', durationMs: 2000 }]);
  });

  test('a video with only a header is reported, and is not an item', async () => {
    await startRecording('video');
    phone.native.privateStorage.writeFile(VIDEO_PATH, await createMp4Header(400_000));
    await killAndUnlock();

    await screen.findByText(/before anything was recorded/);
    expect([getItems(), listPlaintextFiles()]).toEqual([[], []]);
  });
});

test.each(KINDS)('double taps on Start and on Stop store one playable %s item', async (kind) => {
  const { button } = await openRecordingScreen(kind);
  doubleTap(button);
  await waitForSamples();
  expect(getItems()).toEqual([]);

  doubleTap(button);
  await waitFor(() => expect(listPlaintextFiles()).toEqual([]));
  expect(getItems()).toMatchObject([{ kind, durationMs: expect.any(Number) }]);
});

test.each(KINDS)('Back straight after the start of %s stores nothing', async (kind) => {
  const { navigation, button } = await openRecordingScreen(kind);
  fireEvent.press(button);
  act(() => navigation.goBack());

  await screen.findByText(/^No \w+ was captured/);
  expect([getItems(), listPlaintextFiles()]).toEqual([[], []]);
});

test.each(KINDS)('a screen that opens above the recording of %s saves it', async (kind) => {
  const { navigation, button } = await openRecordingScreen(kind);
  fireEvent.press(button);
  await waitForSamples();
  act(() => navigation.navigate('Folders'));

  await waitFor(() => expect(listPlaintextFiles()).toEqual([]));
  expect(getItems()).toMatchObject([{ kind }]);
});

test('a full phone is named as the reason that recording does not start', async () => {
  const { button } = await openRecordingScreen('audio');
  jest.spyOn(phone.native, 'writeRange').mockRejectedValue(createNativeError('driveFull'));
  fireEvent.press(button);

  await screen.findByText(/This phone has no free space/);
  await findEnabledButton('Record');
});

test('audio stops and is saved before it fills the phone', async () => {
  const { button } = await openRecordingScreen('audio');
  phone.native.privateStorage.freeBytes = 30_000;
  fireEvent.press(button);

  await screen.findByText(/^Recording stopped early/);
  await screen.findByLabelText('Name');
  expect(getItems()).toMatchObject([{ kind: 'audio' }]);
  expect(getItems()[0].sizeBytes).toBeLessThanOrEqual(15_000);
});

test('a microphone that failed to start records on the second attempt', async () => {
  const { button } = await openRecordingScreen('audio');
  jest.spyOn(FakeRecorder.prototype, 'record').mockImplementationOnce(() => {
    phone.native.privateStorage.writeFile('files/Audio/recording.aac', '');
    throw new Error('start failed');
  });
  fireEvent.press(button);
  await screen.findByText('No recording was captured. Try again.');

  await pressButton('Record');
  await pressButton('Stop');
  await screen.findByLabelText('Name');
  expect(getItems()).toMatchObject([{ kind: 'audio' }]);
});

test('what a failing camera has written is stored as a file', async () => {
  const { button } = await openRecordingScreen('video');
  jest.spyOn(CameraView.prototype, 'recordAsync').mockImplementationOnce(async () => {
    phone.native.privateStorage.writeFile(VIDEO_PATH, await createUnfinishedMp4());
    throw new Error('encoding failed');
  });
  fireEvent.press(button);

  await screen.findByText(/^The video was not finished/);
  expect(getItems()).toMatchObject([{ kind: 'other', mime: 'video/mp4' }]);
  expect(listPlaintextFiles()).toEqual([]);
});

describe('a typed name', () => {
  async function typeName() {
    fireEvent.press(await startRecording('audio'));
    await fillField('Name', 'Lullaby');
    await waitFor(() =>
      expect(getOperations(getSession(), pendingRecording)).toMatchObject([
        { outcome: { draft: { typedName: 'Lullaby' } } },
      ]),
    );
  }

  test.each([lockAndUnlock, killAndUnlock])(
    'is applied and shown after %p',
    async (interruptApp) => {
      await typeName();
      await interruptApp();
      await screen.findByText(/What you recorded was kept as .*Lullaby/);
      expect(getItems()).toMatchObject([{ name: 'Lullaby.aac' }]);
    },
  );

  test.each(['Save', 'Back'])('leaves nothing on the phone after %s', async (label) => {
    await typeName();
    await pressButton(label);
    await waitFor(() => expect(listJournalFiles()).toEqual([]));
    expect(getItems()).toMatchObject([{ name: 'Lullaby.aac' }]);
  });
});

describe('auto-lock', () => {
  test.each(KINDS)('waits while %s is recording', async (kind) => {
    await startRecording(kind);
    expect(advanceTime(10 * LOCK_TIMEOUT_MS)).toBe(false);
    expect(phone.native.isScreenKeptOn).toBe(true);
  });

  test('applies while a recording is paused, and saves it', async () => {
    await startRecording('audio');
    await pressButton('Pause');
    await pressButton('Resume');
    expect(advanceTime(LOCK_TIMEOUT_MS)).toBe(false);
    await pressButton('Pause');
    expect(advanceTime(LOCK_TIMEOUT_MS)).toBe(true);

    await waitFor(() => expect(listPlaintextFiles()).toEqual([]));
    await unlockThroughScreen();
    await waitFor(() => expect(getItems()).toMatchObject([{ kind: 'audio' }]));
  });

  test('applies while the name form is open', async () => {
    fireEvent.press(await startRecording('audio'));
    await screen.findByLabelText('Name');
    expect(advanceTime(LOCK_TIMEOUT_MS)).toBe(true);
  });
});
