import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { COLUMN_STEPS, getColumnSteps } from '../../lib/catalog/column-steps';
import { useSessionController } from '../session/use-session-controller';

interface GridColumns {
  readonly columnCount: number;
  /** The choices at the window's present width. */
  readonly columnSteps: readonly number[];
  /** Takes one of `columnSteps`. */
  readonly setColumnCount: (columnCount: number) => void;
}

/** The step is shared by every grid, and kept across locks and rotations. */
export function useGridColumns(): GridColumns {
  const { settings } = useSessionController();
  const { width } = useWindowDimensions();
  const columnSteps = useMemo(() => getColumnSteps(width), [width]);
  const stepIndex = useSyncExternalStore(settings.subscribe, () =>
    COLUMN_STEPS.indexOf(settings.getState().gridColumnCount),
  );
  const setColumnCount = useCallback(
    (columnCount: number) => {
      const gridColumnCount = COLUMN_STEPS[columnSteps.indexOf(columnCount)]!;
      if (gridColumnCount === settings.getState().gridColumnCount) return;
      void settings.updateOptimistically(() => ({ gridColumnCount }));
    },
    [columnSteps, settings],
  );
  return { columnCount: columnSteps[stepIndex]!, columnSteps, setColumnCount };
}
