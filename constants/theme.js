export const colors = {
  page: '#000000',
  card: '#1A1A1A',
  input: '#121212',
  tabBar: '#181818',
  navy: '#04223A',
  navyLight: '#063B5D',
  sky: '#5AC8FA',
  accent: '#FFC107',
  accentOutline: 'rgba(255, 193, 7, 0.6)',
  accentDivider: 'rgba(255, 193, 7, 0.2)',
  accentTint: 'rgba(255, 193, 7, 0.15)',
  onAccent: '#000000',
  text: '#FFFFFF',
  textSecondary: '#AAAAAA',
  placeholder: '#858585',
  line: '#333333',
  neutralTint: 'rgba(255, 255, 255, 0.1)',
  success: '#4CAF50',
  successTint: 'rgba(76, 175, 80, 0.12)',
  danger: '#FF6B60',
  dangerTint: 'rgba(255, 107, 96, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.72)',
  paper: '#FFFFFF',
};

// The tints of pills, notices and dialog icons. `color` is a key of `colors`.
export const tones = {
  accent: { color: 'accent', backgroundColor: colors.accentTint },
  danger: { color: 'danger', backgroundColor: colors.dangerTint },
  success: { color: 'success', backgroundColor: colors.successTint },
  neutral: { color: 'textSecondary', backgroundColor: colors.neutralTint },
};

export const radii = { control: 10, tile: 12, card: 16, sheet: 28, round: 999 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 };

export const sizes = { touchTarget: 44, button: 52, maxContentWidth: 640 };

export const typography = {
  title: { fontSize: 32, fontWeight: '700' },
  headline: { fontSize: 26, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '700' },
  subheading: { fontSize: 18, fontWeight: '700' },
  bodyStrong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16 },
  label: { fontSize: 14, fontWeight: '700' },
  secondary: { fontSize: 14, color: colors.textSecondary },
  caption: { fontSize: 12, color: colors.textSecondary },
};
