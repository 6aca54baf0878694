import {
  inspectVault,
  locateVault,
  resumeErase,
  type EraseListener,
  type VaultStatus,
} from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import { isStorageError } from '../../ports/storage-error';
import type { VaultStorage } from '../../ports/vault-storage';
import type { EraseRecord } from './device-settings';
import type { VaultSource } from './vault-source';

interface ReadableSource {
  /** Rooted at the directory that holds, or would hold, `header`. */
  readonly storage: VaultStorage;
  readonly isReadOnly: boolean;
}

export type ReadyStatus = ReadableSource & Extract<VaultStatus, { state: 'ready' }>;
type AbsentStatus = ReadableSource & {
  readonly state: 'absent';
  /** Null unless this inspection found an interrupted erase. */
  readonly erase: Pick<EraseRecord, 'state' | 'reason'> | null;
};

export type SourceStatus =
  | ReadyStatus
  | AbsentStatus
  | { readonly state: 'driveRemoved' }
  | { readonly state: 'accessRevoked' }
  | { readonly state: 'failed'; readonly error: unknown };

/** Completes an interrupted erase. Never rejects, and never reports a failure as `absent`. */
export async function inspectSource(
  { sodium, volumeMonitor }: Pick<Platform, 'sodium' | 'volumeMonitor'>,
  source: VaultSource,
  onErase: EraseListener,
): Promise<SourceStatus> {
  try {
    const accessState = source.location && (await volumeMonitor.getAccessState(source.location));
    if (accessState === 'driveRemoved' || accessState === 'accessRevoked') {
      return { state: accessState };
    }
    const isReadOnly = source.isReadOnly || accessState === 'readOnly';
    const storage = await locateVault(source.storage);
    const status = await inspectVault({ storage, sodium });
    if (status.state === 'ready') return { ...status, storage, isReadOnly };
    const absentStatus = { state: 'absent', storage, isReadOnly } as const;
    if (status.state !== 'erasing') return { ...absentStatus, erase: null };
    const { reason } = status;
    if (isReadOnly) return { ...absentStatus, erase: { state: 'incomplete', reason } };
    await resumeErase({ storage, sodium }, onErase);
    return { ...absentStatus, erase: { state: 'complete', reason } };
  } catch (error) {
    if (isStorageError(error, 'driveRemoved', 'ioError')) return { state: 'driveRemoved' };
    if (isStorageError(error, 'accessRevoked')) return { state: 'accessRevoked' };
    if (source.location?.directoryName && isStorageError(error, 'notFound')) {
      return { state: 'absent', storage: source.storage, isReadOnly: false, erase: null };
    }
    return { state: 'failed', error };
  }
}
