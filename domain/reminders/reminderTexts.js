// Each function takes `{ t, formatters }` as its last parameter.
import { joinParts } from '../text';

const DAYS_PER_MONTH = 365 / 12;

function formatTimeSpan(dayCount, t) {
  if (dayCount < 14) return t('reminders.spans.days', { count: dayCount });
  if (dayCount < 60) return t('reminders.spans.weeks', { count: Math.round(dayCount / 7) });
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  return monthCount < 24
    ? t('reminders.spans.months', { count: monthCount })
    : t('reminders.spans.years', { count: Math.round(monthCount / 12) });
}

/** "3 days ago", "today", "in 3 weeks". */
export function formatRelativeDays(daysLeft, { t }) {
  if (daysLeft === -1) return t('reminders.relative.yesterday');
  if (daysLeft === 0) return t('reminders.relative.today');
  if (daysLeft === 1) return t('reminders.relative.tomorrow');
  const span = formatTimeSpan(Math.abs(daysLeft), t);
  return t(daysLeft < 0 ? 'reminders.relative.past' : 'reminders.relative.future', { span });
}

/** "3 days ago", "in 1,690 km". */
export function formatCountdown({ unit, remaining }, { t, formatters }) {
  if (unit === 'days') return formatRelativeDays(remaining, { t });
  if (remaining === null) return t('reminders.relative.noOdometer');
  if (remaining === 0) return t('reminders.relative.now');
  const span = formatters.formatDistance(Math.abs(remaining));
  return t(remaining < 0 ? 'reminders.relative.overdue' : 'reminders.relative.future', { span });
}

/** The most urgent countdown of a due status, for places without an "Overdue" heading. */
export function formatUrgency({ countdowns: [countdown] }, { t, formatters }) {
  if (!countdown) return '';
  return countdown.unit === 'days' && countdown.group === 'overdue'
    ? t('reminders.relative.overdue', { span: formatTimeSpan(-countdown.remaining, t) })
    : formatCountdown(countdown, { t, formatters });
}

const joinAlternatives = (parts, t) => joinParts(parts, ` ${t('reminders.or')} `);

/** "5 Jan 2027 or at 5,900 km". */
export function formatDue({ dueDate, dueKm }, { t, formatters }) {
  const date = dueDate !== null && formatters.formatDate(dueDate);
  const distance = dueKm !== null && formatters.formatDistance(dueKm);
  return joinAlternatives([date, distance && t('reminders.atDistance', { distance })], t);
}

/** "every 6 months or every 2,000 km". Empty for a reminder that does not repeat. */
export function formatRepeat({ repeatMonths, repeatKm }, { t, formatters }) {
  const months = repeatMonths && t('reminders.everyMonths', { count: repeatMonths });
  const distance = repeatKm && formatters.formatDistance(repeatKm);
  return joinAlternatives([months, distance && t('reminders.everyDistance', { distance })], t);
}

/** "Done on 5 Jan 2027". An imported reminder may lack the date. */
export const formatCompletion = ({ doneAt }, { t, formatters }) =>
  doneAt
    ? t('reminders.doneOn', { date: formatters.formatDate(doneAt) })
    : t('reminders.groups.done');
