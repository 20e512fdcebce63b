import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components/display/SectionHeading';
import { ListScreen } from '../../components/layout/ListScreen';
import { groupBy } from '../../domain/collections';
import { useCompleteReminders } from '../../services/reminders.service';
import { InactiveReminderCard } from './InactiveReminderCard';
import { ReminderCard } from './ReminderCard';
import { useNotificationWarning } from './useNotificationWarning';

// The next card moves under the finger, so the second tap of a double tap would complete it too.
const COMPLETION_LOCK_MS = 600;

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

const listItems = (statuses, type) =>
  [...groupBy(statuses, ({ group }) => group)].flatMap(([group, groupStatuses]) => [
    { key: group, type: 'heading', group },
    ...groupStatuses.map((status) => ({ key: `${type}/${status.reminder.id}`, type, status })),
  ]);

/** A ListScreen of reminders under their groups' headings. Takes ListScreen's props. */
export function ReminderList({
  dueStatuses,
  inactiveStatuses = [],
  showsBikeName = false,
  header,
  ...screenProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completeReminders = useCompleteReminders();
  const [canComplete, setCanComplete] = useState(true);
  const openReminder = (reminder) =>
    navigation.navigate('ReminderEditor', { reminderId: reminder.id });
  const notificationWarning = useNotificationWarning(dueStatuses, openReminder);

  function completeReminder(reminder) {
    setCanComplete(false);
    completeReminders.mutate(
      { reminderIds: [reminder.id] },
      { onSettled: () => setTimeout(() => setCanComplete(true), COMPLETION_LOCK_MS) },
    );
  }

  function renderItem({ type, group, status }) {
    if (type === 'heading') {
      return <SectionHeading>{t(`reminders.groups.${group}`)}</SectionHeading>;
    }
    const { reminder } = status;
    return type === 'inactive' ? (
      <InactiveReminderCard reminder={reminder} onOpen={() => openReminder(reminder)} />
    ) : (
      <ReminderCard
        dueStatus={status}
        showsBikeName={showsBikeName}
        canComplete={canComplete}
        onOpen={() => openReminder(reminder)}
        onComplete={() => completeReminder(reminder)}
      />
    );
  }

  return (
    <ListScreen
      items={[...listItems(dueStatuses, 'due'), ...listItems(inactiveStatuses, 'inactive')]}
      renderItem={renderItem}
      getItemKey={getItemKey}
      header={header || notificationWarning}
      listProps={{ getItemType }}
      {...screenProps}
    />
  );
}
