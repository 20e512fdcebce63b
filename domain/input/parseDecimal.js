import { formatIntlNumber } from '../intl';

// Each pattern captures the integer and fraction digits for one choice of decimal separator.
const PATTERNS_BY_DECIMAL_SEPARATOR = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d*))?$/,
};

export const getDecimalSeparator = (locale) => formatIntlNumber(1.5, locale).charAt(1);

/** Formats `value` for a text field: the locale's decimal separator, without grouping. */
export const formatDecimalInput = (value, locale, fractionOptions) =>
  formatIntlNumber(value, locale, { useGrouping: false, ...fractionOptions });

function normalizePunctuation(text) {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[’´`]/g, "'")
    .replace(/[−–—]/g, '-')
    .replace(/([.,])-{1,2}$/, '$1'); // "49,-" is German for 49,00.
}

function parseWithSeparator(unsignedText, decimalSeparator) {
  const match = PATTERNS_BY_DECIMAL_SEPARATOR[decimalSeparator].exec(unsignedText);
  if (!match || !/\d/.test(unsignedText)) return null;
  const [, integerPart, fractionPart = ''] = match;
  return {
    decimalSeparator,
    magnitude: Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`),
    fractionDigitCount: fractionPart.length,
  };
}

/**
 * Returns `{ value }`, or `{ error }` with 'invalidNumber', 'ambiguousNumber' or 'tooManyDecimals'.
 * Either separator is accepted; `locale` only decides text that is valid both ways, like "1.299".
 */
export function parseDecimal(text, { locale, maxFractionDigits }) {
  const normalizedText = normalizePunctuation(text);
  const isNegative = normalizedText.startsWith('-');
  const unsignedText = normalizedText.replace(/^[-+] ?/, '');
  const candidates = ['.', ',']
    .map((separator) => parseWithSeparator(unsignedText, separator))
    .filter(Boolean);
  if (candidates.length === 0) return { error: 'invalidNumber' };

  const localeSeparator = getDecimalSeparator(locale);
  const { magnitude, fractionDigitCount } =
    candidates.find((candidate) => candidate.decimalSeparator === localeSeparator) ?? candidates[0];
  if (fractionDigitCount > maxFractionDigits) {
    return { error: candidates.length > 1 ? 'ambiguousNumber' : 'tooManyDecimals' };
  }
  return { value: isNegative && magnitude > 0 ? -magnitude : magnitude };
}
