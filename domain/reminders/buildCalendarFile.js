// Writes one reminder as an iCalendar file (RFC 5545).
import dayjs from 'dayjs';
import { addDays } from '../dates';
import { buildFileName } from '../fileNames';
import { joinParts } from '../text';
import { NOTIFICATION_HOUR } from './notificationPlan';
import { formatDue, formatRepeat } from './reminderTexts';
import { getCalendarUid, getRepeatDay } from './repeats';

const MAX_LINE_BYTES = 75;
const LINE_BREAK = '\r\n';
const FEBRUARY_INDEX = 1;

// A plain monthly rule skips months that lack the day. These select such a month's last day.
const MONTH_END_RULES = {
  29: 'BYMONTHDAY=28,29;BYSETPOS=-1',
  30: 'BYMONTHDAY=28,29,30;BYSETPOS=-1',
  31: 'BYMONTHDAY=-1',
};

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

function buildRepeatRule(reminder) {
  const { dueDate, repeatMonths } = reminder;
  const monthEndRule = MONTH_END_RULES[getRepeatDay(reminder)];
  if (repeatMonths % 12 !== 0) {
    return joinParts([`FREQ=MONTHLY;INTERVAL=${repeatMonths}`, monthEndRule], ';');
  }
  const isEndOfFebruary = Boolean(monthEndRule) && dayjs(dueDate).month() === FEBRUARY_INDEX;
  return joinParts(
    [`FREQ=YEARLY;INTERVAL=${repeatMonths / 12}`, isEndOfFebruary && 'BYMONTH=2;BYMONTHDAY=-1'],
    ';',
  );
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
    ...(reminder.repeatMonths ? [`RRULE:${buildRepeatRule(reminder)}`] : []),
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
