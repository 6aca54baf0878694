import { createSharpMediaDecoder } from '../../cli/adapters/sharp-media-decoder';
import { zlibDecompressor } from '../../cli/adapters/zlib-decompressor';
import { readByteRange } from '../../src/lib/byte-io';
import type { SkiaApi } from '../../src/lib/media/enhance/enhance-shader';
import type { Diagnostics } from '../../src/ports/diagnostics';
import type { MediaDecoder } from '../../src/ports/media-decoder';
import type { StorageLocation } from '../../src/ports/volume-monitor';
import type { Instruction } from '../../src/services/self-test/check';
import type { CheckId } from '../../src/services/self-test/check-list';
import { createPhoto, createSolidImage, SAMPLE_TEXT } from '../../src/services/self-test/samples';
import { SelfTestController, type Probe } from '../../src/services/self-test/self-test-controller';
import { SessionController } from '../../src/services/session/session-controller';
import { createFakePlatform } from '../fakes/fake-platform';
import { createFakeTextRecognizer } from '../fakes/fake-text-recognizer';
import { DRIVE_LOCATION } from '../fakes/fake-volume-monitor';

/** A fake phone on which every check passes. Replace a member of the result to inject a fault. */
export function startSelfTest(skia = {} as SkiaApi) {
  const sharpDecoder = createSharpMediaDecoder();
  const mediaDecoder: MediaDecoder = {
    encodeJpeg: sharpDecoder.encodeJpeg,
    async decodeImage(source, options) {
      if ('bytes' in source) return sharpDecoder.decodeImage(source, options);
      const content = platform.mediaUriProvider.contents.get(source.uri)!;
      const bytes = await readByteRange(content, 0, content.sizeBytes);
      return options.kind === 'photo'
        ? sharpDecoder.decodeImage({ bytes }, options)
        : createSolidImage(4, 4);
    },
  };
  const diagnostics: Diagnostics = {
    getSystemInfo: () => ({ model: 'Fake' }),
    listProcessExits: async () => [],
    countCacheFiles: async () => platform.tempFileStore.files.size,
    hasPathDocumentIds: async () => true,
  };
  const platform = createFakePlatform({
    mediaDecoder,
    diagnostics,
    decompressor: { ...zlibDecompressor },
    faceDetector: {
      minFaceShare: 0.1,
      detectFaces: async () => [{ x: 0.3, y: 0.3, w: 0.4, h: 0.4 }],
    },
    textRecognizer: createFakeTextRecognizer(() => SAMPLE_TEXT),
  });
  const { appLifecycle, volumeMonitor } = platform;
  const sessionController = new SessionController(platform, async () => {});
  const environment = {
    platform,
    sessionController,
    skia,
    getFingerprintPromptTitle: () => 'Test',
  };
  const controller = new SelfTestController(environment);

  const views = {
    async mountProbe({ request, onComplete, onError }: Probe) {
      if (request.kind !== 'camera') return onComplete();
      await request.verifyPhoto(await createPhoto(sharpDecoder)).then(onComplete, onError);
    },
  };
  const user: Record<Instruction, () => unknown> = {
    leaveApp() {
      appLifecycle.emitEvent('background');
      setImmediate(() => {
        appLifecycle.advanceTime(2000);
        appLifecycle.emitEvent('foreground');
      });
    },
    unplugDrive: () => volumeMonitor.setPlugged(false),
    replugDrive: () => volumeMonitor.setPlugged(true),
  };
  controller.probe.subscribe(() => {
    const probe = controller.probe.getState();
    if (probe) void views.mountProbe(probe);
  });
  controller.status.subscribe(() => {
    const { instruction } = controller.status.getState();
    if (instruction) setImmediate(user[instruction]);
  });
  controller.openScreen();

  async function runChecks(
    checkIds: readonly CheckId[],
    location: StorageLocation = DRIVE_LOCATION,
  ) {
    await controller.runChecks(checkIds, location);
    return controller.record.getState().results;
  }

  return {
    ...platform,
    drive: volumeMonitor.drive,
    environment,
    controller,
    views,
    user,
    runChecks,
  };
}

export type SelfTestFixture = ReturnType<typeof startSelfTest>;
