const CITY_POPULATION = 100_000;
const CITY_FONT_SIZE = 14;
const TOWN_FONT_SIZE = 11;
// The layout runs outside the page, so text widths are estimated, on the wide side.
const CHARACTER_WIDTH_EM = 0.6;
const DOT_GAP_PX = 5;
const LABEL_GAP_PX = 12;
const EDGE_MARGIN_PX = 8;
// The label of the town under the pin may move this far down to clear it.
const PIN_CLEARANCE_PX = 16;

const doBoxesOverlap = (first, second, gap) =>
  first.x < second.x + second.width + gap &&
  second.x < first.x + first.width + gap &&
  first.y < second.y + second.height + gap &&
  second.y < first.y + first.height + gap;

const isInsideView = (box, view) =>
  box.x >= EDGE_MARGIN_PX &&
  box.y >= EDGE_MARGIN_PX &&
  box.x + box.width <= view.width - EDGE_MARGIN_PX &&
  box.y + box.height <= view.height - EDGE_MARGIN_PX;

/** In order of preference: below the town's dot, right, left, and above. */
function listCandidateBoxes({ name, x, y }, fontSize, isAtPin) {
  const width = name.length * fontSize * CHARACTER_WIDTH_EM;
  const centered = { x: x - width / 2, anchor: 'middle', anchorX: x };
  return [
    { ...centered, y: y + DOT_GAP_PX },
    ...(isAtPin ? [{ ...centered, y: y + PIN_CLEARANCE_PX }] : []),
    { x: x + DOT_GAP_PX, y: y - fontSize / 2, anchor: 'start', anchorX: x + DOT_GAP_PX },
    { x: x - DOT_GAP_PX - width, y: y - fontSize / 2, anchor: 'end', anchorX: x - DOT_GAP_PX },
    { ...centered, y: y - DOT_GAP_PX - fontSize },
  ].map((box) => ({ ...box, width, height: fontSize }));
}

/** Labels the towns of `view`, largest first, as far as they fit around `reservedBoxes`. */
export function layOutLabels(view, reservedBoxes) {
  const labels = [];
  const isClearOfLabels = (box) =>
    !labels.some((label) => doBoxesOverlap(box, label.box, LABEL_GAP_PX));
  const isFree = (box) =>
    isInsideView(box, view) &&
    !reservedBoxes.some((reservedBox) => doBoxesOverlap(box, reservedBox, 0)) &&
    isClearOfLabels(box);

  for (const town of [...view.towns].sort((left, right) => right.population - left.population)) {
    if (!isClearOfLabels({ x: town.x, y: town.y, width: 0, height: 0 })) continue;
    const isCity = town.population >= CITY_POPULATION;
    const isAtPin =
      Math.hypot(town.x - view.width / 2, town.y - view.height / 2) < PIN_CLEARANCE_PX;
    const fontSize = isCity ? CITY_FONT_SIZE : TOWN_FONT_SIZE;
    const box = listCandidateBoxes(town, fontSize, isAtPin).find(isFree);
    if (box) labels.push({ town, box, isCity });
  }
  return labels;
}
