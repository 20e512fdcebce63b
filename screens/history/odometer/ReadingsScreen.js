import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { MenuRow } from '../../../components/controls/MenuRow';
import { EmptyState } from '../../../components/display/EmptyState';
import { ListScreen } from '../../../components/layout/ListScreen';
import { LoadingScreen } from '../../../components/layout/LoadingScreen';
import { SERVICE_TYPE_ICONS } from '../../../constants/icons';
import { useFormatters } from '../../../context/SettingsContext';
import { isServiceEntry } from '../../../domain/history/odometer';
import { useDeleteReading, useReadings, useSaveReading } from '../../../services/history.service';
import { showUndoToast } from '../../../services/toast.service';
import { CardSegment } from '../CardSegment';
import { ReadingDialog } from './ReadingDialog';

function ReadingRow({ reading, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatters();
  const sourceProps = isServiceEntry(reading)
    ? { icon: SERVICE_TYPE_ICONS[reading.type], value: t(`common.serviceTypes.${reading.type}`) }
    : { icon: 'speedometer-outline' };
  return (
    <MenuRow
      label={formatDistance(reading.odometerKm)}
      description={formatDate(reading.date)}
      onPress={onPress}
      {...sourceProps}
    />
  );
}

export function ReadingsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { bikeId } = route.params;
  const readings = useReadings(bikeId);
  const saveReading = useSaveReading();
  const deleteReading = useDeleteReading();
  // Null while closed, else `{ reading? }`.
  const [dialog, setDialog] = useState(null);
  const title = t('history.readings.title');
  if (!readings) return <LoadingScreen title={title} />;

  function openReading(reading) {
    if (isServiceEntry(reading)) {
      navigation.navigate('ServiceEditor', { bikeId, serviceId: reading.id });
    } else {
      setDialog({ reading });
    }
  }

  function deleteWithUndo(reading) {
    const restoreReading = () =>
      saveReading.mutate({ bikeId, readingId: reading.id, values: reading });
    setDialog(null);
    deleteReading.mutate(reading, {
      onSuccess: () => showUndoToast('history.readings.deleted', restoreReading),
    });
  }

  const addAction = { label: t('history.readings.add'), onPress: () => setDialog({}) };
  return (
    <>
      <ListScreen
        title={title}
        items={readings}
        hasItemGap={false}
        renderItem={(reading, index) => (
          <CardSegment isFirst={index === 0} isLast={index === readings.length - 1}>
            <ReadingRow reading={reading} onPress={() => openReading(reading)} />
          </CardSegment>
        )}
        empty={
          <EmptyState
            icon="speedometer-outline"
            title={t('history.readings.empty.title')}
            message={t('history.readings.empty.message')}
            action={addAction}
          />
        }
        footer={readings.length > 0 && <Button {...addAction} />}
      />
      {dialog && (
        <ReadingDialog
          bikeId={bikeId}
          reading={dialog.reading}
          readings={readings}
          onDismiss={() => setDialog(null)}
        >
          {dialog.reading && (
            <MenuGroup variant="plain">
              <MenuRow
                icon="trash-outline"
                label={t('history.readings.delete')}
                isDestructive
                onPress={() => deleteWithUndo(dialog.reading)}
              />
            </MenuGroup>
          )}
        </ReadingDialog>
      )}
    </>
  );
}
