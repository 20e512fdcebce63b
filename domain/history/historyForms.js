export const defineServiceRules = (rule) => ({
  type: rule.selection(),
  date: rule.date({ isRequired: true }),
  odometerKm: rule.distance(),
  cost: rule.amount(),
  currency: rule.selection(),
  workshop: rule.text(),
  notes: rule.longText(),
  documentId: rule.selection(),
});

export const defineReadingRules = (rule) => ({
  odometerKm: rule.distance({ isRequired: true }),
  date: rule.date({ isRequired: true }),
});

const SERVICE_FIELDS_BY_DOCUMENT_FIELD = {
  date: 'date',
  amount: 'cost',
  currency: 'currency',
  vendor: 'workshop',
};
const FIELD_PAIRS = Object.entries(SERVICE_FIELDS_BY_DOCUMENT_FIELD);

/** Returns the values that a service entry shares with its invoice, under the document's names. */
export const toDocumentValues = (serviceValues) =>
  Object.fromEntries(
    FIELD_PAIRS.map(([documentField, serviceField]) => [
      documentField,
      serviceValues[serviceField],
    ]),
  );

/** The inverse of toDocumentValues. Fields missing from `documentValues` are left out. */
export const toServiceValues = (documentValues) =>
  Object.fromEntries(
    FIELD_PAIRS.filter(([documentField]) => documentField in documentValues).map(
      ([documentField, serviceField]) => [serviceField, documentValues[documentField]],
    ),
  );
