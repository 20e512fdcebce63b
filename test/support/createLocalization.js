import { createFormatters } from '../../domain/formatters';
import { createI18n } from '../../locales/createI18n';

export const createLocalization = (locale = 'en-GB', unit = 'km') => ({
  t: createI18n(locale.slice(0, 2)).t,
  formatters: createFormatters({ locale, unit }),
});
