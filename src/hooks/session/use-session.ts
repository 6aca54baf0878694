import { createContext } from 'react';
import type { VaultSession } from '../../services/session/vault-session';
import { useRequiredContext } from '../app/use-required-context';

export const SessionContext = createContext<VaultSession | null>(null);

export function useSession(): VaultSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}
