import { foldText } from '../../text';
import { joinSpacedLetters } from '../labels';
import { findCellAbove } from '../layout/rowLookup';
import {
  INTRODUCTION_PATTERN,
  LEGAL_FORM_PATTERN,
  POSTCODE_PATTERN,
  repairLegalForms,
  SELLER_LABEL_PATTERN,
  STREET_PATTERN,
} from './vocabulary';

const MAX_NAME_LENGTH = 70;
const MAX_ORNAMENT_CONFIDENCE = 0.6;
const PART_SEPARATOR_PATTERN = / ?[·•|»«] ?| [-–—*+:] (?=.*\d\d)|, (?=.*\d)/;
const REGISTRATION_NUMBER_PATTERN = / ?([({][^)]*\d{4}| [A-Z]{0,3}\d{6}).*$/;
const TRAILING_TITLE_PATTERN = /^(\S+ \S+.*?) (tax )?(invoice|receipt|rechnung|quittung)$/i;
const CONTINUATION_PATTERN = /^(&|and |und |\(\w{1,8}\)|co\b)/i;
const GENERIC_NAME_PATTERN =
  /^(trading|enterprises?|marketing|holdings?|group|services|handels|vertriebs|company)?$/;

/** Reduces a name to the letters and digits that identify it, without its legal form. */
export const getNameKey = (name) =>
  foldText(name.replace(LEGAL_FORM_PATTERN, '')).replace(/[^a-z0-9]/g, '');

function cutAfterLegalForm(text) {
  const legalForm = text.match(LEGAL_FORM_PATTERN);
  return legalForm ? text.slice(0, legalForm.index + legalForm[0].length) : text;
}

// The dots between the parts of a return address are often too small to be recognised.
function cutBeforeStreet(text) {
  const [, name, remainder] = text.match(/^([A-Za-z&']+(?: [A-Za-z&']+)+) (\d+ [A-Z].*)/) ?? [];
  return name && STREET_PATTERN.test(remainder) ? name : text;
}

function cleanName(text) {
  const [firstPart] = cutAfterLegalForm(repairLegalForms(joinSpacedLetters(text)))
    .replace(SELLER_LABEL_PATTERN, '')
    .replace(INTRODUCTION_PATTERN, '')
    .replace(/^[^A-Za-z0-9À-ž]+/, '')
    .split(PART_SEPARATOR_PATTERN);
  return cutBeforeStreet(firstPart)
    .replace(REGISTRATION_NUMBER_PATTERN, '')
    .replace(TRAILING_TITLE_PATTERN, '$1')
    .replace(/[^A-Za-z0-9À-ž.)]{1,20}$/, '');
}

// A logo or a row of stars beside the name is read as a short word with little confidence.
function removeOrnament({ row, start, end }) {
  const spans = row.spans.filter((span) => span.start >= start && span.end <= end);
  const isOrnament = ({ text, confidence }) =>
    confidence < MAX_ORNAMENT_CONFIDENCE && text.length <= 4 && !/^[A-Z0-9][\w/]/.test(text);
  const words = spans.filter((span) => !isOrnament(span));
  return words.length > 0 ? row.text.slice(words[0].start, words[words.length - 1].end) : '';
}

// A name wraps where one line ends in "&", or the next could not stand alone.
function findFirstLine(cell, name) {
  const above = findCellAbove(cell);
  if (!above) return null;
  const wraps =
    /(&|\band|\bund)$/i.test(above.text) ||
    CONTINUATION_PATTERN.test(cell.text) ||
    GENERIC_NAME_PATTERN.test(getNameKey(name));
  return wraps && !/\d{3}/.test(above.text + name) ? above : null;
}

function readName(cell) {
  const ownName = cleanName(removeOrnament(cell));
  if (!/[A-Za-z]{2}/.test(ownName) || ownName.length > MAX_NAME_LENGTH) return [];
  const firstLine = findFirstLine(cell, ownName);
  const name = firstLine ? cleanName(`${firstLine.text} ${cell.text}`) : ownName;
  const remainder = cell.row.text.slice(cell.start + ownName.length);
  return {
    name,
    key: getNameKey(name),
    cell,
    firstCell: firstLine ?? cell,
    // The one-line return address above the window of a letter.
    isSenderLine:
      STREET_PATTERN.test(remainder) &&
      (POSTCODE_PATTERN.test(remainder) || /\d\D+\d/.test(remainder)),
  };
}

/** Returns the text of each cell that could be a name, cut free of labels, addresses and ornament. */
export const findNames = (rows) =>
  rows.flatMap((row) => row.cells.flatMap((cell) => readName({ ...cell, row })));
