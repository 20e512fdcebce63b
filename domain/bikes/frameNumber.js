const LOOK_ALIKE_DIGITS = { O: '0', I: '1', L: '1', S: '5', Z: '2', B: '8' };

/** Reduces a frame number to a key that ignores case, separators and look-alike characters. */
export const normalizeFrameNumber = (frameNumber) =>
  frameNumber
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/[OILSZB]/g, (letter) => LOOK_ALIKE_DIGITS[letter]);
