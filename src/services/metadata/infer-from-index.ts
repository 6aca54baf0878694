import type { Vault } from '../../lib/vault';
import { inferVideoOffsets } from './infer-video-offsets';
import { linkLivePairs } from './link-live-pairs';

/** Commits what follows from several items. No descriptor has it, so a rebuilt index lacks it. */
export async function inferFromIndex(vault: Vault, signal: AbortSignal): Promise<void> {
  if (vault.getLoadState() !== 'loaded' || vault.getViewOnlyReason() !== null) return;
  await linkLivePairs(vault, signal);
  await inferVideoOffsets(vault, signal);
}
