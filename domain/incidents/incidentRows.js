import { TIMESTAMP_FIELDS } from './incidentForm';

const DETAIL_FIELDS = ['place', 'lock', 'lockedTo', 'description', 'policeRef', 'policeStation'];
const OWNER_FIELDS = ['ownerName', 'ownerPhone', 'ownerEmail', 'ownerAddress'];

const listRows = (incident, fields, t, formatValue = String) =>
  fields
    .filter((field) => incident[field])
    .map((field) => ({
      field,
      label: t(`incidents.fields.${field}`),
      value: formatValue(incident[field]),
    }));

/** Lists `{ field, label, value }` for what is recorded about the incident itself. */
export const listIncidentRows = (incident, { t, formatters }) => [
  ...listRows(incident, TIMESTAMP_FIELDS, t, formatters.formatDateTime),
  ...listRows(incident, DETAIL_FIELDS, t),
];

export const listOwnerRows = (incident, { t }) => listRows(incident, OWNER_FIELDS, t);
