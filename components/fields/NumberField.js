import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSettings } from '../../context/SettingsContext';
import { Text } from '../display/Text';
import { TextField } from './TextField';

/** A whole number, with an optional `unit` after it. */
export function NumberField({ unit, ...fieldProps }) {
  const unitLabel = unit && (
    <Text variant="secondary" style={styles.unit}>
      {unit}
    </Text>
  );
  return (
    <TextField inputMode="numeric" accessibilityHint={unit} accessory={unitLabel} {...fieldProps} />
  );
}

/** A distance in the unit that Settings names. */
export function DistanceField(fieldProps) {
  const { unit } = useSettings();
  return <NumberField icon="speedometer-outline" inputMode="decimal" unit={unit} {...fieldProps} />;
}

const styles = StyleSheet.create({ unit: { paddingRight: spacing.md } });
