import type { ReactElement } from 'react';
import { formatNumber } from '../../messages/format';
import { describeBackupResult } from '../../messages/backup-messages';
import type { BackupSummary } from '../../services/backup/backup-summary';
import { DamagedItemsSection } from '../check/DamagedItemsSection';
import { ResultSection } from '../check/ResultSection';
import { useIsBackup } from './use-is-backup';

interface OutcomeSectionProps {
  readonly title?: string;
  readonly summary: BackupSummary;
}

export function OutcomeSection({ title, summary }: OutcomeSectionProps): ReactElement {
  const { hasPassed, damagedItems, damagedCount, folders } = summary;
  const { title: label, message, notes } = describeBackupResult(summary, useIsBackup());
  return (
    <>
      <ResultSection
        title={title}
        hasPassed={hasPassed}
        label={label}
        description={message}
        notes={notes}
      />
      {damagedCount > 0 && (
        <DamagedItemsSection
          items={damagedItems}
          folders={folders}
          footer={
            damagedCount > damagedItems.length
              ? `These are the first ${formatNumber(damagedItems.length)} of ${formatNumber(damagedCount)}.`
              : 'Every other item is intact.'
          }
        />
      )}
    </>
  );
}
