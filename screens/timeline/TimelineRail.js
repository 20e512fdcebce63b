import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';

export const RAIL_WIDTH = 36;

/** One list item: its part of the drawn line with `marker` on it, and `children` beside it. */
export function TimelineRail({ marker, hasLineAbove, hasLineBelow, children }) {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.segment, hasLineAbove && styles.line]} />
        {marker}
        <View style={[styles.segment, hasLineBelow && styles.line]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  segment: { flex: 1, width: 2 },
  line: { backgroundColor: colors.accentOutline },
  content: { flex: 1, justifyContent: 'center', paddingVertical: spacing.xs },
});
