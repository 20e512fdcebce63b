import { CURRENCY_CODES, CURRENCY_SYMBOLS } from '../../constants/currencies';
import { parseDecimal } from './parseDecimal';

// Text that is no part of a number, directly before or after it: "€ 49,90", "-Fr. 5", "5 kr.".
// A dot after a letter ends an abbreviation ("Fr.50"); after a sign it is a decimal point ("$.50").
const CURRENCY_PREFIX = /^([-−]?)\s*([a-z]+\.|[^\d\s.,\-−+]+)/i;
const CURRENCY_SUFFIX = /[^\d\s.,\-−–—]+\.?$/;

const normalizeSymbol = (symbol) => symbol.toLowerCase().replace(/\.$/, '');

function listCurrenciesWithSymbol(symbol) {
  return CURRENCY_CODES.filter((code) =>
    [code, ...CURRENCY_SYMBOLS[code]].map(normalizeSymbol).includes(normalizeSymbol(symbol)),
  );
}

function splitCurrencySymbol(text) {
  const trimmedText = text.trim();
  const prefixMatch = CURRENCY_PREFIX.exec(trimmedText);
  if (prefixMatch) {
    return { symbol: prefixMatch[2], numberText: trimmedText.replace(CURRENCY_PREFIX, '$1') };
  }
  return {
    symbol: CURRENCY_SUFFIX.exec(trimmedText)?.[0] ?? null,
    numberText: trimmedText.replace(CURRENCY_SUFFIX, ''),
  };
}

/** Like parseDecimal, but allows a known currency symbol or code beside the number. */
export function parseAmount(text, locale) {
  const { symbol, numberText } = splitCurrencySymbol(text);
  if (symbol && listCurrenciesWithSymbol(symbol).length === 0) return { error: 'invalidNumber' };
  return parseDecimal(numberText, { locale, maxFractionDigits: 2 });
}

/** Returns the currency that `text` names; `selectedCurrency` if it fits or `text` names none. */
export function resolveTypedCurrency(text, selectedCurrency) {
  const { symbol } = splitCurrencySymbol(text);
  const currencies = symbol ? listCurrenciesWithSymbol(symbol) : [];
  return currencies.includes(selectedCurrency)
    ? selectedCurrency
    : (currencies[0] ?? selectedCurrency);
}
