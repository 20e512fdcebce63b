import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/controls/Button';
import { Notice } from '../../../components/display/Notice';
import { useFormatters } from '../../../context/SettingsContext';
import { applyReminderValues } from '../../../domain/reminders/reminderForm';
import { formatCompletion } from '../../../domain/reminders/reminderTexts';
import { isRepeating } from '../../../domain/reminders/repeats';
import { useCompleteEditedReminder, useReopenReminders } from '../../../services/reminders.service';
import { useCalendarExport } from '../useCalendarExport';

/** Both actions use the form's current values, so they never ignore an unsaved edit. */
export function ReminderActions({ editor, reminder, bike }) {
  const { t } = useTranslation();
  const completeEditedReminder = useCompleteEditedReminder();
  const exportToCalendar = useCalendarExport();
  // Without it, a double tap would close two screens.
  const isCompletingRef = useRef(false);

  async function completeReminder(values) {
    if (isCompletingRef.current) return;
    isCompletingRef.current = true;
    await editor.closeAfter(
      completeEditedReminder.mutateAsync({ reminderId: reminder.id, values }),
    );
    isCompletingRef.current = false;
  }

  const exportReminder = (values) => exportToCalendar(applyReminderValues(reminder, values), bike);

  return (
    <ButtonRow
      buttons={[
        {
          label: t('reminders.markDone'),
          icon: 'checkmark',
          variant: 'outlined',
          onPress: () => editor.submitTo(completeReminder),
        },
        {
          label: t('reminders.addToCalendar'),
          icon: 'calendar-outline',
          variant: 'outlined',
          onPress: () => editor.submitTo(exportReminder),
        },
      ]}
    />
  );
}

export function CompletionNotice({ reminder }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const reopenReminders = useReopenReminders();
  // Reopening a repeating reminder would leave it open beside its own repeat.
  const reopenAction = !isRepeating(reminder) && {
    label: t('reminders.reopen'),
    onPress: () => reopenReminders.mutate([{ reminderId: reminder.id }]),
  };
  return (
    <Notice
      tone="success"
      message={formatCompletion(reminder, { t, formatters })}
      action={reopenAction}
    />
  );
}
