import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/display/Text';
import { colors, radii, spacing } from '../../constants/theme';
import { TimelineRail } from './TimelineRail';

/** The heading of a year, or of the undated entries if `year` is null. */
export function TimelineYear({ year, ...railProps }) {
  const { t } = useTranslation();
  const marker = <View style={[styles.marker, year === null && styles.undatedMarker]} />;
  return (
    <TimelineRail marker={marker} {...railProps}>
      <Text variant="subheading" role="heading" aria-level={2} style={styles.heading}>
        {year ?? t('timeline.undated')}
      </Text>
    </TimelineRail>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  undatedMarker: { backgroundColor: colors.textSecondary },
  heading: { paddingVertical: spacing.sm },
});
