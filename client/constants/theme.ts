import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;

export const radii = { field: 8, tile: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 52, floatingButton: 56, tile: 40, header: 56, tabBar: 64 } as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  amount: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.3 },
  pageTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  bodyLarge: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 30 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16, letterSpacing: -0.2 },
} as const satisfies Record<string, TextStyle>;

/** The meaning of a tinted element: chip, banner, icon tile or timeline disc. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

const sharedColors = {
  primary: '#2563EB',
  gradientEnd: '#1E40AF',
  destructive: '#DC2626',
  onPrimary: '#FFFFFF',
  dividerOnPrimary: 'rgba(255, 255, 255, 0.22)',
  // Signatures and logos are shown as they are printed, in both colour schemes.
  paper: '#FFFFFF',
  ink: '#0F172A',
  toastAction: '#93C5FD',
};

/** Set by Google's branding guidelines. */
export const googleButtonColors = {
  light: { backgroundColor: '#FFFFFF', borderColor: '#747775', color: '#1F1F1F' },
  dark: { backgroundColor: '#131314', borderColor: '#8E918F', color: '#E3E3E3' },
} as const;

export const googleLogoColors = { blue: '#4285F4', green: '#34A853', yellow: '#FBBC05', red: '#EA4335' } as const;

const lightColors = {
  ...sharedColors,
  page: '#F6F8FB',
  card: '#FFFFFF',
  fill: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#5B6B82',
  accent: '#2563EB',
  danger: '#B91C1C',
  scrim: 'rgba(15, 23, 42, 0.45)',
  toast: '#0F172A',
};

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  /** `surface` is `fill` blended with the card colour, for large areas that must look the same on the page. */
  tones: Record<Tone, { text: string; fill: string; surface: string }>;
  /** Values for the `boxShadow` style. */
  shadows: { primary: string; bar: string; overlay: string };
}

const SUCCESS_FILL = 'rgba(22, 163, 74, 0.13)';
const WARNING_FILL = 'rgba(217, 119, 6, 0.13)';
const DANGER_FILL = 'rgba(220, 38, 38, 0.13)';

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    accent: { text: '#1D4ED8', fill: '#DBEAFE', surface: '#DBEAFE' },
    success: { text: '#166534', fill: SUCCESS_FILL, surface: '#E1F3E7' },
    warning: { text: '#92400E', fill: WARNING_FILL, surface: '#FAEDDF' },
    danger: { text: '#B91C1C', fill: DANGER_FILL, surface: '#FAE3E3' },
    neutral: { text: '#475569', fill: 'rgba(100, 116, 139, 0.13)', surface: '#EBEDF0' },
  },
  shadows: {
    primary: '0px 6px 16px rgba(37, 99, 235, 0.25)',
    bar: '0px -4px 16px rgba(15, 23, 42, 0.07)',
    overlay: '0px 8px 24px rgba(15, 23, 42, 0.2)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...sharedColors,
    page: '#000000',
    card: '#1C1C1E',
    fill: '#2C2C2E',
    border: 'rgba(255, 255, 255, 0.15)',
    borderStrong: 'rgba(255, 255, 255, 0.26)',
    text: '#F2F2F7',
    textSecondary: '#AEAEB2',
    accent: '#60A5FA',
    danger: '#FF8A80',
    scrim: 'rgba(0, 0, 0, 0.65)',
    toast: '#3A3A3C',
  },
  tones: {
    accent: { text: '#BFDBFE', fill: 'rgba(59, 130, 246, 0.2)', surface: '#223049' },
    success: { text: '#30D158', fill: SUCCESS_FILL, surface: '#1B2E24' },
    warning: { text: '#FFD60A', fill: WARNING_FILL, surface: '#35281B' },
    danger: { text: '#FF8A80', fill: DANGER_FILL, surface: '#351D1F' },
    neutral: { text: '#C7C7CC', fill: 'rgba(174, 174, 178, 0.16)', surface: '#333336' },
  },
  shadows: {
    primary: '0px 6px 16px rgba(0, 0, 0, 0.45)',
    bar: '0px -4px 16px rgba(0, 0, 0, 0.5)',
    overlay: '0px 8px 24px rgba(0, 0, 0, 0.6)',
  },
};
