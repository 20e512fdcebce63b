import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/controls/MenuRow';
import { MAX_LEAD_DAYS } from '../../constants/limits';
import { getNoteName } from '../../domain/notes/noteFields';
import { joinParts } from '../../domain/text';
import { useBikeReminders } from '../../services/reminders.service';

/** Offers a reminder for the note's end date, or opens the one that has its date and name. */
export function EndReminderRow({ note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bikeId, validUntil } = note;
  const name = getNoteName(note);
  const kind = t(`notes.kinds.${note.kind}`);
  const reminder = useBikeReminders(bikeId)?.find(
    ({ state, dueDate, title }) =>
      state === 'open' && dueDate === validUntil && title.includes(name || kind),
  );

  if (reminder) {
    return (
      <MenuRow
        icon="notifications"
        label={t('notes.reminderSet')}
        onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
      />
    );
  }

  const initialValues = {
    title: joinParts([t('notes.reminderTitle', { kind }), name], ': '),
    dueDate: validUntil,
    leadDays: MAX_LEAD_DAYS,
  };
  return (
    <MenuRow
      icon="notifications-outline"
      label={t('notes.remind')}
      onPress={() => navigation.navigate('ReminderEditor', { bikeId, initialValues })}
    />
  );
}
