import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FloatingSurface } from '../layout/FloatingSurface';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export interface CapsuleAction {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly isDisabled?: boolean;
  readonly isDestructive?: boolean;
  readonly isActive?: boolean;
}

interface ActionCapsuleProps {
  readonly actions: readonly CapsuleAction[];
}

/** Half the height of one row. */
const RADIUS = 31;
/** Three labels of 11 letters then fit a small phone. */
const MAX_FONT_SCALE = 1.4;

function CapsuleButton(action: CapsuleAction): ReactElement {
  const { icon, label, onPress, isDisabled, isDestructive, isActive } = action;
  const tone = isDestructive ? 'danger' : isActive ? 'accent' : 'primary';
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-[60px] min-w-14 shrink items-center justify-center gap-1 px-1.5 py-2"
    >
      <Icon name={icon} tone={tone} />
      <Text
        variant="caption"
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="max-w-full text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Icon-over-label actions for a `BottomBar`. They take two rows if their labels need them. */
export function ActionCapsule({ actions }: ActionCapsuleProps): ReactElement {
  const buttons = actions.map((action, index) => <CapsuleButton key={index} {...action} />);
  const splitIndex = Math.ceil(actions.length / 2);
  return (
    <FloatingSurface
      role="toolbar"
      className="max-w-full flex-row flex-wrap justify-center self-center px-2"
      style={{ borderRadius: RADIUS }}
    >
      <View className="max-w-full grow flex-row justify-evenly">
        {buttons.slice(0, splitIndex)}
      </View>
      <View className="max-w-full grow flex-row justify-evenly">{buttons.slice(splitIndex)}</View>
    </FloatingSurface>
  );
}
