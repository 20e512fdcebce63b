import { StyleSheet, View } from 'react-native';
import { InsetDivider } from '../../components/controls/MenuGroup';
import { colors, radii, spacing } from '../../constants/theme';

/** One row of an outlined card whose rows are separate items of a virtualised list. */
export function CardSegment({ isFirst, isLast, children }) {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <InsetDivider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
