import type { FaceScanOutcome } from '../services/faces/face-scan-operation';
import { describeStopCode } from './operation-messages';
import type { OutcomeText } from './outcome-text';
import { t } from './translate';

export function describeFaceScanOutcome(outcome: FaceScanOutcome): OutcomeText {
  if (outcome.status === 'failed') {
    const { code } = outcome;
    const message =
      code === 'faceDetectionFailed'
        ? t('errors.media.faceDetectionFailed')
        : describeStopCode(code);
    return { tone: 'failure', title: t('people.scan.stopped'), message };
  }
  const { faceCount, unreadableCount } = outcome;
  const title =
    faceCount > 0 ? t('people.scan.found', { count: faceCount }) : t('people.scan.noneFound');
  return unreadableCount === 0
    ? { tone: 'success', title }
    : { tone: 'notice', title, message: t('people.scan.unreadable', { count: unreadableCount }) };
}
