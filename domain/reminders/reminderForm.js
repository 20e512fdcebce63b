import { MAX_LEAD_DAYS, MAX_REPEAT_MONTHS } from '../../constants/limits';
import { encodeInputError } from '../input/formRules';
import { NO_NOTIFICATION } from '../schemas/reminder';

export const NEW_REMINDER = {
  state: 'open',
  notify: true,
  leadDays: 3,
  repeatsFromCompletion: false,
};

export const defineReminderRules = (rule) => ({
  bikeId: rule.selection(),
  title: rule.text({ isRequired: true }),
  serviceType: rule.selection(),
  dueDate: rule.date(),
  dueKm: rule.distance(),
  repeatMonths: rule.integer({ min: 0, max: MAX_REPEAT_MONTHS }),
  repeatKm: rule.distance(),
  repeatsFromCompletion: rule.selection(),
  notify: rule.selection(),
  leadDays: rule.integer({ min: 0, max: MAX_LEAD_DAYS }),
});

export function checkReminderValues({ dueDate, dueKm, repeatMonths, repeatKm }, context) {
  const addError = (field, messageKey) =>
    context.addIssue({ code: 'custom', path: [field], message: encodeInputError(messageKey) });

  if (dueDate === null && dueKm === null) {
    addError('dueDate', 'reminders.errors.dueRequired');
  } else if (repeatMonths && dueDate === null) {
    addError('dueDate', 'reminders.errors.repeatNeedsDate');
  } else if (repeatKm && dueKm === null) {
    addError('dueKm', 'reminders.errors.repeatNeedsDistance');
  }
}

/** Merges form `values` into `reminder`, and resets what was derived from the edited fields. */
export function applyReminderValues(reminder, values) {
  const leadDays = values.leadDays ?? 0;
  const hasNewDate = values.dueDate !== reminder.dueDate;
  const hasNewFireTime = hasNewDate || leadDays !== reminder.leadDays;
  return {
    ...reminder,
    ...values,
    leadDays,
    ...(hasNewDate && { repeatDay: null }),
    ...(hasNewFireTime && NO_NOTIFICATION),
  };
}
