import type { ComponentType } from 'react';
import type { VaultRouteParams, VaultScreenProps } from '../hooks/navigation/use-vault-navigation';
import type { OperationView } from './operation-view';

type VaultRoutes = {
  readonly [Name in keyof VaultRouteParams]: ComponentType<VaultScreenProps<Name>>;
};

/** What one area of the app contributes to the navigator. */
export interface Feature {
  readonly routes: Partial<VaultRoutes>;
  /** Its resumable operations and stored outcomes. Only these are restored after an unlock. */
  readonly operations?: readonly OperationView[];
  /** Mounted while the vault is unlocked, once the navigator is ready and operations are restored. */
  readonly SessionTasks?: ComponentType;
  /** Draws nothing, and calls `useStatusNotice`. Mounted with the first screen. */
  readonly StatusNotices?: ComponentType;
  /** Mounted for as long as the app runs. It has a platform, but no session or navigator. */
  readonly AppTasks?: ComponentType;
}
