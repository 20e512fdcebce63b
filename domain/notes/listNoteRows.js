import { listNoteFields } from './noteFields';

/** Lists `{ key, label, value, type }` for each filled field of `note`, its end date included. */
export const listNoteRows = (note, { t, formatters }) =>
  listNoteFields(note, t)
    .filter(({ value }) => value.trim() !== '')
    .map(({ key, label, value, type }) => ({
      key,
      label,
      value: type === 'date' ? formatters.formatDate(value) : value,
      type,
    }));
