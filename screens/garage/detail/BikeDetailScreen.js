import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/display/Notice';
import { SectionHeading } from '../../../components/display/SectionHeading';
import { LoadingScreen } from '../../../components/layout/LoadingScreen';
import { Sheet } from '../../../components/overlays/Sheet';
import { useBike } from '../../../services/bikes.service';
import { StolenNotice } from '../../incidents/StolenNotice';
import { useBikeHints } from '../useBikeHints';
import { BikeData } from './BikeData';
import { BikeHeadline } from './BikeHeadline';
import { BikeStats } from './BikeStats';
import { CoverLayout } from './CoverLayout';
import { ExportMenu } from './ExportMenu';
import { FactsProgress } from './FactsProgress';
import { CoreSections, FurtherSections } from './SectionMenus';

function BikeHintNotices({ bike }) {
  const hints = useBikeHints(bike.id, bike);
  return Object.entries(hints).map(([field, hint]) => (
    <Notice key={field} tone="accent" message={hint} />
  ));
}

export function BikeDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { bikeId } = route.params;
  const bike = useBike(bikeId);
  const [isExportSheetOpen, setIsExportSheetOpen] = useState(false);
  if (!bike) return <LoadingScreen title={t('common.bike')} />;

  function openExport(routeName, params) {
    setIsExportSheetOpen(false);
    navigation.navigate(routeName, { bikeId, ...params });
  }

  const actions = [
    {
      icon: 'share-outline',
      label: t('bike.exports.title'),
      onPress: () => setIsExportSheetOpen(true),
    },
    {
      icon: 'create-outline',
      label: t('bike.editor.editTitle'),
      onPress: () => navigation.navigate('BikeEditor', { bikeId }),
    },
  ];

  return (
    <CoverLayout bike={bike} actions={actions}>
      <BikeHeadline bike={bike} />
      {bike.status === 'stolen' && <StolenNotice bike={bike} />}
      <BikeHintNotices bike={bike} />
      <BikeStats bike={bike} />
      <FactsProgress bike={bike} />
      <CoreSections bike={bike} />
      <FurtherSections bike={bike} />
      <BikeData bike={bike} />
      <SectionHeading>{t('bike.exports.title')}</SectionHeading>
      <ExportMenu onOpen={openExport} />
      {isExportSheetOpen && (
        <Sheet title={t('bike.exports.title')} onDismiss={() => setIsExportSheetOpen(false)}>
          <ExportMenu onOpen={openExport} />
        </Sheet>
      )}
    </CoverLayout>
  );
}
