import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { setOverlayEntry, useOverlays, type SheetEntry } from '../hooks/use-overlays';
import { ColorSchemeContext } from '../hooks/use-theme-colors';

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
  const colorScheme = useContext(ColorSchemeContext);
  const navigation = useContext(NavigationContext);
  const key = useId();

  useLayoutEffect(() => {
    const content = <NavigationContext value={navigation}>{children}</NavigationContext>;
    const entry = { ...options, colorScheme, content, onDismiss: onClose };
    setOverlayEntry<SheetEntry>(sheets, key, isOpen ? entry : null);
  });
  useLayoutEffect(() => () => setOverlayEntry(sheets, key, null), [key, sheets]);

  return null;
}
