import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/display/Card';
import { Text } from '../../components/display/Text';
import { SplitRow } from '../../components/layout/SplitRow';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../context/SettingsContext';
import { formatBrandAndModel } from '../../domain/bikes/bikeList';
import { formatBikeField } from '../../domain/bikes/formatBikeField';
import { joinParts } from '../../domain/text';
import { NextReminderLine } from '../reminders/NextReminderLine';
import { BikeCover } from './BikeCover';
import { BikePill } from './BikePill';

export function BikeCard({ bike }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const summary = joinParts([
    formatBrandAndModel(bike),
    formatBikeField(bike, 'odometerKm', formatters),
  ]);

  return (
    <Card
      variant={bike.status === 'active' ? 'outlined' : 'plain'}
      isFlush
      onPress={() => navigation.navigate('BikeDetail', { bikeId: bike.id })}
    >
      <BikeCover bike={bike} style={styles.cover} />
      <View style={styles.texts}>
        <SplitRow>
          <Text variant="subheading" numberOfLines={2}>
            {bike.name}
          </Text>
          <BikePill bike={bike} />
        </SplitRow>
        {summary !== '' && <Text variant="secondary">{summary}</Text>}
        <NextReminderLine bike={bike} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2 },
  texts: { gap: spacing.sm, padding: spacing.lg },
});
