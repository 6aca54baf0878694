import {
  describeCheckResult,
  describeCheckScope,
  describeCheckStop,
} from '../../messages/check-messages';
import { t } from '../../messages/translate';
import { checkOperation } from '../../services/check/check-operation';
import { hasDamage } from '../../services/check/check-summary';
import { damageListOutcome } from '../../services/check/damage-list';
import type { Feature } from '../feature';
import { defineOperationView } from '../operation-view';
import { CheckVaultScreen } from './CheckVaultScreen';
import { DamageNotice } from './DamageNotice';

export const checkFeature: Feature = {
  routes: { CheckVault: CheckVaultScreen },
  StatusNotices: DamageNotice,
  operations: [
    defineOperationView(checkOperation, {
      route: 'CheckVault',
      describeOutcome(outcome, { record }) {
        if ('stopCode' in outcome)
          return { tone: 'failure', ...describeCheckStop(record.input, outcome) };
        const report = 'report' in outcome ? outcome.report : outcome.repair.remaining;
        const scope = report.isIndexLost ? undefined : describeCheckScope(report);
        return {
          tone: hasDamage(report) ? 'failure' : 'success',
          title: describeCheckResult(report),
          message: 'repair' in outcome ? t('check.result.repairFinished') : scope,
        };
      },
    }),
    defineOperationView(damageListOutcome, { describeOutcome: () => null }),
  ],
};
