import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { Card } from '../../../components/display/Card';
import { Text } from '../../../components/display/Text';
import { SplitRow } from '../../../components/layout/SplitRow';
import { spacing } from '../../../constants/theme';
import { useFormatters, useSettings } from '../../../context/SettingsContext';
import { formatTotals, getCostRate, listServiceCosts } from '../../../domain/history/serviceCosts';
import { sumByCurrency } from '../../../domain/money';
import { TypeChart } from './TypeChart';
import { YearChart } from './YearChart';

const CHARTS = { year: YearChart, type: TypeChart };

function CostFigures({ total, otherTotals, rate }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { unit } = useSettings();
  return (
    <View accessible style={styles.figures}>
      <Text variant="secondary">{t('history.summary.total')}</Text>
      <Text variant="headline">{formatMoney(total.amount, total.currency)}</Text>
      {otherTotals.length > 0 && (
        <Text variant="bodyStrong">{`+ ${formatTotals(otherTotals, formatMoney)}`}</Text>
      )}
      {rate && (
        <Text variant="secondary">
          {t('history.summary.rate', {
            amount: formatMoney(rate.amount, total.currency),
            count: rate.distance,
            unit,
          })}
        </Text>
      )}
    </View>
  );
}

/** The total cost and its chart, in one currency at a time. */
export function CostCard({ bike, services, readings }) {
  const { t } = useTranslation();
  const { unit } = useSettings();
  const [grouping, setGrouping] = useState('year');
  const [selectedCurrency, setSelectedCurrency] = useState(null);
  const allCosts = useMemo(() => listServiceCosts(services, bike), [services, bike]);
  if (allCosts.length === 0) return null;

  const totals = sumByCurrency(allCosts);
  const total = totals.find(({ currency }) => currency === selectedCurrency) ?? totals[0];
  const costs = allCosts.filter(({ currency }) => currency === total.currency);
  const Chart = CHARTS[grouping];

  return (
    <Card variant="navy">
      <SplitRow>
        <CostFigures
          total={total}
          otherTotals={totals.filter((otherTotal) => otherTotal !== total)}
          rate={getCostRate(costs, { bike, readings, unit })}
        />
        <View style={styles.grouping}>
          <ChipGroup
            label={t('history.summary.grouping')}
            options={Object.keys(CHARTS).map((value) => ({
              value,
              label: t(`history.summary.groupings.${value}`),
            }))}
            value={grouping}
            onChange={setGrouping}
          />
        </View>
      </SplitRow>
      <Chart costs={costs} currency={total.currency} />
      {totals.length > 1 && (
        <ChipGroup
          label={t('forms.currency')}
          options={totals.map(({ currency }) => ({ value: currency, label: currency }))}
          value={total.currency}
          onChange={setSelectedCurrency}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.xs, maxWidth: '100%' },
  grouping: { alignSelf: 'flex-start', maxWidth: '100%' },
});
