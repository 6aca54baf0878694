import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { useSheets } from '../../components/sheets/use-sheets';
import { PAPER_SORTS, type PaperSort } from '../../lib/catalog/papers/paper-order';
import type { Item } from '../../lib/vault';
import { t } from '../../messages/translate';
import { PaperTile } from './PaperTile';
import { TileName } from '../../components/items/TileName';

const CARD_TEXT_WIDTH = 106;

interface PapersHeaderProps {
  readonly papers: readonly Item[];
  readonly selectedIds: ReadonlySet<string>;
  readonly sort: PaperSort;
  readonly onChangeSort: (sort: PaperSort) => void;
  readonly onPress: (item: Item) => void;
  readonly onOpenMenu: (item: Item) => void;
}

/** The row of pinned papers, and the list's count and order. */
export function PapersHeader(props: PapersHeaderProps): ReactElement {
  const { papers, selectedIds, sort, onChangeSort, onPress, onOpenMenu } = props;
  const { showActions } = useSheets();
  const pinnedPapers = useMemo(() => papers.filter(({ isPinned }) => isPinned), [papers]);
  const sortLabel = t(`papers.sort.${sort}`);
  const sortActions = PAPER_SORTS.map((option) => ({
    label: t(`papers.sort.${option}`),
    isSelected: option === sort,
    onPress: () => onChangeSort(option),
  }));

  function renderCard(item: Item): ReactElement {
    const isSelected = selectedIds.has(item.id);
    return (
      <Touchable
        key={item.id}
        aria-label={t('papers.list.pinnedPaper', { name: item.name })}
        onPress={() => onPress(item)}
        onLongPress={() => onOpenMenu(item)}
        className={`w-32 gap-2 rounded-tile border p-2.5 ${isSelected ? 'border-accent bg-accent-surface' : 'border-border bg-surface'}`}
      >
        <PaperTile item={item} size={40} />
        <TileName name={item.name} width={CARD_TEXT_WIDTH} variant="footnote" />
      </Touchable>
    );
  }

  return (
    <>
      {pinnedPapers.length > 0 && (
        <View className="gap-2 pt-3">
          <Text role="heading" aria-level={2} variant="label" tone="secondary" className="px-4">
            {t('papers.list.pinned')}
          </Text>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2 px-4"
          >
            {pinnedPapers.map(renderCard)}
          </ScrollView>
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between pl-4 pt-1">
        <Text role="heading" aria-level={2} variant="label" tone="secondary">
          {t('papers.list.paperCount', { count: papers.length })}
        </Text>
        <Touchable
          aria-label={t('papers.list.sortButton', { order: sortLabel })}
          onPress={() => showActions({ title: t('papers.list.sortTitle'), actions: sortActions })}
          className="min-h-11 flex-row items-center gap-1 px-4"
        >
          <Text variant="footnote" className="font-medium">
            {sortLabel}
          </Text>
          <Icon name="chevron-down" size={16} tone="secondary" />
        </Touchable>
      </View>
    </>
  );
}
