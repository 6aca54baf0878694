import type { ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Spinner } from '../../components/feedback/Spinner';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useSession } from '../../hooks/session/use-session';
import { useStore } from '../../hooks/app/use-store';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { findOwnRecord, countItems } from '../../lib/vault';
import {
  describeBackupRecord,
  describeProtection,
  describeMissingBackup,
} from '../../messages/backup-messages';
import { t } from '../../messages/translate';
import {
  findUnprotectedItems,
  getUnprotectedCountStore,
  listSecondCopies,
} from '../../services/backup/backup-coverage';
import { useHasUnprotectedEdits } from './use-has-unprotected-edits';

export function StatusRow({ isBackup }: { readonly isBackup: boolean }): ReactElement {
  const session = useSession();
  const unprotectedCount = useStore(getUnprotectedCountStore(session));
  const hasEdits = useHasUnprotectedEdits();
  const loadState = useLoadState();
  const index = useVaultIndex((currentIndex) => currentIndex);

  if (loadState === 'loading') return <Row leading={<Spinner />} label={t('common.loading')} />;
  if (unprotectedCount === null) {
    const description = isBackup
      ? t('backup.status.indexLostBackupHint')
      : t('backup.status.indexLostVaultHint');
    return (
      <Row
        icon="alert-triangle"
        iconTone="danger"
        label={t('backup.status.indexLost')}
        description={description}
      />
    );
  }
  if (isBackup) {
    const record = findOwnRecord(index);
    const description = record && describeBackupRecord(record);
    return <Row icon="eye" label={t('backup.status.viewingBackup')} description={description} />;
  }
  const description = describeProtection(index, listSecondCopies(session));
  if (unprotectedCount > 0 || hasEdits) {
    return (
      <Row
        icon="alert-circle"
        iconTone="accent"
        label={describeMissingBackup(unprotectedCount)}
        description={description}
      />
    );
  }
  const deletedItems = findUnprotectedItems(index.items, listSecondCopies(session));
  if (deletedItems.length === index.items.length)
    return <Row icon="inbox" label={t('backup.status.empty')} description={description} />;
  const label =
    deletedItems.length > 0
      ? t('backup.status.completeExceptDeleted', { count: countItems(deletedItems) })
      : t('backup.status.complete');
  return <Row icon="shield" iconTone="success" label={label} description={description} />;
}
