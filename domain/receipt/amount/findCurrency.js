import { CURRENCY_CODES, CURRENCY_SYMBOLS } from '../../../constants/currencies';
import { groupBy } from '../../collections';
import { maxBy } from '../../statistics';

const CURRENCIES_BY_MARK = groupBy(
  CURRENCY_CODES.flatMap((code) =>
    [code, ...CURRENCY_SYMBOLS[code]].map((mark) => ({ code, mark })),
  ),
  ({ mark }) => mark.toUpperCase(),
);

// What else on the paper tells apart the currencies that share a symbol, or have none printed.
const COUNTRY_HINTS = {
  AUD: /\bABN\b|\.com\.au\b|\bPty\b/i,
  CAD: /\b(HST|PST|QST|Canada)\b|\b[A-Z]\d[A-Z] \d[A-Z]\d\b/,
  NZD: /\.co\.nz\b|New Zealand/i,
  SGD: /Singapore|\bPte\b/i,
  MYR: /\b(Sdn|Bhd)\b/i,
  DKK: /\bCVR\b|\.dk\b/,
  NOK: /\bMVA\b/,
  SEK: /\bSE\d{12}\b|\.se\b/,
  CHF: /\bCHE-?\d{3}/,
  GBP: /\.co\.uk\b|\bGB ?\d{3} ?\d{4}/,
  EUR: /\b(DE ?\d{9}|ATU ?\d{8})\b/,
};

const MARK_SEPARATOR_PATTERN = /[\s\d(),:*|[\]-]+/;

const listCodes = (mark) => CURRENCIES_BY_MARK.get(mark?.toUpperCase())?.map(({ code }) => code);

/** Returns the currency symbol or code printed directly before or after a figure, if any. */
export function findAdjacentCurrencyMark({ row, start, end }) {
  const before = row.text.slice(Math.max(0, start - 8), start).match(/([^\s\d(:]+)[\s):-]{0,3}$/);
  const after = row.text.slice(end, end + 8).match(/^ ?([^\s\d),*]+)/);
  return [before?.[1], after?.[1]].find(listCodes);
}

/** Returns a function from a figure's currency mark, if it has one, to an ISO code or undefined. */
export function createCurrencyResolver(figures, text) {
  const figureMarks = figures
    .filter((figure) => figure.hasDecimals)
    .map((figure) => figure.currencyMark)
    .filter(Boolean);
  // Away from a figure, only the exact spelling counts: "try" and "Ron" are words.
  const marks =
    figureMarks.length > 0
      ? figureMarks
      : text
          .split(MARK_SEPARATOR_PATTERN)
          .filter((word) => CURRENCIES_BY_MARK.get(word.toUpperCase())?.[0].mark === word);
  const commonMark = maxBy(groupBy(marks, (mark) => mark).values(), (group) => group.length)?.[0];
  const hintedCodes = Object.keys(COUNTRY_HINTS).filter(
    (code) => COUNTRY_HINTS[code].test(text) || new RegExp(`\\b${code}\\b`).test(text),
  );
  // A speck can be read as "£" or "$", so one mark elsewhere does not outweigh the country.
  const pageMark = marks.length > 1 || hintedCodes.length === 0 ? commonMark : undefined;
  return (mark = pageMark) => {
    const codes = listCodes(mark) ?? hintedCodes;
    return codes.find((code) => hintedCodes.includes(code)) ?? codes[0];
  };
}
