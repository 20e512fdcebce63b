import { maxBy, sum } from '../../../domain/statistics';
import { invert } from './image/filters';
import { separateInk } from './image/ink';
import { addLightLines } from './layout/addLightLines';
import { findTextDirections } from './layout/findTextDirections';
import { findTextLinesAtOwnHeight } from './layout/findTextLines';
import { READING_STYLES } from './readingStyles';

const MAX_SAMPLE_COUNT = 6;
// In multiples of the line's height.
const MAX_SAMPLE_WIDTH = 12;
// In confidently read characters: enough to try no other orientation, and too few to be text.
const CONVINCING_LEGIBILITY = 6;
const MIN_LEGIBILITY = 0.5;
const CLEAR_LEAD_RATIO = 4;
// The other letters and digits look like some character upside down too.
const ASYMMETRIC_CHARACTER_PATTERN = /[a-gjkmp-rtvwy2-57]/gi;
const DIGIT_WEIGHT = 0.15;

const turnAround = (region) => ({ ...region, angle: region.angle + Math.PI });

const weighCharacters = (text) =>
  (text.match(ASYMMETRIC_CHARACTER_PATTERN)?.length ?? 0) +
  DIGIT_WEIGHT * text.replace(/\D/g, '').length;

const measureLegibility = (words) =>
  sum(
    words
      .filter(({ text }) => /\w{3}/.test(text))
      .map(({ text, confidence }) => weighCharacters(text) * confidence ** 4),
  );

async function readSamples(lines, lineReader) {
  const samples = [];
  let legibility = 0;
  const step = Math.ceil(lines.length / 2 / MAX_SAMPLE_COUNT);
  for (const line of lines
    .filter((_line, index) => index % step === 0)
    .slice(0, MAX_SAMPLE_COUNT)) {
    const width = Math.min(line.width, MAX_SAMPLE_WIDTH * line.height);
    const words = await lineReader.readLine({ ...line, width }, READING_STYLES[0]);
    samples.push({ line, words });
    legibility += measureLegibility(words);
    if (legibility >= CONVINCING_LEGIBILITY) break;
  }
  return { samples, legibility };
}

// Poor print never reads convincingly, but it reads far better one way up than the other.
function hasClearWinner(orientations) {
  const [best, second = Infinity] = orientations
    .map(({ legibility }) => legibility)
    .sort((left, right) => right - left);
  return (
    best >= CONVINCING_LEGIBILITY || best >= CLEAR_LEAD_RATIO * Math.max(second, MIN_LEGIBILITY)
  );
}

function* listOrientations(gray) {
  const { darkInk, lightInk } = separateInk(gray);
  for (const direction of findTextDirections(darkInk)) {
    for (const textArea of [direction, turnAround(direction)]) {
      yield { gray, lightInk, textArea, lines: findTextLinesAtOwnHeight(darkInk, textArea) };
    }
  }
}

// The negative comes last: a frame sticker or a screenshot may be all white on black.
function* listHypotheses(gray) {
  yield* listOrientations(gray);
  yield* listOrientations(invert(gray));
}

/**
 * Finds the `lines` of print in a gray image and the `angle` at which they are upright, by reading
 * a few `samples` in each orientation. Resolves to null if nothing is legible.
 */
export async function findUprightLines(gray, lineReader) {
  const orientations = [];
  for (const hypothesis of listHypotheses(gray)) {
    orientations.push({ ...hypothesis, ...(await readSamples(hypothesis.lines, lineReader)) });
    if (hasClearWinner(orientations)) break;
  }
  const best = maxBy(orientations, ({ legibility }) => legibility);
  if (!best || best.legibility < MIN_LEGIBILITY) return null;
  return {
    lines: addLightLines(best.lines, best),
    angle: best.textArea.angle,
    samples: best.samples,
  };
}
