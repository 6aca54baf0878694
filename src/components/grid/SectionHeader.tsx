import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/app/use-locale';
import type { Section } from '../../lib/catalog/sections';
import { t } from '../../messages/translate';
import { formatNumber } from '../../messages/format';
import type { Item } from '../../lib/vault';
import { playHaptic } from '../../hooks/feedback/haptics';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { Grouping } from './groupings';
import { SelectionBadge } from './SelectionBadge';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';

/** Holds one line of the title at `MAX_FONT_SCALE`. */
export const SECTION_HEADER_HEIGHT = 46;
const MAX_FONT_SCALE = 1.4;

interface SectionHeaderProps {
  readonly items: readonly Item[];
  readonly section: Section;
  readonly grouping: Grouping;
  readonly top: number;
  readonly selectedIds: ReadonlySet<string>;
  readonly onToggleItems: ((items: readonly Item[]) => void) | undefined;
}

export const SectionHeader = memo(function SectionHeader(props: SectionHeaderProps): ReactElement {
  useLocale();
  const { items, section, grouping, top, selectedIds, onToggleItems } = props;
  const hasLargeText = useHasLargeText();
  const title = grouping.getTitle(section);
  const itemCount = section.endIndex - section.startIndex;
  const getItems = (): Item[] => items.slice(section.startIndex, section.endIndex);
  const isSelected =
    selectedIds.size >= itemCount && getItems().every(({ id }) => selectedIds.has(id));
  return (
    <View
      className="absolute inset-x-0 flex-row items-center pl-4 pr-12 pt-1.5"
      style={{ top, height: SECTION_HEADER_HEIGHT }}
    >
      <View className="flex-1 flex-row items-baseline gap-2">
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="max-w-full shrink-0"
        >
          {title}
        </Text>
        <Text
          variant="footnote"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="shrink"
        >
          {hasLargeText ? formatNumber(itemCount) : t('common.itemCount', { count: itemCount })}
        </Text>
      </View>
      {onToggleItems && (
        <Touchable
          role="checkbox"
          aria-label={t('items.grid.selectSection', { title })}
          aria-checked={isSelected}
          onPress={() => {
            playHaptic('selection');
            onToggleItems(getItems());
          }}
          className="absolute inset-0 items-end justify-center px-4 pt-1.5"
        >
          <SelectionBadge isCheckAlwaysVisible isSelected={isSelected} />
        </Touchable>
      )}
    </View>
  );
});
