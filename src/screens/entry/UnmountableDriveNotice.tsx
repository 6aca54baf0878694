import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { useHasUnmountableDrive } from '../../hooks/app/use-has-unmountable-drive';
import { describeUnmountableDrive } from '../../messages/drive-messages';

/** Android offers to format a drive that it cannot mount. */
export function UnmountableDriveNotice(): ReactElement | null {
  if (!useHasUnmountableDrive()) return null;
  return <Notice variant="danger" message={describeUnmountableDrive().paragraph} />;
}

/** The same warning, as an entry in a list of drives. */
export function UnmountableDriveRow(): ReactElement {
  const { title, message } = describeUnmountableDrive();
  return <Row icon="alert-triangle" iconTone="danger" label={title} description={message} />;
}
