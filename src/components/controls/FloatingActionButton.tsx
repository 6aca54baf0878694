import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FLOATING_SHADOW } from '../../theme';
import { BottomBar } from '../layout/BottomBar';
import type { IconName } from '../primitives/Icon';
import { IconButton } from './IconButton';

interface FloatingActionButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
}

/** Positions itself at the bottom right of the screen. */
export function FloatingActionButton({
  icon = 'plus',
  ...buttonProps
}: FloatingActionButtonProps): ReactElement {
  // A disabled button is translucent, so its shadow would show through it.
  const boxShadow = buttonProps.isDisabled ? undefined : FLOATING_SHADOW;
  return (
    <BottomBar className="items-end">
      <View className="mb-1.5 mr-1.5 rounded-full" style={{ boxShadow }}>
        <IconButton {...buttonProps} icon={icon} variant="accent" size={58} />
      </View>
    </BottomBar>
  );
}
