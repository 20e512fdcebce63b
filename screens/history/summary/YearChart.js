import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/display/Text';
import { colors, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../context/SettingsContext';
import { sumCostsByYear } from '../../../domain/history/serviceCosts';

const MAX_BAR_HEIGHT = 88;
const BAR_RADIUS = 6;

/** One column per year. Columns that do not fit scroll, starting at the latest year. */
export function YearChart({ costs, currency }) {
  const { t } = useTranslation();
  const { formatMoney, formatRoundedMoney } = useFormatters();
  const scrollViewRef = useRef(null);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="group"
      aria-label={t('history.summary.yearChart')}
      tabIndex={0}
      alwaysBounceHorizontal={false}
      indicatorStyle="white"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.scroller}
      contentContainerStyle={styles.columns}
    >
      {sumCostsByYear(costs).map(({ year, amount, ratio }) => (
        <View
          key={year}
          accessible
          role="img"
          aria-label={`${year}: ${formatMoney(amount, currency)}`}
          style={styles.column}
        >
          {amount !== 0 && <Text variant="caption">{formatRoundedMoney(amount, currency)}</Text>}
          <View
            style={[styles.bar, ratio > 0 ? { height: ratio * MAX_BAR_HEIGHT } : styles.emptyBar]}
          />
          <Text variant="caption">{year}</Text>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  columns: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.sm, paddingHorizontal: spacing.lg },
  column: { flexGrow: 1, minWidth: 40, alignItems: 'center', gap: spacing.xs },
  bar: {
    alignSelf: 'stretch',
    minHeight: spacing.xs,
    borderTopLeftRadius: BAR_RADIUS,
    borderTopRightRadius: BAR_RADIUS,
    backgroundColor: colors.accent,
  },
  emptyBar: { backgroundColor: colors.navyLight },
});
