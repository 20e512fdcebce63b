import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { Spinner } from '../display/Spinner';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = { primary: 'onAccent', outlined: 'accent', danger: 'danger', text: 'text' };

/** `variant` is 'primary', 'outlined', 'danger' or 'text'. The label wraps and is never cut. */
export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {isBusy && <Spinner color={labelColor} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={labelColor} />}
      <Text variant={isCompact ? 'label' : 'bodyStrong'} color={labelColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays compact `buttons` side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} isCompact style={styles.rowButton} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  outlined: { borderColor: colors.accent },
  danger: { borderColor: colors.danger },
  text: { borderWidth: 0, minHeight: sizes.touchTarget },
  label: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowButton: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
