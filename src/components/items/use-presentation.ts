import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import type { ItemQuery } from '../../lib/catalog/item-query';
import { compareItems, type Item } from '../../lib/vault';
import { isSlide } from '../../lib/viewer/slideshow';
import { openGuestView } from '../../services/session/guest-view';
import type { SheetAction } from '../sheets/ActionList';
import { t } from '../../messages/translate';

interface Presentation {
  /** "Show", which opens the guest view. */
  readonly createShowAction: (items: readonly Item[]) => SheetAction;
  /** "Show" and "Slideshow", each where it applies. `query` names `items`, if any query does. */
  readonly createPresentationActions: (items: readonly Item[], query?: ItemQuery) => SheetAction[];
}

/** A selection is in the order of the taps. */
const sortItems = (items: readonly Item[]): Item[] => [...items].sort(compareItems);

export function usePresentation(): Presentation {
  const session = useSession();
  const navigation = useVaultNavigation();

  const createShowAction = (items: readonly Item[]): SheetAction => ({
    icon: 'eye',
    label: t('items.presentation.show'),
    description:
      items.length === 1
        ? t('items.presentation.singleItemHint')
        : t('items.presentation.multipleItemsHint'),
    onPress: () => openGuestView(session, sortItems(items)),
  });

  function startSlideshow(slides: readonly Item[], query: ItemQuery | undefined): void {
    const ids = (query ? slides : sortItems(slides)).map(({ id }) => id);
    navigation.push('Viewer', {
      query: query ?? { type: 'ids', ids },
      itemId: ids[0]!,
      isSlideshow: true,
    });
  }

  return {
    createShowAction,
    createPresentationActions(items, query) {
      const slides = items.filter(isSlide);
      const slideshowAction: SheetAction = {
        icon: 'play-circle',
        label: t('items.presentation.slideshow'),
        onPress: () => startSlideshow(slides, query),
      };
      return [
        ...(items.length > 0 ? [createShowAction(items)] : []),
        ...(slides.length > 1 ? [slideshowAction] : []),
      ];
    },
  };
}
