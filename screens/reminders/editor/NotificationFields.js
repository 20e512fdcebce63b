import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { Notice } from '../../../components/display/Notice';
import { SectionHeading } from '../../../components/display/SectionHeading';
import { useParsedValues } from '../../../components/editor/useRecordForm';
import { NumberField } from '../../../components/fields/NumberField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { useFormatters } from '../../../context/SettingsContext';
import { planNotification } from '../../../domain/reminders/notificationPlan';
import { applyReminderValues } from '../../../domain/reminders/reminderForm';
import { useNotificationPermission } from '../../../services/notifications.service';
import { NotificationsOffNotice } from '../NotificationsOffNotice';

function NotificationPreview({ reminder, bike }) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useFormatters();
  const permission = useNotificationPermission();
  const { status, fireAt } = planNotification(reminder, bike, new Date());
  const isPending = status === 'pending';
  if (isPending && permission === 'denied') return <NotificationsOffNotice />;

  return (
    <Notice
      icon={isPending ? 'notifications-outline' : 'notifications-off-outline'}
      message={t(
        `reminders.preview.${status}`,
        fireAt && { date: formatLongDate(fireAt), time: formatTime(fireAt) },
      )}
    />
  );
}

export function NotificationFields({ getFieldProps, editor, reminder, bike }) {
  const { t } = useTranslation();
  const values = useParsedValues(editor, ['dueDate', 'notify', 'leadDays']);
  return (
    <>
      <SectionHeading>{t('reminders.editor.notificationHeading')}</SectionHeading>
      <MenuGroup>
        <SwitchField {...getFieldProps('notify')} icon="notifications-outline" />
      </MenuGroup>
      <NumberField
        {...getFieldProps('leadDays')}
        icon="alarm-outline"
        unit={t('reminders.editor.days')}
        placeholder="0"
      />
      <NotificationPreview reminder={applyReminderValues(reminder, values)} bike={bike} />
    </>
  );
}
