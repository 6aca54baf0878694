import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useGridColumns } from '../../hooks/layout/use-grid-columns';
import { t } from '../../messages/translate';

export function PlaceholderGrid(): ReactElement {
  const { columnCount } = useGridColumns();
  const indexes = Array.from({ length: columnCount }, (_, index) => index);
  return (
    <View accessible role="progressbar" aria-label={t('items.grid.loading')} className="gap-0.5">
      <View className="mx-4 mb-2.5 mt-5 h-5 w-36 rounded-control bg-fill" />
      {indexes.map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-0.5">
          {indexes.map((columnIndex) => (
            <View key={columnIndex} className="aspect-square flex-1 bg-fill" />
          ))}
        </View>
      ))}
    </View>
  );
}
