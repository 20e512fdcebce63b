import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/display/Card';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { SplitRow } from '../../components/layout/SplitRow';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../context/SettingsContext';
import { joinParts } from '../../domain/text';
import { describeTimelineEntry } from '../../domain/timeline/describeTimelineEntry';
import { getEntryPresentation } from './getEntryPresentation';
import { RAIL_WIDTH, TimelineRail } from './TimelineRail';

function EntryMarker({ icon, color, isMilestone }) {
  const colorStyle = {
    borderColor: colors[color],
    backgroundColor: isMilestone ? colors[color] : colors.navy,
  };
  return (
    <View style={[styles.marker, colorStyle]}>
      <Icon name={icon} size={18} color={isMilestone ? 'onAccent' : color} />
    </View>
  );
}

export function TimelineEntry({ bike, entry, ...railProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { title, detail, amountText } = describeTimelineEntry(entry, { t, formatters, bike });
  const { routeName, params, ...markerProps } = getEntryPresentation(entry);
  const subtitle = joinParts([entry.date && formatters.formatDayAndMonth(entry.date), detail]);

  return (
    <TimelineRail marker={<EntryMarker {...markerProps} />} {...railProps}>
      <Card
        variant={markerProps.isMilestone ? 'menu' : 'plain'}
        isFlush
        onPress={() => navigation.navigate(routeName, { bikeId: bike.id, ...params })}
      >
        <View style={styles.texts}>
          <SplitRow>
            <Text>{title}</Text>
            {amountText !== '' && <Text variant="bodyStrong">{amountText}</Text>}
          </SplitRow>
          {subtitle !== '' && <Text variant="secondary">{subtitle}</Text>}
        </View>
      </Card>
    </TimelineRail>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: RAIL_WIDTH,
    height: RAIL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
  },
  texts: { minHeight: sizes.touchTarget, gap: spacing.xs, padding: spacing.md },
});
