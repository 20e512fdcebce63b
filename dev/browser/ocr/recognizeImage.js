import { extractSuggestions } from '../../../domain/receipt/extractSuggestions';
import { convertToBoxes } from './convertToBoxes';
import { findUprightLines } from './findUprightLines';
import { convertToGray } from './image/grayImage';
import { poolSuggestions } from './poolSuggestions';
import { areInAgreement, voteOnReadings } from './readings';
import { fitStylesToFont } from './readingStyles';
import { selectUncertainLines } from './selectUncertainLines';

// A name is best settled word by word. For these fields, syntax and arithmetic judge better.
const POOLED_FIELDS = ['date', 'amount', 'frameNumber'];
// A corrected line can bring another candidate to the top, which then needs its own second look.
const REREADING_ROUND_COUNT = 2;
const LAYOUT_PROGRESS = 0.15;
const FIRST_READING_PROGRESS = 0.7;

const isPooled = ({ field }) => POOLED_FIELDS.includes(field);

async function rereadLine(transcript, styles, lineReader) {
  for (const style of styles.slice(1)) {
    transcript.readings.push(await lineReader.readLine(transcript.line, style));
    if (areInAgreement(transcript.readings)) break;
  }
  transcript.words = voteOnReadings(transcript.readings);
}

// A transcript holds a `line`, its `readings` so far, and the `words` that they agree on.
function readEachLine(lines, style, { lineReader, onProgress }) {
  let readCount = 0;
  return Promise.all(
    lines.map(async (line) => {
      const words = await lineReader.readLine(line, style);
      readCount++;
      onProgress?.(LAYOUT_PROGRESS + (FIRST_READING_PROGRESS * readCount) / lines.length);
      return { line, words, readings: [words] };
    }),
  );
}

/** Reads RGBA `pixels` (`{ width, height, data }`) and resolves to OcrSuggestion[]. */
export async function recognizeImage(pixels, { lineReader, today, prefersMonthFirst, onProgress }) {
  const layout = await findUprightLines(convertToGray(pixels), lineReader);
  if (!layout) return [];
  const styles = fitStylesToFont(layout.samples);
  const transcripts = await readEachLine(layout.lines, styles[0], { lineReader, onProgress });

  function extractFrom(selectWords) {
    const boxes = transcripts.flatMap((transcript) =>
      convertToBoxes(transcript.line, selectWords(transcript), layout.angle),
    );
    return extractSuggestions([boxes], { today, prefersMonthFirst });
  }

  let suggestions = extractFrom(({ words }) => words);
  for (let round = 0; round < REREADING_ROUND_COUNT; round++) {
    const uncertainLines = selectUncertainLines(transcripts, suggestions);
    if (uncertainLines.length === 0) break;
    await Promise.all(
      uncertainLines.map((transcript) => rereadLine(transcript, styles, lineReader)),
    );
    suggestions = extractFrom(({ words }) => words);
  }

  // The voted text counts twice, beside the text of each style that took part in a dispute.
  const disputedLines = transcripts.filter(({ readings }) => readings.length > 2);
  const alternatives = [...styles.keys()]
    .filter((index) => disputedLines.some(({ readings }) => readings[index]))
    .map((index) => extractFrom(({ words, readings }) => readings[index] ?? words));
  const pooledLists = [suggestions, suggestions, ...alternatives].map((list) =>
    list.filter(isPooled),
  );
  onProgress?.(1);
  return [
    ...poolSuggestions(pooledLists),
    ...suggestions.filter((suggestion) => !isPooled(suggestion)),
  ];
}
