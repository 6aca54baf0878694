import type { CapsuleAction } from '../../components/controls/ActionCapsule';
import { useComparePicker } from '../../components/items/use-compare-picker';
import { useExport } from '../../components/items/use-export';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useItemActions } from '../../components/items/use-item-actions';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import type { Item } from '../../lib/vault';

interface ViewerActions {
  readonly toolbarActions: readonly CapsuleAction[];
  readonly menuActions: readonly CapsuleAction[];
}

export function useViewerActions(item: Item, onShowInfo: () => void): ViewerActions {
  const navigation = useVaultNavigation();
  const itemActions = useItemActions();
  const pickComparison = useComparePicker();
  const { exportItems } = useExport();
  const isDisabled = !useIsWritable();
  const items = [item];
  const routeParams = { itemId: item.id };

  const createWriteAction = (
    icon: CapsuleAction['icon'],
    label: string,
    runAction: () => unknown,
  ): CapsuleAction => ({ icon, label, isDisabled, onPress: () => void runAction() });
  const selectForPhoto = (...actions: CapsuleAction[]): CapsuleAction[] =>
    item.kind === 'photo' ? actions : [];
  const infoAction: CapsuleAction = { icon: 'info', label: 'Info', onPress: onShowInfo };

  if (item.deletedAt !== null) {
    const deletePermanently = (): unknown => itemActions.deleteItemsPermanently(items);
    return {
      menuActions: [],
      toolbarActions: [
        infoAction,
        createWriteAction('rotate-ccw', 'Restore', () => itemActions.restoreItems(items)),
        {
          ...createWriteAction('trash-2', 'Delete permanently', deletePermanently),
          isDestructive: true,
        },
      ],
    };
  }

  const favoriteLabel = item.isFavorite ? 'Unfavourite' : 'Favourite';
  const documentLabel = item.isDocument ? 'Unmark as document' : 'Mark as document';
  return {
    toolbarActions: [
      infoAction,
      {
        ...createWriteAction('heart', favoriteLabel, () => itemActions.toggleFavorite(items)),
        isActive: item.isFavorite,
      },
      ...selectForPhoto(
        createWriteAction('sliders', 'Enhance', () => navigation.push('Enhance', routeParams)),
      ),
      { icon: 'share-2', label: 'Export', onPress: () => exportItems(items) },
      {
        ...createWriteAction('trash-2', 'Delete', () => itemActions.deleteItems(items)),
        isDestructive: true,
      },
    ],
    menuActions: [
      ...selectForPhoto(
        { icon: 'smile', label: 'Faces', onPress: () => navigation.push('Faces', routeParams) },
        createWriteAction('layers', 'Trace', () => navigation.push('Trace', routeParams)),
        { icon: 'columns', label: 'Compare', onPress: () => pickComparison(item) },
      ),
      createWriteAction('edit-2', 'Rename', () => itemActions.renameItem(item)),
      createWriteAction('folder', 'Move', () => itemActions.moveItems(items)),
      createWriteAction('calendar', 'Change date', () => itemActions.changeDate(items)),
      ...selectForPhoto(
        createWriteAction('file-text', documentLabel, () => itemActions.toggleDocument(items)),
      ),
    ],
  };
}
