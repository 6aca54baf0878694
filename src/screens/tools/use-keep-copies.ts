import { useState } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import type { KeepChoice } from '../../lib/catalog/duplicates/keep-choice';
import { formatCount } from '../../messages/format';
import { quoteName } from '../../messages/format-name';
import {
  keepCopies,
  listUnmergedFields,
  type KeepResult,
} from '../../services/duplicates/keep-copies';
import { UserFacingError } from '../../messages/error-message';
import type { OperationContext } from '../../services/session/vault-session';
import { describeUnmergedFields } from '../../messages/duplicate-messages';

interface KeepRequest {
  readonly getChoices: (context: OperationContext) => KeepChoice[] | Promise<KeepChoice[]>;
  /** Opens the confirmation. Without it, the user is asked only if something would be lost. */
  readonly message?: string;
}

interface KeepCopies {
  readonly isKeeping: boolean;
  /** Reports the result in a toast, with Undo. Resolves to whether any item was removed. */
  readonly applyChoices: (request: KeepRequest) => Promise<boolean>;
}

export function useKeepCopies(): KeepCopies {
  const session = useSession();
  const { mediaDecoder } = usePlatform();
  const { confirmAction } = useSheets();
  const { showToast, showError } = useToast();
  const [isKeeping, setIsKeeping] = useState(false);

  function reportResult({ removedCount, damagedItems, undoChanges }: KeepResult): void {
    const sentences = [
      removedCount > 0 && `${formatCount(removedCount, 'item')} moved to Recently deleted`,
      damagedItems.length === 1 &&
        `${quoteName(damagedItems[0]!.name)} is damaged: keep another copy`,
      damagedItems.length > 1 &&
        `${formatCount(damagedItems.length, 'item')} are damaged: keep other copies`,
    ];
    const message = sentences.filter(Boolean).join('. ');
    if (removedCount > 0) {
      showToast(message, { label: 'Undo', onPress: () => void undoChanges().catch(showError) });
    } else {
      showError(
        new UserFacingError(message || 'One of these has been deleted, so nothing was removed.'),
      );
    }
  }

  async function applyChoices({ getChoices, message = '' }: KeepRequest): Promise<boolean> {
    const { vault } = session;
    setIsKeeping(true);
    try {
      const { choices, unmergedFields } = await session.runOperation(
        { title: 'findingEdits' },
        async (context) => {
          const choices = await getChoices(context);
          return {
            choices,
            unmergedFields: await listUnmergedFields(session, choices, {
              ...context,
              vault,
              mediaDecoder,
            }),
          };
        },
      );
      const removedCount = choices.reduce((sum, choice) => sum + choice.removedItems.length, 0);
      const confirmationMessage =
        `${message} ${describeUnmergedFields(unmergedFields, vault.getIndex())}`.trim();
      const isConfirmed =
        confirmationMessage === '' ||
        (await confirmAction({
          title: `Remove ${formatCount(removedCount, 'item')}?`,
          message: confirmationMessage,
          confirmLabel: 'Move to Recently deleted',
          isDestructive: true,
        }));
      if (!isConfirmed) return false;

      const title = { code: 'checkingKeptCopies', itemCount: choices.length } as const;
      const result = await session.runOperation({ title }, (context) =>
        keepCopies(session, choices, { ...context, vault, mediaDecoder }),
      );
      reportResult(result);
      return result.removedCount > 0;
    } catch (error) {
      showError(error);
      return false;
    } finally {
      setIsKeeping(false);
    }
  }

  return { isKeeping, applyChoices };
}
