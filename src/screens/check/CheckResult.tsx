import type { ReactElement } from 'react';
import { useSession } from '../../hooks/session/use-session';
import { formatCount } from '../../lib/text/format';
import type { CheckReport } from '../../services/check/check-vault';
import {
  describeFindings,
  describeOutcome,
  hasDamage,
} from '../../services/check/describe-reports';
import { DamagedItemsSection } from './DamagedItemsSection';
import { ResultSection } from './ResultSection';

export const CHECK_MODE_LABELS = { quick: 'Quick check', full: 'Full check' } as const;

interface CheckResultProps {
  readonly report: CheckReport;
  readonly repairSentences: readonly string[];
}

export function CheckResult({ report, repairSentences }: CheckResultProps): ReactElement {
  const { vault } = useSession();
  const scope = `${CHECK_MODE_LABELS[report.mode]} of ${formatCount(report.itemCount, 'item')}`;
  return (
    <>
      <ResultSection
        hasPassed={!hasDamage(report)}
        label={describeOutcome(report)}
        description={report.isIndexLost ? undefined : scope}
        notes={[...repairSentences, ...describeFindings(report)]}
      />
      {report.damagedItems.length > 0 && (
        <DamagedItemsSection
          items={report.damagedItems}
          folders={vault.getIndex().folders}
          footer="Repair looks for these elsewhere on the drive. A backup also replaces them, and so does importing the original again."
        />
      )}
    </>
  );
}
