import { describeCaptureOutcome } from '../../messages/capture-messages';
import { t } from '../../messages/translate';
import { captureOutcome, pendingRecording } from '../../services/capture/capture-outcomes';
import type { Feature } from '../feature';
import { defineOperationView } from '../operation-view';
import { createViewerAction } from '../viewer-action';
import { CameraScreen } from './CameraScreen';
import { CaptureRecovery } from './CaptureRecovery';
import { RecorderScreen } from './RecorderScreen';
import { TraceScreen } from './TraceScreen';

const captureView = defineOperationView(captureOutcome, {
  describeOutcome(outcome, host) {
    const description = describeCaptureOutcome(outcome);
    if (!description || outcome.code !== 'savedOnLock') return description;
    return {
      ...description,
      actions: [createViewerAction(t('common.open'), outcome.itemId, host)],
    };
  },
});

export const captureFeature: Feature = {
  routes: { Camera: CameraScreen, Trace: TraceScreen, Recorder: RecorderScreen },
  operations: [captureView, defineOperationView(pendingRecording, { describeOutcome: () => null })],
  SessionTasks: CaptureRecovery,
};
