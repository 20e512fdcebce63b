import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Text } from '../../../components/display/Text';
import { SplitRow } from '../../../components/layout/SplitRow';
import { spacing } from '../../../constants/theme';
import { getFileKind } from '../../../domain/attachments/fileTypes';

/** The actions on the selected page. A single page has no PageStrip, so it gets "Add page" here. */
export function PageToolbar({ pageEditor }) {
  const { t } = useTranslation();
  const { pages, selectedIndex } = pageEditor.edits;
  const hasSeveralPages = pages.length > 1;

  const createMoveAction = (icon, label, targetIndex) => ({
    icon,
    label,
    isDisabled: !pages[targetIndex],
    onPress: () => pageEditor.moveSelected(targetIndex),
  });
  const moveActions = [
    createMoveAction('arrow-back', t('documents.pages.moveEarlier'), selectedIndex - 1),
    createMoveAction('arrow-forward', t('documents.pages.moveLater'), selectedIndex + 1),
  ];
  const rotateAction = {
    icon: 'refresh',
    label: t('documents.pages.rotate'),
    isDisabled: pageEditor.isBusy,
    onPress: pageEditor.rotateSelected,
  };
  const actions = [
    ...(hasSeveralPages ? moveActions : []),
    ...(getFileKind(pageEditor.selectedPage) === 'image' ? [rotateAction] : []),
    {
      icon: 'trash-outline',
      label: t('documents.pages.remove'),
      onPress: pageEditor.removeSelected,
    },
  ];

  return (
    <View style={styles.toolbar}>
      <SplitRow>
        {hasSeveralPages ? (
          <Text variant="secondary" accessibilityLiveRegion="polite">
            {t('documents.pages.position', { number: selectedIndex + 1, total: pages.length })}
          </Text>
        ) : (
          <Button
            variant="text"
            isCompact
            icon="add-circle-outline"
            label={t('documents.pages.add')}
            isBusy={pageEditor.isBusy}
            onPress={pageEditor.addFromChosenSource}
            style={styles.addButton}
          />
        )}
        <View style={styles.actions}>
          {actions.map((action) => (
            <IconButton key={action.icon} variant="accent" {...action} />
          ))}
        </View>
      </SplitRow>
    </View>
  );
}

// The touch targets reach into the card's padding, so that their icons line up with its content.
const styles = StyleSheet.create({
  toolbar: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  addButton: { paddingLeft: 0, maxWidth: '100%' },
  actions: { flexDirection: 'row' },
});
