import { describeFaceScanOutcome } from '../../../messages/face-messages';
import { faceScanOperation } from '../../../services/faces/face-scan-operation';
import { defineOperationView } from '../../operation-view';

export const faceScanView = defineOperationView(faceScanOperation, {
  describeOutcome: describeFaceScanOutcome,
});
