import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../../components/attachments/Thumbnail';
import { PHOTO_SOURCES } from '../../../components/attachments/useAttachmentPicker';
import { ButtonRow } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/display/Icon';
import { Notice } from '../../../components/display/Notice';
import { PermissionNotice } from '../../../components/display/PermissionNotice';
import { SOURCE_ICONS } from '../../../constants/icons';
import { colors, radii, spacing } from '../../../constants/theme';
import { useAddPhotos, usePhotos } from '../../../services/photos.service';
import { PhotoGrid } from '../PhotoGrid';

function SelectablePhoto({ photo, label, isSelected, ...touchableProps }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile]}
      {...touchableProps}
    >
      <Thumbnail attachment={photo} style={StyleSheet.absoluteFill} />
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        {isSelected && <Icon name="checkmark" size={18} color="onAccent" />}
      </View>
    </Touchable>
  );
}

/** Selects among the bike's photos. New ones go into the dossier at once, so a draft keeps them. */
export function PhotoSelectionField({ form, kind, bike }) {
  const { t } = useTranslation();
  const photos = usePhotos(bike.id);
  const addPhotos = useAddPhotos({ bikeId: bike.id, subject: kind });
  const { value: photoIds, onChange } = useController({
    control: form.control,
    name: 'photoIds',
  }).field;

  const togglePhoto = (photoId) =>
    onChange(
      photoIds.includes(photoId) ? photoIds.filter((id) => id !== photoId) : [...photoIds, photoId],
    );
  const selectPhotos = (newPhotos) => onChange([...photoIds, ...newPhotos.map(({ id }) => id)]);

  return (
    <>
      <ButtonRow
        buttons={PHOTO_SOURCES.map((source) => ({
          label: t(`photos.shortSources.${source}`),
          icon: SOURCE_ICONS[source],
          variant: 'outlined',
          isDisabled: addPhotos.isPending,
          isBusy: addPhotos.isPending && addPhotos.variables === source,
          onPress: () => addPhotos.mutate(source, { onSuccess: selectPhotos }),
        }))}
      />
      <PermissionNotice error={addPhotos.error} />
      {photos?.length === 0 && (
        <Notice icon="images-outline" message={t('incidents.photos.none')} />
      )}
      <PhotoGrid
        photos={photos ?? []}
        renderPhoto={(photo, label) => (
          <SelectablePhoto
            photo={photo}
            label={label}
            isSelected={photoIds.includes(photo.id)}
            isDisabled={addPhotos.isPending}
            onPress={() => togglePhoto(photo.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.line,
    overflow: 'hidden',
  },
  selectedTile: { borderColor: colors.accent },
  mark: {
    width: 26,
    height: 26,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.scrim,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
});
