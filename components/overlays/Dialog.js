import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Overlay } from './Overlay';

/** A centred card, open while mounted. `actions` is a list of Button props, stacked below `children`. */
export function Dialog({ icon, tone = 'accent', title, message, actions, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const { color, backgroundColor } = tones[tone];
  const visibleAreaStyle = {
    marginTop: insets.top,
    marginBottom: Math.max(insets.bottom, keyboardHeight),
  };

  return (
    <Overlay onDismiss={onDismiss}>
      <View style={[styles.visibleArea, visibleAreaStyle]}>
        <View role="dialog" aria-modal aria-label={title} style={styles.card}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {icon && (
              <View style={[styles.iconCircle, { backgroundColor }]}>
                <Icon name={icon} size={28} color={color} />
              </View>
            )}
            <Text variant="heading" role="heading" style={styles.text}>
              {title}
            </Text>
            {Boolean(message) && (
              <Text color="textSecondary" style={styles.text}>
                {message}
              </Text>
            )}
            {children}
            <View style={styles.actions}>
              {actions.map((action, index) => (
                <Button key={index} {...action} />
              ))}
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  visibleArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, padding: spacing.page },
  iconCircle: {
    width: 60,
    height: 60,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  text: { textAlign: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
