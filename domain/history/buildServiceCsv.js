import Papa from 'papaparse';
import { convertFromKm } from '../distance';
import { getDecimalSeparator } from '../input/parseDecimal';
import { sortNewestFirst } from './odometer';
import { getServiceCurrency } from './serviceCosts';

// Without it, Excel reads UTF-8 as the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

// Papa's default pattern misses multi-line text, and would turn a negative cost into text.
const FORMULA_PATTERN = /^(?!-\d+[.,]\d+$)\s*[=+\-@]/;

/** Returns the bike's service history as CSV, oldest first, with the separators of `locale`. */
export function buildServiceCsv({ bike, services, documents }, { t, locale, unit }) {
  const decimalSeparator = getDecimalSeparator(locale);
  // Swiss German has a decimal point, but separates lists with a semicolon too.
  const delimiter = decimalSeparator === ',' || locale.startsWith('de') ? ';' : ',';
  const localizeDecimal = (value) => String(value).replace('.', decimalSeparator);
  const formatDistance = (distanceKm) =>
    localizeDecimal(Number(convertFromKm(distanceKm, unit).toFixed(2)));
  const titlesById = new Map(documents.map((document) => [document.id, document.title]));

  const fields = [
    t('history.fields.date'),
    t('history.fields.type'),
    `${t('history.fields.odometerKm')} (${unit})`,
    t('history.fields.workshop'),
    t('history.fields.cost'),
    t('forms.currency'),
    t('history.fields.notes'),
    t('history.fields.documentId'),
  ];
  const data = sortNewestFirst(services)
    .reverse()
    .map((service) => [
      service.date,
      t(`common.serviceTypes.${service.type}`),
      service.odometerKm === null ? null : formatDistance(service.odometerKm),
      service.workshop,
      service.cost === null ? null : localizeDecimal(service.cost.toFixed(2)),
      service.cost === null ? null : getServiceCurrency(service, bike),
      service.notes,
      titlesById.get(service.documentId),
    ]);
  return (
    BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { delimiter, escapeFormulae: FORMULA_PATTERN })
  );
}
