// Each function takes the result of listNoteFields.
import { encodeInputError } from '../input/formRules';

export function defineNoteRules(fields, rule) {
  const rulesByType = { date: rule.date(), longText: rule.longText() };
  return Object.fromEntries(fields.map(({ key, type }) => [key, rulesByType[type] ?? rule.text()]));
}

export const toFormRecord = (fields) =>
  Object.fromEntries(fields.map(({ key, value }) => [key, value || null]));

export function checkNoteValues(fields, values, context) {
  if (Object.values(values).some((value) => value !== null)) return;
  context.addIssue({
    code: 'custom',
    path: [fields[0].key],
    message: encodeInputError('notes.errors.empty'),
  });
}

/** Returns the `{ fields, validUntil }` to store for the parsed form `values`. */
export function toNoteContent(fields, values) {
  const filledFields = fields.filter((field) => 'fieldKey' in field && values[field.key] !== null);
  return {
    fields: Object.fromEntries(filledFields.map(({ key, fieldKey }) => [fieldKey, values[key]])),
    validUntil: values.validUntil ?? null,
  };
}
