import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/display/Notice';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { listDueStatuses, listInactiveStatuses } from '../../domain/reminders/dueStatus';
import { useBike } from '../../services/bikes.service';
import { useToday } from '../../services/clock.service';
import { useBikeReminders } from '../../services/reminders.service';
import { NoReminders } from './NoReminders';
import { ReminderList } from './ReminderList';

export function BikeRemindersScreen({ route, navigation }) {
  const { bikeId } = route.params;
  const { t } = useTranslation();
  const bike = useBike(bikeId);
  const reminders = useBikeReminders(bikeId);
  const today = useToday();
  const title = t('bike.sections.Reminders');
  if (!bike || !reminders) return <LoadingScreen title={title} />;

  const addAction = {
    label: t('reminders.add'),
    onPress: () => navigation.navigate('ReminderEditor', { bikeId }),
  };
  return (
    <ReminderList
      title={title}
      actions={reminders.length > 0 ? [{ ...addAction, icon: 'add', variant: 'filled' }] : []}
      header={
        bike.status !== 'active' && (
          <Notice icon="pause-circle-outline" message={t(`reminders.paused.${bike.status}`)} />
        )
      }
      dueStatuses={listDueStatuses(reminders, [bike], today)}
      inactiveStatuses={listInactiveStatuses(reminders, bike)}
      empty={<NoReminders action={addAction} />}
    />
  );
}
