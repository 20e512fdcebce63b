import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InsetDivider } from '../../components/controls/MenuGroup';
import { Card } from '../../components/display/Card';
import { DataRow } from '../../components/display/DataRow';
import { Pill } from '../../components/display/Pill';
import { Text } from '../../components/display/Text';
import { SplitRow } from '../../components/layout/SplitRow';
import { spacing } from '../../constants/theme';
import { useFormatters, useSettings } from '../../context/SettingsContext';
import {
  convertAccuracy,
  formatCoordinates,
  hasCoordinates,
} from '../../domain/parking/parkingSpot';
import { joinParts } from '../../domain/text';
import { useBike } from '../../services/bikes.service';
import { OverviewMap } from './OverviewMap';
import { useSpotAge } from './useSpotAge';

function AccuracyPill({ spot }) {
  const { t } = useTranslation();
  const { unit } = useSettings();
  const { formatNumber } = useFormatters();
  if (!hasCoordinates(spot)) return <Pill tone="neutral" label={t('parking.noteOnly')} />;
  if (spot.accuracyM === null) return null;

  const { value, symbol } = convertAccuracy(spot.accuracyM, unit);
  return <Pill label={t('parking.accuracy', { value: formatNumber(value), symbol })} />;
}

export function SpotCard({ spot }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const bike = useBike(spot.bikeId);
  const age = useSpotAge(spot);

  return (
    <Card variant="menu" isFlush>
      {hasCoordinates(spot) && <OverviewMap spot={spot} />}
      <View style={styles.summary}>
        <SplitRow>
          <Text variant="headline" role="heading" aria-level={2}>
            {age}
          </Text>
          <AccuracyPill spot={spot} />
        </SplitRow>
        <Text variant="secondary">{joinParts([bike?.name, formatDateTime(spot.savedAt)])}</Text>
        {Boolean(spot.note) && (
          <Text selectable style={styles.note}>
            {spot.note}
          </Text>
        )}
      </View>
      {hasCoordinates(spot) && (
        <>
          <InsetDivider />
          <DataRow label={t('parking.coordinates')} value={formatCoordinates(spot)} isCopyable />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.lg },
  note: { marginTop: spacing.sm },
});
