// A text item's origin is on its baseline. This share of the font size hangs below it.
const DESCENT_RATIO = 0.2;

function scaleToLength([x, y], length) {
  const factor = length / Math.hypot(x, y);
  return [x * factor, y * factor];
}

function listCorners({ transform, width, height }) {
  const [advanceX, advanceY] = scaleToLength(transform.slice(0, 2), width);
  const [riseX, riseY] = scaleToLength(transform.slice(2, 4), height);
  const [originX, originY] = transform.slice(4);
  return [0, 1].flatMap((advance) =>
    [-DESCENT_RATIO, 1 - DESCENT_RATIO].map((rise) => [
      originX + advance * advanceX + rise * riseX,
      originY + advance * advanceY + rise * riseY,
    ]),
  );
}

function convertToBox(textItem, viewport) {
  const corners = listCorners(textItem).map(([x, y]) => viewport.convertToViewportPoint(x, y));
  const xValues = corners.map(([x]) => x);
  const yValues = corners.map(([, y]) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    text: textItem.str.trim(),
    x,
    y,
    width: Math.max(...xValues) - x,
    height: Math.max(...yValues) - y,
  };
}

// getTextContent iterates this stream with `for await`, which WebKit on iOS does not support.
async function readTextItems(pdfjsPage) {
  const reader = pdfjsPage.streamTextContent().getReader();
  const textItems = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    textItems.push(...chunk.value.items);
  }
  return textItems;
}

/**
 * Reads the text layer of a pdf.js page as boxes `{ text, x, y, width, height }`, in points from
 * the top left of the page as displayed, so with its rotation applied.
 */
export async function readPdfTextBoxes(pdfjsPage) {
  const viewport = pdfjsPage.getViewport({ scale: 1 });
  return (await readTextItems(pdfjsPage))
    .map((textItem) => convertToBox(textItem, viewport))
    .filter((box) => box.text !== '' && box.width > 0 && box.height > 0);
}
