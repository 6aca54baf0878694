import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useStore } from '../../hooks/app/use-store';
import { useToast } from '../../hooks/feedback/use-toast';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { UserFacingError } from '../../messages/error-message';
import { describePurgeFailure } from '../../messages/session-messages';
import { t } from '../../messages/translate';

export function PurgeFailureNotice(): ReactElement | null {
  const controller = useSessionController();
  const { showError } = useToast();
  const hasPurgeFailed = useStore(controller.hasPurgeFailed);
  if (!hasPurgeFailed) return null;

  async function retryPurge(): Promise<void> {
    await controller.retryPurge();
    if (controller.hasPurgeFailed.getState()) {
      showError(new UserFacingError(t('entry.purge.failedAgain')));
    }
  }

  const action = { label: t('common.tryAgain'), onPress: () => void retryPurge() };
  return <Notice variant="danger" message={describePurgeFailure()} action={action} />;
}
