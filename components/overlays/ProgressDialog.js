import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../display/ProgressBar';
import { Dialog } from './Dialog';

// Only the button cancels: a stray tap beside the card must not abort a long job.
const ignoreDismissal = () => {};

export function ProgressDialog({ icon, title, message, progress, onCancel }) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon={icon}
      title={title}
      message={message}
      actions={[{ label: t('common.cancel'), variant: 'text', onPress: onCancel }]}
      onDismiss={ignoreDismissal}
    >
      <ProgressBar progress={progress} label={title} />
    </Dialog>
  );
}
