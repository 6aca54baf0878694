import { useState } from 'react';
import { useSession } from '../../hooks/use-session';
import { useToast } from '../../hooks/use-toast';
import type { KeepChoice } from '../../lib/catalog/duplicates/inheritance';
import { formatCount } from '../../lib/text/format';
import { quoteName } from '../../lib/text/format-name';
import { keepCopies, type KeepResult } from '../../services/duplicates/keep-copies';
import { UserFacingError } from '../../services/error-message';

interface KeepCopies {
  readonly isKeeping: boolean;
  /** Reports the result in a toast, with Undo. Resolves to whether any item was removed. */
  readonly applyChoices: (choices: readonly KeepChoice[]) => Promise<boolean>;
}

export function useKeepCopies(): KeepCopies {
  const session = useSession();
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
    } else if (message) {
      showError(new UserFacingError(message));
    }
  }

  async function applyChoices(choices: readonly KeepChoice[]): Promise<boolean> {
    setIsKeeping(true);
    try {
      const title =
        choices.length === 1 ? 'Checking the copy to keep' : 'Checking the copies to keep';
      const result = await session.runOperation({ title }, (context) =>
        keepCopies(session, choices, context),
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
