import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { ScreenTitle } from '../layout/ScreenTitle';
import { useBottomInset } from '../layout/useBottomInset';
import { Overlay } from './Overlay';

function CardContent({ isScrollable, children }) {
  if (!isScrollable) return <View style={styles.content}>{children}</View>;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

/**
 * A centred card, open while mounted. `actions` is a list of Button props, stacked below
 * `children`. Turn `isScrollable` off if `children` hold a list of their own.
 */
export function Dialog({
  icon,
  tone = 'accent',
  title,
  message,
  actions,
  isScrollable = true,
  onDismiss,
  children,
}) {
  const visibleAreaStyle = { marginTop: useSafeAreaInsets().top, marginBottom: useBottomInset() };
  const { color, backgroundColor } = tones[tone];

  return (
    <Overlay onDismiss={onDismiss}>
      <View style={[styles.visibleArea, visibleAreaStyle]}>
        <View role="dialog" aria-modal aria-label={title} style={styles.card}>
          <CardContent isScrollable={isScrollable}>
            {icon && (
              <View style={[styles.iconCircle, { backgroundColor }]}>
                <Icon name={icon} size={28} color={color} />
              </View>
            )}
            <ScreenTitle style={styles.text}>{title}</ScreenTitle>
            {Boolean(message) && (
              <Text color="textSecondary" style={styles.text}>
                {message}
              </Text>
            )}
            {children}
            {actions && (
              <View style={styles.actions}>
                {actions.map((action, index) => (
                  <Button key={index} {...action} />
                ))}
              </View>
            )}
          </CardContent>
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
  content: { flexShrink: 1, gap: spacing.md, padding: spacing.page },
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
