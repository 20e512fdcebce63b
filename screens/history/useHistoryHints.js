import { useTranslation } from 'react-i18next';
import { getHistoryHints } from '../../domain/history/historyHints';
import { useToday } from '../../services/clock.service';
import { useReadingText } from './useReadingText';

/** Returns field → hint text for those fields of `values` that look implausible. */
export function useHistoryHints(values, otherReadings) {
  const { t } = useTranslation();
  const getReadingText = useReadingText();
  const today = useToday();
  const { date, odometerKm, cost } = getHistoryHints(values, { today, otherReadings });
  return {
    date: date && t(`history.hints.${date.code}`),
    odometerKm:
      odometerKm && getReadingText(`history.hints.${odometerKm.code}`, odometerKm.reading),
    cost: cost && t(`history.hints.${cost.code}`),
  };
}
