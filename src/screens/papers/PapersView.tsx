import { FlashList } from '@shopify/flash-list';
import { useCallback, useContext, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardsHeightContext } from '../../components/feedback/CardsSpacer';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { useItemSelection } from '../../components/grid/use-item-selection';
import { LoadStateGate } from '../../components/items/LoadStateGate';
import { SelectionBar } from '../../components/items/SelectionBar';
import { useStore } from '../../hooks/app/use-store';
import { playHaptic } from '../../hooks/feedback/haptics';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useItems } from '../../hooks/vault/use-items';
import type { Item } from '../../lib/vault';
import { t } from '../../messages/translate';
import { PaperRow } from './PaperRow';
import { PapersHeader } from './PapersHeader';
import { usePaperMenu } from './use-paper-menu';
import { usePapersReturn } from './use-papers-return';

/** Lets the last row scroll above the floating controls. */
const BOTTOM_INSET = 144;

interface PapersViewProps {
  /** Scrolls with the list. */
  readonly header: ReactNode;
  /** A floating control, which the selection's actions replace. */
  readonly floatingAction: ReactNode;
}

/** The Gallery's body under the Papers chip. The Viewer that it opens pages through papers only. */
export function PapersView({ header, floatingAction }: PapersViewProps): ReactElement {
  const navigation = useVaultNavigation();
  const { settings } = useSessionController();
  const sort = useStore(settings).paperSort;
  const papers = useItems({ type: 'papers', sort });
  const [selectedIds, selection] = useItemSelection('papers');
  const showMenu = usePaperMenu();
  const returnProps = usePapersReturn(papers);
  const paddingBottom = useSafeAreaInsets().bottom + BOTTOM_INSET + useContext(CardsHeightContext);

  const handlePress = useCallback(
    (item: Item) => {
      if (selection.getState().size > 0) selection.toggleItems([item]);
      else navigation.navigate('Viewer', { query: { type: 'papers', sort }, itemId: item.id });
    },
    [navigation, selection, sort],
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
      <FlashList
        {...returnProps}
        data={papers}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PaperRow
            item={item}
            isSelected={selectedIds.size > 0 ? selectedIds.has(item.id) : undefined}
            onPress={handlePress}
            onLongPress={handleLongPress}
            onOpenMenu={showMenu}
          />
        )}
        ListHeaderComponent={
          <>
            {header}
            {papers.length > 0 && (
              <PapersHeader
                papers={papers}
                selectedIds={selectedIds}
                sort={sort}
                onChangeSort={(paperSort) =>
                  void settings.updateOptimistically(() => ({ paperSort }))
                }
                onPress={handlePress}
                onOpenMenu={showMenu}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <LoadStateGate placeholder={<LoadingState label={t('papers.list.loading')} />}>
            <EmptyState
              icon="file-text"
              title={t('papers.list.emptyTitle')}
              message={t('papers.list.emptyMessage')}
            />
          </LoadStateGate>
        }
        contentContainerStyle={{ paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {selectedIds.size > 0 ? (
        <SelectionBar items={papers} selection={selection} isDeleted={false} />
      ) : (
        floatingAction
      )}
    </>
  );
}
