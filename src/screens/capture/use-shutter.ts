import { useRef, useState, type RefObject } from 'react';
import { playHaptic } from '../../components/haptics';
import { usePlatform } from '../../hooks/use-platform';
import { useSession } from '../../hooks/use-session';
import type { CameraHandle, CameraPreviewProps } from '../../ports/camera-preview';
import type { CaptureResult, CaptureTarget } from '../../services/capture/capture';
import { capturePhoto, captureRecording } from '../../services/capture/save-capture';
import { useCaptureReport } from './use-capture-report';
import { useLeaveGuard } from './use-leave-guard';

export type CameraMode = CameraPreviewProps['mode'];

export interface Shutter {
  readonly cameraRef: RefObject<CameraHandle | null>;
  /** The kind of capture that occupies the camera. Saving does not occupy it. */
  readonly activeMode: CameraMode | null;
  /** Captures that are not saved yet, including the active one. */
  readonly pendingCount: number;
  /** Items captured on this screen, newest first. */
  readonly itemIds: readonly string[];
  /** Takes a photo, starts a video, or stops the video that is recording. */
  readonly pressShutter: (mode: CameraMode) => void;
}

export function useShutter(target: CaptureTarget): Shutter {
  const platform = usePlatform();
  const session = useSession();
  const reportCapture = useCaptureReport();
  const cameraRef = useRef<CameraHandle>(null);
  const cameraTaskRef = useRef<Promise<unknown> | null>(null);
  const [activeMode, setActiveMode] = useState<CameraMode | null>(null);
  const [pendingCount, setPendingCount] = useState(0);
  const [itemIds, setItemIds] = useState<readonly string[]>([]);

  useLeaveGuard(activeMode !== null, async () => {
    if (activeMode === 'video') cameraRef.current?.stopRecording();
    await cameraTaskRef.current;
  });

  function occupyCamera<Result>(mode: CameraMode, task: Promise<Result>): Promise<Result> {
    cameraTaskRef.current = task;
    setActiveMode(mode);
    return task.finally(() => {
      cameraTaskRef.current = null;
      setActiveMode(null);
    });
  }

  function startCapture(camera: CameraHandle, mode: CameraMode): Promise<CaptureResult> {
    if (mode === 'photo') {
      return capturePhoto(platform, session, target, () => occupyCamera(mode, camera.takePhoto()));
    }
    return captureRecording(
      platform,
      session,
      { ...target, kind: mode },
      {
        startRecording: () => occupyCamera(mode, camera.recordVideo()),
        stopRecording: () => camera.stopRecording(),
      },
    );
  }

  function pressShutter(mode: CameraMode): void {
    const camera = cameraRef.current;
    playHaptic('selection');
    if (activeMode === 'video') camera?.stopRecording();
    if (!camera || cameraTaskRef.current) return;
    setPendingCount((count) => count + 1);
    void reportCapture(mode, startCapture(camera, mode)).then((itemId) => {
      setPendingCount((count) => count - 1);
      if (itemId !== null) setItemIds((earlierIds) => [itemId, ...earlierIds]);
    });
  }

  return { cameraRef, activeMode, pendingCount, itemIds, pressShutter };
}
