import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GRID_GAP, type GridLayout, type GridRow } from '../../lib/catalog/grid-layout';

interface PlaceholderRowProps {
  readonly layout: GridLayout;
  readonly row: GridRow;
  readonly top: number;
}

/** Looks like a row of tiles whose thumbnails are loading. Moving it updates one view. */
export function PlaceholderRow({ layout, row, top }: PlaceholderRowProps): ReactElement {
  const tileCount = row.endIndex - row.startIndex;
  const tiles = useMemo(() => {
    const size = { width: layout.tileWidth, height: layout.rowHeight - GRID_GAP };
    return Array.from({ length: tileCount }, (_, columnIndex) => (
      <View key={columnIndex} className="bg-fill" style={size} />
    ));
  }, [layout, tileCount]);
  return (
    <View style={{ position: 'absolute', top, left: 0, flexDirection: 'row', gap: GRID_GAP }}>
      {tiles}
    </View>
  );
}
