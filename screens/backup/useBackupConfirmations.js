import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/overlays/DialogProvider';
import { BYTES_PER_MEGABYTE } from '../../constants/limits';

const LARGE_BACKUP_BYTES = 500 * BYTES_PER_MEGABYTE;

/** Each function resolves to true if there is nothing to ask, or the user agrees. */
export function useBackupConfirmations() {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();

  const confirmWarning = (title, message) =>
    requestConfirmation({
      icon: 'warning-outline',
      title,
      message,
      confirmLabel: t('backup.continue'),
    });

  async function confirmSize(messageKey, byteCount) {
    if (byteCount <= LARGE_BACKUP_BYTES) return true;
    const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
    return confirmWarning(t('backup.largeTitle'), t(messageKey, { megabytes }));
  }

  async function confirmMissingFiles(count) {
    if (count === 0) return true;
    return confirmWarning(
      t('backup.export.missingFilesTitle'),
      t('backup.export.missingFiles', { count }),
    );
  }

  return {
    confirmImportSize: (byteCount) => confirmSize('backup.import.largeMessage', byteCount),
    confirmSaved: () =>
      requestConfirmation({
        icon: 'archive-outline',
        title: t('backup.export.savedTitle'),
        message: t('backup.export.savedMessage'),
        confirmLabel: t('backup.export.saved'),
        cancelLabel: t('backup.export.notSaved'),
      }),
    confirmSharing: async ({ byteCount, missingFileCount }) =>
      (await confirmMissingFiles(missingFileCount)) &&
      confirmSize('backup.export.largeMessage', byteCount),
  };
}
