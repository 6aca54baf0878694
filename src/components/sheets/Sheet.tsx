import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, useMemo, type ReactNode } from 'react';
import {
  createSheetKey,
  setOverlayEntry,
  useOverlays,
  type SheetEntry,
} from '../../hooks/feedback/use-overlays';

interface SheetProps extends Pick<SheetEntry, 'title' | 'heightFraction'> {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/**
 * A bottom sheet whose content follows its owner's state. `OverlayHost` renders the children, with
 * the session, navigation and theme, but without any context that the screen itself provides.
 */
export function Sheet({ isOpen, onClose, children, ...options }: SheetProps): null {
  const { sheets } = useOverlays();
  const navigation = useContext(NavigationContext);
  const key = useMemo(() => (isOpen ? createSheetKey() : null), [isOpen]);

  useLayoutEffect(() => {
    if (key === null) return;
    const content = <NavigationContext value={navigation}>{children}</NavigationContext>;
    setOverlayEntry<SheetEntry>(sheets, key, { ...options, content, onDismiss: onClose });
  });
  useLayoutEffect(() => {
    if (key !== null) return () => setOverlayEntry(sheets, key, null);
  }, [key, sheets]);

  return null;
}
