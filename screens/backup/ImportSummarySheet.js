import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/display/Card';
import { StatTiles } from '../../components/display/StatTiles';
import { Text } from '../../components/display/Text';
import { useDialog } from '../../components/overlays/DialogProvider';
import { Sheet } from '../../components/overlays/Sheet';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../context/SettingsContext';
import { useBikes } from '../../services/bikes.service';

function ContentTiles({ records }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { bikes, photos, documents, services, reminders, ...otherRecords } = records;
  const remaining = Object.values(otherRecords).flat();
  const groups = Object.entries({ bikes, photos, documents, services, reminders, remaining });
  return (
    <StatTiles
      tiles={groups.map(([name, { length: count }]) => ({
        value: formatNumber(count),
        label: t(`backup.summary.${name}`, { count }),
      }))}
    />
  );
}

/** `counts` maps a message key below `backup.<mode>` to its number of records. */
function ModeCard({ mode, counts, variant, onPress }) {
  const { t } = useTranslation();
  const changes = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`backup.${mode}.${key}`, { count }));
  return (
    <Card variant="plain">
      <View style={styles.texts}>
        <Text variant="label">{changes.join('\n') || t(`backup.${mode}.none`)}</Text>
        <Text variant="secondary">{t(`backup.${mode}.effect`)}</Text>
      </View>
      <Button isCompact variant={variant} label={t(`backup.${mode}.label`)} onPress={onPress} />
    </Card>
  );
}

/** Shows what `backup` holds and what each mode would do. Calls `onSelect` with a mode or null. */
export function ImportSummarySheet({ backup, plans: { merge, replace }, onSelect }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { requestConfirmation } = useDialog();
  const isGarageEmpty = useBikes()?.length === 0;
  const isReplaceLossy = replace.removedCount + replace.revertedCount > 0;
  const losslessReplaceVariant = isGarageEmpty ? 'primary' : 'outlined';

  async function selectReplace() {
    const isConfirmed =
      !isReplaceLossy ||
      (await requestConfirmation({
        icon: 'trash-outline',
        title: t('backup.replace.confirmTitle'),
        message: t('backup.replace.confirmMessage'),
        confirmLabel: t('backup.replace.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) onSelect('replace');
  }

  return (
    <Sheet
      title={t('backup.summary.title')}
      subtitle={t('backup.summary.exportedAt', { date: formatDateTime(backup.exportedAt) })}
      onDismiss={() => onSelect(null)}
    >
      <ContentTiles records={backup.records} />
      <ModeCard
        mode="merge"
        counts={{ added: merge.addedCount, updated: merge.updatedCount }}
        variant={isGarageEmpty ? 'outlined' : 'primary'}
        onPress={() => onSelect('merge')}
      />
      <ModeCard
        mode="replace"
        counts={{ removed: replace.removedCount, reverted: replace.revertedCount }}
        variant={isReplaceLossy ? 'danger' : losslessReplaceVariant}
        onPress={selectReplace}
      />
      <Button variant="text" label={t('common.cancel')} onPress={() => onSelect(null)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xs } });
