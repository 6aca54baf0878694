import type { ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/primitives/Text';
import { t } from '../../messages/translate';

interface ResultSectionProps {
  readonly hasPassed: boolean;
  readonly label: string;
  readonly description?: string;
  readonly notes: readonly string[];
}

export function ResultSection({
  hasPassed,
  label,
  description,
  notes,
}: ResultSectionProps): ReactElement {
  return (
    <Section title={t('check.result.title')}>
      <Row
        icon={hasPassed ? 'check-circle' : 'alert-triangle'}
        iconTone={hasPassed ? 'success' : 'danger'}
        label={label}
        description={description}
      />
      {notes.map((note) => (
        <Text key={note} variant="secondary" className="px-4.5 py-3.5">
          {note}
        </Text>
      ))}
    </Section>
  );
}
