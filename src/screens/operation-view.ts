import type { OutcomeDescription } from '../components/feedback/OutcomeCard';
import type { Sheets } from '../components/sheets/use-sheets';
import type {
  useVaultNavigation,
  VaultRouteParams,
} from '../hooks/navigation/use-vault-navigation';
import type { Platform } from '../ports/platform';
import type {
  OperationDefinition,
  OperationRecord,
  OutcomeDefinition,
} from '../services/operations/operation-definition';
import type { VaultSession } from '../services/session/vault-session';

/** The routes that need no parameter other than `operationId`. */
type OperationRoute = {
  [Name in keyof VaultRouteParams]: VaultRouteParams[Name] extends
    { operationId: string } | undefined
    ? Name
    : never;
}[keyof VaultRouteParams];

/** What the actions of an outcome card can use. */
export interface OutcomeHost<Outcome = unknown, Input = unknown, Checkpoint = unknown> {
  readonly record: OperationRecord<Outcome, Input, Checkpoint>;
  readonly session: VaultSession;
  readonly platform: Platform;
  readonly navigation: ReturnType<typeof useVaultNavigation>;
  readonly sheets: Sheets;
  readonly showError: (error: unknown) => void;
  readonly dismissOutcome: () => void;
}

interface ViewOptions<Outcome, Input, Checkpoint> {
  /**
   * A screen that shows the operation itself, and dismisses its outcome. The cards open it, and the
   * outcome's card is hidden while it is on top.
   */
  readonly route?: OperationRoute;
  /** Null for no card. The card adds Continue, Details and Dismiss to `actions`. */
  readonly describeOutcome: (
    outcome: Outcome,
    host: OutcomeHost<Outcome, Input, Checkpoint>,
  ) => OutcomeDescription | null;
}

/** How one type of operation appears on the activity cards. */
export interface OperationView extends ViewOptions<unknown, unknown, unknown> {
  readonly definition: OutcomeDefinition;
}

export function defineOperationView<Outcome, Input = unknown, Checkpoint = unknown>(
  definition: OperationDefinition<Input, Checkpoint, Outcome> | OutcomeDefinition<Outcome>,
  options: NoInfer<ViewOptions<Outcome, Input, Checkpoint>>,
): OperationView {
  // A view receives only the records whose type is that of its definition.
  return { ...options, definition } as OperationView;
}
