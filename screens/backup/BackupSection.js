import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import { Notice } from '../../components/display/Notice';
import { SectionHeading } from '../../components/display/SectionHeading';
import { useFormatters } from '../../context/SettingsContext';
import { useExportBackup, useLastBackupTime } from '../../services/backup.service';
import { BackupProgress } from './BackupProgress';
import { ImportRow } from './ImportRow';
import { useBackupConfirmations } from './useBackupConfirmations';

function ExportRow() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const lastBackupTime = useLastBackupTime();
  const exportBackup = useExportBackup(useBackupConfirmations());
  return (
    <>
      <MenuRow
        icon="share-outline"
        label={t('backup.export.label')}
        description={
          lastBackupTime
            ? t('backup.export.last', { date: formatDateTime(lastBackupTime) })
            : t('backup.export.never')
        }
        isDisabled={exportBackup.isPending}
        onPress={exportBackup.mutate}
      />
      <BackupProgress step={exportBackup.step} />
    </>
  );
}

export function BackupSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading>{t('backup.heading')}</SectionHeading>
      <MenuGroup>
        <ExportRow />
        <ImportRow />
      </MenuGroup>
      <Notice icon="lock-open-outline" message={t('backup.notEncrypted')} />
    </>
  );
}
