import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useIsLandscape } from '../../hooks/layout/use-is-landscape';
import { useLayoutSize } from '../../hooks/layout/use-layout-size';
import { usePlatform } from '../../hooks/app/use-platform';
import { getFittedSize, type Size } from '../../lib/geometry';
import { clampNumber } from '../../lib/numbers';
import { t } from '../../messages/translate';
import type { CameraPreviewProps } from '../../ports/camera-preview';

const SENSOR_ASPECT_RATIOS = { photo: 4 / 3, video: 16 / 9 };
/** `zoom` is a fraction of the lens's largest ratio; this is 1× on a typical 8× lens. */
const UNMAGNIFIED_ZOOM = 1 / 8;
const SHUTTER_BAR_HEIGHT = 96;

/** Centred, unless its lower edge would then cross the shutter button. */
function getFrameStyle(viewport: Size, aspectRatio: number, insets: EdgeInsets): ViewStyle {
  const frame = getFittedSize(viewport, aspectRatio);
  const margin = (viewport.height - frame.height) / 2;
  const top = margin >= insets.bottom + SHUTTER_BAR_HEIGHT ? margin : Math.min(insets.top, margin);
  return { ...frame, top, left: (viewport.width - frame.width) / 2 };
}

/** Replaces a `Viewfinder` that has called `onError`. */
export function CameraFailure({ onRetry }: { readonly onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon="camera-off"
      title={t('capture.camera.failedTitle')}
      message={t('capture.camera.failedMessage')}
      actions={[{ label: t('common.tryAgain'), onPress: onRetry }]}
    />
  );
}

interface ViewfinderProps extends CameraPreviewProps {
  readonly onZoomChange: (zoom: number) => void;
  /** Laid over exactly the area that is captured. */
  readonly children: ReactNode;
}

export function Viewfinder({ onZoomChange, children, ...preview }: ViewfinderProps): ReactElement {
  const { CameraPreview } = usePlatform();
  const [size, handleLayout] = useLayoutSize();
  const sensorRatio = SENSOR_ASPECT_RATIOS[preview.mode];
  const aspectRatio = useIsLandscape() ? sensorRatio : 1 / sensorRatio;
  const insets = useSafeAreaInsets();
  const startZoomRef = useRef(0);

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => {
      startZoomRef.current = preview.zoom;
    })
    .onUpdate(({ scale }) => {
      const zoom = (startZoomRef.current + UNMAGNIFIED_ZOOM) * scale - UNMAGNIFIED_ZOOM;
      onZoomChange(clampNumber(zoom, 0, 1));
    });

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} className="flex-1" onLayout={handleLayout}>
        {size && (
          <View
            className="absolute overflow-hidden"
            style={getFrameStyle(size, aspectRatio, insets)}
          >
            <CameraPreview {...preview} />
            {children}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
