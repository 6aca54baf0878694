import type { ComponentType } from 'react';
import type { VaultRouteParams, VaultScreenProps } from '../hooks/navigation/use-vault-navigation';

type VaultRoutes = {
  readonly [Name in keyof VaultRouteParams]: ComponentType<VaultScreenProps<Name>>;
};

/** What one area of the app contributes to the navigator. */
export interface Feature {
  readonly routes: Partial<VaultRoutes>;
  /** Mounted while the vault is unlocked, once the navigator is ready. */
  readonly SessionTasks?: ComponentType;
  /** Mounted for as long as the app runs. It has a platform, but no session or navigator. */
  readonly AppTasks?: ComponentType;
}
