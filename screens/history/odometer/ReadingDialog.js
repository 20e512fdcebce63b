import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../../components/editor/FormDialog';
import { useParsedValues, useRecordForm } from '../../../components/editor/useRecordForm';
import { DateField } from '../../../components/fields/DateField';
import { DistanceField } from '../../../components/fields/NumberField';
import { getToday } from '../../../domain/dates';
import { defineReadingRules } from '../../../domain/history/historyForms';
import { isServiceEntry } from '../../../domain/history/odometer';
import { useSaveReading } from '../../../services/history.service';
import { useHistoryHints } from '../useHistoryHints';
import { useReadingText } from '../useReadingText';

/** Edits the standalone `reading`, or adds one. `readings` is the result of useReadings. */
export function ReadingDialog({ bikeId, reading, readings, onDismiss, children }) {
  const { t } = useTranslation();
  const getReadingText = useReadingText();
  const saveReading = useSaveReading();
  const form = useRecordForm({
    record: reading ?? { date: getToday() },
    defineRules: defineReadingRules,
    saveValues: (values) => saveReading.mutateAsync({ bikeId, readingId: reading?.id, values }),
    onSaved: onDismiss,
  });
  const values = useParsedValues(form, ['date', 'odometerKm']);
  const otherReadings = readings.filter((other) => other.id !== reading?.id);
  const replacedReading = otherReadings.find(
    (other) => !isServiceEntry(other) && other.date === values.date,
  );
  const hints = useHistoryHints(
    values,
    otherReadings.filter((other) => other !== replacedReading),
  );

  return (
    <FormDialog
      form={form}
      title={t(reading ? 'history.readings.editTitle' : 'history.readings.newTitle')}
      message={reading ? undefined : getReadingText('history.readings.latest', readings[0])}
      onDismiss={onDismiss}
    >
      <DistanceField
        control={form.control}
        name="odometerKm"
        label={t('history.fields.odometerKm')}
        hint={hints.odometerKm}
        helpText={getReadingText('history.readings.replaces', replacedReading)}
        autoFocus={!reading}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <DateField
        control={form.control}
        name="date"
        label={t('history.fields.date')}
        hint={hints.date}
      />
      {children}
    </FormDialog>
  );
}
