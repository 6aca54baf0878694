import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { ItemSelection } from '../../components/grid/use-item-selection';
import { ItemCollection } from '../../components/items/ItemCollection';
import { Text } from '../../components/primitives/Text';
import { useStore } from '../../hooks/app/use-store';
import { playHaptic } from '../../hooks/feedback/haptics';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { useItems } from '../../hooks/vault/use-items';
import { listSearchWords, type SearchQuery } from '../../lib/catalog/search/search-criteria';
import type { MatchingLine } from '../../lib/reading/line-finder';
import type { Item } from '../../lib/vault';
import { describeSearchCoverage } from '../../messages/text-messages';
import { t } from '../../messages/translate';
import { getCatalog } from '../../services/catalog/session-catalog';
import { getPaperSearch } from '../../services/text/paper-search';
import { getTextBackfill } from '../../services/text/text-backfill';
import { PaperMatchRow } from './PaperMatchRow';

/** Leaves the first tiles on screen. */
const ROW_COUNT_ABOVE_GRID = 3;
const ROW_COUNT_STEP = 15;

interface PaperMatchesProps {
  readonly query: SearchQuery;
  readonly words: readonly string[];
  readonly papers: readonly Item[];
  readonly initialRowCount: number;
  readonly selection: ItemSelection;
}

function PaperMatches(props: PaperMatchesProps): ReactElement {
  const { query, words, papers, initialRowCount, selection } = props;
  const navigation = useVaultNavigation();
  const selectedIds = useStore(selection);
  const [expansion, setExpansion] = useState({ query, rowCount: 0 });
  const rowCount = Math.max(initialRowCount, expansion.query === query ? expansion.rowCount : 0);

  const handlePress = useCallback(
    (item: Item, line: MatchingLine | null) => {
      if (selection.getState().size > 0) return selection.toggleItems([item]);
      Keyboard.dismiss();
      const target = line && { pageIndex: line.pageIndex, findText: line.phrase };
      navigation.navigate('Viewer', { query, itemId: item.id, ...target });
    },
    [navigation, query, selection],
  );
  const handleLongPress = useCallback(
    (item: Item) => {
      playHaptic('longPress');
      selection.addItems([item]);
    },
    [selection],
  );

  return (
    <>
      {papers.slice(0, rowCount).map((item) => (
        <PaperMatchRow
          key={`${item.id}/${item.thumbBlobId}`}
          item={item}
          words={words}
          isSelected={selectedIds.size > 0 ? selectedIds.has(item.id) : undefined}
          onPress={handlePress}
          onLongPress={handleLongPress}
        />
      ))}
      {papers.length > rowCount && (
        <Button
          variant="plain"
          label={t('search.results.showMorePapers')}
          onPress={() => setExpansion({ query, rowCount: rowCount + ROW_COUNT_STEP })}
        />
      )}
    </>
  );
}

/** Papers whose text has a word of the query are rows, above the grid of the other results. */
export function SearchResults({ query }: { readonly query: SearchQuery }): ReactElement {
  const session = useSession();
  const items = useItems(query);
  const unsearchedCount = useStore(getPaperSearch(session).unsearchedCount);
  const pendingCount = useStore(getTextBackfill(session).pendingCount);
  const words = useMemo(() => listSearchWords(query.text), [query.text]);
  const papers = useMemo(
    () => getCatalog(session).getItemSearch().selectTextMatches(query, items),
    [items, query, session],
  );
  const hasWords = words.length > 0;
  const coverageText = hasWords ? describeSearchCoverage(unsearchedCount, pendingCount) : null;

  const renderHeader = (selection: ItemSelection): ReactElement => (
    <>
      <View className="gap-1 px-4 pt-2">
        {items.length > 0 && (
          <Text aria-live="polite" variant="label" tone="secondary">
            {t('search.results.count', { count: items.length })}
          </Text>
        )}
        {coverageText !== null && (
          <Text variant="footnote" tone="secondary">
            {coverageText}
          </Text>
        )}
      </View>
      <PaperMatches
        query={query}
        words={words}
        papers={papers}
        initialRowCount={papers.length < items.length ? ROW_COUNT_ABOVE_GRID : ROW_COUNT_STEP}
        selection={selection}
      />
    </>
  );
  return (
    <ItemCollection
      query={query}
      header={renderHeader}
      headerItems={papers}
      emptyState={
        (!hasWords || unsearchedCount !== null) && (
          <EmptyState
            icon="search"
            title={t('search.results.emptyTitle')}
            message={t('search.results.emptyMessage')}
          />
        )
      }
    />
  );
}
