import type { TextStyle } from 'react-native';

export const colors = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  outline: '#E5E7EB',
  outlineStrong: '#D1D5DB',
  iconMuted: '#858E9C',
  textPrimary: '#111827',
  textSecondary: '#5B6472',
  textPlaceholder: '#6B7280',
  primary: '#047857',
  primaryContainer: '#ECFDF5',
  onPrimary: '#FFFFFF',
  header: '#064E3B',
  headerCancelled: '#374151',
  headerInset: '#043B2C',
  headerOverlay: 'rgba(255, 255, 255, 0.15)',
  headerMarking: 'rgba(255, 255, 255, 0.09)',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#A7F3D0',
  onHeaderAccent: '#6EE7B7',
  onHeaderWarning: '#FCD34D',
  neutralText: '#374151',
  successText: '#065F46',
  successContainer: '#D1FAE5',
  successFill: '#10B981',
  warningText: '#92400E',
  warningContainer: '#FEF3C7',
  warningFill: '#F59E0B',
  errorText: '#B91C1C',
  errorContainer: '#FEE2E2',
  scrim: 'rgba(17, 24, 39, 0.5)',
  black: '#000000',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { content: 'neutralText', container: 'surfaceVariant' },
  primary: { content: 'primary', container: 'primaryContainer' },
  success: { content: 'successText', container: 'successContainer' },
  warning: { content: 'warningText', container: 'warningContainer' },
  error: { content: 'errorText', container: 'errorContainer' },
  onHeader: { content: 'onHeader', container: 'headerOverlay' },
  accent: { content: 'header', container: 'onHeaderAccent' },
} as const satisfies Record<string, { content: ColorName; container: ColorName }>;

export type Tone = keyof typeof tones;

export const avatarColors = [
  { container: '#DBEAFE', content: '#1E40AF' },
  { container: '#FCE7F3', content: '#9D174D' },
  { container: '#EDE9FE', content: '#5B21B6' },
  { container: '#CFFAFE', content: '#155E75' },
  { container: '#FFEDD5', content: '#9A3412' },
  { container: '#ECFCCB', content: '#3F6212' },
] as const;

// Android falls back to the system font if a custom family is combined with `fontWeight`.
export const fontFamilies = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
} as const;

export const typography = {
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.8,
  },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  labelSmall: { fontFamily: fontFamilies.extraBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { input: 12, button: 16, card: 18, sheet: 24, pill: 999 } as const;

export const heights = { touchTarget: 44, input: 50, button: 52, row: 62 } as const;

export const MOTION_DURATION_MS = 220;

export const MAX_FONT_SCALE = 1.6;
