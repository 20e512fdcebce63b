import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/display/Notice';
import { useNotificationPermission } from '../../services/notifications.service';
import { NotificationsOffNotice } from './NotificationsOffNotice';

/** Returns a notice if one of `dueStatuses` expects a notification that the system will not show. */
export function useNotificationWarning(dueStatuses, openReminder) {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const dueStatus = dueStatuses.find(({ reminder }) => reminder.notify && reminder.dueDate);
  if (!dueStatus || !permission || permission === 'granted') return null;
  if (permission === 'denied') return <NotificationsOffNotice />;

  // Restored reminders were never saved on this device, so nothing has asked for permission.
  return (
    <Notice
      tone="accent"
      message={t('reminders.permission.notAskedNotice')}
      action={{ label: t('reminders.open'), onPress: () => openReminder(dueStatus.reminder) }}
    />
  );
}
