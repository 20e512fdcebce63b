import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/display/Card';
import { Pill } from '../../components/display/Pill';
import { Text } from '../../components/display/Text';
import { SplitRow } from '../../components/layout/SplitRow';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../context/SettingsContext';
import { formatCountdown, formatDue, formatRepeat } from '../../domain/reminders/reminderTexts';
import { joinParts } from '../../domain/text';
import { DUE_TONES } from './dueTones';
import { useCalendarExport } from './useCalendarExport';

const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export function ReminderCard({ dueStatus, showsBikeName, canComplete, onOpen, onComplete }) {
  const { reminder, bike, countdowns, group } = dueStatus;
  const { t } = useTranslation();
  const localization = { t, formatters: useFormatters() };
  const exportToCalendar = useCalendarExport();
  const schedule = joinParts([
    formatDue(reminder, localization),
    formatRepeat(reminder, localization),
  ]);
  const buttons = [
    // `disabled`, unlike `isDisabled`, does not dim the button.
    { label: t('reminders.markDone'), disabled: !canComplete, onPress: onComplete },
    {
      label: t('reminders.addToCalendar'),
      variant: 'outlined',
      onPress: () => exportToCalendar(reminder, bike),
    },
  ];

  return (
    <Card variant={group === 'overdue' ? 'danger' : 'outlined'} isFlush>
      <Touchable onPress={onOpen} style={styles.summary}>
        <SplitRow>
          <Text variant="bodyStrong">{reminder.title}</Text>
          <View style={styles.pills}>
            {countdowns.map((countdown) => (
              <Pill
                key={countdown.unit}
                tone={DUE_TONES[countdown.group]}
                label={capitalizeText(formatCountdown(countdown, localization))}
              />
            ))}
          </View>
        </SplitRow>
        <Text variant="secondary">
          {showsBikeName ? joinParts([bike.name, schedule]) : capitalizeText(schedule)}
        </Text>
      </Touchable>
      <View role="group" aria-label={reminder.title} style={styles.buttons}>
        <ButtonRow buttons={buttons} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.md },
  pills: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
