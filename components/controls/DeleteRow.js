import { useTranslation } from 'react-i18next';
import { useDialog } from '../overlays/DialogProvider';
import { MenuRow } from './MenuRow';

/** The red last row of a menu. It calls `onDelete` once the user has confirmed `title` and `message`. */
export function DeleteRow({ label, title, message, onDelete }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title,
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return <MenuRow icon="trash-outline" label={label} isDestructive onPress={confirmDeletion} />;
}
