import { useTranslation } from 'react-i18next';
import { getBikeHints } from '../../domain/bikes/bikeHints';
import { useBikes } from '../../services/bikes.service';
import { useToday } from '../../services/clock.service';

/** Returns field → hint text for those fields of `values` that look implausible. */
export function useBikeHints(bikeId, values) {
  const { t } = useTranslation();
  const today = useToday();
  const otherBikes = (useBikes() ?? []).filter((bike) => bike.id !== bikeId);
  return Object.fromEntries(
    Object.entries(getBikeHints(values, { today, otherBikes }))
      .filter(([, hint]) => hint)
      .map(([field, hint]) => [field, t(`bike.hints.${hint.code}`, hint.values)]),
  );
}
