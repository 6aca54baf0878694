import { createErrorRecorder } from '../../lib/error-log';
import type { Platform } from '../../ports/platform';
import { listJournalIds } from './journal-files';

/** Keeps the temporary grant of the directory `uri` until the operation is dismissed. */
export function assignGrant(platform: Platform, uri: string, operationId: string): void {
  platform.temporaryGrants?.assignGrant(uri, operationId).catch(createErrorRecorder('saveGrant'));
}

/** Lets the operation read the picked file `uri` after a restart, until it is dismissed. */
export function takeFileGrant(platform: Platform, uri: string, operationId: string): void {
  platform.temporaryGrants?.takeFileGrant(uri, operationId).catch(createErrorRecorder('saveGrant'));
}

/** Never rejects. A grant that is left, also by a killed process, is released by a later call. */
export async function releaseUnusedGrants(platform: Platform): Promise<void> {
  await platform.temporaryGrants
    ?.releaseUnusedGrants(() => listJournalIds(platform))
    .catch(createErrorRecorder('releaseGrants'));
}

/** Keeps the grants of `uris` for a vault, and releases those that it kept before. Never rejects. */
export async function retainGrants(
  platform: Platform,
  vaultId: string,
  uris: readonly string[],
): Promise<void> {
  await platform.temporaryGrants
    ?.retainGrants(vaultId, uris)
    .catch(createErrorRecorder('saveGrant'));
  await releaseUnusedGrants(platform);
}
