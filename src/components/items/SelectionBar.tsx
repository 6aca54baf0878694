import { useEffect, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { useStore } from '../../hooks/app/use-store';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import type { Item } from '../../lib/vault';
import { describeVaultError } from '../../messages/vault-messages';
import { t } from '../../messages/translate';
import { ActionCapsule } from '../controls/ActionCapsule';
import { BottomBar } from '../layout/BottomBar';
import { Button } from '../controls/Button';
import { HeaderOverlay } from '../layout/HeaderOverlay';
import type { ItemSelection } from '../grid/use-item-selection';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { useSelectionActions, type SelectionScope } from './use-selection-actions';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';

/** Keeps the count within the header that it covers. */
const MAX_FONT_SCALE = 1.3;

interface SelectionBarProps extends SelectionScope {
  /** Every item of the list. */
  readonly items: readonly Item[];
  readonly selection: ItemSelection;
}

/** One capsule of actions. The count, Close and Select all replace the screen's header. */
export function SelectionBar({ items, selection, ...scope }: SelectionBarProps): ReactElement {
  const selectedCount = useStore(selection).size;
  const actions = useSelectionActions(selection, scope);
  const isViewOnly = useViewOnlyMessage() !== null;
  const hasLargeText = useHasLargeText();
  const selectAllAction = {
    label: t('items.selection.selectAll'),
    onPress: () => selection.addItems(items),
  };
  useBackButton(selection.clearItems);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <BottomBar>
      <HeaderOverlay>
        <IconButton icon="x" label={t('items.selection.clear')} onPress={selection.clearItems} />
        <View className="flex-1">
          <Text
            aria-live="polite"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('items.selection.count', { count: selectedCount })}
          </Text>
          {isViewOnly && (
            <Text
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {describeVaultError('viewOnly')}
            </Text>
          )}
        </View>
        {selectedCount < items.length &&
          (hasLargeText ? (
            <IconButton {...selectAllAction} icon="check-square" />
          ) : (
            <Button {...selectAllAction} variant="plain" className="-mx-3" />
          ))}
      </HeaderOverlay>
      <ActionCapsule actions={actions} />
    </BottomBar>
  );
}
