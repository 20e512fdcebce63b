// A calendar date is a 'YYYY-MM-DD' string. dayjs parses it in local time, never through UTC.
import dayjs from 'dayjs';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the local calendar date of `instant`, a Date or an ISO timestamp. */
export const toCalendarDate = (instant) => dayjs(instant).format(CALENDAR_DATE_FORMAT);

export const toLocalDate = (calendarDate) => dayjs(calendarDate).toDate();

export const getToday = () => toCalendarDate(new Date());

export const getTimestamp = () => new Date().toISOString();

export const getYear = (calendarDate) => Number(calendarDate.slice(0, 4));

export const addDays = (calendarDate, dayCount) =>
  toCalendarDate(dayjs(calendarDate).add(dayCount, 'day'));

/** Clamps to the last day of a shorter month. */
export const addMonths = (calendarDate, monthCount) =>
  toCalendarDate(dayjs(calendarDate).add(monthCount, 'month'));

/** Negative when `endDate` is earlier. Date.parse gives both dates one offset, so this is exact. */
export const countDaysBetween = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;

/** Returns null if that day does not exist. `month` counts from 1. */
export function buildCalendarDate(year, month, day) {
  const date = new Date(year, month - 1, day, 12);
  const exists =
    date.getFullYear() === year && date.getMonth() === month - 1 && date.getDate() === day;
  return exists ? toCalendarDate(date) : null;
}
