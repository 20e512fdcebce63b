import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { colors, spacing } from '../../constants/theme';
import { Card } from '../display/Card';

export function InsetDivider() {
  return <Divider style={styles.divider} />;
}

/** A card of rows with inset dividers. `variant` is that of Card. */
export function MenuGroup({ variant = 'menu', children }) {
  return (
    <Card variant={variant} isFlush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <InsetDivider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.accentDivider },
});
