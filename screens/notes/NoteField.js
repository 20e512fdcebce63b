import { DateField } from '../../components/fields/DateField';
import { SERIAL_INPUT_PROPS, TextField } from '../../components/fields/TextField';

const INPUT_PROPS_BY_TYPE = {
  name: { icon: 'business-outline', autoCapitalize: 'words', autoCorrect: false },
  text: { icon: 'text-outline' },
  identifier: { icon: 'barcode-outline', ...SERIAL_INPUT_PROPS },
  phone: { icon: 'call-outline', inputMode: 'tel' },
  email: { icon: 'mail-outline', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  // Free text, because papers state these as "€119 a year" or "10%".
  cost: { icon: 'pricetag-outline' },
  address: { icon: 'location-outline', autoCapitalize: 'words' },
  longText: { icon: 'reader-outline', multiline: true },
};

/** The input for one field of listNoteFields. */
export function NoteField({ control, field: { key, label, type } }) {
  const fieldProps = { control, name: key, label };
  return type === 'date' ? (
    <DateField {...fieldProps} />
  ) : (
    <TextField {...fieldProps} {...INPUT_PROPS_BY_TYPE[type]} />
  );
}
