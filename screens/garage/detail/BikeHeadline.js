import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { SplitRow } from '../../../components/layout/SplitRow';
import { sizes, spacing } from '../../../constants/theme';
import { formatBrandAndModel } from '../../../domain/bikes/bikeList';
import { joinParts } from '../../../domain/text';
import { useCopyText } from '../../../services/system.service';
import { BikePill } from '../BikePill';

export function BikeHeadline({ bike }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <View>
      <SplitRow>
        <Text variant="headline" role="heading">
          {bike.name}
        </Text>
        <BikePill bike={bike} />
      </SplitRow>
      <SplitRow>
        <Text variant="secondary">
          {joinParts([formatBrandAndModel(bike), bike.year]) || t(`common.bikeKinds.${bike.kind}`)}
        </Text>
        {Boolean(bike.frameNumber) && (
          <Touchable
            aria-label={t('common.copyValue', {
              label: t('bike.fields.frameNumber'),
              value: bike.frameNumber,
            })}
            onPress={() => copyText.mutate(bike.frameNumber)}
            style={styles.frameNumber}
          >
            <Text>{bike.frameNumber}</Text>
            <Icon name="copy-outline" size={18} />
          </Touchable>
        )}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  frameNumber: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
