import dayjs from 'dayjs';
import { buildCalendarDate } from '../dates';

const EXIF_DATE_TIME = /^(\d{4}):(\d\d):(\d\d) ((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d)/;
const UTC_OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d/;

/** Returns when an image was taken, as a timestamp, or null. Without an offset, it is local time. */
export function parseExifTime(exif) {
  const match = EXIF_DATE_TIME.exec(exif?.DateTimeOriginal);
  if (!match) return null;
  const [, year, month, day, time] = match;
  // A camera whose clock was never set writes zeros.
  const date = buildCalendarDate(Number(year), Number(month), Number(day));
  const offset = UTC_OFFSET.exec(exif.OffsetTimeOriginal)?.[0] ?? '';
  return date && dayjs(`${date}T${time}${offset}`).toISOString();
}
