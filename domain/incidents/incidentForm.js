// An incident's form values are its fields, with each timestamp split into a date and a time.
import dayjs from 'dayjs';
import { toCalendarDate } from '../dates';
import { createTextRule, encodeInputError } from '../input/formRules';
import { parseTime } from '../input/parseTime';

export const TIMESTAMP_FIELDS = ['occurredAt', 'leftAt', 'foundMissingAt'];
const NO_THEFT_DETAILS = { leftAt: null, foundMissingAt: null, lock: null, lockedTo: null };
const IDENTIFYING_SUBJECTS = ['side', 'frameNumber', 'marks'];

/** Returns the names of the date input and the time input of a timestamp field. */
export const getTimestampInputs = (field) => [`${field}Date`, `${field}Time`];

function defineTimestampRules(rule, field, options) {
  const [dateInput, timeInput] = getTimestampInputs(field);
  return {
    [dateInput]: rule.date(options),
    [timeInput]: createTextRule({ format: String, parse: parseTime, ...options }),
  };
}

export const RULE_DEFINITIONS_BY_STEP = {
  kind: (rule) => ({ kind: rule.selection() }),
  time: (rule) => ({
    ...defineTimestampRules(rule, 'occurredAt', { isRequired: true }),
    ...defineTimestampRules(rule, 'leftAt'),
    ...defineTimestampRules(rule, 'foundMissingAt'),
  }),
  place: (rule) => ({ place: rule.longText(), lock: rule.text(), lockedTo: rule.text() }),
  description: (rule) => ({ description: rule.longText() }),
  police: (rule) => ({
    policeRef: rule.text(),
    policeStation: rule.text(),
    ownerName: rule.text(),
    ownerPhone: rule.text(),
    ownerEmail: rule.text(),
    ownerAddress: rule.text(),
  }),
  photos: (rule) => ({ photoIds: rule.selection() }),
  checklist: () => ({}),
};

export const ASSISTANT_STEPS = Object.keys(RULE_DEFINITIONS_BY_STEP);

export const defineIncidentRules = (rule) =>
  Object.assign({}, ...ASSISTANT_STEPS.map((step) => RULE_DEFINITIONS_BY_STEP[step](rule)));

/** A zod superRefine that requires the other half of a half-entered timestamp. */
export function checkTimestampPairs(values, context) {
  for (const field of TIMESTAMP_FIELDS) {
    const emptyInputs = getTimestampInputs(field).filter((input) => !values[input]);
    if (emptyInputs.length === 1) {
      const message = encodeInputError('incidents.errors.incompleteTime');
      context.addIssue({ code: 'custom', path: emptyInputs, message });
    }
  }
}

/** The result has no offset: a theft abroad keeps its local time in a report made at home. */
export function joinTimestamp(values, field) {
  const [date, time] = getTimestampInputs(field).map((input) => values[input]);
  return date && time ? `${date}T${time}:00` : null;
}

export function toFormValues(incident) {
  const values = { ...incident };
  for (const field of TIMESTAMP_FIELDS.filter((name) => incident[name])) {
    const [dateInput, timeInput] = getTimestampInputs(field);
    values[dateInput] = toCalendarDate(incident[field]);
    values[timeInput] = dayjs(incident[field]).format('HH:mm');
  }
  return values;
}

export const toIncidentFields = (values) => ({
  ...values,
  ...Object.fromEntries(TIMESTAMP_FIELDS.map((field) => [field, joinTimestamp(values, field)])),
  ...(values.kind !== 'theft' && NO_THEFT_DETAILS),
  place: values.place ?? '',
  description: values.description ?? '',
});

/** A new incident starts at `now`, with the photos that identify the bike. */
export function buildInitialValues({ bike, photos, now }) {
  const photoIds = photos
    .filter(
      (photo) => photo.id === bike.coverPhotoId || IDENTIFYING_SUBJECTS.includes(photo.subject),
    )
    .map((photo) => photo.id);
  return toFormValues({ kind: 'theft', occurredAt: now, photoIds });
}
