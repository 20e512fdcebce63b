import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { getAge } from '../../domain/parking/getAge';
import { subscribeToClock } from '../../services/clock.service';

/** Returns text such as "2 hours ago", kept current, or undefined without a `spot`. */
export function useSpotAge(spot) {
  const { t } = useTranslation();
  return useSyncExternalStore(subscribeToClock, () => {
    if (!spot) return undefined;
    const age = getAge(spot.savedAt, new Date());
    return age ? t(`parking.age.${age.unit}`, { count: age.count }) : t('parking.age.justNow');
  });
}
