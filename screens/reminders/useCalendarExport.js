import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/overlays/DialogProvider';
import { useFormatters } from '../../context/SettingsContext';
import { buildCalendarFile } from '../../domain/reminders/buildCalendarFile';
import { useShareText } from '../../services/sharing.service';

/** Returns `exportToCalendar(reminder, bike)`, which shares an .ics file or says why it cannot. */
export function useCalendarExport() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { requestChoice } = useDialog();
  const shareText = useShareText();

  return function exportToCalendar(reminder, bike) {
    if (reminder.dueDate !== null) {
      shareText.mutate(buildCalendarFile({ reminder, bike, now: new Date() }, { t, formatters }));
      return;
    }
    requestChoice({
      icon: 'calendar-outline',
      title: t('reminders.noDate.title'),
      message: t('reminders.noDate.message'),
      choices: [],
      cancelLabel: t('common.close'),
    });
  };
}
