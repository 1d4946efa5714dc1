import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  primary: '#1B5E35',
  primaryPressed: '#113D22',
  accent: '#2D8C55',
  accentLight: '#7FC08C',
  tint: '#EAF3DE',
  tintPressed: '#D9E9C6',
  background: '#F9F5F0',
  surface: '#FFFFFF',
  surfacePressed: '#F3F7EE',
  neutralBackground: '#EFEDE7',
  border: '#E3EDE0',
  divider: '#E2DFD6',
  borderStrong: '#84968A',
  text: '#1A2E20',
  textMuted: '#566A5C',
  textInverse: '#FFFFFF',
  panic: '#DC2626',
  error: '#B91C1C',
  errorPressed: '#911616',
  errorBackground: '#FEF2F2',
  warning: '#A85800',
  warningBackground: '#FFFBEB',
  success: '#15803D',
  successBackground: '#F0FDF4',
  scrim: 'rgba(17, 32, 22, 0.55)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** The calculator shares nothing with the app's look. */
export const calculatorColors = {
  background: '#17181C',
  text: '#FFFFFF',
  mutedText: '#A9ADB8',
  digitKey: '#2A2C33',
  functionKey: '#454853',
  operatorKey: '#2F5FD0',
} as const;

export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'danger';

export const tones: Record<Tone, { foreground: string; background: string; border: string }> = {
  primary: { foreground: colors.primary, background: colors.tint, border: colors.tintPressed },
  neutral: { foreground: colors.textMuted, background: colors.neutralBackground, border: colors.divider },
  success: { foreground: colors.success, background: colors.successBackground, border: '#C9EDD4' },
  warning: { foreground: colors.warning, background: colors.warningBackground, border: '#F3E2B3' },
  danger: { foreground: colors.error, background: colors.errorBackground, border: '#F7D6D6' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { input: 12, button: 16, card: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 56, icon: 22, smallIcon: 16 } as const;

export const fonts = {
  heading: 'WorkSans_700Bold',
  headingMedium: 'WorkSans_600SemiBold',
  body: 'Figtree_400Regular',
  bodyStrong: 'Figtree_600SemiBold',
} as const;

export const typography = {
  countdown: { fontFamily: fonts.heading, fontSize: 40, lineHeight: 48 },
  display: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.headingMedium, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.bodyStrong, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.body, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.bodyStrong, fontSize: 14, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

export const shadows = {
  card: { boxShadow: '0 4px 14px rgba(27, 94, 53, 0.07)' },
  raised: { boxShadow: '0 12px 32px rgba(17, 61, 34, 0.18)' },
} as const satisfies Record<string, ViewStyle>;
