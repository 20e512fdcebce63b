import { useTranslation } from 'react-i18next';
import { useParsedValues } from '../../../components/editor/useRecordForm';
import { AutocompleteField } from '../../../components/fields/AutocompleteField';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { DateField } from '../../../components/fields/DateField';
import { MoneyField } from '../../../components/fields/MoneyField';
import { DistanceField } from '../../../components/fields/NumberField';
import { TextField } from '../../../components/fields/TextField';
import { SERVICE_TYPES } from '../../../domain/schemas/serviceEntry';
import { useReadings, useWorkshops } from '../../../services/history.service';
import { useHistoryHints } from '../useHistoryHints';
import { useReadingText } from '../useReadingText';

export function ServiceFields({ editor, bikeId, serviceId }) {
  const { t } = useTranslation();
  const getReadingText = useReadingText();
  const workshops = useWorkshops();
  const otherReadings = (useReadings(bikeId) ?? []).filter((reading) => reading.id !== serviceId);
  const values = useParsedValues(editor, ['date', 'odometerKm', 'cost']);
  const hints = useHistoryHints(values, otherReadings);
  const previousReading = otherReadings.find(
    (reading) => values.date && reading.date <= values.date,
  );

  const typeOptions = SERVICE_TYPES.map((type) => ({
    value: type,
    label: t(`common.serviceTypes.${type}`),
  }));
  const getFieldProps = (name) => ({
    control: editor.control,
    name,
    label: t(`history.fields.${name}`),
    hint: hints[name],
  });

  return (
    <>
      <ChoiceField {...getFieldProps('type')} options={typeOptions} />
      <DateField {...getFieldProps('date')} />
      <DistanceField
        {...getFieldProps('odometerKm')}
        helpText={getReadingText('history.readings.previous', previousReading)}
      />
      <MoneyField {...getFieldProps('cost')} />
      <AutocompleteField
        {...getFieldProps('workshop')}
        icon="storefront-outline"
        candidates={workshops}
      />
      <TextField
        {...getFieldProps('notes')}
        icon="reader-outline"
        placeholder={t('history.editor.notesPlaceholder')}
        multiline
      />
    </>
  );
}
