import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'disabled'> {
  readonly isDisabled?: boolean;
}

/** A pressable with the app's pressed and disabled states. Its role defaults to `button`. */
export function Touchable({
  isDisabled = false,
  className = '',
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      className={`active:opacity-60 ${isDisabled ? 'opacity-40' : ''} ${className}`}
    />
  );
}
