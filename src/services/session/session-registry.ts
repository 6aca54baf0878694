import { createErrorRecorder } from '../../lib/error-log';
import type { Platform } from '../../ports/platform';
import { createStore } from '../store';
import type { PlaintextPurger } from './plaintext-purger';
import { discardSessionState } from './session-state';
import { createUnlockedSession, type UnlockedSession } from './unlocked-session';
import type { VaultSession } from './vault-session';
import { getVaultUri } from './vault-source';

type SessionParts = Pick<
  UnlockedSession,
  'vault' | 'source' | 'isDriveReadOnly' | 'isDriveFailing' | 'monitor'
>;

interface VaultCopy {
  readonly vault: Pick<VaultSession['vault'], 'vaultId'>;
  readonly source: Pick<VaultSession['source'], 'label' | 'location'>;
}

/** A backup has the `vaultId` of its original, so the location is part of a vault's identity. */
export function getVaultKey({ vault, source }: VaultCopy): string {
  return `${vault.vaultId} ${source.location ? getVaultUri(source.location) : source.label}`;
}

/** Starts and ends sessions, and holds what has to outlive one. */
export class SessionRegistry {
  /** The session whose screens are mounted. It stays set while its lock handlers run. */
  readonly mountedSession = createStore<UnlockedSession | null>(null);
  private readonly waitersByVault = new Map<string, ((session: VaultSession) => void)[]>();

  constructor(
    private readonly platform: Platform,
    private readonly purger: PlaintextPurger,
    private readonly clearProcessCaches: () => Promise<void>,
  ) {}

  startSession(parts: SessionParts): VaultSession {
    const vaultKey = getVaultKey(parts);
    const session = createUnlockedSession(
      {
        ...parts,
        waitForUnlockedSession: () => this.waitForSession(vaultKey),
        exemptTempFile: (uri) => this.purger.exemptFile(uri),
      },
      this.platform,
    );
    this.mountedSession.setState(session);
    this.waitersByVault.get(vaultKey)?.forEach((resolve) => resolve(session));
    this.waitersByVault.delete(vaultKey);
    return session;
  }

  /** Never rejects: a step that fails does not prevent the others. */
  async endSession(session: UnlockedSession): Promise<void> {
    await session.stopTasks();
    this.mountedSession.setState(null);
    await session.vault.close();
    discardSessionState(session);
    await Promise.all([
      new Promise((resolve) => resolve(this.platform.mediaUriProvider.revokeAllUris())).catch(
        createErrorRecorder('revokeMediaUris'),
      ),
      this.purger.purgeFiles(),
      this.clearProcessCaches().catch(createErrorRecorder('clearProcessCaches')),
    ]);
  }

  private waitForSession(vaultKey: string): Promise<VaultSession> {
    const session = this.mountedSession.getState();
    if (session && !session.signal.aborted && getVaultKey(session) === vaultKey) {
      return Promise.resolve(session);
    }
    return new Promise((resolve) => {
      this.waitersByVault.set(vaultKey, [...(this.waitersByVault.get(vaultKey) ?? []), resolve]);
    });
  }
}
