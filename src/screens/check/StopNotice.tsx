import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useSession } from '../../hooks/session/use-session';
import { t } from '../../messages/translate';
import type { OperationRecord } from '../../services/operations/operation-definition';
import { continueOperation } from '../../services/operations/resumable-operations';

interface StopNoticeProps {
  readonly record: OperationRecord;
  readonly title: string;
  readonly message: string;
}

/** Why an operation did not finish, with Continue if it can. */
export function StopNotice({ record, title, message }: StopNoticeProps): ReactElement {
  const session = useSession();
  const onPress = (): void => void continueOperation(session, record.id);
  return (
    <Notice
      variant="danger"
      message={t('check.stop.notice', { title, message })}
      action={record.status === 'stopped' ? { label: t('common.continue'), onPress } : undefined}
    />
  );
}
