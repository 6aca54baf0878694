import { createContext, type ReactNode } from 'react';
import { createStore, type Store } from '../../services/store';
import { useRequiredContext } from '../app/use-required-context';

export interface SheetEntry {
  readonly title: string;
  readonly content: ReactNode;
  /** A fixed height for content that scrolls by itself; otherwise the sheet fits its content. */
  readonly heightFraction?: number;
  /** Called when the user closes the sheet. */
  readonly onDismiss: () => void;
}

export interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

interface ToastEntry {
  readonly message: string;
  readonly isError: boolean;
  readonly action?: ToastAction;
}

/** Everything drawn above the screens. It belongs to one `OverlayHost`, which a lock unmounts. */
export interface Overlays {
  readonly sheets: Store<ReadonlyMap<string, SheetEntry>>;
  readonly toast: Store<ToastEntry | null>;
  /** Heights, from the bottom edge, of the controls that toasts and cards stay above. */
  readonly bottomInsets: Store<ReadonlyMap<string, number>>;
  readonly isDiscarded: Store<boolean>;
}

export function createOverlays(): Overlays {
  return {
    sheets: createStore<ReadonlyMap<string, SheetEntry>>(new Map()),
    toast: createStore<ToastEntry | null>(null),
    bottomInsets: createStore<ReadonlyMap<string, number>>(new Map()),
    isDiscarded: createStore(false),
  };
}

let sheetCount = 0;

/** Each opening has its own key, because the previous frame may still be sliding out. */
export function createSheetKey(): string {
  return `sheet-${++sheetCount}`;
}

/** A `value` of null removes the entry. */
export function setOverlayEntry<Value>(
  store: Store<ReadonlyMap<string, Value>>,
  key: string,
  value: Value | null,
): void {
  const entries = new Map(store.getState());
  if (value !== null) entries.set(key, value);
  else if (!entries.delete(key)) return;
  store.setState(entries);
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlaysContext, 'OverlaysContext');
}
