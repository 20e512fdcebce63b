import { foldText, foldTextWithDigraphs } from '../../text';
import { sumWeights } from '../confidence';
import {
  findCellAbove,
  findCellBelow,
  getTextConfidence,
  listColumnCells,
} from '../layout/rowLookup';
import { clamp, getMedian, maxBy } from '../../statistics';
import { findNames, getNameKey } from './findNames';
import {
  BOILERPLATE_PATTERN,
  CONTACT_PATTERN,
  CUSTOMER_LABEL_PATTERN,
  INTRODUCTION_PATTERN,
  LEGAL_FORM_PATTERN,
  POSTCODE_PATTERN,
  SELLER_LABEL_PATTERN,
  STREET_PATTERN,
  THIRD_PARTY_PATTERN,
  TRADE_PATTERN,
} from './vocabulary';

const WEIGHTS = {
  // Wording
  hasLegalForm: 3.2,
  namesTrade: 1,
  matchesDomain: 2,
  isRepeated: 1,
  isIntroduced: 1.5,
  isAddress: -5,
  isContact: -5,
  isBoilerplate: -5,
  isThirdParty: -3,
  hasFigures: -3,
  isSentence: -2.5,
  isFragment: -2.5,
  startsInLowerCase: -1.2,
  illegibility: -4,
  // Layout
  isLabelledSeller: 7,
  isSenderLine: 2.5,
  isWrapped: 1.4,
  closenessToTop: 3,
  printSize: 1,
  headsAddress: 1,
  headsContacts: 0.7,
  isCustomer: -7,
  isPricedItem: -4,
};

// The seller is named in the letterhead or the footer, so the middle of a long text is skipped.
const HEADER_ROW_COUNT = 80;
const FOOTER_ROW_COUNT = 25;
const TOP_DECAY = 0.7;
const LEGIBLE_CONFIDENCE = 0.75;
const MIN_KEY_LENGTH = 4;
const VARIANT_WEIGHT = -2;
const MAX_SMUDGE_LEGIBILITY = 0.7;
const MAX_DOMAIN_COUNT = 20;
const MIN_SCORE = -1;
const DOMAIN_PATTERN =
  /(?:www\. ?|@|\/\/)([a-z0-9-]{3,40})|\b([a-z0-9-]{3,40})\.(?:com|de|at|ch|co|net|org|eu)\b/g;

const isAddress = (text) => STREET_PATTERN.test(text) || POSTCODE_PATTERN.test(text);

const hasPrice = (row) => /\d[.,]\d\d(?![.\d])/.test(row.text.replace(/\d\d\.\d\d\.\d\d/g, ''));

const isSameCell = (left, right) => left.row === right.row && left.start === right.start;

function overlapsKey(left, right) {
  const [shorter, longer] = left.length < right.length ? [left, right] : [right, left];
  return shorter.length >= MIN_KEY_LENGTH && longer.includes(shorter);
}

function describeWording({ name, key, cell }) {
  const foldedName = foldText(name);
  const words = name.split(' ');
  const hasLegalForm = LEGAL_FORM_PATTERN.test(name) && key !== '';
  return {
    hasLegalForm,
    namesTrade: TRADE_PATTERN.test(foldedName),
    isIntroduced: INTRODUCTION_PATTERN.test(cell.text),
    isAddress: !hasLegalForm && isAddress(name),
    isContact: CONTACT_PATTERN.test(foldedName),
    isBoilerplate:
      name.includes(':') ||
      cell.text.endsWith(':') ||
      (!hasLegalForm && BOILERPLATE_PATTERN.test(foldedName)),
    isThirdParty: THIRD_PARTY_PATTERN.test(foldedName),
    hasFigures: /\d{4}|\d[.,:/]\d/.test(name) || hasPrice(cell.row),
    isSentence: words.filter((word) => /^[a-zäöü]{2}/.test(word)).length > 2,
    startsInLowerCase: /^[a-zäöü]/.test(name),
    isFragment: key.length < 3 || !/[A-ZÄÖÜ]{3}|[A-Za-zÀ-ž]{4}/.test(name),
    illegibility: Math.max(0, 1 - getTextConfidence(cell) / LEGIBLE_CONFIDENCE),
  };
}

