import { useState } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import type { KeepChoice } from '../../lib/catalog/duplicates/keep-choice';
import { quoteName } from '../../messages/format-name';
import {
  keepCopies,
  listUnmergedFields,
  type KeepResult,
} from '../../services/duplicates/keep-copies';
import { UserFacingError } from '../../messages/error-message';
import type { OperationContext } from '../../services/session/vault-session';
import { describeUnmergedFields } from '../../messages/duplicate-messages';
import { t } from '../../messages/translate';
import { joinSentences } from '../../messages/list-messages';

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
  const { showUndoToast, showError } = useToast();
  const [isKeeping, setIsKeeping] = useState(false);

  function reportResult({ removedCount, damagedItems, undoChanges }: KeepResult): void {
    const parts = [
      removedCount > 0 && t('duplicates.result.removed', { count: removedCount }),
      damagedItems.length === 1 &&
        t('duplicates.result.damagedItem', { name: quoteName(damagedItems[0]!.name) }),
      damagedItems.length > 1 &&
        t('duplicates.result.damagedItems', { count: damagedItems.length }),
    ];
    const message = parts.filter(Boolean).join(' · ');
    if (removedCount > 0) {
      showUndoToast(message, undoChanges);
    } else {
      showError(new UserFacingError(message || t('duplicates.result.alreadyDeleted')));
    }
  }

  async function applyChoices({ getChoices, message }: KeepRequest): Promise<boolean> {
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
      const confirmationMessage = joinSentences([
        message,
        describeUnmergedFields(unmergedFields, vault.getIndex()),
      ]);
      const isConfirmed =
        confirmationMessage === '' ||
        (await confirmAction({
          title: t('duplicates.confirmation.title', { count: removedCount }),
          message: confirmationMessage,
          confirmLabel: t('duplicates.confirmation.confirm'),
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
