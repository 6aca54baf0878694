import type { CapsuleAction } from '../../components/controls/ActionCapsule';
import { useComparePicker } from '../../components/items/use-compare-picker';
import { useExport } from '../../components/items/use-export';
import { useItemActions } from '../../components/items/use-item-actions';
import { usePresentation } from '../../components/items/use-presentation';
import type { SheetAction } from '../../components/sheets/ActionList';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { isPaper } from '../../lib/catalog/papers/paper-type';
import type { Item } from '../../lib/vault';
import { t } from '../../messages/translate';
import { rotateItem } from '../../services/catalog/rotate-item';
import { usePaperActions } from '../papers/use-paper-actions';

export interface ViewerActions {
  /** At most five. */
  readonly toolbarActions: readonly CapsuleAction[];
  /** Tiles in the menu. */
  readonly tileRows: readonly (readonly CapsuleAction[])[];
  /** Rows in the menu. */
  readonly menuGroups: readonly (readonly SheetAction[])[];
  /** Why actions are disabled. */
  readonly menuMessage: string | null;
}

/** The owner's actions on `item`. The guest view has none of them. */
export function useViewerActions(item: Item, onShowInfo: () => void): ViewerActions {
  const { vault } = useSession();
  const navigation = useVaultNavigation();
  const itemActions = useItemActions();
  const pickComparison = useComparePicker();
  const { exportItems } = useExport();
  const { createShowAction } = usePresentation();
  const getPaperActions = usePaperActions();
  const { showError } = useToast();
  const menuMessage = useViewOnlyMessage();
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
  const infoAction: CapsuleAction = {
    icon: 'info',
    label: t('viewer.toolbar.info'),
    onPress: onShowInfo,
  };

  if (item.deletedAt !== null) {
    const deletePermanently = (): unknown => itemActions.deleteItemsPermanently(items);
    return {
      menuMessage,
      tileRows: [],
      menuGroups: [],
      toolbarActions: [
        infoAction,
        createWriteAction('rotate-ccw', t('common.restore'), () => itemActions.restoreItems(items)),
        {
          ...createWriteAction('trash-2', t('common.deletePermanently'), deletePermanently),
          isDestructive: true,
        },
      ],
    };
  }

  const favoriteLabel = item.isFavorite
    ? t('viewer.toolbar.unfavorite')
    : t('viewer.toolbar.favorite');
  const rotateAction = createWriteAction('rotate-cw', t('common.rotate'), () =>
    rotateItem(vault, item.id).catch(showError),
  );
  const toolbarActions: CapsuleAction[] = [
    infoAction,
    {
      ...createWriteAction('heart', favoriteLabel, () => itemActions.toggleFavorite(items)),
      isActive: item.isFavorite,
    },
    ...(item.kind === 'photo' || item.kind === 'video' ? [rotateAction] : []),
    { icon: 'share-2', label: t('common.export'), onPress: () => exportItems(items) },
    {
      ...createWriteAction('trash-2', t('common.delete'), () => itemActions.deleteItems(items)),
      isDestructive: true,
    },
  ];

  const toolActions = selectForPhoto(
    createWriteAction('sliders', t('enhance.title'), () => navigation.push('Enhance', routeParams)),
    {
      icon: 'smile',
      label: t('people.faces.title'),
      onPress: () => navigation.push('Faces', routeParams),
    },
    createWriteAction('layers', t('viewer.menu.trace'), () =>
      navigation.push('Trace', routeParams),
    ),
    { icon: 'columns', label: t('tools.compare.title'), onPress: () => pickComparison(item) },
  );

  const organizeActions = [
    createWriteAction('book-open', t('viewer.menu.addToAlbum'), () =>
      itemActions.addToAlbum(items),
    ),
    createWriteAction('edit-2', t('common.rename'), () => itemActions.renameItem(item)),
    createWriteAction('folder', t('common.move'), () => itemActions.moveItems(items)),
    createWriteAction('calendar', t('viewer.menu.changeDate'), () => itemActions.changeDate(items)),
  ];

  const documentLabel = item.isDocument
    ? t('viewer.menu.removeFromPapers')
    : t('viewer.menu.addToPapers');
  const paperActions: SheetAction[] = [
    ...(isPaper(item) ? getPaperActions(item) : []),
    ...selectForPhoto(
      createWriteAction('file-text', documentLabel, () => itemActions.toggleDocument(items)),
    ),
  ];

  const menuGroups = [[createShowAction(items)], paperActions];
  return { toolbarActions, tileRows: [toolActions, organizeActions], menuGroups, menuMessage };
}
