import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatTiles } from '../../../components/display/StatTiles';
import { useFormatters } from '../../../context/SettingsContext';
import { countDaysBetween } from '../../../domain/dates';
import { getDistanceSince } from '../../../domain/history/odometer';
import { useToday } from '../../../services/clock.service';

const WEAR_TYPES = ['chain', 'tyres', 'brakes'];

/** The distance since the last entry of each wear part. `services` are sorted newest first. */
export function WearTiles({ bike, services }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const today = useToday();

  function formatUsage(service) {
    const distanceKm = getDistanceSince(service, bike);
    return distanceKm === null
      ? t('history.wear.days', { count: countDaysBetween(service.date, today) })
      : formatDistance(distanceKm);
  }

  function buildTile(type) {
    const label = t(`history.wear.${type}`);
    const service = services.find((entry) => entry.type === type && entry.date <= today);
    if (!service) return { label };
    return {
      label,
      value: formatUsage(service),
      onPress: () =>
        navigation.navigate('ServiceEditor', { bikeId: bike.id, serviceId: service.id }),
    };
  }

  return <StatTiles tiles={WEAR_TYPES.map(buildTile)} />;
}
