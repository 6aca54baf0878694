import type { ReactElement } from 'react';
import { ViewOnlyNotice } from '../../components/items/ViewOnlyNotice';
import { Notice } from '../../components/feedback/Notice';
import { useStore } from '../../hooks/app/use-store';
import { useSession } from '../../hooks/session/use-session';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { NEWER_COPY_MESSAGE } from '../../messages/backup-messages';
import { getOtherCopiesStore } from '../../services/backup/backup-copies';
import { useIsBackup } from './use-is-backup';

function RestoreNotice({ message }: { readonly message: string }): ReactElement {
  const navigation = useVaultNavigation();
  const hasNewerCopy = useStore(getOtherCopiesStore(useSession())).some((copy) => copy.isNewer);
  return (
    <Notice
      icon={hasNewerCopy ? 'alert-circle' : 'eye'}
      message={hasNewerCopy ? `${message} ${NEWER_COPY_MESSAGE}` : message}
      action={{ label: 'Restore', onPress: () => navigation.navigate('Backup') }}
    />
  );
}

/** The view-only notice which, in a backup, leads to restoring it. */
export function GalleryNotice(): ReactElement {
  const message = useViewOnlyMessage();
  return useIsBackup() && message !== null ? (
    <RestoreNotice message={message} />
  ) : (
    <ViewOnlyNotice />
  );
}
