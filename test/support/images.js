// Builders return `{ name, mimeType, buffer }`, which is what a browser's file chooser takes.
import exifr from 'exifr';
import sharp from 'sharp';

const MUNICH_GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '48/1 8/1 15/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '11/1 34/1 32/1',
};
const CORNER_NAMES = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

const drawMarkedImage = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } }).composite([
    {
      input: { create: { width: width / 2, height: height / 2, channels: 3, background: 'red' } },
      gravity: 'northwest',
    },
  ]);

/** A blue JPEG with GPS data. Before `orientation` is applied, its top left quarter is red. */
export async function buildJpeg({
  name = 'photo.jpg',
  width = 800,
  height = 600,
  orientation = 1,
} = {}) {
  const buffer = await drawMarkedImage(width, height, 'blue')
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: MUNICH_GPS_TAGS })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

/** A PNG that is transparent but for its red top left quarter. */
export async function buildTransparentPng() {
  const buffer = await drawMarkedImage(800, 600, 'transparent').png().toBuffer();
  return { name: 'scan.png', mimeType: 'image/png', buffer };
}

/** Describes an image's stored pixels. `markedCorner` is where a builder's red quarter is now. */
export async function inspectImage(buffer) {
  const { format, width, height } = await sharp(buffer).metadata();
  const { isOpaque } = await sharp(buffer).stats();
  const redValues = await sharp(buffer)
    .flatten()
    .resize(2, 2, { fit: 'fill' })
    .extractChannel('red')
    .raw()
    .toBuffer();
  return {
    format,
    width,
    height,
    isOpaque,
    markedCorner: CORNER_NAMES[redValues.indexOf(Math.max(...redValues))],
    hasGps: (await exifr.gps(buffer)) !== undefined,
  };
}
