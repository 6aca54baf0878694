import { createContext, useLayoutEffect, type ReactNode } from 'react';
import { useRequiredContext } from '../../hooks/app/use-required-context';

export const HeaderOverlayContext = createContext<((content: ReactNode) => void) | null>(null);

/** While mounted, replaces the enclosing `Screen`'s header without changing its height. */
export function HeaderOverlay({ children }: { readonly children: ReactNode }): null {
  const setContent = useRequiredContext(HeaderOverlayContext, 'HeaderOverlayContext');
  useLayoutEffect(() => {
    setContent(children);
    return () => setContent(null);
  }, [children, setContent]);
  return null;
}
