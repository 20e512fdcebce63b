// A rule declares one input in both directions: `toInput` turns a stored value into the field's
// content, and `createSchema(storedValue)` parses that content back. Empty text is null.
import { z } from 'zod';
import {
  MAX_AMOUNT,
  MAX_DISTANCE_KM,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '../../constants/limits';
import { convertFromKm, convertToKm } from '../distance';
import { parseAmount } from './parseAmount';
import { formatDateInput, parseDate } from './parseDate';
import { formatDecimalInput, parseDecimal } from './parseDecimal';

/** zod issues carry only a string, so the translation key and its values travel as JSON. */
export const encodeInputError = (messageKey, messageValues = {}) =>
  JSON.stringify({ messageKey, messageValues });

export const decodeInputError = (message) => JSON.parse(message);

/**
 * Builds the rule of a text input. `parse(text)` returns `{ value }`, or `{ error, errorValues }`
 * where `error` is a key under `forms.errors`.
 */
export function createTextRule({
  format,
  parse,
  isRequired = false,
  maxLength = MAX_SHORT_TEXT_LENGTH,
}) {
  const toInput = (value) => (value === null || value === undefined ? '' : format(value));

  function parseInput(text, storedValue) {
    if (text.length > maxLength) return { error: 'tooLong', errorValues: { max: maxLength } };
    const trimmedText = text.trim();
    if (trimmedText === '') return isRequired ? { error: 'required' } : { value: null };
    // Unedited text keeps the stored value, so rounding for display never alters a record.
    return trimmedText === toInput(storedValue) ? { value: storedValue } : parse(trimmedText);
  }

  const createSchema = (storedValue) =>
    z.string().transform((text, context) => {
      const { value, error, errorValues } = parseInput(text, storedValue);
      if (!error) return value;
      context.addIssue({
        code: 'custom',
        message: encodeInputError(`forms.errors.${error}`, errorValues),
      });
      return z.NEVER;
    });

  return { toInput, createSchema };
}

/** Combines `rulesByField` into the rule of a whole form, or of one row in a list. */
export function createObjectRule(rulesByField) {
  const mapRules = (mapRule) =>
    Object.fromEntries(
      Object.entries(rulesByField).map(([field, rule]) => [field, mapRule(rule, field)]),
    );
  return {
    toInput: (record) => mapRules((rule, field) => rule.toInput(record[field])),
    createSchema: (record = {}) =>
      z.object(mapRules((rule, field) => rule.createSchema(record[field]))),
  };
}

function checkRange(result, min, max) {
  const isInRange = result.error || (result.value >= min && result.value <= max);
  return isInRange ? result : { error: 'outOfRange', errorValues: { min, max } };
}

/** Returns the rule builders for one locale and distance unit. Text rules take `isRequired`. */
export function createRuleBuilders({ locale, unit }) {
  const plainText = { format: String, parse: (value) => ({ value }) };

  function parseDistance(text) {
    const maxDistance = Math.floor(convertFromKm(MAX_DISTANCE_KM, unit));
    const numberText = text.replace(new RegExp(`${unit}$`, 'i'), '');
    const result = checkRange(
      parseDecimal(numberText, { locale, maxFractionDigits: 2 }),
      0,
      maxDistance,
    );
    return result.error ? result : { value: convertToKm(result.value, unit) };
  }

  function parseInteger(text, min, max) {
    const result = parseDecimal(text, { locale, maxFractionDigits: 0 });
    return result.error ? { error: 'invalidInteger' } : checkRange(result, min, max);
  }

  return {
    text: (options) => createTextRule({ ...plainText, ...options }),
    longText: (options) =>
      createTextRule({ ...plainText, maxLength: MAX_LONG_TEXT_LENGTH, ...options }),
    date: (options) =>
      createTextRule({
        format: (date) => formatDateInput(date, locale),
        parse: (text) => parseDate(text, locale),
        ...options,
      }),
    amount: (options) =>
      createTextRule({
        format: (amount) => formatDecimalInput(amount, locale, { minimumFractionDigits: 2 }),
        parse: (text) => checkRange(parseAmount(text, locale), -MAX_AMOUNT, MAX_AMOUNT),
        ...options,
      }),
    distance: (options) =>
      createTextRule({
        format: (distanceKm) =>
          formatDecimalInput(convertFromKm(distanceKm, unit), locale, { maximumFractionDigits: 2 }),
        parse: parseDistance,
        ...options,
      }),
    integer: ({ min, max, ...options }) =>
      createTextRule({ format: String, parse: (text) => parseInteger(text, min, max), ...options }),
    // For switches, chips and pickers, whose value needs no parsing.
    selection: () => ({ toInput: (value) => value ?? null, createSchema: () => z.any() }),
    list: (rulesByField) => {
      const rowRule = createObjectRule(rulesByField);
      return {
        toInput: (rows = []) => rows.map(rowRule.toInput),
        createSchema: () => z.array(rowRule.createSchema()),
      };
    },
  };
}
