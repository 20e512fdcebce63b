import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/display/Text';
import { SplitRow } from '../../../components/layout/SplitRow';
import { colors, radii, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../context/SettingsContext';
import { sumCostsByType } from '../../../domain/history/serviceCosts';

/** One horizontal bar per service type, which leaves its name the full width. */
export function TypeChart({ costs, currency }) {
  const { t } = useTranslation();
  const { formatMoney, formatRoundedMoney } = useFormatters();

  return sumCostsByType(costs).map(({ type, amount, ratio }) => {
    const label = t(`common.serviceTypes.${type}`);
    return (
      <View
        key={type}
        accessible
        role="img"
        aria-label={`${label}: ${formatMoney(amount, currency)}`}
        style={styles.row}
      >
        <SplitRow>
          <Text variant="secondary" color="text">
            {label}
          </Text>
          <Text variant="secondary">{formatRoundedMoney(amount, currency)}</Text>
        </SplitRow>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${ratio * 100}%` }]} />
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  track: { borderRadius: radii.round, backgroundColor: colors.navyLight },
  bar: { height: spacing.sm, borderRadius: radii.round, backgroundColor: colors.accent },
});
