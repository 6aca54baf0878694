import { useEffect } from 'react';
import { useOperations } from '../../hooks/session/use-operations';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import type {
  OperationDefinition,
  OperationRecord,
  OutcomeDefinition,
} from '../../services/operations/operation-definition';
import { dismissOperation, getOperations } from '../../services/operations/resumable-operations';

/**
 * For a screen that shows an operation itself. Leaving the screen dismisses a finished one, and so
 * does unplugging the drive if `isSuccess` holds for it.
 */
export function useLatestOperation<Outcome, Input = unknown, Checkpoint = unknown>(
  definition: OperationDefinition<Input, Checkpoint, Outcome> | OutcomeDefinition<Outcome>,
  isSuccess: (outcome: Outcome, input: Input) => boolean,
): OperationRecord<Outcome, Input, Checkpoint> | undefined {
  const session = useSession();
  const controller = useSessionController();
  const record = useOperations(definition).at(-1);
  const successId = record?.outcome && isSuccess(record.outcome, record.input) ? record.id : null;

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

  useEffect(() => {
    if (successId === null || session.signal.aborted) return;
    return session.addLockHandler(async () => {
      const phase = controller.phase.getState();
      if (phase.name === 'locked' && phase.status.state === 'driveRemoved')
        await dismissOperation(session, successId);
    });
  }, [controller, session, successId]);

  return record;
}
