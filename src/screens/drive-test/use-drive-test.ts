import PQueue from 'p-queue';
import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { createErrorRecorder } from '../../lib/error-log';
import {
  runDriveTest,
  type DriveTestOutcome,
  type DriveTestProgress,
} from '../../services/drive-test/run-drive-test';
import { deleteTestDirectory } from '../../services/drive-test/test-directory';
import { getTestableBytes, isDriveRoot } from '../../services/drive-test/testable-space';
import {
  createProgressEstimator,
  type ProgressEstimate,
} from '../../services/session/progress-estimator';
import type { VaultSource } from '../../services/session/vault-source';

const RENDER_INTERVAL_MS = 250;

/** An inspection deletes test files, so it must not overlap a test, even one that is cancelling. */
const driveQueue = new PQueue({ concurrency: 1 });

type RunningDriveTest = Pick<DriveTestProgress, 'step'> & ProgressEstimate;

export interface DriveTest {
  /** 0 if the test is not offered. */
  readonly testableBytes: number;
  /** Whether a killed process or an unplug left test files, which have now been deleted. */
  readonly wasInterrupted: boolean;
  readonly running: RunningDriveTest | null;
  readonly outcome: DriveTestOutcome | null;
  readonly startTest: () => void;
  readonly cancelTest: () => void;
}

/** The test of the drive at `source`. Unmounting cancels it. */
export function useDriveTest({ storage, location }: VaultSource): DriveTest {
  const platform = usePlatform();
  const { volumeMonitor, appLifecycle } = platform;
  const abortRef = useRef<AbortController | null>(null);
  const [offer, setOffer] = useState({ testableBytes: 0, wasInterrupted: false });
  const [running, setRunning] = useState<RunningDriveTest | null>(null);
  const [outcome, setOutcome] = useState<DriveTestOutcome | null>(null);

  useEffect(() => {
    if (!location || !isDriveRoot(volumeMonitor, location)) return;
    async function inspectDrive(): Promise<void> {
      const wasInterrupted = await deleteTestDirectory(storage);
      setOffer({ testableBytes: await getTestableBytes(storage), wasInterrupted });
    }
    const startInspection = (): void =>
      void driveQueue.add(inspectDrive).catch(createErrorRecorder('inspectNewDrive'));
    startInspection();
    const unsubscribe = volumeMonitor.subscribe(({ type }) => {
      if (type === 'mounted') startInspection();
    });
    return () => {
      unsubscribe();
      abortRef.current?.abort();
    };
  }, [volumeMonitor, location, storage]);

  async function runTest(): Promise<void> {
    if (abortRef.current) return;
    abortRef.current = new AbortController();
    const estimateProgress = createProgressEstimator();
    let renderedAtMs = -Infinity;
    function onProgress({ step, ...bytes }: DriveTestProgress): void {
      const timeMs = appLifecycle.getElapsedMs();
      if (step !== 'deleting' && timeMs - renderedAtMs < RENDER_INTERVAL_MS) return;
      renderedAtMs = timeMs;
      const progress = { ...bytes, currentName: null, completedCount: 0, totalCount: 0 };
      setRunning({ step, ...estimateProgress(progress, timeMs) });
    }
    setOutcome(null);
    onProgress({ step: 'writing', completedBytes: 0, totalBytes: 0 });
    const { signal } = abortRef.current;
    setOutcome(await driveQueue.add(() => runDriveTest(platform, storage, { signal, onProgress })));
    setRunning(null);
    abortRef.current = null;
  }

  return {
    ...offer,
    running,
    outcome,
    startTest: () => void runTest(),
    cancelTest: () => abortRef.current?.abort(),
  };
}
