import { useEffect } from 'react';
import { useOperations } from '../../hooks/session/use-operations';
import { useSession } from '../../hooks/session/use-session';
import type {
  OperationDefinition,
  OperationRecord,
  OutcomeDefinition,
} from '../../services/operations/operation-definition';
import { dismissOperation, getOperations } from '../../services/operations/resumable-operations';

/** For a screen that shows an operation itself. Leaving the screen dismisses a finished one. */
export function useLatestOperation<Outcome, Input = unknown, Checkpoint = unknown>(
  definition: OperationDefinition<Input, Checkpoint, Outcome> | OutcomeDefinition<Outcome>,
): OperationRecord<Outcome, Input, Checkpoint> | undefined {
  const session = useSession();
  useEffect(
    () => () => {
      // A lock unmounts the screen too, and may have hidden the outcome.
      if (session.signal.aborted) return;
      for (const { id, status } of getOperations(session, definition)) {
        if (status === 'finished') void dismissOperation(session, id);
      }
    },
    [definition, session],
  );
  return useOperations(definition).at(-1);
}
