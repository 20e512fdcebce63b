import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { joinParts } from '../../domain/text';

/** Square cells, three a row. `renderPhoto(photo, label)` receives the photo's accessible name. */
export function PhotoGrid({ photos, renderPhoto }) {
  const { t } = useTranslation();
  const getLabel = (photo, index) =>
    joinParts([
      t('incidents.photos.numbered', { photoNumber: index + 1 }),
      photo.caption ?? (photo.subject && t(`common.photoSubjects.${photo.subject}`)),
    ]);

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          {renderPhoto(photo, getLabel(photo, index))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', aspectRatio: 1, padding: spacing.xs },
});
