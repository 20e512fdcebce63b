import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Touchable } from '../controls/Touchable';
import { Text } from './Text';

function StatTile({ value, label, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.tile}>
      <Text variant="bodyStrong" style={styles.text}>
        {value ?? '–'}
      </Text>
      <Text variant="caption" style={styles.text}>
        {label}
      </Text>
    </Container>
  );
}

/** A row of `{ value, label, onPress? }` tiles that wraps when the text is large. */
export function StatTiles({ tiles }) {
  return (
    <View style={styles.row}>
      {tiles.map((tile) => (
        <StatTile key={tile.label} {...tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.navy,
  },
  text: { textAlign: 'center' },
});
