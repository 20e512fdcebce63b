import { MAX_SHORT_TEXT_LENGTH } from '../../constants/limits';
import { calendarDate } from '../schemas/fields';

const CONTACT_FIELDS = { phone: 'phone', email: 'email' };

// The field keys and types of each kind, in display order. The first field is the note's name.
const FIELD_TYPES_BY_KIND = {
  insurance: {
    insurer: 'name',
    policyNumber: 'identifier',
    ...CONTACT_FIELDS,
    sumInsured: 'cost',
    excess: 'cost',
    premium: 'cost',
    startDate: 'date',
  },
  leasing: {
    provider: 'name',
    contractNumber: 'identifier',
    ...CONTACT_FIELDS,
    employer: 'name',
    monthlyPayment: 'cost',
    startDate: 'date',
  },
  contact: {
    name: 'name',
    role: 'text',
    ...CONTACT_FIELDS,
    address: 'address',
    customerNumber: 'identifier',
  },
  membership: {
    organisation: 'name',
    memberNumber: 'identifier',
    ...CONTACT_FIELDS,
    fee: 'cost',
    startDate: 'date',
  },
  assistance: {
    provider: 'name',
    contractNumber: 'identifier',
    phone: 'phone',
    phoneAbroad: 'phone',
    area: 'address',
    startDate: 'date',
  },
};

const REMARKS_KEY = 'remarks';
const FIELD_TYPES = new Map([
  ...Object.values(FIELD_TYPES_BY_KIND).flatMap(Object.entries),
  [REMARKS_KEY, 'longText'],
]);

// An imported value may not fit its field's type. It is then handled as text, so it is never lost.
function resolveFieldType(key, value) {
  if (value.length > MAX_SHORT_TEXT_LENGTH || value.includes('\n')) return 'longText';
  const type = FIELD_TYPES.get(key) ?? 'text';
  const isInvalidDate = type === 'date' && value !== '' && !calendarDate.safeParse(value).success;
  return isInvalidDate ? 'text' : type;
}

/**
 * Lists `{ key, label, type, value }` for each field of the note's kind, its end date, and any
 * other field that it holds. `fieldKey` is the key in `note.fields`, which the end date lacks.
 */
export function listNoteFields(note, t) {
  const kindKeys = Object.keys(FIELD_TYPES_BY_KIND[note.kind]);
  const fieldKeys = [...new Set([...kindKeys, REMARKS_KEY, ...Object.keys(note.fields)])];
  const fields = fieldKeys.map((fieldKey, index) => {
    const value = note.fields[fieldKey] ?? '';
    const isKnown = FIELD_TYPES.has(fieldKey);
    return {
      // An unknown key may hold dots or brackets, which a form would read as a path.
      key: isKnown ? fieldKey : `unknown${index}`,
      fieldKey,
      label: isKnown ? t(`notes.fields.${fieldKey}`) : fieldKey,
      type: resolveFieldType(fieldKey, value),
      value,
    };
  });

  if (kindKeys.includes('startDate') || note.validUntil) {
    fields.splice(kindKeys.length, 0, {
      key: 'validUntil',
      label: t('notes.fields.validUntil'),
      type: 'date',
      value: note.validUntil ?? '',
    });
  }
  return fields;
}

export const getNameKey = (kind) => Object.keys(FIELD_TYPES_BY_KIND[kind])[0];

export const getNoteName = (note) => note.fields[getNameKey(note.kind)]?.trim() ?? '';
