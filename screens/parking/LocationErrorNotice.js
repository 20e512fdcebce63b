import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/display/Notice';
import { PermissionNotice } from '../../components/display/PermissionNotice';
import { getErrorMessage, PermissionDeniedError } from '../../domain/errors';

export function LocationErrorNotice({ error }) {
  const { t } = useTranslation();
  if (error instanceof PermissionDeniedError) return <PermissionNotice error={error} />;
  return <Notice tone="accent" message={t(getErrorMessage(error).messageKey)} />;
}
