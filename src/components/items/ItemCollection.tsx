import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useItems } from '../../hooks/vault/use-items';
import { useIndexLoadError } from '../../hooks/vault/use-index-load-error';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { updateSortedItems, type Item } from '../../lib/vault';
import { GROUPINGS, type GridQuery } from '../grid/groupings';
import { ItemGrid } from '../grid/ItemGrid';
import { PlaceholderGrid } from '../grid/PlaceholderGrid';
import { useItemSelection, type ItemSelection } from '../grid/use-item-selection';
import { Notice } from '../feedback/Notice';
import { LoadStateGate } from './LoadStateGate';
import { SelectionBar } from './SelectionBar';

interface ItemCollectionProps {
  readonly query: GridQuery;
  /** Shown only when the whole index has loaded and has no such items. */
  readonly emptyState: ReactNode;
  /** Scrolls with the grid. */
  readonly header?: ReactNode | ((selection: ItemSelection) => ReactNode);
  /** Those of the query's items that `header` shows, and the grid omits. */
  readonly headerItems?: readonly Item[];
  /** Whether `header` reports an index that could not be loaded. */
  readonly hasStatusLine?: boolean;
  /** A floating control, which the selection's actions replace. */
  readonly floatingAction?: ReactNode;
}

/** The grid of a query's items, with selection and its actions. A tap opens the Viewer. */
export function ItemCollection({
  query,
  emptyState,
  header,
  headerItems,
  hasStatusLine = false,
  floatingAction,
}: ItemCollectionProps): ReactElement {
  const navigation = useVaultNavigation();
  const items = useItems(query);
  const gridItems = useMemo(
    () => (headerItems?.length ? updateSortedItems(items, headerItems, []) : items),
    [headerItems, items],
  );
  const loadError = useIndexLoadError();
  const queryKey = JSON.stringify(query);
  const [selectedIds, selection] = useItemSelection(queryKey);

  const openItem = useCallback(
    (item: Item) => {
      Keyboard.dismiss();
      navigation.navigate('Viewer', { query: JSON.parse(queryKey) as GridQuery, itemId: item.id });
    },
    [navigation, queryKey],
  );

  return (
    <>
      {loadError && !hasStatusLine && items.length > 0 && (
        <Notice
          variant="danger"
          message={loadError.message}
          action={loadError.action}
          className="mx-4 mb-2"
        />
      )}
      <ItemGrid
        items={gridItems}
        grouping={GROUPINGS[query.type]}
        selection={selection}
        resetKey={queryKey}
        keepsPosition={query.type !== 'search'}
        header={typeof header === 'function' ? header(selection) : header}
        emptyState={
          items.length === 0 && (
            <LoadStateGate placeholder={<PlaceholderGrid />}>{emptyState}</LoadStateGate>
          )
        }
        onOpenItem={openItem}
      />
      {selectedIds.size > 0 ? (
        <SelectionBar
          items={items}
          selection={selection}
          isDeleted={query.type === 'recentlyDeleted'}
          albumId={query.type === 'album' ? query.albumId : undefined}
        />
      ) : (
        floatingAction
      )}
    </>
  );
}
