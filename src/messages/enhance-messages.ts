import { EnhanceError } from '../services/enhance/enhance-error';
import type { EnhanceOutcome } from '../services/enhance/enhance-operation';
import { describeStopCode } from './operation-messages';
import type { OutcomeText } from './outcome-text';

const ORIGINAL_DELETED_MESSAGE = 'The original photo was deleted.';

export function describeEnhanceError(error: unknown): string | null {
  if (!(error instanceof EnhanceError)) return null;
  const { details } = error;
  return details.code === 'originalDeleted'
    ? ORIGINAL_DELETED_MESSAGE
    : `This photo has ${Math.ceil(details.pixelCount / 1e6)} megapixels. The limit on this phone is ${details.maxPixelCount / 1e6}.`;
}

export function describeEnhanceOutcome(outcome: EnhanceOutcome): OutcomeText {
  if (outcome.status === 'saved') return { tone: 'success', title: 'Copy saved' };
  const { code } = outcome;
  const message = code === 'originalDeleted' ? ORIGINAL_DELETED_MESSAGE : describeStopCode(code);
  return { tone: 'failure', title: 'Enhanced copy not saved', message };
}
