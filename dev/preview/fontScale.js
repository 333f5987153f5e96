import {Dimensions} from 'react-native';

let currentFontScale = 1;

// react-native-web always reports 1. This listener runs before those of `useWindowDimensions`.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = currentFontScale;
});

/** Sets the `fontScale` that layouts read. The browser's text keeps its size. */
export function setFontScale(fontScale) {
  currentFontScale = fontScale;
  window.visualViewport.dispatchEvent(new Event('resize'));
}
