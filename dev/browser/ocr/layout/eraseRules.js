// Scans one row or column. `step` moves along it and `sideStep` across it.
function eraseThinRuns(
  source,
  target,
  { start, step, sideStep, length },
  { minLength, maxThickness },
) {
  const reach = maxThickness * sideStep;
  let runLength = 0;
  for (let position = 0, index = start; position <= length; position++, index += step) {
    // A run survives a sidestep of one pixel, because perspective slants the rules.
    const continuesRun =
      source[index] || (runLength > 0 && (source[index - sideStep] || source[index + sideStep]));
    if (position < length && continuesRun) {
      runLength++;
      continue;
    }
    for (let offset = runLength >= minLength ? runLength : 0; offset > 0; offset--) {
      const pixel = index - offset * step;
      if (!source[pixel - reach] && !source[pixel + reach]) target[pixel] = 0;
    }
    runLength = 0;
  }
}

/** Removes underlines and table borders, which would join the letters that they touch. */
export function eraseRules({ width, height, data: source }, ruleSize) {
  const data = source.slice();
  for (let y = 1; y < height - 1; y++) {
    eraseThinRuns(
      source,
      data,
      { start: y * width, step: 1, sideStep: width, length: width - 1 },
      ruleSize,
    );
  }
  for (let x = 1; x < width - 1; x++) {
    eraseThinRuns(
      source,
      data,
      { start: x, step: width, sideStep: 1, length: height - 1 },
      ruleSize,
    );
  }
  return { width, height, data };
}
