import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Button } from '../controls/Button';
import { AlertText } from '../display/AlertText';
import { Icon } from '../display/Icon';
import { useBottomInset } from '../layout/useBottomInset';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 92;

function ToastCard({ icon, color, messageKey, messageValues, action }) {
  const { t } = useTranslation();

  function runAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View style={[styles.card, { borderColor: colors[color] }, !action && styles.passive]}>
      <Icon name={icon} color={color} />
      <AlertText message={t(messageKey, messageValues)} style={styles.message} />
      {action && (
        <Button variant="outlined" isCompact label={t(action.labelKey)} onPress={runAction} />
      )}
    </View>
  );
}

const TOAST_RENDERERS = {
  success: ({ isVisible, props }) =>
    isVisible && <ToastCard icon="checkmark-circle" color="success" {...props} />,
  error: ({ isVisible, props }) =>
    isVisible && <ToastCard icon="alert-circle" color="danger" {...props} />,
};

export function ToastHost() {
  // The library avoids the keyboard only on iOS, and there it covers the footer button.
  const bottomInset = useBottomInset();
  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottomInset + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    width: '90%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, minWidth: '40%' },
});
