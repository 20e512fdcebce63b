import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/SettingsContext';
import { countOverdue } from '../../domain/reminders/dueStatus';
import { formatUrgency } from '../../domain/reminders/reminderTexts';
import { useBikeDueStatuses } from '../../services/reminders.service';

/** Returns the `{ value, valueColor }` of the bike's Reminders row: "1 overdue", "in 3 weeks". */
export function useReminderSummary(bike) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dueStatuses = useBikeDueStatuses(bike);
  if (!dueStatuses?.length) return {};

  const overdueCount = countOverdue(dueStatuses);
  return overdueCount > 0
    ? { value: t('reminders.overdueCount', { count: overdueCount }), valueColor: 'danger' }
    : { value: formatUrgency(dueStatuses[0], { t, formatters }) };
}
