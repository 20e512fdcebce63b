import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants/theme';
import { Button } from '../controls/Button';
import { AlertText } from './AlertText';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_ICONS = {
  neutral: 'information-circle-outline',
  accent: 'warning-outline',
  danger: 'alert-circle-outline',
  success: 'checkmark-circle-outline',
};

/** An inline message. `action` is `{ label, onPress }`. All tones but 'neutral' are announced. */
export function Notice({ message, tone = 'neutral', icon = TONE_ICONS[tone], action }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.messageRow}>
        <Icon name={icon} size={18} color={color} />
        {tone === 'neutral' ? (
          <Text variant="secondary">{message}</Text>
        ) : (
          <AlertText variant="secondary" color="text" message={message} />
        )}
      </View>
      {action && <Button variant="outlined" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.tile, padding: spacing.md, gap: spacing.md },
  messageRow: { flexDirection: 'row', gap: spacing.sm },
});
