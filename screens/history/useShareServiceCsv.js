import { useTranslation } from 'react-i18next';
import { useLocale, useSettings } from '../../context/SettingsContext';
import { buildFileName } from '../../domain/fileNames';
import { buildServiceCsv } from '../../domain/history/buildServiceCsv';
import { useShareText } from '../../services/sharing.service';

/** Returns a function that shares `{ bike, services, documents }` as a CSV file. */
export function useShareServiceCsv() {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { unit } = useSettings();
  const shareText = useShareText();

  return (records) =>
    shareText.mutate({
      text: buildServiceCsv(records, { t, locale, unit }),
      fileName: buildFileName([records.bike.name, t('history.csv.fileName')], 'csv'),
      mimeType: 'text/csv',
    });
}
