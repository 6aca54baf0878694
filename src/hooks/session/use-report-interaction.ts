import { createContext, useContext } from 'react';

export const InteractionContext = createContext<() => void>(() => undefined);

/** Returns a function that restarts the inactivity timeout. While locked, it has no effect. */
export function useReportInteraction(): () => void {
  return useContext(InteractionContext);
}
