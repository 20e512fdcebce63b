import { listPurchaseDocuments } from '../bikes/dossierFacts';
import { countDaysBetween } from '../dates';
import { joinParts } from '../text';

const DEFAULTS_BY_KIND = {
  full: {},
  transfer: { price: true, seller: false, keyNumber: false, privateNotes: false },
  timeline: { privateDetails: false },
};

// An undated document ranks behind one from around the purchase, and ahead of much later ones.
const UNDATED_DISTANCE_DAYS = 30;

const getDocumentOptionKey = (document) => `document:${document.id}`;

const describeOption = (key, isOnByDefault, t) => ({
  key,
  isOnByDefault,
  label: t(`exports.options.${key}.label`),
  description: t(`exports.options.${key}.description`),
});

/** The likeliest proof of the bike's own purchase first: by its amount, its date, then its category. */
function rankPurchaseDocuments({ bike, documents, services }) {
  const hasPrice = ({ amount }) => Number(amount !== null && amount === bike.purchasePrice);
  const isInvoice = ({ category }) => Number(category === 'invoice');
  const countDaysFromPurchase = ({ date }) =>
    date && bike.purchaseDate
      ? Math.abs(countDaysBetween(bike.purchaseDate, date))
      : UNDATED_DISTANCE_DAYS;
  return listPurchaseDocuments({ bike, documents, services }).sort(
    (left, right) =>
      hasPrice(right) - hasPrice(left) ||
      countDaysFromPurchase(left) - countDaysFromPurchase(right) ||
      isInvoice(right) - isInvoice(left),
  );
}

function listIncidentOptions(dossier, { t, formatters }) {
  const hasPolicy = dossier.notes.some((note) => note.kind === 'insurance');
  const documentOptions = rankPurchaseDocuments(dossier).map((document, index) => {
    const category = t(`common.documentCategories.${document.category}`);
    return {
      key: getDocumentOptionKey(document),
      isOnByDefault: index === 0,
      label: document.title || category,
      description: joinParts([category, document.date && formatters.formatDate(document.date)]),
    };
  });
  return hasPolicy ? [...documentOptions, describeOption('policy', false, t)] : documentOptions;
}

/** Lists the `{ key, label, description, isOnByDefault }` switches of one kind of report. */
export function listReportOptions(kind, dossier, context) {
  if (kind === 'report') return listIncidentOptions(dossier, context);
  return Object.entries(DEFAULTS_BY_KIND[kind]).map(([key, isOn]) =>
    describeOption(key, isOn, context.t),
  );
}

export const getDefaultOptions = (optionList) =>
  Object.fromEntries(optionList.map(({ key, isOnByDefault }) => [key, isOnByDefault]));

/** The documents whose pages `options` attaches to the report. */
export const listSelectedDocuments = (dossier, options) =>
  rankPurchaseDocuments(dossier).filter((document) => options[getDocumentOptionKey(document)]);
