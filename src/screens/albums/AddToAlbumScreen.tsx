import { useCallback, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FieldError } from '../../components/forms/FieldError';
import { GROUPINGS } from '../../components/grid/groupings';
import { ItemGrid } from '../../components/grid/ItemGrid';
import { PlaceholderGrid } from '../../components/grid/PlaceholderGrid';
import { useItemSelection } from '../../components/grid/use-item-selection';
import { LoadStateGate } from '../../components/items/LoadStateGate';
import { Screen } from '../../components/layout/Screen';
import { playHaptic } from '../../hooks/feedback/haptics';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { useItems } from '../../hooks/vault/use-items';
import { t } from '../../messages/translate';
import type { Item } from '../../lib/vault';
import { addToAlbum } from '../../services/catalog/album-operations';

/** Chooses an album's new items from the whole vault. */
export function AddToAlbumScreen({
  navigation,
  route,
}: VaultScreenProps<'AddToAlbum'>): ReactElement {
  const { albumId } = route.params;
  const { vault } = useSession();
  const items = useItems({ type: 'timeline', folderId: null });
  const [selectedIds, selection] = useItemSelection(albumId);
  const { isRunning, errorMessage, runAction } = useAsyncAction();
  const selectItem = useCallback((item: Item) => selection.addItems([item]), [selection]);

  async function addItems(): Promise<void> {
    await addToAlbum(vault, albumId, [...selectedIds]);
    playHaptic('success');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      isCompact
      title={t('albums.adding.title')}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button
            label={
              selectedIds.size > 0
                ? t('albums.adding.submit', { count: selectedIds.size })
                : t('albums.adding.submitEmpty')
            }
            isDisabled={selectedIds.size === 0}
            isBusy={isRunning}
            onPress={() => runAction(addItems)}
          />
        </>
      }
    >
      <ItemGrid
        isAlwaysSelecting
        items={items}
        grouping={GROUPINGS.timeline}
        selection={selection}
        resetKey={albumId}
        header={null}
        emptyState={
          <LoadStateGate placeholder={<PlaceholderGrid />}>
            <EmptyState
              icon="image"
              title={t('albums.adding.emptyTitle')}
              message={t('albums.adding.emptyMessage')}
            />
          </LoadStateGate>
        }
        onOpenItem={selectItem}
      />
    </Screen>
  );
}
