import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { IconButton } from '../../components/controls/IconButton';
import { MediaScreen } from '../../components/layout/MediaScreen';
import { PassThroughView } from '../../components/primitives/PassThroughView';
import { Text } from '../../components/primitives/Text';
import { useIsLandscape } from '../../hooks/layout/use-is-landscape';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { t } from '../../messages/translate';
import type { CameraPreviewProps } from '../../ports/camera-preview';
import { ModeSwitch } from './ModeSwitch';
import { PermissionState } from './PermissionState';
import { RecordingTimer } from './RecordingTimer';
import { ShutterBar } from './ShutterBar';
import { usePermission } from './use-permission';
import type { Shutter } from './use-shutter';
import { CameraFailure, Viewfinder } from './Viewfinder';

const BUTTON_ZOOM = 0.25;
/** A video has a torch, and so no automatic flash. */
const NEXT_FLASH = {
  photo: { off: 'auto', auto: 'on', on: 'off' },
  video: { off: 'on', auto: 'on', on: 'off' },
} as const;

interface CameraState extends Pick<CameraPreviewProps, 'mode' | 'facing' | 'flash' | 'zoom'> {
  readonly status: 'starting' | 'ready' | 'failed';
}

const RESTART_STATE = { status: 'starting', flash: 'off', zoom: 0 } as const;

interface CameraProps {
  readonly title: string;
  readonly subtitle: string;
  readonly shutter: Shutter;
  /** Laid over the captured area, and mirrored whenever the preview is. */
  readonly overlay?: ReactNode;
  /** Replaces the photo and video switch. */
  readonly controls?: ReactNode;
}

export function Camera({ title, subtitle, shutter, overlay, controls }: CameraProps): ReactElement {
  const navigation = useVaultNavigation();
  const isLandscape = useIsLandscape();
  const [state, setState] = useState<CameraState>({
    ...RESTART_STATE,
    mode: 'photo',
    facing: 'back',
  });
  const { status, ...settings } = state;
  const { mode, facing, flash, zoom } = settings;
  const { activeMode } = shutter;
  const updateState = (changes: Partial<CameraState>): void =>
    setState((current) => ({ ...current, ...changes }));

  const cameraPermission = usePermission('camera');
  const microphonePermission = usePermission('microphone', mode === 'video');
  const isMuted = mode === 'video' && microphonePermission.isGranted === false;
  const permission =
    cameraPermission.isGranted && mode === 'video' && !isMuted
      ? microphonePermission
      : cameraPermission;

  // The camera is released while another screen covers this one, once its capture has ended.
  const isReleased = !useIsScreenActive() && activeMode === null;
  if (isReleased && status === 'ready') updateState({ status: 'starting' });

  function renderContent(): ReactNode {
    if (!permission.isGranted) return <PermissionState permission={permission} />;
    if (status === 'failed') return <CameraFailure onRetry={() => updateState(RESTART_STATE)} />;
    if (isReleased) return null;
    return (
      <Viewfinder
        {...settings}
        isMuted={isMuted}
        ref={shutter.cameraRef}
        onReady={() => updateState({ status: 'ready' })}
        onError={() => updateState({ status: 'failed' })}
        onZoomChange={(nextZoom) => updateState({ zoom: nextZoom })}
      >
        <View
          className="absolute inset-0"
          style={{ pointerEvents: 'none', transform: [{ scaleX: facing === 'front' ? -1 : 1 }] }}
        >
          {overlay}
        </View>
        {activeMode === 'photo' && <View className="absolute inset-0 bg-scrim" />}
      </Viewfinder>
    );
  }

  const shutterBar = permission.isGranted && (
    <ShutterBar
      shutter={shutter}
      mode={mode}
      isReady={status === 'ready'}
      onSwitchCamera={() =>
        updateState({ ...RESTART_STATE, facing: facing === 'back' ? 'front' : 'back' })
      }
    />
  );

  const hasPreview = permission.isGranted && status !== 'failed';
  const flashButton = hasPreview && (
    <View>
      <IconButton
        variant="floating"
        icon={flash === 'off' ? 'zap-off' : 'zap'}
        tone={flash === 'on' ? 'accent' : 'primary'}
        label={t(`capture.flash.${flash}`)}
        onPress={() => updateState({ flash: NEXT_FLASH[mode][flash] })}
      />
      {flash === 'auto' && (
        <View aria-hidden className="absolute bottom-1.5 right-2" style={{ pointerEvents: 'none' }}>
          <Text isBold variant="caption" maxFontSizeMultiplier={1}>
            {t('capture.camera.autoFlashBadge')}
          </Text>
        </View>
      )}
    </View>
  );

  const modeControl =
    activeMode === 'video' ? (
      <RecordingTimer />
    ) : (
      <ModeSwitch
        selectedMode={mode}
        onChange={(nextMode) => activeMode ?? updateState({ ...RESTART_STATE, mode: nextMode })}
      />
    );

  const footer = cameraPermission.isGranted && (
    <>
      {isMuted && hasPreview && (
        <Notice
          icon="mic-off"
          message={t('capture.camera.muted')}
          action={
            activeMode
              ? undefined
              : {
                  label: t('capture.permission.openSettings'),
                  onPress: microphonePermission.openSettings,
                }
          }
          className="w-full max-w-96 self-center"
        />
      )}
      <PassThroughView className="w-full max-w-96 flex-row items-end justify-center gap-2 self-center">
        {hasPreview && !controls && <View className="w-11" />}
        {controls ?? modeControl}
        {hasPreview && (
          <IconButton
            variant="floating"
            icon={zoom > 0 ? 'zoom-out' : 'zoom-in'}
            label={zoom > 0 ? t('common.zoomOut') : t('common.zoomIn')}
            onPress={() => updateState({ zoom: zoom > 0 ? 0 : BUTTON_ZOOM })}
          />
        )}
      </PassThroughView>
      {!isLandscape && shutterBar}
    </>
  );

  return (
    <MediaScreen
      title={title}
      subtitle={subtitle}
      onClose={() => navigation.goBack()}
      layout={hasPreview || isLandscape ? 'overlay' : 'stacked'}
      actions={flashButton}
      footer={footer}
    >
      {renderContent()}
      {isLandscape && shutterBar}
    </MediaScreen>
  );
}
