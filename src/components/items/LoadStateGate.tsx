import type { ReactNode } from 'react';
import { useIndexLoadError } from '../../hooks/vault/use-index-load-error';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { EmptyState } from '../feedback/EmptyState';

interface LoadStateGateProps {
  readonly placeholder: ReactNode;
  readonly children: ReactNode;
}

/** Withholds an empty state until the whole index confirms it. */
export function LoadStateGate({ placeholder, children }: LoadStateGateProps): ReactNode {
  const loadState = useLoadState();
  const loadError = useIndexLoadError();
  if (loadError)
    return <EmptyState {...loadError} icon="alert-triangle" actions={[loadError.action]} />;
  return loadState === 'loaded' ? children : placeholder;
}
