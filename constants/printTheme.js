import { colors } from './theme';

// The app's navy and amber, on white paper.
export const printColors = {
  paper: colors.paper,
  navy: colors.navy,
  navyLight: colors.navyLight,
  accent: colors.accent,
  text: '#14212B',
  textSecondary: '#55636F',
  textOnNavy: '#B9CAD8',
  line: '#D9E0E6',
  tint: '#F1F4F7',
  previewBackground: colors.page,
};
