import { useEffect, useMemo, useState } from 'react';
import { usePlatform } from '../../../hooks/use-platform';
import { useSession } from '../../../hooks/use-session';
import { useVaultIndex } from '../../../hooks/use-vault-index';
import { throwIfAborted } from '../../../lib/abort';
import type { DuplicateGroup } from '../../../lib/catalog/duplicates/duplicate-groups';
import {
  findDuplicates,
  getDuplicateGroups,
  type DuplicateScan,
} from '../../../services/duplicates/find-duplicates';
import { defineSessionState } from '../../../services/session/session-state';

/** Regrouping takes time in proportion to the number of duplicates, so updates are combined. */
const UPDATE_INTERVAL_MS = 1500;

const getComparisonCache = defineSessionState(() => new Map<string, boolean>());

interface ScanState {
  readonly scan: DuplicateScan;
  readonly status: 'running' | 'complete' | 'stopped';
  /** Why the scan stopped. */
  readonly error?: unknown;
}

interface DuplicateScanState extends ScanState {
  /** Follows the vault, so that a resolved group disappears and Undo brings it back. */
  readonly groups: readonly DuplicateGroup[];
  readonly restartScan: () => void;
}

/** Scans while the component is mounted. */
export function useDuplicateScan(): DuplicateScanState {
  const session = useSession();
  const { mediaDecoder } = usePlatform();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<ScanState>({
    scan: { itemIds: new Set(), graph: new Map() },
    status: 'running',
  });

  useEffect(() => {
    const controller = new AbortController();
    const abortScan = (): void => controller.abort();
    let isMounted = true;
    let pendingScan: DuplicateScan | undefined;
    let timer: ReturnType<typeof setInterval> | undefined;

    function publishScan(): void {
      const scan = pendingScan;
      pendingScan = undefined;
      if (scan && isMounted) setState({ scan, status: 'running' });
    }

    function handleUpdate(scan: DuplicateScan): void {
      pendingScan = scan;
      if (timer !== undefined) return;
      publishScan();
      timer = setInterval(publishScan, UPDATE_INTERVAL_MS);
    }

    function endScan(result: Omit<ScanState, 'scan'>): void {
      clearInterval(timer);
      publishScan();
      if (isMounted) setState(({ scan }) => ({ scan, ...result }));
    }

    session
      .runOperation({ title: 'Comparing photos' }, ({ signal, reportProgress }) => {
        throwIfAborted(signal);
        signal.addEventListener('abort', abortScan);
        return findDuplicates({
          vault: session.vault,
          mediaDecoder,
          signal: controller.signal,
          reportProgress,
          onUpdate: handleUpdate,
          comparisonCache: getComparisonCache(session),
        });
      })
      .then(
        () => endScan({ status: 'complete' }),
        (error: unknown) => endScan({ status: 'stopped', error }),
      );
    return () => {
      isMounted = false;
      abortScan();
    };
  }, [attemptCount, mediaDecoder, session]);

  const items = useVaultIndex((index) => index.items);
  const groups = useMemo(
    () => (items.length > 0 ? getDuplicateGroups(session.vault, state.scan) : []),
    [items, session, state.scan],
  );

  function restartScan(): void {
    setState({ scan: state.scan, status: 'running' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, groups, restartScan };
}
