import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/controls/MenuRow';
import { Notice } from '../../components/display/Notice';
import { Dialog } from '../../components/overlays/Dialog';
import { getErrorMessage } from '../../domain/errors';
import { useImportBackup } from '../../services/backup.service';
import { BackupProgress } from './BackupProgress';
import { ImportSummarySheet } from './ImportSummarySheet';
import { useBackupConfirmations } from './useBackupConfirmations';

function ImportErrorDialog({ error, onDismiss }) {
  const { t } = useTranslation();
  const { messageKey, messageValues } = getErrorMessage(error);
  return (
    <Dialog
      icon="close-circle-outline"
      tone="danger"
      title={t('backup.import.failedTitle')}
      message={t('backup.import.unchanged')}
      actions={[{ label: t('common.close'), onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <Notice tone="danger" message={t(messageKey, messageValues)} />
    </Dialog>
  );
}

export function ImportRow() {
  const { t } = useTranslation();
  const [modeRequest, setModeRequest] = useState(null);
  const importBackup = useImportBackup({
    confirmSize: useBackupConfirmations().confirmImportSize,
    requestMode: (preview) => new Promise((resolve) => setModeRequest({ preview, resolve })),
  });

  function selectMode(mode) {
    setModeRequest(null);
    modeRequest.resolve(mode);
  }

  return (
    <>
      <MenuRow
        icon="download-outline"
        label={t('backup.import.label')}
        description={t('backup.import.description')}
        isDisabled={importBackup.isPending}
        onPress={importBackup.mutate}
      />
      <BackupProgress step={importBackup.step} />
      {modeRequest && <ImportSummarySheet {...modeRequest.preview} onSelect={selectMode} />}
      {importBackup.isError && (
        <ImportErrorDialog error={importBackup.error} onDismiss={importBackup.reset} />
      )}
    </>
  );
}
