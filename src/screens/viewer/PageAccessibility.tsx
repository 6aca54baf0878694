import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReportInteraction } from '../../hooks/session/use-report-interaction';
import { useItemLabel } from '../../hooks/vault/use-item-label';
import type { Item } from '../../lib/vault';
import type { TileAction } from '../../components/sheets/ActionTiles';

interface PageAccessibilityProps {
  readonly item: Item;
  readonly actions: readonly TileAction[];
}

/**
 * Gives a screen reader the actions that replace swipes and pinches. It lies behind the pages
 * rather than around them, so it keeps the focus as they turn, and does not hide their text.
 */
export function PageAccessibility({ item, actions }: PageAccessibilityProps): ReactElement {
  const reportInteraction = useReportInteraction();
  const itemLabel = useItemLabel(item);
  const enabledActions = actions.filter(({ isDisabled }) => !isDisabled);
  return (
    <View
      accessible
      role="group"
      testID="viewer-page"
      aria-label={itemLabel}
      aria-live="polite"
      accessibilityActions={enabledActions.map(({ icon, label }) => ({ name: icon, label }))}
      onAccessibilityAction={({ nativeEvent }) => {
        reportInteraction();
        enabledActions.find(({ icon }) => icon === nativeEvent.actionName)?.onPress();
      }}
      className="absolute inset-0"
    />
  );
}
