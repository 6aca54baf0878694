import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/use-back-button';
import type { SheetEntry } from '../../hooks/use-overlays';
import { Text } from '../Text';
import { ThemeScope } from '../ThemeScope';

const ANIMATION = { duration: 200 };

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-sheet bg-surface" />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2">
      <View className="h-[5px] w-9 rounded-full bg-border" />
    </View>
  );
}

interface SheetFrameProps {
  readonly entry: SheetEntry;
  readonly isCovered: boolean;
}

/** Drawn in the app's own window: a `Modal` would be outside FLAG_SECURE and the lock cover. */
export function SheetFrame({ entry, isCovered }: SheetFrameProps): ReactElement {
  const { title, content, colorScheme, heightFraction, onDismiss } = entry;
  const insets = useSafeAreaInsets();
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.value + 1 }));
  const snapPoints = useMemo(
    () => (heightFraction === undefined ? undefined : [`${heightFraction * 100}%`]),
    [heightFraction],
  );
  useBackButton(onDismiss);

  const body = (
    <View className={snapPoints ? 'flex-1' : ''} style={{ paddingBottom: insets.bottom + 12 }}>
      <Text role="heading" variant="heading" numberOfLines={3} className="px-6 py-2">
        {title}
      </Text>
      {content}
    </View>
  );

  return (
    <ThemeScope
      colorScheme={colorScheme}
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={isCovered}
      className="absolute inset-0"
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onDismiss}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        android_keyboardInputMode="adjustResize"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableContentPanningGesture={!snapPoints}
        enableDynamicSizing={!snapPoints}
        enablePanDownToClose
        snapPoints={snapPoints}
        topInset={insets.top + 24}
        onClose={onDismiss}
      >
        {snapPoints ? (
          body
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">{body}</BottomSheetScrollView>
        )}
      </BottomSheet>
    </ThemeScope>
  );
}
