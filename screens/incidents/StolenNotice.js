import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/display/Notice';
import { useStatusChange } from './useStatusChange';

/** Says that `bike` is stolen, and offers to mark it as recovered. */
export function StolenNotice({ bike }) {
  const { t } = useTranslation();
  const requestStatusChange = useStatusChange(bike);
  return (
    <Notice
      tone="danger"
      message={t('incidents.stolenNotice')}
      action={{
        label: t('incidents.status.active.action'),
        onPress: () => requestStatusChange('active'),
      }}
    />
  );
}
