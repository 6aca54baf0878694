import { useEffect } from 'react';
import { usePlatform } from '../../hooks/use-platform';
import { useSession } from '../../hooks/use-session';
import { useToast } from '../../hooks/use-toast';
import { formatCount } from '../../lib/text/format';
import { isStorageError } from '../../ports/storage-error';
import { recoverCaptures } from '../../services/capture/recover-captures';
import { isInterruption, UserFacingError } from '../../services/error-message';

/** After unlock, moves the captures that were kept on the phone into the vault. */
export function CaptureRecovery(): null {
  const platform = usePlatform();
  const session = useSession();
  const { showError, showToast } = useToast();

  useEffect(() => {
    session
      .runOperation({ title: null }, ({ signal }) =>
        recoverCaptures(platform, session.vault, signal),
      )
      .then(({ recoveredCount, errors: [error] }) => {
        if (error !== undefined && !isInterruption(error)) {
          const reason = isStorageError(error, 'driveFull') ? 'Drive full. ' : '';
          const outcome = 'Some captures are still on this phone, waiting for the next unlock.';
          showError(new UserFacingError(reason + outcome));
        } else if (recoveredCount > 0) {
          showToast(`${formatCount(recoveredCount, 'capture')} moved from this phone to the vault`);
        }
      }, showError);
  }, [platform, session, showError, showToast]);

  return null;
}
