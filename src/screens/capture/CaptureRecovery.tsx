import { useEffect, useEffectEvent } from 'react';
import type { ConfirmationOptions } from '../../components/sheets/Confirmation';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { formatCount } from '../../lib/text/format';
import { quoteName } from '../../lib/text/format-name';
import type { Item } from '../../lib/vault';
import { isStorageError } from '../../ports/storage-error';
import { isUnfinishedVideo } from '../../services/capture/describe-capture';
import {
  listVaultRecordings,
  recoverCaptures,
  type RecoveryResult,
} from '../../services/capture/recover-captures';
import { UserFacingError } from '../../messages/error-message';

const SHEET_ACTIONS: ConfirmationOptions = {
  icon: 'eye',
  confirmLabel: 'Open',
  cancelLabel: 'Not now',
};

function describeInterruptedItem(item: Item): { title: string; message: string } {
  const name = quoteName(item.name);
  if (item.kind === 'other') {
    return {
      title: `Unfinished ${isUnfinishedVideo(item) ? 'video' : 'recording'} kept`,
      message: `Recording was interrupted, and the file cannot be played. It is in your vault as ${name}; export it to try a repair tool.`,
    };
  }
  return {
    title: `${item.kind === 'video' ? 'Video' : 'Recording'} recovered`,
    message: `Recording was interrupted, so its last moments may be missing. It is in your vault as ${name}.`,
  };
}

/** After unlock, moves the captures that were kept on the phone into the vault. */
export function CaptureRecovery(): null {
  const platform = usePlatform();
  const session = useSession();
  const navigation = useVaultNavigation();
  const { confirmAction } = useSheets();
  const { showError, showToast } = useToast();

  const reportResult = useEffectEvent(async (result: RecoveryResult) => {
    const { recoveredCount, interruptedItemIds: ids, emptyCount, errors } = result;
    if (session.signal.aborted) return;
    if (errors.length > 0) {
      const reason = isStorageError(errors[0], 'driveFull') ? 'Drive full. ' : '';
      const outcome = 'Some captures are still on this phone, waiting for the next unlock.';
      showError(new UserFacingError(reason + outcome));
    } else if (emptyCount > 0) {
      showError(new UserFacingError('Recording was interrupted before anything was recorded.'));
    } else if (recoveredCount > 0) {
      showToast(`${formatCount(recoveredCount, 'capture')} moved from this phone to the vault`);
    }
    for (const item of ids.flatMap((id) => session.vault.getItem(id) ?? [])) {
      if (await confirmAction({ ...SHEET_ACTIONS, ...describeInterruptedItem(item) })) {
        navigation.navigate('Viewer', { query: { type: 'ids', ids }, itemId: item.id });
        return;
      }
    }
  });

  useEffect(() => {
    const { vault } = session;
    listVaultRecordings(platform.tempFileStore, vault.vaultId)
      .then((recordings) => {
        // With a title it also suspends auto-lock, which a long video's recovery would outlast.
        const title = recordings.length > 0 ? 'recovering' : null;
        return session.runOperation({ title }, (context) =>
          recoverCaptures(platform, vault, context),
        );
      })
      .then((result) => reportResult(result), showError);
  }, [platform, session, showError]);

  return null;
}
