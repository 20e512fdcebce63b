import { maxBy, sum } from '../../../domain/receipt/statistics';
import { separateInk } from './image/ink';
import { findTextDirections } from './layout/findTextDirections';
import { findTextLinesAtOwnHeight } from './layout/findTextLines';
import { addLightLines } from './layout/addLightLines';
import { READING_STYLES } from './readings';

const PROBE_LINE_COUNT = 6;
// In multiples of the line's height.
const MAX_PROBE_WIDTH = 12;
const MIN_WORD_CONFIDENCE = 0.5;
// Counts of legible characters: enough to stop probing, and too few to be text.
const CONVINCING_LEGIBILITY = 14;
const MIN_LEGIBILITY = 1;

const turnAround = (region) => ({ ...region, angle: region.angle + Math.PI });

// Digits are left out of the early exit, since 0, 6, 8 and 9 are legible upside down too.
const measureLegibility = (words) =>
  sum(
    words
      .filter(({ text, confidence }) => confidence >= MIN_WORD_CONFIDENCE && /\w{3}/.test(text))
      .map(
        ({ text, confidence }) =>
          text.replace(/[^a-z2-57]|[nouszxhil]/gi, '').length * confidence ** 4 * 2,
      ),
  );

async function probeLines(lines, lineReader) {
  let legibility = 0;
  const step = Math.max(1, Math.floor(lines.length / 2 / PROBE_LINE_COUNT));
  for (const line of lines
    .filter((_line, index) => index % step === 0)
    .slice(0, PROBE_LINE_COUNT)) {
    const sample = { ...line, width: Math.min(line.width, MAX_PROBE_WIDTH * line.height) };
    legibility += measureLegibility(await lineReader.readLine(sample, READING_STYLES[0]));
    if (legibility >= CONVINCING_LEGIBILITY) break;
  }
  return legibility;
}

function* listOrientations(ink) {
  for (const textArea of findTextDirections(ink)) {
    for (const area of [textArea, turnAround(textArea)]) {
      yield { textArea: area, lines: findTextLinesAtOwnHeight(ink, area) };
    }
  }
}

/**
 * Finds the lines of print in a gray image, and the `angle` at which they read upright, by reading
 * a few samples in each orientation. Resolves to no lines if none of them is legible.
 */
export async function findUprightLines(gray, lineReader) {
  const { darkInk, lightInk } = separateInk(gray);
  const orientations = [];
  for (const orientation of listOrientations(darkInk)) {
    const legibility = await probeLines(orientation.lines, lineReader);
    orientations.push({ ...orientation, legibility });
    if (legibility >= CONVINCING_LEGIBILITY) break;
  }
  const best = maxBy(orientations, ({ legibility }) => legibility);
  if (!best || best.legibility < MIN_LEGIBILITY) return { lines: [], angle: 0 };
  return {
    lines: addLightLines(best.lines, { gray, lightInk, textArea: best.textArea }),
    angle: best.textArea.angle,
  };
}
