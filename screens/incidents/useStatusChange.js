import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/overlays/DialogProvider';
import { INCIDENT_KIND_ICONS } from '../../constants/icons';
import { useSetBikeStatus } from '../../services/bikes.service';

const STATUS_ICONS = { stolen: INCIDENT_KIND_ICONS.theft, active: 'bicycle-outline' };

/** Returns a function that sets `bike` to 'stolen' or 'active' if the user confirms it. */
export function useStatusChange(bike) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const setBikeStatus = useSetBikeStatus(bike.id);

  return async function requestStatusChange(status) {
    const isConfirmed = await requestConfirmation({
      icon: STATUS_ICONS[status],
      title: t(`incidents.status.${status}.title`, { name: bike.name }),
      message: t(`incidents.status.${status}.message`),
      confirmLabel: t(`incidents.status.${status}.action`),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) setBikeStatus.mutate(status);
  };
}
