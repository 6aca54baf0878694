import type { InitialState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSessionController } from '../../hooks/session/use-session-controller';
import {
  getReturnRoutes,
  saveReturnPoint,
  type SavedRoute,
} from '../../services/session/return-point';
import type { UnlockedSession } from '../../services/session/unlocked-session';
import { selectReturnRoutes } from './return-routes';

interface ReturnPointState {
  /** Undefined for the top of the Gallery. */
  readonly initialState: InitialState | undefined;
  /** Call with each new stack. */
  readonly recordRoutes: (routes: readonly SavedRoute[]) => void;
}

/** Starts the navigator where an automatic lock interrupted it, and saves that for the next one. */
export function useReturnPoint(session: UnlockedSession): ReturnPointState {
  const { settings } = useSessionController();
  const initialRoutes = getReturnRoutes(session);
  const routesRef = useRef(initialRoutes);

  useEffect(
    () =>
      session.addLockHandler(() => {
        const { opensOnPapers } = settings.getState();
        saveReturnPoint(session, selectReturnRoutes(routesRef.current, opensOnPapers));
      }),
    [session, settings],
  );

  return {
    initialState: initialRoutes.length > 0 ? { routes: [...initialRoutes] } : undefined,
    recordRoutes: (routes) => void (routesRef.current = routes),
  };
}
