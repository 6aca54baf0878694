import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSheets } from '../../components/sheets/use-sheets';
import { useOverlays } from '../../hooks/feedback/use-overlays';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { describeInterruptedItem, describeRecoveryFailure } from '../../messages/capture-messages';
import { UserFacingError } from '../../messages/error-message';
import { t } from '../../messages/translate';
import { captureOutcome } from '../../services/capture/capture-outcomes';
import { startCaptureRecovery } from '../../services/capture/capture-recovery';
import { dismissOperation, getOperations } from '../../services/operations/resumable-operations';

/** After unlock, recovers the captures that were kept on the phone, and offers the cut-off ones. */
export function CaptureRecovery(): null {
  const session = useSession();
  const navigation = useVaultNavigation();
  const { confirmAction } = useSheets();
  const { isDiscarded } = useOverlays();
  const { showError } = useToast();

  const reportRecovery = useEffectEvent(async (errors: readonly unknown[]) => {
    const { vault, signal } = session;
    const isHidden = (): boolean => signal.aborted || isDiscarded.getState();
    if (isHidden()) return;
    if (errors.length > 0) showError(new UserFacingError(describeRecoveryFailure(errors[0])));
    if (vault.getLoadState() !== 'loaded') return;
    for (const { id, outcome } of getOperations(session, captureOutcome)) {
      if (outcome?.code !== 'interrupted') continue;
      const { itemId } = outcome;
      const item = vault.getItem(itemId);
      const shouldOpen =
        item &&
        (await confirmAction({
          ...describeInterruptedItem(item),
          icon: 'eye',
          confirmLabel: t('common.open'),
          cancelLabel: t('common.notNow'),
        }));
      // A lock or a new activity also closes the sheet, which is no answer.
      if (isHidden()) return;
      // An unlock can return to a Viewer, which `navigate` would reuse.
      const query = { type: 'ids', ids: [itemId] };
      if (shouldOpen) navigation.dispatch(StackActions.push('Viewer', { query, itemId }));
      await dismissOperation(session, id);
    }
  });

  useEffect(() => {
    startCaptureRecovery(session)
      .then((errors) => reportRecovery(errors))
      .catch(showError);
  }, [session, showError]);

  return null;
}
