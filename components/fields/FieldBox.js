import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const MIN_HEIGHT = 60;

/** The outlined box of a field: icon, label above `children`, and a trailing `accessory`. */
export function FieldBox({ icon, label, isFocused, hasError, accessory, children }) {
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} />
        </View>
      )}
      <View style={styles.content}>
        <Text variant="caption" aria-hidden>
          {label}
        </Text>
        {children}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.input,
  },
  icon: { height: MIN_HEIGHT, alignSelf: 'flex-start', justifyContent: 'center' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  content: { flex: 1, gap: 2, paddingVertical: spacing.sm },
});
