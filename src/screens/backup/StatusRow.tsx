import type { ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Spinner } from '../../components/feedback/Spinner';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useSession } from '../../hooks/session/use-session';
import { useStore } from '../../hooks/app/use-store';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { formatCount, formatDateTime } from '../../lib/text/format';
import { findLatestVerifiedRecord, findOwnRecord } from '../../lib/vault';
import { formatUnprotectedCount } from '../../messages/backup-messages';
import { getUnprotectedCountStore } from '../../services/backup/backup-coverage';

export function StatusRow({ isBackup }: { readonly isBackup: boolean }): ReactElement {
  const unprotectedCount = useStore(getUnprotectedCountStore(useSession()));
  const loadState = useLoadState();
  const record = useVaultIndex((index) =>
    isBackup ? findOwnRecord(index) : findLatestVerifiedRecord(index.backups),
  );
  const dateText = record && formatDateTime(new Date(record.createdAt));

  if (loadState === 'loading') return <Row leading={<Spinner />} label="Loading" />;
  if (unprotectedCount === null) {
    const description = isBackup
      ? 'A restore rebuilds it from the readable files.'
      : 'Repair it in Check vault before you back up.';
    return (
      <Row
        icon="alert-triangle"
        iconTone="danger"
        label="The list of items cannot be read"
        description={description}
      />
    );
  }
  if (isBackup) {
    const description = record
      ? `${dateText} · ${formatCount(record.itemCount, 'item')}`
      : undefined;
    return <Row icon="eye" label="You are viewing a backup" description={description} />;
  }
  const description = dateText
    ? `Last verified backup: ${dateText}`
    : 'Drives fail and get lost. Keep a second copy somewhere else.';
  if (unprotectedCount > 0) {
    return (
      <Row
        icon="alert-circle"
        iconTone="accent"
        label={formatUnprotectedCount(unprotectedCount)}
        description={description}
      />
    );
  }
  return record ? (
    <Row
      icon="shield"
      iconTone="success"
      label="Every item is backed up"
      description={description}
    />
  ) : (
    <Row icon="inbox" label="Nothing to back up yet" description={description} />
  );
}
