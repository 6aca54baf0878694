import { addRotations } from '../../lib/media/rotation';
import type { Vault } from '../../lib/vault';

/** A quarter turn clockwise. It reads the rotation in the writer queue, so quick taps add up. */
export function rotateItem(vault: Vault, itemId: string): Promise<void> {
  return vault.commitEdits(() => {
    const item = vault.getItem(itemId);
    if (!item) return [];
    const patch = { rotation: addRotations(item.rotation, 90) };
    return [{ type: 'updateItems', ids: [itemId], patch }];
  });
}
