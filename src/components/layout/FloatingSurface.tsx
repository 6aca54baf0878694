import { BlurView } from 'expo-blur';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ColorSchemeContext } from '../../hooks/layout/use-theme-colors';
import { FLOATING_SHADOW } from '../../theme';

interface FloatingSurfaceProps extends ViewProps {
  readonly shape?: 'card' | 'capsule';
}

/** The translucent background of controls that float above content. */
export function FloatingSurface({
  shape = 'card',
  className = '',
  style,
  children,
  ...viewProps
}: FloatingSurfaceProps): ReactElement {
  const colorScheme = useContext(ColorSchemeContext);
  const shapeClass = shape === 'card' ? 'rounded-floating' : 'rounded-full';
  return (
    <View
      {...viewProps}
      className={`overflow-hidden border border-floating-border ${shapeClass} ${className}`}
      style={[{ boxShadow: FLOATING_SHADOW }, style]}
    >
      <BlurView tint={colorScheme} intensity={60} style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0 bg-floating" />
      {children}
    </View>
  );
}
