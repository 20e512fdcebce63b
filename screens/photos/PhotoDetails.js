import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/controls/Button';
import { Card } from '../../components/display/Card';
import { Text } from '../../components/display/Text';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../context/SettingsContext';
import { joinParts } from '../../domain/text';
import { useSetCoverPhoto } from '../../services/photos.service';
import { PhotoDetailsDialog } from './PhotoDetailsDialog';

export function PhotoDetails({ photo, isCover }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const setCoverPhoto = useSetCoverPhoto();
  const [editedPhoto, setEditedPhoto] = useState(null);
  const buttons = [
    { label: t('common.edit'), icon: 'create-outline', onPress: () => setEditedPhoto(photo) },
    {
      label: t(isCover ? 'photos.cover.unset' : 'photos.cover.set'),
      icon: isCover ? 'star' : 'star-outline',
      variant: 'outlined',
      onPress: () =>
        setCoverPhoto.mutate({ bikeId: photo.bikeId, photoId: isCover ? null : photo.id }),
    },
  ];

  return (
    <Card variant="navy">
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={photo.caption ? 'text' : 'textSecondary'}
          numberOfLines={3}
        >
          {photo.caption || t('photos.details.noCaption')}
        </Text>
        <Text variant="secondary">
          {joinParts([formatDate(photo.takenAt), isCover && t('photos.cover.badge')])}
        </Text>
      </View>
      <ButtonRow buttons={buttons} />
      {editedPhoto && (
        <PhotoDetailsDialog photo={editedPhoto} onDismiss={() => setEditedPhoto(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xs } });
