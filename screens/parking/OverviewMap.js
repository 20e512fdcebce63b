import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '../../components/display/Spinner';
import { Text } from '../../components/display/Text';
import { colors, spacing } from '../../constants/theme';
import { usePlatform } from '../../context/PlatformContext';
import { useMapPage } from '../../services/map.service';

const MAP_HEIGHT = 230;

export function OverviewMap({ spot }) {
  const { t } = useTranslation();
  const { WebPage } = usePlatform();
  const [width, setWidth] = useState(0);
  const mapPage = useMapPage(spot, { width, height: MAP_HEIGHT });

  return (
    <View style={styles.map} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {mapPage.isPending && <Spinner />}
      {mapPage.isError && (
        <Text variant="secondary" style={styles.error}>
          {t('parking.map.error')}
        </Text>
      )}
      {mapPage.isSuccess && (
        <WebPage
          html={mapPage.data}
          accessibilityLabel={t('parking.map.label')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, justifyContent: 'center', backgroundColor: colors.card },
  error: { padding: spacing.lg, textAlign: 'center' },
});
