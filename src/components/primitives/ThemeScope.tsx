import { vars } from 'nativewind';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { ColorSchemeContext } from '../../hooks/layout/use-theme-colors';
import { colors, getColorVariableName, type ColorScheme } from '../../theme';
import { PassThroughView } from './PassThroughView';

function createVariables(colorScheme: ColorScheme): ReturnType<typeof vars> {
  const entries = Object.entries(colors[colorScheme]);
  return vars(
    Object.fromEntries(entries.map(([token, color]) => [getColorVariableName(token), color])),
  );
}

const VARIABLES = { light: createVariables('light'), dark: createVariables('dark') };

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  readonly colorScheme: ColorScheme;
  readonly isPassThrough?: boolean;
}

/** A view whose subtree takes its colour classes and `useThemeColors` from `colorScheme`. */
export function ThemeScope({
  colorScheme,
  isPassThrough = false,
  className = 'flex-1',
  ...viewProps
}: ThemeScopeProps): ReactElement {
  const Container = isPassThrough ? PassThroughView : View;
  return (
    <ColorSchemeContext value={colorScheme}>
      <Container {...viewProps} className={className} style={VARIABLES[colorScheme]} />
    </ColorSchemeContext>
  );
}
