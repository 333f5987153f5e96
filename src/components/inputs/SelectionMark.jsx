import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import {radii} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Icon from '../graphics/Icon';

/** The indicator of a radio ('circle') or checkbox ('square'). Its parent has the role and state. */
export default function SelectionMark({isSelected, shape = 'circle'}) {
  const {colors} = useTheme();
  const stateStyle = isSelected
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {borderColor: colors.controlOutline};

  return (
    <View style={[styles.mark, styles[shape], stateStyle]}>
      {isSelected && <Icon icon={CheckIcon} size={14} color="onPrimary" strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderWidth: 1.5},
  circle: {borderRadius: radii.pill},
  square: {borderRadius: 6},
});
