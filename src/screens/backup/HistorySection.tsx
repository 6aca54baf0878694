import { useState, type ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { formatDateTime } from '../../messages/format';
import { isBackupFinished, listBackupHistory, type BackupRecord } from '../../lib/vault';
import { describeVerifyError } from '../../messages/backup-messages';
import { t } from '../../messages/translate';

const PAGE_ROW_COUNT = 10;

function HistoryRow({ record }: { readonly record: BackupRecord }): ReactElement {
  const { createdAt, target, itemCount, verified, verifyError } = record;
  const appearance = verified
    ? ({ icon: 'check-circle', iconTone: 'success' } as const)
    : verifyError === null
      ? ({ icon: 'pause-circle' } as const)
      : ({ icon: 'alert-triangle', iconTone: 'danger' } as const);
  const errorText =
    verifyError === null ? t('backup.history.unfinished') : describeVerifyError(record);
  const resultText = verified ? t('backup.history.verified') : errorText;
  return (
    <Row
      {...appearance}
      label={formatDateTime(new Date(createdAt))}
      description={[
        t(`backup.history.target.${target}`),
        t('common.itemCount', { count: itemCount }),
        resultText,
      ].join(' · ')}
    />
  );
}

export function HistorySection({ isBusy }: { readonly isBusy: boolean }): ReactElement {
  // A running backup is not a past one.
  const records = listBackupHistory(useVaultIndex((index) => index.backups)).filter(
    (record) => !isBusy || isBackupFinished(record),
  );
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  return (
    <Section title={t('backup.history.title')}>
      {records.length === 0 && <Row icon="clock" label={t('backup.history.empty')} />}
      {records.slice(0, rowCount).map((record) => (
        <HistoryRow key={record.id} record={record} />
      ))}
      {records.length > rowCount && (
        <Row
          label={t('backup.actions.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
