import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { FloatingSurface } from '../../components/layout/FloatingSurface';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { playHaptic } from '../../hooks/feedback/haptics';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import { t } from '../../messages/translate';
import { MotionVideo } from './MotionVideo';
import type { PageProps } from './page-props';
import { PageControls } from './PageControls';

/** Below the longest tap, so that releasing a hold does not also hide the controls. */
const HOLD_DURATION_MS = 350;

function MotionButton({
  isPlaying,
  onPress,
}: {
  readonly isPlaying: boolean;
  readonly onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      aria-label={isPlaying ? t('viewer.motion.stop') : t('viewer.motion.play')}
      onPress={onPress}
      className="min-h-11 justify-center self-center"
    >
      <FloatingSurface shape="capsule">
        <View className="min-h-8 flex-row items-center gap-1.5 px-3.5">
          <Icon name={isPlaying ? 'stop-circle' : 'disc'} size={14} />
          <Text variant="footnote" maxFontSizeMultiplier={1.4} className="font-medium">
            {t('viewer.motion.label')}
          </Text>
        </View>
      </FloatingSurface>
    </Touchable>
  );
}

interface MotionPhotoProps extends Pick<PageProps, 'item' | 'isCurrent' | 'isSlideshow'> {
  /** Must keep its identity while a finger is down. */
  readonly onPlay: () => void;
  /** The still photo. */
  readonly children: ReactNode;
}

/** Plays a live or motion photo while it is held, or once after its button is pressed. */
export function MotionPhoto({
  item,
  isCurrent,
  isSlideshow,
  onPlay,
  children,
}: MotionPhotoProps): ReactElement {
  const isPlayable = useIsScreenActive() && isCurrent && !isSlideshow;
  const [isPlaying, setIsPlaying] = useState(false);
  if (isPlaying && !isPlayable) setIsPlaying(false);

  const holdGesture = useMemo(
    () =>
      Gesture.LongPress()
        .enabled(isPlayable)
        .minDuration(HOLD_DURATION_MS)
        .runOnJS(true)
        .onStart(() => {
          playHaptic('longPress');
          onPlay();
          setIsPlaying(true);
        })
        .onEnd(() => setIsPlaying(false)),
    [isPlayable, onPlay],
  );

  function togglePlayback(): void {
    if (!isPlaying) onPlay();
    setIsPlaying(!isPlaying);
  }

  return (
    <GestureDetector gesture={holdGesture}>
      <View collapsable={false} className="flex-1">
        {children}
        {isPlaying && <MotionVideo photo={item} onEnd={() => setIsPlaying(false)} />}
        {isPlayable && (
          <PageControls>
            <MotionButton isPlaying={isPlaying} onPress={togglePlayback} />
          </PageControls>
        )}
      </View>
    </GestureDetector>
  );
}
