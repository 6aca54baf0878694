import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PassThroughView } from '../../components/primitives/PassThroughView';
import { Touchable } from '../../components/primitives/Touchable';
import { useIsLandscape } from '../../hooks/layout/use-is-landscape';

const HEADER_HEIGHT = 52;

const SHUTTER_CLASSES = {
  photo: 'h-[58px] w-[58px] rounded-full bg-white',
  video: 'h-[58px] w-[58px] rounded-full bg-danger',
  recording: 'h-7 w-7 rounded-control bg-danger',
};

interface ShutterButtonProps {
  readonly state: keyof typeof SHUTTER_CLASSES;
  readonly label: string;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

export function ShutterButton({ state, label, ...props }: ShutterButtonProps): ReactElement {
  return (
    <Touchable
      {...props}
      aria-label={label}
      className="h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-white bg-scrim"
    >
      <View className={SHUTTER_CLASSES[state]} />
    </Touchable>
  );
}

/** A row for the screen's footer, or in landscape a column over the right edge of its content. */
export function ShutterControls({ children }: { readonly children: ReactNode }): ReactElement {
  const { top, right, bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  return (
    <PassThroughView
      className={`items-center justify-evenly ${isLandscape ? 'absolute flex-col-reverse' : 'flex-row'}`}
      style={isLandscape && { top: top + HEADER_HEIGHT, right: right + 12, bottom }}
    >
      {children}
    </PassThroughView>
  );
}
