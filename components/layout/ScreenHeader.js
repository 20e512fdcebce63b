import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { IconButton } from '../controls/IconButton';
import { ScreenTitle } from './ScreenTitle';

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      variant="light"
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}

/** `actions` is a list of IconButton props. */
export function ScreenHeader({ title, isTab, actions = [] }) {
  const actionButtons = actions.map((action) => <IconButton key={action.label} {...action} />);

  if (isTab) {
    return (
      <View style={styles.tabHeader}>
        <ScreenTitle variant="title" style={styles.tabTitle}>
          {title}
        </ScreenTitle>
        {actionButtons}
      </View>
    );
  }

  // Equal side widths keep the title centred.
  const sideStyle = { width: sizes.touchTarget * Math.max(1, actions.length) };
  return (
    <View style={styles.stackHeader}>
      <View style={sideStyle}>
        <BackButton />
      </View>
      <ScreenTitle numberOfLines={2} style={styles.stackTitle}>
        {title}
      </ScreenTitle>
      <View style={[styles.actions, sideStyle]}>{actionButtons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  tabTitle: { flex: 1 },
  stackHeader: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  stackTitle: { flex: 1, textAlign: 'center' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
