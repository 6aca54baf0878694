import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { t } from '../../messages/translate';
import type { Item } from '../../lib/vault';
import { startDraftFromPhotos } from '../../services/scan/add-pages';
import type { ItemSelection } from '../grid/use-item-selection';
import type { SheetAction } from '../sheets/ActionList';
import { useSheets } from '../sheets/use-sheets';
import { useItemActions } from './use-item-actions';
import { usePresentation } from './use-presentation';
import { createEditFactory } from './selection-edit';

type ShowMoreActions = (items: readonly Item[], overflowActions: readonly SheetAction[]) => void;

/** The function shows a selection's More menu, which starts with what the capsule left out. */
export function useMoreActions(selection: ItemSelection): ShowMoreActions {
  const navigation = useVaultNavigation();
  const session = useSession();
  const { showError } = useToast();
  const itemActions = useItemActions();
  const { createPresentationActions } = usePresentation();
  const { showActions } = useSheets();
  const viewOnlyMessage = useViewOnlyMessage();
  const isWritable = useIsWritable();

  function createCompareAction(left: Item, right: Item): SheetAction {
    const isIdentical = left.contentHash === right.contentHash;
    return {
      icon: 'columns',
      label: t('items.actions.compare'),
      description: isIdentical ? t('items.comparison.identicalHint') : undefined,
      isDisabled: isIdentical,
      onPress: () => {
        selection.clearItems();
        navigation.navigate('Compare', { leftItemId: left.id, rightItemId: right.id });
      },
    };
  }

  async function makePdf(photos: readonly Item[]): Promise<boolean> {
    try {
      navigation.navigate('Scan', { draftId: await startDraftFromPhotos(session, photos) });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return (items, overflowActions) => {
    const createEdit = createEditFactory(selection, () => items, isWritable);
    const photos = items.filter(({ kind }) => kind === 'photo');
    const actions: (SheetAction | false)[] = [
      ...overflowActions,
      ...createPresentationActions(items),
      {
        icon: 'heart',
        label: items.every(({ isFavorite }) => isFavorite)
          ? t('items.actions.unfavorite')
          : t('items.actions.favorite'),
        ...createEdit(itemActions.toggleFavorite),
      },
      items.length === 2 && photos.length === 2 && createCompareAction(photos[0]!, photos[1]!),
      photos.length === items.length && {
        icon: 'file-plus',
        label: t('items.actions.makePdf'),
        ...createEdit(makePdf),
      },
      items.length === 1 && {
        icon: 'edit-2',
        label: t('common.rename'),
        ...createEdit(() => itemActions.renameItem(items[0]!)),
      },
      {
        icon: 'calendar',
        label: t('items.actions.changeDate'),
        ...createEdit(itemActions.changeDate),
      },
      photos.length > 0 && {
        icon: 'file-text',
        label: photos.every(({ isDocument }) => isDocument)
          ? t('items.actions.removeFromPapers')
          : t('items.actions.addToPapers'),
        ...createEdit(itemActions.toggleDocument),
      },
    ];
    showActions({
      title: items.length === 1 ? items[0]!.name : t('common.itemCount', { count: items.length }),
      message: viewOnlyMessage ?? undefined,
      actions: actions.filter((action) => action !== false),
    });
  };
}
