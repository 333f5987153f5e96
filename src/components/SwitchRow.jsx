import {Switch} from 'react-native';

import {spacing} from '../theme';
import {useTheme} from '../ThemeContext';
import ListRow from './ListRow';

/** Padded like a ListRow, for use in a RowGroup. */
export default function SwitchRow({
  icon,
  title,
  subtitle,
  value,
  onChange,
  disabled = false,
  style,
}) {
  const {colors} = useTheme();

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      style={style}
      accessory={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={spacing.md}
          trackColor={{false: colors.controlOutline, true: colors.primary}}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.controlOutline}
        />
      }
    />
  );
}
