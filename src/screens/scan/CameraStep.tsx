import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { MediaScreen } from '../../components/layout/MediaScreen';
import { playHaptic } from '../../hooks/feedback/haptics';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { useToast } from '../../hooks/feedback/use-toast';
import { useIsLandscape } from '../../hooks/layout/use-is-landscape';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import { useSession } from '../../hooks/session/use-session';
import { t } from '../../messages/translate';
import type { CameraHandle } from '../../ports/camera-preview';
import { capturePage } from '../../services/scan/add-pages';
import type { ScanDraft } from '../../services/scan/scan-draft';
import { PermissionState } from '../capture/PermissionState';
import { ShutterButton, ShutterControls } from '../capture/ShutterControls';
import { usePermission } from '../capture/use-permission';
import { CameraFailure, Viewfinder } from '../capture/Viewfinder';
import { PageThumbnail } from './PageStrip';

interface CameraStepProps {
  readonly draft: ScanDraft;
  readonly retakenPageId: string | null;
  readonly isFlashOn: boolean;
  readonly onToggleFlash: () => void;
  readonly onCapture: (pageId: string) => void;
  readonly onClose: () => void;
}

export function CameraStep(props: CameraStepProps): ReactElement {
  const { draft, retakenPageId, isFlashOn, onToggleFlash, onCapture, onClose } = props;
  const session = useSession();
  const isLandscape = useIsLandscape();
  const { showError } = useToast();
  const permission = usePermission('camera');
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [zoom, setZoom] = useState(0);
  const { isRunning: isCapturing, runAction } = useAsyncAction();
  const { pages } = draft;
  const retakenIndex = pages.findIndex(({ id }) => id === retakenPageId);
  const hasPreview = permission.isGranted && status !== 'failed';
  const canFinish = pages.length > 0 && retakenPageId === null;

  // The camera is released while another screen covers this one.
  const isScreenActive = useIsScreenActive();
  if (!isScreenActive && status === 'ready') setStatus('starting');

  function closeCamera(): void {
    // Unmounting the camera would discard the photo that it is taking.
    if (!isCapturing) onClose();
  }
  useBackButton(closeCamera);

  function pressShutter(): void {
    const camera = cameraRef.current;
    if (!camera) return;
    playHaptic('selection');
    const target = { draftId: draft.id, retakenPageId };
    runAction(() =>
      capturePage(session, target, () => camera.takePhoto()).then(onCapture, showError),
    );
  }

  function renderContent(): ReactNode {
    if (!permission.isGranted) return <PermissionState permission={permission} />;
    if (status === 'failed') return <CameraFailure onRetry={() => setStatus('starting')} />;
    return (
      isScreenActive && (
        <Viewfinder
          ref={cameraRef}
          mode="photo"
          facing="back"
          flash={isFlashOn ? 'on' : 'off'}
          zoom={zoom}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('failed')}
          onZoomChange={setZoom}
        >
          {isCapturing && <View className="absolute inset-0 bg-scrim" />}
        </Viewfinder>
      )
    );
  }

  const shutterBar = permission.isGranted !== false && (
    <ShutterControls>
      <View className="min-h-[72px] min-w-24 items-center justify-center">
        {canFinish && (
          <PageThumbnail
            draft={draft}
            pageIndex={pages.length - 1}
            label={t('scan.camera.review', { count: pages.length })}
            onPress={closeCamera}
          />
        )}
      </View>
      <ShutterButton
        state="photo"
        label={t('scan.camera.shutter')}
        isDisabled={status !== 'ready' || isCapturing}
        onPress={pressShutter}
      />
      <View className="min-h-[72px] min-w-24 items-center justify-center">
        {canFinish && <Button label={t('common.done')} onPress={closeCamera} />}
      </View>
    </ShutterControls>
  );

  return (
    <MediaScreen
      title={
        retakenIndex === -1
          ? t('scan.camera.title', { pageNumber: pages.length + 1 })
          : t('scan.camera.retakeTitle', { pageNumber: retakenIndex + 1 })
      }
      subtitle={hasPreview ? t('scan.camera.hint') : undefined}
      layout={hasPreview || isLandscape ? 'overlay' : 'stacked'}
      onClose={closeCamera}
      actions={
        status === 'ready' && (
          <IconButton
            variant="floating"
            icon={isFlashOn ? 'zap' : 'zap-off'}
            tone={isFlashOn ? 'accent' : 'primary'}
            label={isFlashOn ? t('capture.flash.on') : t('capture.flash.off')}
            onPress={onToggleFlash}
          />
        )
      }
      footer={!isLandscape && shutterBar}
    >
      {renderContent()}
      {isLandscape && shutterBar}
    </MediaScreen>
  );
}
