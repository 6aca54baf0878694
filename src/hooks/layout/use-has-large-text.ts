import { useWindowDimensions } from 'react-native';

export const LARGE_FONT_SCALE = 1.5;

/** Whether a message and its button need a line each. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
