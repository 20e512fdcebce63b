import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/overlays/DialogProvider';
import { getToday } from '../../domain/dates';

/** Returns a function that offers to open the editor with `bike` marked as sold. */
export function useSaleOffer(bike) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialog();

  return async function offerToMarkSold() {
    if (bike.status === 'sold') return;
    const isConfirmed = await requestConfirmation({
      icon: 'swap-horizontal-outline',
      title: t('exports.sale.title', { name: bike.name }),
      message: t('exports.sale.message'),
      confirmLabel: t('exports.sale.confirm'),
      cancelLabel: t('common.notNow'),
    });
    if (!isConfirmed) return;
    navigation.replace('BikeEditor', {
      bikeId: bike.id,
      focusField: 'salePrice',
      initialValues: { status: 'sold', saleDate: getToday() },
    });
  };
}
