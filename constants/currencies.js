export const FALLBACK_CURRENCY = 'EUR';

// ISO 4217 code → the symbols that people write for it. A shared symbol resolves to the first code.
export const CURRENCY_SYMBOLS = {
  EUR: ['€', 'Euro'],
  CHF: ['Fr.', 'SFr.'],
  GBP: ['£'],
  USD: ['$', 'US$'],
  AUD: ['$', 'A$'],
  BRL: ['R$'],
  CAD: ['$', 'CA$', 'C$'],
  CNY: ['CN¥'],
  CZK: ['Kč'],
  DKK: ['kr.', 'kr'],
  HKD: ['$', 'HK$'],
  HUF: ['Ft'],
  ILS: ['₪'],
  INR: ['₹'],
  ISK: ['kr.', 'kr'],
  JPY: ['¥'],
  KRW: ['₩'],
  MXN: ['$', 'MX$'],
  MYR: ['RM'],
  NOK: ['kr'],
  NZD: ['$', 'NZ$'],
  PLN: ['zł'],
  RON: ['lei'],
  SEK: ['kr'],
  SGD: ['$', 'S$'],
  THB: ['฿'],
  TRY: ['₺'],
  TWD: ['$', 'NT$'],
  UAH: ['₴'],
  ZAR: [],
};

export const CURRENCY_CODES = Object.keys(CURRENCY_SYMBOLS);
