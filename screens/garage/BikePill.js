import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/display/Pill';

const STATUS_TONES = { sold: 'neutral', stolen: 'danger' };

/** Marks a sold or stolen bike, else an e-bike. */
export function BikePill({ bike }) {
  const { t } = useTranslation();
  if (bike.status !== 'active') {
    return (
      <Pill tone={STATUS_TONES[bike.status]} label={t(`common.bikeStatuses.${bike.status}`)} />
    );
  }
  return bike.kind === 'ebike' ? <Pill label={t('common.bikeKinds.ebike')} /> : null;
}
