import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/attachments/Thumbnail';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../context/SettingsContext';
import { describePhoto } from '../../domain/photos/describePhoto';

export const TILE_MARGIN = spacing.md / 2;

function CoverBadge() {
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <Icon name="star" size={12} color="onAccent" />
      <Text variant="caption" color="onAccent" style={styles.badgeLabel}>
        {t('photos.cover.badge')}
      </Text>
    </View>
  );
}

export function PhotoTile({ photo, isCover, onPress }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { title, detail } = describePhoto(photo, { t, formatters });

  return (
    <Touchable onPress={onPress} style={[styles.tile, isCover && styles.coverTile]}>
      <Thumbnail attachment={photo} style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={photo.caption ? 2 : undefined}>
          {title ?? t('photos.photo')}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
      {isCover && <CoverBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    margin: TILE_MARGIN,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  coverTile: { borderColor: colors.accentOutline },
  thumbnail: { width: '100%', aspectRatio: 4 / 3 },
  texts: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  badgeLabel: { fontWeight: '700' },
});
