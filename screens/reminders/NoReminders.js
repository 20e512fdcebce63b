import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/display/EmptyState';

export function NoReminders(emptyStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="notifications-outline"
      title={t('reminders.empty.title')}
      message={t('reminders.empty.message')}
      {...emptyStateProps}
    />
  );
}
