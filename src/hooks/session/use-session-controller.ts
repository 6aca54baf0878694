import { createContext } from 'react';
import type { SessionController } from '../../services/session/session-controller';
import { useRequiredContext } from '../app/use-required-context';

export const SessionControllerContext = createContext<SessionController | null>(null);

export function useSessionController(): SessionController {
  return useRequiredContext(SessionControllerContext, 'SessionControllerContext');
}
