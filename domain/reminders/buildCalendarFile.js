// Writes one reminder as an iCalendar file (RFC 5545).
import dayjs from 'dayjs';
import { addDays, addMonths, toCalendarDate } from '../dates';
import { buildFileName } from '../fileNames';
import { joinParts } from '../text';
import { NOTIFICATION_HOUR } from './notificationPlan';
import { formatDue, formatRepeat } from './reminderTexts';
import { getCalendarUid, getRepeatDay } from './repeats';

const MAX_LINE_BYTES = 75;
const LINE_BREAK = '\r\n';
const FEBRUARY_INDEX = 1;
const SHORTEST_MONTH_DAYS = 28;
const LONGEST_MONTH_DAYS = 31;
const LISTED_DATES_SPAN_MONTHS = 240;

const escapeText = (text) =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/[\u0000-\u001f\u007f]/g, ' ');

const formatDateValue = (calendarDate) => calendarDate.replace(/-/g, '');

const formatUtcValue = (instant) => instant.toISOString().replace(/[-:]|\.\d+/g, '');

/** Splits `line` between characters into lines of at most MAX_LINE_BYTES. */
function foldLine(line) {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let lineByteCount = 0;
  for (const character of line) {
    const byteCount = encoder.encode(character).length;
    if (lineByteCount + byteCount > MAX_LINE_BYTES) {
      foldedLine += `${LINE_BREAK} `;
      lineByteCount = 1;
    }
    foldedLine += character;
    lineByteCount += byteCount;
  }
  return foldedLine;
}

/** The last day of each month of the series that lacks `repeatDay`. */
function listShortMonthEnds({ dueDate, repeatMonths }, repeatDay) {
  const occurrenceCount = Math.ceil(LISTED_DATES_SPAN_MONTHS / repeatMonths);
  return Array.from({ length: occurrenceCount }, (_value, index) =>
    dayjs(addMonths(dueDate, index * repeatMonths)).endOf('month'),
  )
    .filter((monthEnd) => monthEnd.date() < repeatDay)
    .map(toCalendarDate);
}

// A plain rule skips months that lack its day, where the app uses the month's last day.
function listRepeatLines(reminder) {
  const { dueDate, repeatMonths } = reminder;
  const repeatDay = getRepeatDay(reminder);
  if (repeatMonths % 12 === 0) {
    const yearlyRule = `RRULE:FREQ=YEARLY;INTERVAL=${repeatMonths / 12}`;
    const isLeapDay = dayjs(dueDate).month() === FEBRUARY_INDEX && repeatDay > SHORTEST_MONTH_DAYS;
    return [isLeapDay ? `${yearlyRule};BYMONTH=2;BYMONTHDAY=-1` : yearlyRule];
  }

  const monthlyRule = `RRULE:FREQ=MONTHLY;INTERVAL=${repeatMonths}`;
  if (repeatDay === LONGEST_MONTH_DAYS) return [`${monthlyRule};BYMONTHDAY=-1`];
  // BYSETPOS could select the last of days 28 to 30, but a parser that ignores it shows all three.
  return [
    `${monthlyRule};BYMONTHDAY=${repeatDay}`,
    ...listShortMonthEnds(reminder, repeatDay).map(
      (date) => `RDATE;VALUE=DATE:${formatDateValue(date)}`,
    ),
  ];
}

function listAlarmLines({ title, leadDays }) {
  // An offset from the start of the all-day event, which is local midnight.
  const offset =
    leadDays === 0 ? `PT${NOTIFICATION_HOUR}H` : `-P${leadDays - 1}DT${24 - NOTIFICATION_HOUR}H`;
  return [
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${escapeText(title)}`,
    `TRIGGER:${offset}`,
    'END:VALARM',
  ];
}

/** Returns the `{ text, fileName, mimeType }` of an all-day event. `reminder` must have a dueDate. */
export function buildCalendarFile({ reminder, bike, now }, localization) {
  const description = joinParts([
    bike.name,
    reminder.dueKm !== null && formatDue(reminder, localization),
    formatRepeat(reminder, localization),
  ]);
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Headbadge//Reminders//EN',
    'BEGIN:VEVENT',
    `UID:${escapeText(getCalendarUid(reminder))}@headbadge`,
    `DTSTAMP:${formatUtcValue(now)}`,
    // A calendar replaces an event only with one of a higher sequence number.
    `SEQUENCE:${dayjs(now).diff(0, 'minute')}`,
    `DTSTART;VALUE=DATE:${formatDateValue(reminder.dueDate)}`,
    `DTEND;VALUE=DATE:${formatDateValue(addDays(reminder.dueDate, 1))}`,
    `SUMMARY:${escapeText(reminder.title)}`,
    `DESCRIPTION:${escapeText(description)}`,
    'TRANSP:TRANSPARENT',
    ...(reminder.repeatMonths ? listRepeatLines(reminder) : []),
    ...(reminder.notify ? listAlarmLines(reminder) : []),
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return {
    text: lines.map((line) => foldLine(line) + LINE_BREAK).join(''),
    fileName: buildFileName([bike.name, reminder.title], 'ics'),
    mimeType: 'text/calendar',
  };
}
