import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/overlays/DialogProvider';
import { useFormatters } from '../../context/SettingsContext';
import { joinParts } from '../../domain/text';

/** Returns `({ isCover, incidents })` → promise of the answer to a question that names these uses. */
export function useConfirmPhotoDeletion() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { requestConfirmation } = useDialog();
  const describeIncident = ({ kind, occurredAt }) =>
    `${t(`common.incidentKinds.${kind}`)} (${formatDate(occurredAt)})`;

  return ({ isCover, incidents }) => {
    const sentences = [
      isCover && t('photos.delete.usedAsCover'),
      incidents.length > 0 &&
        t('photos.delete.usedByIncidents', {
          count: incidents.length,
          incidents: incidents.map(describeIncident).join(', '),
        }),
      t('photos.delete.message'),
    ];
    return requestConfirmation({
      icon: 'trash-outline',
      title: t('photos.delete.title'),
      message: joinParts(sentences, ' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  };
}
