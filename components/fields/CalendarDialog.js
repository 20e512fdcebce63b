import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, de, en, registerTranslation } from 'react-native-paper-dates';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/SettingsContext';
import { getToday, toCalendarDate, toLocalDate } from '../../domain/dates';
import { isMonthFirstLocale } from '../../domain/input/parseDate';
import { ButtonRow } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';

const SIX_WEEK_HEIGHT = 432;

registerTranslation('en', en);
registerTranslation('de', de);

export function CalendarDialog({ title, date, onChange, onDismiss }) {
  const { t } = useTranslation();
  const { language, locale } = useLocale();

  function selectDate(calendarDate) {
    onDismiss();
    onChange(calendarDate);
  }

  const buttons = [
    { label: t('common.cancel'), variant: 'text', onPress: onDismiss },
    { label: t('common.today'), variant: 'outlined', onPress: () => selectDate(getToday()) },
  ];
  return (
    <Dialog title={title} isScrollable={false} onDismiss={onDismiss}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={language}
          startWeekOnMonday={!isMonthFirstLocale(locale)}
          date={date ? toLocalDate(date) : undefined}
          onChange={(selection) => selectDate(toCalendarDate(selection.date))}
        />
      </View>
      <ButtonRow buttons={buttons} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: {
    height: SIX_WEEK_HEIGHT,
    marginVertical: -spacing.md,
    flexShrink: 1,
    overflow: 'hidden',
    marginHorizontal: -spacing.page,
  },
});
