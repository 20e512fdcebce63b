import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/controls/MenuRow';
import { Card } from '../../components/display/Card';
import { useFormatters } from '../../context/SettingsContext';
import { formatCompletion, formatDue } from '../../domain/reminders/reminderTexts';

/** A reminder that is done, or paused with its bike. */
export function InactiveReminderCard({ reminder, onOpen }) {
  const { t } = useTranslation();
  const localization = { t, formatters: useFormatters() };
  const isDone = reminder.state === 'done';
  return (
    <Card variant="plain" isFlush>
      <MenuRow
        icon={isDone ? 'checkmark-circle-outline' : 'pause-circle-outline'}
        label={reminder.title}
        description={
          isDone ? formatCompletion(reminder, localization) : formatDue(reminder, localization)
        }
        onPress={onOpen}
      />
    </Card>
  );
}
