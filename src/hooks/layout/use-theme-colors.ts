import { createContext, useContext } from 'react';
import { colors, type ColorScheme, type ThemeColors } from '../../theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For props that take a colour. Styles use the Tailwind classes of the same tokens. */
export function useThemeColors(): ThemeColors {
  return colors[useContext(ColorSchemeContext)];
}
