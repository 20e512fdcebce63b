import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button } from '../controls/Button';
import { BadgeDrawing } from '../drawings/BadgeDrawing';
import { Text } from './Text';

/** Shows `drawing`, or `icon` on a head badge. `action` is `{ label, onPress }`. */
export function EmptyState({
  icon,
  drawing = <BadgeDrawing icon={icon} />,
  title,
  message,
  action,
}) {
  return (
    <View style={styles.container}>
      {drawing}
      <Text variant="heading" role="heading" aria-level={2} style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: spacing.xxl },
  text: { textAlign: 'center', paddingHorizontal: spacing.md },
  action: { marginTop: spacing.md },
});
