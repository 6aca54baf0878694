import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Covers its parent. Unlike a `Pressable`, it yields to the pager's gestures on every platform. */
export function TapArea({ onTap }: { readonly onTap: () => void }): ReactElement {
  const gesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onTap());
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0" />
    </GestureDetector>
  );
}
