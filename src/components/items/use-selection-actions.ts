import { useExport } from './use-export';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useItemActions } from './use-item-actions';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../sheets/use-sheets';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { formatCount } from '../../lib/text/format';
import type { Item } from '../../lib/vault';
import type { CapsuleAction } from '../controls/ActionCapsule';
import type { ItemSelection } from '../grid/use-item-selection';

export function useSelectionActions(selection: ItemSelection, isDeleted: boolean): CapsuleAction[] {
  const { vault } = useSession();
  const navigation = useVaultNavigation();
  const actions = useItemActions();
  const { exportItems } = useExport();
  const { showActions } = useSheets();
  const isDisabled = !useIsWritable();

  const getItems = (): Item[] => [...selection.getState()].flatMap((id) => vault.getItem(id) ?? []);

  /** The selection survives a cancelled or failed action. */
  const createHandler = (action: (items: readonly Item[]) => Promise<boolean>) => (): void =>
    void action(getItems()).then((isDone) => isDone && selection.clearItems());

  function areAllFavorites(): boolean {
    for (const id of selection.getState()) if (!vault.getItem(id)?.isFavorite) return false;
    return true;
  }

  function showMoreActions(): void {
    const items = getItems();
    const photos = items.filter(({ kind }) => kind === 'photo');
    const isPair = items.length === 2 && photos.length === 2;
    const canCompare = isPair && photos[0]!.contentHash !== photos[1]!.contentHash;
    const compareHint = isPair
      ? 'These two photos are identical.'
      : 'To compare, select two photos.';
    const areDocuments = photos.length > 0 && photos.every(({ isDocument }) => isDocument);
    showActions({
      title: items.length === 1 ? items[0]!.name : formatCount(items.length, 'item'),
      message: canCompare ? undefined : compareHint,
      actions: [
        {
          icon: 'columns',
          label: 'Compare',
          isDisabled: !canCompare,
          onPress: () => {
            selection.clearItems();
            navigation.navigate('Compare', { leftItemId: items[0]!.id, rightItemId: items[1]!.id });
          },
        },
        {
          icon: 'edit-2',
          label: 'Rename',
          isDisabled: isDisabled || items.length !== 1,
          onPress: createHandler(() => actions.renameItem(items[0]!)),
        },
        {
          icon: 'calendar',
          label: 'Change date',
          isDisabled,
          onPress: createHandler(actions.changeDate),
        },
        {
          icon: 'file-text',
          label: areDocuments ? 'Unmark as document' : 'Mark as document',
          isDisabled: isDisabled || photos.length === 0,
          onPress: createHandler(actions.toggleDocument),
        },
      ],
    });
  }

  if (isDeleted) {
    return [
      {
        icon: 'rotate-ccw',
        label: 'Restore',
        isDisabled,
        onPress: createHandler(actions.restoreItems),
      },
      {
        icon: 'trash-2',
        label: 'Delete permanently',
        isDisabled,
        isDestructive: true,
        onPress: createHandler(actions.deleteItemsPermanently),
      },
    ];
  }
  return [
    { icon: 'folder', label: 'Move', isDisabled, onPress: createHandler(actions.moveItems) },
    { icon: 'share-2', label: 'Export', onPress: () => void exportItems(getItems()) },
    {
      icon: 'heart',
      label: areAllFavorites() ? 'Unfavourite' : 'Favourite',
      isDisabled,
      onPress: createHandler(actions.toggleFavorite),
    },
    {
      icon: 'trash-2',
      label: 'Delete',
      isDisabled,
      isDestructive: true,
      onPress: createHandler(actions.deleteItems),
    },
    { icon: 'more-horizontal', label: 'More', onPress: showMoreActions },
  ];
}
