import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { decodeInputError } from '../../domain/input/formRules';
import { AlertText } from '../display/AlertText';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

function AlertLine({ icon, color, message }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <AlertText variant="secondary" color={color} message={message} />
    </View>
  );
}

/** The line under a field: its form `error`, else a non-blocking `hint`, else `helpText`. */
export function FieldMessage({ error, hint, helpText }) {
  const { t } = useTranslation();
  if (error) {
    const { messageKey, messageValues } = decodeInputError(error.message);
    return (
      <AlertLine
        icon="alert-circle-outline"
        color="danger"
        message={t(messageKey, messageValues)}
      />
    );
  }
  if (hint) return <AlertLine icon="warning-outline" color="accent" message={hint} />;
  if (helpText) {
    return (
      <Text variant="caption" style={styles.helpText}>
        {helpText}
      </Text>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  helpText: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
