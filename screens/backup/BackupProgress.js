import { useTranslation } from 'react-i18next';
import { ProgressDialog } from '../../components/overlays/ProgressDialog';

export function BackupProgress({ step }) {
  const { t } = useTranslation();
  if (!step) return null;
  return (
    <ProgressDialog
      icon="archive-outline"
      title={t(`backup.steps.${step.name}`)}
      message={t('backup.keepOpen')}
      progress={step.progress}
      onCancel={step.cancel}
    />
  );
}
