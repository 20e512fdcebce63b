import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { useBikes } from '../../services/bikes.service';
import { useDueStatuses } from '../../services/reminders.service';
import { NoReminders } from './NoReminders';
import { ReminderList } from './ReminderList';

export function RemindersHubScreen({ navigation }) {
  const { t } = useTranslation();
  const bikes = useBikes()?.filter(({ status }) => status === 'active');
  const dueStatuses = useDueStatuses();
  const [selectedBikeId, setSelectedBikeId] = useState(null);
  const title = t('common.tabs.RemindersHub');
  if (!bikes || !dueStatuses) return <LoadingScreen isTab title={title} />;

  const hasBikes = bikes.length > 0;
  // The selected bike may have been sold or deleted since.
  const bikeId = bikes.some(({ id }) => id === selectedBikeId) ? selectedBikeId : null;
  const addAction = {
    label: t('reminders.add'),
    onPress: () => navigation.navigate('ReminderEditor', { bikeId }),
  };
  const addBikeAction = {
    label: t('garage.addBike'),
    onPress: () => navigation.navigate('BikeEditor'),
  };
  const bikeOptions = [
    { value: null, label: t('common.allBikes') },
    ...bikes.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const filteredStatuses = dueStatuses.filter(({ bike }) => bikeId === null || bike.id === bikeId);

  return (
    <ReminderList
      isTab
      title={title}
      actions={
        filteredStatuses.length > 0 ? [{ ...addAction, icon: 'add', variant: 'filled' }] : []
      }
      toolbar={
        bikes.length > 1 && (
          <ChipGroup
            isScrollable
            label={t('common.bike')}
            options={bikeOptions}
            value={bikeId}
            onChange={setSelectedBikeId}
          />
        )
      }
      dueStatuses={filteredStatuses}
      showsBikeName
      empty={
        hasBikes ? (
          <NoReminders action={addAction} />
        ) : (
          <NoReminders message={t('reminders.empty.noBikeMessage')} action={addBikeAction} />
        )
      }
    />
  );
}
