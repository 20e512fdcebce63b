import { classifyLabel, matchAny } from '../labels';

const TAX = /\b(vat|gst|hst|pst|sst|tax|taxes|ust|mwst|mw st|tva)\b|steuer|mwst/;
const INCLUDED_TAX_PATTERN = new RegExp(
  `\\b(in[ck]l?|in[ck]lusive|including|einschl\\w*|with|mit|after)( of| ges\\w*| der)? (\\w*steuer|${TAX.source})|(${TAX.source}) inc(l|lusive)?\\b`,
);

// The first match wins, so narrower labels come before the words that they contain.
const ROLE_RULES = [
  ['change', /\bchanges?\b|ruckgeld|wechselgeld|zuruck|retourgeld|restgeld/],
  ['grandTotal', /total.* (after|incl?) (round|adj)|rounded total|total rounded|after rounding/],
  ['rounding', /\bround|rundung|\badj/],
  ['subtotal', /sub ?total|zwischen|ubertrag|positionssumme|warenwert|carried|total.* before disc/],
  ['total', /total.* (after disc|(vat|gst|tax) included)/],
  ['discount', /\bdisc|\bsav(ed?|ings?)\b|rabatt|skonto|nachlass|abschlag|erspar|gespart|coupon/],
  [
    'unrelated',
    matchAny(
      /\b([qoc]a?[til]y|time|quantity|anzahl|menge|points?|punkte|weight|gewicht|gesamtgewicht)\b/,
      /\b(uvp|rrp|msrp|monthly|month|monat\w*|mtl|leasingrate|stammkapital|capital)\b/,
    ),
  ],
  [
    'net',
    /netto|\bex[ck]l|\b(ex|before|without|pre) (vat|gst|tax)|\bohne\b|taxable|untaxed|\bht\b|\btotal net\b/,
  ],
  ['tax', TAX],
  [
    'payable',
    /\brest(betrag|zahlung|summe)?\b|\bnoch zu\b|offene?r?\b|remaining|outstanding|balance/,
  ],
  [
    'deposit',
    /anzahlung|angezahlt|bereits|vorauszahlung|gutschein|deposit|prepa|advance|voucher|gift/,
  ],
  [
    'surcharge',
    /versand|fracht|zuschlag|shipping|delivery|postage|freight|\b(tip|gratuity|serv\w* charge)\b/,
  ],
  ['payment', /\b(paid|tender\w*|received|accepted|gegeben|geg|erhalten|bezahlt)\b/],
  [
    'grandTotal',
    matchAny(
      /\b(grand|invoice|order|final) total|total (gross|invoice)|invoice amount|gross total/,
      /(gesamt|rechnungs|end|brutto) ?(betrag|summe)|endpreis|(summe|gesamt|total|betrag) brutto/,
    ),
  ],
  ['payable', /\b(due|payable|to pay|zu zahlen\w*|zahlbetrag|zahlungsbetrag)\b/],
  [
    'total',
    /\b(total|totalbetrag|summe|gesamt|gesamtpreis|kaufpreis|nett? (amt|amount))\b|purchase price/,
  ],
  [
    'payment',
    matchAny(
      /\b(cash|card|visa|master|mastercard|amex|debit|credit|eftpos|paypal|pay|payment|twint)\b/,
      /\b(bar|ec|girocard|maestro)\b|karte|zahlung/,
    ),
  ],
  ['amount', /\b(amount|amt|betrag|brutto|gross|preis von|price of)\b/],
];

/** Returns what a figure with this normalised label is, or undefined for an unknown label. */
export function classifyFigureLabel(label) {
  if (!INCLUDED_TAX_PATTERN.test(label)) return classifyLabel(label, ROLE_RULES);
  // "Total incl. VAT" is the gross total, while "incl. VAT" alone introduces the tax.
  const fallbackRole = label.includes(' inclusive of') ? 'total' : 'tax';
  const role = classifyLabel(label.replace(INCLUDED_TAX_PATTERN, ''), ROLE_RULES) ?? fallbackRole;
  return role === 'total' || role === 'amount' ? 'grandTotal' : role;
}
