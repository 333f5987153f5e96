const brandColors = {
  accent: '#F2C14E',
  onAccent: '#16233F',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C5D0E6',
  headerControl: 'rgba(255, 255, 255, 0.12)',
  coverControl: 'rgba(11, 18, 32, 0.3)',
  qrForeground: '#0B1220',
  qrBackground: '#FFFFFF',
  badge: '#D6362F',
  onBadge: '#FFFFFF',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(8, 13, 26, 0.55)',
  scrim: '#0B1220',
  cameraBackground: '#1B2029',
  membershipCardStart: '#FBE39B',
  membershipCardEnd: '#E9B23C',
  successSolid: '#146C45',
  warningSolid: '#F5B02E',
  dangerSolid: '#B42A24',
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
    fieldBorder: '#D5DCE9',
    floatingBorder: '#FFFFFF',
    controlOutline: '#7F8CA6',
    star: '#B98300',
    chartBar: '#24375C',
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
    fieldBorder: '#34446A',
    floatingBorder: '#2A3853',
    controlOutline: '#6B7B9B',
    star: '#F2C14E',
    chartBar: '#6B7B9B',
    success: '#6FDCA5',
    successSurface: '#123526',
    warning: '#F2C14E',
    warningSurface: '#3A2F10',
    danger: '#FF9B94',
    dangerSurface: '#40191A',
  },
};

/** The color pair of each semantic tone, as keys of `colors`. */
export const tones = {
  neutral: {background: 'surfaceMuted', foreground: 'text'},
  primary: {background: 'primary', foreground: 'onPrimary'},
  accent: {background: 'accent', foreground: 'onAccent'},
  success: {background: 'successSurface', foreground: 'success'},
  warning: {background: 'warningSurface', foreground: 'warning'},
  danger: {background: 'dangerSurface', foreground: 'danger'},
  header: {background: 'headerControl', foreground: 'onHeader'},
  cover: {background: 'coverControl', foreground: 'onHeader'},
  inverse: {background: 'onAccent', foreground: 'onHeader'},
};

export const coverGradients = [
  ['#1F4E9C', '#39A3C9'],
  ['#5B3496', '#D9668B'],
  ['#11604F', '#6DB86B'],
  ['#A5441D', '#F0A63C'],
];

export const avatarTints = [
  {background: '#D8F1E6', foreground: '#146C45'},
  {background: '#FBE7C6', foreground: '#7A4E00'},
  {background: '#E6DFF8', foreground: '#4D348F'},
  {background: '#F6DDE7', foreground: '#8C2451'},
  {background: '#DCE8FA', foreground: '#1F4E9C'},
];

// Android selects a bundled font by file name, so styles set `fontFamily` and never `fontWeight`.
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  italic: 'PlusJakartaSans-Italic',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const MAX_FONT_SCALE = 2;

// As on iOS and Android, large type scales less than body text, so that its words still fit a line.
// A chip has only one line.
export const maxFontScalesByVariant = {display: 1.4, title: 1.6, heading: 1.8, chip: 1.6};

export const typography = {
  display: {fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5},
  title: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 26},
  heading: {fontFamily: fonts.bold, fontSize: 17, lineHeight: 23},
  label: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 21},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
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

export const sizes = {button: 52, field: 50, touchTarget: 44, tabBar: 66};

export const opacities = {pressed: 0.7, disabled: 0.45};

export const shadows = {
  card: '0 2px 10px rgba(11, 18, 32, 0.06)',
  floating: '0 8px 24px rgba(11, 18, 32, 0.2)',
};
