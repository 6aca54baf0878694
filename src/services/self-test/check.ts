import { throwIfAborted } from '../../lib/abort';
import type { Contract } from '../../lib/contracts/contract';
import { getErrorCode } from '../../lib/error-log';
import type { SkiaApi } from '../../lib/media/enhance/enhance-shader';
import type { Platform } from '../../ports/platform';
import type { VaultStorage } from '../../ports/vault-storage';
import type { StorageLocation } from '../../ports/volume-monitor';
import type { SessionController } from '../session/session-controller';
import { CheckResultError } from './check-result';

/** A native view that the screen mounts for a check. */
export type ProbeRequest =
  | { readonly kind: 'image' | 'video' | 'audio' | 'pdf'; readonly uri: string }
  | { readonly kind: 'camera'; readonly verifyPhoto: (jpeg: Uint8Array) => Promise<void> };

export type Instruction = 'leaveApp' | 'unplugDrive' | 'replugDrive';

export interface SelfTestEnvironment {
  readonly platform: Platform;
  readonly sessionController: Pick<SessionController, 'fingerprint' | 'refreshStatus'>;
  readonly skia: SkiaApi;
  readonly getFingerprintPromptTitle: () => string;
}

export interface CheckContext extends SelfTestEnvironment {
  /** Aborted when the check ends for any reason, its timeout included. */
  readonly signal: AbortSignal;
  readonly location: StorageLocation;
  /** A new, empty directory in `location`, which is deleted when the run ends. */
  readonly createScratchStorage: () => Promise<VaultStorage>;
  /** Resolves when the view has loaded or played its content, or else after `maxDurationMs`. */
  readonly runProbe: (request: ProbeRequest, maxDurationMs?: number) => Promise<void>;
  readonly showInstruction: (instruction: Instruction) => void;
}

/** Resolves to its measurement, if it has one. */
export type Check = (context: CheckContext) => Promise<number | void>;

export async function runContract<Port>(
  contract: Contract<Port>,
  createPort: () => Port | Promise<Port>,
  signal: AbortSignal,
): Promise<void> {
  for (const [caseIndex, runCase] of Object.values(contract).entries()) {
    throwIfAborted(signal);
    const port = await createPort();
    try {
      await runCase(port);
    } catch (error) {
      const code = getErrorCode(error);
      throw new CheckResultError({ status: 'failed', code, caseNumber: caseIndex + 1 });
    }
  }
}

/** In milliseconds, and at least 1, which is the resolution of the phone's clock. */
export async function measureDuration(
  { appLifecycle }: Platform,
  task: () => Promise<unknown>,
): Promise<number> {
  const startMs = appLifecycle.getElapsedMs();
  await task();
  return Math.max(1, appLifecycle.getElapsedMs() - startMs);
}

export function createRandomBytes({ sodium }: Platform, length: number): Uint8Array {
  const bytes = new Uint8Array(length);
  sodium.fillRandom(bytes);
  return bytes;
}
