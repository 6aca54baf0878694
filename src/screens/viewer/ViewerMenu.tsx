import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CapsuleAction } from '../../components/controls/ActionCapsule';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { ActionList, type SheetAction } from '../../components/sheets/ActionList';

/** Five fit a small phone; with larger text, they wrap. */
const MIN_TILE_WIDTH = 58;

export interface TileAction extends CapsuleAction {
  /** Shown instead of `label`, which a screen reader still hears. */
  readonly shortLabel?: string;
}

interface TileRowProps {
  readonly actions: readonly TileAction[];
  readonly onClose: () => void;
}

function TileRow({ actions, onClose }: TileRowProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  if (actions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2 px-4.5 pb-2">
      {actions.map(({ icon, label, shortLabel = label, isDisabled, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          isDisabled={isDisabled}
          onPress={() => {
            onClose();
            onPress();
          }}
          className="min-h-[60px] grow items-center justify-center gap-1 rounded-tile bg-fill py-2"
          style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}
        >
          <Icon name={icon} />
          <Text variant="caption" className="text-center">
            {shortLabel}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface ViewerMenuProps {
  readonly message: string | null;
  /** Paging, zoom and the slideshow. */
  readonly viewActions: readonly TileAction[];
  readonly toolActions: readonly TileAction[];
  readonly menuGroups: readonly (readonly SheetAction[])[];
  readonly onClose: () => void;
}

/** Tiles above grouped rows, so that a photo's menu fits a small phone. */
export function ViewerMenu(props: ViewerMenuProps): ReactElement {
  const { message, viewActions, toolActions, menuGroups, onClose } = props;
  return (
    <View className="pt-1">
      {message !== null && (
        <Text variant="secondary" tone="secondary" className="px-6 pb-3">
          {message}
        </Text>
      )}
      <TileRow actions={viewActions} onClose={onClose} />
      <TileRow actions={toolActions} onClose={onClose} />
      {menuGroups
        .filter((actions) => actions.length > 0)
        .map((actions, groupIndex) => (
          <View
            key={groupIndex}
            className="border-border"
            style={{ borderTopWidth: groupIndex > 0 ? StyleSheet.hairlineWidth : 0 }}
          >
            <ActionList actions={actions} onClose={onClose} />
          </View>
        ))}
    </View>
  );
}
