import {createContext} from 'react';

/** `scrollOffset` is the Animated.Value that retracts the header of a screen with `overlap`. */
export const ScreenContext = createContext({
  hasFooter: false,
  isContentOnHeader: false,
  scrollOffset: null,
});
