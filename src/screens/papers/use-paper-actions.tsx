import type { CapsuleAction } from '../../components/controls/ActionCapsule';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import type { Item, ItemPatch } from '../../lib/vault';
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
    const patch = await showSheet<ItemPatch>({ title: 'Expiry date' }, (closeSheet) => (
      <ExpiryForm item={item} onClose={closeSheet} />
    ));
    if (patch)
      savePatch(item, patch, patch.expiresOn ? 'Expiry date saved' : 'Expiry date removed');
  }

  return (item) => [
    {
      icon: 'bookmark',
      label: item.isPinned ? 'Unpin' : 'Pin',
      isDisabled,
      onPress: () =>
        savePatch(
          item,
          { isPinned: !item.isPinned },
          item.isPinned ? 'Unpinned' : 'Pinned to the top of Papers',
        ),
    },
    { icon: 'clock', label: 'Expiry date', isDisabled, onPress: () => void editExpiry(item) },
  ];
}
