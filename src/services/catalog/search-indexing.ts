import type { Unsubscribe } from '../../ports/unsubscribe';
import type { VaultSession } from '../session/vault-session';
import { getCatalog } from './session-catalog';

const SLICE_DURATION_MS = 8;

/** Builds the search index between frames, ahead of the first keystroke. The result stops it. */
export function startSearchIndexing(session: VaultSession): Unsubscribe {
  const steps = getCatalog(session).getSearchIndex().buildBlocks();
  let timer = setTimeout(runSlice, 0);

  function runSlice(): void {
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    do {
      if (steps.next().done) return;
    } while (performance.now() < deadlineMs);
    timer = setTimeout(runSlice, 0);
  }

  return () => clearTimeout(timer);
}
