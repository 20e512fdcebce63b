import { KindField } from './KindField';
import { PhotoSelectionField } from './PhotoSelectionField';
import { DescriptionField, PlaceFields, PoliceFields } from './TextFieldGroups';
import { TimeFields } from './TimeFields';

/** Each component takes `{ form, kind, bike }`. */
export const FIELDS_BY_STEP = {
  kind: KindField,
  time: TimeFields,
  place: PlaceFields,
  description: DescriptionField,
  police: PoliceFields,
  photos: PhotoSelectionField,
};
