import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useStore } from '../../hooks/app/use-store';
import { useWaitingFiles } from '../../hooks/app/use-waiting-files';
import { t } from '../../messages/translate';

export function WaitingFilesNotice(): ReactElement | null {
  const fileCount = useStore(useWaitingFiles()).length;
  if (fileCount === 0) return null;
  return <Notice icon="inbox" message={t('entry.waitingFiles', { count: fileCount })} />;
}
