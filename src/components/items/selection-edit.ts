import type { Item } from '../../lib/vault';
import type { ItemSelection } from '../grid/use-item-selection';
import type { SheetAction } from '../sheets/ActionList';
import type { ItemsAction } from './use-item-actions';

/** Creates actions that clear `selection`, unless their edit is cancelled or fails. */
export function createEditFactory(
  selection: ItemSelection,
  getItems: () => readonly Item[],
  isWritable: boolean,
): (editItems: ItemsAction) => Pick<SheetAction, 'isDisabled' | 'onPress'> {
  return (editItems) => ({
    isDisabled: !isWritable,
    onPress: () => void editItems(getItems()).then((isDone) => isDone && selection.clearItems()),
  });
}
