import dayjs from 'dayjs';
import { MAX_DISTANCE_KM } from '../../constants/limits';
import { addMonths, toCalendarDate } from '../dates';
import { NO_NOTIFICATION } from '../schemas/reminder';

const REPEAT_ID = /^(.+):repeat-(\d{1,9})$/;
// Leaves room for the suffix within the schema's limit for an id.
const MAX_FIRST_ID_LENGTH = 180;

export const isRepeating = (reminder) => Boolean(reminder.repeatMonths || reminder.repeatKm);

export const getRepeatDay = (reminder) => reminder.repeatDay ?? dayjs(reminder.dueDate).date();

export const getCalendarUid = (reminder) => reminder.calendarUid ?? reminder.id;

// Derived, so that two devices that complete one reminder create the same repeat for Merge.
function getNextId(id) {
  const [, firstId, repeatCount] = REPEAT_ID.exec(id) ?? [id, id, 0];
  return `${firstId.slice(0, MAX_FIRST_ID_LENGTH)}:repeat-${Number(repeatCount) + 1}`;
}

function getNextDateFields(reminder, completionDate) {
  const { dueDate, repeatMonths, repeatsFromCompletion } = reminder;
  if (!repeatMonths) return { dueDate: null, repeatDay: null };
  if (repeatsFromCompletion || dueDate === null) {
    return { dueDate: addMonths(completionDate, repeatMonths), repeatDay: null };
  }

  const repeatDay = getRepeatDay(reminder);
  const month = dayjs(addMonths(dueDate, repeatMonths));
  return {
    dueDate: toCalendarDate(month.date(Math.min(repeatDay, month.daysInMonth()))),
    repeatDay,
  };
}

function getNextDueKm({ dueKm, repeatKm, repeatsFromCompletion }, completionKm) {
  if (!repeatKm) return null;
  const startKm = repeatsFromCompletion ? (completionKm ?? dueKm) : (dueKm ?? completionKm);
  return Math.min((startKm ?? 0) + repeatKm, MAX_DISTANCE_KM);
}

/**
 * Returns the reminder that follows an open, repeating one. A due date or distance without a
 * repeat of its own is dropped, since it would make the new reminder overdue at once.
 */
export const buildNextReminder = (reminder, { completionDate, completionKm }) => ({
  ...reminder,
  ...getNextDateFields(reminder, completionDate),
  id: getNextId(reminder.id),
  dueKm: getNextDueKm(reminder, completionKm),
  calendarUid: getCalendarUid(reminder),
  ...NO_NOTIFICATION,
});
