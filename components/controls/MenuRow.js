import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { SplitRow } from '../layout/SplitRow';
import { Touchable } from './Touchable';

/** A row with an icon, a label and a value. With `onPress`, `accessory` defaults to a chevron. */
export function MenuRow({
  icon,
  label,
  description,
  value,
  valueColor,
  isDestructive = false,
  onPress,
  accessory = onPress && !isDestructive && <Icon name="chevron-forward" size={18} />,
  ...touchableProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.row} {...touchableProps}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <SplitRow>
          <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
          {Boolean(value) && (
            <Text variant="secondary" color={valueColor}>
              {value}
            </Text>
          )}
        </SplitRow>
        {Boolean(description) && <Text variant="secondary">{description}</Text>}
      </View>
      {accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
});
