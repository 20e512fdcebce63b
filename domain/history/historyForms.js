export const defineServiceRules = (rule) => ({
  type: rule.selection(),
  date: rule.date({ isRequired: true }),
  odometerKm: rule.distance(),
  cost: rule.amount(),
  currency: rule.selection(),
  workshop: rule.text(),
  notes: rule.longText(),
});

export const defineReadingRules = (rule) => ({
  odometerKm: rule.distance({ isRequired: true }),
  date: rule.date({ isRequired: true }),
});

/** Returns the service entry values that `document` holds. */
export function getValuesFromDocument({ date, amount, currency, vendor }, bike) {
  return {
    ...(date && { date }),
    ...(amount !== null && { cost: amount, currency: currency ?? bike.currency }),
    ...(vendor && { workshop: vendor }),
  };
}
