import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '../../../components/primitives/Text';
import { Touchable } from '../../../components/primitives/Touchable';
import { useThemeColors } from '../../../hooks/layout/use-theme-colors';
import { STEP_ZOOM_SCALE, type ZoomState } from '../../../components/zoom/use-zoom-state';
import type { Size } from '../../../lib/geometry';
import type { Box } from '../../../lib/media/box-geometry';
import { radii } from '../../../theme';

const MIN_TARGET_SIZE = 44;
const BORDER_WIDTH = 2;
const LABEL_WIDTH = 128;
const LABEL_HEIGHT = 28;
/** Names under smaller boxes would cover their neighbours. */
const MIN_WIDTH_FOR_LABEL = 28;

interface FaceOutlineProps {
  readonly box: Box;
  readonly name: string | undefined;
  readonly label: string;
  readonly contentSize: Size;
  readonly zoomState: ZoomState;
  readonly onPress: () => void;
}

/** A box on a zoomable photo. Its line and its name keep their size on screen at any zoom. */
export function FaceOutline({
  box,
  name,
  label,
  contentSize,
  zoomState,
  onPress,
}: FaceOutlineProps): ReactElement {
  const borderColor = useThemeColors().accent;
  const { scale, isZoomed } = zoomState;
  const outlineStyle = useAnimatedStyle(() => ({
    borderWidth: BORDER_WIDTH / scale.get(),
    borderRadius: radii.control / scale.get(),
  }));
  const labelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (LABEL_HEIGHT / 2) * (1 / scale.get() - 1) },
      { scale: 1 / scale.get() },
    ],
  }));

  const left = box.x * contentSize.width;
  const top = box.y * contentSize.height;
  const width = box.w * contentSize.width;
  const height = box.h * contentSize.height;
  const targetSize = MIN_TARGET_SIZE / (isZoomed ? STEP_ZOOM_SCALE : 1);
  const padding = Math.max(0, (targetSize - Math.min(width, height)) / 2);
  const labelFrame = {
    left: left + (width - LABEL_WIDTH) / 2,
    top: Math.min(top + height, contentSize.height - LABEL_HEIGHT),
  };

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={onPress}
        className="absolute"
        style={{ left: left - padding, top: top - padding, padding }}
      >
        <Animated.View testID="face-box" style={[{ width, height, borderColor }, outlineStyle]} />
      </Touchable>
      {name !== undefined && (isZoomed || width >= MIN_WIDTH_FOR_LABEL) && (
        <Animated.View aria-hidden style={[styles.label, labelFrame, labelStyle]}>
          <View className="max-w-full rounded-full bg-over-media px-2 py-0.5">
            <Text
              variant="caption"
              tone="onMedia"
              isBold
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {name}
            </Text>
          </View>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
