import type { Feature } from '../feature';
import { CameraScreen } from './CameraScreen';
import { CaptureRecovery } from './CaptureRecovery';
import { RecorderScreen } from './RecorderScreen';
import { TraceScreen } from './TraceScreen';

export const captureFeature: Feature = {
  routes: { Camera: CameraScreen, Trace: TraceScreen, Recorder: RecorderScreen },
  SessionTasks: CaptureRecovery,
};
