import {useWindowDimensions} from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

export function useIsWindowTall() {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
}
