import { rankCandidates } from './confidence';

/** Returns frame number suggestions from the text of a photo of the frame's stamp or sticker. */
export function findStampedFrameNumbers(text) {
  const candidates = text
    .split('\n')
    .flatMap((line) =>
      (line.toUpperCase().match(/[A-Z0-9]{6,20}/g) ?? [])
        .filter((value) => /\d/.test(value))
        .map((value) => ({ value, line, score: /[A-Z]/.test(value) ? 2 : 1 })),
    );
  return rankCandidates('frameNumber', candidates);
}
