import { createMemoryReader } from '../../src/lib/byte-io';
import { capturePhoto } from '../../src/services/capture/save-capture';
import { startRecording } from '../../src/services/capture/start-recording';
import { createFakePlatform } from '../fakes/fake-platform';
import { RECORDER_FILE_URI } from '../fakes/fake-temp-file-store';
import { createAdts, createMp4 } from './create-media-files';
import { createTestBytes } from './create-test-vault';
import { createDeferred, flushPromises, startTestApp } from './start-test-app';

export const captureContents = {
  photo: createTestBytes(3000),
  audio: new Uint8Array(createAdts(8)),
};
beforeAll(async () => void (captureContents.video = new Uint8Array(await createMp4())));

export function createCapturePlatform() {
  const platform = createFakePlatform({
    sourceReader: {
      openRandomAccess: async (uri) => createMemoryReader(platform.tempFileStore.files.get(uri)),
    },
    mediaDecoder: {
      decodeImage: async () => {
        const size = { width: 8, height: 8, sourceWidth: 80, sourceHeight: 80 };
        return { ...size, pixels: createTestBytes(8 * 8 * 4) };
      },
      encodeJpeg: async () => createTestBytes(100),
    },
  });
  return platform;
}

/** A capture in progress: the camera or microphone has not delivered its content yet. */
export async function startCapture(
  kind,
  { isDeviceStuck = false, content = captureContents[kind] } = {},
) {
  const app = await startTestApp(createCapturePlatform());
  const { platform } = app;
  const session = await app.unlockVault();
  const folderId = await session.vault.ensureFolderPath(null, ['Secret folder']);
  const target = { kind, folderId, tracedItemId: null };
  const delivery = createDeferred();
  const deliverContent = () => delivery.resolve(kind === 'photo' ? content : RECORDER_FILE_URI);
  const recordFile = (stopSignal) => {
    platform.tempFileStore.files.set(RECORDER_FILE_URI, content);
    if (!isDeviceStuck) stopSignal.addEventListener('abort', deliverContent);
    return delivery.promise;
  };
  const result =
    kind === 'photo'
      ? capturePhoto(platform, session, target, () => delivery.promise)
      : startRecording(platform, session, target, recordFile).result;
  await flushPromises();
  const finishCapture = () => {
    deliverContent();
    return result;
  };
  return { ...app, session, folderId, result, finishCapture };
}
