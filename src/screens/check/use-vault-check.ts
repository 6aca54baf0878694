import { useOperations } from '../../hooks/session/use-operations';
import { useSession } from '../../hooks/session/use-session';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import {
  checkOperation,
  type CheckInput,
  type CheckOutcome,
} from '../../services/check/check-operation';
import { hasDamage } from '../../services/check/check-summary';
import { damageListOutcome } from '../../services/check/damage-list';
import { getFindings, type Findings } from '../../services/check/findings';
import type { OperationRecord } from '../../services/operations/operation-definition';
import { useLatestOperation } from './use-latest-operation';

interface VaultCheck {
  readonly record: OperationRecord<CheckOutcome, CheckInput> | undefined;
  readonly findings: Findings | null;
}

export function useVaultCheck(): VaultCheck {
  const record = useLatestOperation(
    checkOperation,
    (outcome) => 'report' in outcome && !hasDamage(outcome.report),
  );
  // What `getFindings` reads.
  useOperations(damageListOutcome);
  useLoadState();
  useVaultIndex((index) => index.items);
  return { record, findings: getFindings(useSession()) };
}
