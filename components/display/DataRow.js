import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useCopyText } from '../../services/system.service';
import { Touchable } from '../controls/Touchable';
import { SplitRow } from '../layout/SplitRow';
import { Icon } from './Icon';
import { Text } from './Text';

function ActionableRow({ label, value, action }) {
  const Container = action ? Touchable : View;
  return (
    <Container accessible aria-label={action?.label} onPress={action?.onPress} style={styles.row}>
      <View style={styles.texts}>
        <SplitRow>
          <Text variant="secondary">{label}</Text>
          <Text>{value}</Text>
        </SplitRow>
      </View>
      {action && <Icon name={action.icon} size={18} />}
    </Container>
  );
}

function CopyableRow({ label, value }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const action = {
    icon: 'copy-outline',
    label: t('common.copyValue', { label, value }),
    onPress: () => copyText.mutate(value),
  };
  return <ActionableRow label={label} value={value} action={action} />;
}

/** A recorded fact. A tap copies it if `isCopyable`, or runs `action`: `{ icon, label, onPress }`. */
export function DataRow({ isCopyable = false, ...rowProps }) {
  return isCopyable ? <CopyableRow {...rowProps} /> : <ActionableRow {...rowProps} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
