import { StyleSheet, View } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { colors, radii, spacing } from '../../constants/theme';
import { Touchable } from '../controls/Touchable';

function CardContent({ isFlush, onPress, children }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={!isFlush && styles.padded}>
      {children}
    </Container>
  );
}

/** `variant` is 'outlined', 'plain', 'danger', 'navy' or 'menu'. `isFlush` drops the padding. */
export function Card({ variant = 'outlined', isFlush = false, onPress, style, children }) {
  return (
    <PaperCard mode="contained" style={[styles.card, styles[variant], style]}>
      <CardContent isFlush={isFlush} onPress={onPress}>
        {children}
      </CardContent>
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  outlined: { backgroundColor: colors.card, borderColor: colors.accentOutline },
  plain: { backgroundColor: colors.card, borderColor: colors.line },
  danger: { backgroundColor: colors.card, borderColor: colors.danger },
  navy: { backgroundColor: colors.navy, borderColor: colors.navy },
  menu: { backgroundColor: colors.navy, borderColor: colors.accentOutline },
});
