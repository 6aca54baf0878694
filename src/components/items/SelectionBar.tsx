import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { useStore } from '../../hooks/app/use-store';
import { formatNumber } from '../../lib/text/format';
import type { Item } from '../../lib/vault';
import { ActionCapsule } from '../controls/ActionCapsule';
import { BottomBar } from '../layout/BottomBar';
import { Button } from '../controls/Button';
import { FloatingSurface } from '../layout/FloatingSurface';
import type { ItemSelection } from '../grid/use-item-selection';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { useSelectionActions } from './use-selection-actions';
import { ViewOnlyNotice } from './ViewOnlyNotice';

interface SelectionBarProps {
  /** Every item of the grid. */
  readonly items: readonly Item[];
  readonly selection: ItemSelection;
  /** Whether the items are in Recently deleted. */
  readonly isDeleted: boolean;
}

export function SelectionBar({ items, selection, isDeleted }: SelectionBarProps): ReactElement {
  const selectedCount = useStore(selection).size;
  const actions = useSelectionActions(selection, isDeleted);
  useBackButton(selection.clearItems);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <BottomBar>
      <ViewOnlyNotice />
      <FloatingSurface
        shape="capsule"
        className="-mb-1 min-h-12 max-w-full flex-row items-center self-center pl-1"
      >
        <IconButton
          icon="x"
          label="Clear selection"
          variant="plain"
          onPress={selection.clearItems}
        />
        <Text isBold aria-live="polite" variant="secondary" className="shrink pr-4.5">
          {formatNumber(selectedCount)} selected
        </Text>
        {selectedCount < items.length && (
          <Button
            variant="plain"
            label="Select all"
            className="-ml-4.5 shrink"
            onPress={() => selection.addItems(items)}
          />
        )}
      </FloatingSurface>
      <ActionCapsule actions={actions} />
    </BottomBar>
  );
}
