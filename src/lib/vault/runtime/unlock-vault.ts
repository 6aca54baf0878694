import type { KeyRing } from '../format/crypto/key-ring';
import { resumeErase, type EraseListener } from './erase-vault';
import { unwrapMasterKey, type Credential } from '../format/header/key-wrapping';
import { readHeader, type ReadyHeader } from '../format/header/read-header';
import type { StatusBlock } from '../format/header/status-block';
import { writeStatus } from '../format/header/write-header';
import { recoverVault } from '../recovery/recover-vault';
import type { Vault } from './vault';
import { createVaultContext } from '../format/vault-context';
import { VaultCore } from './vault-core';
import type { VaultEnvironment } from '../format/vault-environment';
import { VaultError } from '../model/vault-error';
import { createVaultFacade } from './vault-facade';
import { ignoreStorageError, KEY_RECORD_FILES } from '../format/vault-files';

export interface UnlockOptions {
  /** Writes nothing, not even the attempt counter. */
  readonly isReadOnly?: boolean;
  readonly onErase?: EraseListener;
}

/** Counts the attempt on the drive before deriving the key, so that unplugging cannot undo it. */
async function authenticateUser(
  environment: VaultEnvironment,
  { keyRecord, failedAttempts, isStatusValid }: ReadyHeader,
  credential: Credential,
  { isReadOnly, onErase }: UnlockOptions,
): Promise<KeyRing> {
  const { vaultId, eraseThreshold } = keyRecord;
  async function saveStatus(state: StatusBlock['state'], attemptCount: number): Promise<void> {
    if (isReadOnly) return;
    const write = writeStatus(environment, { state, failedAttempts: attemptCount, vaultId });
    // Only recreating a lost header needs space, and a full drive must still open.
    await (state === 'ready' ? ignoreStorageError(write, 'driveFull') : write);
  }

  const isCounted = 'password' in credential;
  if (isCounted) await saveStatus('ready', failedAttempts + 1);
  const keys = await unwrapMasterKey(environment.sodium, keyRecord, credential).catch(
    async (error: unknown) => {
      await saveStatus('ready', failedAttempts);
      throw error;
    },
  );
  if (!keys) {
    if (isCounted && !isReadOnly && failedAttempts + 1 >= (eraseThreshold ?? Infinity)) {
      await saveStatus('erasing', failedAttempts + 1);
      await resumeErase(environment, onErase);
      throw new VaultError('erased', `failedAttempts reached eraseThreshold ${eraseThreshold}`);
    }
    throw new VaultError('wrongPassword', 'credential does not match the key record');
  }
  try {
    if (isCounted || failedAttempts > 0 || !isStatusValid) await saveStatus('ready', 0);
  } catch (error) {
    keys.zeroKeys();
    throw error;
  }
  return keys;
}

/** Resolves as soon as the newest items can be shown; loading and recovery continue behind. */
export async function unlockVault(
  environment: VaultEnvironment,
  credential: Credential,
  options: UnlockOptions = {},
): Promise<Vault> {
  const isReadOnly = options.isReadOnly ?? false;
  const header = await readHeader(environment, isReadOnly);
  if (header.state !== 'ready') {
    if (!isReadOnly) await resumeErase(environment, options.onErase);
    throw new VaultError('noVault', `directory holds no vault: state is ${header.state}`);
  }
  const keys = await authenticateUser(environment, header, credential, options);
  const context = createVaultContext(environment, header.keyRecord.vaultId, keys);
  const core = new VaultCore(context, { ...header, isReadOnly, recoverVault });
  try {
    // If only the replica was valid, the flash block that starts both slots is lost.
    await core.startLoading({
      isIoErrorDamage: header.outdatedFiles.length === KEY_RECORD_FILES.length,
    });
  } catch (error) {
    await core.close();
    throw error;
  }
  void core.waitUntilIdle();
  return createVaultFacade(core);
}
