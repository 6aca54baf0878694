import { createContext } from 'react';
import type { SourceFile } from '../../ports/source-files';
import type { Store } from '../../services/store';
import { useRequiredContext } from './use-required-context';

export const WaitingFilesContext = createContext<Store<readonly SourceFile[]> | null>(null);

/** Files shared from other apps that have not been imported yet. They outlive a lock. */
export function useWaitingFiles(): Store<readonly SourceFile[]> {
  return useRequiredContext(WaitingFilesContext, 'WaitingFilesContext');
}
