import { describeFreedSpace } from '../../messages/source-messages';
import { freeSpaceOperation } from '../../services/sources/free-space-operation';
import { defineOperationView } from '../operation-view';

export const freeSpaceView = defineOperationView(freeSpaceOperation, {
  route: 'FreeSpace',
  describeOutcome(outcome) {
    const { stopCode, keptCount } = outcome;
    const description = describeFreedSpace(outcome);
    if (stopCode && stopCode !== 'cancelled') return { ...description, tone: 'failure' };
    return { ...description, tone: keptCount > 0 ? 'notice' : 'success' };
  },
});
