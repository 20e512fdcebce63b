const CHARACTER_WIDTH = 7;
const TEXT_HEIGHT = 12;
const LINE_PITCH = 18;

/** Turns monospaced `text` into text boxes. Two or more spaces separate boxes, as on a phone. */
export const layOutText = (text) =>
  text.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+( \S+)*/g)].map((match) => ({
      text: match[0],
      x: match.index * CHARACTER_WIDTH,
      y: lineIndex * LINE_PITCH,
      width: match[0].length * CHARACTER_WIDTH,
      height: TEXT_HEIGHT,
    })),
  );

/** Returns the axis-aligned boxes that a phone reports for a page turned clockwise by `degrees`. */
export function rotateBoxes(boxes, degrees) {
  const [cosine, sine] = [Math.cos, Math.sin].map((project) => project((degrees * Math.PI) / 180));
  return boxes.map((box) => {
    const [centerX, centerY] = [box.x + box.width / 2, box.y + box.height / 2];
    const width = Math.abs(box.width * cosine) + Math.abs(box.height * sine);
    const height = Math.abs(box.width * sine) + Math.abs(box.height * cosine);
    return {
      ...box,
      x: centerX * cosine - centerY * sine - width / 2,
      y: centerX * sine + centerY * cosine - height / 2,
      width,
      height,
    };
  });
}
