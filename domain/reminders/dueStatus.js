import { indexById } from '../collections';
import { countDaysBetween } from '../dates';
import { compareStrings } from '../text';

const DUE_GROUPS = ['overdue', 'dueSoon', 'later'];

const DUE_SOON_DAYS = 30;
// Only puts distance reminders in order among dated ones. It is never shown.
const NOMINAL_KM_PER_DAY = 10;

// Sums of distances entered in miles differ from an equal reading by floating-point error.
const roundToMetres = (distanceKm) => Math.round(distanceKm * 1000) / 1000;

export function getDateGroup(daysLeft) {
  if (daysLeft < 0) return 'overdue';
  return daysLeft <= DUE_SOON_DAYS ? 'dueSoon' : 'later';
}

function getDateCountdown(dueDate, today) {
  const remaining = countDaysBetween(today, dueDate);
  return { unit: 'days', remaining, group: getDateGroup(remaining), sortKey: remaining };
}

function getDistanceCountdown(dueKm, odometerKm) {
  const remaining = roundToMetres(dueKm - (odometerKm ?? 0));
  return {
    unit: 'km',
    remaining: odometerKm === null ? null : remaining,
    group: odometerKm !== null && remaining <= 0 ? 'overdue' : 'later',
    sortKey: remaining / NOMINAL_KM_PER_DAY,
  };
}

const compareUrgency = (left, right) =>
  DUE_GROUPS.indexOf(left.group) - DUE_GROUPS.indexOf(right.group) || left.sortKey - right.sortKey;

/**
 * Returns the reminder's `group` and its `countdowns`, most urgent first. A countdown is
 * `{ unit, remaining, group }`; `remaining` is null for a bike without an odometer reading.
 */
export function getDueStatus(reminder, bike, today) {
  const countdowns = [
    reminder.dueDate !== null && getDateCountdown(reminder.dueDate, today),
    reminder.dueKm !== null && getDistanceCountdown(reminder.dueKm, bike.odometerKm),
  ]
    .filter(Boolean)
    .sort(compareUrgency);
  // An imported reminder may have neither a date nor a distance.
  const { group = 'later', sortKey = Number.MAX_VALUE } = countdowns[0] ?? {};
  return { reminder, bike, countdowns, group, sortKey };
}

/** The reminders of a sold or stolen bike are paused. */
export const isReminderActive = (reminder, bike) =>
  reminder.state === 'open' && bike?.status === 'active';

/** Returns the due status of each active reminder of `bikes`, most urgent first. */
export function listDueStatuses(reminders, bikes, today) {
  const bikesById = indexById(bikes);
  return reminders
    .filter((reminder) => isReminderActive(reminder, bikesById.get(reminder.bikeId)))
    .map((reminder) => getDueStatus(reminder, bikesById.get(reminder.bikeId), today))
    .sort(compareUrgency);
}

/** Returns `{ reminder, group }` for the bike's paused reminders, then its done ones, latest first. */
export function listInactiveStatuses(reminders, bike) {
  const pausedReminders = reminders.filter(
    (reminder) => reminder.state === 'open' && !isReminderActive(reminder, bike),
  );
  const doneReminders = reminders
    .filter(({ state }) => state === 'done')
    .sort((left, right) => compareStrings(right.doneAt ?? '', left.doneAt ?? ''));
  return [
    ...pausedReminders.map((reminder) => ({ reminder, group: 'paused' })),
    ...doneReminders.map((reminder) => ({ reminder, group: 'done' })),
  ];
}

export const countOverdue = (dueStatuses) =>
  dueStatuses.filter(({ group }) => group === 'overdue').length;
