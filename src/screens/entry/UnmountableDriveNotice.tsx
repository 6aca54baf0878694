import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { useHasUnmountableDrive } from '../../hooks/app/use-has-unmountable-drive';
import { UNMOUNTABLE_DRIVE_MESSAGE, UNMOUNTABLE_DRIVE_TITLE } from '../../messages/drive-messages';

/** Android offers to format a drive that it cannot mount. */
export function UnmountableDriveNotice(): ReactElement | null {
  if (!useHasUnmountableDrive()) return null;
  return (
    <Notice variant="danger" message={`${UNMOUNTABLE_DRIVE_TITLE}. ${UNMOUNTABLE_DRIVE_MESSAGE}`} />
  );
}

/** The same warning, as an entry in a list of drives. */
export function UnmountableDriveRow(): ReactElement {
  return (
    <Row
      icon="alert-triangle"
      iconTone="danger"
      label={UNMOUNTABLE_DRIVE_TITLE}
      description={UNMOUNTABLE_DRIVE_MESSAGE}
    />
  );
}
