import type {
  OperationDefinition,
  OperationRecord,
  OutcomeDefinition,
} from '../../services/operations/operation-definition';
import { getOperations, getOperationStore } from '../../services/operations/resumable-operations';
import { useStore } from '../app/use-store';
import { useSession } from './use-session';

/** The records of `definition`, oldest first. A record keeps its identity until its status changes. */
export function useOperations<Outcome, Input = unknown, Checkpoint = unknown>(
  definition: OperationDefinition<Input, Checkpoint, Outcome> | OutcomeDefinition<Outcome>,
): readonly OperationRecord<Outcome, Input, Checkpoint>[] {
  const session = useSession();
  useStore(getOperationStore(session));
  return getOperations(session, definition);
}
