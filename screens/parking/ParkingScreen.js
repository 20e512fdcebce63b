import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/display/EmptyState';
import { SectionHeading } from '../../components/display/SectionHeading';
import { Text } from '../../components/display/Text';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { Screen } from '../../components/layout/Screen';
import { hasCoordinates } from '../../domain/parking/parkingSpot';
import { useParkingSpot, useSaveCurrentLocation } from '../../services/parking.service';
import { LocationErrorNotice } from './LocationErrorNotice';
import { EditNoteDialog, NewSpotDialog } from './NoteDialogs';
import { SpotCard } from './SpotCard';
import { SpotMenu } from './SpotMenu';

function SpotContent({ spot, ...menuProps }) {
  const { t } = useTranslation();
  if (!spot) {
    return (
      <EmptyState
        icon="location-outline"
        title={t('parking.empty.title')}
        message={t('parking.empty.message')}
      />
    );
  }
  return (
    <>
      <SpotCard spot={spot} />
      {hasCoordinates(spot) && <Text variant="caption">{t('parking.map.caption')}</Text>}
      <SpotMenu spot={spot} {...menuProps} />
    </>
  );
}

export function ParkingScreen({ route }) {
  const { bikeId } = route.params;
  const { t } = useTranslation();
  const spot = useParkingSpot(bikeId);
  const saveLocation = useSaveCurrentLocation();
  const [isEnteringSpot, setIsEnteringSpot] = useState(false);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const title = t('bike.sections.Parking');
  if (spot === undefined) return <LoadingScreen title={title} />;

  const openSpotDialog = () => setIsEnteringSpot(true);

  function handleSpotEntered() {
    setIsEnteringSpot(false);
    if (saveLocation.isError) saveLocation.reset();
  }

  const footer = (
    <>
      <Button
        icon="locate"
        label={saveLocation.isPending ? t('parking.locating') : t('parking.saveLocation')}
        isBusy={saveLocation.isPending}
        onPress={() => saveLocation.mutate(bikeId)}
      />
      {(!spot || saveLocation.isError) && (
        <Button variant="outlined" label={t('parking.enterSpot')} onPress={openSpotDialog} />
      )}
    </>
  );

  return (
    <>
      {/* A new key resets the scroll position, which brings the error notice into view. */}
      <Screen key={saveLocation.isError} title={title} footer={footer}>
        {saveLocation.isError && <LocationErrorNotice error={saveLocation.error} />}
        {saveLocation.isError && spot && (
          <SectionHeading>{t('parking.previousSpot')}</SectionHeading>
        )}
        <SpotContent
          spot={spot}
          onEditNote={() => setIsEditingNote(true)}
          onEnterSpot={openSpotDialog}
        />
      </Screen>
      {isEditingNote && spot && (
        <EditNoteDialog spot={spot} onDismiss={() => setIsEditingNote(false)} />
      )}
      {isEnteringSpot && (
        <NewSpotDialog
          bikeId={bikeId}
          hasPreviousSpot={spot !== null}
          onSaved={handleSpotEntered}
          onDismiss={() => setIsEnteringSpot(false)}
        />
      )}
    </>
  );
}
