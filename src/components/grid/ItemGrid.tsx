import {
  useContext,
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGridColumns } from '../../hooks/layout/use-grid-columns';
import { useLayoutSize } from '../../hooks/layout/use-layout-size';
import { useListReturn } from '../../hooks/navigation/use-list-return';
import { CardsHeightContext } from '../feedback/CardsSpacer';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { GridLayout } from '../../lib/catalog/grid-layout';
import type { Item } from '../../lib/vault';
import { playHaptic } from '../../hooks/feedback/haptics';
import { FastScroller } from './FastScroller';
import { createGridGestures } from './grid-gestures';
import { GridRows } from './GridRows';
import type { Grouping } from './groupings';
import { SECTION_HEADER_HEIGHT } from './SectionHeader';
import { useGridScroll } from './use-grid-scroll';
import type { ItemSelection } from './use-item-selection';

/** Lets the last row scroll above two rows of selection controls. */
const BOTTOM_INSET = 144;
const MIN_PAGE_COUNT_FOR_FAST_SCROLLER = 3;

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { flexGrow: 1 } });

interface ItemGridProps {
  readonly items: readonly Item[];
  readonly grouping: Grouping;
  /** Without it, items can only be opened. */
  readonly selection?: ItemSelection;
  /** Shows the empty check marks before anything is selected. */
  readonly isAlwaysSelecting?: boolean;
  /** The grid returns to the top when this changes. */
  readonly resetKey: string;
  /** Whether an unlock returns to the position. `resetKey` must then hold no typed text. */
  readonly keepsPosition?: boolean;
  readonly header: ReactNode;
  readonly emptyState: ReactNode;
  readonly onOpenItem: (item: Item) => void;
}

/**
 * A windowed grid. Its rows have known heights, so it needs none of the per-row layout objects
 * and measurements that make FlashList's cost grow with the number of items.
 */
export function ItemGrid(props: ItemGridProps): ReactElement {
  const { items, grouping, selection, resetKey, onOpenItem } = props;
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const { columnCount, columnSteps, setColumnCount } = useGridColumns();
  const [isPinching, setIsPinching] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);

  const { width, height: viewportHeight } = viewportSize ?? { width: 0, height: 0 };
  const topInset = Math.round(headerSize?.height ?? 0);
  const cardsHeight = useContext(CardsHeightContext);
  const bottomInset = useSafeAreaInsets().bottom + BOTTOM_INSET + cardsHeight;
  const properties = useVaultIndex((index) => index.properties);
  const layout = useMemo(
    () =>
      new GridLayout(grouping.createSections(items, properties), {
        width,
        columnCount,
        sectionHeaderHeight: SECTION_HEADER_HEIGHT,
        topInset,
        bottomInset,
      }),
    [bottomInset, columnCount, grouping, items, properties, topInset, width],
  );
  const { isTimelineOrder } = grouping;
  const scroll = useGridScroll({ layout, items, viewportHeight, isTimelineOrder, resetKey });
  useListReturn(props.keepsPosition ? resetKey : null, scroll, viewportSize && items);
  const { containerGesture, scrollGesture } = useMemo(
    () =>
      createGridGestures({
        scroll,
        selection,
        columnSteps,
        onChangeColumnCount: setColumnCount,
        onChangeIsPinching: setIsPinching,
      }),
    [columnSteps, scroll, selection, setColumnCount],
  );

  const handlePressItem = useCallback(
    (item: Item) => (selection?.getState().size ? selection.toggleItems([item]) : onOpenItem(item)),
    [onOpenItem, selection],
  );
  const handleLongPressItem = useCallback(
    (item: Item) => {
      playHaptic('longPress');
      selection?.addItems([item]);
    },
    [selection],
  );

  const hasRows = viewportSize !== null && items.length > 0;
  const hasFastScroller =
    hasRows && layout.height > MIN_PAGE_COUNT_FOR_FAST_SCROLLER * viewportHeight;
  const sharedProps = { layout, grouping, scroll, viewportHeight };
  return (
    <View style={styles.fill} onLayout={handleViewportLayout}>
      <GestureDetector gesture={containerGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <GestureDetector gesture={scrollGesture} touchAction="pan-y">
            <ScrollView
              ref={scroll.setScrollView}
              testID="item-grid"
              contentContainerStyle={styles.content}
              onScrollBeginDrag={() => Keyboard.dismiss()}
              keyboardShouldPersistTaps="handled"
              scrollEnabled={!isPinching}
              scrollEventThrottle={16}
              showsVerticalScrollIndicator={false}
              onContentSizeChange={scroll.handleContentResize}
              onScroll={({ nativeEvent }) => scroll.handleScroll(nativeEvent.contentOffset.y)}
            >
              <View className="min-h-px" onLayout={handleHeaderLayout}>
                {props.header}
              </View>
              {items.length === 0 && props.emptyState}
              {hasRows && (
                <GridRows
                  {...sharedProps}
                  items={items}
                  selection={selection}
                  isAlwaysSelecting={props.isAlwaysSelecting ?? false}
                  hasOverscan={!isScrubbing}
                  onPressItem={handlePressItem}
                  onLongPressItem={selection && handleLongPressItem}
                />
              )}
            </ScrollView>
          </GestureDetector>
        </View>
      </GestureDetector>
      {hasFastScroller && (
        <FastScroller
          {...sharedProps}
          isDragging={isScrubbing}
          onChangeIsDragging={setIsScrubbing}
        />
      )}
    </View>
  );
}
