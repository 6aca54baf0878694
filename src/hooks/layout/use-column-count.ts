import { useCallback, useSyncExternalStore } from 'react';
import { useSessionController } from '../session/use-session-controller';

/** Shared by every grid, and kept across locks. */
export function useColumnCount(): [number, (columnCount: number) => void] {
  const { settings } = useSessionController();
  const columnCount = useSyncExternalStore(
    settings.subscribe,
    () => settings.getState().gridColumnCount,
  );
  const setColumnCount = useCallback(
    (gridColumnCount: number) => {
      if (gridColumnCount === settings.getState().gridColumnCount) return;
      void settings.updateOptimistically(() => ({ gridColumnCount }));
    },
    [settings],
  );
  return [columnCount, setColumnCount];
}
