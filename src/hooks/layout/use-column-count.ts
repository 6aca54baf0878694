import { useCallback, useEffect } from 'react';
import { COLUMN_STEPS, DEFAULT_COLUMN_COUNT } from '../../lib/catalog/column-steps';
import { createStore } from '../../services/store';
import { usePlatform } from '../app/use-platform';
import { useStore } from '../app/use-store';

const SETTING_KEY = 'gridColumnCount';

const columnCountStore = createStore(DEFAULT_COLUMN_COUNT);

/** If the preference cannot be read or saved, the grid still works with the value in memory. */
const ignoreError = (): void => undefined;

/** Loads the preference before the first unlock, so that the first grid is drawn only once. */
export function useColumnCountLoader(): void {
  const { settingsStore } = usePlatform();
  useEffect(() => {
    settingsStore.getItem(SETTING_KEY).then((text) => {
      if (COLUMN_STEPS.includes(Number(text))) columnCountStore.setState(Number(text));
    }, ignoreError);
  }, [settingsStore]);
}

/** Shared by every grid, and kept across locks. */
export function useColumnCount(): [number, (columnCount: number) => void] {
  const { settingsStore } = usePlatform();
  const setColumnCount = useCallback(
    (columnCount: number) => {
      columnCountStore.setState(columnCount);
      settingsStore.setItem(SETTING_KEY, String(columnCount)).catch(ignoreError);
    },
    [settingsStore],
  );
  return [useStore(columnCountStore), setColumnCount];
}
