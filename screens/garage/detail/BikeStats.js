import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { MenuRow } from '../../../components/controls/MenuRow';
import { StatTiles } from '../../../components/display/StatTiles';
import { useFormatters } from '../../../context/SettingsContext';
import { formatTotals, sumServiceCosts } from '../../../domain/history/serviceCosts';
import { useReadings, useServices } from '../../../services/history.service';
import { ReadingDialog } from '../../history/odometer/ReadingDialog';

export function BikeStats({ bike }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatRoundedMoney } = useFormatters();
  const readings = useReadings(bike.id);
  const totals = sumServiceCosts(useServices(bike.id) ?? [], bike);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openReadings() {
    setIsDialogOpen(false);
    navigation.navigate('Readings', { bikeId: bike.id });
  }

  const tiles = [
    {
      label: t('bike.fields.odometerKm'),
      value: bike.odometerKm === null ? null : formatDistance(bike.odometerKm),
      onPress: () => setIsDialogOpen(true),
    },
    {
      label: t('bike.stats.purchase'),
      value:
        bike.purchasePrice === null ? null : formatRoundedMoney(bike.purchasePrice, bike.currency),
      onPress: () =>
        navigation.navigate('BikeEditor', { bikeId: bike.id, focusField: 'purchasePrice' }),
    },
    {
      label: t('bike.stats.service'),
      value: totals.length === 0 ? null : formatTotals(totals, formatRoundedMoney),
      onPress: () => navigation.navigate('ServiceHistory', { bikeId: bike.id }),
    },
  ];
  return (
    <>
      <StatTiles tiles={tiles} />
      {isDialogOpen && readings && (
        <ReadingDialog
          bikeId={bike.id}
          readings={readings}
          onDismiss={() => setIsDialogOpen(false)}
        >
          {readings.length > 0 && (
            <MenuGroup variant="plain">
              <MenuRow
                icon="list-outline"
                label={t('history.readings.showAll')}
                onPress={openReadings}
              />
            </MenuGroup>
          )}
        </ReadingDialog>
      )}
    </>
  );
}
