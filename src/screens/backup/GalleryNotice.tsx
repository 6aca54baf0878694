import type { ReactElement } from 'react';
import { ViewOnlyNotice } from '../../components/items/ViewOnlyNotice';
import { Notice } from '../../components/feedback/Notice';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { useIsBackup } from './use-is-backup';

/** The view-only notice which, in a backup, leads to restoring it. */
export function GalleryNotice(): ReactElement {
  const navigation = useVaultNavigation();
  const message = useViewOnlyMessage();
  if (!useIsBackup() || message === null) return <ViewOnlyNotice />;
  return (
    <Notice
      icon="eye"
      message={message}
      action={{ label: 'Restore', onPress: () => navigation.navigate('Backup') }}
    />
  );
}
