import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PHOTO_SOURCES } from '../../components/attachments/useAttachmentPicker';
import { Button, ButtonRow } from '../../components/controls/Button';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { EmptyState } from '../../components/display/EmptyState';
import { PermissionNotice } from '../../components/display/PermissionNotice';
import { ListScreen } from '../../components/layout/ListScreen';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { SOURCE_ICONS } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { PHOTO_SUBJECTS } from '../../domain/schemas/photo';
import { joinParts } from '../../domain/text';
import { useBike } from '../../services/bikes.service';
import { useAddPhotos, usePhotos } from '../../services/photos.service';
import { PhotoTile, TILE_MARGIN } from './PhotoTile';

// From here on, words no longer fit under half-width images.
const SINGLE_COLUMN_FONT_SCALE = 1.5;

const filterBySubject = (photos, subject) =>
  subject ? photos.filter((photo) => photo.subject === subject) : photos;

function SubjectFilter({ bike, photos, subject, onChange }) {
  const { t } = useTranslation();
  const options = [null, ...PHOTO_SUBJECTS].flatMap((value) => {
    const photoCount = filterBySubject(photos, value).length;
    if (value === 'battery' && bike.kind !== 'ebike' && photoCount === 0) return [];
    const name = t(value ? `common.photoSubjects.${value}` : 'photos.filter.all');
    return { value, label: joinParts([name, photoCount]) };
  });
  return (
    <ChipGroup
      label={t('photos.filter.label')}
      options={options}
      value={subject}
      onChange={onChange}
      isScrollable
    />
  );
}

/** `addPhotos` is the mutation of useAddPhotos. */
function AddPhotoButtons({ addPhotos }) {
  const { t } = useTranslation();
  if (addPhotos.isPending) return <Button label={t('photos.adding')} isCompact isBusy />;

  const buttons = PHOTO_SOURCES.map((source) => ({
    label: t(`photos.shortSources.${source}`),
    icon: SOURCE_ICONS[source],
    variant: source === 'camera' ? 'primary' : 'outlined',
    onPress: () => addPhotos.mutate(source),
  }));
  return (
    <View style={styles.addButtons}>
      <PermissionNotice error={addPhotos.error} />
      <ButtonRow buttons={buttons} />
    </View>
  );
}

function NoPhotos({ subject, children }) {
  const { t } = useTranslation();
  const textKey = subject ? 'photos.emptySubject' : 'photos.empty';
  const textValues = { subject: subject && t(`common.photoSubjects.${subject}`) };
  return (
    <View style={styles.empty}>
      <EmptyState
        icon="camera-outline"
        title={t(`${textKey}.title`, textValues)}
        message={t(`${textKey}.message`, textValues)}
      />
      {children}
    </View>
  );
}

/** The selected subject filters the grid, and marks the photos that are added meanwhile. */
export function PhotosScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { bikeId } = route.params;
  const [subject, setSubject] = useState(route.params.subject ?? null);
  const bike = useBike(bikeId);
  const photos = usePhotos(bikeId);
  const addPhotos = useAddPhotos({ bikeId, subject });
  const columnCount = useWindowDimensions().fontScale < SINGLE_COLUMN_FONT_SCALE ? 2 : 1;
  if (!bike || !photos) return <LoadingScreen title={t('photos.title')} />;

  const shownPhotos = filterBySubject(photos, subject);
  const addButtons = <AddPhotoButtons addPhotos={addPhotos} />;
  const openViewer = (initialIndex) =>
    navigation.navigate('PhotoViewer', {
      bikeId,
      photoIds: shownPhotos.map((photo) => photo.id),
      initialIndex,
    });

  return (
    <ListScreen
      title={t('photos.title')}
      toolbar={
        photos.length > 0 && (
          <SubjectFilter bike={bike} photos={photos} subject={subject} onChange={setSubject} />
        )
      }
      items={shownPhotos}
      renderItem={(photo, index) => (
        <PhotoTile
          photo={photo}
          isCover={photo.id === bike.coverPhotoId}
          onPress={() => openViewer(index)}
        />
      )}
      hasItemGap={false}
      listProps={{ numColumns: columnCount, contentContainerStyle: styles.grid }}
      empty={<NoPhotos subject={subject}>{addButtons}</NoPhotos>}
      footer={shownPhotos.length > 0 && addButtons}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.page - TILE_MARGIN },
  empty: { paddingHorizontal: TILE_MARGIN, paddingBottom: spacing.xl },
  addButtons: { gap: spacing.md },
});
