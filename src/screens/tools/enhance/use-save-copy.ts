import { useEffect, useState } from 'react';
import { useAsyncAction } from '../../../hooks/feedback/use-async-action';
import { useVaultNavigation } from '../../../hooks/navigation/use-vault-navigation';
import { useOperations } from '../../../hooks/session/use-operations';
import { useSession } from '../../../hooks/session/use-session';
import { startEnhance, type EnhanceInput } from '../../../services/enhance/enhance-operation';
import { getOperations } from '../../../services/operations/resumable-operations';
import { enhanceOperation } from './enhance-view';

interface CopySaver {
  readonly isSaving: boolean;
  readonly saveCopy: (input: EnhanceInput) => void;
}

/** Closes the screen once its copy is saved, which Continue on the outcome card can also do. */
export function useSaveCopy(): CopySaver {
  const session = useSession();
  const navigation = useVaultNavigation();
  const [operationId, setOperationId] = useState<string>();
  const record = useOperations(enhanceOperation).find(({ id }) => id === operationId);
  const isSaved = record?.outcome?.status === 'saved';
  const { runAction } = useAsyncAction();

  useEffect(() => {
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }, [isSaved, navigation]);

  function startSaving(input: EnhanceInput): Promise<void> {
    const saving = startEnhance(session, enhanceOperation, input);
    const startedRecord = getOperations(session, enhanceOperation).findLast(
      (candidate) => candidate.status === 'running' && candidate.input.itemId === input.itemId,
    );
    setOperationId(startedRecord?.id);
    return saving;
  }

  return {
    isSaving: record?.status === 'running',
    saveCopy: (input) => runAction(() => startSaving(input)),
  };
}
