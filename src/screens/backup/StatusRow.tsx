import type { ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Spinner } from '../../components/feedback/Spinner';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useSession } from '../../hooks/session/use-session';
import { useStore } from '../../hooks/app/use-store';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { formatCount, formatDateTime } from '../../messages/format';
import { findOwnRecord, listDestinations } from '../../lib/vault';
import { describeBackupRecord, formatUnprotectedCount } from '../../messages/backup-messages';
import {
  findUnprotectedItems,
  getUnprotectedCountStore,
  listSecondCopies,
} from '../../services/backup/backup-coverage';
import type { VaultSession } from '../../services/session/vault-session';

function describeProtection(session: VaultSession): string {
  const index = session.vault.getIndex();
  const secondCopies = listSecondCopies(session);
  const verifiedAt = secondCopies.filter((record) => record.endSequence > 0).at(-1)?.verifiedAt;
  if (verifiedAt) return `Last verified backup: ${formatDateTime(new Date(verifiedAt))}`;
  if (secondCopies.some((record) => record.verifyError !== null))
    return 'A backup failed its verification. Back up again.';
  if (secondCopies.length < listDestinations(index).length)
    return 'A backup on the same device as the vault does not count as a second copy.';
  return index.backups.some((record) => record.verified && record.itemCount > 0)
    ? 'An earlier backup counts again once you verify or update it.'
    : 'Drives fail and get lost. Keep a second copy somewhere else.';
}

export function StatusRow({ isBackup }: { readonly isBackup: boolean }): ReactElement {
  const session = useSession();
  const unprotectedCount = useStore(getUnprotectedCountStore(session));
  const loadState = useLoadState();
  const index = useVaultIndex((currentIndex) => currentIndex);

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
    const record = findOwnRecord(index);
    const description = record && describeBackupRecord(record);
    return <Row icon="eye" label="You are viewing a backup" description={description} />;
  }
  const description = describeProtection(session);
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
  const deletedCount = findUnprotectedItems(index.items, listSecondCopies(session)).length;
  if (deletedCount === index.items.length)
    return <Row icon="inbox" label="Nothing to back up yet" description={description} />;
  const label =
    deletedCount > 0
      ? `Backed up, except ${formatCount(deletedCount, 'item')} in Recently deleted`
      : 'Every item is backed up';
  return <Row icon="shield" iconTone="success" label={label} description={description} />;
}
