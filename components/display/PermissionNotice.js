import { useTranslation } from 'react-i18next';
import { PermissionDeniedError } from '../../domain/errors';
import { useOpenSystemSettings } from '../../services/system.service';
import { Notice } from './Notice';

/** Offers "Open settings" if `error`, usually a mutation's, is a denied permission. */
export function PermissionNotice({ error }) {
  const { t } = useTranslation();
  const openSettings = useOpenSystemSettings();
  if (!(error instanceof PermissionDeniedError)) return null;

  return (
    <Notice
      tone="accent"
      message={t(error.messageKey)}
      action={{ label: t('common.openSettings'), onPress: openSettings.mutate }}
    />
  );
}
