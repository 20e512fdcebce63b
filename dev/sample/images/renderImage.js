export const IMAGE_WIDTH = 320;
export const IMAGE_HEIGHT = 240;
const PIXELS_PER_UNIT = 3;

export const buildCirclePath = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/** Drawing commands that take SVG path data. */
function createPainter(context) {
  return {
    fillPath(path, fillStyle) {
      Object.assign(context, { fillStyle }).fill(new Path2D(path));
    },
    strokePath(path, strokeStyle, lineWidth) {
      Object.assign(context, { strokeStyle, lineWidth }).stroke(new Path2D(path));
    },
    fillText(text, { x, y, font, fillStyle }) {
      Object.assign(context, { font, fillStyle }).fillText(text, x, y);
    },
    /** A vertical gradient with evenly spaced `colors`. */
    createGradient(top, bottom, colors) {
      const gradient = context.createLinearGradient(0, top, 0, bottom);
      colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
      return gradient;
    },
    drawTransformed({ x, y, scale = 1, degrees = 0 }, draw) {
      context.save();
      context.translate(x, y);
      context.rotate((degrees * Math.PI) / 180);
      context.scale(scale, scale);
      draw();
      context.restore();
    },
  };
}

/** Returns what `draw(painter)` draws as the data URL of a JPEG. */
export function renderImage(draw) {
  const canvas = document.createElement('canvas');
  canvas.width = IMAGE_WIDTH * PIXELS_PER_UNIT;
  canvas.height = IMAGE_HEIGHT * PIXELS_PER_UNIT;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  Object.assign(context, { lineCap: 'round', lineJoin: 'round', textAlign: 'center' });
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  draw(createPainter(context));
  return canvas.toDataURL('image/jpeg', 0.85);
}
