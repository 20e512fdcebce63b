import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { colors } from '../../constants/theme';
import { Notice } from '../display/Notice';
import { Spinner } from '../display/Spinner';

/** A page of ZoomPager: the image at `uri`, fitted into `pageSize`, or a spinner without one. */
export function ZoomImage({ uri, label, pageSize }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(null);
  const [failedUri, setFailedUri] = useState(null);
  if (!uri) return <Spinner size="large" />;
  if (uri === failedUri) return <Notice message={t('photos.errors.notShown')} />;

  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={label}
      // Zooming needs every pixel.
      allowDownscaling={false}
      cachePolicy="none"
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setFailedUri(uri)}
      // Panning stops at the edges of this box, so it takes the image's own shape.
      style={aspectRatio ? [styles.image, fitContainer(aspectRatio, pageSize)] : pageSize}
    />
  );
}

const styles = StyleSheet.create({ image: { backgroundColor: colors.paper } });
