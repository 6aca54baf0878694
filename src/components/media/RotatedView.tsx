import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ImageStyle, type ViewStyle } from 'react-native';
import { useLayoutSize } from '../../hooks/layout/use-layout-size';
import type { Size } from '../../lib/geometry';
import { getRotatedSize, type Rotation } from '../../lib/media/rotation';

/** Lays a view out so that, after `rotation`, it fills a parent of `parentSize`. */
export function getRotatedStyle(parentSize: Size, rotation: Rotation): ViewStyle & ImageStyle {
  if (rotation === 0) return StyleSheet.absoluteFill;
  const { width, height } = getRotatedSize(parentSize, rotation);
  return {
    position: 'absolute',
    left: (parentSize.width - width) / 2,
    top: (parentSize.height - height) / 2,
    width,
    height,
    transform: [{ rotate: `${rotation}deg` }],
  };
}

interface RotatedViewProps {
  readonly rotation: Rotation;
  readonly children: ReactNode;
}

/** Covers a parent of unknown size with its rotated children. It takes no touches. */
export function RotatedView({ rotation, children }: RotatedViewProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View className="absolute inset-0" style={{ pointerEvents: 'none' }} onLayout={handleLayout}>
      <View collapsable={false} style={getRotatedStyle(size ?? { width: 0, height: 0 }, rotation)}>
        {children}
      </View>
    </View>
  );
}
