import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../context/SettingsContext';
import { formatUrgency } from '../../domain/reminders/reminderTexts';
import { joinParts } from '../../domain/text';
import { useBikeDueStatuses } from '../../services/reminders.service';

/** The bike's most urgent reminder, if it has one. */
export function NextReminderLine({ bike }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dueStatus = useBikeDueStatuses(bike)?.[0];
  if (!dueStatus) return null;

  const isOverdue = dueStatus.group === 'overdue';
  return (
    <View style={styles.line}>
      <Icon
        name={isOverdue ? 'alert-circle-outline' : 'time-outline'}
        size={20}
        color={isOverdue ? 'danger' : 'accent'}
      />
      <Text variant="secondary" color={isOverdue ? 'danger' : 'text'}>
        {joinParts([dueStatus.reminder.title, formatUrgency(dueStatus, { t, formatters })])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
