import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/layout/use-bottom-inset';
import { PassThroughView } from '../primitives/PassThroughView';

interface BottomBarProps {
  readonly children: ReactNode;
  readonly className?: string;
}

/** Floats controls at the bottom of a screen, above the safe area and below toasts and cards. */
export function BottomBar({ children, className = '' }: BottomBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const handleLayout = useBottomInset();
  return (
    <PassThroughView
      onLayout={handleLayout}
      className={`absolute inset-x-0 bottom-0 gap-3 px-3 ${className}`}
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      {children}
    </PassThroughView>
  );
}
