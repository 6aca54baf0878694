import { LOST_INDEX_REPORT, type Item } from '../../lib/vault';
import { getOperations } from '../operations/resumable-operations';
import type { VaultSession } from '../session/vault-session';
import { checkOperation, getOutcomeReport } from './check-operation';
import { hasDamage, type CheckSummary } from './check-summary';
import { resolveDamageList } from './damage-list';

export interface Findings extends CheckSummary {
  readonly damagedItems: readonly Item[];
  /** Only the damage list is left of the check that found these. */
  readonly isFromEarlierCheck: boolean;
}

const EMPTY_REPORT = { ...LOST_INDEX_REPORT, isIndexLost: false, damagedFiles: [] };

/** What Check vault shows: the latest outcome, and the known damage that the index still has. */
export function getFindings(session: VaultSession): Findings | null {
  const loadState = session.vault.getLoadState();
  if (loadState === 'damaged') return { ...LOST_INDEX_REPORT, isFromEarlierCheck: false };
  if (loadState !== 'loaded') return null;
  const outcome = getOperations(session, checkOperation).at(-1)?.outcome;
  const report = outcome && getOutcomeReport(outcome);
  const findings = {
    ...(report ?? EMPTY_REPORT),
    ...resolveDamageList(session),
    isFromEarlierCheck: !report,
  };
  return report || hasDamage(findings) ? findings : null;
}
