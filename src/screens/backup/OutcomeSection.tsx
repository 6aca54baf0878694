import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import type { BackupOutcome } from '../../services/backup/backup-operation';
import { describeResult, getVerifyError } from '../../services/backup/backup-result';
import { DamagedItemsSection } from '../check/DamagedItemsSection';
import { ResultSection } from '../check/ResultSection';

export function OutcomeSection({ outcome }: { readonly outcome: BackupOutcome }): ReactElement {
  if ('errorMessage' in outcome) return <Notice variant="danger" message={outcome.errorMessage} />;
  const { result } = outcome;
  const { title, summary } = describeResult(result);
  const hasPassed = getVerifyError(result) === null;
  return (
    <>
      <ResultSection
        hasPassed={hasPassed}
        label={title}
        description={summary}
        notes={result.notes}
      />
      {result.damagedItems.length > 0 && (
        <DamagedItemsSection
          items={result.damagedItems}
          folders={result.folders}
          footer="Every other item is intact."
        />
      )}
    </>
  );
}
