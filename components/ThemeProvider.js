import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { MD3DarkTheme, PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../constants/theme';

const PAPER_THEME = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.navyLight,
    onPrimaryContainer: colors.text,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.line,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: { ...MD3DarkTheme.colors.elevation, level3: colors.card },
  },
};
const REDUCED_MOTION_THEME = { ...PAPER_THEME, animation: { scale: 0 } };

// Paper's default icon is announced as an unlabelled image inside its labelled button.
const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />
  ),
};

export function ThemeProvider({ children }) {
  const theme = useReducedMotion() ? REDUCED_MOTION_THEME : PAPER_THEME;
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
