import { FlatList, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

// A filter has a chip for each bike, so a scrolling row renders only those near the screen.
const INITIAL_CHIP_COUNT = 8;
const RENDERED_SCREEN_WIDTHS = 3;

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
  const getKey = (option) => String(option.value);
  const renderChip = (option) => (
    <Chip
      key={getKey(option)}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  );

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={isScrollable ? styles.scrollingGroup : styles.wrappingGroup}
    >
      {isScrollable ? (
        <FlatList
          horizontal
          data={options}
          renderItem={({ item }) => renderChip(item)}
          keyExtractor={getKey}
          initialNumToRender={INITIAL_CHIP_COUNT}
          windowSize={RENDERED_SCREEN_WIDTHS}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollingContent}
        />
      ) : (
        options.map(renderChip)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollingGroup: { marginHorizontal: -spacing.page },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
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
