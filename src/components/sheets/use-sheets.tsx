import { useMemo, type ReactNode } from 'react';
import { ActionList, type SheetAction } from './ActionList';
import { Confirmation, type ConfirmationOptions } from './Confirmation';
import { TextPrompt, type TextPromptOptions } from './TextPrompt';
import {
  createSheetKey,
  setOverlayEntry,
  useOverlays,
  type SheetEntry,
} from '../../hooks/feedback/use-overlays';

type SheetOptions = Pick<SheetEntry, 'title' | 'heightFraction'>;

/** A sheet that is dismissed, or discarded by a lock, resolves to null or false. */
export interface Sheets {
  readonly showSheet: <Result>(
    options: SheetOptions,
    renderContent: (closeSheet: (result: Result | null) => void) => ReactNode,
  ) => Promise<Result | null>;
  readonly showActions: (options: {
    readonly title: string;
    readonly message?: string;
    readonly actions: readonly SheetAction[];
  }) => void;
  readonly confirmAction: (options: SheetOptions & ConfirmationOptions) => Promise<boolean>;
  readonly promptText: (options: SheetOptions & TextPromptOptions) => Promise<string | null>;
}

export function useSheets(): Sheets {
  const { sheets, isDiscarded } = useOverlays();

  return useMemo(() => {
    function showSheet<Result>(
      { title, heightFraction }: SheetOptions,
      renderContent: (closeSheet: (result: Result | null) => void) => ReactNode,
    ): Promise<Result | null> {
      if (isDiscarded.getState()) return Promise.resolve(null);
      const key = createSheetKey();
      return new Promise((resolve) => {
        function closeSheet(result: Result | null): void {
          setOverlayEntry(sheets, key, null);
          resolve(result);
        }
        setOverlayEntry(sheets, key, {
          title,
          heightFraction,
          content: renderContent(closeSheet),
          onDismiss: () => closeSheet(null),
        });
      });
    }

    return {
      showSheet,
      showActions: (options) =>
        void showSheet(options, (closeSheet) => (
          <ActionList {...options} onClose={() => closeSheet(null)} />
        )),
      confirmAction: async (options) =>
        (await showSheet<boolean>(options, (closeSheet) => (
          <Confirmation {...options} onClose={closeSheet} />
        ))) === true,
      promptText: (options) =>
        showSheet<string>(options, (closeSheet) => (
          <TextPrompt {...options} onClose={closeSheet} />
        )),
    };
  }, [isDiscarded, sheets]);
}
