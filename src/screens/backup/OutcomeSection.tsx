import type { ReactElement } from 'react';
import { describeBackupResult } from '../../messages/backup-messages';
import { t } from '../../messages/translate';
import type { BackupSummary } from '../../services/backup/backup-summary';
import { DamagedItemsSection } from '../check/DamagedItemsSection';
import { ResultSection } from '../check/ResultSection';
import { useIsBackup } from './use-is-backup';

interface OutcomeSectionProps {
  readonly summary: BackupSummary;
}

export function OutcomeSection({ summary }: OutcomeSectionProps): ReactElement {
  const { hasPassed, damagedItems, damagedCount, unlistedCount, folders } = summary;
  const { title: label, message, notes } = describeBackupResult(summary, useIsBackup());
  return (
    <>
      <ResultSection hasPassed={hasPassed} label={label} description={message} notes={notes} />
      {damagedCount > 0 && (
        <DamagedItemsSection
          items={damagedItems}
          folders={folders}
          footer={
            unlistedCount > 0
              ? t('backup.result.truncatedList', {
                  listedCount: damagedItems.length,
                  totalCount: damagedItems.length + unlistedCount,
                })
              : t('backup.result.othersIntact')
          }
        />
      )}
    </>
  );
}
