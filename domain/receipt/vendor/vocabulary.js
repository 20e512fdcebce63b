// Word classes that tell a business name from the other lines of a letterhead. Except for the legal
// forms and addresses, they match text after foldText.
import { matchAny } from '../labels';

const LEGAL_FORMS = matchAny(
  /g?GmbH|GMBH|mbH|UG|AG|KG|[Oo]HG|GbR|e\. ?(?:K|Kfm|Kfr|V|U)|eG/,
  /Ltd|LTD|Limited|LIMITED|LLC|LLP|PLC|plc|PLT|Inc|INC|Corp|CORP|Corporation|Pty|Pte/,
  /SDN|Sdn|B[Hh][Dd]|BERHAD|Berhad|S\/B|SB/,
  /B\.V|BV|N\.V|S\.A|SARL|S\.[àa] ?r\.l|SAS|S\.r\.l|ApS|A\/S/,
).source;

const MISREAD_LEGAL_FORMS = [
  [/\b[GC6](?:[a-z]|rn)[bo][HMh]\b/, 'GmbH'],
  [/ L[il1]d\b(?=\.?$)/, ' Ltd'],
  [/\b[S58](?:[DO0][A-Z]|[A-Z]N)(\.?),? ?(?:[BE38][A-Z][DO0]|BH[A-Z])\b/, 'SDN$1 BHD'],
  [/\bS[a-z]{1,2}[nı](\.?),? ?[BE]h[a-z]\b/, 'Sdn$1 Bhd'],
];

export const repairLegalForms = (text) =>
  MISREAD_LEGAL_FORMS.reduce(
    (repairedText, replacement) => repairedText.replace(...replacement),
    text,
  );

/** Matches a run of legal forms, such as " GmbH & Co. KG" or " Pty Ltd.". */
export const LEGAL_FORM_PATTERN = new RegExp(
  `(?:(?:^|[ ,.)]{1,3})(?:${LEGAL_FORMS})(?![A-Za-zäöü-])\\.?(?: ?[&+] ?C[Oo]\\b\\.?)?)+`,
);

export const TRADE_PATTERN = matchAny(
  /bike|cycl|velo|\brad|rad\b|rader|pedal|wheel|sport|werkstatt|workshop/,
  /shop|store|\bmart\b|markt|market|laden|handel|haus\b|cent(er|re)\b|trading|enterprise|retail/,
  /hardware|supplies|services|restaurant|restoran|cafe|bakery|backerei|pharmacy|apotheke|company/,
);

export const STREET_PATTERN = matchAny(
  /(str|strasse|straße|weg|platz|allee|gasse|ring|damm|ufer|chaussee)\b\.? ?\d/i,
  /^(am|an der|im|auf dem|zum) \D{3,25} \d/i,
  /\d.{0,30}\b(street|st|road|rd|avenue|ave|lane|ln|drive|blvd|way|square|highway|hwy)\b/i,
  /\b(jalan|jln|lorong|taman|floor|suite|postfach|p\.? ?o\.? box)\b|^(no|lot|unit|level)\b\W{0,2}\w?\d/i,
);

export const POSTCODE_PATTERN =
  /\b\d{4,5},? ?[A-ZÄÖÜ][A-Za-zäöü]{2}|\b[A-Z]{2,3} \d{4,5}\b|\b[A-Z]{1,2}\d\w? \d[A-Z]{2}\b/;

export const CONTACT_PATTERN = matchAny(
  /\b(tel|telefon|fon|phone|fax|e-?mail|www|https?|iban|bic|swift|hr[ab]|abn)\b|\w@\w|[. ]com\b/,
  /\b(ust|uid|vat|gst|reg|steuer-?n\w+)\b|\b(co|company)\W{1,2}no\b/,
);

export const BOILERPLATE_PATTERN = matchAny(
  /\b(invoice|receipt|bill|order|copy|date|time|page|total|subtotal|cash|cashier|table|qty|tax)\b/,
  /\b(thanks?|welcome|please|description|amount|price|number|customer|terms|open|hours|your|you)\b/,
  /rechnung|quittung|beleg|kassenbon|kaufvertrag|lieferschein|datum|nummer|summe|betrag|zeiten/,
  /\b(seite|danke?|willkommen|bitte|kunde|menge|gesamt|artikel|bezeichnung|preis|ihre?|wir|sie|uhr|eur|nr|inh|inhaber\w*)\b|geschaftsf/,
);

export const THIRD_PARTY_PATTERN =
  /bank\b|sparkasse|amtsgericht|paypal|payment|leasing|versicherung|insurance|powered by|hersteller/;

export const SELLER_LABEL_PATTERN =
  /^(verk[aä]ufer(in)?|lieferant|rechnungssteller|h[aä]ndler|seller|vendor|supplier|merchant|(bill |invoice )?from|service provider)( ?[(/][^:]{0,25})? ?(:|$)|^(sold by|verkauft (von|durch)) ?:?/i;

export const CUSTOMER_LABEL_PATTERN = matchAny(
  /^(bill(ed)?|ship(ped)?|sold|deliver(ed)?|invoiced?|issued) to\b|^(billing|shipping|delivery) address/,
  /^(customer|client|buyer|kunde|kundin|to|an|firma)( name| details)? ?(:(?! ?\d)|$)|^(attn|herrn?|frau|familie|mrs|ms)\b/,
  /^(kaufer|auftraggeber|besteller|leasingnehmer)|empfanger|(rechnungs|liefer)(adresse|anschrift)/,
);

/** Matches the words that introduce the seller's name within a sentence. */
export const INTRODUCTION_PATTERN =
  /^.{0,30}?\b(welcome to|(shopping|dining) (at|with)|for (choosing|visiting)|willkommen (bei|im)|einkauf (bei|im)) (?!(us|uns|the|our)\b)/i;
