import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import type { Item } from '../../lib/vault';
import type { CapsuleAction } from '../controls/ActionCapsule';
import type { ItemSelection } from '../grid/use-item-selection';
import { useExport } from './use-export';
import { useItemActions } from './use-item-actions';
import { useMoreActions } from './use-more-actions';
import { createEditFactory } from './selection-edit';
import { t } from '../../messages/translate';

/** The list in which the items are selected. */
export interface SelectionScope {
  /** Whether it is Recently deleted. */
  readonly isDeleted?: boolean;
  readonly albumId?: string;
}

/** The capsule's actions. Five fit a small phone; `useMoreActions` has the rest. */
export function useSelectionActions(
  selection: ItemSelection,
  { isDeleted, albumId }: SelectionScope,
): CapsuleAction[] {
  const { vault } = useSession();
  const actions = useItemActions();
  const { exportItems } = useExport();
  const showMoreActions = useMoreActions(selection);

  const getItems = (): Item[] => [...selection.getState()].flatMap((id) => vault.getItem(id) ?? []);
  const createEdit = createEditFactory(selection, getItems, useIsWritable());

  if (isDeleted) {
    return [
      { icon: 'rotate-ccw', label: t('common.restore'), ...createEdit(actions.restoreItems) },
      {
        icon: 'trash-2',
        label: t('common.deletePermanently'),
        isDestructive: true,
        ...createEdit(actions.deleteItemsPermanently),
      },
    ];
  }

  const addAction: CapsuleAction = {
    icon: 'book-open',
    label: t('items.actions.addToAlbum'),
    ...createEdit(actions.addToAlbum),
  };
  const moveAction: CapsuleAction = {
    icon: 'folder',
    label: t('common.move'),
    ...createEdit(actions.moveItems),
  };

  function createCapsule(
    organizeActions: readonly CapsuleAction[],
    overflowActions: readonly CapsuleAction[],
  ): CapsuleAction[] {
    return [
      { icon: 'share-2', label: t('common.export'), onPress: () => exportItems(getItems()) },
      ...organizeActions,
      {
        icon: 'trash-2',
        label: t('common.delete'),
        isDestructive: true,
        ...createEdit(actions.deleteItems),
      },
      {
        icon: 'more-horizontal',
        label: t('common.more'),
        onPress: () => showMoreActions(getItems(), overflowActions),
      },
    ];
  }

  if (albumId === undefined) return createCapsule([addAction, moveAction], []);
  const removeAction: CapsuleAction = {
    icon: 'minus-circle',
    label: t('items.actions.removeFromAlbum'),
    ...createEdit((items) => actions.removeFromAlbum(items, albumId)),
  };
  const coverAction: CapsuleAction = {
    icon: 'image',
    label: t('items.actions.useAsCover'),
    ...createEdit((items) => actions.setAlbumCover(items[0]!, albumId)),
  };
  const isSingle = selection.getState().size === 1;
  return createCapsule([removeAction], [...(isSingle ? [coverAction] : []), addAction, moveAction]);
}
