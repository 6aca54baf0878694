import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { useLayoutSize } from '../../hooks/layout/use-layout-size';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';
import type { SheetEntry } from '../../hooks/feedback/use-overlays';
import { Text } from '../primitives/Text';
import { t } from '../../messages/translate';

export const SHEET_ANIMATION = { duration: 200 };
const TOP_GAP = 24;
const LARGE_TEXT_HEIGHT_FRACTION = 0.95;

const styles = StyleSheet.create({ closing: { pointerEvents: 'none' } });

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
  /** Null while the sheet slides out. */
  readonly entry: SheetEntry | null;
  readonly isTopmost: boolean;
}

/** Drawn in the app's own window: a `Modal` would be outside FLAG_SECURE and the lock cover. */
export function SheetFrame({ entry, isTopmost }: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [frameSize, handleFrameLayout] = useLayoutSize();
  const [bodyHeight, setBodyHeight] = useState(0);
  const hasLargeText = useHasLargeText();
  const [heightFraction] = useState(entry?.heightFraction);
  const snapPoints = useMemo(
    () =>
      heightFraction
        ? [`${(hasLargeText ? LARGE_TEXT_HEIGHT_FRACTION : heightFraction) * 100}%`]
        : undefined,
    [hasLargeText, heightFraction],
  );
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.value + 1 }));
  const isClosing = entry === null;
  const dismissSheet = (): void => entry?.onDismiss();
  useBackButton(isTopmost ? dismissSheet : null);

  useEffect(() => {
    if (isClosing) sheetRef.current?.close();
  }, [isClosing]);

  const body = entry ? (
    <View
      onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
      className={snapPoints ? 'flex-1' : ''}
      style={{
        paddingBottom: insets.bottom + 12,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Text
        role="heading"
        variant="heading"
        numberOfLines={hasLargeText ? 6 : 3}
        className="px-6 py-2"
      >
        {entry.title}
      </Text>
      {entry.content}
    </View>
  ) : (
    <View key="closing" style={{ height: bodyHeight }} />
  );

  return (
    <View
      collapsable={false}
      role="dialog"
      aria-modal
      aria-label={entry?.title}
      aria-hidden={!isTopmost}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
      onLayout={handleFrameLayout}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('controls.navigation.dismiss')}
          onPress={dismissSheet}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={SHEET_ANIMATION}
        android_keyboardInputMode="adjustResize"
        backgroundComponent={SheetBackground}
        // Does not clip: a browser scrolls a clipping container to a field that is sliding in.
        detached
        enableOverDrag={false}
        handleComponent={SheetHandle}
        enableContentPanningGesture={!snapPoints}
        enableDynamicSizing={!snapPoints}
        enablePanDownToClose
        snapPoints={snapPoints}
        topInset={insets.top}
        // After a resize, the library ignores a move to position 0, which would leave a tall sheet
        // behind the keyboard. The gap keeps the position above 0.
        maxDynamicContentSize={frameSize ? frameSize.height - insets.top - TOP_GAP : undefined}
        onClose={dismissSheet}
      >
        {snapPoints ? (
          body
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">{body}</BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}
