import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FloatingSurface } from '../layout/FloatingSurface';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';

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

function CapsuleButton(props: CapsuleAction & { readonly isDense: boolean }): ReactElement {
  const { icon, label, onPress, isDisabled, isDestructive, isActive, isDense } = props;
  const tone = isDestructive ? 'danger' : isActive ? 'accent' : 'primary';
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-[60px] shrink items-center justify-center gap-1 py-2 ${isDense ? 'min-w-[54px] px-1' : 'min-w-14 px-1.5'}`}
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
  // Five German labels then fit one row on a small phone.
  const isDense = !useHasLargeText() && actions.length > 4;
  const buttons = actions.map((action, index) => (
    <CapsuleButton key={index} {...action} isDense={isDense} />
  ));
  const splitIndex = Math.ceil(actions.length / 2);
  return (
    <FloatingSurface
      role="toolbar"
      className="max-w-full flex-row flex-wrap justify-center self-center px-2"
      style={{ borderRadius: RADIUS }}
    >
      <View className="max-w-full flex-row">{buttons.slice(0, splitIndex)}</View>
      <View className="max-w-full flex-row">{buttons.slice(splitIndex)}</View>
    </FloatingSurface>
  );
}
