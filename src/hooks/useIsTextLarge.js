import {useWindowDimensions} from 'react-native';

const MIN_SCALED_WIDTH = 240;

/** Returns whether the system's text size leaves no room for decoration beside a line of text. */
export function useIsTextLarge() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
