import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, sizes} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {SurfaceContext} from '../layout/SurfaceContext';

/** The bordered box of a text, select or date field. */
export default function FieldFrame({hasError = false, isFocused = false, style, children}) {
  const {colors} = useTheme();
  const backgroundColor =
    useContext(SurfaceContext) === 'surface' ? colors.background : colors.surface;
  const validBorderColor = isFocused ? colors.primary : colors.fieldBorder;

  return (
    <View
      style={[
        styles.frame,
        {backgroundColor, borderColor: hasError ? colors.danger : validBorderColor},
        style,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
  },
});
