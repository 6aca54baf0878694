import type { ReactElement } from 'react';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { Notice } from '../feedback/Notice';

export function ViewOnlyNotice({
  className,
}: {
  readonly className?: string;
}): ReactElement | null {
  const message = useViewOnlyMessage();
  return message === null ? null : <Notice icon="eye" message={message} className={className} />;
}
