const EBIKE_FIELDS = ['batterySerial', 'motor', 'keyNumber', 'batteryCapacityWh'];
const SALE_FIELDS = ['saleDate', 'salePrice'];

export const NEW_BIKE = { kind: 'bike', status: 'active' };

export const defineBikeRules = (rule) => ({
  name: rule.text({ isRequired: true }),
  kind: rule.selection(),
  brand: rule.text(),
  model: rule.text(),
  year: rule.integer({ min: 0, max: 99_999 }),
  colour: rule.text(),
  frameNumber: rule.text(),
  purchaseDate: rule.date(),
  purchasePrice: rule.amount(),
  currency: rule.selection(),
  seller: rule.text(),
  batterySerial: rule.text(),
  motor: rule.text(),
  keyNumber: rule.text(),
  frameSize: rule.text(),
  wheelSize: rule.text(),
  marks: rule.longText(),
  registrationNumber: rule.text(),
  lock: rule.text(),
  batteryCapacityWh: rule.integer({ min: 0, max: 100_000 }),
  keyCount: rule.integer({ min: 0, max: 100 }),
  customFields: rule.list({
    label: rule.text({ isRequired: true }),
    value: rule.text({ isRequired: true }),
  }),
  status: rule.selection(),
  saleDate: rule.date(),
  salePrice: rule.amount(),
  saleCurrency: rule.selection(),
});

/** Until there is a `salePrice`, its currency keeps following that of the purchase. */
export const clearUnusedSaleCurrency = (values) =>
  values.salePrice === null ? { ...values, saleCurrency: null } : values;

const hasAnyInput = (inputs, fields) => fields.some((field) => inputs[field] !== '');

// A filled field is never hidden: its value would be saved unseen, or its error block Save unseen.
export const shouldShowEbikeFields = (inputs) =>
  inputs.kind === 'ebike' || hasAnyInput(inputs, EBIKE_FIELDS);

export const shouldShowSaleFields = (inputs) =>
  inputs.status === 'sold' || hasAnyInput(inputs, SALE_FIELDS);
