import { Image } from 'expo-image';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Thumbnail } from '../../components/attachments/Thumbnail';
import { BikeDrawing } from '../../components/drawings/BikeDrawing';
import { colors } from '../../constants/theme';
import { useAttachmentUri } from '../../services/attachments.service';
import { usePhoto } from '../../services/photos.service';

/** The full image, darkened at the top so that the status bar stays legible. */
function HeaderImage({ photo }) {
  const uri = useAttachmentUri(photo);
  const gradientId = useId();
  return (
    <>
      {Boolean(uri) && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.page} stopOpacity={0.5} />
              <Stop offset="0.4" stopColor={colors.page} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </>
  );
}

/** The thumbnail of the bike's cover photo, or its drawing. `isHeader` loads the full image. */
export function BikeCover({ bike, isHeader = false, style }) {
  const photo = usePhoto(bike.coverPhotoId);
  if (photo === null) return <BikeDrawing kind={bike.kind} style={style} />;

  return (
    <View aria-hidden style={[styles.box, style]}>
      {photo && <Thumbnail attachment={photo} style={StyleSheet.absoluteFill} />}
      {photo && isHeader && <HeaderImage photo={photo} />}
    </View>
  );
}

const styles = StyleSheet.create({ box: { backgroundColor: colors.navy } });
