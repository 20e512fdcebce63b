import { extractSuggestions } from '../../../domain/receipt/extractSuggestions';
import { convertToBoxes } from './convertToBoxes';
import { findUprightLines } from './findUprightLines';
import { convertToGray } from './image/grayImage';
import { poolSuggestions } from './poolSuggestions';
import { areInAgreement, voteOnReadings } from './readings';
import { fitStylesToFont } from './readingStyles';
import { selectDoubtfulLines } from './selectDoubtfulLines';

// A name is best settled word by word. For these fields, syntax and arithmetic judge better.
const POOLED_FIELDS = ['date', 'amount', 'frameNumber'];
// A corrected line can bring another candidate to the top, which then needs its own second look.
const REREADING_ROUND_COUNT = 2;
const LAYOUT_PROGRESS = 0.15;
const FIRST_READING_PROGRESS = 0.7;

const isPooled = ({ field }) => POOLED_FIELDS.includes(field);

async function rereadLine(readLine, styles, lineReader) {
  for (const style of styles.slice(1)) {
    readLine.readings.push(await lineReader.readLine(readLine.line, style));
    if (areInAgreement(readLine.readings)) break;
  }
  readLine.words = voteOnReadings(readLine.readings);
}

/** Reads RGBA `pixels` (`{ width, height, data }`) and resolves to OcrSuggestion[]. */
export async function recognizeImage(pixels, { lineReader, today, prefersMonthFirst, onProgress }) {
  const layout = await findUprightLines(convertToGray(pixels), lineReader);
  if (!layout) return [];
  const { lines, angle, samples } = layout;
  const styles = fitStylesToFont(samples);
  const readLines = [];
  for (const line of lines) {
    onProgress?.(LAYOUT_PROGRESS + (FIRST_READING_PROGRESS * readLines.length) / lines.length);
    const words = await lineReader.readLine(line, styles[0]);
    readLines.push({ line, words, readings: [words] });
  }

  function extractFrom(selectWords) {
    const boxes = readLines.flatMap((readLine) =>
      convertToBoxes(readLine.line, selectWords(readLine), angle),
    );
    return extractSuggestions([boxes], { today, prefersMonthFirst });
  }

  let suggestions = extractFrom(({ words }) => words);
  for (let round = 0; round < REREADING_ROUND_COUNT; round++) {
    const doubtfulLines = selectDoubtfulLines(readLines, suggestions);
    if (doubtfulLines.size === 0) break;
    for (const readLine of doubtfulLines) await rereadLine(readLine, styles, lineReader);
    suggestions = extractFrom(({ words }) => words);
  }

  const disputedLines = readLines.filter(({ readings }) => readings.length > 2);
  const alternatives = styles
    .map((_style, index) => index)
    .filter((index) => disputedLines.some(({ readings }) => readings[index]))
    .map((index) => extractFrom(({ words, readings }) => readings[index] ?? words));
  onProgress?.(1);
  return [
    ...poolSuggestions(
      [suggestions, suggestions, ...alternatives].map((list) => list.filter(isPooled)),
    ),
    ...suggestions.filter((suggestion) => !isPooled(suggestion)),
  ];
}
