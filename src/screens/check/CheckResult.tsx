import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/use-session';
import { formatCount } from '../../lib/text/format';
import type { CheckReport } from '../../services/check/check-vault';
import {
  describeFindings,
  describeOutcome,
  hasDamage,
} from '../../services/check/describe-reports';
import { DamagedItemsSection } from './DamagedItemsSection';

export const CHECK_MODE_LABELS = { quick: 'Quick check', full: 'Full check' } as const;

interface CheckResultProps {
  readonly report: CheckReport;
  readonly repairSentences: readonly string[];
}

export function CheckResult({ report, repairSentences }: CheckResultProps): ReactElement {
  const { vault } = useSession();
  const isDamaged = hasDamage(report);
  const scope = `${CHECK_MODE_LABELS[report.mode]} of ${formatCount(report.itemCount, 'item')}`;
  return (
    <>
      <Section title="Result">
        <Row
          icon={isDamaged ? 'alert-triangle' : 'check-circle'}
          iconTone={isDamaged ? 'danger' : 'success'}
          label={describeOutcome(report)}
          description={report.isIndexLost ? undefined : scope}
        />
        {[...repairSentences, ...describeFindings(report)].map((sentence) => (
          <Text key={sentence} variant="secondary" className="px-4.5 py-3.5">
            {sentence}
          </Text>
        ))}
      </Section>
      {report.damagedItems.length > 0 && (
        <DamagedItemsSection
          items={report.damagedItems}
          folders={vault.getIndex().folders}
          footer="Only a backup or the original file can replace these. Other items are not affected."
        />
      )}
    </>
  );
}
