import { throwIfAborted, waitUntilSettled } from '../../lib/abort';
import { runAndClose } from '../../lib/byte-io';
import { assertEqual, assertThrows } from '../../lib/contracts/contract';
import { ignoreExpectedError } from '../../lib/error-log';
import type { LifecycleEvent } from '../../ports/app-lifecycle';
import { KEY_BYTES } from '../../ports/sodium-api';
import { isStorageError } from '../../ports/storage-error';
import type { Unsubscribe } from '../../ports/unsubscribe';
import type { AccessState } from '../../ports/volume-monitor';
import { createRandomBytes, measureDuration, type Check, type CheckContext } from './check';
import { createFailure, skipCheck } from './check-result';
import { decodeSample } from './media-checks';
import { writeSampleFile } from './storage-checks';

/** A vault's id is a UUID, so this cannot replace a vault's key. */
const TEST_KEY_ID = 'self-test';
const BACKGROUND_TIMER_MS = 100;
/** A shorter absence says nothing about the timer. */
const MIN_BACKGROUND_MS = 1000;

async function waitForEvent(
  signal: AbortSignal,
  subscribe: (onEvent: () => void) => Unsubscribe,
): Promise<void> {
  let unsubscribe: Unsubscribe | undefined;
  await waitUntilSettled(
    new Promise<void>((resolve) => (unsubscribe = subscribe(resolve))),
    signal,
  );
  unsubscribe?.();
  throwIfAborted(signal);
}

function waitForLifecycleEvent(
  { platform, signal }: CheckContext,
  expectedEvent: LifecycleEvent,
): Promise<void> {
  return waitForEvent(signal, (onEvent) =>
    platform.appLifecycle.subscribe((event) => event === expectedEvent && onEvent()),
  );
}

/** Does not poll, because the lock depends on the same events. */
function waitForAccessState(
  { platform, location, signal }: CheckContext,
  expectedState: AccessState,
): Promise<void> {
  const { volumeMonitor } = platform;
  return waitForEvent(signal, (onEvent) =>
    volumeMonitor.subscribe(() => {
      volumeMonitor
        .getAccessState(location)
        .then((state) => state === expectedState && onEvent(), ignoreExpectedError);
    }),
  );
}

export const GUIDED_CHECKS = {
  async fingerprint({ platform, sessionController, getFingerprintPromptTitle }) {
    const title = getFingerprintPromptTitle();
    const keyStore = platform.biometricKeyStore;
    if ((await keyStore.getAvailability()) !== 'available') skipCheck('noFingerprint');
    // `storeKey` would hide an enrolment change that has destroyed the vaults' keys.
    await sessionController.fingerprint.checkEnrolment();
    const expectedKey = createRandomBytes(platform, KEY_BYTES);
    try {
      if (!(await keyStore.storeKey(TEST_KEY_ID, expectedKey, title))) skipCheck('cancelled');
      const result = await keyStore.readKey(TEST_KEY_ID, title);
      if (result.status === 'cancelled') skipCheck('cancelled');
      if (result.status !== 'success') throw createFailure(result.status);
      assertEqual(result.key, expectedKey, 'key');
    } finally {
      await keyStore.deleteKey(TEST_KEY_ID);
    }
  },

  async camera({ platform, runProbe }) {
    if (!(await platform.device.requestPermission('camera'))) skipCheck('permissionDenied');
    await runProbe({
      kind: 'camera',
      async verifyPhoto(bytes) {
        const image = await decodeSample(platform, { bytes }, 'photo').finally(() => bytes.fill(0));
        image.pixels.fill(0);
      },
    });
  },

  /** A lock needs the background event, and a timer that fires in the background. */
  async background(context) {
    const { platform } = context;
    context.showInstruction('leaveApp');
    await waitForLifecycleEvent(context, 'background');
    let hasTimerFired = false;
    const cancelTimer = platform.appLifecycle.startTimer(BACKGROUND_TIMER_MS, () => {
      hasTimerFired = true;
    });
    const durationMs = await measureDuration(platform, () =>
      waitForLifecycleEvent(context, 'foreground'),
    ).finally(cancelTimer);
    if (!hasTimerFired && durationMs >= MIN_BACKGROUND_MS) throw createFailure('timerSuspended');
  },

  /** Holds a reader across the unplug, as a paused video does. */
  async unplug(context) {
    if (context.location.volumeId === null) skipCheck('noDrive');
    const { openFile, verifyContent } = await writeSampleFile(context);
    await runAndClose(await openFile(), async (file) => {
      await verifyContent(file);
      context.showInstruction('unplugDrive');
      await waitForAccessState(context, 'driveRemoved');
      const error = await assertThrows(() => verifyContent(file), 'read after the unplug');
      if (!isStorageError(error, 'driveRemoved')) throw error;
    });
    context.showInstruction('replugDrive');
    await waitForAccessState(context, 'writable');
    await runAndClose(await openFile(), verifyContent);
  },
} satisfies Record<string, Check>;
