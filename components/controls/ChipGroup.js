import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

function Chip({ label, icon, isSelected, onPress }) {
  const color = isSelected ? 'onAccent' : 'accent';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * One choice among `{ value, label, icon? }` options. The chips wrap, or with `isScrollable` form
 * one row that scrolls to the screen's edges. `label` names the group for screen readers.
 */
export function ChipGroup({ label, options, value, onChange, isScrollable = false }) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isScrollable && styles.wrappingGroup]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  wrappingGroup: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  scrollerContent: { paddingHorizontal: spacing.page },
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.accentOutline,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
});
