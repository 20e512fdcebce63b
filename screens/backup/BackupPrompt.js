import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { MenuRow } from '../../components/controls/MenuRow';
import { Card } from '../../components/display/Card';
import { spacing } from '../../constants/theme';
import {
  useExportBackup,
  useIsBackupPromptDue,
  useResetBackupPrompt,
} from '../../services/backup.service';
import { BackupProgress } from './BackupProgress';
import { useBackupConfirmations } from './useBackupConfirmations';

/** Suggests a backup once much has changed since the last one. Renders nothing until then. */
export function BackupPrompt() {
  const { t } = useTranslation();
  const isDue = useIsBackupPromptDue();
  const resetPrompt = useResetBackupPrompt();
  const exportBackup = useExportBackup(useBackupConfirmations());
  if (!isDue) return null;

  return (
    <Card variant="navy" isFlush style={styles.card}>
      <View style={styles.row}>
        <View style={styles.action}>
          <MenuRow
            icon="archive-outline"
            label={t('backup.prompt.title')}
            description={t('backup.prompt.message')}
            accessory={null}
            isDisabled={exportBackup.isPending}
            onPress={exportBackup.mutate}
          />
        </View>
        <IconButton icon="close" label={t('backup.prompt.dismiss')} onPress={resetPrompt} />
      </View>
      <BackupProgress step={exportBackup.step} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  action: { flex: 1 },
});
