import { useSyncExternalStore, type ReactElement } from 'react';
import { I18nManager, View } from 'react-native';
import { useStore } from '../../hooks/use-store';
import { GRID_GAP, type GridLayout } from '../../lib/catalog/grid-layout';
import type { Item } from '../../lib/vault/entities';
import type { Grouping } from './groupings';
import { SectionHeader } from './SectionHeader';
import { TileRow } from './TileRow';
import type { GridScroll } from './use-grid-scroll';
import type { ItemSelection } from './use-item-selection';

const MAX_OVERSCAN_ROW_COUNT = 7;

interface GridRowsProps {
  readonly items: readonly Item[];
  readonly layout: GridLayout;
  readonly grouping: Grouping;
  readonly scroll: GridScroll;
  readonly selection: ItemSelection;
  readonly viewportHeight: number;
  /** False while the fast scroller replaces every row in each frame. */
  readonly hasOverscan: boolean;
  readonly onPressItem: (item: Item) => void;
  readonly onLongPressItem: (item: Item) => void;
}

/** Mounts only the rows near the viewport, at positions that `layout` computes. */
export function GridRows(props: GridRowsProps): ReactElement {
  const { items, layout, grouping, scroll, selection, viewportHeight, hasOverscan } = props;
  const { rowHeight, metrics } = layout;
  const selectedIds = useStore(selection);
  // Rounded to whole rows, so that scrolling within a row renders nothing.
  const startOffset = useSyncExternalStore(scroll.offset.subscribe, () => {
    const offset = Math.max(0, Math.min(scroll.offset.getState(), layout.height - viewportHeight));
    return Math.floor(offset / rowHeight) * rowHeight;
  });
  const endOffset = startOffset + viewportHeight + rowHeight;
  const overscan = hasOverscan ? Math.min(viewportHeight, MAX_OVERSCAN_ROW_COUNT * rowHeight) : 0;

  return (
    // The gestures' geometry runs from left to right, also in a right-to-left locale.
    <View
      style={[
        { height: layout.height - metrics.topInset },
        I18nManager.isRTL && { direction: 'ltr' },
      ]}
    >
      {layout.getRows(startOffset - overscan, endOffset + overscan).map((row) => {
        const { section, startIndex, endIndex } = row;
        const rowProps = { items, selectedIds, top: row.top - metrics.topInset };
        const isVisible = row.top + row.height > startOffset && row.top < endOffset;
        return row.type === 'header' ? (
          <SectionHeader
            {...rowProps}
            key={section.key}
            section={section}
            grouping={grouping}
            onToggleItems={selection.toggleItems}
          />
        ) : (
          <TileRow
            {...rowProps}
            key={`${section.key}:${startIndex - section.startIndex}`}
            startIndex={startIndex}
            endIndex={endIndex}
            width={layout.tileWidth}
            height={rowHeight - GRID_GAP}
            priority={isVisible ? 'visible' : 'prefetch'}
            onPressItem={props.onPressItem}
            onLongPressItem={props.onLongPressItem}
          />
        );
      })}
    </View>
  );
}
