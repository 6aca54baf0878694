import { createContext, useLayoutEffect, type ReactNode } from 'react';
import { useRequiredContext } from '../../hooks/app/use-required-context';
import { useStore } from '../../hooks/app/use-store';
import type { Store } from '../../services/store';

export const PageControlsContext = createContext<Store<ReactNode> | null>(null);

function usePageControlsStore(): Store<ReactNode> {
  return useRequiredContext(PageControlsContext, 'PageControlsContext');
}

/** Renders the current page's controls in the Viewer's footer, which does not move with a swipe. */
export function PageControls({ children }: { readonly children: ReactNode }): null {
  const store = usePageControlsStore();
  useLayoutEffect(() => store.setState(children), [store, children]);
  useLayoutEffect(() => () => store.setState(null), [store]);
  return null;
}

export function PageControlsOutlet(): ReactNode {
  return useStore(usePageControlsStore());
}
