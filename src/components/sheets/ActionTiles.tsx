import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { CapsuleAction } from '../controls/ActionCapsule';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

/** Five fit a small phone; with larger text, they wrap. */
const MIN_TILE_WIDTH = 58;

export interface TileAction extends CapsuleAction {
  /** Shown instead of `label`, which a screen reader still hears. */
  readonly shortLabel?: string;
}

interface ActionTilesProps {
  readonly actions: readonly TileAction[];
  readonly onClose: () => void;
}

/** A row of tiles in a sheet, above an `ActionList`. */
export function ActionTiles({ actions, onClose }: ActionTilesProps): ReactElement | null {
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
