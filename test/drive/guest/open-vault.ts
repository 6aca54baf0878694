import { runWithEnvironment } from '../../../cli/open-vault';
import { runAndClose } from '../../../src/lib/byte-io';
import type { Vault } from '../../../src/lib/vault/runtime/vault';
import type { SodiumApi } from '../../../src/ports/sodium-api';
import { reopenTestVault, testSodium } from '../../support/create-test-vault';

const passwordKeys = new Map<string, Uint8Array>();

/** Emulated, Argon2id at the limits that `create` sets is too slow to repeat at every cut point. */
const memoizingSodium: SodiumApi = {
  ...testSodium,
  async derivePasswordKey(key, ...inputs) {
    const cacheKey = JSON.stringify(inputs);
    if (!passwordKeys.has(cacheKey)) {
      await testSodium.derivePasswordKey(key, ...inputs);
      passwordKeys.set(cacheKey, Uint8Array.from(key));
    }
    key.set(passwordKeys.get(cacheKey)!);
  },
};

/** `vaultPath` is a directory or a backup file. With `write`, recovery has run before `task`. */
export function runWithTestVault(
  vaultPath: string,
  access: 'read' | 'write',
  task: (vault: Vault) => Promise<unknown>,
) {
  return runWithEnvironment(vaultPath, access, async ({ storage }) => {
    const environment = { storage, sodium: memoizingSodium };
    await runAndClose(await reopenTestVault(environment, { isReadOnly: access === 'read' }), task);
  });
}
