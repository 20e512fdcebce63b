import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormatters, useLocale } from '../../context/SettingsContext';
import { formatDateInput, parseDate } from '../../domain/input/parseDate';
import { IconButton } from '../controls/IconButton';
import { CalendarDialog } from './CalendarDialog';
import { TextField } from './TextField';

// Android's numeric keypad has the date separators; the one on iOS does not.
export const DATE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function buildPlaceholder(locale, t) {
  return formatDateInput('2000-11-22', locale)
    .replace('2000', t('forms.datePattern.year'))
    .replace('11', t('forms.datePattern.month'))
    .replace('22', t('forms.datePattern.day'));
}

/** A date that is typed or picked. It is spelled out below, so a swapped day and month shows. */
export function DateField(fieldProps) {
  const { control, name, label } = fieldProps;
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { formatLongDate } = useFormatters();
  const { field } = useController({ control, name });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { value: date } = parseDate(field.value, locale);

  return (
    <>
      <TextField
        icon="calendar-clear-outline"
        placeholder={buildPlaceholder(locale, t)}
        keyboardType={DATE_KEYBOARD_TYPE}
        autoCorrect={false}
        helpText={date && formatLongDate(date)}
        accessory={
          <IconButton
            icon="calendar-outline"
            variant="accent"
            label={t('forms.pickDate', { label })}
            onPress={() => setIsCalendarOpen(true)}
          />
        }
        {...fieldProps}
      />
      {isCalendarOpen && (
        <CalendarDialog
          title={label}
          date={date}
          onChange={(pickedDate) => field.onChange(formatDateInput(pickedDate, locale))}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
