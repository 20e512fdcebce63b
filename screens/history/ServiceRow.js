import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { SplitRow } from '../../components/layout/SplitRow';
import { SERVICE_TYPE_ICONS } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../context/SettingsContext';
import { getServiceCurrency } from '../../domain/history/serviceCosts';
import { joinParts } from '../../domain/text';
import { CardSegment } from './CardSegment';

export function ServiceRow({ bike, service, isFirst, isLast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndMonth, formatDistance, formatMoney } = useFormatters();
  const detail = joinParts([
    formatDayAndMonth(service.date),
    service.odometerKm !== null && formatDistance(service.odometerKm),
    service.workshop,
  ]);
  const openEditor = () =>
    navigation.navigate('ServiceEditor', { bikeId: bike.id, serviceId: service.id });

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable onPress={openEditor} style={styles.row}>
        <Icon name={SERVICE_TYPE_ICONS[service.type]} />
        <View style={styles.texts}>
          <SplitRow>
            <View style={styles.title}>
              <Text>{t(`common.serviceTypes.${service.type}`)}</Text>
              {service.documentId !== null && (
                <View role="img" aria-label={t('history.fields.documentId')}>
                  <Icon name="attach" size={16} color="textSecondary" />
                </View>
              )}
            </View>
            {service.cost !== null && (
              <Text variant="bodyStrong">
                {formatMoney(service.cost, getServiceCurrency(service, bike))}
              </Text>
            )}
          </SplitRow>
          <Text variant="secondary">{detail}</Text>
          {Boolean(service.notes) && (
            <Text variant="secondary" numberOfLines={2}>
              {service.notes}
            </Text>
          )}
        </View>
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
