import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/overlays/Dialog';
import { useHasStoreRecovered } from '../../services/store.service';

/** Tells the user, once, that the store fell back to its last good state. */
export function RecoveryDialog() {
  const { t } = useTranslation();
  const hasRecovered = useHasStoreRecovered();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!hasRecovered || isDismissed) return null;

  const dismissDialog = () => setIsDismissed(true);
  return (
    <Dialog
      icon="warning-outline"
      title={t('common.recovery.title')}
      message={t('common.recovery.message')}
      actions={[{ label: t('common.close'), onPress: dismissDialog }]}
      onDismiss={dismissDialog}
    />
  );
}