function describeLayout({ cell, firstCell, isSenderLine }, { senderCells, typicalHeight }) {
  const cellsAbove = listColumnCells(firstCell, findCellAbove, 3);
  const cellsBelow = listColumnCells(cell, findCellBelow, 5);
  const cellBefore = cell.row.cells.find(({ end }) => end === cell.start - 1);
  // Between a party's label and its name there may be rows such as "Number: 123".
  const headingCell = cellsAbove.find(
    ({ text, row }) => !/nummer|number|\b(nr|no|id)\b/i.test(text) || !/\d/.test(row.text),
  );
  const labels = [cellBefore, headingCell].filter(Boolean).map(({ text }) => text);
  const isLabelledSeller =
    SELLER_LABEL_PATTERN.test(cell.text) ||
    labels.some((label) => label.replace(SELLER_LABEL_PATTERN, '') === '');
  const followsCustomerLabel = [cell, cellBefore, ...cellsAbove.slice(0, 2)].some(
    (other) => other && CUSTOMER_LABEL_PATTERN.test(foldText(other.text)),
  );
  const followsSenderLine = cellsAbove
    .slice(0, 2)
    .some((above) => senderCells.some((sender) => isSameCell(sender, above)));
  return {
    isLabelledSeller,
    isSenderLine,
    isWrapped: firstCell !== cell,
    isCustomer: !isLabelledSeller && (followsCustomerLabel || followsSenderLine),
    printSize: clamp(cell.height / typicalHeight - 1, 0, 1),
    headsAddress: cellsBelow.slice(0, 3).some(({ text }) => isAddress(text)),
    headsContacts: cellsBelow.some(({ text }) => CONTACT_PATTERN.test(foldText(text))),
  };
}

function describeMentions({ name, key, cell }, { names, domains }) {
  const spellings = [key, getNameKey(foldTextWithDigraphs(name.replace(LEGAL_FORM_PATTERN, '')))];
  return {
    isPricedItem:
      !LEGAL_FORM_PATTERN.test(name) &&
      name.includes(' ') &&
      names.some(
        (other) => other.key.endsWith(key) && other.cell !== cell && hasPrice(other.cell.row),
      ),
    matchesDomain: domains.some((domain) =>
      spellings.some((spelling) => overlapsKey(domain, spelling)),
    ),
    isRepeated:
      key.length >= MIN_KEY_LENGTH &&
      names.some(
        (other) =>
          other.firstCell.row !== cell.row &&
          other.cell.row !== cell.row &&
          other.key.startsWith(key),
      ),
  };
}

// A name or an address pushes what follows away from the top. A title hardly does, a smudge not.
function getTopDecay({ isFragment, illegibility, isBoilerplate }) {
  if (isFragment || 1 - illegibility <= MAX_SMUDGE_LEGIBILITY) return 1;
  return isBoilerplate ? Math.sqrt(TOP_DECAY) : TOP_DECAY;
}

// Spellings of the winning name, such as a logo and the legal name, do not compete with it.
function demoteVariants(candidates) {
  const best = maxBy(candidates, ({ score }) => score);
  return candidates.map((candidate) =>
    candidate !== best && overlapsKey(candidate.key, best.key)
      ? { ...candidate, score: candidate.score + VARIANT_WEIGHT }
      : candidate,
  );
}

/** Returns candidates for the seller's name. */
export function findVendors(rows, text) {
  const names = findNames(
    rows.filter(
      (_row, index) => index < HEADER_ROW_COUNT || index >= rows.length - FOOTER_ROW_COUNT,
    ),
  );
  const paper = {
    names,
    senderCells: names.filter(({ isSenderLine }) => isSenderLine).map(({ cell }) => cell),
    typicalHeight: getMedian(rows.map((row) => row.height)),
    domains: [...text.toLowerCase().matchAll(DOMAIN_PATTERN)]
      .slice(0, MAX_DOMAIN_COUNT)
      .map(([, host, bareHost]) => getNameKey(host ?? bareHost)),
  };
  let closenessToTop = 1;
  const candidates = names.map((entry) => {
    const wording = describeWording(entry);
    const evidence = {
      ...wording,
      ...describeLayout(entry, paper),
      ...describeMentions(entry, paper),
      closenessToTop,
    };

    closenessToTop *= getTopDecay(wording);
    return {
      value: entry.name,
      key: entry.key,
      score: sumWeights(evidence, WEIGHTS),
      line: entry.cell.row.text,
      textConfidence: getTextConfidence(entry.cell),
    };
  });
  return demoteVariants(candidates).filter(({ score }) => score >= MIN_SCORE);
}
