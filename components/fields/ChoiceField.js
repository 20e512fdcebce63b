import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { ChipGroup } from '../controls/ChipGroup';
import { Text } from '../display/Text';

/** A labelled ChipGroup, for a few options. */
export function ChoiceField({ control, name, label, options }) {
  const { field } = useController({ control, name });
  return (
    <View style={styles.field}>
      <Text variant="secondary">{label}</Text>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm, paddingVertical: spacing.xs } });
