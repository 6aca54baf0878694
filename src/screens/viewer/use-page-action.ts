import { createContext, useEffect, useEffectEvent } from 'react';
import type { CapsuleAction } from '../../components/controls/ActionCapsule';
import { useRequiredContext } from '../../hooks/app/use-required-context';
import type { Store } from '../../services/store';

export type PageAction = Pick<CapsuleAction, 'icon' | 'label' | 'onPress'>;

export const PageActionsContext = createContext<Store<readonly PageAction[]> | null>(null);

/** Adds an action of the current page to the menu and the accessibility actions, also a guest's. */
export function usePageAction(action: PageAction | null): void {
  const store = useRequiredContext(PageActionsContext, 'PageActionsContext');
  const { icon, label } = action ?? {};
  const runAction = useEffectEvent(() => action?.onPress());

  useEffect(() => {
    if (!icon || !label) return;
    const entry = { icon, label, onPress: () => runAction() };
    store.setState([...store.getState(), entry]);
    return () => store.setState(store.getState().filter((other) => other !== entry));
  }, [store, icon, label]);
}
