import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useStore } from '../../hooks/app/use-store';
import { useWaitingFiles } from '../../hooks/app/use-waiting-files';
import { formatCount } from '../../messages/format';

export function WaitingFilesNotice(): ReactElement | null {
  const fileCount = useStore(useWaitingFiles()).length;
  if (fileCount === 0) return null;
  const message = `${formatCount(fileCount, 'file is', 'files are')} waiting to be imported.`;
  return <Notice icon="inbox" message={message} />;
}
