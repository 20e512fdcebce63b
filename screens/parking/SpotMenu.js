import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import { buildMapsUrl, hasCoordinates } from '../../domain/parking/parkingSpot';
import { useClearSpot } from '../../services/parking.service';
import { useOpenUrl } from '../../services/system.service';

export function SpotMenu({ spot, onEditNote, onEnterSpot }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const clearSpot = useClearSpot();
  const openInMaps = () =>
    openUrl.mutate(
      buildMapsUrl(spot, { pinLabel: t('common.bike'), operatingSystem: Platform.OS }),
    );

  return (
    <MenuGroup>
      {hasCoordinates(spot) && (
        <MenuRow icon="map-outline" label={t('parking.openInMaps')} onPress={openInMaps} />
      )}
      <MenuRow
        icon="create-outline"
        label={spot.note ? t('parking.editNote') : t('parking.addNote')}
        onPress={onEditNote}
      />
      <MenuRow
        icon="swap-horizontal-outline"
        label={t('parking.enterNewSpot')}
        onPress={onEnterSpot}
      />
      <MenuRow
        icon="trash-outline"
        label={t('parking.clear')}
        isDestructive
        isDisabled={clearSpot.isPending}
        onPress={() => clearSpot.mutate(spot.bikeId)}
      />
    </MenuGroup>
  );
}
