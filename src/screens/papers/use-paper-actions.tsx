import type { CapsuleAction } from '../../components/controls/ActionCapsule';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import type { Item, ItemPatch } from '../../lib/vault';
import { t } from '../../messages/translate';
import { updateItems } from '../../services/catalog/item-operations';
import { ExpiryForm } from './ExpiryForm';

/** The menu rows that only a paper has, for the list and for the Viewer. */
export function usePaperActions(): (item: Item) => CapsuleAction[] {
  const { vault } = useSession();
  const { showSheet } = useSheets();
  const { showError, showToast } = useToast();
  const isDisabled = !useIsWritable();

  function savePatch(item: Item, patch: ItemPatch, message: string): void {
    updateItems(vault, [item], patch).then(() => showToast(message), showError);
  }

  async function editExpiry(item: Item): Promise<void> {
    const patch = await showSheet<ItemPatch>({ title: t('papers.expiry.title') }, (closeSheet) => (
      <ExpiryForm item={item} onClose={closeSheet} />
    ));
    if (patch)
      savePatch(
        item,
        patch,
        patch.expiresOn ? t('papers.expiry.saved') : t('papers.expiry.removed'),
      );
  }

  return (item) => [
    {
      icon: 'bookmark',
      label: item.isPinned ? t('papers.menu.unpin') : t('papers.menu.pin'),
      isDisabled,
      onPress: () =>
        savePatch(
          item,
          { isPinned: !item.isPinned },
          item.isPinned ? t('papers.menu.unpinned') : t('papers.menu.pinned'),
        ),
    },
    {
      icon: 'clock',
      label: t('papers.expiry.title'),
      isDisabled,
      onPress: () => void editExpiry(item),
    },
  ];
}
