import { useEffect } from 'react';
import { useSession } from './use-session';

/** Suspends auto-lock and keeps the screen on, for as long as `isActive` is true. */
export function useActivity(isActive: boolean): void {
  const session = useSession();
  useEffect(() => (isActive ? session.beginActivity() : undefined), [session, isActive]);
}
