import { RecordingPresets, useAudioRecorder, type RecordingOptions } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { useActivity } from '../../hooks/session/use-activity';
import { usePlatform } from '../../hooks/app/use-platform';
import { useToast } from '../../hooks/feedback/use-toast';
import { waitUntilSettled } from '../../lib/abort';
import { UserFacingError } from '../../messages/error-message';
import { t } from '../../messages/translate';

const LEVEL_COUNT = 36;
const POLL_INTERVAL_MS = 100;
const SILENCE_DB = -60;
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  isMeteringEnabled: true,
  directory: 'document',
  // ADTS has no index to write at the end, so the file of a killed process still plays.
  android: { extension: '.aac', outputFormat: 'aac_adts', audioEncoder: 'aac' },
};
/** expo-audio takes a 32-bit integer. This is 36 hours. */
const MAX_FILE_BYTES = 2 ** 31 - 1;
const INITIAL_METER = { elapsedMs: 0, levels: new Array<number>(LEVEL_COUNT).fill(0) };

export interface Microphone {
  /** Of the latest recording. */
  readonly status: 'starting' | 'recording' | 'paused' | 'stopping';
  readonly elapsedMs: number;
  /** Recent loudness from 0 to 1, oldest first. */
  readonly levels: readonly number[];
  /** Resolves to the recorded file's URI once `stopSignal` is aborted or the recorder fails. */
  readonly recordAudio: (stopSignal: AbortSignal) => Promise<string>;
  readonly togglePause: () => void;
  /** Clears the status and the meter for the next recording. */
  readonly resetState: () => void;
}

/**
 * Android's ADTS writer reports a size limit, but no failed write. Half of `freeBytes` is left for
 * the encrypted copy that is staged if the drive is absent.
 */
function limitFileSize(freeBytes: number | null): RecordingOptions {
  const maxFileSize = Math.min(MAX_FILE_BYTES, Math.floor((freeBytes ?? Infinity) / 2));
  return { ...RECORDING_OPTIONS, android: { ...RECORDING_OPTIONS.android, maxFileSize } };
}

/** expo-audio releases its recorder on unmount without finishing the file, so stop it first. */
export function useMicrophone(): Microphone {
  const { stagingStorage } = usePlatform();
  const { showError } = useToast();
  const [status, setStatus] = useState<Microphone['status']>('starting');
  const [meter, setMeter] = useState(INITIAL_METER);
  const onErrorRef = useRef<(() => void) | null>(null);
  const recorder = useAudioRecorder(RECORDING_OPTIONS, ({ hasError }) => {
    if (hasError) onErrorRef.current?.();
  });
  useActivity(status === 'recording');

  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setInterval(() => {
      const { durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      const level = Math.max(0, 1 - metering / SILENCE_DB);
      setMeter(({ elapsedMs, levels }) => ({
        elapsedMs: Math.max(elapsedMs, durationMillis),
        levels: [...levels.slice(1), level],
      }));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder, status]);

  async function recordUntilStopped(stopSignal: AbortSignal): Promise<void> {
    const failure = new Promise<void>((resolve) => (onErrorRef.current = resolve));
    recorder.record();
    setStatus('recording');
    await waitUntilSettled(failure, stopSignal);
    setStatus('stopping');
    if (!stopSignal.aborted) showError(new UserFacingError(t('capture.recorder.stoppedEarly')));
    // Android's ADTS writer can wait for one more frame before it stops, and a pause sends none.
    if (!recorder.isRecording) recorder.record();
  }

  async function recordAudio(stopSignal: AbortSignal): Promise<string> {
    await recorder.prepareToRecordAsync(limitFileSize(await stagingStorage.getFreeSpace()));
    // A recorder that failed to start cannot be prepared again until it is stopped.
    await recordUntilStopped(stopSignal).finally(() => recorder.stop());
    if (!recorder.uri) throw new Error('recorder.uri is empty after stop');
    return recorder.uri;
  }

  function togglePause(): void {
    const shouldPause = recorder.isRecording;
    if (shouldPause) recorder.pause();
    else recorder.record();
    setStatus(shouldPause ? 'paused' : 'recording');
  }

  function resetState(): void {
    setStatus('starting');
    setMeter(INITIAL_METER);
  }

  return { ...meter, status, recordAudio, togglePause, resetState };
}
