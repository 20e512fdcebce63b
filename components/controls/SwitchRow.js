import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { spacing } from '../../constants/theme';
import { MenuRow } from './MenuRow';

/** A menu row with a switch. Tapping the label toggles it too. */
export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }) {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <MenuRow {...rowProps} />
      </Pressable>
      <Switch
        accessibilityLabel={rowProps.label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  label: { flex: 1 },
});
