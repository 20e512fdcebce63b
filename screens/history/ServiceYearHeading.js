import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/display/Text';
import { SplitRow } from '../../components/layout/SplitRow';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../context/SettingsContext';
import { formatTotals, sumServiceCosts } from '../../domain/history/serviceCosts';

export function ServiceYearHeading({ bike, year, services }) {
  const { formatMoney } = useFormatters();
  return (
    <View style={styles.heading}>
      <SplitRow>
        <Text variant="subheading" role="heading" aria-level={2}>
          {year}
        </Text>
        <Text variant="secondary">
          {formatTotals(sumServiceCosts(services, bike), formatMoney)}
        </Text>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md, paddingRight: spacing.lg },
});
