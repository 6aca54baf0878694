import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SelectionBadge } from '../../components/grid/SelectionBadge';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { useLocale } from '../../hooks/app/use-locale';
import { useSession } from '../../hooks/session/use-session';
import { createLineFinder, type MatchingLine } from '../../lib/reading/line-finder';
import type { Item } from '../../lib/vault';
import { listPaperFacts } from '../../messages/paper-messages';
import { t } from '../../messages/translate';
import { joinPhrases } from '../../messages/list-messages';
import { readStoredText } from '../../services/text/item-pages';
import { PaperTile } from '../papers/PaperTile';
import { Excerpt } from '../papers/reader/Excerpt';
import { useLoadedValue } from '../papers/reader/use-loaded-value';

interface PaperMatchRowProps {
  readonly item: Item;
  /** The query's folded words. */
  readonly words: readonly string[];
  /** Undefined outside selection mode. */
  readonly isSelected: boolean | undefined;
  readonly onPress: (item: Item, line: MatchingLine | null) => void;
  readonly onLongPress: (item: Item) => void;
}

/** Reads the item's text once, so its key must change with the item's pack. */
export const PaperMatchRow = memo(function PaperMatchRow(props: PaperMatchRowProps): ReactElement {
  useLocale();
  const { item, words, isSelected, onPress, onLongPress } = props;
  const { vault } = useSession();
  const { value: findLine } = useLoadedValue(async (signal) =>
    createLineFinder((await readStoredText(vault, item))?.pages ?? [], signal),
  );
  const line = useMemo(() => findLine?.(words, item.name) ?? null, [findLine, item.name, words]);
  const pageText =
    line && item.kind === 'pdf' ? t('search.results.page', { number: line.pageIndex + 1 }) : null;
  return (
    <Touchable
      testID="paper-match"
      aria-label={joinPhrases([item.name, pageText, line?.excerpt.join('')])}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      accessibilityActions={[{ name: 'longpress', label: t('common.select') }]}
      onAccessibilityAction={() => onLongPress(item)}
      onPress={() => onPress(item, line)}
      onLongPress={() => onLongPress(item)}
    >
      <View
        className="flex-row items-center gap-3 border-border px-4 py-2.5"
        style={{ borderBottomWidth: StyleSheet.hairlineWidth }}
      >
        <PaperTile item={item} size={52} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text numberOfLines={2} className="max-w-full font-medium">
              {item.name}
            </Text>
            {pageText !== null && (
              <Text variant="footnote" tone="secondary">
                {pageText}
              </Text>
            )}
          </View>
          {line ? (
            <Excerpt parts={line.excerpt} tone="secondary" />
          ) : (
            <Text variant="footnote" tone="secondary" numberOfLines={2}>
              {listPaperFacts(item).join(' · ')}
            </Text>
          )}
        </View>
        {isSelected !== undefined && (
          <View className="w-8">
            <SelectionBadge isSelected={isSelected} />
          </View>
        )}
      </View>
    </Touchable>
  );
});
