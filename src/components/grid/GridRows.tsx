import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from '../../hooks/app/use-store';
import { GRID_GAP, type GridLayout, type GridRow } from '../../lib/catalog/grid-layout';
import type { Item } from '../../lib/vault';
import { createStore } from '../../services/store';
import type { Grouping } from './groupings';
import { PlaceholderRow } from './PlaceholderRow';
import { SectionHeader } from './SectionHeader';
import { Tile } from './Tile';
import type { GridScroll } from './use-grid-scroll';
import type { ItemSelection } from './use-item-selection';

const MAX_OVERSCAN_ROW_COUNT = 7;
const EMPTY_SELECTION = createStore<ReadonlySet<string>>(new Set());

interface GridRowsProps {
  readonly items: readonly Item[];
  readonly layout: GridLayout;
  readonly grouping: Grouping;
  readonly scroll: GridScroll;
  readonly selection: ItemSelection | undefined;
  readonly isAlwaysSelecting: boolean;
  readonly viewportHeight: number;
  /** False while the fast scroller replaces every row in each frame. */
  readonly hasOverscan: boolean;
  readonly onPressItem: (item: Item) => void;
  readonly onLongPressItem: ((item: Item) => void) | undefined;
}

/** Mounts only the rows near the viewport, at positions that `layout` computes. */
export function GridRows(props: GridRowsProps): ReactElement {
  const { items, layout, grouping, scroll, selection, viewportHeight, hasOverscan } = props;
  const { rowHeight, metrics } = layout;
  const selectedIds = useStore(selection ?? EMPTY_SELECTION);
  const isSelecting = props.isAlwaysSelecting || selectedIds.size > 0;
  const isJumping = useStore(scroll.isJumping);
  // Rounded to whole rows, so that scrolling within a row renders nothing.
  const startOffset = useSyncExternalStore(scroll.offset.subscribe, () => {
    const offset = Math.max(0, Math.min(scroll.offset.getState(), layout.height - viewportHeight));
    return Math.floor(offset / rowHeight) * rowHeight;
  });
  const endOffset = startOffset + viewportHeight + rowHeight;
  const overscan = hasOverscan ? Math.min(viewportHeight, MAX_OVERSCAN_ROW_COUNT * rowHeight) : 0;

  // Tiles are siblings, so that one keeps its image when an edit or a pinch moves it to another row.
  function renderRow(row: GridRow, rowIndex: number): ReactElement | ReactElement[] {
    const top = row.top - metrics.topInset;
    if (row.type === 'header') {
      return (
        <SectionHeader
          key={row.section.key}
          items={items}
          section={row.section}
          grouping={grouping}
          top={top}
          selectedIds={selectedIds}
          onToggleItems={selection?.toggleItems}
        />
      );
    }
    if (isJumping) {
      return <PlaceholderRow key={`row-${rowIndex}`} layout={layout} row={row} top={top} />;
    }
    const isVisible = row.top + row.height > startOffset && row.top < endOffset;
    return items
      .slice(row.startIndex, row.endIndex)
      .map((item, columnIndex) => (
        <Tile
          key={item.id}
          item={item}
          left={columnIndex * (layout.tileWidth + GRID_GAP)}
          top={top}
          width={layout.tileWidth}
          height={rowHeight - GRID_GAP}
          priority={isVisible ? 'visible' : 'prefetch'}
          isSelected={isSelecting ? selectedIds.has(item.id) : undefined}
          onPress={props.onPressItem}
          onLongPress={props.onLongPressItem}
        />
      ));
  }

  return (
    <View style={{ height: layout.height - metrics.topInset }}>
      {layout.getRows(startOffset - overscan, endOffset + overscan).flatMap(renderRow)}
    </View>
  );
}
