import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/display/Text';
import { useParsedValues } from '../../../components/editor/useRecordForm';
import { DATE_KEYBOARD_TYPE, DateField } from '../../../components/fields/DateField';
import { FieldMessage } from '../../../components/fields/FieldMessage';
import { TextField } from '../../../components/fields/TextField';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../context/SettingsContext';
import { getTimestamp } from '../../../domain/dates';
import { getTimeHint } from '../../../domain/incidents/getTimeHint';
import {
  getTimestampInputs,
  joinTimestamp,
  TIMESTAMP_FIELDS,
} from '../../../domain/incidents/incidentForm';

const TIMESTAMP_INPUTS = TIMESTAMP_FIELDS.flatMap(getTimestampInputs);

function TimestampFields({ control, field, values }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [dateInput, timeInput] = getTimestampInputs(field);
  const timestamp = joinTimestamp(values, field);
  // Shown where the clock has 12 hours, so that a missing "pm" is noticed.
  const localTime = timestamp && formatTime(timestamp);
  const hintKey = getTimeHint(values, field, getTimestamp());
  const label = t(`incidents.timeLabels.${field}`);

  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="label">{label}</Text>
      <View style={styles.row}>
        <View style={styles.date}>
          <DateField control={control} name={dateInput} label={t('incidents.date')} icon={null} />
        </View>
        <View style={styles.time}>
          <TextField
            control={control}
            name={timeInput}
            label={t('incidents.time')}
            placeholder={t('incidents.placeholders.time')}
            keyboardType={DATE_KEYBOARD_TYPE}
            autoCorrect={false}
            helpText={localTime !== values[timeInput] && localTime}
          />
        </View>
      </View>
      <FieldMessage hint={hintKey && t(`incidents.hints.${hintKey}`)} />
    </View>
  );
}

export function TimeFields({ form, kind }) {
  const values = useParsedValues(form, TIMESTAMP_INPUTS);
  const fields = kind === 'theft' ? TIMESTAMP_FIELDS : ['occurredAt'];
  return fields.map((field) => (
    <TimestampFields key={field} control={form.control} field={field} values={values} />
  ));
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flex: 2, minWidth: 190 },
  time: { flex: 1, minWidth: 110 },
});
