import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export interface CalendarCell {
  readonly text: string;
  readonly label: string;
  readonly isSelected: boolean;
  readonly isInRange?: boolean;
  readonly onPress: () => void;
}

function Cell({ text, label, isSelected, isInRange, onPress }: CalendarCell): ReactElement {
  const fillClass = isSelected ? 'bg-accent' : isInRange ? 'bg-accent-tint' : 'bg-surface';
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      onPress={onPress}
      className="h-11 p-0.5"
    >
      <View className={`flex-1 items-center justify-center rounded-tile ${fillClass}`}>
        <Text
          variant="secondary"
          isBold={isSelected}
          tone={isSelected ? 'onAccent' : 'primary'}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

interface CalendarGridProps {
  /** Null leaves a position empty. */
  readonly cells: readonly (CalendarCell | null)[];
  readonly columnCount: number;
  readonly columnLabels: readonly string[];
}

/** As high as a month of six weeks, so that the arrows do not move between pages. */
export function CalendarGrid({
  cells,
  columnCount,
  columnLabels,
}: CalendarGridProps): ReactElement {
  return (
    <View className="h-[290px]">
      <View className="h-[26px] flex-row items-center">
        {columnLabels.map((label, index) => (
          <Text
            key={index}
            aria-hidden
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {label}
          </Text>
        ))}
      </View>
      {Array.from({ length: Math.ceil(cells.length / columnCount) }, (_row, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {Array.from({ length: columnCount }, (_column, columnIndex) => {
            const cell = cells[rowIndex * columnCount + columnIndex];
            return (
              <View key={columnIndex} className="flex-1">
                {cell && <Cell {...cell} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}
