import { Dimensions } from 'react-native';

let currentFontScale = 1;

// react-native-web always reports 1. This listener precedes the app's, which get the same object.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = currentFontScale;
});

/** Sets the `fontScale` that layouts read. It does not resize any text. */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
