import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants/theme';
import { Text } from './Text';

/** A status label. `tone` is a key of the theme's tones. */
export function Pill({ label, tone = 'accent' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderRadius: radii.card,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { fontWeight: '700' },
});
