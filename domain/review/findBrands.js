import { BRANDS } from '../../constants/brands';
import { sumBy } from '../collections';
import { rankCandidates } from '../receipt/confidence';
import { foldText, foldTextWithDigraphs } from '../text';

// Many brands are also words or surnames (Time, Union, Fischer), so the line must be about a bike.
const LINE_SCORES = [
  { pattern: /bike|bicycle|rad\b|pedelec|\bmtb\b|gravel|trekking|hybrid|\b\d{2} ?cm\b/i, score: 1 },
  { pattern: /\d[.,' ]?\d{2,3}[.,]\d{2}\b(?!\.\d)/, score: 1.5 },
  { pattern: /\b(marke|hersteller|fabrikat|brand|make)\b/i, score: 3 },
];

const toPaddedWords = (foldedText) => ` ${foldedText.replace(/[^a-z0-9]+/g, ' ').trim()} `;

const scoreLine = (line) =>
  sumBy(LINE_SCORES, ({ pattern, score }) => (pattern.test(line) ? score : 0));

/** Returns `brand` suggestions from the whole text of an invoice. */
export function findBrands(text) {
  const spellingsByBrand = BRANDS.map((brand) => [
    brand,
    [foldText(brand), foldTextWithDigraphs(brand)].map(toPaddedWords),
  ]);
  const candidates = text.split('\n').flatMap((line) => {
    const score = scoreLine(line);
    if (score === 0) return [];
    const words = toPaddedWords(foldText(line));
    return spellingsByBrand
      .filter(([, spellings]) => spellings.some((spelling) => words.includes(spelling)))
      .map(([brand]) => ({ value: brand, score, line }));
  });
  return rankCandidates('brand', candidates);
}
