import type { ReactNode } from 'react';
import { useLoadProblem } from '../../hooks/use-load-problem';
import { useLoadState } from '../../hooks/use-load-state';
import { EmptyState } from '../EmptyState';

interface LoadStateGateProps {
  readonly placeholder: ReactNode;
  readonly children: ReactNode;
}

/** Withholds an empty state until the whole index confirms it. */
export function LoadStateGate({ placeholder, children }: LoadStateGateProps): ReactNode {
  const loadState = useLoadState();
  const problem = useLoadProblem();
  if (problem) return <EmptyState {...problem} icon="alert-triangle" actions={[problem.action]} />;
  return loadState === 'loaded' ? children : placeholder;
}
