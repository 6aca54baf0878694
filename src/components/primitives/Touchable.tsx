import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useReportInteraction } from '../../hooks/session/use-report-interaction';

interface TouchableProps extends Omit<PressableProps, 'disabled'> {
  readonly isDisabled?: boolean;
}

/** A pressable with the app's pressed and disabled states. Its role defaults to `button`. */
export function Touchable({
  isDisabled = false,
  className = '',
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const reportInteraction = useReportInteraction();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={(event) => {
        // TalkBack, Switch Access and keyboards press without a touch.
        reportInteraction();
        onPress?.(event);
      }}
      className={`active:opacity-60 ${isDisabled ? 'opacity-40' : ''} ${className}`}
    />
  );
}
