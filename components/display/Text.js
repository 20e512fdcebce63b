import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, typography } from '../../constants/theme';

/** `variant` is a key of the theme's typography; `color` is a key of its colors. */
export function Text({ variant = 'body', color, style, ...textProps }) {
  return (
    <NativeText
      style={[styles.base, styles[variant], color && { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { color: colors.text, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  ...typography,
});
