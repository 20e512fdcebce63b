import fc from 'fast-check';
import { MAX_SHORT_TEXT_LENGTH } from '../../../constants/limits';
import { createRuleBuilders, decodeInputError } from '../../../domain/input/formRules';

const kmRules = createRuleBuilders({ locale: 'de-DE', unit: 'km' });
const mileRules = createRuleBuilders({ locale: 'en-GB', unit: 'mi' });

const parseInput = (rule, text) => rule.createSchema().parse(text);
const saveUnedited = (rule, storedValue) =>
  rule.createSchema(storedValue).parse(rule.toInput(storedValue));
const getErrorKey = (rule, text) =>
  decodeInputError(rule.createSchema().safeParse(text).error.issues[0].message).messageKey;

test('text is trimmed and otherwise kept as typed', () => {
  expect(parseInput(kmRules.text(), '  ab 12-O0 ')).toBe('ab 12-O0');
});

test('an empty optional amount is null, not zero', () => {
  expect(parseInput(kmRules.amount(), ' ')).toBeNull();
});

test('a distance may carry its unit', () => {
  expect(parseInput(kmRules.distance(), '4.210 KM')).toBe(4210);
});

test('a distance in miles is stored in unrounded kilometres', () => {
  expect(parseInput(mileRules.distance(), '1,000')).toBe(1609.344);
});

test('case 13: saving in either unit never changes an unedited distance', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1e6, noNaN: true }), (distanceKm) => {
      expect(saveUnedited(mileRules.distance(), saveUnedited(kmRules.distance(), distanceKm))).toBe(
        distanceKm,
      );
    }),
  );
});

test.each([
  ['required', kmRules.date({ isRequired: true }), ''],
  ['tooLong', kmRules.text(), 'x'.repeat(MAX_SHORT_TEXT_LENGTH + 1)],
  ['outOfRange', kmRules.distance(), '-1'],
  ['invalidNumber', kmRules.distance(), '100 mi'],
  ['outOfRange', kmRules.amount(), '9'.repeat(400)],
  ['invalidInteger', kmRules.integer({ min: 0, max: 30 }), '1,5'],
  ['outOfRange', kmRules.integer({ min: 0, max: 30 }), '31'],
])('invalid input %# gives the error %s', (expectedError, rule, text) => {
  expect(getErrorKey(rule, text)).toBe(`forms.errors.${expectedError}`);
});
