import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/display/Text';
import { sizes, spacing } from '../../constants/theme';
import { useDeleteItem, useMoveItem, useUpdateItems } from '../../services/checklists.service';
import { NameDialog } from './NameDialog';

export function EditableItemRow({ item, isFirst, isLast }) {
  const { t } = useTranslation();
  const updateItems = useUpdateItems();
  const moveItem = useMoveItem();
  const deleteItem = useDeleteItem();
  const [isRenaming, setIsRenaming] = useState(false);
  const labelValues = { text: item.text };

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('checklists.item.rename', labelValues)}
        onPress={() => setIsRenaming(true)}
        style={styles.text}
      >
        <Text>{item.text}</Text>
      </Touchable>
      <View style={styles.buttons}>
        <IconButton
          icon="arrow-up"
          variant="accent"
          label={t('checklists.item.moveUp', labelValues)}
          isDisabled={isFirst}
          onPress={() => moveItem.mutate({ item, offset: -1 })}
        />
        <IconButton
          icon="arrow-down"
          variant="accent"
          label={t('checklists.item.moveDown', labelValues)}
          isDisabled={isLast}
          onPress={() => moveItem.mutate({ item, offset: 1 })}
        />
        <IconButton
          icon="trash-outline"
          label={t('checklists.item.delete', labelValues)}
          onPress={() => deleteItem.mutate(item)}
        />
      </View>
      {isRenaming && (
        <NameDialog
          title={t('checklists.item.renameTitle')}
          name={item.text}
          saveName={(text) => updateItems.mutateAsync({ itemIds: [item.id], changes: { text } })}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.xs,
  },
  text: {
    flex: 1,
    minWidth: '50%',
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  buttons: { flexDirection: 'row' },
});
