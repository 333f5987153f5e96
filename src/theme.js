const brandColors = {
  accent: '#F2C14E',
  onAccent: '#16233F',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C5D0E6',
  headerControl: 'rgba(255, 255, 255, 0.12)',
  qrForeground: '#0B1220',
  qrBackground: '#FFFFFF',
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...brandColors,
    primary: '#24375C',
    onPrimary: '#FFFFFF',
    header: '#24375C',
    background: '#F4F6FA',
    surface: '#FFFFFF',
    surfaceMuted: '#EDF0F6',
    text: '#16233F',
    textSecondary: '#586784',
    border: '#E3E8F1',
    success: '#146C45',
    successSurface: '#DFF5E9',
    warning: '#7A4E00',
    warningSurface: '#FDF1D0',
    danger: '#B42A24',
    dangerSurface: '#FDE7E5',
  },
};

export const darkTheme = {
  isDark: true,
  colors: {
    ...brandColors,
    primary: '#F2C14E',
    onPrimary: '#16233F',
    header: '#22345A',
    background: '#0E1524',
    surface: '#182238',
    surfaceMuted: '#233049',
    text: '#EEF2FA',
    textSecondary: '#9FADC8',
    border: '#2A3853',
    success: '#6FDCA5',
    successSurface: '#123526',
    warning: '#F2C14E',
    warningSurface: '#3A2F10',
    danger: '#FF9B94',
    dangerSurface: '#40191A',
  },
};

// Android selects a bundled font by file name, so styles set `fontFamily` and never `fontWeight`.
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  italic: 'PlusJakartaSans-Italic',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const typography = {
  display: {fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5},
  title: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 26},
  heading: {fontFamily: fonts.bold, fontSize: 17, lineHeight: 23},
  label: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 21},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  chip: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32};

export const radii = {field: 12, button: 14, card: 20, sheet: 32, pill: 999};

export const sizes = {button: 52, touchTarget: 44};
