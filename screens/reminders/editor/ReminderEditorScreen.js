import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/display/EmptyState';
import { LoadingScreen } from '../../../components/layout/LoadingScreen';
import { Screen } from '../../../components/layout/Screen';
import { NEW_REMINDER } from '../../../domain/reminders/reminderForm';
import { useBikes } from '../../../services/bikes.service';
import { useReminder } from '../../../services/reminders.service';
import { ReminderEditor } from './ReminderEditor';

/** Params: `reminderId` to edit a reminder, or the `bikeId` and `initialValues` of a new one. */
export function ReminderEditorScreen({ route, navigation }) {
  const { bikeId, reminderId, initialValues } = route.params ?? {};
  const { t } = useTranslation();
  const bikes = useBikes();
  const storedReminder = useReminder(reminderId);
  const title = t(reminderId ? 'reminders.editor.editTitle' : 'reminders.editor.newTitle');
  if (!bikes || storedReminder === undefined) return <LoadingScreen title={title} />;

  // A delivered notification can outlive its reminder.
  if (reminderId && !storedReminder) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="notifications-off-outline"
          title={t('reminders.missing.title')}
          message={t('reminders.missing.message')}
          action={{ label: t('common.close'), variant: 'outlined', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const reminder = storedReminder ?? {
    ...NEW_REMINDER,
    bikeId: bikeId ?? bikes[0].id,
    ...initialValues,
  };
  const selectableBikes = bikes.filter(
    ({ id, status }) => status === 'active' || id === reminder.bikeId,
  );
  return <ReminderEditor title={title} reminder={reminder} bikes={selectableBikes} />;
}
