import Svg, {Circle, Line} from 'react-native-svg';

import {useTheme} from '../../../ThemeContext';

const NOTCH_RADIUS = 14;

export default function Perforation() {
  const {colors} = useTheme();

  return (
    <Svg aria-hidden width="100%" height={2 * NOTCH_RADIUS}>
      <Line
        x1="7%"
        x2="93%"
        y1={NOTCH_RADIUS}
        y2={NOTCH_RADIUS}
        stroke={colors.border}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
      <Circle cx="0%" cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={colors.header} />
      <Circle cx="100%" cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={colors.header} />
    </Svg>
  );
}
