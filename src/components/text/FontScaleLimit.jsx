import {createContext, useContext} from 'react';

import {MAX_FONT_SCALE, maxFontScalesByVariant} from '../../theme';

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the system's text size for `children`, in an area that cannot scroll or grow. */
export default function FontScaleLimit({maxScale = 1.3, children}) {
  return <MaxFontScaleContext value={maxScale}>{children}</MaxFontScaleContext>;
}

/** Returns the `maxFontSizeMultiplier` of `variant`, a key of `typography`. */
export function useMaxFontScale(variant) {
  return Math.min(useContext(MaxFontScaleContext), maxFontScalesByVariant[variant] ?? Infinity);
}
