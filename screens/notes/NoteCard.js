import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Pill } from '../../components/display/Pill';
import { Text } from '../../components/display/Text';
import { NOTE_KIND_ICONS } from '../../constants/icons';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../context/SettingsContext';
import { countDaysBetween } from '../../domain/dates';
import { listNoteRows } from '../../domain/notes/listNoteRows';
import { getNameKey, getNoteName } from '../../domain/notes/noteFields';
import { getDateGroup } from '../../domain/reminders/dueStatus';
import { formatRelativeDays } from '../../domain/reminders/reminderTexts';
import { useToday } from '../../services/clock.service';
import { DUE_TONES } from '../reminders/dueTones';
import { EndReminderRow } from './EndReminderRow';
import { NoteRow } from './NoteRow';

function EndPill({ validUntil, today }) {
  const { t } = useTranslation();
  const daysLeft = countDaysBetween(today, validUntil);
  const label = t(daysLeft < 0 ? 'notes.ended' : 'notes.ends', {
    when: formatRelativeDays(daysLeft, { t }),
  });
  return <Pill tone={DUE_TONES[getDateGroup(daysLeft)]} label={label} />;
}

function NoteHeader({ note, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getNoteName(note);
  const kindLabel = t(`notes.kinds.${note.kind}`);
  return (
    <Touchable
      accessibilityHint={t('common.edit')}
      onPress={() => navigation.navigate('NoteEditor', { bikeId: note.bikeId, noteId: note.id })}
      style={styles.header}
    >
      <View style={styles.iconCircle}>
        <Icon name={NOTE_KIND_ICONS[note.kind]} />
      </View>
      <View style={styles.titles}>
        <Text variant="bodyStrong">{name || kindLabel}</Text>
        <View style={styles.subtitle}>
          {name !== '' && <Text variant="secondary">{kindLabel}</Text>}
          {note.validUntil !== null && <EndPill validUntil={note.validUntil} today={today} />}
        </View>
      </View>
      <Icon name="create-outline" size={20} />
    </Touchable>
  );
}

export function NoteCard({ note }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const rows = listNoteRows(note, { t, formatters }).filter(
    ({ key }) => key !== getNameKey(note.kind),
  );
  return (
    <MenuGroup variant="outlined">
      <NoteHeader note={note} today={today} />
      {rows.map((row) => (
        <NoteRow key={row.key} row={row} />
      ))}
      {note.validUntil !== null && note.validUntil > today && <EndReminderRow note={note} />}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.navyLight,
  },
  titles: { flex: 1, gap: spacing.xs },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
