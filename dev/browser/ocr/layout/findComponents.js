function findRoot(run) {
  let root = run;
  while (root.parent) root = root.parent;
  if (root !== run) run.parent = root;
  return root;
}

function listRowRuns({ width, data }, y) {
  const runs = [];
  for (let x = 0, offset = y * width; x < width; x++) {
    if (data[offset + x] === 0) continue;
    const run = { y, start: x, end: x, ink: 0, parent: null, component: null };
    while (x < width && data[offset + x] > 0) run.ink += data[offset + x++];
    run.end = x;
    runs.push(run);
  }
  return runs;
}

function connectRuns(upperRuns, lowerRuns) {
  let firstIndex = 0;
  for (const run of lowerRuns) {
    while (firstIndex < upperRuns.length && upperRuns[firstIndex].end < run.start) firstIndex++;
    for (
      let index = firstIndex;
      index < upperRuns.length && upperRuns[index].start <= run.end;
      index++
    ) {
      const upperRoot = findRoot(upperRuns[index]);
      const lowerRoot = findRoot(run);
      if (upperRoot !== lowerRoot) lowerRoot.parent = upperRoot;
    }
  }
}

/** Returns the connected areas of non-zero pixels, each as a list of horizontal runs. */
export function findComponents(strokes) {
  const rows = [];
  for (let y = 0; y < strokes.height; y++) {
    rows.push(listRowRuns(strokes, y));
    if (y > 0) connectRuns(rows[y - 1], rows[y]);
  }
  const components = [];
  for (const runs of rows) {
    for (const run of runs) {
      const root = findRoot(run);
      if (!root.component) components.push((root.component = []));
      root.component.push(run);
    }
  }
  return components;
}

export const describeBox = ({ left, top, right, bottom, area, totalInk }) => ({
  left,
  top,
  right,
  bottom,
  width: right - left,
  height: bottom - top,
  centerX: (left + right) / 2,
  centerY: (top + bottom) / 2,
  area,
  ink: totalInk / area,
});

/** Returns a component's bounds along axes turned clockwise by `angle`, and its mean ink. */
export function measureComponent(runs, angle = 0) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  let area = 0;
  let totalInk = 0;
  for (const { y, start, end, ink } of runs) {
    const last = end - 1;
    left = Math.min(left, start * cosine + y * sine, last * cosine + y * sine);
    right = Math.max(right, start * cosine + y * sine + 1, last * cosine + y * sine + 1);
    top = Math.min(top, y * cosine - start * sine, y * cosine - last * sine);
    bottom = Math.max(bottom, y * cosine - start * sine + 1, y * cosine - last * sine + 1);
    area += end - start;
    totalInk += ink;
  }
  return describeBox({ left, top, right, bottom, area, totalInk });
}
