import { clamp, getMedian } from '../../../domain/statistics';

/**
 * Ways to draw and read a line. Each makes different mistakes, which lets a vote correct them. The
 * German model goes first: it covers English letters too, and reads till fonts better.
 */
export const READING_STYLES = [
  { language: 'deu', margin: 0.52, stretch: 1, gain: 1.1, blurRadius: 1 },
  { language: 'eng', margin: 0.45, stretch: 1.15, gain: 1.1, blurRadius: 0 },
  { language: 'deu', margin: 0.65, stretch: 1.3, gain: 1, blurRadius: 0 },
  { language: 'deu', margin: 0.3, stretch: 0.8, gain: 1.3, blurRadius: 2 },
  { language: 'eng', margin: 0.3, stretch: 0.95, gain: 1, blurRadius: 1 },
];

// The width per character, in multiples of the line's height, that the models read best.
const IDEAL_PITCH = 0.65;
const STRETCH_RANGE = [0.95, 1.3];
const MIN_WORD_LENGTH = 4;

/** Returns the styles, stretched so that the font of `samples` comes out at the ideal width. */
export function fitStylesToFont(samples) {
  const pitches = samples.flatMap(({ line, words }) =>
    words
      .filter(({ text }) => text.length >= MIN_WORD_LENGTH)
      .map(({ text, start, end }) => (end - start) / text.length / line.height),
  );
  const stretch = clamp(IDEAL_PITCH / (getMedian(pitches) ?? IDEAL_PITCH), ...STRETCH_RANGE);
  return READING_STYLES.map((style) => ({ ...style, stretch: style.stretch * stretch }));
}
