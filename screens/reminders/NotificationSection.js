import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import { SectionHeading } from '../../components/display/SectionHeading';
import { useNotificationPermission } from '../../services/notifications.service';
import { useOpenSystemSettings } from '../../services/system.service';

const STATUS_COLORS = { granted: 'success', denied: 'danger' };

export function NotificationSection() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const openSettings = useOpenSystemSettings();
  return (
    <>
      <SectionHeading>{t('common.tabs.RemindersHub')}</SectionHeading>
      <MenuGroup>
        <MenuRow
          icon={permission === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
          label={t('reminders.permission.label')}
          value={permission && t(`reminders.permission.${permission}`)}
          valueColor={STATUS_COLORS[permission]}
          description={permission === 'undetermined' && t('reminders.permission.undeterminedHelp')}
        />
        {/* iOS lists no notification setting for an app that has never asked. */}
        {permission !== 'undetermined' && (
          <MenuRow
            icon="open-outline"
            label={t('common.openSettings')}
            onPress={openSettings.mutate}
          />
        )}
      </MenuGroup>
    </>
  );
}
