import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

/** A checkbox whose target and accessible name are the whole row of `children`. */
export function CheckboxRow({ isChecked, onChange, style, children, ...touchableProps }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
      {...touchableProps}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? 'accent' : 'textSecondary'}
      />
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, gap: 2 },
});
