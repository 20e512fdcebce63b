import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/SettingsContext';

/** Returns a function that translates `messageKey` for `reading`, or returns undefined without one. */
export function useReadingText() {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatters();
  return (messageKey, reading) =>
    reading &&
    t(messageKey, { distance: formatDistance(reading.odometerKm), date: formatDate(reading.date) });
}
