import { useTranslation } from 'react-i18next';
import { CURRENCY_CODES } from '../../constants/currencies';
import { OptionSheet } from './OptionSheet';

/** Lists the known currencies, and `value` too if a device or backup brought another one. */
export function CurrencySheet({ value, ...sheetProps }) {
  const { t } = useTranslation();
  const options = [...new Set([value, ...CURRENCY_CODES])].map((code) => ({
    value: code,
    label: CURRENCY_CODES.includes(code) ? `${code} · ${t(`currencies.${code}`)}` : code,
  }));
  return (
    <OptionSheet title={t('forms.currency')} options={options} value={value} {...sheetProps} />
  );
}
