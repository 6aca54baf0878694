import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { throwIfAborted } from '../../lib/abort';

const LEVEL_COUNT = 36;
const POLL_INTERVAL_MS = 100;
const SILENCE_DB = -60;
const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const INITIAL_METER = { elapsedMs: 0, levels: new Array<number>(LEVEL_COUNT).fill(0) };

export interface Microphone {
  readonly status: 'idle' | 'starting' | 'recording' | 'paused' | 'stopping';
  readonly elapsedMs: number;
  /** Recent loudness from 0 to 1, oldest first. */
  readonly levels: readonly number[];
  /** Resolves to the recorded file's URI after `stopRecording`, or after a recorder error. */
  readonly startRecording: () => Promise<string>;
  readonly stopRecording: () => void;
  readonly togglePause: () => void;
}

/** expo-audio releases its recorder on unmount without finishing the file, so stop it first. */
export function useMicrophone(): Microphone {
  const [status, setStatus] = useState<Microphone['status']>('idle');
  const [meter, setMeter] = useState(INITIAL_METER);
  const stopControllerRef = useRef<AbortController | null>(null);
  const stopRecording = (): void => stopControllerRef.current?.abort();
  const recorder = useAudioRecorder(RECORDING_OPTIONS, ({ hasError }) => {
    if (hasError) stopRecording();
  });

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

  async function startRecording(): Promise<string> {
    stopControllerRef.current = new AbortController();
    const { signal } = stopControllerRef.current;
    const stopRequest = new Promise((resolve) => signal.addEventListener('abort', resolve));
    setMeter(INITIAL_METER);
    setStatus('starting');
    try {
      await recorder.prepareToRecordAsync();
      const isEmpty = signal.aborted;
      recorder.record();
      setStatus('recording');
      await stopRequest;
      setStatus('stopping');
      // Android has paused the recorder if the app is in the background; it can still be stopped.
      await recorder.stop();
      if (isEmpty) throwIfAborted(signal);
      if (!recorder.uri) throw new Error('recorder.uri is empty after stop');
      return recorder.uri;
    } finally {
      setStatus('idle');
    }
  }

  function togglePause(): void {
    const shouldPause = recorder.isRecording;
    if (shouldPause) recorder.pause();
    else recorder.record();
    setStatus(shouldPause ? 'paused' : 'recording');
  }

  return { ...meter, status, startRecording, stopRecording, togglePause };
}
