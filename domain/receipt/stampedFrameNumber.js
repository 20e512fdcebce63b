import { rankCandidates, sumWeights } from './confidence';
import { readSerialNumber, replaceLookalikes } from './frameNumber/readSerialNumber';

const MAX_TEXT_LENGTH = 5000;
const LABEL_PATTERN =
  /\b(?:(?:FRAME|RAHMEN|SERIAL|SERIEN)[ -]?(?:NUMBER|NUMMER|NO|NR)?|S\/?N)\b\W*/;
// Stickers also carry standards, alloys, ratings and the product's barcode.
const OTHER_MARKING_PATTERN =
  /\b(ISO|DIN|EN|EAN|UPC|MODELL?|ART|TEL|ALU|ALLOY)(\b|\d{4,5}\b)|\d ?(KG|KM\/H|WH|MM|PSI)\b/;

const WEIGHTS = {
  isLabelled: 3,
  hasUsualLength: 1.5,
  mixesLettersAndDigits: 1,
  fillsLine: 1.2,
  isOtherMarking: -4,
  hasLookalikes: -1,
};

function listCandidates(line) {
  const upperCaseLine = line.toUpperCase().replace(/\s+/g, ' ');
  const numberText = upperCaseLine
    .split(LABEL_PATTERN)
    .pop()
    .replace(/[^A-Z0-9/ -]/g, ' ')
    .trim();
  const words = numberText.split(/ +/);
  return [words.join(' '), ...words]
    .map(readSerialNumber)
    .filter(Boolean)
    .flatMap((printed) => [replaceLookalikes(printed), printed])
    .map((value) => {
      const evidence = {
        isLabelled: LABEL_PATTERN.test(upperCaseLine),
        hasUsualLength: value.length >= 7 && value.length <= 17,
        mixesLettersAndDigits: /[A-Z]/.test(replaceLookalikes(value)),
        fillsLine: value.length === words.join('').length,
        isOtherMarking: OTHER_MARKING_PATTERN.test(numberText),
        hasLookalikes: value !== replaceLookalikes(value),
      };
      return { value, line: line.trim(), score: sumWeights(evidence, WEIGHTS) };
    });
}

/** Returns frame number suggestions from the text of a photo of the frame's stamp or sticker. */
export function findStampedFrameNumbers(text) {
  const candidates = text.slice(0, MAX_TEXT_LENGTH).split('\n').flatMap(listCandidates);
  return rankCandidates(
    'frameNumber',
    candidates.filter(({ score }) => score > 0),
  );
}
