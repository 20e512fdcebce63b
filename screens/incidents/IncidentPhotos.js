import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '../../components/attachments/Thumbnail';
import { Touchable } from '../../components/controls/Touchable';
import { SectionHeading } from '../../components/display/SectionHeading';
import { radii } from '../../constants/theme';
import { usePhotos } from '../../services/photos.service';
import { PhotoGrid } from './PhotoGrid';

export function IncidentPhotos({ incident: { bikeId, photoIds } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = usePhotos(bikeId)?.filter((photo) => photoIds.includes(photo.id));
  if (!photos?.length) return null;

  const openViewer = (photo) =>
    navigation.navigate('PhotoViewer', {
      bikeId,
      photoIds: photos.map(({ id }) => id),
      initialIndex: photos.indexOf(photo),
    });

  return (
    <>
      <SectionHeading>{t('incidents.facts.photos')}</SectionHeading>
      <PhotoGrid
        photos={photos}
        renderPhoto={(photo, label) => (
          <Touchable aria-label={label} onPress={() => openViewer(photo)} style={styles.tile}>
            <Thumbnail attachment={photo} style={styles.tile} />
          </Touchable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, borderRadius: radii.tile } });
