import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { BackupOutcome } from '../../services/backup/backup-operation';
import { describeResult, getVerifyError } from '../../services/backup/backup-result';
import { DamagedItemsSection } from '../check/DamagedItemsSection';

export function OutcomeSection({ outcome }: { readonly outcome: BackupOutcome }): ReactElement {
  if ('errorMessage' in outcome) return <Notice variant="danger" message={outcome.errorMessage} />;
  const { result } = outcome;
  const { title, summary } = describeResult(result);
  const hasPassed = getVerifyError(result) === null;
  return (
    <>
      <Section title="Result">
        <Row
          icon={hasPassed ? 'check-circle' : 'alert-triangle'}
          iconTone={hasPassed ? 'success' : 'danger'}
          label={title}
          description={summary}
        />
        {result.notes.map((note) => (
          <Text key={note} variant="secondary" className="px-4.5 py-3.5">
            {note}
          </Text>
        ))}
      </Section>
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
