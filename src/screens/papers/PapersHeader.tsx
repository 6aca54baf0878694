import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { useSheets } from '../../components/sheets/use-sheets';
import { PAPER_SORTS, type PaperSort } from '../../lib/catalog/papers/paper-order';
import { formatCount } from '../../messages/format';
import type { Item } from '../../lib/vault';
import { PaperTile } from './PaperTile';

const SORT_LABELS: Readonly<Record<PaperSort, string>> = {
  date: 'Newest first',
  name: 'Name, A to Z',
  size: 'Largest first',
  expiry: 'Expiry date',
};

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
  const sortActions = PAPER_SORTS.map((option) => ({
    label: SORT_LABELS[option],
    isSelected: option === sort,
    onPress: () => onChangeSort(option),
  }));

  function renderCard(item: Item): ReactElement {
    const isSelected = selectedIds.has(item.id);
    return (
      <Touchable
        key={item.id}
        aria-label={`Pinned: ${item.name}`}
        onPress={() => onPress(item)}
        onLongPress={() => onOpenMenu(item)}
        className={`w-32 gap-2 rounded-tile border p-2.5 ${isSelected ? 'border-accent bg-accent-surface' : 'border-border bg-surface'}`}
      >
        <PaperTile item={item} size={40} />
        <Text variant="footnote" numberOfLines={2} className="font-medium">
          {item.name}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      {pinnedPapers.length > 0 && (
        <View className="gap-2 pt-3">
          <Text role="heading" aria-level={2} variant="label" tone="secondary" className="px-4">
            Pinned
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
          {formatCount(papers.length, 'paper')}
        </Text>
        <Touchable
          aria-label={`Sort: ${SORT_LABELS[sort]}`}
          onPress={() => showActions({ title: 'Sort papers', actions: sortActions })}
          className="min-h-11 flex-row items-center gap-1 px-4"
        >
          <Text variant="footnote" className="font-medium">
            {SORT_LABELS[sort]}
          </Text>
          <Icon name="chevron-down" size={16} tone="secondary" />
        </Touchable>
      </View>
    </>
  );
}
