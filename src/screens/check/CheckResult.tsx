import type { ReactElement } from 'react';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import {
  describeCheckResult,
  describeCheckScope,
  describeFindings,
  describeRepair,
} from '../../messages/check-messages';
import { t } from '../../messages/translate';
import { hasDamage, type RepairSummary } from '../../services/check/check-summary';
import type { Findings } from '../../services/check/findings';
import { DamagedItemsSection } from './DamagedItemsSection';
import { ResultSection } from './ResultSection';

interface CheckResultProps {
  readonly findings: Findings;
  readonly repair: RepairSummary | null;
}

export function CheckResult({ findings, repair }: CheckResultProps): ReactElement {
  const folders = useVaultIndex((index) => index.folders);
  const scope = findings.isFromEarlierCheck
    ? t('check.result.foundEarlier')
    : describeCheckScope(findings);
  return (
    <>
      <ResultSection
        hasPassed={!hasDamage(findings)}
        label={describeCheckResult(findings)}
        description={findings.isIndexLost ? undefined : scope}
        notes={[...(repair ? describeRepair(repair) : []), ...describeFindings(findings)]}
      />
      {findings.damagedItems.length > 0 && (
        <DamagedItemsSection
          items={findings.damagedItems}
          folders={folders}
          footer={t('check.damagedItems.hint')}
        />
      )}
    </>
  );
}
