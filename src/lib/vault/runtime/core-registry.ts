import type { Vault } from './vault';
import type { VaultCore } from './vault-core';

const coresByVault = new WeakMap<Vault, VaultCore>();

export function registerVaultCore(vault: Vault, core: VaultCore): void {
  coresByVault.set(vault, core);
}

/** For operations on two vaults, and for tests. The public module does not export it. */
export function getVaultCore(vault: Vault): VaultCore {
  const core = coresByVault.get(vault);
  if (!core) throw new TypeError('vault was not created by createVaultFacade');
  return core;
}
