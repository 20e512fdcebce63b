import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatTiles } from '../../../components/display/StatTiles';
import { useFormatters } from '../../../context/SettingsContext';

export function BikeStats({ bike }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatRoundedMoney } = useFormatters();

  const tiles = [
    {
      label: t('bike.fields.odometerKm'),
      value: bike.odometerKm === null ? null : formatDistance(bike.odometerKm),
    },
    {
      label: t('bike.stats.purchase'),
      value:
        bike.purchasePrice === null ? null : formatRoundedMoney(bike.purchasePrice, bike.currency),
      onPress: () =>
        navigation.navigate('BikeEditor', { bikeId: bike.id, focusField: 'purchasePrice' }),
    },
    { label: t('bike.stats.service'), value: null },
  ];
  return <StatTiles tiles={tiles} />;
}
