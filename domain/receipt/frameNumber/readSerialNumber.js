import { normalizeFrameNumber } from '../../bikes/frameNumber';

const MIN_LENGTH = 5;
const MAX_LENGTH = 22;
const MIN_DIGIT_COUNT = 3;
const IBAN_PATTERN = /^[A-Z]{2}\d{18,}$|^GB\d\d[A-Z]{4}\d{14}$/;
const VAT_ID_PATTERN = /^(DE\d{9}|ATU\d{8}|GB\d{9})$/;
const DATE_PATTERN = /^(\d\d?[/-]\d\d?[/-]\d{2,4}|\d{4}-\d\d-\d\d)$/;
// A group of a number: no word, and not the start of a price or a date.
const GROUP_PATTERN = /^[A-Za-z0-9][A-Za-z0-9/-]*(?=$|[,;.)\]|]+$)/;
const MISREAD_S_PATTERN = /([A-Z0-9])[$§]/g;
const MAX_LETTER_GROUP_LENGTH = 4;
const UNIT_PATTERN = /^(EUR|CHF|GBP|USD|STK?|PCS?|RH|CM|SIZE|GR|KEY|AKKU|ROT|RED|BLAU|BLUE)$/;

function isNumberGroup(group) {
  if (/\d/.test(group)) return !/[a-z]{5}|[A-Z][a-z]{2}|\d(cm|mm|x)$/.test(group);
  return (
    group.length <= MAX_LETTER_GROUP_LENGTH &&
    group === group.toUpperCase() &&
    !UNIT_PATTERN.test(group)
  );
}

/** Returns the serial number at the start of `text`, which may be printed in groups, or null. */
export function readSerialNumber(text) {
  const groups = [];
  for (const word of text.trim().replace(MISREAD_S_PATTERN, '$1S').split(' ', MAX_LENGTH)) {
    const group = word.match(GROUP_PATTERN)?.[0];
    if (!group || !isNumberGroup(group)) break;
    // A quantity or a size may follow a number that is complete in itself.
    if (groups[0]?.length >= 10 && /^\d{1,2}$/.test(group)) break;
    groups.push(group.toUpperCase());
    if (group !== word) break;
  }
  const serialNumber = groups.join('').replace(/[/-]+$/, '');
  const isPlausible =
    serialNumber.length >= MIN_LENGTH &&
    serialNumber.length <= MAX_LENGTH &&
    serialNumber.replace(/\D/g, '').length >= MIN_DIGIT_COUNT &&
    ![IBAN_PATTERN, VAT_ID_PATTERN, DATE_PATTERN].some((pattern) => pattern.test(serialNumber));
  return isPlausible ? serialNumber : null;
}

/** Makers avoid O and I beside digits, so there they are most likely a misread 0 and 1. */
export const replaceLookalikes = (serialNumber) =>
  serialNumber.replace(/\d[OI]+|O+(?=\d)/g, normalizeFrameNumber);

/** The other reading of a number in which an S, Z or B stands before a digit. */
export const readAsDigits = (serialNumber) =>
  replaceLookalikes(serialNumber).replace(/[SZB](?=\d)/g, normalizeFrameNumber);
