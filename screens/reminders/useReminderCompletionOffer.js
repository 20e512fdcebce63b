import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/overlays/DialogProvider';
import { useFormatters } from '../../context/SettingsContext';
import { formatDue } from '../../domain/reminders/reminderTexts';
import { joinParts } from '../../domain/text';
import { useCompleteReminders, useFindMatchingReminders } from '../../services/reminders.service';
import { showErrorToast } from '../../services/toast.service';

/**
 * Returns `offerCompletion(service)`, which asks about each reminder that matches a saved service
 * entry and completes the confirmed ones. It outlives the calling screen and never rejects.
 */
export function useReminderCompletionOffer() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { requestConfirmation } = useDialog();
  const findMatchingReminders = useFindMatchingReminders();
  const completeReminders = useCompleteReminders();

  function confirmCompletion(reminder) {
    const due = formatDue(reminder, { t, formatters });
    return requestConfirmation({
      icon: 'checkmark-done-outline',
      title: t('reminders.offer.title', { title: reminder.title }),
      message: joinParts(
        [t('reminders.offer.message'), due && t('reminders.offer.due', { due })],
        '\n',
      ),
      confirmLabel: t('reminders.markDone'),
      cancelLabel: t('common.notNow'),
    });
  }

  async function offerCompletion(service) {
    const reminderIds = [];
    for (const reminder of await findMatchingReminders(service)) {
      if (await confirmCompletion(reminder)) reminderIds.push(reminder.id);
    }
    if (reminderIds.length > 0) completeReminders.mutate({ reminderIds, service });
  }

  return (service) => offerCompletion(service).catch(showErrorToast);
}
