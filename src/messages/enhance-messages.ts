import { EnhanceError } from '../services/enhance/enhance-error';
import type { EnhanceOutcome } from '../services/enhance/enhance-operation';
import { describeStopCode } from './operation-messages';
import type { OutcomeText } from './outcome-text';
import { t } from './translate';

export function describeEnhanceError(error: unknown): string | null {
  if (!(error instanceof EnhanceError)) return null;
  const { details } = error;
  return details.code === 'originalDeleted'
    ? t('enhance.outcome.originalDeleted')
    : t('enhance.outcome.tooLarge', {
        count: Math.ceil(details.pixelCount / 1e6),
        limit: details.maxPixelCount / 1e6,
      });
}

export function describeEnhanceOutcome(outcome: EnhanceOutcome): OutcomeText {
  if (outcome.status === 'saved') return { tone: 'success', title: t('enhance.outcome.saved') };
  const { code } = outcome;
  const message =
    code === 'originalDeleted' ? t('enhance.outcome.originalDeleted') : describeStopCode(code);
  return { tone: 'failure', title: t('enhance.outcome.notSaved'), message };
}
