const sharedColors = {
  onHero: '#FFFFFF',
  onHeroSecondary: '#ECE4FF',
  heroOverlay: 'rgba(255,255,255,0.14)',
  heroButtonText: '#4C1D95',
  heroProgressStart: '#34D399',
  heroProgressEnd: '#A7F3D0',
  partnerA: '#5CC8F5',
  partnerB: '#FF9B80',
  formerPartner: '#B9B2CA',
  onPartner: '#1C1233',
  illustrationAccent: '#C3AEFF',
  onToast: '#FFFFFF',
  toastAccent: '#C3AEFF',
  toastError: '#FF94AB',
};

const lightColors = {
  ...sharedColors,
  background: '#F7F5FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EFECF6',
  divider: '#ECE8F4',
  inputBorder: '#9087A6',
  textPrimary: '#1C1233',
  textSecondary: '#655C7C',
  primary: '#7039E6',
  onPrimary: '#FFFFFF',
  primaryText: '#6630D9',
  primaryContainer: '#ECE3FE',
  primaryOutline: '#A588F3',
  success: '#08734F',
  successContainer: '#E0F6EC',
  onSuccess: '#FFFFFF',
  progressStart: '#0B9B6C',
  progressEnd: '#34D399',
  progressTrack: '#EAE6F3',
  warning: '#875400',
  warningContainer: '#FDF2D6',
  warningOutline: '#D59A1C',
  error: '#BB1E45',
  errorContainer: '#FDE9EE',
  onError: '#FFFFFF',
  disabled: '#E7E3F0',
  onDisabled: '#655C7C',
  heroStart: '#341478',
  heroEnd: '#6B35DE',
  tabBar: 'rgba(255,255,255,0.88)',
  tabBarBorder: '#E9E4F4',
  scrim: 'rgba(21,10,43,0.56)',
  chartPrimary: '#7039E6',
  chartSecondary: '#BE2A8B',
  chartBaseline: '#8A819F',
  heroTrack: '#27105C',
  toast: '#1C1233',
  illustrationStart: '#341478',
  illustrationEnd: '#7039E6',
};

const darkColors = {
  ...sharedColors,
  background: '#0F071A',
  surface: '#1C132D',
  surfaceMuted: '#2A2040',
  divider: '#2D2343',
  inputBorder: '#776B94',
  textPrimary: '#F5F1FD',
  textSecondary: '#AEA4C6',
  primary: '#B197FC',
  onPrimary: '#1A0B3A',
  primaryText: '#C3AEFF',
  primaryContainer: '#2F1F58',
  primaryOutline: '#8465D9',
  success: '#5FE0AE',
  successContainer: '#12332D',
  onSuccess: '#0F071A',
  progressStart: '#10B981',
  progressEnd: '#6EE7B7',
  progressTrack: '#33284C',
  warning: '#F6C766',
  warningContainer: '#382A15',
  warningOutline: '#C79431',
  error: '#FF94AB',
  errorContainer: '#411627',
  onError: '#2B0612',
  disabled: '#2A2040',
  onDisabled: '#AEA4C6',
  heroStart: '#2D1269',
  heroEnd: '#5A2BC4',
  tabBar: 'rgba(36,26,57,0.88)',
  tabBarBorder: '#3A2E56',
  scrim: 'rgba(5,2,10,0.72)',
  chartPrimary: '#B197FC',
  chartSecondary: '#F77FC9',
  chartBaseline: '#8F85A8',
  heroTrack: '#1B0A43',
  toast: '#3A2E56',
  illustrationStart: '#4B22AD',
  illustrationEnd: '#8655F2',
};

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: { boxShadow: '0 4px 16px rgba(76,29,149,0.06)' },
    floating: { boxShadow: '0 10px 30px rgba(76,29,149,0.16)' },
    primary: { boxShadow: '0 6px 16px rgba(112,57,230,0.26)' },
  },
};

// Dark mode conveys elevation with lighter surfaces, so only floating elements cast a shadow.
export const darkTheme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    card: {},
    floating: { boxShadow: '0 10px 30px rgba(0,0,0,0.5)' },
    primary: {},
  },
};

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screenHorizontal: 20,
  cardPadding: 16,
  tabBarClearance: 112,
};

export const radius = { sm: 12, md: 16, lg: 24, sheet: 32, full: 999 };

export const size = {
  minTouchTarget: 44,
  button: 52,
  buttonSmall: 36,
  iconButton: 40,
  input: 52,
  header: 56,
  divider: 1,
  row: 60,
  rowSingleLine: 52,
  iconTile: 36,
  icon: 20,
  iconSmall: 16,
  iconLarge: 24,
  iconStrokeWidth: 1.75,
  avatar: 36,
  avatarMedium: 28,
  avatarSmall: 20,
  progressBar: 12,
  tabBarHeight: 64,
  tabBarInset: 16,
  addButton: 48,
};

// Each weight is a separate family: Android ignores `fontWeight` on fonts loaded at runtime.
export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontFamily: fontFamily.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.5 },
  title: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  heading: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.55 },
  subheading: { fontFamily: fontFamily.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  button: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 20, letterSpacing: -0.2 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 24, letterSpacing: -0.2 },
  label: { fontFamily: fontFamily.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  bodySmall: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 22, letterSpacing: -0.15 },
  footnote: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  footnoteStrong: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  caption: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  tabLabel: { fontFamily: fontFamily.semiBold, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
};

/** Limits on the system's text scale: layouts stack above `regular`, titles stop at `title`, other text at `max`. */
export const fontScaleLimit = { regular: 1.3, title: 1.5, max: 2 };

/** Font size of the fraction digits of an amount, relative to its integer digits. */
export const fractionScale = { large: 0.55, medium: 0.66, small: 0.8 };

export const motion = {
  durationMs: { fade: 180, transition: 280, progress: 600 },
  sheetSpring: { damping: 26, stiffness: 260, mass: 1, overshootClamping: true },
  pressScale: 0.98,
  dragScale: 1.02,
};
